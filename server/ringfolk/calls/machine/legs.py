"""What happens when a leg joins, leaves or times out, by its role in the call."""

from ringfolk.calls.choices import CallDirection, CallEndReason, LegState, LiveTransferState
from ringfolk.calls.machine import transfers
from ringfolk.calls.machine.routing import (
    continue_routing,
    play_default_greeting,
    route_digit,
    send_to_voicemail,
)
from ringfolk.calls.machine.state import Leg
from ringfolk.calls.machine.transition import Transition
from ringfolk.gateways.voice import LegEndCause, PlaybackFinished, Prompt
from ringfolk.routing.choices import PathEntryType

OUTBOUND_RING_SECONDS = 60
SCREENING_TIMEOUT_SECONDS = 10
RECONNECT_TIMEOUT_SECONDS = 20
ACCEPT_DIGIT = "1"

UNANSWERED_DIAL_REASONS = {
    LegEndCause.HANGUP: CallEndReason.NO_ANSWER,
    LegEndCause.BUSY: CallEndReason.BUSY,
    LegEndCause.NO_ANSWER: CallEndReason.NO_ANSWER,
    LegEndCause.FAILURE: CallEndReason.FAILURE,
}


def handle_leg_joined(transition: Transition, leg: Leg) -> None:
    machine = transition.machine
    if leg.state != LegState.JOINING:
        return
    if leg is machine.candidate and leg.e164:
        leg.state = LegState.SCREENING
        leg.deadline_at = transition.compute_deadline(SCREENING_TIMEOUT_SECONDS)
        transition.play_prompt(leg, Prompt.ACCEPT_CALL)
        return

    leg.state, leg.deadline_at = LegState.JOINED, None
    if leg is machine.candidate:
        _connect_candidate(transition, leg)
    elif leg is machine.customer:
        _start_conversation(transition)
    elif machine.customer is None and machine.customer_e164:
        # The member of an outbound call has audio, so the customer will not answer to silence.
        machine.customer = transition.dial(machine.customer_e164, OUTBOUND_RING_SECONDS)


def handle_digit(transition: Transition, leg: Leg, digit: str) -> None:
    machine = transition.machine
    if leg is machine.customer:
        route_digit(transition, digit)
    elif leg is machine.candidate and leg.e164 and digit == ACCEPT_DIGIT:
        if leg.state == LegState.SCREENING:
            transition.stop_playback()
            leg.state, leg.deadline_at = LegState.JOINED, None
            _connect_candidate(transition, leg)
        elif machine.transfer and machine.transfer.state == LiveTransferState.CONSULTING:
            transfers.complete_transfer(transition, machine.transfer)


def handle_playback_finished(transition: Transition, leg: Leg, event: PlaybackFinished) -> None:
    machine = transition.machine
    playback = machine.playback
    if playback is None or playback.id != event.playback_id:
        return
    machine.playback = None
    if leg is not machine.customer:
        return
    if event.has_failed and playback.url:
        play_default_greeting(transition, playback.prompt)
    else:
        continue_routing(transition)


def handle_leg_ended(transition: Transition, leg: Leg, cause: LegEndCause) -> None:
    if leg is transition.machine.customer:
        if leg.state == LegState.JOINING:
            transition.end_call(UNANSWERED_DIAL_REASONS[cause])
        elif cause == LegEndCause.HANGUP:
            transition.end_call(CallEndReason.CUSTOMER_HANGUP)
        else:
            transition.end_call(CallEndReason.CONNECTION_LOST)
    elif cause == LegEndCause.HANGUP:
        hang_up_leg(transition, leg)
    elif leg.user_id and leg.state == LegState.JOINED and transition.machine.was_connected:
        leg.state = LegState.RECONNECTING
        leg.deadline_at = transition.compute_deadline(RECONNECT_TIMEOUT_SECONDS)
    elif leg.state != LegState.RECONNECTING:
        drop_leg(transition, leg)


def hang_up_leg(transition: Transition, leg: Leg) -> None:
    """The handler or the candidate hung up or declined."""
    machine = transition.machine
    if leg is machine.candidate:
        transition.append_path_entry(PathEntryType.DECLINED, leg.user_id, leg.e164)
        _remove_candidate(transition, leg)
    elif machine.transfer:
        transfers.release_initiator(transition, machine.transfer)
    elif transfers.is_hangup_race(transition, leg):
        transition.remove_leg(leg)
        send_to_voicemail(transition)
    else:
        transition.end_call(CallEndReason.MEMBER_HANGUP)


def drop_leg(transition: Transition, leg: Leg) -> None:
    """A leg timed out or failed, or its member lost access."""
    machine = transition.machine
    if leg is machine.customer:
        transition.end_call(CallEndReason.NO_ANSWER)
        return
    if leg.user_id or leg.state == LegState.JOINED:
        transition.append_path_entry(PathEntryType.CONNECTION_LOST, leg.user_id, leg.e164)
    if leg is machine.candidate:
        _remove_candidate(transition, leg)
    elif machine.transfer:
        transfers.release_initiator(transition, machine.transfer)
    elif machine.direction == CallDirection.INBOUND:
        transition.remove_leg(leg)
        send_to_voicemail(transition)
    else:
        transition.end_call(CallEndReason.CONNECTION_LOST)


def end_ring(transition: Transition) -> None:
    """Handle a ring of a routing step or a transfer that ended unanswered."""
    machine = transition.machine
    machine.ring = None
    if machine.transfer:
        transfers.abort_transfer(transition, machine.transfer)
        transfers.mark_peer_left(transition)
    else:
        continue_routing(transition)


def _connect_candidate(transition: Transition, leg: Leg) -> None:
    machine = transition.machine
    if machine.transfer:
        transfers.connect_target(transition, machine.transfer)
        return
    machine.handler, machine.candidate = leg, None
    machine.position = machine.ring = None
    transition.append_path_entry(PathEntryType.ANSWERED, leg.user_id, leg.e164)
    _start_conversation(transition)


def _start_conversation(transition: Transition) -> None:
    machine, context = transition.machine, transition.context
    machine.was_connected = True
    machine.answered_at = machine.answered_at or transition.occurred_at
    if machine.is_recording_requested is None:
        machine.is_recording_requested = context.is_recording_enabled and context.records_every_call


def _remove_candidate(transition: Transition, leg: Leg) -> None:
    """Ring the rest of the suspended ring again, or move on if the candidate was its last member."""
    machine = transition.machine
    transition.remove_leg(leg)
    if not machine.was_connected:
        machine.answered_at = machine.answered_by_id = None
        machine.is_held = False
    ring = machine.ring
    remaining_ids = [
        user_id
        for user_id in (ring.user_ids if ring else [])
        if user_id != leg.user_id and user_id in transition.context.available_user_ids
    ]
    if ring and remaining_ids:
        transition.ring_members(remaining_ids, ring.timeout_seconds)
    else:
        end_ring(transition)
