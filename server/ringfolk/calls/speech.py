"""The job that transcribes a recording and then summarizes its call."""

import logging
from dataclasses import asdict
from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import F
from django.utils.module_loading import import_string

from ringfolk.calls import events
from ringfolk.calls.choices import JobState, RecordingKind
from ringfolk.calls.effects import publish_change
from ringfolk.calls.locks import lock_call
from ringfolk.calls.models import Call, Recording
from ringfolk.core.loops import open_dedicated_connection
from ringfolk.gateways.speech import SpeechServiceError, Summarizer, Transcriber, Transcript
from ringfolk.search_index.models import EntryKind
from ringfolk.search_index.services import index_item

logger = logging.getLogger(__name__)

# A job whose worker crashed this many times fails instead of being started again.
MAX_ATTEMPT_COUNT = 3


def has_pending_speech_job(recording: Recording) -> bool:
    return recording.transcript_state == JobState.PENDING or _is_summary_pending(recording)


def run_speech_job(recording_id: UUID) -> None:
    """Do the recording's pending work, unless another worker is doing it.

    The advisory lock lasts as long as its connection, so a killed worker releases it.
    """
    with open_dedicated_connection() as lock_connection:
        cursor = lock_connection.execute(
            "SELECT pg_try_advisory_lock(hashtextextended(%s, 0))", [str(recording_id)]
        )
        if cursor.fetchone() != (True,):
            return
        pending = Recording.objects.filter(id=recording_id, media__isnull=False, job_due_at__isnull=False)
        pending.update(job_attempt_count=F("job_attempt_count") + 1)
        recording = pending.first()
        if recording and recording.transcript_state == JobState.PENDING:
            _save_transcript(recording, _request_transcript(recording))
            recording = pending.first()
        if recording and _is_summary_pending(recording):
            _save_summary(recording, _request_summary(recording))


def index_call_text(call: Call, kind: EntryKind, text: str) -> None:
    index_item(kind=kind, object_id=call.id, thread=call.thread, text=text, occurred_at=call.started_at)


def _is_summary_pending(recording: Recording) -> bool:
    return recording.kind == RecordingKind.CALL and recording.call.summary_state == JobState.PENDING


def _request_transcript(recording: Recording) -> Transcript | None:
    if not (settings.TRANSCRIBER and recording.media and recording.job_attempt_count <= MAX_ATTEMPT_COUNT):
        return None
    transcriber: Transcriber = import_string(settings.TRANSCRIBER)()
    try:
        with recording.media.file.open("rb") as audio:
            return transcriber.transcribe_audio(audio)
    except (SpeechServiceError, OSError) as error:
        logger.warning("The transcript of recording %s failed: %s", recording.id, error)
        return None


def _request_summary(recording: Recording) -> str | None:
    if not (
        settings.SUMMARIZER and recording.transcript and recording.job_attempt_count <= MAX_ATTEMPT_COUNT
    ):
        return None
    summarizer: Summarizer = import_string(settings.SUMMARIZER)()
    try:
        return summarizer.summarize_text(recording.transcript)
    except SpeechServiceError as error:
        logger.warning("The summary of call %s failed: %s", recording.call_id, error)
        return None


@transaction.atomic
def _save_transcript(recording: Recording, transcript: Transcript | None) -> None:
    call = lock_call(recording.call_id)
    rows = Recording.objects.filter(id=recording.id)
    if call is None or not rows.exists():
        return
    recording.call = call
    is_summary_pending = _is_summary_pending(recording)
    if transcript:
        segments = [asdict(segment) for segment in transcript.segments]
        rows.update(transcript=transcript.text, transcript_segments=segments, transcript_state=JobState.READY)
        kind = EntryKind.VOICEMAIL if recording.kind == RecordingKind.VOICEMAIL else EntryKind.TRANSCRIPT
        index_call_text(call, kind, transcript.text)
        if is_summary_pending and not transcript.text:
            call.summary_state = JobState.NONE
    else:
        rows.update(transcript_state=JobState.FAILED)
        if is_summary_pending:
            call.summary_state = JobState.FAILED
    if not _is_summary_pending(recording):
        rows.update(job_due_at=None)
    publish_change(call, events.TRANSCRIPT_READY if transcript else events.CALL_UPDATED)


@transaction.atomic
def _save_summary(recording: Recording, summary: str | None) -> None:
    call = lock_call(recording.call_id)
    if call is None or not Recording.objects.filter(id=recording.id).update(job_due_at=None):
        return
    call.summary = summary
    call.summary_state = JobState.READY if summary else JobState.FAILED
    index_call_text(call, EntryKind.SUMMARY, summary or "")
    publish_change(call, events.SUMMARY_READY if summary else events.CALL_UPDATED)
