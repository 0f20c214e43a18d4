"""The rules that a flow must satisfy. Each violation names the field of the step that causes it."""

from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass
from uuid import UUID

from ringfolk.routing.steps import (
    ForwardStep,
    HoursStep,
    IvrStep,
    RingGroupStep,
    RingStep,
    Step,
    TraversalStep,
    get_step_greeting_id,
)


@dataclass(frozen=True)
class Violation:
    step_index: int
    # The JSON path within the step.
    field: str
    code: str


@dataclass(frozen=True, kw_only=True)
class FlowScope:
    """What a flow may refer to, given its workspace and the numbers that use it."""

    member_ids: Collection[UUID]
    member_ids_with_access: Collection[UUID]
    greeting_ids: Collection[UUID]
    number_e164s: Collection[str]


def find_violations(steps: Sequence[Step], scope: FlowScope) -> list[Violation]:
    step_ids = [step.id for step in steps]
    violations = []
    for index, step in enumerate(steps):
        if step.id in step_ids[:index]:
            violations.append(Violation(index, "id", "duplicate_step_id"))
        errors = [
            *_check_references(step, steps),
            *_check_menu(step),
            *_check_members(step, scope),
            *_check_external_numbers(step, scope),
        ]
        greeting_id = get_step_greeting_id(step)
        if greeting_id and greeting_id not in scope.greeting_ids:
            errors.append(("greetingId", "unknown_greeting"))
        violations.extend(Violation(index, f"config.{field}", code) for field, code in errors)
    return violations


def _list_references(step: Step) -> dict[str, str | None]:
    """Return the id of each step that `step` leads to, by field."""
    if isinstance(step, IvrStep):
        return {f"options.{index}.targetStep": item.target_step for index, item in enumerate(step.options)}
    return _list_references_without_input(step)


def _list_references_without_input(step: Step) -> dict[str, str | None]:
    if isinstance(step, HoursStep):
        return {"openStep": step.open_step, "closedStep": step.closed_step}
    if isinstance(step, IvrStep):
        return {"defaultDigit": step.get_default_option().target_step}
    if isinstance(step, RingStep):
        return {"nextStep": step.next_step}
    return {}


def _check_references(step: Step, steps: Sequence[Step]) -> Iterator[tuple[str, str]]:
    steps_by_id = {other.id: other for other in steps}
    for field, target_id in _list_references(step).items():
        if target_id is not None and target_id not in steps_by_id:
            yield field, "missing_target"
    for field, target_id in _list_references_without_input(step).items():
        if step.id in _collect_reachable_ids(target_id, steps_by_id):
            yield field, "cycle_without_input"


def _collect_reachable_ids(start_id: str | None, steps_by_id: dict[str, Step]) -> set[str]:
    """Return the steps that a caller who presses no key can reach from `start_id`."""
    reachable_ids: set[str] = set()
    pending_ids = [start_id]
    while pending_ids:
        step_id = pending_ids.pop()
        if step_id is not None and step_id in steps_by_id and step_id not in reachable_ids:
            reachable_ids.add(step_id)
            pending_ids.extend(_list_references_without_input(steps_by_id[step_id]).values())
    return reachable_ids


def _check_menu(step: Step) -> Iterator[tuple[str, str]]:
    if not isinstance(step, IvrStep):
        return
    digits = [option.digit for option in step.options]
    for index, digit in enumerate(digits):
        if digit in digits[:index]:
            yield f"options.{index}.digit", "repeated_digit"
    if step.default_digit is not None and step.default_digit not in digits:
        yield "defaultDigit", "missing_target"


def _check_members(step: Step, scope: FlowScope) -> Iterator[tuple[str, str]]:
    user_ids: dict[str, UUID | None] = {}
    if isinstance(step, RingGroupStep):
        user_ids = {f"userIds.{index}": user_id for index, user_id in enumerate(step.user_ids)}
    elif isinstance(step, TraversalStep):
        user_ids = {f"targets.{index}.userId": item.user_id for index, item in enumerate(step.targets)}
    for field, user_id in user_ids.items():
        if user_id is not None and user_id not in scope.member_ids_with_access:
            yield field, "member_without_access" if user_id in scope.member_ids else "unknown_member"


def _check_external_numbers(step: Step, scope: FlowScope) -> Iterator[tuple[str, str]]:
    e164s: dict[str, str | None] = {}
    if isinstance(step, ForwardStep):
        e164s = {"e164": step.e164}
    elif isinstance(step, TraversalStep):
        e164s = {f"targets.{index}.e164": item.e164 for index, item in enumerate(step.targets)}
    for field, e164 in e164s.items():
        if e164 in scope.number_e164s:
            yield field, "forward_to_same_number"
