"""The synchronous part of each Socket.IO handler."""

from rest_framework import serializers

from ringfolk.accounts.models import User
from ringfolk.accounts.selectors import find_session
from ringfolk.accounts.serializers import PresenceSerializer
from ringfolk.core.serializers import ApiSerializer, parse_data
from ringfolk.events.models import SocketConnection
from ringfolk.team.members import update_profile
from ringfolk.threads.typing import publish_typing


class HandshakeSerializer(ApiSerializer):
    token = serializers.CharField(max_length=200)


class TypingRequestSerializer(ApiSerializer):
    thread_id = serializers.UUIDField()


def register_connection(socket_id: str, auth: object) -> User | None:
    """Return the user whose token the handshake carries, or None if it has no valid token."""
    handshake = HandshakeSerializer(data=auth)
    session = find_session(handshake.validated_data["token"]) if handshake.is_valid() else None
    if session is None:
        return None
    SocketConnection.objects.create(socket_id=socket_id, session=session)
    return session.user


def delete_connection(socket_id: str) -> None:
    SocketConnection.objects.filter(socket_id=socket_id).delete()


def find_connected_user(socket_id: str) -> User | None:
    users = User.objects.select_related("workspace")
    return users.filter(sessions__socket_connections__socket_id=socket_id).first()


def set_presence(user: User, payload: object) -> None:
    update_profile(user, parse_data(PresenceSerializer, payload))


def set_typing(user: User, payload: object) -> None:
    publish_typing(user, parse_data(TypingRequestSerializer, payload)["thread_id"])
