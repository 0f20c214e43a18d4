"""The inputs of the call state machine, besides the gateway's leg events."""

from dataclasses import dataclass
from uuid import UUID

from ringfolk.calls.machine.state import TransferKind
from ringfolk.gateways.voice import LegEvent


@dataclass(frozen=True)
class InboundCallStarted:
    leg_id: str
    is_blocked: bool = False


@dataclass(frozen=True)
class OutboundCallPlaced:
    user_id: UUID
    session_id: UUID


@dataclass(frozen=True)
class MemberAnswered:
    user_id: UUID
    session_id: UUID


@dataclass(frozen=True)
class MemberDeclined:
    user_id: UUID
    session_id: UUID


@dataclass(frozen=True)
class MemberHungUp:
    user_id: UUID


@dataclass(frozen=True)
class MemberLostAccess:
    user_id: UUID


@dataclass(frozen=True)
class HoldChanged:
    user_id: UUID
    is_held: bool


@dataclass(frozen=True)
class RecordingToggled:
    user_id: UUID
    is_recording: bool


@dataclass(frozen=True)
class TransferRequested:
    user_id: UUID
    kind: TransferKind
    to_user_id: UUID | None = None
    to_e164: str | None = None


@dataclass(frozen=True)
class TransferConfirmed:
    """The target accepts a warm transfer, or its initiator completes it."""

    user_id: UUID


@dataclass(frozen=True)
class TransferCanceled:
    user_id: UUID


@dataclass(frozen=True)
class VoicemailMeasured:
    """The voicemail was downloaded. `has_message` is false if it is missing or too short."""

    has_message: bool


@dataclass(frozen=True)
class DeadlineReached:
    pass


@dataclass(frozen=True)
class RecordingDisabled:
    """An admin turned off `recording_enabled` on the call's number."""


MemberEvent = (
    OutboundCallPlaced
    | MemberAnswered
    | MemberDeclined
    | MemberHungUp
    | MemberLostAccess
    | HoldChanged
    | RecordingToggled
    | TransferRequested
    | TransferConfirmed
    | TransferCanceled
)
CallEvent = (
    InboundCallStarted | MemberEvent | LegEvent | VoicemailMeasured | DeadlineReached | RecordingDisabled
)
