"""Streams a response with constant memory. Under ASGI, Django reads a synchronous iterator whole."""

import asyncio
from collections.abc import AsyncIterator, Generator
from typing import IO, Any

from django.core.handlers.asgi import ASGIRequest
from django.db import close_old_connections
from django.http import HttpRequest, StreamingHttpResponse
from rest_framework.request import Request

CHUNK_BYTES = 256 * 1024


def build_streaming_response(
    request: Request | HttpRequest, chunks: Generator[bytes, None, None], **response_options: Any
) -> StreamingHttpResponse:
    """`chunks` must not use the database."""
    is_asgi = isinstance(request._request if isinstance(request, Request) else request, ASGIRequest)
    if is_asgi:
        # Return the connection to the pool, so that slow downloads cannot exhaust it.
        close_old_connections()
    return StreamingHttpResponse(_iterate_in_thread(chunks) if is_asgi else chunks, **response_options)


def read_file_chunks(file: IO[bytes]) -> Generator[bytes, None, None]:
    """Yield `file` from its start, then close it."""
    with file:
        file.seek(0)
        while chunk := file.read(CHUNK_BYTES):
            yield chunk


async def _iterate_in_thread(chunks: Generator[bytes, None, None]) -> AsyncIterator[bytes]:
    # After a disconnect, the file closes when `chunks` is released; a read can still be running.
    while chunk := await asyncio.to_thread(next, chunks, b""):
        yield chunk
