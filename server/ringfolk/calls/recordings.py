"""Member actions on the recordings and voicemails of ended calls."""

from uuid import UUID

from django.conf import settings
from django.db import transaction
from django.db.models import F, Func, Value

from ringfolk.accounts.models import User
from ringfolk.calls.choices import JobState, RecordingKind
from ringfolk.calls.effects import can_summarize, publish_change
from ringfolk.calls.events import VOICEMAILS_HEARD
from ringfolk.calls.locks import lock_visible_call
from ringfolk.calls.models import Call, Recording
from ringfolk.calls.selectors import filter_unheard_voicemails
from ringfolk.calls.speech import index_call_text
from ringfolk.calls.tasks import start_speech_job
from ringfolk.core.errors import ConflictError, NotFoundError
from ringfolk.events.publisher import publish_event
from ringfolk.media.services import delete_media
from ringfolk.numbers.models import PhoneNumber
from ringfolk.numbers.selectors import get_number_audience_ids
from ringfolk.search_index.models import EntryKind


@transaction.atomic
def set_voicemail_heard(user: User, call_id: UUID, *, is_heard: bool = True) -> Call:
    call = lock_visible_call(user, call_id)
    voicemail = call.voicemail
    if voicemail is None:
        raise NotFoundError("not_found", f"Call {call_id} has no voicemail.")
    if is_heard != (user.id in voicemail.heard_by):
        voicemail.heard_by = (
            [*voicemail.heard_by, user.id]
            if is_heard
            else [user_id for user_id in voicemail.heard_by if user_id != user.id]
        )
        voicemail.save(update_fields=["heard_by"])
        publish_change(call)
    return call


@transaction.atomic
def mark_voicemails_heard(user: User, number_id: UUID | None = None) -> None:
    """Lock the calls in id order, so that two members who do this at once cannot deadlock."""
    unheard_call_ids = filter_unheard_voicemails(user, number_id).values("call_id")
    calls = Call.objects.filter(id__in=unheard_call_ids).select_for_update(no_key=True).order_by("id")
    number_ids_by_call_id = dict(calls.values_list("id", "number_id"))
    voicemails = Recording.objects.filter(kind=RecordingKind.VOICEMAIL, call_id__in=number_ids_by_call_id)
    voicemails.exclude(heard_by__contains=[user.id]).update(
        heard_by=Func(F("heard_by"), Value(user.id), function="array_append")
    )
    numbers = PhoneNumber.objects.filter(id__in=number_ids_by_call_id.values())
    audience_ids = {user_id for number in numbers for user_id in get_number_audience_ids(number)}
    publish_event(VOICEMAILS_HEARD, user, audience_ids)


@transaction.atomic
def retry_transcript(user: User, call_id: UUID) -> Call:
    """Request the failed transcripts of a call again, and the summary that depends on them."""
    call = lock_visible_call(user, call_id)
    if not settings.TRANSCRIBER or not (call.recording or call.voicemail):
        raise ConflictError("transcript_unavailable", f"Call {call_id} has no audio that can be transcribed.")
    _retry_failed_jobs(call)
    return call


@transaction.atomic
def retry_summary(user: User, call_id: UUID) -> Call:
    call = lock_visible_call(user, call_id)
    if call.summary_state == JobState.NONE or not can_summarize(call.duration_sec):
        raise ConflictError("summary_unavailable", f"Call {call_id} is too short or has no transcript.")
    _retry_failed_jobs(call)
    return call


@transaction.atomic
def delete_recording(admin: User, call_id: UUID) -> Call:
    """Delete a call's recording with its transcript and summary."""
    call = lock_visible_call(admin, call_id)
    recording = call.recording
    if recording is None or recording.media is None:
        raise NotFoundError("not_found", f"Call {call_id} has no recording.")
    recording.delete()
    delete_media(recording.media)
    index_call_text(call, EntryKind.TRANSCRIPT, "")
    index_call_text(call, EntryKind.SUMMARY, "")
    call.summary, call.summary_state = None, JobState.NONE
    publish_change(call)
    return call


def _retry_failed_jobs(call: Call) -> None:
    failed = list(call.recordings.filter(transcript_state=JobState.FAILED))
    for recording in failed:
        recording.transcript_state = JobState.PENDING
    if call.summary_state == JobState.FAILED and call.recording and can_summarize(call.duration_sec):
        call.summary_state = JobState.PENDING
        if call.recording not in failed:
            failed.append(call.recording)
    for recording in failed:
        start_speech_job(recording)
    if failed:
        publish_change(call)
