from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import salted_hmac
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from ringfolk.core.errors import RateLimitError
from ringfolk.core.models import RateLimitWindow


def get_client_address(request: Request) -> str:
    """Return the client's IP address, trusting only as many proxies as `PROXY_COUNT` states."""
    return str(BaseThrottle().get_ident(request))


@transaction.atomic
def enforce_rate_limit(limit_name: str, subject: str) -> None:
    """Count one request of `subject` against `settings.RATE_LIMITS[limit_name]`."""
    max_count, window_seconds = settings.RATE_LIMITS[limit_name]
    now = timezone.now()
    window, _ = RateLimitWindow.objects.select_for_update().get_or_create(
        key=salted_hmac(limit_name, subject, algorithm="sha256").hexdigest(), defaults={"ends_at": now}
    )
    if window.ends_at <= now:
        window.request_count = 0
        window.ends_at = now + timedelta(seconds=window_seconds)
    if window.request_count >= max_count:
        raise RateLimitError("rate_limited", f"{limit_name} allows {max_count} per {window_seconds} s.")
    window.request_count += 1
    window.save()


def delete_expired_rate_limit_windows() -> None:
    RateLimitWindow.objects.filter(ends_at__lt=timezone.now()).delete()
