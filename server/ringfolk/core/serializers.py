from functools import cache
from typing import Any
from zoneinfo import available_timezones

from rest_framework import serializers
from rest_framework.request import Request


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
    serializer = serializer_class(data=data, partial=partial)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


def parse_body(serializer_class: type[ApiSerializer], request: Request) -> dict[str, Any]:
    return parse_data(serializer_class, request.data)


def parse_changes(serializer_class: type[ApiSerializer], request: Request) -> dict[str, Any]:
    """Parse a PATCH body, in which every field is optional."""
    return parse_data(serializer_class, request.data, partial=True)


def parse_query(serializer_class: type[ApiSerializer], request: Request) -> dict[str, Any]:
    return parse_data(serializer_class, request.query_params)
