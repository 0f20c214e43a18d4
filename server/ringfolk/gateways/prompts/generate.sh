#!/usr/bin/env bash
# Synthesizes each line of prompts.tsv as an 8 kHz mono 16-bit WAV file. Requires flite and sox.
set -euo pipefail
cd "$(dirname "$0")"

speech_file=$(mktemp --suffix .wav)
trap 'rm -f "$speech_file"' EXIT

while IFS=$'\t' read -r name text; do
  flite -voice rms -t "$text" -o "$speech_file"
  sox -R "$speech_file" --rate 8000 --channels 1 --bits 16 "$name.wav" gain -n -6
done <prompts.tsv
