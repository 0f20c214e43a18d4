#!/usr/bin/env bash
# Usage: in-namespace.sh COMMAND...
# Runs COMMAND in new network, mount and process namespaces, so its ports are free, its packets stay
# on loopback, and every process that it starts ends with it. PostgreSQL is reached by Unix socket.
set -euo pipefail

if [ "$1" != --inside ]; then
  export PGUSER="${PGUSER:-$(id -un)}"
  options=(--net --pid --mount-proc --kill-child)
  [ "$(id -u)" = 0 ] || options+=(--map-root-user)
  exec unshare "${options[@]}" "$0" --inside "$@"
fi
shift

export IN_TELEPHONY_NAMESPACE=1
export DATABASE_URL="${TELEPHONY_DATABASE_URL:-postgresql:///ringfolk_telephony}"
export REDIS_URL=redis://127.0.0.1:6379/0

# Asterisk and Chromium gather no ICE candidate on loopback. This interface has no carrier and only
# gives them an address; asterisk-site/rtp.conf maps it back to 127.0.0.1.
ip link set lo up
ip link add ice0 type veth peer name ice1
ip address add 192.0.2.1/32 dev ice0
ip link set ice0 up

# The proxy's certificate. Asterisk downloads greetings through the proxy and reads only the
# system's bundle, which the mount replaces inside this namespace.
TLS_DIRECTORY=$(mktemp -d)
trap 'rm -rf "$TLS_DIRECTORY"' EXIT
export TLS_DIRECTORY NODE_EXTRA_CA_CERTS="$TLS_DIRECTORY/fullchain.pem"
openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=localhost \
  -addext subjectAltName=DNS:localhost -keyout "$TLS_DIRECTORY/privkey.pem" -out "$NODE_EXTRA_CA_CERTS" 2>/dev/null
mount --bind "$NODE_EXTRA_CA_CERTS" /etc/ssl/certs/ca-certificates.crt

"$@"
