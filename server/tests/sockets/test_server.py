"""Real sockets against the ASGI application, with events that travel through Redis."""

from unittest.mock import Mock

import httpx
import pytest
import socketio
from django.db import OperationalError

from ringfolk.accounts.sign_in import create_session
from ringfolk.config.asgi import application
from ringfolk.events.publisher import get_emitter
from tests.helpers import JsonClient, wait_until
from tests.live_server import serve_application

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(scope="module")
def server_url():
    with serve_application(application) as url:
        yield url


@pytest.fixture(autouse=True)
def use_redis_emitter(events, monkeypatch):
    monkeypatch.setattr("ringfolk.events.publisher.get_emitter", get_emitter)


@pytest.fixture
def connect_device(server_url):
    devices = []

    def connect_client(token):
        device = socketio.Client(reconnection=False)
        device.received = []
        device.on("*", lambda name, payload: device.received.append((name, payload)))
        device.connect(server_url, auth={"token": token}, transports=["websocket"], wait_timeout=30)
        devices.append(device)
        return device

    yield connect_client
    for device in devices:
        device.disconnect()


@pytest.mark.parametrize("token", ["unknown", None, 7])
def test_handshake_without_valid_token_is_refused(connect_device, token):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_device(token)


def test_handshake_during_database_outage_is_refused(server_url, member, monkeypatch):
    monkeypatch.setattr("ringfolk.sockets.handlers.find_session", Mock(side_effect=OperationalError))
    refusals = []
    device = socketio.Client(reconnection=False)
    device.on("connect_error", refusals.append)

    with pytest.raises(socketio.exceptions.ConnectionError):
        device.connect(
            server_url, auth={"token": create_session(member)}, transports=["websocket"], wait_timeout=30
        )

    assert [refusal["data"]["code"] for refusal in refusals] == ["unavailable"]


def test_presence_reaches_teammate(connect_device, member, teammate):
    teammate_device = connect_device(create_session(teammate))

    connect_device(create_session(member)).call("presence:set", {"status": "away"})

    [(name, payload)] = wait_until(lambda: teammate_device.received)
    assert (name, payload["id"], payload["status"]) == ("member:updated", str(member.id), "away")


def test_invalid_presence_is_acknowledged_with_error(connect_device, member):
    acknowledgement = connect_device(create_session(member)).call("presence:set", {"status": "asleep"})

    assert acknowledgement["fields"] == {"status": ["invalid_choice"]}


def test_sign_out_disconnects_only_that_device(connect_device, member):
    phone_token = create_session(member)
    phone, tablet = connect_device(phone_token), connect_device(create_session(member))

    JsonClient(phone_token).post("/api/auth/sign-out")

    wait_until(lambda: not phone.connected)
    assert tablet.connected


def test_removal_disconnects_member(connect_device, member, admin_client):
    device = connect_device(create_session(member))

    admin_client.delete(f"/api/members/{member.id}")

    assert wait_until(lambda: not device.connected)


@pytest.mark.parametrize("content", [b"x" * 2048, [b"x" * 512] * 4], ids=["declared length", "chunked"])
def test_oversized_body_returns_413(server_url, settings, content):
    settings.DEFAULT_BODY_LIMIT_BYTES = 1024

    response = httpx.post(f"{server_url}/api/auth/request", content=content)

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
