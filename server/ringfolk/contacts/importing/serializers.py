from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from ringfolk.contacts.importing.columns import ContactField
from ringfolk.contacts.importing.records import SkipReason
from ringfolk.contacts.limits import MAX_IMPORT_ROW_COUNT
from ringfolk.core.serializers import ApiSerializer


@extend_schema_field(OpenApiTypes.BINARY)
class UploadField(serializers.FileField):
    pass


class RawTextField(serializers.CharField):
    """Accepts any string, so that one damaged entry is skipped instead of failing the import."""

    def __init__(self, **kwargs: str) -> None:
        super().__init__(allow_blank=True, **kwargs)  # type: ignore[arg-type]
        self.validators = []


class CsvImportSerializer(ApiSerializer):
    file = UploadField(allow_empty_file=True)
    dry_run = serializers.BooleanField(default=False)
    mapping = serializers.JSONField(
        default=dict,
        help_text='A JSON object from column name to field, such as {"Reach at": "phone"}. '
        "Other columns keep the field that their header suggests.",
    )

    def validate_mapping(self, value: object) -> dict[str, str]:
        return serializers.DictField(child=serializers.ChoiceField(ContactField.values)).run_validation(value)  # type: ignore[no-any-return]


class AddressBookEntrySerializer(ApiSerializer):
    name = RawTextField(default="")
    company = RawTextField(default="")
    phone_numbers = serializers.ListField(child=RawTextField())


class AddressBookImportSerializer(ApiSerializer):
    entries = serializers.ListField(child=AddressBookEntrySerializer(), max_length=MAX_IMPORT_ROW_COUNT)
    dry_run = serializers.BooleanField(default=False)


class SkippedValueSerializer(ApiSerializer):
    row = serializers.IntegerField(help_text="From 1, counting the header and blank rows.")
    reason = serializers.ChoiceField(SkipReason.values)
    name = serializers.CharField()
    value = serializers.CharField()


class ImportColumnSerializer(ApiSerializer):
    name = serializers.CharField()
    field = serializers.ChoiceField(ContactField.values)
    sample = serializers.CharField()


class ImportSampleSerializer(ApiSerializer):
    name = serializers.CharField()
    company = serializers.CharField(allow_null=True)
    e164s = serializers.ListField(child=serializers.CharField())


class ImportReportSerializer(ApiSerializer):
    dry_run = serializers.BooleanField()
    row_count = serializers.IntegerField()
    created_count = serializers.IntegerField()
    updated_count = serializers.IntegerField()
    unchanged_count = serializers.IntegerField()
    merged_count = serializers.IntegerField(help_text="Rows that repeat the contact of another row.")
    skipped_count = serializers.IntegerField()
    skipped_number_count = serializers.IntegerField(help_text="Invalid numbers in imported rows.")
    skipped_rows = SkippedValueSerializer(many=True, help_text="The first 1,000.")
    skipped_numbers = SkippedValueSerializer(many=True, help_text="The first 1,000.")
    sample_contacts = ImportSampleSerializer(many=True)
    columns = ImportColumnSerializer(many=True)
    missing_fields = serializers.ListField(child=serializers.ChoiceField(ContactField.values))
