from typing import TypedDict

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from ringfolk.core.serializers import ApiSerializer
from ringfolk.media.models import Media


class MediaDescriptor(TypedDict):
    """The immutable metadata of a file. A message stores a copy, so reading it needs no join."""

    key: str
    mime: str
    bytes: int
    filename: str
    width: int | None
    height: int | None


def describe_media(media: Media) -> MediaDescriptor:
    return {
        "key": media.key,
        "mime": media.mime,
        "bytes": media.byte_count,
        "filename": media.filename,
        "width": media.width,
        "height": media.height,
    }


class MediaSerializer(ApiSerializer):
    key = serializers.CharField()
    mime = serializers.CharField()
    bytes = serializers.IntegerField()
    filename = serializers.CharField(allow_blank=True)
    width = serializers.IntegerField(
        allow_null=True, help_text="Null unless the file is a decodable picture."
    )
    height = serializers.IntegerField(allow_null=True)


@extend_schema_field(OpenApiTypes.BINARY)
class BinaryFileField(serializers.FileField):
    """OpenAPI would otherwise describe the part as a URL."""


class UploadMediaSerializer(ApiSerializer):
    file = BinaryFileField()
