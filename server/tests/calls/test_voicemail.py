import pytest

from dev.speech.fakes import FakeTranscriber
from dev.voice.gateway import FakeVoiceGateway, filter_live_legs
from dev.voice.models import FakeRecording
from ringfolk.gateways.speech import SpeechServiceError
from ringfolk.gateways.voice import VoiceGatewayError
from ringfolk.messaging.models import Message
from tests.calls.driver import PushInbox, raise_error, update_row
from tests.helpers import assert_error, create_client
from tests.numbers.factories import PhoneNumberFactory


@pytest.fixture
def call(line, clock):
    """A call after the beep."""
    call = line.receive_call()
    clock.advance_seconds(20)
    return call


def test_voicemail_is_stored_and_playable(call, member_client):
    call.simulate_action("voicemail", durationSec=12)

    voicemail = call.get()["voicemail"]
    assert (call.state, voicemail["durationSec"], voicemail["heardBy"]) == ("voicemail", 12, [])
    response = member_client.get(f"/api/media/{voicemail['mediaKey']}", headers={"Range": "bytes=0-1"})
    assert (response.status_code, response["Content-Type"]) == (206, "audio/wav")
    assert not FakeRecording.objects.exists()


def test_transcript_follows_the_voicemail(call, member, events):
    call.simulate_action("voicemail", durationSec=12)

    assert events.get_payloads("call:ended", member)[0]["voicemail"]["transcriptState"] == "pending"
    assert "drain cleaning" in events.get_payloads("transcript:ready", member)[0]["voicemail"]["transcript"]


def test_transcript_is_searchable(call, member_client):
    call.simulate_action("voicemail", durationSec=12)

    assert len(member_client.get("/api/search", {"q": "drain"}).json()["results"]) == 1


def test_voicemail_sends_one_notification_and_no_auto_reply(call, number, member_client):
    update_row(number, auto_reply_enabled=True)
    inbox = PushInbox(member_client)

    call.simulate_action("voicemail", durationSec=72)

    assert [push.body for push in inbox.get_pushes("voicemail", "missedCall")] == ["Voicemail (1:12) on Main"]
    assert not Message.objects.exists()


@pytest.mark.parametrize(
    ("duration_seconds", "expected_state"), [(0, "missed"), (0.9, "missed"), (1, "voicemail")]
)
def test_voicemail_under_one_second_is_a_missed_call(call, duration_seconds, expected_state):
    call.simulate_action("voicemail", durationSec=duration_seconds)

    assert (call.state, call.get()["voicemail"] is None) == (expected_state, expected_state == "missed")


def test_caller_who_stays_on_the_line_is_hung_up_after_the_limit(call, clock):
    clock.advance_seconds(179)
    assert filter_live_legs().exists()

    clock.advance_seconds(6)

    assert not filter_live_legs().exists()


def test_silent_voicemail_has_an_empty_transcript(call):
    call.simulate_action("voicemail", durationSec=4, isSilent=True)

    voicemail = call.get()["voicemail"]
    assert (voicemail["transcriptState"], voicemail["transcript"]) == ("ready", "")


def test_failed_transcript_has_no_text_and_can_be_retried(call, member_client, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(FakeTranscriber, "transcribe_audio", raise_error(SpeechServiceError))
        call.simulate_action("voicemail", durationSec=5)
    voicemail = call.get()["voicemail"]
    assert (voicemail["transcriptState"], voicemail["transcript"]) == ("failed", None)

    assert call.perform_action(member_client, "transcript")["voicemail"]["transcriptState"] == "pending"

    assert call.get()["voicemail"]["transcriptState"] == "ready"


def test_disabled_transcriber_requests_no_transcript(call, settings, member_client):
    settings.TRANSCRIBER = None

    call.simulate_action("voicemail", durationSec=5)

    assert call.get()["voicemail"]["transcriptState"] == "none"
    assert_error(call.post(member_client, "transcript"), 409, "transcript_unavailable")


def test_voicemail_survives_a_long_gateway_outage(call, clock, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(FakeVoiceGateway, "fetch_recording", raise_error(VoiceGatewayError))
        call.simulate_action("voicemail", durationSec=5)
        clock.advance_seconds(30)
    assert call.state == "missed"

    clock.advance_seconds(5)

    assert (call.state, call.get()["voicemail"]["durationSec"]) == ("voicemail", 5)


def test_heard_is_per_member(call, member, member_client, teammate_client):
    call.simulate_action("voicemail", durationSec=5)

    call.perform_action(member_client, "heard")

    assert call.perform_action(member_client, "heard")["voicemail"]["heardBy"] == [str(member.id)]
    clients = (member_client, teammate_client)
    assert [client.get("/api/voicemails/unheard-count").json()["count"] for client in clients] == [0, 1]


def test_marking_all_heard_adds_the_member_once(call, member, member_client, teammate, teammate_client):
    call.simulate_action("voicemail", durationSec=5)
    call.perform_action(teammate_client, "heard")

    member_client.post("/api/voicemails/heard")
    member_client.post("/api/voicemails/heard")

    assert call.get()["voicemail"]["heardBy"] == [str(teammate.id), str(member.id)]


def test_marking_all_heard_is_published_once(call, admin, member, teammate, member_client, events):
    call.simulate_action("voicemail", durationSec=5)
    events.clear()

    member_client.post("/api/voicemails/heard")
    member_client.post("/api/voicemails/heard")

    assert [(event.name, event.recipient_ids) for event in events.emitted] == [
        ("voicemails:heard", {admin.id, member.id, teammate.id})
    ]


def test_marking_all_heard_skips_unshared_numbers(call, unshared_member):
    call.simulate_action("voicemail", durationSec=5)

    create_client(unshared_member).post("/api/voicemails/heard")

    assert call.get()["voicemail"]["heardBy"] == []


def test_marking_all_heard_follows_the_number_filter(call, workspace, admin_client):
    call.simulate_action("voicemail", durationSec=5)

    admin_client.post(f"/api/voicemails/heard?numberId={PhoneNumberFactory(workspace=workspace).id}")

    assert call.get()["voicemail"]["heardBy"] == []


def test_voicemail_can_be_marked_unheard(call, member_client):
    call.simulate_action("voicemail", durationSec=5)
    call.perform_action(member_client, "heard")

    assert call.perform_action(member_client, "heard", isHeard=False)["voicemail"]["heardBy"] == []


def test_unshared_member_cannot_play_the_voicemail(call, unshared_member):
    call.simulate_action("voicemail", durationSec=5)

    response = create_client(unshared_member).get(f"/api/media/{call.get()['voicemail']['mediaKey']}")

    assert_error(response, 403, "number_not_shared")
