"""The demo workspace's texts and notes: this week's open threads, and a month of finished ones."""

import random
from datetime import datetime, timedelta
from zoneinfo import ZoneInfo

from django.utils import timezone

from dev.seed import customers, pictures
from dev.seed.team import DemoTeam
from dev.seed.thread_writer import ThreadWriter
from ringfolk.messaging.models import MessageFailureReason
from ringfolk.threads.models import ThreadState

HISTORY_DAY_COUNT = 30
# Each exchange alternates between the customer and a member.
EXCHANGES = [
    [
        "Our kitchen sink is draining slowly. Can someone take a look?",
        "We can come tomorrow between 9 and 11. Does that work?",
        "Perfect, thanks.",
    ],
    [
        "How much is it to replace a toilet?",
        "Usually $350 to $450 for labor, plus the fixture. Want us to stop by for an exact quote?",
    ],
    ["Running 10 minutes late, sorry!", "No problem. We’ll wait outside."],
    [
        "No hot water since this morning.",
        "Is the pilot light on? It’s behind the small window at the bottom.",
        "It was out. Relit it and we’re good!",
        "Glad to hear it. Text us if it goes out again.",
    ],
    [
        "Can we move my appointment to next week?",
        "Of course. We have Tuesday at 1 or Thursday at 10.",
        "Thursday, please.",
        "Done. See you then.",
    ],
    ["The new faucet looks great. Thank you!", "Thanks for choosing us. It has a two-year warranty."],
    ["Do you install dishwashers?", "We do. It’s a flat $180, and we haul the old one away."],
    ["Do you take cards, or should I leave a check?", "Either is fine. We can take a card at the door."],
]


def seed_threads(team: DemoTeam) -> None:
    _seed_history(team)
    _seed_earlier_threads(team)
    _seed_current_threads(team)


def _get_past_time(*, days: int = 0, hours: int = 0, minutes: int = 0) -> datetime:
    return timezone.now() - timedelta(days=days, hours=hours, minutes=minutes)


def _seed_current_threads(team: DemoTeam) -> None:
    james = ThreadWriter(team.main_number, [customers.JAMES], assignee=team.alex)
    james.add_outbound(
        _get_past_time(days=3, minutes=23), team.marcus, "All done in 4A. The keys are back with your super."
    )
    james.add_inbound(_get_past_time(days=3, minutes=15), "Great, thank you!")
    james.add_note(_get_past_time(days=3), team.priya, "Bill the realty office, not the tenant.")
    james.add_inbound(_get_past_time(minutes=5), "Can you resend the invoice for Friday?", is_unread=True)

    maria = ThreadWriter(team.mailer_number, [customers.MARIA], assignee=team.dana)
    leak_pictures = [pictures.draw_water_heater(), pictures.draw_leaking_valve()]
    maria.add_inbound(_get_past_time(minutes=33), "Here’s where it’s leaking.", pictures=leak_pictures)
    maria.add_outbound(
        _get_past_time(minutes=29), team.dana, "Thanks, Maria. We can be there between 10 and 11 today."
    )
    maria.add_note(_get_past_time(minutes=26), team.marcus, "I’ll take this one. Spare valve is in the van.")
    maria.add_outbound(
        _get_past_time(minutes=17),
        team.dana,
        "Marcus is on his way.",
        failure_reason=MessageFailureReason.UNREACHABLE,
    )

    group = ThreadWriter(team.main_number, [customers.BEN, customers.LENA], assignee=team.marcus)
    group.add_outbound(
        _get_past_time(minutes=75),
        team.marcus,
        "Hi both. The shower parts are in. Is Wednesday or Thursday better?",
    )
    group.add_inbound(_get_past_time(minutes=58), "I’m traveling Wednesday.", author=customers.BEN)
    group.add_inbound(
        _get_past_time(minutes=49), "Thursday works for both of us", author=customers.LENA, is_unread=True
    )


def _seed_earlier_threads(team: DemoTeam) -> None:
    helen = ThreadWriter(team.main_number, [customers.HELEN], assignee=team.priya)
    helen.add_inbound(_get_past_time(hours=18, minutes=20), "Did the card payment for INV-1042 go through?")
    helen.add_outbound(_get_past_time(hours=18), team.priya, "Your invoice is paid. Thank you!")

    victor = ThreadWriter(team.emergency_number, [customers.VICTOR], assignee=team.marcus)
    victor.add_inbound(
        _get_past_time(hours=20), "", pictures=[pictures.draw_pressure_gauge(), pictures.draw_radiator()]
    )

    grace = ThreadWriter(team.main_number, [customers.GRACE], assignee=team.dana)
    grace.add_inbound(
        _get_past_time(days=2, minutes=12), "Could someone look at our garbage disposal this week?"
    )
    grace.add_outbound(_get_past_time(days=2), team.dana, "You’re booked for Wednesday at 2.")

    supplier = ThreadWriter(team.main_number, ["55501"])
    supplier.add_inbound(
        _get_past_time(days=4), "Hudson Supply: order 88213 is ready for pickup. Total $1,250.00."
    )

    nora = ThreadWriter(team.mailer_number, [customers.NORA], assignee=team.priya)
    nora.add_note(
        _get_past_time(days=5),
        team.priya,
        "Neighbor of Maria Santos. Offer the spring discount if she calls.",
    )


def _seed_history(team: DemoTeam) -> None:
    generator = random.Random(1)
    today = timezone.localtime(timezone=ZoneInfo(team.workspace.timezone)).replace(hour=8, minute=0)
    for days_ago in range(HISTORY_DAY_COUNT, 0, -1):
        day_start = today - timedelta(days=days_ago)
        is_weekend = day_start.weekday() >= 5
        for address in generator.sample(customers.REGULARS, 1 if is_weekend else generator.randint(3, 5)):
            number = generator.choice([team.main_number, team.main_number, team.mailer_number])
            sender = generator.choice([team.dana, team.dana, team.priya, team.marcus, team.alex])
            writer = ThreadWriter(number, [address], state=ThreadState.DONE)
            created_at = day_start + timedelta(minutes=generator.randrange(9 * 60))
            for index, body in enumerate(generator.choice(EXCHANGES)):
                created_at += timedelta(minutes=generator.randint(1, 9))
                if index % 2 == 0:
                    writer.add_inbound(created_at, body)
                else:
                    writer.add_outbound(created_at, sender, body)
