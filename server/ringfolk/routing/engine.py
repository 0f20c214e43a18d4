"""Routing as a pure function from (flow, position, event) to the next position and action."""

from collections.abc import Callable, Container
from dataclasses import dataclass, replace
from enum import StrEnum
from uuid import UUID

from ringfolk.routing.choices import GreetingKind, PathEntryType
from ringfolk.routing.steps import (
    Flow,
    ForwardStep,
    HoursStep,
    IvrStep,
    RingGroupStep,
    RingStep,
    VoicemailStep,
)
from ringfolk.routing.voicemail import find_voicemail_greeting_id

MENU_WAIT_SECONDS = 8
MAX_MENU_ATTEMPTS = 3
# A caller can loop through menus with key presses. This limit ends the loop at voicemail.
MAX_STEP_VISITS = 100


class Stage(StrEnum):
    GREETING = "greeting"
    INVALID_DIGIT_PROMPT = "invalid_digit_prompt"
    WAITING_FOR_DIGIT = "waiting_for_digit"
    RINGING = "ringing"
    RECORDING = "recording"


@dataclass(frozen=True, kw_only=True)
class Position:
    """Where a call is in its flow. `step_id` is None at the default voicemail."""

    step_id: str | None = None
    stage: Stage = Stage.GREETING
    # The zero-based menu attempt, or the index of the ringing traversal target.
    index: int = 0
    visit_count: int = 0
    is_on_closed_branch: bool = False


@dataclass(frozen=True, kw_only=True)
class Conditions:
    is_open: bool
    available_user_ids: Container[UUID]
    # Called once for each external number that is about to ring. False skips the number.
    authorize_forward: Callable[[str], bool] = lambda e164: True


@dataclass(frozen=True)
class PlayGreeting:
    kind: GreetingKind
    greeting_id: UUID | None


@dataclass(frozen=True)
class PlayInvalidDigitPrompt:
    pass


@dataclass(frozen=True)
class WaitForDigit:
    timeout_seconds: int


@dataclass(frozen=True)
class RingMembers:
    user_ids: tuple[UUID, ...]
    timeout_seconds: int


@dataclass(frozen=True)
class RingExternal:
    e164: str
    timeout_seconds: int


@dataclass(frozen=True)
class RecordVoicemail:
    pass


Action = PlayGreeting | PlayInvalidDigitPrompt | WaitForDigit | RingMembers | RingExternal | RecordVoicemail


@dataclass(frozen=True)
class PathEntry:
    type: PathEntryType
    step_id: str | None = None
    user_ids: tuple[UUID, ...] = ()
    e164: str | None = None
    digit: str | None = None
    name: str | None = None
    greeting_kind: GreetingKind | None = None
    timeout_sec: int | None = None


@dataclass(frozen=True)
class Decision:
    position: Position
    action: Action
    path: tuple[PathEntry, ...] = ()

    def prepend_path(self, *entries: PathEntry) -> "Decision":
        return replace(self, path=(*entries, *self.path))


def start_routing(flow: Flow, conditions: Conditions) -> Decision:
    return _enter_step(flow, Position(), flow.steps[0].id, conditions)


def route_to_voicemail(flow: Flow) -> Decision:
    """Go to voicemail from outside the flow's steps."""
    return _enter_voicemail(Position(), find_voicemail_greeting_id(flow))


def route_after_action(flow: Flow, position: Position, conditions: Conditions) -> Decision:
    """Continue after a playback ended, the wait for a digit timed out, or a ring ended unanswered."""
    step = flow.find_step(position.step_id)
    if isinstance(step, IvrStep):
        if position.stage == Stage.GREETING:
            return Decision(replace(position, stage=Stage.WAITING_FOR_DIGIT), WaitForDigit(MENU_WAIT_SECONDS))
        return _repeat_menu(flow, position, step, conditions)
    if isinstance(step, RingStep):
        if position.stage == Stage.GREETING:
            return _ring_target(flow, position, step, conditions)
        decision = _ring_target(flow, replace(position, index=position.index + 1), step, conditions)
        return decision.prepend_path(PathEntry(PathEntryType.NO_ANSWER, step.id))
    return Decision(replace(position, stage=Stage.RECORDING), RecordVoicemail())


def route_digit(flow: Flow, position: Position, digit: str, conditions: Conditions) -> Decision | None:
    """Continue after a key press. Return None if the current step ignores key presses."""
    step = flow.find_step(position.step_id)
    if not isinstance(step, IvrStep):
        return None
    if option := step.find_option(digit):
        decision = _enter_step(flow, position, option.target_step, conditions)
        return decision.prepend_path(PathEntry(PathEntryType.MENU_CHOICE, step.id, digit=digit))

    entry = PathEntry(PathEntryType.MENU_INVALID, step.id, digit=digit)
    if position.stage == Stage.INVALID_DIGIT_PROMPT:
        # The previous invalid digit has not been counted yet.
        position = replace(position, index=position.index + 1)
    if position.index + 1 >= MAX_MENU_ATTEMPTS:
        return _repeat_menu(flow, position, step, conditions).prepend_path(entry)
    return Decision(replace(position, stage=Stage.INVALID_DIGIT_PROMPT), PlayInvalidDigitPrompt(), (entry,))


def get_routing_path_name(flow: Flow, position: Position) -> str | None:
    """Return the flow's name followed by the current ring step's name, if it has one."""
    step = flow.find_step(position.step_id)
    names = [flow.name, step.name if isinstance(step, RingStep) else None]
    return " \u203a ".join(name for name in names if name) or None


def _enter_step(flow: Flow, previous: Position, step_id: str | None, conditions: Conditions) -> Decision:
    step = flow.find_step(step_id) if previous.visit_count < MAX_STEP_VISITS else None
    position = Position(
        step_id=step.id if step else None,
        visit_count=previous.visit_count + 1,
        is_on_closed_branch=previous.is_on_closed_branch,
    )
    if step is None or isinstance(step, VoicemailStep):
        return _enter_voicemail(position, step.greeting_id if step else None)
    if isinstance(step, HoursStep):
        position = replace(position, is_on_closed_branch=not conditions.is_open)
        if conditions.is_open:
            entry_type, target_id = PathEntryType.OPEN, step.open_step
        else:
            entry_type, target_id = PathEntryType.CLOSED, step.closed_step
        return _enter_step(flow, position, target_id, conditions).prepend_path(PathEntry(entry_type, step.id))
    if isinstance(step, IvrStep):
        entry = PathEntry(PathEntryType.MENU, step.id, greeting_kind=GreetingKind.IVR)
        return Decision(position, PlayGreeting(GreetingKind.IVR, step.greeting_id), (entry,))
    if step.plays_greeting:
        entry = PathEntry(PathEntryType.GREETING, step.id, greeting_kind=GreetingKind.MAIN)
        return Decision(position, PlayGreeting(GreetingKind.MAIN, step.greeting_id), (entry,))
    return _ring_target(flow, position, step, conditions)


def _enter_voicemail(position: Position, greeting_id: UUID | None) -> Decision:
    kind = GreetingKind.CLOSED if position.is_on_closed_branch else GreetingKind.VOICEMAIL
    entry = PathEntry(PathEntryType.VOICEMAIL, position.step_id, greeting_kind=kind)
    return Decision(position, PlayGreeting(kind, greeting_id), (entry,))


def _repeat_menu(flow: Flow, position: Position, step: IvrStep, conditions: Conditions) -> Decision:
    """Play the menu again after a failed attempt, or take the default option after the last one."""
    if position.index + 1 < MAX_MENU_ATTEMPTS:
        position = replace(position, stage=Stage.GREETING, index=position.index + 1)
        return Decision(position, PlayGreeting(GreetingKind.IVR, step.greeting_id))
    option = step.get_default_option()
    decision = _enter_step(flow, position, option.target_step, conditions)
    return decision.prepend_path(PathEntry(PathEntryType.MENU_DEFAULT, step.id, digit=option.digit))


def _ring_target(flow: Flow, position: Position, step: RingStep, conditions: Conditions) -> Decision:
    """Ring the step's target at `position.index`, or the first later one that is available."""
    rings = _list_rings(step)
    if position.index >= len(rings):
        return _enter_step(flow, position, step.next_step, conditions)

    ring = rings[position.index]
    ringing_position = replace(position, stage=Stage.RINGING)
    entry = PathEntry(PathEntryType.RANG, step.id, name=step.name or None, timeout_sec=ring.timeout_seconds)
    if isinstance(ring, RingExternal):
        if conditions.authorize_forward(ring.e164):
            return Decision(ringing_position, ring, (replace(entry, e164=ring.e164),))
        decision = _ring_target(flow, replace(position, index=position.index + 1), step, conditions)
        return decision.prepend_path(PathEntry(PathEntryType.LIMIT_REACHED, step.id, e164=ring.e164))

    available_ids = tuple(user_id for user_id in ring.user_ids if user_id in conditions.available_user_ids)
    skipped_ids = tuple(user_id for user_id in ring.user_ids if user_id not in conditions.available_user_ids)
    if available_ids:
        ring = replace(ring, user_ids=available_ids)
        decision = Decision(ringing_position, ring, (replace(entry, user_ids=available_ids),))
    else:
        decision = _ring_target(flow, replace(position, index=position.index + 1), step, conditions)
    if skipped_ids:
        return decision.prepend_path(PathEntry(PathEntryType.SKIPPED, step.id, user_ids=skipped_ids))
    return decision


def _list_rings(step: RingStep) -> list[RingMembers | RingExternal]:
    if isinstance(step, RingGroupStep):
        return [RingMembers(step.user_ids, step.timeout_sec)]
    if isinstance(step, ForwardStep):
        return [RingExternal(step.e164, step.timeout_sec)]
    rings: list[RingMembers | RingExternal] = []
    for target in step.targets:
        if target.user_id:
            rings.append(RingMembers((target.user_id,), target.timeout_sec))
        elif target.e164:
            rings.append(RingExternal(target.e164, target.timeout_sec))
    return rings


def trace_routing(flow: Flow, conditions: Conditions, digits: str) -> list[PathEntry]:
    """Return the path of an unanswered call, whose caller presses `digits` at the menus."""
    remaining_digits = list(digits)
    decision = start_routing(flow, conditions)
    path = list(decision.path)
    while not isinstance(decision.action, RecordVoicemail):
        digit_decision = None
        if remaining_digits and isinstance(decision.action, WaitForDigit):
            digit_decision = route_digit(flow, decision.position, remaining_digits.pop(0), conditions)
        decision = digit_decision or route_after_action(flow, decision.position, conditions)
        path.extend(decision.path)
    return path
