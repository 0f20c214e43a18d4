import redis
from django.conf import settings
from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringfolk.core.errors import UnavailableError


class PublicView(APIView):
    """The base of routes that need no session token."""

    authentication_classes = []
    permission_classes = []


class HealthView(PublicView):
    @extend_schema(operation_id="getHealth", responses={204: None})
    def get(self, request: Request) -> Response:
        """Succeeds while the process serves requests."""
        return Response(status=204)


class ReadinessView(PublicView):
    @extend_schema(operation_id="getReadiness", responses={204: None})
    def get(self, request: Request) -> Response:
        """Succeeds while PostgreSQL and Redis answer; otherwise 503."""
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        try:
            with redis.from_url(settings.REDIS_URL, socket_timeout=settings.REDIS_TIMEOUT_SECONDS) as client:
                client.ping()
        except redis.RedisError as error:
            raise UnavailableError("unavailable", "Redis is unavailable.") from error
        return Response(status=204)
