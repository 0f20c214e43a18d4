#!/usr/bin/env bash
# Usage: run.sh [PLAYWRIGHT_OPTION...]
# Without options, runs the voice gateway contract and then the real-audio tests.
# SKIP_EXPORT=1 reuses the web export of the previous run.
set -euo pipefail
cd "$(dirname "$0")/../../.."

for command in asterisk baresip ip nginx openssl redis-server unshare; do
  if ! command -v "$command" >/dev/null; then
    echo "The telephony tests need '$command' on PATH; see docs/telephony-tests.md." >&2
    exit 1
  fi
done

in_namespace="$PWD/test/telephony/scripts/in-namespace.sh"

if [ $# = 0 ]; then
  (cd server && "$in_namespace" .venv/bin/pytest --quiet tests/gateways/voice)
  set -- --project=calls
fi
if [ -z "${SKIP_EXPORT:-}" ]; then
  npx expo export --platform web --output-dir build/telephony/web >/dev/null
fi
"$in_namespace" npx playwright test --config test/telephony "$@"
