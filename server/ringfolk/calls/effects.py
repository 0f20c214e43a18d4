"""What a call's transitions cause outside the call: events, pushes, thread activity and jobs."""

from collections.abc import Sequence
from uuid import UUID

from django.conf import settings
from django.utils import timezone

from ringfolk.calls import events
from ringfolk.calls.choices import CallDirection, CallState, JobState, RecordingKind
from ringfolk.calls.machine.state import CallMachine, LiveTransfer, Ring
from ringfolk.calls.models import Call, Recording
from ringfolk.calls.selectors import load_call_details
from ringfolk.core.loops import notify_channel
from ringfolk.core.phone_numbers import format_phone_number
from ringfolk.events.publisher import Event, publish_event
from ringfolk.messaging.auto_reply import send_auto_reply
from ringfolk.notifications.services import NotificationKind, RingPush, send_notification, send_ring_push
from ringfolk.numbers.selectors import get_number_audience_ids
from ringfolk.threads.assignment import record_call_transfer
from ringfolk.threads.models import ItemType, Transfer
from ringfolk.threads.selectors import lock_thread
from ringfolk.threads.services import ThreadChange, UnreadChange, record_activity
from ringfolk.threads.snippets import Snippet

RECORDING_CHANNEL = "call_recordings"
MIN_SUMMARY_SECONDS = 30
WITHHELD_CALLER_NAME = "No caller ID"


def publish_transition(
    call: Call, previous: CallMachine, machine: CallMachine, audience_ids: Sequence[UUID]
) -> None:
    load_call_details([call])
    ring, previous_ring = machine.active_ring, previous.active_ring
    if machine.final_state:
        publish_event(events.CALL_ENDED, call, audience_ids)
    elif ring and not (previous_ring and previous_ring.deadline_at == ring.deadline_at):
        publish_event(events.CALL_RINGING, call, ring.user_ids)
        publish_event(events.CALL_UPDATED, call, set(audience_ids) - set(ring.user_ids))
        _push_ring(call, ring)
    elif (previous_ring and machine.candidate and machine.candidate.user_id) or (
        machine.answered_at and not previous.answered_at
    ):
        publish_event(events.CALL_ANSWERED, call, audience_ids)
    else:
        publish_event(events.CALL_UPDATED, call, audience_ids)

    if machine.was_abandoned and machine.final_state:
        report_unanswered_call(call, audience_ids)
    elif call.version == 1 or _get_snippet_state(machine) != _get_snippet_state(previous):
        _record_progress(call, audience_ids)


def publish_change(call: Call, event: Event = events.CALL_UPDATED) -> None:
    """Save and publish a locked call after a change to its recording, voicemail or summary."""
    call.version += 1
    call.save()
    call.loaded_recordings = None
    load_call_details([call])
    publish_event(event, call, get_number_audience_ids(call.number))


def report_unanswered_call(call: Call, audience_ids: Sequence[UUID]) -> None:
    """Notify the members that the customer hung up while no member was connected."""
    record_activity(call.thread, build_snippet(call), call.started_at, reopen=True, unread=UnreadChange.MARK)
    if voicemail := call.voicemail:
        minutes, seconds = divmod(voicemail.duration_sec, 60)
        kind, body = NotificationKind.VOICEMAIL, f"Voicemail ({minutes}:{seconds:02}) on {call.number.label}"
    else:
        kind, body = NotificationKind.MISSED_CALL, f"Missed call on {call.number.label}"
    title = _get_counterpart_name(call)
    send_notification(
        audience_ids, kind=kind, title=title, body=body, thread_id=call.thread_id, call_id=call.id
    )
    if call.state == CallState.MISSED:
        send_auto_reply(call.thread)


def request_recordings(call: Call, machine: CallMachine) -> None:
    """Schedule the download of the audio of a call that has just ended. The caller saves `call`."""
    kinds = [RecordingKind.CALL] if machine.has_recording else []
    if machine.has_voicemail_recording:
        kinds.append(RecordingKind.VOICEMAIL)
    transcript_state = JobState.PENDING if settings.TRANSCRIBER else JobState.NONE
    for kind in kinds:
        Recording.objects.create(
            call=call, kind=kind, transcript_state=transcript_state, job_due_at=timezone.now()
        )
        notify_channel(RECORDING_CHANNEL)
    if machine.has_recording and can_summarize(machine.duration_seconds):
        call.summary_state = JobState.PENDING


def can_summarize(duration_seconds: int) -> bool:
    return bool(settings.TRANSCRIBER and settings.SUMMARIZER) and duration_seconds >= MIN_SUMMARY_SECONDS


def record_transfer(call: Call, transfer: LiveTransfer, audience_ids: Sequence[UUID]) -> Transfer:
    return record_call_transfer(
        _start_thread_change(call, audience_ids),
        call_id=call.id,
        from_user_id=transfer.from_user_id,
        to_user_id=transfer.to_user_id,
        to_e164=transfer.to_e164,
        kind=transfer.kind,
    )


def build_snippet(call: Call) -> Snippet:
    return Snippet(
        type=ItemType.CALL,
        item_id=call.id,
        direction=call.direction,
        user_id=call.answered_by_id or call.placed_by_id,
        call_state=call.state,
        duration_sec=call.voicemail.duration_sec if call.voicemail else call.duration_sec,
    )


def _get_snippet_state(machine: CallMachine) -> CallState:
    """An answer changes the thread once its device has audio, because routing resumes otherwise."""
    return machine.call_state if machine.was_connected or machine.final_state else CallState.RINGING


def _record_progress(call: Call, audience_ids: Sequence[UUID]) -> None:
    is_inbound = call.direction == CallDirection.INBOUND
    # Reaching the customer is a reply, which clears the thread's unread state like a text.
    has_replied = not is_inbound and call.state == CallState.ACTIVE
    change = _start_thread_change(call, audience_ids)
    change.add_activity(
        build_snippet(call),
        call.started_at,
        reopen=is_inbound and call.version == 1,
        unread=UnreadChange.CLEAR if has_replied else UnreadChange.KEEP,
    )
    change.save()


def _start_thread_change(call: Call, audience_ids: Sequence[UUID]) -> ThreadChange:
    contacts = {call.counterpart_e164: call.contact} if call.counterpart_e164 else {}
    # The transaction that creates a call has already locked its thread.
    thread = call.thread if call.version == 1 else lock_thread(call.thread_id)
    return ThreadChange(thread, contacts=contacts, audience_ids=audience_ids)


def _push_ring(call: Call, ring: Ring) -> None:
    push = RingPush(
        call_id=call.id,
        caller_name=_get_counterpart_name(call),
        caller_number=call.counterpart_e164 or "",
        number_label=call.number.label,
        routing_path=call.routing_path or "",
        expires_at=ring.deadline_at,
    )
    send_ring_push(ring.user_ids, push)


def _get_counterpart_name(call: Call) -> str:
    if call.contact and call.contact.name:
        return call.contact.name
    if call.counterpart_e164:
        return format_phone_number(call.counterpart_e164, call.number.workspace.country)
    return WITHHELD_CALLER_NAME
