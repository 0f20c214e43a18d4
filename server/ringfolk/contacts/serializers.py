from rest_framework import serializers

from ringfolk.contacts.limits import MAX_NUMBERS_PER_CONTACT, MAX_TEXT_LENGTH
from ringfolk.contacts.models import ContactSource
from ringfolk.contacts.text import clean_text
from ringfolk.core.pagination import PageQuerySerializer
from ringfolk.core.serializers import ApiSerializer


class SingleLineField(serializers.CharField):
    def to_internal_value(self, data: str) -> str:
        text = clean_text(super().to_internal_value(data))
        if not text and not self.allow_blank:
            self.fail("blank")
        return text


class ContactSerializer(ApiSerializer):
    id = serializers.UUIDField()
    workspace_id = serializers.UUIDField()
    name = serializers.CharField()
    e164s = serializers.ListField(child=serializers.CharField())
    company = serializers.CharField(allow_null=True)
    external_id = serializers.CharField(allow_null=True)
    source = serializers.ChoiceField(ContactSource.values)  # type: ignore[assignment]
    updated_at = serializers.DateTimeField()


class ContactDetailsSerializer(ApiSerializer):
    name = SingleLineField(max_length=MAX_TEXT_LENGTH)
    e164s = serializers.ListField(
        child=serializers.CharField(max_length=MAX_TEXT_LENGTH),
        min_length=1,
        max_length=MAX_NUMBERS_PER_CONTACT,
        help_text="Phone numbers in any format.",
    )
    company = SingleLineField(max_length=MAX_TEXT_LENGTH, required=False, allow_null=True, allow_blank=True)


class ContactInputSerializer(ContactDetailsSerializer):
    external_id = SingleLineField(
        max_length=MAX_TEXT_LENGTH, required=False, allow_null=True, allow_blank=True
    )


class ContactQuerySerializer(PageQuerySerializer):
    q = serializers.CharField(required=False, allow_blank=True, max_length=MAX_TEXT_LENGTH)


class ContactLookupQuerySerializer(ApiSerializer):
    number = serializers.CharField(max_length=MAX_TEXT_LENGTH)


class ContactLookupSerializer(ApiSerializer):
    contact = ContactSerializer(allow_null=True)
