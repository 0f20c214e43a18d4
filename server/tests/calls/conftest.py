import pytest

from dev.voice.gateway import FakeVoiceGateway
from dev.voice.simulator import get_gateway
from ringfolk.gateways.voice import DeviceCredentials
from tests.calls.driver import Clock, Line, update_row


@pytest.fixture
def clock(time_machine):
    return Clock(time_machine)


@pytest.fixture
def line(number, admin_client, clock):
    return Line(number, admin_client)


@pytest.fixture
def gateway():
    return get_gateway()


@pytest.fixture
def recorded_number(number):
    update_row(number, recording_enabled=True, record_every_call=True)
    return number


@pytest.fixture
def disconnect_devices(monkeypatch):
    """Return a function after which devices receive credentials but never get audio."""
    credentials = DeviceCredentials("wss://voice.invalid", "sip:leg", "leg", "password", "sip:join", [])
    return lambda: monkeypatch.setattr(FakeVoiceGateway, "create_device_leg", lambda *_: credentials)
