import copy
from datetime import datetime
from uuid import UUID

from ringfolk.calls.choices import CallEndReason, LegState
from ringfolk.calls.machine import commands, events, legs
from ringfolk.calls.machine.audio import update_audio
from ringfolk.calls.machine.members import handle_member_event
from ringfolk.calls.machine.routing import continue_routing, start_routing
from ringfolk.calls.machine.state import CallMachine, Leg
from ringfolk.calls.machine.transfers import abort_transfer
from ringfolk.calls.machine.transition import Context, Transition
from ringfolk.core.errors import ConflictError
from ringfolk.gateways import voice
from ringfolk.routing.choices import PathEntryType


def apply_event(machine: CallMachine, event: events.CallEvent, context: Context) -> Transition:
    """Return the state and the side effects that follow `event`. `machine` is not modified."""
    transition = Transition(
        machine=copy.deepcopy(machine),
        context=context,
        occurred_at=event.occurred_at
        if isinstance(event, voice.LegEvent)
        else context.now + machine.clock_offset,
    )
    if machine.ended_at:
        _handle_event_after_end(transition, event)
        return transition

    if isinstance(event, voice.LegEvent):
        _handle_leg_event(transition, event)
    elif isinstance(event, events.MemberEvent):
        handle_member_event(transition, event)
    elif isinstance(event, events.InboundCallStarted):
        _start_inbound_call(transition, event)
    elif isinstance(event, events.DeadlineReached):
        _handle_deadline(transition)
    elif isinstance(event, events.RecordingDisabled):
        transition.machine.is_recording_requested = False
    update_audio(transition)
    # A dial fails while the trunk is unreachable, and its retries delay the commands after it.
    transition.gateway_commands.sort(key=lambda command: isinstance(command, commands.Dial))
    return transition


def refuse_action_after_end(call_id: UUID, event: events.CallEvent) -> None:
    """Refuse a member's action on an ended call, unless it only raced the end of the call."""
    is_leaving = isinstance(event, events.MemberDeclined | events.MemberHungUp | events.MemberLostAccess)
    if isinstance(event, events.MemberEvent) and not is_leaving:
        raise ConflictError("call_ended", f"Call {call_id} has ended.")


def _handle_event_after_end(transition: Transition, event: events.CallEvent) -> None:
    machine = transition.machine
    refuse_action_after_end(machine.call_id, event)
    if machine.final_state:
        return
    if isinstance(event, events.VoicemailMeasured):
        transition.set_final_state(has_voicemail=event.has_message)
    elif isinstance(event, events.DeadlineReached) and _is_due(transition, machine.deadline_at):
        transition.set_final_state(has_voicemail=False)


def _start_inbound_call(transition: Transition, event: events.InboundCallStarted) -> None:
    machine = transition.machine
    machine.customer = Leg(id=event.leg_id, state=LegState.JOINED, e164=machine.customer_e164)
    if event.is_blocked:
        transition.end_call(CallEndReason.BLOCKED)
        return
    transition.send_command(commands.Answer(event.leg_id))
    start_routing(transition)


def _handle_leg_event(transition: Transition, event: voice.LegEvent) -> None:
    leg = transition.machine.find_leg(event.leg_id)
    if leg is None:
        return
    match event:
        case voice.LegJoined():
            legs.handle_leg_joined(transition, leg)
        case voice.LegEnded():
            legs.handle_leg_ended(transition, leg, event.cause)
        case voice.DigitPressed():
            legs.handle_digit(transition, leg, event.digit)
        case voice.PlaybackFinished():
            legs.handle_playback_finished(transition, leg, event)
        case voice.VoicemailFinished():
            if transition.machine.has_voicemail_recording:
                transition.end_call(CallEndReason.NO_ANSWER)


def _handle_deadline(transition: Transition) -> None:
    """Handle one due deadline. If another is due too, the next poll handles it."""
    machine = transition.machine
    if leg := next((leg for leg in machine.legs if _is_due(transition, leg.deadline_at)), None):
        legs.drop_leg(transition, leg)
    elif machine.active_ring and _is_due(transition, machine.active_ring.deadline_at):
        if machine.transfer:
            transition.append_path_entry(PathEntryType.NO_ANSWER)
        legs.end_ring(transition)
    elif _is_due(transition, machine.deadline_at):
        if machine.transfer:
            abort_transfer(transition, machine.transfer)
        else:
            continue_routing(transition)


def _is_due(transition: Transition, deadline_at: datetime | None) -> bool:
    return deadline_at is not None and deadline_at <= transition.context.now
