from rest_framework import serializers

from ringfolk.core.serializers import ApiSerializer
from ringfolk.threads.models import ItemType
from ringfolk.threads.serializers import build_item_type_field

MAX_NOTE_LENGTH = 5000


class NoteSerializer(ApiSerializer):
    type = build_item_type_field(ItemType.NOTE)
    id = serializers.UUIDField()
    thread_id = serializers.UUIDField()
    call_id = serializers.UUIDField(allow_null=True)
    client_id = serializers.CharField(allow_null=True)
    author_id = serializers.UUIDField(allow_null=True)
    body = serializers.CharField()
    created_at = serializers.DateTimeField()
    edited_at = serializers.DateTimeField(allow_null=True)


class DeletedNoteSerializer(ApiSerializer):
    id = serializers.UUIDField()
    thread_id = serializers.UUIDField()
    call_id = serializers.UUIDField(allow_null=True)


class UpdateNoteSerializer(ApiSerializer):
    body = serializers.CharField(max_length=MAX_NOTE_LENGTH)


class CreateNoteSerializer(UpdateNoteSerializer):
    client_id = serializers.CharField(
        max_length=128, required=False, help_text="A repeated value returns the note that it first created."
    )
