from collections.abc import Awaitable, Callable, Mapping
from typing import Any

from django.conf import settings

from ringfolk.core.error_responses import build_error_body
from ringfolk.core.json import encode_json

AsgiMessage = Mapping[str, Any]
Receive = Callable[[], Awaitable[AsgiMessage]]
Send = Callable[[AsgiMessage], Awaitable[None]]
AsgiApplication = Callable[[dict[str, Any], Receive, Send], Awaitable[None]]


async def send_too_large_response(send: Send, limit_bytes: int) -> None:
    body = build_error_body("payload_too_large", f"The request body exceeds {limit_bytes} bytes.")
    # The response holds no user data, so every origin may read it.
    headers = [(b"content-type", b"application/json"), (b"access-control-allow-origin", b"*")]
    await send({"type": "http.response.start", "status": 413, "headers": headers})
    await send({"type": "http.response.body", "body": encode_json(body)})


class BodyLimitMiddleware:
    """Refuses an oversized body with 413. Django would first write all of it to disk."""

    def __init__(self, application: AsgiApplication) -> None:
        self.application = application

    async def __call__(self, scope: dict[str, Any], receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await send({"type": "websocket.close"})
            return
        limit_bytes = settings.BODY_LIMIT_BYTES_BY_PATH.get(scope["path"], settings.DEFAULT_BODY_LIMIT_BYTES)
        if int(dict(scope["headers"]).get(b"content-length", 0)) > limit_bytes:
            await send_too_large_response(send, limit_bytes)
            return
        received_bytes = 0

        async def receive_within_limit() -> AsgiMessage:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            if received_bytes <= limit_bytes:
                return message
            await send_too_large_response(send, limit_bytes)
            return {"type": "http.disconnect"}

        await self.application(scope, receive_within_limit, send)
