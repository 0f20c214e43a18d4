"""Calendar days in a workspace's time zone."""

from datetime import UTC, date, datetime, time, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from django.core.validators import MaxValueValidator, MinValueValidator
from rest_framework import serializers

from ringfolk.core.errors import InvalidInputError


class DayField(serializers.DateField):
    """A date far enough from the limits of `datetime` to convert between time zones."""

    def get_validators(self) -> list[Any]:
        return [MinValueValidator(date(1900, 1, 1)), MaxValueValidator(date(2999, 12, 31))]


def get_day_start(day: date, timezone_name: str) -> datetime:
    """If a daylight saving change skips midnight, this is the time of the change."""
    return datetime.combine(day, time.min, ZoneInfo(timezone_name)).astimezone(UTC)


def get_day_end(day: date, timezone_name: str) -> datetime:
    """Return the exclusive end of `day`."""
    return get_day_start(day + timedelta(days=1), timezone_name)


def require_ordered_days(first_day: date | None, last_day: date | None) -> None:
    if first_day and last_day and first_day > last_day:
        raise InvalidInputError(
            "invalid_date_range", f"from {first_day} is after to {last_day}.", {"to": ["invalid_date_range"]}
        )
