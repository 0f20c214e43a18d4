"""Member actions on a call. An action that the state does not allow raises an API error."""

from uuid import UUID

from ringfolk.calls.choices import LiveTransferState
from ringfolk.calls.machine import commands, events, legs, transfers
from ringfolk.calls.machine.state import CallMachine, Leg, LiveTransfer
from ringfolk.calls.machine.transition import Transition
from ringfolk.core.errors import ConflictError, ForbiddenError
from ringfolk.routing.choices import PathEntryType


def handle_member_event(transition: Transition, event: events.MemberEvent) -> None:
    machine = transition.machine
    match event:
        case events.OutboundCallPlaced(user_id, session_id):
            machine.handler = transition.create_device_leg(user_id, session_id)
        case events.MemberAnswered(user_id, session_id):
            _answer(transition, user_id, session_id)
        case events.MemberDeclined(user_id, session_id):
            _decline_ring(transition, user_id, session_id)
        case events.MemberHungUp(user_id):
            _hang_up(transition, user_id)
        case events.MemberLostAccess(user_id):
            if leg := machine.find_member_leg(user_id):
                legs.drop_leg(transition, leg)
            else:
                _leave_ring(transition, user_id, PathEntryType.SKIPPED)
        case events.HoldChanged(user_id, is_held):
            _require_control(machine, user_id)
            machine.is_held = is_held
        case events.RecordingToggled(user_id, is_recording):
            _require_leg(machine, user_id)
            if is_recording and not transition.context.is_recording_enabled:
                raise ForbiddenError("recording_disabled", "recordingEnabled is false on the call's number.")
            machine.is_recording_requested = is_recording
        case events.TransferRequested(user_id):
            _require_control(machine, user_id)
            transfers.start_transfer(transition, event)
        case events.TransferConfirmed(user_id):
            _confirm_transfer(transition, user_id)
        case events.TransferCanceled(user_id):
            transfer = _require_transfer(machine, user_id)
            transfers.abort_transfer(transition, transfer)


def _answer(transition: Transition, user_id: UUID, session_id: UUID) -> None:
    machine = transition.machine
    previous_leg = machine.find_member_leg(user_id)
    if previous_leg and previous_leg.session_id == session_id:
        _rejoin_call(transition, previous_leg, transition.create_device_leg(user_id, session_id))
    elif user_id in machine.ringing_user_ids:
        machine.candidate = transition.create_device_leg(user_id, session_id)
        if not machine.was_connected:
            machine.answered_at, machine.answered_by_id = transition.occurred_at, user_id
    elif machine.answered_at or previous_leg:
        raise ConflictError(
            "call_already_answered", f"Call {machine.call_id} was answered on another device."
        )
    else:
        raise ConflictError("call_not_ringing", f"Call {machine.call_id} is not ringing user {user_id}.")


def _rejoin_call(transition: Transition, previous_leg: Leg, leg: Leg) -> None:
    machine = transition.machine
    transition.send_command(commands.HangUp(previous_leg.id))
    leg.notice_ends_at = previous_leg.notice_ends_at
    if previous_leg is machine.handler:
        machine.handler = leg
    else:
        machine.candidate = leg


def _decline_ring(transition: Transition, user_id: UUID, session_id: UUID) -> None:
    machine = transition.machine
    leg = machine.find_member_leg(user_id)
    if leg is None:
        _leave_ring(transition, user_id, PathEntryType.DECLINED)
    elif leg is machine.candidate and leg.session_id == session_id:
        # A decline from the member's other device must not end the leg that this one answered.
        legs.hang_up_leg(transition, leg)


def _hang_up(transition: Transition, user_id: UUID) -> None:
    if user_id in transition.machine.ringing_user_ids:
        _leave_ring(transition, user_id, PathEntryType.DECLINED)
    else:
        legs.hang_up_leg(transition, _require_leg(transition.machine, user_id))


def _leave_ring(transition: Transition, user_id: UUID, entry_type: PathEntryType) -> None:
    ring = transition.machine.ring
    if ring is None or user_id not in ring.user_ids:
        return
    ring.user_ids.remove(user_id)
    transition.append_path_entry(entry_type, user_id)
    if not ring.user_ids and transition.machine.active_ring:
        legs.end_ring(transition)


def _confirm_transfer(transition: Transition, user_id: UUID) -> None:
    machine = transition.machine
    transfer = _require_transfer(machine, user_id)
    if transfer.state == LiveTransferState.CONSULTING:
        transfers.complete_transfer(transition, transfer)
    elif user_id == transfer.from_user_id:
        transfers.release_initiator(transition, transfer)
    else:
        raise ConflictError("call_not_connected", f"User {user_id} has not joined call {machine.call_id}.")


def _require_leg(machine: CallMachine, user_id: UUID) -> Leg:
    if leg := machine.find_member_leg(user_id):
        return leg
    raise ConflictError("not_on_call", f"User {user_id} is not on call {machine.call_id}.")


def _require_control(machine: CallMachine, user_id: UUID) -> None:
    _require_leg(machine, user_id)
    if machine.transfer:
        raise ConflictError("transfer_in_progress", f"Call {machine.call_id} is being transferred.")


def _require_transfer(machine: CallMachine, user_id: UUID) -> LiveTransfer:
    _require_leg(machine, user_id)
    if machine.transfer is None:
        raise ConflictError("no_transfer", f"Call {machine.call_id} is not being transferred.")
    return machine.transfer
