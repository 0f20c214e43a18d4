"""Sends Socket.IO events from any process, through Redis, after the transaction commits."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import cache
from uuid import UUID

import orjson
import socketio
from django.conf import settings
from django.db import transaction
from django.db.models import QuerySet

from ringfolk.accounts.models import Session
from ringfolk.core.json import encode_json
from ringfolk.core.serializers import ApiSerializer
from ringfolk.events.models import SocketConnection


@dataclass(frozen=True)
class Event:
    name: str
    serializer_class: type[ApiSerializer]


EVENTS_BY_NAME: dict[str, Event] = {}


def define_event(name: str, serializer_class: type[ApiSerializer]) -> Event:
    """Declare an event in an app's `events` module, which also adds it to the OpenAPI file."""
    EVENTS_BY_NAME[name] = Event(name, serializer_class)
    return EVENTS_BY_NAME[name]


def get_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


@cache
def get_emitter() -> socketio.Server:
    manager = socketio.RedisManager(
        settings.REDIS_URL,
        channel=settings.SOCKET_CHANNEL,
        write_only=True,
        redis_options={"socket_timeout": settings.REDIS_TIMEOUT_SECONDS},
    )
    return socketio.Server(client_manager=manager, async_mode="threading")


def publish_event(event: Event, instance: object, recipient_ids: Iterable[UUID]) -> None:
    """Serialize `instance` now, and send it to every device of the recipients after the commit."""
    rooms = [get_user_room(user_id) for user_id in recipient_ids]
    if not rooms:
        return
    # The round trip converts UUIDs and datetimes, which Socket.IO's encoder rejects.
    payload = orjson.loads(encode_json(event.serializer_class(instance).data))
    transaction.on_commit(lambda: get_emitter().emit(event.name, payload, to=rooms), robust=True)


def revoke_sessions(sessions: QuerySet[Session]) -> None:
    """Delete `sessions` with their push tokens, and disconnect their sockets after the commit."""
    connections = SocketConnection.objects.filter(session__in=sessions)
    socket_ids = list(connections.values_list("socket_id", flat=True))
    sessions.delete()

    def disconnect_sockets() -> None:
        for socket_id in socket_ids:
            get_emitter().disconnect(socket_id)

    transaction.on_commit(disconnect_sockets, robust=True)
