from datetime import timedelta

from django.conf import settings
from django.db import connection
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from ringfolk.core.errors import RateLimitError
from ringfolk.core.models import RateLimitWindow

# One statement, because every send and every call is counted. An ended window starts again.
COUNT_REQUEST_SQL = """
    INSERT INTO core_ratelimitwindow AS stored (key, request_count, ends_at) VALUES (%(key)s, 1, %(ends_at)s)
    ON CONFLICT (key) DO UPDATE
    SET request_count = CASE WHEN stored.ends_at <= %(now)s THEN 1 ELSE stored.request_count + 1 END,
        ends_at = CASE WHEN stored.ends_at <= %(now)s THEN excluded.ends_at ELSE stored.ends_at END
    RETURNING request_count
"""


def get_client_address(request: Request) -> str:
    """Return the client's IP address, trusting only as many proxies as `PROXY_COUNT` states."""
    return str(BaseThrottle().get_ident(request))


def enforce_rate_limit(limit_name: str, subject: str, error_code: str = "rate_limited") -> None:
    if not consume_rate_limit(limit_name, subject):
        max_count, window_seconds = settings.RATE_LIMITS[limit_name]
        raise RateLimitError(error_code, f"{limit_name} allows {max_count} per {window_seconds} s.")


def consume_rate_limit(limit_name: str, subject: str) -> bool:
    """Count one request of `subject`, and return whether `settings.RATE_LIMITS[limit_name]` allows it."""
    max_count, window_seconds = settings.RATE_LIMITS[limit_name]
    now = timezone.now()
    key = salted_hmac(limit_name, subject, algorithm="sha256").hexdigest()
    ends_at = now + timedelta(seconds=window_seconds)
    with connection.cursor() as cursor:
        cursor.execute(COUNT_REQUEST_SQL, {"key": key, "now": now, "ends_at": ends_at})
        [request_count] = cursor.fetchone()
    return bool(request_count <= max_count)


def delete_expired_rate_limit_windows() -> None:
    RateLimitWindow.objects.filter(ends_at__lt=timezone.now()).delete()
