"""The demo workspace's calls: the latest few with their audio, and a month of history."""

import random
from datetime import datetime, timedelta
from io import BytesIO
from zoneinfo import ZoneInfo

from django.utils import timezone

from dev.seed import customers
from dev.seed.call_writer import CallWriter, add_recording, add_voicemail, show_in_thread
from dev.seed.team import DemoTeam
from dev.speech import samples
from ringfolk.accounts.models import User
from ringfolk.calls.choices import CallState
from ringfolk.calls.models import Call
from ringfolk.notes.models import Note
from ringfolk.routing.audio import measure_wav

HISTORY_DAY_COUNT = 30
# Monday first.
CALL_COUNTS_BY_WEEKDAY = [30, 24, 25, 23, 27, 13, 7]
# The history ends before the calls and texts that the Inbox shows first.
HISTORY_END_MARGIN = timedelta(hours=2)
HISTORY_VOICEMAILS = [samples.DRAIN_CLEANING_VOICEMAIL, samples.BASEMENT_VOICEMAIL, samples.BOILER_VOICEMAIL]


def seed_calls(team: DemoTeam) -> None:
    main, mailer, emergency = map(CallWriter, (team.main_number, team.mailer_number, team.emergency_number))
    members = [team.alex, team.dana, team.marcus, team.priya, team.tom]
    _seed_history(team, [main] * 6 + [mailer] * 3 + [emergency], members)

    def get_past_time(hours: int, minutes: int) -> datetime:
        return timezone.now() - timedelta(hours=hours, minutes=minutes)

    voicemails = [
        (emergency, customers.VICTOR, get_past_time(26, 36), samples.BOILER_VOICEMAIL, members),
        (main, customers.HELEN, get_past_time(21, 1), samples.INVOICE_VOICEMAIL, members),
        (emergency, customers.UNKNOWN_CALLER, get_past_time(2, 53), samples.BASEMENT_VOICEMAIL, []),
        (mailer, customers.NORA, get_past_time(1, 26), samples.DRAIN_CLEANING_VOICEMAIL, []),
    ]
    for writer, e164, started_at, sample, heard_by in voicemails:
        call = writer.build_unanswered(e164, started_at)
        call.save()
        add_voicemail(call, sample, heard_by)
        show_in_thread(call, is_unread=not heard_by)

    duration_seconds = round(
        measure_wav(BytesIO(samples.load_wav(samples.WATER_HEATER_CALL))).duration_ms / 1000
    )
    recorded_call = mailer.build_answered(
        customers.MARIA, get_past_time(0, 39), team.dana, 8, duration_seconds
    )
    missed_call = emergency.build_missed(customers.UNKNOWN_CALLER, get_past_time(0, 10))
    other_calls = [
        main.build_outbound(customers.HELEN, get_past_time(19, 5), team.priya, 142),
        main.build_answered(customers.JAMES, get_past_time(75, 10), team.alex, 6, 251),
    ]
    for call in Call.objects.bulk_create([*other_calls, recorded_call, missed_call]):
        show_in_thread(call, is_unread=call is missed_call)
    add_recording(recorded_call, samples.WATER_HEATER_CALL)
    # The note that Marcus wrote in the thread is about this call.
    Note.objects.filter(thread=recorded_call.thread, author=team.marcus).update(call_id=recorded_call.id)


def _seed_history(team: DemoTeam, writers: list[CallWriter], members: list[User]) -> None:
    generator = random.Random(2)
    now = timezone.localtime(timezone=ZoneInfo(team.workspace.timezone))
    calls = []
    for days_ago in range(HISTORY_DAY_COUNT, -1, -1):
        opening_time = now.replace(hour=7, minute=0) - timedelta(days=days_ago)
        for _ in range(CALL_COUNTS_BY_WEEKDAY[opening_time.weekday()] + generator.randint(-4, 4)):
            started_at = opening_time + timedelta(seconds=generator.randrange(11 * 3600))
            if started_at < now - HISTORY_END_MARGIN:
                calls.append(_build_random_call(generator, generator.choice(writers), started_at, days_ago))
    for call in Call.objects.bulk_create(calls):
        if call.state == CallState.VOICEMAIL:
            add_voicemail(call, generator.choice(HISTORY_VOICEMAILS), members)
    latest_calls = {call.thread_id: call for call in sorted(calls, key=lambda call: call.started_at)}
    for call in latest_calls.values():
        show_in_thread(call)


def _build_random_call(
    generator: random.Random, writer: CallWriter, started_at: datetime, days_ago: int
) -> Call:
    # The campaign and emergency numbers have fewer distinct callers than the main one.
    e164 = generator.choice(customers.REGULARS if writer.number.label == "Main" else customers.REGULARS[::3])
    # Members late in the alphabet answer less, so that the per-member chart's values differ.
    [user] = generator.choices(writer.users, weights=range(len(writer.users) + 1, 1, -1))
    duration_seconds = generator.randint(25, 420)
    [outcome] = generator.choices(["answered", "outbound", "voicemail", "missed"], weights=[70, 15, 9, 6])
    if outcome == "answered":
        return writer.build_answered(e164, started_at, user, generator.randint(4, 18), duration_seconds)
    if outcome == "outbound":
        return writer.build_outbound(e164, started_at, user, duration_seconds)
    # The Voicemail tab starts with the named customers' messages.
    if outcome == "voicemail" and days_ago > 1:
        return writer.build_unanswered(e164, started_at)
    return writer.build_missed(e164, started_at)
