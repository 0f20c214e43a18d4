from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from ringfolk.calls.models import Call
from ringfolk.calls.serializers import CallSerializer
from ringfolk.core.pagination import PageQuerySerializer
from ringfolk.core.serializers import ApiSerializer
from ringfolk.messaging.models import Message
from ringfolk.messaging.serializers import MessageSerializer
from ringfolk.notes.models import Note
from ringfolk.notes.serializers import NoteSerializer
from ringfolk.threads.models import ItemType, Transfer
from ringfolk.threads.serializers import TransferSerializer, build_item_type_field
from ringfolk.timeline.selectors import TimelinePage


class CallItemSerializer(CallSerializer):
    type = build_item_type_field(ItemType.CALL)
    created_at = serializers.DateTimeField(source="started_at")


SERIALIZERS_BY_ITEM_CLASS: dict[type, type[ApiSerializer]] = {
    Message: MessageSerializer,
    Call: CallItemSerializer,
    Note: NoteSerializer,
    Transfer: TransferSerializer,
}
TIMELINE_ITEMS_SCHEMA = PolymorphicProxySerializer(
    component_name="TimelineItem",
    serializers=list(SERIALIZERS_BY_ITEM_CLASS.values()),
    resource_type_field_name=None,
    many=True,
)


class TimelinePageSerializer(ApiSerializer):
    results = serializers.SerializerMethodField(help_text="Newest first.")
    next = serializers.CharField(allow_null=True, help_text="The cursor of the older items.")
    previous = serializers.CharField(allow_null=True, help_text="The cursor of the newer items.")

    @extend_schema_field(TIMELINE_ITEMS_SCHEMA)
    def get_results(self, page: TimelinePage) -> list[dict[str, Any]]:
        # One serializer for each type, because building its fields costs more than serializing an item.
        item_classes = {type(item) for item in page.results}
        item_serializers = {
            item_class: SERIALIZERS_BY_ITEM_CLASS[item_class]() for item_class in item_classes
        }
        return [item_serializers[type(item)].to_representation(item) for item in page.results]


class TimelineQuerySerializer(PageQuerySerializer):
    around = serializers.UUIDField(
        required=False,
        help_text="Returns the page with this item in its middle. A `cursor` takes precedence.",
    )
