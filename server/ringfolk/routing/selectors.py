from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import Q, QuerySet
from django.utils import timezone

from ringfolk.accounts.models import User, UserStatus, Workspace
from ringfolk.accounts.selectors import filter_members
from ringfolk.core.compiled_queries import CompiledQuery, Parameter
from ringfolk.core.errors import NotFoundError
from ringfolk.numbers.models import PhoneNumber
from ringfolk.numbers.selectors import can_access_number, filter_number_audience
from ringfolk.routing.engine import Conditions, PathEntry, trace_routing
from ringfolk.routing.greeting_urls import build_greeting_url
from ringfolk.routing.hours import DEFAULT_WEEKLY, WEEKLY_ADAPTER, Schedule, is_open_at
from ringfolk.routing.models import BusinessHours, Greeting, RoutingFlow, round_greeting_duration
from ringfolk.routing.parsing import StepData, parse_steps
from ringfolk.routing.steps import Flow, GreetingAudio, RingGroupStep, get_step_greeting_id
from ringfolk.routing.validation import FlowScope

DEFAULT_STEP_ID = "everyone"

NUMBER_FLOW_QUERY = CompiledQuery(RoutingFlow.objects.filter(assignments__number_id=Parameter("number_id")))
HOURS_QUERY = CompiledQuery(BusinessHours.objects.filter(workspace_id=Parameter("workspace_id")))
FLOW_GREETINGS_QUERY = CompiledQuery(
    Greeting.objects.filter(
        Q(id__any=Parameter("greeting_ids")) | Q(is_default=True), workspace_id=Parameter("workspace_id")
    ).values_list("id", "kind", "is_default", "media_id", "media__duration_ms")
)


@dataclass(frozen=True)
class FlowTest:
    is_open: bool
    path: list[PathEntry]


def filter_flows(workspace_id: UUID) -> QuerySet[RoutingFlow]:
    flows = RoutingFlow.objects.filter(workspace_id=workspace_id)
    return flows.prefetch_related("assignments").order_by("name", "id")


def get_flow(workspace_id: UUID, flow_id: UUID) -> RoutingFlow:
    flow = RoutingFlow.objects.filter(workspace_id=workspace_id, id=flow_id).first()
    if flow is None:
        raise NotFoundError("not_found", f"Flow {flow_id} does not exist.")
    return flow


def filter_flows_with_user(user: User) -> QuerySet[RoutingFlow]:
    in_ring_group = Q(steps_json__contains=[{"user_ids": [str(user.id)]}])
    in_traversal = Q(steps_json__contains=[{"targets": [{"user_id": str(user.id)}]}])
    return RoutingFlow.objects.filter(in_ring_group | in_traversal, workspace=user.workspace).order_by("name")


def get_number_flow(number: PhoneNumber) -> Flow:
    """Return the number's flow. Without one, it rings the members in `shared_with`, then voicemail."""
    if flow := NUMBER_FLOW_QUERY.fetch_first(number_id=number.id):
        return Flow(name=flow.name, steps=flow.steps)
    return Flow(name=None, steps=(RingGroupStep(id=DEFAULT_STEP_ID, user_ids=tuple(number.shared_with)),))


def get_flow_scope(workspace_id: UUID, numbers: Sequence[PhoneNumber]) -> FlowScope:
    members = list(filter_members(workspace_id))
    return FlowScope(
        member_ids={member.id for member in members},
        member_ids_with_access={
            member.id for member in members if all(can_access_number(member, number) for number in numbers)
        },
        greeting_ids=set(Greeting.objects.filter(workspace_id=workspace_id).values_list("id", flat=True)),
        number_e164s={number.e164 for number in numbers},
    )


def simulate_flow(
    workspace: Workspace,
    steps: Sequence[StepData],
    *,
    number: PhoneNumber | None = None,
    at: datetime | None = None,
    digits: str = "",
) -> FlowTest:
    """Route a simulated call through unsaved `steps`, with the members' current availability."""
    flow = Flow(name=None, steps=parse_steps(steps, workspace.country, get_flow_scope(workspace.id, [])))
    members = filter_number_audience(number) if number else filter_members(workspace.id)
    conditions = Conditions(
        is_open=is_open_at(get_schedule(workspace), at or timezone.now()),
        available_user_ids=frozenset(
            members.filter(status=UserStatus.AVAILABLE).values_list("id", flat=True)
        ),
    )
    return FlowTest(conditions.is_open, trace_routing(flow, conditions, digits))


def get_schedule(workspace: Workspace) -> Schedule:
    hours = HOURS_QUERY.fetch_first(workspace_id=workspace.id)
    if hours is None:
        return Schedule(workspace.timezone, DEFAULT_WEEKLY, ())
    return Schedule(
        workspace.timezone, WEEKLY_ADAPTER.validate_python(hours.weekly_json), tuple(hours.holidays)
    )


def filter_greetings(workspace_id: UUID) -> QuerySet[Greeting]:
    return Greeting.objects.filter(workspace_id=workspace_id).select_related("media").order_by("-created_at")


def get_greeting(workspace_id: UUID, greeting_id: UUID) -> Greeting:
    greeting = filter_greetings(workspace_id).filter(id=greeting_id).first()
    if greeting is None:
        raise NotFoundError("not_found", f"Greeting {greeting_id} does not exist.")
    return greeting


def get_flow_greetings(workspace_id: UUID, flow: Flow) -> dict[str, GreetingAudio]:
    """Return the audio that `flow` can play: by greeting id, and the defaults by greeting kind."""
    greeting_ids = [greeting_id for step in flow.steps if (greeting_id := get_step_greeting_id(step))]
    audio_by_key = {}
    rows = FLOW_GREETINGS_QUERY.fetch_rows(workspace_id=workspace_id, greeting_ids=greeting_ids)
    for greeting_id, kind, is_default, media_id, duration_ms in rows:
        audio = GreetingAudio(
            url=build_greeting_url(media_id), duration_seconds=round_greeting_duration(duration_ms)
        )
        audio_by_key[str(greeting_id)] = audio
        if is_default:
            audio_by_key[kind] = audio
    return audio_by_key
