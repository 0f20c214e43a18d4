import pytest

from dev.speech.fakes import FakeSummarizer, FakeTranscriber
from dev.voice.gateway import FakeVoiceGateway
from dev.voice.simulator import process_pending_work
from ringfolk.calls.models import Recording
from ringfolk.calls.speech import run_speech_job
from ringfolk.calls.tasks import enqueue_due_speech_jobs, process_recording
from ringfolk.gateways.speech import SpeechServiceError, Transcript
from ringfolk.media.models import Media
from tests.calls.driver import CUSTOMER_E164, raise_error, update_row
from tests.helpers import assert_error


class WorkerKilled(BaseException):
    """Stops a job without letting it handle the failure."""


@pytest.fixture
def call(line, recorded_number, member_client):
    return line.receive_answered_call(member_client)


def get_job_states(call):
    payload = call.get()
    return payload["transcriptState"], payload["summaryState"]


def test_recording_starts_at_answer_with_a_notice_to_both(call, member):
    assert call.get()["isRecording"]
    assert call.get_leg(member).prompts == call.get_leg(CUSTOMER_E164).prompts == ["recording_notice"]


def test_notice_that_hold_interrupts_is_played_again(call, clock, member_client):
    clock.advance_seconds(1)
    call.perform_action(member_client, "hold")

    call.perform_action(member_client, "resume")

    assert call.get_party()["prompts"] == ["recording_notice", "recording_notice"]


def test_disabling_recording_stops_a_running_recording(call, clock, number, admin_client):
    clock.advance_seconds(5)
    admin_client.patch(f"/api/numbers/{number.id}", {"recordingEnabled": False})
    process_pending_work()
    clock.advance_seconds(20)

    call.simulate_action("hangup")

    assert call.get()["recording"]["durationSec"] == 5


def test_outbound_recording_starts_when_the_customer_answers(line, recorded_number, clock, member_client):
    call = line.place_call(member_client)
    clock.advance_seconds(9)
    call.simulate_action("answer")
    clock.advance_seconds(5)

    call.simulate_action("hangup")

    assert (call.get_party()["prompts"], call.get()["recording"]["durationSec"]) == (["recording_notice"], 5)


def test_number_that_only_permits_recording_waits_for_the_toggle(line, number, member_client):
    update_row(number, recording_enabled=True, record_every_call=False)
    call = line.receive_answered_call(member_client)
    assert call.get_party()["prompts"] == []

    assert call.perform_action(member_client, "recording", isRecording=True)["isRecording"]

    assert call.get_party()["prompts"] == ["recording_notice"]


def test_number_without_recording_is_never_recorded(line, member_client):
    call = line.receive_answered_call(member_client)

    assert_error(call.post(member_client, "recording", isRecording=True), 403, "recording_disabled")
    call.simulate_action("hangup", durationSec=45)

    assert (call.get()["recordingKey"], get_job_states(call)) == (None, ("none", "none"))


@pytest.mark.parametrize(
    ("pause", "resume"),
    [
        ({"action": "recording", "isRecording": False}, {"action": "recording", "isRecording": True}),
        ({"action": "hold"}, {"action": "resume"}),
    ],
    ids=["toggle", "hold"],
)
def test_paused_time_is_omitted_from_the_one_recording(call, clock, member_client, pause, resume):
    clock.advance_seconds(3)
    call.perform_action(member_client, **pause)
    clock.advance_seconds(100)
    call.perform_action(member_client, **resume)
    clock.advance_seconds(4)

    call.simulate_action("hangup")

    assert (call.get()["durationSec"], call.get()["recording"]["durationSec"]) == (107, 7)
    assert call.get_party()["prompts"] == ["recording_notice"]


def test_consultation_is_omitted_and_the_target_hears_the_notice(
    call, clock, teammate, member_client, teammate_client
):
    clock.advance_seconds(3)
    call.transfer(member_client, "warm", toUserId=teammate.id)
    call.perform_action(teammate_client, "answer")
    clock.advance_seconds(100)
    call.perform_action(teammate_client, "transfer/complete")
    assert call.get_leg(teammate).prompts == ["recording_notice"]
    clock.advance_seconds(4)

    call.simulate_action("hangup")

    assert call.get()["recording"]["durationSec"] == 7


def test_summary_goes_from_pending_to_ready(call, member, events):
    call.simulate_action("hangup", durationSec=45)

    assert events.get_payloads("call:ended", member)[0]["summaryState"] == "pending"
    [payload] = events.get_payloads("summary:ready", member)
    assert (payload["summaryState"], payload["recording"]["durationSec"]) == ("ready", 45)
    assert "water heater" in payload["summary"]
    assert payload["transcriptSegments"][1]["startSec"] > 0


def test_each_event_has_a_higher_version(call, member, events):
    call.simulate_action("hangup", durationSec=45)

    payloads = [event.payload for event in events.emitted if member.id in event.recipient_ids]
    versions = [payload["version"] for payload in payloads if payload.get("id") == call.id]
    assert versions == list(range(1, call.get()["version"] + 1))


@pytest.mark.parametrize(("duration_seconds", "expected_state"), [(29, "none"), (30, "ready")])
def test_summary_needs_30_seconds(call, duration_seconds, expected_state):
    call.simulate_action("hangup", durationSec=duration_seconds)

    assert get_job_states(call) == ("ready", expected_state)


def test_empty_transcript_is_not_summarized(call, member_client):
    call.simulate_action("hangup", durationSec=45, isSilent=True)

    assert (call.get()["transcript"], get_job_states(call)) == ("", ("ready", "none"))
    assert_error(call.post(member_client, "summary"), 409, "summary_unavailable")


@pytest.mark.parametrize(
    ("setting", "expected_states"), [("SUMMARIZER", ("ready", "none")), ("TRANSCRIBER", ("none", "none"))]
)
def test_disabled_service_is_not_requested(call, settings, setting, expected_states):
    setattr(settings, setting, None)

    call.simulate_action("hangup", durationSec=45)

    assert get_job_states(call) == expected_states
    assert Recording.objects.get().job_due_at is None


@pytest.mark.parametrize(
    ("service", "method_name", "expected_states"),
    [
        (FakeSummarizer, "summarize_text", ("ready", "failed")),
        (FakeTranscriber, "transcribe_audio", ("failed", "failed")),
    ],
)
def test_refusal_fails_the_summary_until_it_is_retried(
    call, member_client, monkeypatch, service, method_name, expected_states
):
    with monkeypatch.context() as patch:
        patch.setattr(service, method_name, raise_error(SpeechServiceError))
        call.simulate_action("hangup", durationSec=45)
    assert (get_job_states(call), call.get()["summary"]) == (expected_states, None)

    assert call.perform_action(member_client, "summary")["summaryState"] == "pending"

    assert get_job_states(call) == ("ready", "ready")


def test_recording_that_the_gateway_lost_leaves_nothing_pending(call, monkeypatch):
    monkeypatch.setattr(FakeVoiceGateway, "fetch_recording", lambda *_: False)

    call.simulate_action("hangup", durationSec=45)

    assert (call.get()["recording"], get_job_states(call)) == (None, ("none", "none"))


class TestLostJobs:
    @pytest.fixture
    def recording(self, call, monkeypatch):
        """A recording whose job never reached a worker."""
        with monkeypatch.context() as patch:
            patch.setattr(process_recording, "apply_async", lambda *_, **__: None)
            call.simulate_action("hangup", durationSec=45)
        return Recording.objects.get()

    @pytest.fixture
    def kill_worker(self, recording, monkeypatch):
        def run_job_until_killed(service, method_name):
            with monkeypatch.context() as patch, pytest.raises(WorkerKilled):  # noqa: PT012
                patch.setattr(service, method_name, raise_error(WorkerKilled))
                run_speech_job(recording.id)

        return run_job_until_killed

    @pytest.mark.parametrize(
        ("service", "method_name"),
        [(FakeTranscriber, "transcribe_audio"), (FakeSummarizer, "summarize_text")],
    )
    def test_job_of_a_killed_worker_is_started_again(self, call, clock, kill_worker, service, method_name):
        kill_worker(service, method_name)

        clock.advance_seconds(15)
        enqueue_due_speech_jobs()

        assert get_job_states(call) == ("ready", "ready")

    def test_job_that_kills_three_workers_fails(self, call, recording, kill_worker):
        for _ in range(3):
            kill_worker(FakeTranscriber, "transcribe_audio")

        run_speech_job(recording.id)

        assert get_job_states(call) == ("failed", "failed")

    def test_running_job_is_not_started_twice(self, recording, monkeypatch):
        requests = []

        def transcribe_while_requeued(_, audio):
            requests.append(audio)
            run_speech_job(recording.id)
            return Transcript("Hello")

        monkeypatch.setattr(FakeTranscriber, "transcribe_audio", transcribe_while_requeued)

        run_speech_job(recording.id)

        assert len(requests) == 1

    def test_recording_deleted_during_its_job_gets_no_text(self, call, recording, admin_client, monkeypatch):
        def transcribe_while_deleted(*_):
            admin_client.delete(f"/api/calls/{call.id}/recording")
            return Transcript("Hello")

        monkeypatch.setattr(FakeTranscriber, "transcribe_audio", transcribe_while_deleted)

        run_speech_job(recording.id)

        assert get_job_states(call) == ("none", "none")
        assert admin_client.get("/api/search", {"q": "hello"}).json()["results"] == []


def test_admin_deletes_the_recording_with_its_transcript_and_summary(call, admin_client):
    call.simulate_action("hangup", durationSec=45)
    assert admin_client.get("/api/search", {"q": "heater"}).json()["results"]

    payload = admin_client.delete(f"/api/calls/{call.id}/recording").json()

    assert [payload[field] for field in ("recordingKey", "transcript", "summary")] == [None] * 3
    assert not Media.objects.exists()
    assert admin_client.get("/api/search", {"q": "heater"}).json()["results"] == []


def test_member_cannot_delete_a_recording(call, member_client):
    call.simulate_action("hangup", durationSec=5)

    assert_error(member_client.delete(f"/api/calls/{call.id}/recording"), 403, "admin_required")
