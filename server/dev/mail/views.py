from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from dev.mail.models import SentMail
from ringfolk.core.pagination import PageQuerySerializer, build_page_serializer, paginate_by_keyset
from ringfolk.core.serializers import ApiSerializer, parse_query
from ringfolk.core.views import PublicView


class MailQuerySerializer(PageQuerySerializer):
    to = serializers.CharField(required=False)


class MailSerializer(ApiSerializer):
    id = serializers.IntegerField()
    to = serializers.CharField()
    subject = serializers.CharField()
    body = serializers.CharField()
    created_at = serializers.DateTimeField()


class MailListView(PublicView):
    def get(self, request: Request) -> Response:
        query = parse_query(MailQuerySerializer, request)
        mails = SentMail.objects.all()
        if "to" in query:
            mails = mails.filter(to=query["to"].lower())
        page = paginate_by_keyset(mails, ["-id"], query.get("cursor"))
        return Response(build_page_serializer(MailSerializer)(page).data)
