#!/usr/bin/env bash
# Usage: in-namespace.sh COMMAND...
# Runs COMMAND in new network and process namespaces, so its ports are free, its packets stay on
# loopback, and every process that it starts ends with it. PostgreSQL is reached by Unix socket.
set -euo pipefail

if [ -z "${IN_TELEPHONY_NAMESPACE:-}" ]; then
  export IN_TELEPHONY_NAMESPACE=1
  export PGUSER="${PGUSER:-$(id -un)}"
  export DATABASE_URL="${TELEPHONY_DATABASE_URL:-postgresql:///ringfolk_telephony}"
  export REDIS_URL=redis://127.0.0.1:6379/0
  options=(--net --pid --mount-proc --kill-child)
  [ "$(id -u)" = 0 ] || options+=(--map-root-user)
  exec unshare "${options[@]}" "$0" "$@"
fi

# Asterisk and Chromium gather no ICE candidate on loopback. This interface has no carrier and only
# gives them an address; asterisk-site/rtp.conf maps it back to 127.0.0.1.
ip link set lo up
ip link add ice0 type veth peer name ice1
ip address add 192.0.2.1/32 dev ice0
ip link set ice0 up

"$@"
