"""Live transfers.

    warm: ringing --target joins--> consulting --accept or complete--> the target has the call
    cold: ringing --target joins--> the target has the call

A warm transfer whose target fails returns the call; a cold one goes to voicemail. A warm transfer
whose initiator leaves becomes cold, or completes if the two were consulting.
"""

from datetime import timedelta

from ringfolk.calls.choices import LegState, LiveTransferState
from ringfolk.calls.machine import commands
from ringfolk.calls.machine.events import TransferRequested
from ringfolk.calls.machine.routing import send_to_voicemail
from ringfolk.calls.machine.state import Audio, Leg, LiveTransfer
from ringfolk.calls.machine.transition import Transition
from ringfolk.core.errors import ConflictError
from ringfolk.routing.choices import PathEntryType

TRANSFER_RING_SECONDS = 20
MAX_CONSULTATION_SECONDS = 600
HANGUP_RACE_WINDOW = timedelta(seconds=2)


def start_transfer(transition: Transition, request: TransferRequested) -> None:
    machine = transition.machine
    if not machine.was_connected:
        raise ConflictError("call_not_connected", f"Call {machine.call_id} has not been answered.")
    if request.to_user_id and request.to_user_id not in transition.context.available_user_ids:
        raise ConflictError("member_unavailable", f"toUserId {request.to_user_id} is away or busy.")

    machine.transfer = LiveTransfer(
        kind="warm", from_user_id=request.user_id, to_user_id=request.to_user_id, to_e164=request.to_e164
    )
    machine.is_held = False
    transition.append_path_entry(PathEntryType.TRANSFER_STARTED, request.to_user_id, request.to_e164)
    if request.to_user_id:
        transition.ring_members([request.to_user_id], TRANSFER_RING_SECONDS)
    elif request.to_e164:
        machine.candidate = transition.dial(request.to_e164, TRANSFER_RING_SECONDS)
    if request.kind == "cold":
        release_initiator(transition, machine.transfer)


def release_initiator(transition: Transition, transfer: LiveTransfer) -> None:
    """Let the member who started the transfer leave the call to the target."""
    if transfer.state == LiveTransferState.CONSULTING:
        complete_transfer(transition, transfer)
        mark_peer_left(transition)
        return
    transition.remove_leg(transition.machine.handler)
    transfer.kind = "cold"
    transition.committed_transfer = transfer


def mark_peer_left(transition: Transition) -> None:
    """Record that the handler has the call because the other party of the transfer left."""
    if handler := transition.machine.handler:
        handler.peer_left_at = transition.context.now


def is_hangup_race(transition: Transition, leg: Leg) -> bool:
    """Return whether `leg` hung up before it could be notified that the other party had left."""
    return leg.peer_left_at is not None and transition.context.now - leg.peer_left_at < HANGUP_RACE_WINDOW


def connect_target(transition: Transition, transfer: LiveTransfer) -> None:
    """The target has audio and, if external, has pressed 1."""
    machine = transition.machine
    machine.ring = None
    if transfer.kind == "cold":
        complete_transfer(transition, transfer)
    elif transfer.state == LiveTransferState.RINGING:
        transfer.state = LiveTransferState.CONSULTING
        machine.deadline_at = transition.compute_deadline(MAX_CONSULTATION_SECONDS)


def complete_transfer(transition: Transition, transfer: LiveTransfer) -> None:
    machine = transition.machine
    initiator, target = machine.handler, machine.candidate
    if initiator and target and target.state == LegState.JOINED:
        transition.send_command(commands.Transfer(initiator.id, target.id, machine.conversation_bridge_id))
        target.audio = Audio.CONVERSATION
    else:
        transition.remove_leg(initiator)
    machine.handler, machine.candidate = target, None
    machine.transfer = machine.deadline_at = None
    transition.append_path_entry(PathEntryType.TRANSFERRED, transfer.to_user_id, transfer.to_e164)
    if transfer.kind == "warm":
        transition.committed_transfer = transfer


def abort_transfer(transition: Transition, transfer: LiveTransfer) -> None:
    machine = transition.machine
    transition.remove_leg(machine.candidate)
    machine.transfer = machine.ring = machine.deadline_at = None
    if transfer.kind == "warm":
        transition.append_path_entry(PathEntryType.TRANSFER_RETURNED, transfer.from_user_id)
    else:
        send_to_voicemail(transition)
