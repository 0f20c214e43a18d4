from datetime import UTC, datetime

from django.core.validators import MaxValueValidator, MinValueValidator
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from ringfolk.core.serializers import ApiSerializer, TimezoneField
from ringfolk.routing.choices import GreetingKind, PathEntryType
from ringfolk.routing.step_serializers import StepField

MAX_STEP_COUNT = 50
MAX_INTERVAL_COUNT = 70
MAX_HOLIDAY_COUNT = 500
# Time zone conversion overflows on the first and last days that `datetime` can represent.
MIN_TEST_TIME = datetime(1, 1, 4, tzinfo=UTC)
MAX_TEST_TIME = datetime(9999, 12, 28, tzinfo=UTC)


def build_version_field() -> serializers.CharField:
    return serializers.CharField(
        max_length=64,
        required=False,
        help_text="The version that the edit started from. An outdated one gives 409 stale_version.",
    )


class FlowSerializer(ApiSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    steps = serializers.ListField(child=StepField(), source="ordered_steps")
    number_ids = serializers.ListField(child=serializers.UUIDField())
    updated_at = serializers.DateTimeField()
    version = serializers.CharField()


class FlowRequestSerializer(ApiSerializer):
    """A step's error is in `fields` under `steps.<index in this request>.config.<field>`."""

    name = serializers.CharField(max_length=80)
    steps = serializers.ListField(child=StepField(), allow_empty=False, max_length=MAX_STEP_COUNT)
    number_ids = serializers.ListField(
        child=serializers.UUIDField(), required=False, help_text="Replaces the numbers that use the flow."
    )


class FlowReplaceRequestSerializer(FlowRequestSerializer):
    version = build_version_field()


class FlowUpdateRequestSerializer(FlowReplaceRequestSerializer):
    name = serializers.CharField(max_length=80, required=False)
    steps = serializers.ListField(
        child=StepField(), allow_empty=False, max_length=MAX_STEP_COUNT, required=False
    )


class FlowTestRequestSerializer(ApiSerializer):
    steps = serializers.ListField(child=StepField(), allow_empty=False, max_length=MAX_STEP_COUNT)
    at = serializers.DateTimeField(
        required=False,
        validators=[MinValueValidator(MIN_TEST_TIME), MaxValueValidator(MAX_TEST_TIME)],
        help_text="The call's start; now if omitted.",
    )
    digits = serializers.RegexField(r"^[0-9*#]*$", allow_blank=True, max_length=50, required=False)
    number_id = serializers.UUIDField(required=False, help_text="Skips members without access to it.")


class PathEntrySerializer(ApiSerializer):
    type = serializers.ChoiceField(PathEntryType.choices)
    step_id = serializers.CharField(allow_null=True)
    user_ids = serializers.ListField(child=serializers.UUIDField())
    e164 = serializers.CharField(allow_null=True)
    digit = serializers.CharField(allow_null=True)
    name = serializers.CharField(allow_null=True, help_text="The name of the step that rang.")
    greeting_kind = serializers.ChoiceField(GreetingKind.choices, allow_null=True)
    timeout_sec = serializers.IntegerField(allow_null=True)


class FlowTestSerializer(ApiSerializer):
    """The path of an unanswered call."""

    is_open = serializers.BooleanField()
    path = PathEntrySerializer(many=True)


@extend_schema_field({"type": "string", "pattern": "^([01][0-9]|2[0-3]):[0-5][0-9]$"})
class WallTimeField(serializers.TimeField):
    format = "%H:%M"
    input_formats = ["%H:%M"]


class WeeklyIntervalSerializer(ApiSerializer):
    """Day 0 is Sunday. Times are HH:mm. A `close` at or before `open` is on the next day."""

    day = serializers.IntegerField(min_value=0, max_value=6)
    open = WallTimeField()
    close = WallTimeField()


class HoursRequestSerializer(ApiSerializer):
    timezone = TimezoneField()
    weekly = serializers.ListField(child=WeeklyIntervalSerializer(), max_length=MAX_INTERVAL_COUNT)
    holidays = serializers.ListField(child=serializers.DateField(), max_length=MAX_HOLIDAY_COUNT)
    version = build_version_field()


class HoursSerializer(HoursRequestSerializer):
    version = serializers.CharField()
    is_open = serializers.BooleanField()
    next_change_at = serializers.DateTimeField(allow_null=True)


class GreetingSerializer(ApiSerializer):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(GreetingKind.choices)
    name = serializers.CharField(allow_blank=True)
    media_key = serializers.CharField(source="media.key")
    duration_sec = serializers.IntegerField()
    peaks = serializers.ListField(child=serializers.IntegerField(), source="media.peaks")
    is_default = serializers.BooleanField(
        help_text="Steps without a greetingId play it instead of the built-in."
    )
    created_at = serializers.DateTimeField()


class GreetingRequestSerializer(ApiSerializer):
    kind = serializers.ChoiceField(GreetingKind.choices)
    media_key = serializers.CharField(max_length=64, help_text="An upload in any common audio format.")
    name = serializers.CharField(max_length=80, allow_blank=True, required=False)
    is_default = serializers.BooleanField(
        required=False, help_text="If omitted, true when the workspace has no default of this kind."
    )


class GreetingUpdateRequestSerializer(ApiSerializer):
    media_key = serializers.CharField(max_length=64, required=False)
    name = serializers.CharField(max_length=80, allow_blank=True, required=False)
    is_default = serializers.BooleanField(required=False)


class RoutingChangeSerializer(ApiSerializer):
    resource = serializers.ChoiceField(["flows", "greetings", "hours"])
