"""The demo workspace's business hours, greetings and flows."""

from datetime import date, time
from io import BytesIO

from django.utils import timezone

from dev.seed.team import DemoTeam
from dev.speech import samples
from ringfolk.routing.choices import GreetingKind
from ringfolk.routing.greetings import store_greeting_audio
from ringfolk.routing.hours import WeeklyInterval
from ringfolk.routing.models import Greeting, RoutingFlow
from ringfolk.routing.services import assign_flow, set_steps, update_hours
from ringfolk.routing.steps import (
    HoursStep,
    IvrStep,
    MenuOption,
    RingGroupStep,
    Step,
    TraversalStep,
    TraversalTarget,
    VoicemailStep,
)

# Each is (month, day).
HOLIDAYS = [(1, 1), (7, 4), (12, 25)]


def seed_routing(team: DemoTeam) -> None:
    """Main and Emergency ring at any hour, so that a first simulated call always reaches the app."""
    _seed_hours(team)
    menu = _create_greeting(team, GreetingKind.IVR, "Menu greeting", samples.MENU_GREETING)
    _create_greeting(team, GreetingKind.VOICEMAIL, "Voicemail greeting", samples.VOICEMAIL_GREETING)
    _create_greeting(team, GreetingKind.CLOSED, "Closed greeting", samples.CLOSED_GREETING)
    office_ids = (team.alex.id, team.dana.id, team.priya.id)
    options = (MenuOption(digit="1", target_step="office"), MenuOption(digit="2", target_step="plumbers"))
    alex, marcus, tom = (TraversalTarget(user_id=user.id) for user in (team.alex, team.marcus, team.tom))

    front_desk = _create_flow(
        team,
        "Front desk",
        HoursStep(id="hours", open_step="menu", closed_step="closed"),
        IvrStep(id="menu", options=options, default_digit="1", greeting_id=menu.id),
        RingGroupStep(id="office", name="Office", user_ids=office_ids, next_step="voicemail"),
        TraversalStep(id="plumbers", name="Plumbers", targets=(marcus, alex), next_step="voicemail"),
        VoicemailStep(id="voicemail"),
        VoicemailStep(id="closed"),
    )
    whole_team = _create_flow(
        team,
        "Whole team",
        RingGroupStep(id="team", user_ids=tuple(team.main_number.shared_with), next_step="voicemail"),
        VoicemailStep(id="voicemail"),
    )
    on_call = _create_flow(
        team,
        "On call",
        TraversalStep(id="on-call", targets=(alex, marcus, tom), next_step="voicemail"),
        VoicemailStep(id="voicemail"),
    )
    assign_flow(team.mailer_number, front_desk.id)
    assign_flow(team.main_number, whole_team.id)
    assign_flow(team.emergency_number, on_call.id)


def _seed_hours(team: DemoTeam) -> None:
    weekly = [
        *(WeeklyInterval(day, time(7), time(18)) for day in (1, 2, 3, 4)),
        WeeklyInterval(5, time(7), time(17)),
        WeeklyInterval(6, time(9), time(14)),
    ]
    today = timezone.localdate()
    holidays = [
        date(today.year + ((month, day) <= (today.month, today.day)), month, day) for month, day in HOLIDAYS
    ]
    update_hours(team.workspace, timezone=team.workspace.timezone, weekly=weekly, holidays=holidays)


def _create_greeting(team: DemoTeam, kind: GreetingKind, name: str, sample: samples.Sample) -> Greeting:
    media = store_greeting_audio(team.workspace.id, BytesIO(samples.load_wav(sample)))
    return Greeting.objects.create(
        workspace=team.workspace, kind=kind, name=name, media=media, is_default=True
    )


def _create_flow(team: DemoTeam, name: str, *steps: Step) -> RoutingFlow:
    flow = RoutingFlow(workspace=team.workspace, name=name)
    set_steps(flow, steps)
    flow.save()
    return flow
