from rest_framework import serializers

from ringfolk.core.serializers import ApiSerializer
from ringfolk.media.serializers import MediaSerializer
from ringfolk.messaging.models import MessageFailureReason, MessageStatus
from ringfolk.threads.models import Direction, ItemType
from ringfolk.threads.serializers import build_addresses_field, build_item_type_field


class MessageSerializer(ApiSerializer):
    type = build_item_type_field(ItemType.MESSAGE)
    id = serializers.UUIDField()
    thread_id = serializers.UUIDField()
    client_id = serializers.CharField(allow_null=True)
    direction = serializers.ChoiceField(Direction.choices)
    body = serializers.CharField(allow_blank=True)
    media = MediaSerializer(many=True)
    sender_user_id = serializers.UUIDField(allow_null=True)
    from_address = serializers.CharField(allow_null=True, help_text="The author of an inbound message.")
    status = serializers.ChoiceField(MessageStatus.choices)
    failure_reason = serializers.ChoiceField(MessageFailureReason.choices, allow_null=True)
    failed_addresses = serializers.ListField(
        child=serializers.CharField(),
        required=False,
        help_text="The recipients that a partly sent group message did not reach. A retry goes only to them.",
    )
    is_auto_reply = serializers.BooleanField()
    provider_id = serializers.CharField(allow_null=True)
    version = serializers.IntegerField(help_text="The higher version is newer.")
    created_at = serializers.DateTimeField()


class SendMessageSerializer(ApiSerializer):
    client_id = serializers.CharField(
        max_length=128, help_text="A repeated value returns the message that the first request created."
    )
    body = serializers.CharField(
        required=False, allow_blank=True, trim_whitespace=False, help_text="At most 1,600 characters."
    )
    media_keys = serializers.ListField(
        child=serializers.CharField(max_length=64), required=False, help_text="At most 10, and 5 MB in total."
    )


class SendAddressedMessageSerializer(SendMessageSerializer):
    number_id = serializers.UUIDField()
    counterpart_e164s = build_addresses_field()
