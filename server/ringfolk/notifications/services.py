from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.text import Truncator

from ringfolk.accounts.models import Session, User
from ringfolk.core.compiled_queries import CompiledQuery, Parameter
from ringfolk.events.publisher import publish_event
from ringfolk.gateways.push import PushTokenKind
from ringfolk.notifications.events import NOTIFICATION_NEW
from ringfolk.notifications.models import MutedNotification, NotificationKind, PendingPush, PushToken
from ringfolk.notifications.tasks import enqueue_pushes

__all__ = [
    "NotificationKind",
    "RingPush",
    "register_push_token",
    "send_notification",
    "send_ring_push",
    "update_notification_settings",
]

NOTIFICATION_LIFETIME = timedelta(days=1)
# APNs and FCM accept 4,096 bytes. These lengths fit even when each character takes 4 bytes.
MAX_TITLE_LENGTH = 100
MAX_BODY_LENGTH = 240

UNMUTED_TOKENS_QUERY = CompiledQuery(
    User.objects.filter(id__any=Parameter("user_ids"))
    .exclude(muted_notifications__kind=Parameter("kind"))
    .values_list("id", "sessions__push_tokens__id", "sessions__push_tokens__kind")
)
RING_TOKENS_QUERY = CompiledQuery(
    PushToken.objects.filter(
        session__user__id__any=Parameter("user_ids"), kind__in=[PushTokenKind.APNS_VOIP, PushTokenKind.FCM]
    ).values_list("id")
)


@dataclass(frozen=True)
class RingPush:
    call_id: UUID
    caller_name: str
    caller_number: str
    number_label: str
    routing_path: str
    expires_at: datetime


def truncate_text(text: str, max_length: int) -> str:
    # Truncator does not count combining marks, so the slice is what bounds the byte length.
    return Truncator(text).chars(max_length)[:max_length]


def create_pending_pushes(pushes: list[PendingPush]) -> None:
    if pushes:
        enqueue_pushes(PendingPush.objects.bulk_create(pushes))


def send_notification(
    recipient_ids: Iterable[UUID],
    *,
    kind: NotificationKind,
    title: str,
    body: str,
    thread_id: UUID,
    call_id: UUID | None = None,
) -> None:
    """Notify the recipients who have not muted `kind`: by event for open apps, by push for closed ones."""
    rows = UNMUTED_TOKENS_QUERY.fetch_rows(user_ids=list(recipient_ids), kind=kind.value)
    notification = {"kind": kind, "title": title, "body": body, "thread_id": thread_id, "call_id": call_id}
    publish_event(NOTIFICATION_NEW, notification, {user_id for user_id, _, _ in rows})
    data = {"type": kind.value, "threadId": str(thread_id)} | ({"callId": str(call_id)} if call_id else {})
    create_pending_pushes(
        [
            PendingPush(
                token_id=token_id,
                is_ring=False,
                title=truncate_text(title, MAX_TITLE_LENGTH),
                body=truncate_text(body, MAX_BODY_LENGTH),
                data=data,
                expires_at=timezone.now() + NOTIFICATION_LIFETIME,
            )
            for _, token_id, token_kind in rows
            if token_kind in {PushTokenKind.APNS_ALERT, PushTokenKind.FCM}
        ]
    )


def send_ring_push(recipient_ids: Iterable[UUID], ring: RingPush) -> None:
    rows = RING_TOKENS_QUERY.fetch_rows(user_ids=list(recipient_ids))
    data = {
        "type": "ring",
        "callId": str(ring.call_id),
        "callerName": truncate_text(ring.caller_name, MAX_TITLE_LENGTH),
        "callerNumber": truncate_text(ring.caller_number, MAX_TITLE_LENGTH),
        "numberLabel": ring.number_label,
        "routingPath": truncate_text(ring.routing_path, MAX_TITLE_LENGTH),
        "expiresAt": ring.expires_at.isoformat(timespec="milliseconds").replace("+00:00", "Z"),
    }
    create_pending_pushes(
        [
            PendingPush(token_id=token_id, is_ring=True, data=data, expires_at=ring.expires_at)
            for (token_id,) in rows
        ]
    )


@transaction.atomic
def register_push_token(session: Session, kind: str, value: str) -> None:
    """Make `value` the session's one token of `kind`. An earlier session on that device loses it."""
    session.push_tokens.filter(kind=kind).exclude(value=value).delete()
    PushToken.objects.filter(kind=kind, value=value).exclude(session=session).delete()
    PushToken.objects.get_or_create(kind=kind, value=value, defaults={"session": session})


@transaction.atomic
def update_notification_settings(user: User, is_enabled_by_kind: Mapping[NotificationKind, bool]) -> None:
    for kind, is_enabled in is_enabled_by_kind.items():
        if is_enabled:
            user.muted_notifications.filter(kind=kind).delete()
        else:
            MutedNotification.objects.get_or_create(user=user, kind=kind)
