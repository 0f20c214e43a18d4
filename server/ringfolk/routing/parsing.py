"""Converts a request's steps to `Step` values, and reports errors at the request's step index."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any

from ringfolk.core.errors import InvalidInputError
from ringfolk.core.phone_numbers import parse_dial_target
from ringfolk.routing.steps import STEPS_ADAPTER, Step
from ringfolk.routing.validation import FlowScope, Violation, find_violations

StepData = Mapping[str, Any]
RING_STEP_TYPES = {"ringGroup", "traversal", "forward"}


def parse_steps(steps_data: Sequence[StepData], country: str, scope: FlowScope) -> tuple[Step, ...]:
    """Return the steps sorted by `order`. Raise `invalid_flow` with every violation."""
    ordered_indexes = sorted(range(len(steps_data)), key=lambda index: steps_data[index]["order"])
    ordered_data = [steps_data[index] for index in ordered_indexes]
    violations: list[Violation] = []
    flat_steps = []
    for index, data in enumerate(steps_data):
        fields = {"id": data["id"], "type": data["type"], **data["config"]}
        if data["type"] in RING_STEP_TYPES and "next_step" not in fields:
            fields["next_step"] = _find_implicit_next_step(ordered_data, ordered_indexes.index(index))
        if "user_ids" in fields:
            fields["user_ids"] = list(dict.fromkeys(fields["user_ids"]))
        errors = _normalize_targets(fields, country)
        violations.extend(Violation(index, f"config.{field}", code) for field, code in errors.items())
        flat_steps.append(fields)

    steps = STEPS_ADAPTER.validate_python(flat_steps)
    raise_violations([*violations, *find_violations(steps, scope)])
    return tuple(steps[index] for index in ordered_indexes)


def raise_violations(violations: Iterable[Violation]) -> None:
    fields: dict[str, list[str]] = {}
    for violation in violations:
        fields.setdefault(f"steps.{violation.step_index}.{violation.field}", []).append(violation.code)
    if fields:
        details = "; ".join(f"{path}: {', '.join(codes)}" for path, codes in fields.items())
        raise InvalidInputError("invalid_flow", details, fields)


def _find_implicit_next_step(ordered_data: Sequence[StepData], index: int) -> str | None:
    """Return the first step after `index` that does not start a branch of an hours or menu step."""
    branch_ids = set()
    for data in ordered_data:
        config = data["config"]
        branch_ids |= {config.get("open_step"), config.get("closed_step")}
        branch_ids |= {option["target_step"] for option in config.get("options", [])}
    return next((data["id"] for data in ordered_data[index + 1 :] if data["id"] not in branch_ids), None)


def _normalize_targets(fields: dict[str, Any], country: str) -> dict[str, str]:
    """Convert the step's external numbers to E.164 in place. Return error codes by field."""
    errors = {}
    targets = {f"targets.{index}.": target for index, target in enumerate(fields.get("targets", []))}
    for prefix, target in targets.items():
        if bool(target["user_id"]) == bool(target["e164"]):
            errors[f"{prefix}userId"] = "one_target_required"
    for prefix, target in {"": fields, **targets}.items():
        if target.get("e164"):
            try:
                target["e164"] = parse_dial_target(target["e164"], country)
            except InvalidInputError as error:
                errors[f"{prefix}e164"] = error.code
    return errors
