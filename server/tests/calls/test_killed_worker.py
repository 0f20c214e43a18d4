"""A real Celery worker gets SIGKILL during a speech request, and `run_telephony` enqueues the job again."""

import json
import os
import subprocess
import sys
import threading
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from urllib.parse import urlsplit
from uuid import uuid4

import pytest
import redis
from django.db import connection
from django.utils import timezone

from ringfolk.calls.models import Recording
from ringfolk.calls.tasks import process_recording
from tests.helpers import wait_until

pytestmark = pytest.mark.django_db(transaction=True)

TRANSCRIPT_PATH, SUMMARY_PATH = "/v1/audio/transcriptions", "/v1/chat/completions"
RESPONSES_BY_PATH = {
    TRANSCRIPT_PATH: {"text": "The heater is leaking."},
    SUMMARY_PATH: {"choices": [{"message": {"content": "A leak."}, "finish_reason": "stop"}]},
}
WORKER_ARGUMENTS = "-m celery --quiet --app ringfolk worker --pool threads --concurrency 2 --queues speech"
TIMEOUT_SECONDS = 120


class SpeechHandler(BaseHTTPRequestHandler):
    """Never answers the first request for the server's `blocked_path`."""

    def do_POST(self):
        self.rfile.read(int(self.headers["Content-Length"]))
        self.server.paths.append(self.path)
        if self.path == self.server.blocked_path and not self.server.blocked_event.is_set():
            self.server.blocked_event.set()
            # Returns when the worker's death closes the connection.
            self.rfile.read()
            return
        self.send_response(200)
        self.end_headers()
        self.wfile.write(json.dumps(RESPONSES_BY_PATH[self.path]).encode())

    def log_message(self, *arguments):
        pass


@pytest.fixture
def speech_server():
    with ThreadingHTTPServer(("127.0.0.1", 0), SpeechHandler) as server:
        server.paths, server.blocked_path, server.blocked_event = [], None, threading.Event()
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()


@pytest.fixture
def start_python(settings, speech_server):
    key_prefix = f"test-{uuid4()}:"
    database_url = urlsplit(os.environ["DATABASE_URL"])
    database_name = connection.settings_dict["NAME"]
    environment = os.environ | {
        "DJANGO_SETTINGS_MODULE": "tests.calls.worker_settings",
        "DATABASE_URL": f"{database_url.scheme}://{database_url.netloc}/{database_name}?{database_url.query}",
        "MEDIA_ROOT": str(settings.MEDIA_ROOT),
        "BROKER_KEY_PREFIX": key_prefix,
        "SPEECH_URL": f"http://127.0.0.1:{speech_server.server_port}",
    }
    processes = []

    def start_process(arguments):
        processes.append(subprocess.Popen([sys.executable, *arguments.split()], env=environment))
        return processes[-1]

    yield start_process
    for process in processes:
        process.kill()
        process.wait()
    with redis.Redis.from_url(settings.REDIS_URL) as broker:
        for key in broker.scan_iter(f"{key_prefix}*"):
            broker.delete(key)


@pytest.fixture
def call(line, recorded_number, member_client, monkeypatch):
    """An ended call whose speech job has not been enqueued."""
    monkeypatch.setattr(process_recording, "apply_async", lambda *_, **__: None)
    call = line.receive_answered_call(member_client)
    call.simulate_action("hangup", durationSec=45)
    return call


def skip_requeue_interval():
    Recording.objects.update(job_due_at=timezone.now())


@pytest.mark.parametrize(
    ("blocked_path", "expected_paths"),
    [
        (TRANSCRIPT_PATH, [TRANSCRIPT_PATH, TRANSCRIPT_PATH, SUMMARY_PATH]),
        (SUMMARY_PATH, [TRANSCRIPT_PATH, SUMMARY_PATH, SUMMARY_PATH]),
    ],
    ids=["transcript", "summary"],
)
def test_next_worker_finishes_the_job(call, start_python, speech_server, blocked_path, expected_paths):
    speech_server.blocked_path = blocked_path
    skip_requeue_interval()
    start_python("manage.py run_telephony")
    worker = start_python(WORKER_ARGUMENTS)
    assert speech_server.blocked_event.wait(TIMEOUT_SECONDS)

    worker.kill()
    worker.wait()
    skip_requeue_interval()
    start_python(WORKER_ARGUMENTS)

    wait_until(lambda: call.get()["summaryState"] != "pending", TIMEOUT_SECONDS)
    assert (call.get()["transcript"], call.get()["summary"]) == ("The heater is leaking.", "A leak.")
    assert speech_server.paths == expected_paths
