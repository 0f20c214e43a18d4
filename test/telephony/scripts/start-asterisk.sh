#!/usr/bin/env bash
# Usage: start-asterisk.sh WORK_DIRECTORY
# Runs Asterisk with the configuration of deploy/asterisk and the site files of the tests.
# ASTERISK_ROOT is the prefix of an unpacked installation. A file that already exists in
# WORK_DIRECTORY/data/sounds/en/ringfolk replaces the prompt of the same name.
set -euo pipefail

work_directory=$1
repository=$(cd "$(dirname "$0")/../../.." && pwd)
share_directory="${ASTERISK_ROOT:-}/usr/share/asterisk"
module_directory=$(dirname "$(find "${ASTERISK_ROOT:-}/usr/lib" -name res_ari.so -print -quit)")

cd "$work_directory"
mkdir -p etc cache data/sounds/en/ringfolk log run spool/recording
cp "$repository"/deploy/asterisk/*.conf etc
cp -rT "$repository/test/telephony/asterisk-site" etc/site
cp -n "$repository"/server/ringfolk/gateways/prompts/*.wav data/sounds/en/ringfolk || true
ln -sf "$share_directory"/{documentation,moh,rest-api} data
ln -sf "$share_directory/sounds/en/beep.wav" data/sounds/en

cat >>etc/asterisk.conf <<CONFIG
[directories](+)
astetcdir => $PWD/etc
astmoddir => $module_directory
astdatadir => $PWD/data
astvarlibdir => $PWD/data
astdbdir => $PWD/data
astkeydir => $PWD/data
astcachedir => $PWD/cache
astspooldir => $PWD/spool
astrundir => $PWD/run
astlogdir => $PWD/log
CONFIG

exec asterisk -f -n -C "$PWD/etc/asterisk.conf"
