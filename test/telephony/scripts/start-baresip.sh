#!/usr/bin/env bash
# Usage: start-baresip.sh WORK_DIRECTORY SIP_USER SIP_PORT CONTROL_PORT TONE_HZ
# Runs a telephone on the carrier's side of the trunk. It sends a tone, takes commands on
# CONTROL_PORT, and writes the audio that it receives to WORK_DIRECTORY/dump-*-dec.wav.
set -euo pipefail

cd "$1"
echo "<sip:$2@127.0.0.1>;regint=0;audio_codecs=PCMU" >accounts
cat >config <<CONFIG
sip_listen 127.0.0.1:$3
net_interface 127.0.0.1
ctrl_tcp_listen 127.0.0.1:$4
call_max_calls 100
audio_source ausine,$5
ausrc_srate 48000
ausrc_channels 2
audio_player aubridge,unused
audio_alert aubridge,unused-alert
snd_path $PWD
module_path /usr/lib/baresip/modules
module g711.so
module ausine.so
module aubridge.so
module sndfile.so
module_tmp account.so
module_app menu.so
module_app ctrl_tcp.so
CONFIG

exec baresip -4 -f "$PWD"
