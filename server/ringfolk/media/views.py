from django.http import HttpResponseBase
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringfolk.accounts.permissions import get_user
from ringfolk.core.serializers import parse_body
from ringfolk.media.selectors import get_visible_media
from ringfolk.media.serializers import MediaSerializer, UploadMediaSerializer, describe_media
from ringfolk.media.services import store_upload
from ringfolk.media.streaming import build_media_response


class MediaUploadView(APIView):
    parser_classes = [MultiPartParser]

    @extend_schema(
        operation_id="uploadMedia", request=UploadMediaSerializer, responses={201: MediaSerializer}
    )
    def post(self, request: Request) -> Response:
        media = store_upload(get_user(request), parse_body(UploadMediaSerializer, request)["file"])
        return Response(MediaSerializer(describe_media(media)).data, status=201)


class MediaContentView(APIView):
    @extend_schema(
        operation_id="getMedia",
        parameters=[OpenApiParameter("Range", str, OpenApiParameter.HEADER)],
        responses={(200, "*/*"): OpenApiTypes.BINARY, (206, "*/*"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, key: str) -> HttpResponseBase:
        return build_media_response(request, get_visible_media(get_user(request), key))
