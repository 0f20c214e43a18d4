from typing import Any

from django.utils.module_loading import autodiscover_modules
from drf_spectacular.generators import SchemaGenerator
from rest_framework.views import APIView

from ringfolk.core.schema import ApiSchema
from ringfolk.events.publisher import EVENTS_BY_NAME


def add_server_events(result: dict[str, Any], generator: SchemaGenerator, **kwargs: object) -> dict[str, Any]:
    """Add the `ServerEvents` schema, which maps each Socket.IO event's name to its payload."""
    autodiscover_modules("events")
    inspector = ApiSchema()
    inspector.view = APIView(request=None)
    inspector.registry = generator.registry
    inspector.method = "GET"
    payload_schemas = {
        name: inspector.resolve_serializer(event.serializer_class(), "response").ref
        for name, event in sorted(EVENTS_BY_NAME.items())
    }
    events_schema = {"type": "object", "properties": payload_schemas, "required": list(payload_schemas)}
    result["components"] = generator.registry.build({"schemas": {"ServerEvents": events_schema}})
    return result
