from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import cached_property
from uuid import UUID
from zoneinfo import ZoneInfo

from django.utils import timezone

from ringfolk.accounts.models import User, Workspace
from ringfolk.accounts.selectors import get_workspace
from ringfolk.core.dates import get_day_end, get_day_start, require_ordered_days
from ringfolk.core.errors import InvalidInputError
from ringfolk.numbers.selectors import list_visible_numbers

DEFAULT_DAY_COUNT = 7
MAX_DAY_COUNT = 20 * 366


@dataclass(frozen=True)
class Scope:
    """The numbers and the days that a report covers."""

    workspace: Workspace
    number_ids: list[UUID]
    first_day: date
    last_day: date

    @cached_property
    def days(self) -> list[date]:
        day_count = (self.last_day - self.first_day).days + 1
        return [self.first_day + timedelta(days=index) for index in range(day_count)]

    @cached_property
    def day_starts(self) -> list[datetime]:
        return [get_day_start(day, self.workspace.timezone) for day in self.days]

    @property
    def end(self) -> datetime:
        return get_day_end(self.last_day, self.workspace.timezone)


def build_scope(user: User, first_day: date | None, last_day: date | None, number_id: UUID | None) -> Scope:
    workspace = get_workspace(user)
    last_day = last_day or timezone.localdate(timezone=ZoneInfo(workspace.timezone))
    first_day = first_day or last_day - timedelta(days=DEFAULT_DAY_COUNT - 1)
    require_ordered_days(first_day, last_day)
    if (last_day - first_day).days >= MAX_DAY_COUNT:
        raise InvalidInputError(
            "date_range_too_long",
            f"from {first_day} and to {last_day} span more than {MAX_DAY_COUNT} days.",
            {"from": ["date_range_too_long"]},
        )
    number_ids = [number.id for number in list_visible_numbers(user, number_id)]
    return Scope(workspace, number_ids, first_day, last_day)
