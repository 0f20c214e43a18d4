import io
from uuid import uuid4

import pytest

from ringfolk.gateways.voice import (
    DigitPressed,
    InboundLegArrived,
    LegEndCause,
    LegEnded,
    LegJoined,
    PlaybackFinished,
    Prompt,
)
from tests.gateways.voice import asterisk
from tests.gateways.voice.addresses import BUSINESS_E164, CALLEE_E164, CALLER_E164

# The fake keeps its legs in the database.
pytestmark = [] if asterisk.IS_AVAILABLE else [pytest.mark.django_db]


def generate_id():
    return str(uuid4())


def test_inbound_call_arrives_with_its_addresses(parties, recorder):
    parties.place_call(BUSINESS_E164)

    event = recorder.wait_for_event(InboundLegArrived)

    assert (event.from_address, event.to_address) == (CALLER_E164, BUSINESS_E164)


def test_live_legs_are_listed(gateway, inbound_leg_id, ringing_leg_id):
    assert gateway.list_leg_ids() == {inbound_leg_id, ringing_leg_id}


def test_caller_hangup_ends_the_leg(parties, recorder, inbound_leg_id):
    parties.hang_up_caller(inbound_leg_id)

    assert recorder.wait_for_event(LegEnded, leg_id=inbound_leg_id).cause == LegEndCause.HANGUP


def test_hang_up_ends_the_leg(gateway, recorder, inbound_leg_id):
    gateway.hang_up(inbound_leg_id)

    recorder.wait_for_event(LegEnded, leg_id=inbound_leg_id)
    assert gateway.list_leg_ids() == set()


def test_digit_is_reported(gateway, parties, recorder, inbound_leg_id):
    parties.press_digit(inbound_leg_id, "7")

    assert recorder.wait_for_event(DigitPressed, leg_id=inbound_leg_id).digit == "7"


def test_playback_finishes(gateway, recorder, inbound_leg_id):
    gateway.start_playback(inbound_leg_id, "playback-1", Prompt.MAIN, None)

    event = recorder.wait_for_event(PlaybackFinished, playback_id="playback-1")

    assert (event.leg_id, event.has_failed) == (inbound_leg_id, False)


def test_stopped_playback_finishes_without_failure(gateway, recorder, inbound_leg_id):
    gateway.start_playback(inbound_leg_id, "playback-2", Prompt.IVR, None)
    gateway.stop_playback("playback-2")

    assert not recorder.wait_for_event(PlaybackFinished, playback_id="playback-2").has_failed


def test_answered_dial_joins(parties, recorder, ringing_leg_id):
    parties.answer_dial(ringing_leg_id)

    assert recorder.wait_for_event(LegJoined).leg_id == ringing_leg_id


def test_rejected_dial_ends_as_busy(parties, recorder, ringing_leg_id):
    parties.reject_dial(ringing_leg_id)

    assert recorder.wait_for_event(LegEnded, leg_id=ringing_leg_id).cause == LegEndCause.BUSY


def test_hang_up_cancels_a_dial(gateway, recorder, ringing_leg_id):
    gateway.hang_up(ringing_leg_id)

    recorder.wait_for_event(LegEnded, leg_id=ringing_leg_id)
    assert recorder.find_events(LegJoined) == []


def test_repeated_dial_creates_one_leg(gateway, ringing_leg_id):
    gateway.dial(ringing_leg_id, BUSINESS_E164, CALLEE_E164, 60)

    assert gateway.list_leg_ids() == {ringing_leg_id}


def test_each_device_leg_has_its_own_credentials(gateway, recorder):
    first, second = (gateway.create_device_leg(generate_id()) for _ in range(2))

    assert first.username != second.username


def test_destroyed_bridge_leaves_its_legs_live(gateway, inbound_leg_id, dialed_leg_id):
    bridge_id = generate_id()
    gateway.connect_leg(inbound_leg_id, bridge_id)
    gateway.connect_leg(dialed_leg_id, bridge_id)

    gateway.destroy_bridge(bridge_id)

    assert gateway.list_leg_ids() == {inbound_leg_id, dialed_leg_id}


def test_transfer_ends_only_the_first_leg(gateway, recorder, inbound_leg_id, dialed_leg_id):
    bridge_id = generate_id()
    gateway.connect_leg(inbound_leg_id, bridge_id)

    gateway.transfer(inbound_leg_id, dialed_leg_id, bridge_id)

    recorder.wait_for_event(LegEnded, leg_id=inbound_leg_id)
    assert gateway.list_leg_ids() == {dialed_leg_id}


def test_recording_is_fetched_as_wav_until_it_is_deleted(gateway, inbound_leg_id):
    bridge_id, recording_id = generate_id(), generate_id()
    gateway.connect_leg(inbound_leg_id, bridge_id)
    gateway.record(bridge_id, recording_id)
    destination = io.BytesIO()

    assert gateway.fetch_recording(recording_id, destination)
    assert destination.getvalue().startswith(b"RIFF")
    gateway.delete_recording(recording_id)
    assert not gateway.fetch_recording(recording_id, io.BytesIO())


def test_every_command_can_be_repeated(gateway, inbound_leg_id):
    bridge_id, recording_id = generate_id(), generate_id()
    commands = [
        lambda: gateway.answer(inbound_leg_id),
        lambda: gateway.start_ringback(inbound_leg_id),
        lambda: gateway.connect_leg(inbound_leg_id, bridge_id),
        lambda: gateway.record(bridge_id, recording_id),
        lambda: gateway.play_announcement(bridge_id, "playback-3", Prompt.RECORDING_NOTICE),
        lambda: gateway.pause_recording(recording_id),
        lambda: gateway.hold(inbound_leg_id),
        lambda: gateway.resume_recording(recording_id),
        lambda: gateway.destroy_bridge(bridge_id),
    ]

    for command in commands:
        command()
        command()

    assert gateway.list_leg_ids() == {inbound_leg_id}


@pytest.mark.parametrize(
    ("method_name", "arguments"),
    [
        ("answer", ["missing"]),
        ("hang_up", ["missing"]),
        ("start_ringback", ["missing"]),
        ("hold", ["missing"]),
        ("start_playback", ["missing", "missing", Prompt.MAIN, None]),
        ("stop_playback", ["missing"]),
        ("connect_leg", ["missing", "missing"]),
        ("transfer", ["missing", "missing", "missing"]),
        ("play_announcement", ["missing", "missing", Prompt.RECORDING_NOTICE]),
        ("destroy_bridge", ["missing"]),
        ("record", ["missing", "missing"]),
        ("pause_recording", ["missing"]),
        ("resume_recording", ["missing"]),
        ("record_voicemail", ["missing", "missing", 1]),
        ("delete_recording", ["missing"]),
    ],
)
def test_command_on_a_missing_object_does_nothing(gateway, parties, method_name, arguments):
    getattr(gateway, method_name)(*arguments)

    assert gateway.list_leg_ids() == set()
