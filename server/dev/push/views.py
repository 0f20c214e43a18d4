from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from dev.push.models import SentPush
from ringfolk.core.pagination import PageQuerySerializer, build_page_serializer, paginate_by_keyset
from ringfolk.core.serializers import ApiSerializer, parse_query
from ringfolk.core.views import PublicView


class PushQuerySerializer(PageQuerySerializer):
    token = serializers.CharField()


class PushSerializer(ApiSerializer):
    title = serializers.CharField(allow_null=True)
    body = serializers.CharField(allow_null=True)
    badge_count = serializers.IntegerField(allow_null=True)
    data = serializers.JSONField()  # type: ignore[assignment]


class PushListView(PublicView):
    def get(self, request: Request) -> Response:
        query = parse_query(PushQuerySerializer, request)
        page = paginate_by_keyset(SentPush.objects.filter(token=query["token"]), ["-id"], query.get("cursor"))
        return Response(build_page_serializer(PushSerializer)(page).data)
