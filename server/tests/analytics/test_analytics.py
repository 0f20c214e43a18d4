import csv
import io
import random
from collections import Counter
from datetime import UTC, date, datetime, timedelta
from statistics import mean
from zoneinfo import ZoneInfo

import pytest
from django.utils import timezone

from ringfolk.calls.models import Call
from ringfolk.messaging.models import Message
from tests.helpers import assert_error
from tests.messaging.factories import MessageFactory
from tests.messaging.helpers import CUSTOMER_E164, count_queries, receive_text
from tests.numbers.factories import PhoneNumberFactory
from tests.threads.factories import ThreadFactory
from tests.timeline.factories import EndedCallFactory

OUTCOMES = ["answered", "voicemail", "missed", "outbound"]


def get_report(client, **query):
    response = client.get("/api/analytics", query)
    assert response.status_code == 200, response.content
    return response.json()


def build_call(thread, outcome, user, started_at, wait_seconds, tag):
    answer = {"state": "completed", "answered_at": started_at + timedelta(seconds=wait_seconds)}
    fields = {
        "answered": {**answer, "answered_by": user},
        "voicemail": {"state": "voicemail"},
        "missed": {"state": "missed"},
        "outbound": {**answer, "direction": "out", "placed_by": user},
    }[outcome]
    return EndedCallFactory.build(thread=thread, started_at=started_at, campaign_tag=tag, **fields)


class History:
    """Random calls and messages around a day, and their counts as Python computes them."""

    def __init__(self, thread, users, zone, middle_day):
        generator = random.Random(1)
        self.first_day, self.last_day = middle_day - timedelta(days=1), middle_day + timedelta(days=1)
        self.counts, self.waits = Counter(), []
        calls, messages = [], []
        start = datetime.combine(middle_day, datetime.min.time(), UTC) - timedelta(days=3)
        # Every quarter of an hour, and the second before it, which includes both sides of each midnight.
        for index in range(6 * 24 * 4 * 2):
            time = start + timedelta(minutes=15 * (index // 2), seconds=-(index % 2))
            user, outcome = generator.choice(users), generator.choice(OUTCOMES)
            tag, wait_seconds = generator.choice(["spring", "radio", None]), generator.randint(1, 30)
            status = generator.choice(["received", "sent", "delivered", "failed"])
            calls.append(build_call(thread, outcome, user, time, wait_seconds, tag))
            sender = {} if status == "received" else {"direction": "out", "sender_user": user}
            messages.append(MessageFactory.build(thread=thread, created_at=time, status=status, **sender))
            local_time = time.astimezone(zone)
            if self.first_day <= local_time.date() <= self.last_day:
                message_outcome = "sent" if status == "delivered" else status
                for group in ("total", local_time.date().isoformat(), local_time.hour, tag, str(user.id)):
                    self.counts.update([(group, outcome), (group, message_outcome)])
                if outcome == "answered":
                    self.waits.append(wait_seconds)
        Call.objects.bulk_create(calls)
        Message.objects.bulk_create(messages)

    def count_calls(self, group):
        counts = {outcome: self.counts[group, outcome] for outcome in OUTCOMES}
        return {**counts, "inbound": counts["answered"] + counts["voicemail"] + counts["missed"]}

    def count_messages(self, group):
        return {outcome: self.counts[group, outcome] for outcome in ("sent", "received")}


@pytest.mark.parametrize(
    ("zone_name", "change_day"),
    [
        ("America/New_York", date(2027, 3, 14)),
        ("America/New_York", date(2026, 11, 1)),
        # The change skips midnight.
        ("America/Santiago", date(2026, 9, 6)),
        # The offset and the change are not whole hours.
        ("Australia/Lord_Howe", date(2026, 10, 4)),
        # The zone's name is also the abbreviation of its winter time.
        ("CET", date(2027, 3, 28)),
    ],
)
def test_report_equals_an_independent_count(
    admin_client, workspace, member, teammate, thread, zone_name, change_day
):
    workspace.timezone = zone_name
    workspace.save()
    history = History(thread, [member, teammate], ZoneInfo(zone_name), change_day)

    report = get_report(admin_client, **{"from": history.first_day, "to": history.last_day})

    assert (report["calls"], report["messages"]) == (
        history.count_calls("total"),
        history.count_messages("total"),
    )
    assert report["averageWaitSec"] == pytest.approx(mean(history.waits), abs=0.01)
    assert [len(report[name]) for name in ("days", "hours", "campaigns", "members")] == [3, 24, 3, 3]
    for day in report["days"]:
        assert (day["calls"], day["messages"]) == (
            history.count_calls(day["date"]),
            history.count_messages(day["date"]),
        )
    for hour in report["hours"]:
        assert hour["calls"] == history.count_calls(hour["hour"])
    for campaign in report["campaigns"]:
        assert campaign["calls"] == history.count_calls(campaign["tag"])
    for row in report["members"]:
        expected_counts = [
            history.counts[row["userId"], outcome] for outcome in ("answered", "outbound", "sent")
        ]
        assert [row["answeredCalls"], row["outboundCalls"], row["sentMessages"]] == expected_counts


def test_default_range_is_the_last_seven_days(admin_client):
    report = get_report(admin_client)

    today = timezone.localdate(timezone=ZoneInfo("America/New_York"))
    assert (len(report["days"]), report["to"]) == (7, today.isoformat())


def test_average_wait_is_null_without_an_answered_call(admin_client, thread):
    EndedCallFactory(thread=thread)

    assert get_report(admin_client)["averageWaitSec"] is None


def test_ringing_call_is_not_counted_yet(admin_client, thread):
    EndedCallFactory(thread=thread, state="ringing", ended_at=None)

    assert get_report(admin_client)["calls"]["inbound"] == 0


def test_answered_call_that_ends_in_voicemail_counts_once(admin_client, thread):
    EndedCallFactory(thread=thread, state="voicemail", answered_at=timezone.now())

    calls = get_report(admin_client)["calls"]

    assert (calls["inbound"], calls["answered"], calls["voicemail"]) == (1, 1, 0)


def test_blocked_counterpart_is_not_counted(admin_client, thread):
    admin_client.post("/api/blocks", {"address": CUSTOMER_E164})
    receive_text()
    EndedCallFactory(thread=thread, is_blocked=True)

    report = get_report(admin_client)

    assert (report["calls"]["inbound"], report["messages"]["received"]) == (0, 0)


def test_number_filter_counts_only_that_number(admin_client, workspace, number, thread):
    for counted_thread in (thread, ThreadFactory(number=PhoneNumberFactory(workspace=workspace))):
        EndedCallFactory(thread=counted_thread)
        MessageFactory(thread=counted_thread)

    report = get_report(admin_client, numberId=number.id)

    assert (report["calls"]["inbound"], report["messages"]["received"]) == (1, 1)


def test_other_workspace_is_not_counted(admin_client, number):
    EndedCallFactory()
    MessageFactory()

    report = get_report(admin_client)

    assert (report["calls"]["inbound"], report["messages"]["received"]) == (0, 0)


def test_removed_member_is_listed_only_with_activity(admin_client, member, teammate, thread):
    EndedCallFactory(thread=thread, state="completed", answered_at=timezone.now(), answered_by=member)
    for user in (member, teammate):
        user.removed_at = timezone.now()
        user.save()

    assert [row["name"] for row in get_report(admin_client)["members"]] == ["Dana Whitfield", "Alex Rivera"]


@pytest.mark.parametrize("path", ["/api/analytics", "/api/analytics/export"])
def test_member_gets_403(member_client, path):
    assert member_client.get(path).status_code == 403


@pytest.mark.parametrize(
    ("first_day", "last_day", "expected_code"),
    [("2027-01-02", "2027-01-01", "invalid_date_range"), ("1990-01-01", "2027-01-01", "date_range_too_long")],
)
def test_invalid_range_returns_422(admin_client, first_day, last_day, expected_code):
    assert_error(admin_client.get("/api/analytics", {"from": first_day, "to": last_day}), 422, expected_code)


@pytest.mark.parametrize("day", ["0001-01-01", "9999-12-31", "today"])
def test_invalid_day_returns_422(admin_client, day):
    assert admin_client.get("/api/analytics", {"from": day, "to": day}).status_code == 422


def read_export(client):
    return list(csv.DictReader(io.StringIO(client.get("/api/analytics/export").content.decode("utf-8-sig"))))


def test_export_has_a_row_for_each_group(admin_client, thread):
    EndedCallFactory(thread=thread, campaign_tag="spring")

    sections = [row["Section"] for row in read_export(admin_client) if row["Missed"] == "1"]

    assert sections == ["Total", "Day", "Hour", "Campaign"]


def test_export_writes_a_formula_as_text(admin_client, thread):
    EndedCallFactory(thread=thread, campaign_tag="=1+1")

    assert [row["Name"] for row in read_export(admin_client) if row["Section"] == "Campaign"] == ["'=1+1"]


@pytest.mark.parametrize("call_count", [1, 30])
def test_analytics_query_count_is_constant(admin_client, thread, call_count):
    EndedCallFactory.create_batch(call_count, thread=thread)

    assert count_queries(lambda: admin_client.get("/api/analytics")) == 5
