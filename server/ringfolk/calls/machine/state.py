"""The state of a live call. It is stored as JSON in `Call.machine_json`."""

from dataclasses import dataclass, field
from datetime import datetime, timedelta
from enum import StrEnum
from typing import Literal
from uuid import UUID

from pydantic import TypeAdapter

from ringfolk.calls.choices import (
    CallDirection,
    CallEndReason,
    CallState,
    LegState,
    LiveTransferState,
    RecordingKind,
)
from ringfolk.gateways.voice import Prompt
from ringfolk.routing.engine import Position
from ringfolk.routing.steps import Flow, GreetingAudio

TransferKind = Literal["warm", "cold"]


class Audio(StrEnum):
    """What a leg hears."""

    NONE = "none"
    RINGBACK = "ringback"
    HOLD_MUSIC = "hold_music"
    CONVERSATION = "conversation"
    CONSULTATION = "consultation"


@dataclass(kw_only=True)
class Leg:
    """A member's device (`user_id` and `session_id` are set) or a party on the telephone network."""

    id: str
    state: LegState
    user_id: UUID | None = None
    session_id: UUID | None = None
    e164: str | None = None
    deadline_at: datetime | None = None
    audio: Audio = Audio.NONE
    # When the recording notice ends for this leg. None until it starts, and again if it is interrupted.
    notice_ends_at: datetime | None = None
    # When the other party of a warm transfer left this leg alone with the customer, on this server's clock.
    peer_left_at: datetime | None = None


@dataclass(kw_only=True)
class Ring:
    """The members whose devices are ringing."""

    user_ids: list[UUID]
    timeout_seconds: int
    deadline_at: datetime


@dataclass(kw_only=True)
class Playback:
    id: str
    leg_id: str
    prompt: Prompt
    url: str | None = None


@dataclass(kw_only=True)
class LiveTransfer:
    kind: TransferKind
    from_user_id: UUID
    to_user_id: UUID | None
    to_e164: str | None
    state: LiveTransferState = LiveTransferState.RINGING


@dataclass(kw_only=True)
class CallMachine:
    call_id: UUID
    direction: CallDirection
    business_e164: str
    customer_e164: str | None
    # The gateway's clock minus this server's clock. Stored times are on the gateway's clock, so that
    # durations are consistent; deadlines are on this server's clock.
    clock_offset: timedelta = timedelta(0)
    id_counter: int = 0

    flow: Flow = field(default_factory=lambda: Flow(name=None, steps=()))
    # By greeting id, and by greeting kind for the workspace's default of that kind.
    greetings: dict[str, GreetingAudio] = field(default_factory=dict)
    is_open: bool = True
    routing_path: str | None = None
    # Set while routing decides what the customer hears.
    position: Position | None = None
    # When the current playback, wait for a digit, voicemail or consultation times out.
    deadline_at: datetime | None = None
    playback: Playback | None = None

    customer: Leg | None = None
    # The member or external party who has the call.
    handler: Leg | None = None
    # The party who is about to take the call: the first to answer a ring, or a transfer target.
    candidate: Leg | None = None
    # Suspended, not cleared, while a candidate joins, so that it can resume if the candidate fails.
    ring: Ring | None = None
    transfer: LiveTransfer | None = None
    is_held: bool = False
    bridge_ids: list[str] = field(default_factory=list)

    # The position of the recording toggle; None until the call is answered.
    is_recording_requested: bool | None = None
    has_recording: bool = False
    is_capturing: bool = False
    has_voicemail_recording: bool = False

    # The customer has been bridged with a party. Until then, an answer can still be withdrawn.
    was_connected: bool = False
    answered_at: datetime | None = None
    answered_by_id: UUID | None = None
    ended_at: datetime | None = None
    end_reason: CallEndReason | None = None
    # The call ended while the customer was waiting for an answer.
    was_abandoned: bool = False
    # Set last: after `ended_at`, a voicemail still has to be measured.
    final_state: CallState | None = None

    @property
    def legs(self) -> list[Leg]:
        return [leg for leg in (self.customer, self.handler, self.candidate) if leg]

    @property
    def member_legs(self) -> list[Leg]:
        return [leg for leg in self.legs if leg.user_id]

    @property
    def active_ring(self) -> Ring | None:
        return None if self.candidate else self.ring

    @property
    def ringing_user_ids(self) -> list[UUID]:
        return self.active_ring.user_ids if self.active_ring else []

    @property
    def call_state(self) -> CallState:
        if self.final_state:
            return self.final_state
        if self.transfer:
            return CallState.TRANSFERRING
        if self.is_held:
            return CallState.ON_HOLD
        return CallState.ACTIVE if self.answered_at else CallState.RINGING

    @property
    def next_deadline_at(self) -> datetime | None:
        ring_deadline_at = self.active_ring.deadline_at if self.active_ring else None
        deadlines = [self.deadline_at, ring_deadline_at, *(leg.deadline_at for leg in self.legs)]
        return min((deadline for deadline in deadlines if deadline), default=None)

    @property
    def duration_seconds(self) -> int:
        if self.answered_at is None or self.ended_at is None:
            return 0
        return max(0, round((self.ended_at - self.answered_at).total_seconds()))

    @property
    def conversation_bridge_id(self) -> str:
        return self.format_id("conversation")

    @property
    def consultation_bridge_id(self) -> str:
        return self.format_id("consultation")

    @property
    def call_recording_id(self) -> str:
        return self.format_id(RecordingKind.CALL)

    @property
    def voicemail_recording_id(self) -> str:
        return self.format_id(RecordingKind.VOICEMAIL)

    def get_customer(self) -> Leg:
        if self.customer is None:
            raise ValueError(f"Call {self.call_id} has no customer leg.")
        return self.customer

    def find_leg(self, leg_id: str) -> Leg | None:
        return next((leg for leg in self.legs if leg.id == leg_id), None)

    def find_member_leg(self, user_id: UUID) -> Leg | None:
        return next((leg for leg in self.legs if leg.user_id == user_id), None)

    def generate_id(self) -> str:
        self.id_counter += 1
        return self.format_id(str(self.id_counter))

    def format_id(self, suffix: str) -> str:
        return format_gateway_id(self.call_id, suffix)


def format_gateway_id(call_id: UUID, suffix: str) -> str:
    """Return the gateway's name for a leg, bridge, playback or recording of a call."""
    return f"{call_id}.{suffix}"


MACHINE_ADAPTER = TypeAdapter(CallMachine)
