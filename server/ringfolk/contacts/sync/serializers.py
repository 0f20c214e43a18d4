from rest_framework import serializers

from ringfolk.contacts.limits import MAX_KEY_NAME_LENGTH, MAX_TEXT_LENGTH
from ringfolk.contacts.serializers import ContactSerializer, SingleLineField
from ringfolk.core.serializers import ApiSerializer


class SyncKeyInputSerializer(ApiSerializer):
    name = SingleLineField(max_length=MAX_KEY_NAME_LENGTH)


class SyncKeySerializer(ApiSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    secret_suffix = serializers.CharField()
    created_at = serializers.DateTimeField()
    last_used_at = serializers.DateTimeField(allow_null=True)


class CreatedSyncKeySerializer(ApiSerializer):
    key = SyncKeySerializer()
    secret = serializers.CharField(help_text="Returned only once.")


class ExternalIdSerializer(ApiSerializer):
    external_id = SingleLineField(max_length=MAX_TEXT_LENGTH)


class ContactChangeSerializer(ApiSerializer):
    id = serializers.UUIDField()
    external_id = serializers.CharField(allow_null=True)
    contact = ContactSerializer(allow_null=True, help_text="Null if the contact was deleted.")


class ContactChangePageSerializer(ApiSerializer):
    results = ContactChangeSerializer(many=True)
    next = serializers.CharField(allow_null=True, help_text="Null when no further change exists yet.")
    cursor = serializers.CharField(help_text="Store this, and pass it to receive later changes.")
