"""Writes ended calls with the paths, audio and search entries that real ones would have."""

from dataclasses import asdict
from datetime import datetime, timedelta
from io import BytesIO

from django.core.files import File

from dev.speech.samples import Sample, build_transcript, load_wav
from ringfolk.accounts.models import User, UserStatus
from ringfolk.calls.choices import CallDirection, CallEndReason, CallState, JobState, RecordingKind
from ringfolk.calls.effects import build_snippet
from ringfolk.calls.models import Call, Recording
from ringfolk.calls.routing_log import dump_path
from ringfolk.calls.speech import index_call_text
from ringfolk.media.models import MediaKind
from ringfolk.media.services import store_media
from ringfolk.numbers.models import PhoneNumber
from ringfolk.numbers.selectors import filter_number_audience
from ringfolk.routing.audio import WAV_MIME, measure_wav
from ringfolk.routing.choices import PathEntryType
from ringfolk.routing.engine import Conditions, PathEntry, trace_routing
from ringfolk.routing.selectors import get_number_flow
from ringfolk.search_index.models import EntryKind
from ringfolk.threads.models import Thread, ThreadState
from ringfolk.threads.services import UnreadChange, get_or_create_thread, record_activity

RING_SECONDS = 20


class CallWriter:
    """Writes the calls of one business number."""

    def __init__(self, number: PhoneNumber) -> None:
        self.number = number
        self._threads: dict[str, Thread] = {}
        self._flow = get_number_flow(number)
        self.users = list(filter_number_audience(number).filter(status=UserStatus.AVAILABLE).order_by("name"))
        self._conditions = Conditions(
            is_open=True, available_user_ids=frozenset(user.id for user in self.users)
        )

    def build_answered(
        self, e164: str, started_at: datetime, user: User, wait_seconds: int, duration_seconds: int
    ) -> Call:
        call = self._build_call(e164, started_at, wait_seconds + duration_seconds, CallState.COMPLETED)
        call.answered_by, call.duration_sec = user, duration_seconds
        call.answered_at = started_at + timedelta(seconds=wait_seconds)
        paths = (trace_routing(self._flow, self._conditions, digit) for digit in "12")
        path = next(
            path[: index + 1]
            for path in paths
            for index, entry in enumerate(path)
            if user.id in entry.user_ids
        )
        answer = PathEntry(PathEntryType.ANSWERED, user_ids=(user.id,))
        call.routing_log_json = dump_path(path, started_at) + dump_path([answer], call.answered_at)
        return call

    def build_missed(self, e164: str, started_at: datetime) -> Call:
        call = self._build_call(e164, started_at, RING_SECONDS // 2, CallState.MISSED)
        path = trace_routing(self._flow, self._conditions, "1")
        ring_index = next(index for index, entry in enumerate(path) if entry.type == PathEntryType.RANG)
        call.routing_log_json = dump_path(path[: ring_index + 1], started_at)
        return call

    def build_unanswered(self, e164: str, started_at: datetime) -> Call:
        """Build a call that reached voicemail. Pass it to `add_voicemail`."""
        call = self._build_call(e164, started_at, 2 * RING_SECONDS, CallState.VOICEMAIL)
        at = started_at
        for entry in trace_routing(self._flow, self._conditions, "1"):
            call.routing_log_json += dump_path([entry], at)
            at += timedelta(seconds=entry.timeout_sec or 0)
        return call

    def build_outbound(self, e164: str, started_at: datetime, user: User, duration_seconds: int) -> Call:
        wait_seconds = 7
        call = self._build_call(e164, started_at, wait_seconds + duration_seconds, CallState.COMPLETED)
        call.direction, call.from_e164, call.to_e164 = CallDirection.OUTBOUND, self.number.e164, e164
        call.placed_by, call.duration_sec, call.routing_path = user, duration_seconds, None
        call.answered_at = started_at + timedelta(seconds=wait_seconds)
        return call

    def _build_call(self, e164: str, started_at: datetime, length_seconds: int, state: CallState) -> Call:
        if e164 not in self._threads:
            self._threads[e164] = get_or_create_thread(self.number, [e164], initial_state=ThreadState.DONE)
        return Call(
            workspace_id=self.number.workspace_id,
            number=self.number,
            thread=self._threads[e164],
            direction=CallDirection.INBOUND,
            from_e164=e164,
            to_e164=self.number.e164,
            campaign_tag=self.number.campaign_tag,
            state=state,
            version=1,
            started_at=started_at,
            ended_at=started_at + timedelta(seconds=length_seconds),
            end_reason=CallEndReason.CUSTOMER_HANGUP,
            routing_path=self._flow.name,
        )


def add_voicemail(call: Call, sample: Sample, heard_by: list[User]) -> None:
    recording = _create_recording(call, sample, RecordingKind.VOICEMAIL, MediaKind.VOICEMAIL, heard_by)
    index_call_text(call, EntryKind.VOICEMAIL, recording.transcript or "")


def add_recording(call: Call, sample: Sample) -> None:
    recording = _create_recording(call, sample, RecordingKind.CALL, MediaKind.RECORDING, [])
    call.summary, call.summary_state = sample.summary, JobState.READY
    call.save()
    index_call_text(call, EntryKind.TRANSCRIPT, recording.transcript or "")
    index_call_text(call, EntryKind.SUMMARY, sample.summary)


def show_in_thread(call: Call, *, is_unread: bool = False) -> None:
    unread = UnreadChange.MARK if is_unread else UnreadChange.KEEP
    record_activity(call.thread, build_snippet(call), call.started_at, reopen=is_unread, unread=unread)


def _create_recording(
    call: Call, sample: Sample, kind: RecordingKind, media_kind: MediaKind, heard_by: list[User]
) -> Recording:
    wav = BytesIO(load_wav(sample))
    measurement, transcript = measure_wav(wav), build_transcript(sample)
    media = store_media(
        File(wav, name="audio.wav"),
        workspace_id=call.workspace_id,
        number_id=call.number_id,
        kind=media_kind,
        mime=WAV_MIME,
        duration_ms=measurement.duration_ms,
        peaks=measurement.peaks,
    )
    return Recording.objects.create(
        call=call,
        kind=kind,
        media=media,
        transcript=transcript.text,
        transcript_segments=[asdict(segment) for segment in transcript.segments],
        transcript_state=JobState.READY,
        heard_by=[user.id for user in heard_by],
    )
