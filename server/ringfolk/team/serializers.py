from rest_framework import serializers

from ringfolk.accounts.models import Role
from ringfolk.core.serializers import ApiSerializer
from ringfolk.numbers.models import NumberStatus


class MemberQuerySerializer(ApiSerializer):
    include_removed = serializers.BooleanField(default=False, help_text="History refers to removed members.")


class MemberUpdateSerializer(ApiSerializer):
    role = serializers.ChoiceField(Role.choices)


class AffectedFlowSerializer(ApiSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()


class AccessChangeSerializer(ApiSerializer):
    """The user's role or visible numbers changed, so the device must discard and refetch its cache."""

    user_id = serializers.UUIDField(source="id")


class TeamChangeSerializer(ApiSerializer):
    workspace_id = serializers.UUIDField(source="id")


class AvailableNumberQuerySerializer(ApiSerializer):
    area_code = serializers.RegexField(r"^[0-9]{1,6}$")


class AvailableNumberSerializer(ApiSerializer):
    e164 = serializers.CharField()


class NumberCreateSerializer(ApiSerializer):
    e164 = serializers.CharField(max_length=40)
    label = serializers.CharField(max_length=60)  # type: ignore[assignment]


class NumberUpdateSerializer(ApiSerializer):
    label = serializers.CharField(max_length=60)  # type: ignore[assignment]
    campaign_tag = serializers.CharField(max_length=40, allow_null=True, allow_blank=True)
    routing_flow_id = serializers.UUIDField(allow_null=True)
    shared_with = serializers.ListField(child=serializers.UUIDField(), max_length=500)
    recording_enabled = serializers.BooleanField()
    record_every_call = serializers.BooleanField()
    auto_reply_enabled = serializers.BooleanField()
    auto_reply_text = serializers.CharField(max_length=320)

    def validate_campaignTag(self, campaign_tag: str | None) -> str | None:  # noqa: N802
        return campaign_tag or None


class PhoneNumberSerializer(NumberUpdateSerializer):
    id = serializers.UUIDField()
    workspace_id = serializers.UUIDField()
    e164 = serializers.CharField()
    status = serializers.ChoiceField(NumberStatus.choices)
    routing_flow_id = serializers.UUIDField(allow_null=True, source="flow_assignment.flow_id")
    created_at = serializers.DateTimeField()
