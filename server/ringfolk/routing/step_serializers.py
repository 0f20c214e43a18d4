"""A step is `{id, order, type, config}`, where the shape of `config` depends on `type`."""

from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from ringfolk.core.serializers import ApiSerializer
from ringfolk.routing.choices import StepType
from ringfolk.routing.steps import DEFAULT_RING_SECONDS, MAX_RING_SECONDS, MENU_DIGITS, MIN_RING_SECONDS, Step

MAX_STEP_ID_LENGTH = 64
MAX_RING_GROUP_SIZE = 200
MAX_TRAVERSAL_LENGTH = 20


def build_reference_field(**options: Any) -> serializers.CharField:
    return serializers.CharField(max_length=MAX_STEP_ID_LENGTH, **options)


def build_timeout_field() -> serializers.IntegerField:
    return serializers.IntegerField(
        min_value=MIN_RING_SECONDS, max_value=MAX_RING_SECONDS, default=DEFAULT_RING_SECONDS
    )


def build_greeting_field() -> serializers.UUIDField:
    return serializers.UUIDField(
        allow_null=True, default=None, help_text="Null plays the default greeting of the step's kind."
    )


class DigitField(serializers.CharField):
    default_error_messages = {"invalid_digit": "Expected one of 0-9, * and #."}

    def to_internal_value(self, data: str) -> str:
        digit = super().to_internal_value(data)
        if digit not in list(MENU_DIGITS):
            self.fail("invalid_digit")
        return digit


class HoursConfigSerializer(ApiSerializer):
    open_step = build_reference_field(allow_null=True, default=None, help_text="Null is voicemail.")
    closed_step = build_reference_field(allow_null=True, default=None, help_text="Null is voicemail.")


class MenuOptionSerializer(ApiSerializer):
    digit = DigitField()
    target_step = build_reference_field()


class IvrConfigSerializer(ApiSerializer):
    options = serializers.ListField(
        child=MenuOptionSerializer(), allow_empty=False, max_length=len(MENU_DIGITS)
    )
    default_digit = DigitField(allow_null=True, default=None, help_text="Null takes the first option.")
    greeting_id = build_greeting_field()


class BaseRingConfigSerializer(ApiSerializer):
    name = serializers.CharField(max_length=40, allow_blank=True, default="")
    plays_greeting = serializers.BooleanField(default=False, help_text="Play a main greeting before ringing.")
    greeting_id = build_greeting_field()
    next_step = build_reference_field(
        allow_null=True,
        required=False,
        help_text=(
            "Where an unanswered call goes; null is voicemail. If omitted, the next step by order that "
            "starts no branch. Always present in responses."
        ),
    )


class RingGroupConfigSerializer(BaseRingConfigSerializer):
    user_ids = serializers.ListField(
        child=serializers.UUIDField(), allow_empty=False, max_length=MAX_RING_GROUP_SIZE
    )
    timeout_sec = build_timeout_field()


class TraversalTargetSerializer(ApiSerializer):
    """Exactly one of `userId` and `e164` is set."""

    user_id = serializers.UUIDField(allow_null=True, default=None)
    e164 = serializers.CharField(max_length=64, allow_null=True, default=None)
    timeout_sec = build_timeout_field()


class TraversalConfigSerializer(BaseRingConfigSerializer):
    targets = serializers.ListField(
        child=TraversalTargetSerializer(), allow_empty=False, max_length=MAX_TRAVERSAL_LENGTH
    )

    def to_internal_value(self, data: object) -> Any:
        """Also accept the list of targets alone."""
        return super().to_internal_value({"targets": data} if isinstance(data, list) else data)


class ForwardConfigSerializer(BaseRingConfigSerializer):
    e164 = serializers.CharField(max_length=64)
    timeout_sec = build_timeout_field()


class VoicemailConfigSerializer(ApiSerializer):
    greeting_id = build_greeting_field()


class BaseStepSerializer(ApiSerializer):
    id = build_reference_field()
    order = serializers.IntegerField(help_text="The step with the lowest order is the first.")
    type = serializers.ChoiceField(StepType.choices)


class HoursStepSerializer(BaseStepSerializer):
    type = serializers.ChoiceField([StepType.HOURS.value])
    config = HoursConfigSerializer()


class IvrStepSerializer(BaseStepSerializer):
    type = serializers.ChoiceField([StepType.IVR.value])
    config = IvrConfigSerializer()


class RingGroupStepSerializer(BaseStepSerializer):
    type = serializers.ChoiceField([StepType.RING_GROUP.value])
    config = RingGroupConfigSerializer()


class TraversalStepSerializer(BaseStepSerializer):
    type = serializers.ChoiceField([StepType.TRAVERSAL.value])
    config = TraversalConfigSerializer()


class ForwardStepSerializer(BaseStepSerializer):
    type = serializers.ChoiceField([StepType.FORWARD.value])
    config = ForwardConfigSerializer()


class VoicemailStepSerializer(BaseStepSerializer):
    type = serializers.ChoiceField([StepType.VOICEMAIL.value])
    config = VoicemailConfigSerializer()


SERIALIZERS_BY_TYPE: dict[str, type[BaseStepSerializer]] = {
    "hours": HoursStepSerializer,
    "ivr": IvrStepSerializer,
    "ringGroup": RingGroupStepSerializer,
    "traversal": TraversalStepSerializer,
    "forward": ForwardStepSerializer,
    "voicemail": VoicemailStepSerializer,
}


@extend_schema_field(
    PolymorphicProxySerializer(
        component_name="RoutingStep", serializers={**SERIALIZERS_BY_TYPE}, resource_type_field_name="type"
    )
)
class StepField(serializers.Field[tuple[int, Step], object, Any, Any]):
    """Parses a step into a dictionary, and represents an (order, step) pair."""

    def to_internal_value(self, data: object) -> Any:
        step_type = BaseStepSerializer().run_validation(data)["type"]
        return SERIALIZERS_BY_TYPE[step_type]().run_validation(data)

    def to_representation(self, value: tuple[int, Step]) -> Any:
        order, step = value
        return SERIALIZERS_BY_TYPE[step.type](
            {"id": step.id, "order": order, "type": step.type, "config": step}
        ).data
