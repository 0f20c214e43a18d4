"""Behavior that only the real switch has. Collected under `npm run test:telephony`."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine

from ringfolk.gateways.asterisk.config import AsteriskConfig
from ringfolk.gateways.asterisk.gateway import AsteriskVoiceGateway
from ringfolk.gateways.voice import (
    GatewayConnected,
    InboundLegArrived,
    LegEndCause,
    LegEnded,
    PlaybackFinished,
    Prompt,
    VoiceGatewayError,
    VoicemailFinished,
)
from tests.gateways.voice.addresses import BUSINESS_E164, CALLEE_E164
from tests.gateways.voice.asterisk import CONFIG, request_ari
from tests.gateways.voice.events import VoiceEventRecorder
from tests.helpers import wait_until


@pytest.fixture
def restart_listener():
    """Start a listener with a new gateway, as a restarted process does."""
    recorders = []

    def start_listener():
        recorders.append(VoiceEventRecorder(AsteriskVoiceGateway(CONFIG), []))
        recorders[-1].wait_for_event(GatewayConnected)
        return recorders[-1]

    yield start_listener
    for recorder in recorders:
        recorder.stop_receiving()


def has_device_account(leg_id):
    return request_ari("GET", f"asterisk/config/dynamic/res_pjsip/auth/device-{leg_id}").is_success


def test_unanswered_dial_ends_at_its_timeout(gateway, recorder):
    gateway.dial(str(uuid4()), BUSINESS_E164, CALLEE_E164, 1)

    assert recorder.wait_for_event(LegEnded).cause == LegEndCause.NO_ANSWER


def test_voicemail_finishes_at_its_maximum_duration(gateway, recorder, inbound_leg_id):
    gateway.record_voicemail(inbound_leg_id, str(uuid4()), 1)

    assert recorder.wait_for_event(VoicemailFinished).leg_id == inbound_leg_id


def test_unreachable_greeting_is_a_failed_playback(gateway, recorder, inbound_leg_id):
    gateway.start_playback(inbound_leg_id, str(uuid4()), Prompt.MAIN, "http://127.0.0.1:8088/missing.wav")

    assert recorder.wait_for_event(PlaybackFinished).has_failed


def test_live_leg_arrives_again_after_a_restart(recorder, inbound_leg_id, restart_listener):
    recorder.stop_receiving()

    assert restart_listener().events[0].leg_id == inbound_leg_id


def test_call_placed_during_a_restart_waits_for_the_listener(gateway, parties, restart_listener):
    parties.place_call(BUSINESS_E164)
    wait_until(gateway.list_leg_ids)

    assert restart_listener().wait_for_event(InboundLegArrived).to_address == BUSINESS_E164


def test_call_placed_while_another_outlives_the_listener_waits(
    gateway, parties, recorder, dialed_leg_id, restart_listener
):
    recorder.stop_receiving()
    parties.place_call(BUSINESS_E164)
    wait_until(lambda: len(gateway.list_leg_ids()) == 2)

    assert restart_listener().wait_for_event(InboundLegArrived).to_address == BUSINESS_E164


def test_end_time_is_kept_while_nothing_listens(gateway, parties, recorder, inbound_leg_id):
    recorder.stop_receiving()
    earliest_time = datetime.now(UTC).replace(microsecond=0)
    parties.hang_up_caller(inbound_leg_id)

    assert earliest_time <= wait_until(lambda: gateway.get_leg_end_time(inbound_leg_id)) <= datetime.now(UTC)


def test_end_time_is_deleted_once_the_hangup_is_handled(gateway, parties, recorder, inbound_leg_id):
    parties.hang_up_caller(inbound_leg_id)
    recorder.wait_for_event(LegEnded)
    recorder.stop_receiving()

    assert gateway.get_leg_end_time(inbound_leg_id) is None


def test_hang_up_revokes_unused_credentials(gateway, parties):
    gateway.create_device_leg("unused")
    assert has_device_account("unused")

    gateway.hang_up("unused")

    assert not has_device_account("unused")


def test_only_expired_credentials_are_deleted_at_start(gateway, parties, restart_listener):
    with time_machine.travel(datetime.now(UTC) - timedelta(hours=1)):
        gateway.create_device_leg("expired")
    gateway.create_device_leg("recent")

    restart_listener()

    assert (has_device_account("expired"), has_device_account("recent")) == (False, True)


def test_wrong_password_raises_a_gateway_error(parties):
    gateway = AsteriskVoiceGateway(AsteriskConfig(CONFIG.ari_url, "wrong", CONFIG.sip_websocket_url))

    with pytest.raises(VoiceGatewayError, match="401"):
        gateway.list_leg_ids()
