"""Signed URLs, from which the switch downloads greetings without a token.

A signature has no timestamp, because Asterisk caches audio by URL. A URL stops working when its
greeting is deleted or re-recorded.
"""

from django.conf import settings
from django.core.signing import Signer
from django.urls import reverse
from django.utils.crypto import constant_time_compare

from ringfolk.core.errors import NotFoundError
from ringfolk.media.models import Media, MediaKind


def build_greeting_url(media_key: str) -> str:
    path = reverse("greeting-audio", kwargs={"key": media_key, "signature": _compute_signature(media_key)})
    return f"{settings.PUBLIC_URL}{path}"


def get_signed_greeting_media(media_key: str, signature: str) -> Media:
    is_authentic = constant_time_compare(signature, _compute_signature(media_key))
    if is_authentic and (media := Media.objects.filter(key=media_key, kind=MediaKind.GREETING).first()):
        return media
    raise NotFoundError("not_found", "No greeting matches the key and signature.")


def _compute_signature(media_key: str) -> str:
    return Signer(salt="greeting-audio").signature(media_key)
