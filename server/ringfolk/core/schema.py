from typing import Any

from drf_spectacular.openapi import AutoSchema
from drf_spectacular.plumbing import ComponentRegistry
from rest_framework import serializers

from ringfolk.core.serializers import ApiSerializer


class ErrorSerializer(ApiSerializer):
    code = serializers.CharField()
    message = serializers.CharField()

    def get_fields(self) -> dict[str, "serializers.Field[Any, Any, Any, Any]"]:
        # `fields` is a property of every serializer, so it cannot be a class attribute.
        codes_by_path = serializers.DictField(
            child=serializers.ListField(child=serializers.CharField()), required=False
        )
        return {**super().get_fields(), "fields": codes_by_path}


class ApiSchema(AutoSchema):
    """Documents the error format as the default response of every operation."""

    def get_operation(
        self, path: str, path_regex: str, path_prefix: str, method: str, registry: ComponentRegistry
    ) -> dict[str, Any] | None:
        operation = super().get_operation(path, path_regex, path_prefix, method, registry)
        if operation is not None:
            error_schema = self.resolve_serializer(ErrorSerializer(), "response").ref
            operation["responses"]["default"] = {
                "description": "An error",
                "content": {"application/json": {"schema": error_schema}},
            }
        return operation
