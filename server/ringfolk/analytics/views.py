from django.http import HttpResponse
from django.utils.http import content_disposition_header
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringfolk.accounts.permissions import IsAdmin, get_user
from ringfolk.analytics.export import format_report_csv
from ringfolk.analytics.report import Report, build_report
from ringfolk.analytics.scope import build_scope
from ringfolk.analytics.serializers import AnalyticsQuerySerializer, AnalyticsSerializer
from ringfolk.core.serializers import parse_query


def build_requested_report(request: Request) -> Report:
    query = parse_query(AnalyticsQuerySerializer, request)
    return build_report(
        build_scope(get_user(request), query.get("from_"), query.get("to"), query.get("number_id"))
    )


class AnalyticsView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(
        operation_id="getAnalytics", parameters=[AnalyticsQuerySerializer], responses=AnalyticsSerializer
    )
    def get(self, request: Request) -> Response:
        """Days and hours are in the workspace's time zone. Blocked counterparts are not counted."""
        return Response(AnalyticsSerializer(build_requested_report(request)).data)


class AnalyticsExportView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(
        operation_id="exportAnalytics",
        parameters=[AnalyticsQuerySerializer],
        responses={(200, "text/csv"): str},
    )
    def get(self, request: Request) -> HttpResponse:
        report = build_requested_report(request)
        filename = f"ringfolk-analytics-{report.scope.first_day}-{report.scope.last_day}.csv"
        return HttpResponse(
            format_report_csv(report),
            content_type="text/csv; charset=utf-8",
            headers={"Content-Disposition": content_disposition_header(True, filename)},
        )
