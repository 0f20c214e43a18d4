"""Streams a stored file with `Range` support and constant memory.

Django's `FileResponse` ignores `Range`, and under ASGI it reads the whole file into memory.
"""

import re
from collections.abc import Generator

from django.core.files.storage import default_storage
from django.http import HttpRequest, HttpResponseBase, JsonResponse
from django.utils.http import content_disposition_header
from rest_framework.request import Request

from ringfolk.core.errors import NotFoundError
from ringfolk.core.streaming import CHUNK_BYTES, build_streaming_response
from ringfolk.media.inspection import BINARY_MIME
from ringfolk.media.models import Media

RANGE_PATTERN = re.compile(r"bytes=([0-9]{0,18})-([0-9]{0,18})")
# Types that no browser runs as a page or script. Every other type is served as binary data.
PASSIVE_MIME_PATTERN = re.compile(
    r"image/(jpeg|png|gif|webp|heic|heif|bmp)|(audio|video)/[a-z0-9.-]+"
    r"|application/pdf|text/(plain|vcard|x-vcard|calendar|csv)"
)
SECURITY_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; sandbox",
    "X-Content-Type-Options": "nosniff",
}


def parse_byte_range(header: str, byte_count: int) -> range | None:
    """Return the requested offsets, which are empty if unsatisfiable, or None for the whole file.

    RFC 9110 permits ignoring a malformed header and a request for several ranges.
    """
    match = RANGE_PATTERN.fullmatch(header.strip())
    if match is None or not any(match.groups()):
        return None
    first, last = match.groups()
    if not first:
        return range(max(byte_count - int(last), 0), byte_count)
    if last and int(last) < int(first):
        return None
    return range(int(first), min(int(last) + 1, byte_count) if last else byte_count)


def build_media_response(request: Request | HttpRequest, media: Media) -> HttpResponseBase:
    """Return the content of `media`. The caller has checked access."""
    path = str(media.file.name)
    if not default_storage.exists(path):
        raise NotFoundError("not_found", f"The file of media {media.key} is missing from storage.")
    byte_range = parse_byte_range(request.headers.get("Range", ""), media.byte_count)
    if byte_range is not None and not byte_range:
        return JsonResponse(
            {"code": "range_not_satisfiable", "message": f"The file has {media.byte_count} bytes."},
            status=416,
            headers={"Content-Range": f"bytes */{media.byte_count}"},
        )
    offsets = byte_range or range(media.byte_count)
    response = build_streaming_response(
        request,
        _read_chunks(path, offsets),
        status=206 if byte_range else 200,
        content_type=media.mime if PASSIVE_MIME_PATTERN.fullmatch(media.mime) else BINARY_MIME,
        headers={
            **SECURITY_HEADERS,
            "Accept-Ranges": "bytes",
            "Cache-Control": "private, max-age=86400",
            "Content-Disposition": content_disposition_header(True, media.filename or media.key),
            "Content-Length": len(offsets),
            "Vary": "Authorization",
        },
    )
    if byte_range:
        response["Content-Range"] = f"bytes {offsets.start}-{offsets.stop - 1}/{media.byte_count}"
    return response


def _read_chunks(path: str, offsets: range) -> Generator[bytes, None, None]:
    with default_storage.open(path, "rb") as file:
        file.seek(offsets.start)
        for offset in offsets[::CHUNK_BYTES]:
            yield file.read(min(CHUNK_BYTES, offsets.stop - offset))
