#!/usr/bin/env bash
# Builds the server's wheel, installs it with the runtime lock in a new virtual environment
# outside the checkout, and checks that it migrates a database and serves.
set -euo pipefail

SERVER_DIRECTORY=$(cd "$(dirname "$0")/../server" && pwd)
SCRATCH_DIRECTORY=$(mktemp -d)
START_TIMEOUT_SECONDS=120

clean_up() {
  if [ -n "${SERVER_PID:-}" ] && kill "$SERVER_PID" 2>/dev/null; then wait "$SERVER_PID" || true; fi
  rm -rf "$SCRATCH_DIRECTORY"
}
trap clean_up EXIT
cd "$SCRATCH_DIRECTORY"

# Built from a copy, since setuptools leaves a build directory beside the source.
mkdir source
cp -R "$SERVER_DIRECTORY/pyproject.toml" "$SERVER_DIRECTORY/alder" source
"$SERVER_DIRECTORY/.venv/bin/pip" wheel --quiet --no-deps --no-build-isolation --wheel-dir dist ./source
rm -rf source

python3 -m venv venv
venv/bin/pip install --quiet --retries 0 --no-compile --no-deps \
  -r "$SERVER_DIRECTORY/requirements/runtime.txt" dist/*.whl
venv/bin/pip check

generate_secret() { head -c 32 /dev/urandom | base64; }

# The processor and the mail server are never called.
unset PYTHONPATH "${!ALDER_@}"
ALDER_SESSION_SECRET=$(generate_secret)
ALDER_PROCESSOR_WEBHOOK_SECRET=whsec_$(generate_secret)
export ALDER_SESSION_SECRET ALDER_PROCESSOR_WEBHOOK_SECRET
export ALDER_PROCESSOR_URL=http://127.0.0.1:1 ALDER_PROCESSOR_API_KEY=unused
export ALDER_SMTP_HOST=127.0.0.1 ALDER_SMTP_PORT=1 ALDER_MAIL_FROM=no-reply@example.com

venv/bin/alder migrate
generate_secret | venv/bin/alder cardholders create maya --auth-subject member-17 \
  --display-name Maya --email maya@example.com --password-stdin

touch server.log
venv/bin/alder serve --port 0 >server.log 2>&1 &
SERVER_PID=$!
deadline=$((SECONDS + START_TIMEOUT_SECONDS))
until url=$(grep -o 'http://127\.0\.0\.1:[0-9]*' server.log); do
  if ! kill -0 "$SERVER_PID" 2>/dev/null || [ "$SECONDS" -gt "$deadline" ]; then
    echo 'The server did not start:' >&2
    cat server.log >&2
    exit 1
  fi
  sleep 0.2
done

venv/bin/python -c 'import httpx, sys; httpx.get(sys.argv[1], timeout=60, trust_env=False).raise_for_status()' "$url/ready"
echo 'The wheel migrates and serves.'
