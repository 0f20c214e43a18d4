from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from ringfolk.core.pagination import PageQuerySerializer
from ringfolk.core.serializers import ApiSerializer
from ringfolk.threads.counterparts import SendRestriction
from ringfolk.threads.models import Direction, ItemType, ThreadState, TransferKind
from ringfolk.threads.selectors import ThreadFilter

# These bound the parsing work. The recipient limit applies after duplicates are removed.
MAX_WRITTEN_ADDRESSES = 50
MAX_WRITTEN_ADDRESS_LENGTH = 256


def build_item_type_field(item_type: ItemType) -> "serializers.Field[Any, Any, Any, Any]":
    """Return the constant `type` field that discriminates the items of a timeline."""

    @extend_schema_field({"type": "string", "enum": [item_type.value]})
    class ItemTypeField(serializers.ReadOnlyField):
        def get_attribute(self, instance: object) -> str:
            return item_type.value

    return ItemTypeField()


def build_addresses_field(*, required: bool = True) -> serializers.ListField:
    return serializers.ListField(
        child=serializers.CharField(max_length=MAX_WRITTEN_ADDRESS_LENGTH),
        min_length=1,
        max_length=MAX_WRITTEN_ADDRESSES,
        required=required,
    )


class CounterpartSerializer(ApiSerializer):
    address = serializers.CharField(help_text="An E.164 number, a short code or a sender name.")
    contact_id = serializers.UUIDField(allow_null=True)
    name = serializers.CharField(allow_null=True)
    company = serializers.CharField(allow_null=True)
    is_blocked = serializers.BooleanField()
    is_opted_out = serializers.BooleanField()


class SnippetSerializer(ApiSerializer):
    type = serializers.ChoiceField(ItemType.choices)
    item_id = serializers.UUIDField()
    text = serializers.CharField(allow_blank=True)
    direction = serializers.ChoiceField(Direction.choices, allow_null=True)
    user_id = serializers.UUIDField(
        allow_null=True,
        help_text="The sender, the author, the member on the call, or the target of the transfer.",
    )
    from_address = serializers.CharField(allow_null=True, help_text="The author of an inbound message.")
    message_status = serializers.CharField(allow_null=True, help_text="The `status` of a message.")
    media_count = serializers.IntegerField()
    image_count = serializers.IntegerField()
    call_state = serializers.CharField(allow_null=True, help_text="The `state` of a call.")
    duration_sec = serializers.IntegerField()


class ThreadSerializer(ApiSerializer):
    id = serializers.UUIDField(source="thread.id")
    workspace_id = serializers.UUIDField(source="thread.workspace_id")
    number_id = serializers.UUIDField(source="thread.number_id")
    counterpart_e164s = serializers.ListField(
        source="thread.counterpart_e164s",
        child=serializers.CharField(),
        help_text="Empty if the caller withheld the number.",
    )
    counterparts = CounterpartSerializer(many=True)
    assignee_id = serializers.UUIDField(source="thread.assignee_id", allow_null=True)
    state = serializers.ChoiceField(ThreadState.choices, source="thread.state")
    last_activity_at = serializers.DateTimeField(source="thread.last_activity_at")
    unread_by = serializers.ListField(source="thread.unread_by", child=serializers.UUIDField())
    snippet = SnippetSerializer(source="thread.snippet", allow_null=True)
    send_restriction = serializers.ChoiceField(SendRestriction.choices, allow_null=True)
    version = serializers.IntegerField(source="thread.version", help_text="The higher version is newer.")


class TransferSerializer(ApiSerializer):
    type = build_item_type_field(ItemType.TRANSFER)
    id = serializers.UUIDField()
    thread_id = serializers.UUIDField()
    call_id = serializers.UUIDField(allow_null=True)
    from_user_id = serializers.UUIDField(allow_null=True)
    to_user_id = serializers.UUIDField(allow_null=True)
    to_e164 = serializers.CharField(allow_null=True)
    kind = serializers.ChoiceField(TransferKind.choices)
    created_at = serializers.DateTimeField()


class TypingSerializer(ApiSerializer):
    thread_id = serializers.UUIDField()
    user_id = serializers.UUIDField()


class NumberUnreadCountSerializer(ApiSerializer):
    number_id = serializers.UUIDField()
    count = serializers.IntegerField()


class UnreadCountsSerializer(ApiSerializer):
    total = serializers.IntegerField()
    numbers = NumberUnreadCountSerializer(many=True, help_text="Only numbers with an unread thread.")


class BlockSerializer(ApiSerializer):
    address = serializers.CharField()
    blocked_at = serializers.DateTimeField()


class BlockAddressSerializer(ApiSerializer):
    address = serializers.CharField(max_length=MAX_WRITTEN_ADDRESS_LENGTH)


class ThreadListQuerySerializer(PageQuerySerializer):
    number_id = serializers.UUIDField(required=False)
    filter = serializers.ChoiceField(
        ThreadFilter.choices, required=False, help_text="`open` omits threads that have no item yet."
    )
    counterpart_e164 = build_addresses_field(required=False)


class OpenThreadSerializer(ApiSerializer):
    number_id = serializers.UUIDField()
    counterpart_e164s = build_addresses_field()


class UpdateThreadSerializer(ApiSerializer):
    state = serializers.ChoiceField(
        ThreadState.choices, required=False, help_text="`done` also clears unread for every user."
    )
    assignee_id = serializers.UUIDField(required=False, allow_null=True)
    is_unread = serializers.BooleanField(required=False, help_text="Applies to the requesting user.")
