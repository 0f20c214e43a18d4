from pathlib import Path

from django.http import HttpRequest, HttpResponse
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from ringfolk.core.phone_numbers import format_phone_number
from ringfolk.core.serializers import ApiSerializer
from ringfolk.core.views import PublicView
from ringfolk.numbers.models import NumberStatus, PhoneNumber

PAGE_DIRECTORY = Path(__file__).parent / "page"
CONTENT_TYPES = {".html": "text/html", ".css": "text/css", ".js": "text/javascript"}
# The page shows text that users wrote, so only its own files may run.
CONTENT_SECURITY_POLICY = "default-src 'self'; img-src 'self' blob: data:"


class BusinessNumberSerializer(ApiSerializer):
    e164 = serializers.CharField()
    name = serializers.CharField(source="label")
    workspace_name = serializers.CharField(source="workspace.name")
    formatted = serializers.SerializerMethodField()

    def get_formatted(self, number: PhoneNumber) -> str:
        return format_phone_number(number.e164, number.workspace.country)


class BusinessNumberListView(PublicView):
    def get(self, request: Request) -> Response:
        numbers = PhoneNumber.objects.filter(status=NumberStatus.ACTIVE).select_related("workspace")
        return Response({"results": BusinessNumberSerializer(numbers.order_by("created_at"), many=True).data})


def serve_page_file(request: HttpRequest, file_path: Path) -> HttpResponse:
    return HttpResponse(
        file_path.read_bytes(),
        content_type=f"{CONTENT_TYPES[file_path.suffix]}; charset=utf-8",
        headers={"Content-Security-Policy": CONTENT_SECURITY_POLICY, "Cache-Control": "no-cache"},
    )
