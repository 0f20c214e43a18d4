from rest_framework import serializers

from ringfolk.core.serializers import ApiSerializer
from ringfolk.events.publisher import define_event


class ContactsChangedSerializer(ApiSerializer):
    """One event covers a whole write, which can be thousands of imported contacts."""

    last_revision = serializers.IntegerField()


CONTACTS_CHANGED = define_event("contacts:changed", ContactsChangedSerializer)
