from collections.abc import Sequence
from dataclasses import replace
from datetime import date
from uuid import UUID

from django.db import transaction

from ringfolk.accounts.models import User, Workspace
from ringfolk.accounts.selectors import get_workspace
from ringfolk.core.versions import require_current_version
from ringfolk.numbers.models import PhoneNumber
from ringfolk.numbers.selectors import get_visible_number, require_active_number
from ringfolk.routing.events import publish_routing_change
from ringfolk.routing.hours import WEEKLY_ADAPTER, WeeklyInterval
from ringfolk.routing.models import BusinessHours, FlowAssignment, RoutingFlow
from ringfolk.routing.parsing import StepData, parse_steps, raise_violations
from ringfolk.routing.selectors import filter_flows_with_user, get_flow, get_flow_scope, get_schedule
from ringfolk.routing.steps import STEPS_ADAPTER, RingGroupStep, Step, TraversalStep
from ringfolk.routing.validation import find_violations


@transaction.atomic
def create_flow(
    user: User, *, name: str, steps: Sequence[StepData], number_ids: Sequence[UUID] = ()
) -> RoutingFlow:
    flow = RoutingFlow.objects.create(workspace=get_workspace(user), name=name, steps_json=[])
    return update_flow(user, flow.id, steps=steps, number_ids=number_ids)


@transaction.atomic
def update_flow(
    user: User,
    flow_id: UUID,
    *,
    name: str | None = None,
    steps: Sequence[StepData] | None = None,
    number_ids: Sequence[UUID] | None = None,
    version: str | None = None,
) -> RoutingFlow:
    workspace = get_workspace(user)
    lock_routing(workspace.id)
    flow = get_flow(workspace.id, flow_id)
    previous_version = flow.version
    if number_ids is not None:
        flow.assignments.all().delete()
        for number_id in dict.fromkeys(number_ids):
            _save_assignment(get_visible_number(user, number_id), flow)

    numbers = list(PhoneNumber.objects.filter(id__in=flow.number_ids))
    scope = get_flow_scope(workspace.id, numbers)
    if steps is not None:
        set_steps(flow, parse_steps(steps, workspace.country, scope))
    elif number_ids is not None:
        raise_violations(find_violations(flow.steps, scope))
    flow.name = name or flow.name
    require_current_version(version, previous_version=previous_version, new_version=flow.version)
    flow.save()
    publish_routing_change(workspace.id, "flows")
    return flow


@transaction.atomic
def delete_flow(workspace_id: UUID, flow_id: UUID) -> None:
    """Delete a flow. Its numbers return to the default routing."""
    lock_routing(workspace_id)
    get_flow(workspace_id, flow_id).delete()
    publish_routing_change(workspace_id, "flows")


@transaction.atomic
def assign_flow(number: PhoneNumber, flow_id: UUID | None) -> None:
    """Route `number` by a flow, or by the default routing if `flow_id` is None."""
    lock_routing(number.workspace_id)
    if flow_id is None:
        FlowAssignment.objects.filter(number=number).delete()
    elif not FlowAssignment.objects.filter(number=number, flow_id=flow_id).exists():
        flow = get_flow(number.workspace_id, flow_id)
        raise_violations(find_violations(flow.steps, get_flow_scope(number.workspace_id, [number])))
        _save_assignment(number, flow)
    publish_routing_change(number.workspace_id, "flows")


@transaction.atomic
def remove_user_from_flows(user: User) -> None:
    """A step that loses its last member stays in the flow, and ends at once when a call reaches it."""
    workspace_id = get_workspace(user).id
    lock_routing(workspace_id)
    for flow in filter_flows_with_user(user):
        set_steps(flow, [_remove_user_from_step(step, user.id) for step in flow.steps])
        flow.save()
    publish_routing_change(workspace_id, "flows")


@transaction.atomic
def update_hours(
    workspace: Workspace,
    *,
    timezone: str,
    weekly: Sequence[WeeklyInterval],
    holidays: Sequence[date],
    version: str | None = None,
) -> None:
    lock_routing(workspace.id)
    workspace.refresh_from_db(fields=["timezone"])
    previous_version = get_schedule(workspace).version
    workspace.timezone = timezone
    workspace.save(update_fields=["timezone"])
    intervals = sorted(set(weekly), key=lambda interval: (interval.day, interval.open, interval.close))
    BusinessHours.objects.update_or_create(
        workspace=workspace,
        defaults={
            "weekly_json": WEEKLY_ADAPTER.dump_python(tuple(intervals), mode="json"),
            "holidays": sorted(set(holidays)),
        },
    )
    new_version = get_schedule(workspace).version
    require_current_version(version, previous_version=previous_version, new_version=new_version)
    publish_routing_change(workspace.id, "hours")


def lock_routing(workspace_id: UUID) -> None:
    """Serialize changes to a workspace's flows and greetings, whose rules span several rows."""
    Workspace.objects.select_for_update(no_key=True).get(id=workspace_id)


def set_steps(flow: RoutingFlow, steps: Sequence[Step]) -> None:
    flow.steps_json = STEPS_ADAPTER.dump_python(tuple(steps), mode="json")


def _save_assignment(number: PhoneNumber, flow: RoutingFlow) -> None:
    require_active_number(number)
    FlowAssignment.objects.update_or_create(number=number, defaults={"flow": flow})


def _remove_user_from_step(step: Step, user_id: UUID) -> Step:
    if isinstance(step, RingGroupStep):
        return replace(step, user_ids=tuple(other_id for other_id in step.user_ids if other_id != user_id))
    if isinstance(step, TraversalStep):
        return replace(step, targets=tuple(target for target in step.targets if target.user_id != user_id))
    return step
