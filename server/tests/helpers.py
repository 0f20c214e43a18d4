import time
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, field
from threading import Barrier
from uuid import UUID

from django.db import connection
from rest_framework.test import APIClient

from ringfolk.accounts.sign_in import create_session


class JsonClient(APIClient):
    def __init__(self, token=None):
        super().__init__()
        self.default_format = "json"
        self.token = token
        if token:
            self.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")


def create_client(user):
    """Return an HTTP client with its own session: one device of `user`."""
    return JsonClient(create_session(user))


def assert_error(response, expected_status, expected_code):
    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)


def wait_until(condition, timeout_seconds=30):
    """Poll `condition` and return its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        assert time.monotonic() < deadline, f"The condition was not met within {timeout_seconds} s."
        time.sleep(0.02)
    return result


def run_concurrently(functions):
    """Start all `functions` at once, one thread each. The test needs `transaction=True`."""
    barrier = Barrier(len(functions))

    def run_function(function):
        barrier.wait()
        try:
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


def is_blocking_another_connection():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT 1 FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        )
        return cursor.fetchone() is not None


@dataclass(frozen=True)
class EmittedEvent:
    name: str
    payload: dict
    recipient_ids: set[UUID]


@dataclass
class EventRecorder:
    """Replaces the Socket.IO emitter."""

    emitted: list[EmittedEvent] = field(default_factory=list)

    def emit(self, name, payload, to):
        self.emitted.append(EmittedEvent(name, payload, {UUID(room.removeprefix("user:")) for room in to}))

    def get_payloads(self, name, user=None):
        """Return the payloads of the `name` events, or only of those that `user` received."""
        return [
            event.payload
            for event in self.emitted
            if event.name == name and (user is None or user.id in event.recipient_ids)
        ]

    def get_names(self, user):
        return [event.name for event in self.emitted if user.id in event.recipient_ids]

    def clear(self):
        self.emitted.clear()
