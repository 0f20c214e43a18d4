"""The working state of one transition, and the operations that every part of the machine uses."""

from collections.abc import Callable, Container
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from uuid import UUID

from ringfolk.calls.choices import CallDirection, CallEndReason, CallState, LegState
from ringfolk.calls.machine import commands
from ringfolk.calls.machine.state import Audio, CallMachine, Leg, LiveTransfer, Playback, Ring
from ringfolk.gateways.voice import Prompt
from ringfolk.routing.choices import PathEntryType
from ringfolk.routing.engine import PathEntry

JOIN_TIMEOUT_SECONDS = 10
VOICEMAIL_DOWNLOAD_TIMEOUT_SECONDS = 30
FAILURE_REASONS = (CallEndReason.FAILURE, CallEndReason.CONNECTION_LOST)


@dataclass(frozen=True, kw_only=True)
class Context:
    """The facts outside the call that a transition may depend on."""

    now: datetime
    # Members who have access to the number, are not away, and can take another call.
    available_user_ids: Container[UUID]
    # See `engine.Conditions`.
    authorize_forward: Callable[[str], bool] = lambda e164: True
    is_recording_enabled: bool = False
    records_every_call: bool = False


@dataclass(kw_only=True)
class Transition:
    machine: CallMachine
    context: Context
    # The event's time on the gateway's clock.
    occurred_at: datetime
    gateway_commands: list[commands.Command] = field(default_factory=list)
    path: list[PathEntry] = field(default_factory=list)
    # A transfer that became irrevocable in this transition.
    committed_transfer: LiveTransfer | None = None

    def send_command(self, command: commands.Command) -> None:
        self.gateway_commands.append(command)

    def append_path_entry(
        self, entry_type: PathEntryType, user_id: UUID | None = None, e164: str | None = None
    ) -> None:
        self.path.append(PathEntry(entry_type, user_ids=(user_id,) if user_id else (), e164=e164))

    def compute_deadline(self, seconds: float) -> datetime:
        return self.context.now + timedelta(seconds=seconds)

    def ring_members(self, user_ids: list[UUID], timeout_seconds: int) -> None:
        self.machine.ring = Ring(
            user_ids=user_ids,
            timeout_seconds=timeout_seconds,
            deadline_at=self.compute_deadline(timeout_seconds),
        )

    def create_device_leg(self, user_id: UUID, session_id: UUID) -> Leg:
        return Leg(
            id=self.machine.generate_id(),
            state=LegState.JOINING,
            user_id=user_id,
            session_id=session_id,
            deadline_at=self.compute_deadline(JOIN_TIMEOUT_SECONDS),
        )

    def dial(self, e164: str, timeout_seconds: int) -> Leg:
        leg = Leg(
            id=self.machine.generate_id(),
            state=LegState.JOINING,
            e164=e164,
            deadline_at=self.compute_deadline(timeout_seconds),
        )
        self.send_command(commands.Dial(leg.id, self.machine.business_e164, e164, timeout_seconds))
        return leg

    def play_prompt(self, leg: Leg, prompt: Prompt, url: str | None = None) -> None:
        self.stop_playback()
        self.pause_capture()
        playback = Playback(id=self.machine.generate_id(), leg_id=leg.id, prompt=prompt, url=url)
        self.machine.playback = playback
        leg.audio = Audio.NONE
        self.send_command(commands.Play(leg.id, playback.id, prompt, url))

    def stop_playback(self) -> None:
        if self.machine.playback:
            self.send_command(commands.StopPlayback(self.machine.playback.id))
            self.machine.playback = None

    def pause_capture(self) -> None:
        if self.machine.is_capturing:
            self.send_command(commands.PauseRecording(self.machine.call_recording_id))
            self.machine.is_capturing = False

    def remove_leg(self, leg: Leg | None) -> None:
        """Hang up `leg` and take it out of the call."""
        if leg is None:
            return
        machine = self.machine
        if machine.playback and machine.playback.leg_id == leg.id:
            self.stop_playback()
        self.send_command(commands.HangUp(leg.id))
        if leg is machine.customer:
            machine.customer = None
        elif leg is machine.handler:
            machine.handler = None
        elif leg is machine.candidate:
            machine.candidate = None

    def end_call(self, reason: CallEndReason) -> None:
        machine = self.machine
        if not machine.was_connected:
            machine.answered_at = machine.answered_by_id = None
        machine.was_abandoned = machine.customer is not None and machine.handler is None
        for leg in machine.legs:
            self.remove_leg(leg)
        for bridge_id in machine.bridge_ids:
            self.send_command(commands.DestroyBridge(bridge_id))
        machine.bridge_ids = []
        machine.position = machine.ring = machine.transfer = machine.deadline_at = None
        machine.is_held = machine.is_capturing = False
        machine.ended_at = self.occurred_at
        machine.end_reason = reason
        if machine.has_voicemail_recording:
            machine.deadline_at = self.compute_deadline(VOICEMAIL_DOWNLOAD_TIMEOUT_SECONDS)
        else:
            self.set_final_state(has_voicemail=False)

    def set_final_state(self, *, has_voicemail: bool) -> None:
        machine = self.machine
        machine.deadline_at = None
        if has_voicemail:
            machine.final_state = CallState.VOICEMAIL
        elif machine.answered_at:
            machine.final_state = CallState.COMPLETED
        elif machine.direction == CallDirection.OUTBOUND and machine.end_reason in FAILURE_REASONS:
            machine.final_state = CallState.FAILED
        else:
            machine.final_state = CallState.MISSED
