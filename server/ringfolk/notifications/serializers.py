from rest_framework import serializers

from ringfolk.core.serializers import ApiSerializer
from ringfolk.gateways.push import PushTokenKind
from ringfolk.notifications.models import NotificationKind


class NotificationSerializer(ApiSerializer):
    kind = serializers.ChoiceField(NotificationKind.choices)
    title = serializers.CharField()
    body = serializers.CharField()
    thread_id = serializers.UUIDField()
    call_id = serializers.UUIDField(allow_null=True)


class DeviceTokenSerializer(ApiSerializer):
    kind = serializers.ChoiceField([kind.value for kind in PushTokenKind])
    token = serializers.RegexField(r"^[A-Za-z0-9_:-]+$", max_length=1024)


class NotificationSettingsSerializer(ApiSerializer):
    """Whether each kind of notification is enabled."""

    message = serializers.BooleanField()
    missed_call = serializers.BooleanField()
    voicemail = serializers.BooleanField()
    assignment = serializers.BooleanField()
    transfer = serializers.BooleanField()
