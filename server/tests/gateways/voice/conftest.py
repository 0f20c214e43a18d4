"""The contract runs against Asterisk under `npm run test:telephony`, and otherwise against the fake."""

from uuid import uuid4

import pytest

from dev.voice.gateway import FakeVoiceGateway
from ringfolk.gateways.asterisk.gateway import AsteriskVoiceGateway
from ringfolk.gateways.voice import GatewayConnected, InboundLegArrived, LegJoined
from tests.gateways.voice import asterisk
from tests.gateways.voice.addresses import BUSINESS_E164, CALLEE_E164, CALLER_E164
from tests.gateways.voice.events import VoiceEventRecorder
from tests.gateways.voice.fake import FakeParties

collect_ignore = [] if asterisk.IS_AVAILABLE else ["test_asterisk_switch.py"]


@pytest.fixture(scope="session")
def asterisk_parties(tmp_path_factory):
    create_directory = tmp_path_factory.mktemp
    with (
        asterisk.run_script("start-asterisk.sh", create_directory("asterisk")),
        asterisk.run_script("start-baresip.sh", create_directory("caller"), CALLER_E164, 5070, 4470, 1100),
        asterisk.run_script("start-baresip.sh", create_directory("callee"), CALLEE_E164, 5072, 4472, 1700),
    ):
        yield asterisk.AsteriskParties(asterisk.Telephone(4470), asterisk.Telephone(4472))


@pytest.fixture(params=["asterisk" if asterisk.IS_AVAILABLE else "fake"])
def gateway(request, received_events):
    if request.param == "asterisk":
        return AsteriskVoiceGateway(asterisk.CONFIG)
    return FakeVoiceGateway(received_events.append)


@pytest.fixture
def received_events():
    return []


@pytest.fixture
def parties(request, gateway):
    if isinstance(gateway, FakeVoiceGateway):
        yield FakeParties(gateway)
    else:
        parties = request.getfixturevalue("asterisk_parties")
        yield parties
        parties.hang_up_all()


@pytest.fixture
def recorder(gateway, parties, received_events):
    recorder = VoiceEventRecorder(gateway, received_events)
    try:
        recorder.wait_for_event(GatewayConnected)
        yield recorder
    finally:
        recorder.stop_receiving()


@pytest.fixture
def inbound_leg_id(gateway, parties, recorder):
    """An inbound leg that has been answered."""
    parties.place_call(BUSINESS_E164)
    leg_id = recorder.wait_for_event(InboundLegArrived).leg_id
    gateway.answer(leg_id)
    return leg_id


@pytest.fixture
def ringing_leg_id(gateway, recorder):
    leg_id = str(uuid4())
    gateway.dial(leg_id, BUSINESS_E164, CALLEE_E164, 60)
    return leg_id


@pytest.fixture
def dialed_leg_id(parties, recorder, ringing_leg_id):
    parties.answer_dial(ringing_leg_id)
    return recorder.wait_for_event(LegJoined, leg_id=ringing_leg_id).leg_id
