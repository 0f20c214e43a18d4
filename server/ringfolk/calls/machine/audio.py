"""Derives what each leg must hear from the call's state, and sends the commands that differ."""

from datetime import timedelta

from ringfolk.calls.choices import LegState, LiveTransferState
from ringfolk.calls.machine import commands
from ringfolk.calls.machine.state import Audio, CallMachine, Leg
from ringfolk.calls.machine.transition import Transition
from ringfolk.gateways.voice import Prompt
from ringfolk.routing.engine import Stage

# The length of `recording_notice.wav`, rounded up.
NOTICE_DURATION = timedelta(seconds=3)


def update_audio(transition: Transition) -> None:
    machine = transition.machine
    expected_audio = {leg.id: _get_expected_audio(machine, leg) for leg in machine.legs}
    talking_legs = [leg for leg in machine.legs if expected_audio[leg.id] == Audio.CONVERSATION]
    should_capture = bool(machine.is_recording_requested) and len(talking_legs) == 2

    if not should_capture:
        transition.pause_capture()
    for leg in machine.legs:
        if leg.audio != expected_audio[leg.id]:
            _set_audio(transition, leg, expected_audio[leg.id])
    if should_capture:
        _start_capture(transition, talking_legs)


def _get_expected_audio(machine: CallMachine, leg: Leg) -> Audio:
    if leg.state != LegState.JOINED:
        return Audio.NONE
    if leg is machine.customer:
        if machine.position:
            return Audio.RINGBACK if machine.position.stage == Stage.RINGING else Audio.NONE
        is_handler_joined = machine.handler is not None and machine.handler.state == LegState.JOINED
        if machine.is_held or machine.transfer or not is_handler_joined:
            return Audio.HOLD_MUSIC
        return Audio.CONVERSATION
    if machine.transfer:
        is_consulting = machine.transfer.state == LiveTransferState.CONSULTING
        return Audio.CONSULTATION if is_consulting else Audio.RINGBACK
    return Audio.CONVERSATION if machine.was_connected or machine.is_held else Audio.RINGBACK


def _set_audio(transition: Transition, leg: Leg, audio: Audio) -> None:
    machine = transition.machine
    leg.audio = audio
    if leg.notice_ends_at and leg.notice_ends_at > transition.context.now:
        leg.notice_ends_at = None
    if audio == Audio.RINGBACK:
        transition.send_command(commands.StartRingback(leg.id))
    elif audio == Audio.HOLD_MUSIC:
        transition.send_command(commands.Hold(leg.id))
    elif audio != Audio.NONE:
        is_conversation = audio == Audio.CONVERSATION
        bridge_id = machine.conversation_bridge_id if is_conversation else machine.consultation_bridge_id
        if bridge_id not in machine.bridge_ids:
            machine.bridge_ids.append(bridge_id)
        transition.send_command(commands.Connect(leg.id, bridge_id))


def _start_capture(transition: Transition, legs: list[Leg]) -> None:
    machine = transition.machine
    if not machine.has_recording:
        transition.send_command(commands.Record(machine.conversation_bridge_id, machine.call_recording_id))
    elif not machine.is_capturing:
        transition.send_command(commands.ResumeRecording(machine.call_recording_id))
    machine.has_recording = machine.is_capturing = True

    if not all(leg.notice_ends_at for leg in legs):
        playback_id = machine.generate_id()
        transition.send_command(
            commands.Announce(machine.conversation_bridge_id, playback_id, Prompt.RECORDING_NOTICE)
        )
        for leg in legs:
            leg.notice_ends_at = transition.context.now + NOTICE_DURATION
