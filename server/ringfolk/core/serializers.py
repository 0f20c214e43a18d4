from collections.abc import Callable, Mapping
from datetime import UTC, datetime
from functools import cache
from operator import attrgetter, itemgetter
from typing import Any, NamedTuple
from zoneinfo import available_timezones

from rest_framework import serializers
from rest_framework.fields import SkipField
from rest_framework.request import Request


def format_time(time: datetime) -> str:
    return time.astimezone(UTC).isoformat().replace("+00:00", "Z")


CONVERTERS_BY_FIELD_TYPE: dict[type, Callable[[Any], Any]] = {
    serializers.CharField: str,
    serializers.DateTimeField: format_time,
    serializers.IntegerField: int,
    serializers.UUIDField: str,
}


@cache
def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class ApiSerializer(serializers.Serializer[Any]):
    def get_fields(self) -> dict[str, "serializers.Field[Any, Any, Any, Any]"]:
        """Expose the declared snake_case fields in camelCase. `from_` is exposed as `from`."""
        fields = {}
        for name, field in super().get_fields().items():
            json_name = convert_to_camel_case(name)
            if isinstance(field, serializers.SerializerMethodField):
                field.method_name = field.method_name or f"get_{name}"
            elif field.source is None and json_name != name:
                field.source = name
            fields[json_name] = field
        return fields

    def to_representation(self, instance: Any) -> dict[str, Any]:
        """Return what DRF would, several times faster. Output cannot depend on `self.context`."""
        representation = {}
        for name, field, get_value, convert in build_output_fields(type(self), isinstance(instance, Mapping)):
            try:
                value = get_value(instance)
            except (AttributeError, KeyError, TypeError):
                # DRF decides between a default, null, omission and an error.
                try:
                    value = field.get_attribute(instance)
                except SkipField:
                    continue
            if callable(value):
                value = field.get_attribute(instance)
            representation[name] = None if value is None else convert(value)
        return representation


class OutputField(NamedTuple):
    name: str
    field: "serializers.Field[Any, Any, Any, Any]"
    get_value: Callable[[Any], Any]
    convert: Callable[[Any], Any]


@cache
def build_output_fields(serializer_class: type[ApiSerializer], is_mapping: bool) -> list[OutputField]:
    """Describe the output fields once. DRF copies the fields for every response."""
    output_fields = []
    for name, field in serializer_class().fields.items():
        get_value: Callable[[Any], Any] = field.get_attribute
        has_plain_source = type(field).get_attribute is serializers.Field.get_attribute
        if has_plain_source and field.source_attrs and not is_mapping:
            get_value = attrgetter(".".join(field.source_attrs))
        elif has_plain_source and len(field.source_attrs) == 1:
            get_value = itemgetter(field.source_attrs[0])
        if not field.write_only:
            output_fields.append(OutputField(name, field, get_value, build_converter(field)))
    return output_fields


def build_converter(field: "serializers.Field[Any, Any, Any, Any]") -> Callable[[Any], Any]:
    """Return `field.to_representation`, or a faster equivalent."""
    if type(field) is serializers.ListField:
        convert_item = build_converter(field.child)
        return lambda items: [None if item is None else convert_item(item) for item in items]
    return CONVERTERS_BY_FIELD_TYPE.get(type(field), field.to_representation)


get_timezone_names = cache(available_timezones)


class TimezoneField(serializers.CharField):
    default_error_messages = {"invalid_timezone": "Expected an IANA time zone name."}

    def to_internal_value(self, data: str) -> str:
        name = super().to_internal_value(data)
        if name not in get_timezone_names():
            self.fail("invalid_timezone")
        return name


def parse_data(
    serializer_class: type[ApiSerializer], data: object, *, partial: bool = False
) -> dict[str, Any]:
    return dict(_get_validator(serializer_class, partial).run_validation(data))


@cache
def _get_validator(serializer_class: type[ApiSerializer], partial: bool) -> ApiSerializer:
    """A new instance would copy every field. `run_validation` stores no state, so requests share one."""
    return serializer_class(partial=partial)


def parse_body(serializer_class: type[ApiSerializer], request: Request) -> dict[str, Any]:
    return parse_data(serializer_class, request.data)


def parse_changes(serializer_class: type[ApiSerializer], request: Request) -> dict[str, Any]:
    """Parse a PATCH body, in which every field is optional."""
    return parse_data(serializer_class, request.data, partial=True)


def parse_query(serializer_class: type[ApiSerializer], request: Request) -> dict[str, Any]:
    return parse_data(serializer_class, request.query_params)
