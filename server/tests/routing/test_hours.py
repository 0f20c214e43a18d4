from datetime import date, datetime, time
from unittest.mock import ANY

import pytest

from ringfolk.routing.hours import Schedule, WeeklyInterval, find_next_change, is_open_at
from tests.helpers import assert_error
from tests.routing.helpers import put_hours

SUNDAY, MONDAY, FRIDAY = 0, 1, 5


def build_schedule(*intervals, holidays=()):
    weekly = tuple(WeeklyInterval(day, time(opening), time(closing)) for day, opening, closing in intervals)
    return Schedule("America/New_York", weekly, holidays)


@pytest.mark.parametrize(
    ("intervals", "instant", "expected"),
    [
        pytest.param([(MONDAY, 8, 17)], "2027-01-11T08:00:00-05:00", True, id="opening minute"),
        pytest.param([(MONDAY, 8, 17)], "2027-01-11T07:59:59-05:00", False, id="before opening"),
        pytest.param([(MONDAY, 8, 17)], "2027-01-11T17:00:00-05:00", False, id="closing minute"),
        pytest.param([(SUNDAY, 8, 17)], "2027-01-10T12:00:00-05:00", True, id="day 0 is Sunday"),
        pytest.param([(MONDAY, 8, 12), (MONDAY, 13, 17)], "2027-01-11T12:30:00-05:00", False, id="break"),
        pytest.param([(MONDAY, 8, 12), (MONDAY, 13, 17)], "2027-01-11T13:00:00-05:00", True, id="afternoon"),
        pytest.param([(FRIDAY, 21, 2)], "2027-01-16T01:30:00-05:00", True, id="overnight"),
        pytest.param([(FRIDAY, 21, 2)], "2027-01-16T02:00:00-05:00", False, id="overnight close"),
        pytest.param([(FRIDAY, 21, 2)], "2027-01-15T01:30:00-05:00", False, id="before overnight"),
        pytest.param([(MONDAY, 0, 0)], "2027-01-11T23:59:00-05:00", True, id="24 hours"),
        pytest.param([(MONDAY, 8, 17)], "2027-03-15T12:30:00Z", True, id="daylight saving time"),
        pytest.param([(MONDAY, 8, 17)], "2027-03-08T12:30:00Z", False, id="standard time"),
    ],
)
def test_is_open_at(intervals, instant, expected):
    assert is_open_at(build_schedule(*intervals), datetime.fromisoformat(instant)) is expected


def test_holiday_is_closed_for_its_whole_local_day():
    schedule = build_schedule((FRIDAY, 21, 2), holidays=(date(2027, 1, 16),))

    assert is_open_at(schedule, datetime.fromisoformat("2027-01-15T23:59:00-05:00"))
    assert not is_open_at(schedule, datetime.fromisoformat("2027-01-16T00:00:00-05:00"))


def test_overnight_interval_that_opens_on_a_holiday_stays_closed_after_midnight():
    schedule = build_schedule((FRIDAY, 21, 2), holidays=(date(2027, 1, 15),))

    assert not is_open_at(schedule, datetime.fromisoformat("2027-01-16T01:30:00-05:00"))


def test_next_change_skips_adjacent_intervals():
    schedule = build_schedule((MONDAY, 8, 12), (MONDAY, 12, 17))

    change = find_next_change(schedule, datetime.fromisoformat("2027-01-11T09:00:00-05:00"))

    assert change == datetime.fromisoformat("2027-01-11T17:00:00-05:00")


def test_next_change_skips_a_holiday():
    schedule = build_schedule((MONDAY, 8, 17), holidays=(date(2027, 1, 11),))

    change = find_next_change(schedule, datetime.fromisoformat("2027-01-10T09:00:00-05:00"))

    assert change == datetime.fromisoformat("2027-01-18T08:00:00-05:00")


def test_schedule_without_intervals_never_changes():
    assert find_next_change(build_schedule(), datetime.fromisoformat("2027-01-10T09:00:00Z")) is None


def test_new_workspace_is_open_on_weekdays(admin_client):
    assert [interval["day"] for interval in admin_client.get("/api/hours").json()["weekly"]] == [
        1,
        2,
        3,
        4,
        5,
    ]


def test_saved_hours_are_returned_with_their_status(admin_client, workspace, time_machine):
    time_machine.move_to("2027-01-11T10:00:00Z")

    put_hours(admin_client, (1, "09:00", "17:30"), holidays=["2027-12-25"] * 2, timezone="Europe/London")

    assert admin_client.get("/api/hours").json() == {
        "version": ANY,
        "timezone": "Europe/London",
        "weekly": [{"day": 1, "open": "09:00", "close": "17:30"}],
        "holidays": ["2027-12-25"],
        "isOpen": True,
        "nextChangeAt": "2027-01-11T17:30:00Z",
    }


@pytest.mark.parametrize(
    ("interval", "timezone", "expected_field"),
    [
        ((7, "09:00", "17:00"), "UTC", "weekly.0.day"),
        ((1, "9 am", "17:00"), "UTC", "weekly.0.open"),
        ((1, "09:00", "17:00"), "Mars/Olympus", "timezone"),
    ],
)
def test_invalid_hours_name_their_field(admin_client, interval, timezone, expected_field):
    response = put_hours(admin_client, interval, timezone=timezone)

    assert_error(response, 422, "invalid_input")
    assert list(response.json()["fields"]) == [expected_field]
