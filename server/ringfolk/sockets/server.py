import logging
from collections.abc import Callable
from typing import ParamSpec, TypeVar

import socketio
from asgiref.sync import sync_to_async
from django.conf import settings
from django.db import DatabaseError, close_old_connections
from rest_framework.exceptions import ValidationError

from ringfolk.accounts.models import User
from ringfolk.core.error_responses import build_error_body, build_validation_body
from ringfolk.core.errors import ApiError
from ringfolk.events.publisher import get_user_room
from ringfolk.sockets import handlers

logger = logging.getLogger(__name__)

MAX_CLIENT_EVENT_BYTES = 4096

Parameters = ParamSpec("Parameters")
ResultT = TypeVar("ResultT")

socket_server = socketio.AsyncServer(
    async_mode="asgi",
    client_manager=socketio.AsyncRedisManager(settings.REDIS_URL, channel=settings.SOCKET_CHANNEL),
    cors_allowed_origins=settings.SOCKET_ALLOWED_ORIGINS,
    max_http_buffer_size=MAX_CLIENT_EVENT_BYTES,
    # Long polling would need every request of a client to reach the same worker.
    transports=["websocket"],
)


async def run_in_thread(
    function: Callable[Parameters, ResultT], *args: Parameters.args, **kwargs: Parameters.kwargs
) -> ResultT:
    """Run database code in a thread, then return its connection to the pool."""

    def run_function() -> ResultT:
        try:
            return function(*args, **kwargs)
        finally:
            close_old_connections()

    return await sync_to_async(run_function, thread_sensitive=False)()


async def handle_connect(socket_id: str, environ: object, auth: object = None) -> None:
    try:
        user = await run_in_thread(handlers.register_connection, socket_id, auth)
    except DatabaseError as error:
        # Socket.IO sends no reply for any other exception, and the client waits without a timeout.
        logger.error("Cannot register socket %s: %s", socket_id, error)
        body = build_error_body("unavailable", "The database is unavailable.")
        raise socketio.exceptions.ConnectionRefusedError("unavailable", body) from error
    if user is None:
        body = build_error_body("unauthenticated", "auth.token is missing, unknown or revoked.")
        raise socketio.exceptions.ConnectionRefusedError("unauthenticated", body)
    await socket_server.enter_room(socket_id, get_user_room(user.id))


async def handle_disconnect(socket_id: str, reason: object) -> None:
    await run_in_thread(handlers.delete_connection, socket_id)


def register_client_event(name: str, handler: Callable[[User, object], None]) -> None:
    """The event's acknowledgement is empty on success, and an error in the API's format otherwise."""

    async def handle_event(socket_id: str, payload: object = None) -> dict[str, object] | None:
        user = await run_in_thread(handlers.find_connected_user, socket_id)
        if user is None:
            await socket_server.disconnect(socket_id)
            return None
        try:
            await run_in_thread(handler, user, payload)
        except ApiError as error:
            return build_error_body(error.code, error.message, error.fields)
        except ValidationError as error:
            return build_validation_body(error)
        return None

    socket_server.on(name, handle_event)


socket_server.on("connect", handle_connect)
socket_server.on("disconnect", handle_disconnect)
register_client_event("presence:set", handlers.set_presence)
register_client_event("typing:set", handlers.set_typing)
