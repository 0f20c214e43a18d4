"""The steps of a routing flow. A reference to a step is its id; None means the default voicemail."""

from dataclasses import dataclass
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, TypeAdapter

MIN_RING_SECONDS = 10
MAX_RING_SECONDS = 60
DEFAULT_RING_SECONDS = 20
MENU_DIGITS = "0123456789*#"


@dataclass(frozen=True, kw_only=True)
class HoursStep:
    type: Literal["hours"] = "hours"
    id: str
    open_step: str | None = None
    closed_step: str | None = None


@dataclass(frozen=True, kw_only=True)
class MenuOption:
    digit: str
    target_step: str


@dataclass(frozen=True, kw_only=True)
class IvrStep:
    type: Literal["ivr"] = "ivr"
    id: str
    options: tuple[MenuOption, ...]
    default_digit: str | None = None
    greeting_id: UUID | None = None

    def find_option(self, digit: str | None) -> MenuOption | None:
        return next((option for option in self.options if option.digit == digit), None)

    def get_default_option(self) -> MenuOption:
        return self.find_option(self.default_digit) or self.options[0]


@dataclass(frozen=True, kw_only=True)
class BaseRingStep:
    id: str
    name: str = ""
    plays_greeting: bool = False
    greeting_id: UUID | None = None
    next_step: str | None = None


@dataclass(frozen=True, kw_only=True)
class RingGroupStep(BaseRingStep):
    type: Literal["ringGroup"] = "ringGroup"
    user_ids: tuple[UUID, ...]
    timeout_sec: int = DEFAULT_RING_SECONDS


@dataclass(frozen=True, kw_only=True)
class TraversalTarget:
    """Exactly one of `user_id` and `e164` is set."""

    user_id: UUID | None = None
    e164: str | None = None
    timeout_sec: int = DEFAULT_RING_SECONDS


@dataclass(frozen=True, kw_only=True)
class TraversalStep(BaseRingStep):
    type: Literal["traversal"] = "traversal"
    targets: tuple[TraversalTarget, ...]


@dataclass(frozen=True, kw_only=True)
class ForwardStep(BaseRingStep):
    type: Literal["forward"] = "forward"
    e164: str
    timeout_sec: int = DEFAULT_RING_SECONDS


@dataclass(frozen=True, kw_only=True)
class VoicemailStep:
    type: Literal["voicemail"] = "voicemail"
    id: str
    greeting_id: UUID | None = None


RingStep = RingGroupStep | TraversalStep | ForwardStep
Step = Annotated[HoursStep | IvrStep | RingStep | VoicemailStep, Field(discriminator="type")]

STEPS_ADAPTER = TypeAdapter(tuple[Step, ...])


@dataclass(frozen=True, kw_only=True)
class Flow:
    """A flow starts at `steps[0]`. `name` is None for a number's default routing."""

    name: str | None
    steps: tuple[Step, ...]

    def __deepcopy__(self, memo: object) -> "Flow":
        """A flow is immutable, so the copies of a call's state share it."""
        return self

    @property
    def has_hours_step(self) -> bool:
        return any(isinstance(step, HoursStep) for step in self.steps)

    def find_step(self, step_id: str | None) -> Step | None:
        return next((step for step in self.steps if step.id == step_id), None)


@dataclass(frozen=True, kw_only=True)
class GreetingAudio:
    url: str
    duration_seconds: int


def get_step_greeting_id(step: Step) -> UUID | None:
    return None if isinstance(step, HoursStep) else step.greeting_id
