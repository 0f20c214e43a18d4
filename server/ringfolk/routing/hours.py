"""Business hours arithmetic on the wall clock of the workspace's time zone."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from pydantic import TypeAdapter

from ringfolk.core.versions import compute_version

LOOKAHEAD_DAYS = 370


@dataclass(frozen=True)
class WeeklyInterval:
    """`day` 0 is Sunday. A `close` at or before `open` is on the next day."""

    day: int
    open: time
    close: time


WEEKLY_ADAPTER = TypeAdapter(tuple[WeeklyInterval, ...])
DEFAULT_WEEKLY = tuple(WeeklyInterval(day, time(9), time(17)) for day in range(1, 6))


@dataclass(frozen=True)
class Schedule:
    timezone: str
    weekly: tuple[WeeklyInterval, ...]
    holidays: tuple[date, ...]

    @property
    def version(self) -> str:
        return compute_version(self.timezone, WEEKLY_ADAPTER.dump_python(self.weekly), self.holidays)


def is_open_at(schedule: Schedule, instant: datetime) -> bool:
    local = instant.astimezone(ZoneInfo(schedule.timezone)).replace(tzinfo=None)
    if local.date() in schedule.holidays:
        return False
    # An interval that opened yesterday may still be open, unless yesterday was a holiday.
    days = {local.date() - timedelta(days=1), local.date()}.difference(schedule.holidays)
    return any(start <= local < end for day in days for start, end in _list_intervals(schedule, day))


def find_next_change(schedule: Schedule, instant: datetime) -> datetime | None:
    """Return when the business next opens or closes after `instant`, or None if not within a year."""
    zone = ZoneInfo(schedule.timezone)
    is_open = is_open_at(schedule, instant)
    today = instant.astimezone(zone).date()
    for day in (today + timedelta(days=offset) for offset in range(LOOKAHEAD_DAYS)):
        # The state can change only at an interval's bound, or at midnight around a holiday.
        times = {time.min, *(bound for entry in schedule.weekly for bound in (entry.open, entry.close))}
        for wall_time in sorted(times):
            candidate = datetime.combine(day, wall_time, zone).astimezone(UTC)
            if candidate > instant and is_open_at(schedule, candidate) != is_open:
                return candidate
    return None


def _list_intervals(schedule: Schedule, day: date) -> Iterator[tuple[datetime, datetime]]:
    for interval in schedule.weekly:
        if interval.day == day.isoweekday() % 7:
            close_day = day if interval.close > interval.open else day + timedelta(days=1)
            yield datetime.combine(day, interval.open), datetime.combine(close_day, interval.close)
