"""Accepts outbound messages. `dispatch` submits them to the gateway."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from django.db import IntegrityError, transaction

from ringfolk.accounts.models import User
from ringfolk.accounts.selectors import get_workspace
from ringfolk.core.errors import ConflictError, InvalidInputError, NotFoundError, RateLimitError
from ringfolk.core.loops import notify_channel
from ringfolk.core.rate_limits import enforce_rate_limit
from ringfolk.media.models import Media
from ringfolk.media.serializers import describe_media
from ringfolk.media.services import attach_uploads
from ringfolk.messaging.models import Message, MessagePart, MessageStatus, PendingSend
from ringfolk.messaging.store import insert_message, set_message_status
from ringfolk.threads.counterparts import ThreadDetails, get_thread_details
from ringfolk.threads.models import Direction, Thread
from ringfolk.threads.selectors import get_visible_thread, lock_visible_thread
from ringfolk.threads.services import ThreadChange, UnreadChange, open_thread

MAX_BODY_LENGTH = 1600
MAX_ATTACHMENTS = 10
MAX_ATTACHMENT_BYTES = 5 * 1024 * 1024
PENDING_SEND_CHANNEL = "pending_send"


@dataclass(frozen=True)
class MessageDraft:
    client_id: str
    body: str = ""
    media_keys: Sequence[str] = ()


def send_message(user: User, thread_id: UUID, draft: MessageDraft) -> tuple[Message, bool]:
    """Queue a message. Return it, and whether this call created it."""
    try:
        with transaction.atomic():
            thread = lock_visible_thread(user, thread_id)
            return _create_message(user, ThreadChange(thread), draft), True
    except (IntegrityError, ConflictError, InvalidInputError, RateLimitError):
        # A repeated client id violates its unique constraint, unless a check refuses the request first.
        # A repeat succeeds in both cases, even if the thread has become restricted since the first request.
        if message := _find_sent_message(user, draft.client_id):
            return message, False
        raise


@transaction.atomic
def send_addressed_message(
    user: User, number_id: UUID, written_addresses: Sequence[str], draft: MessageDraft
) -> tuple[Message, bool]:
    """Like `send_message`, but get or create the thread. A refused message leaves no new thread."""
    return send_message(user, open_thread(user, number_id, written_addresses).id, draft)


@transaction.atomic
def retry_message(user: User, message_id: UUID) -> Message:
    """Queue a message again for the recipients that it failed for. If there are none, nothing changes."""
    messages = Message.objects.filter(id=message_id, thread__workspace=get_workspace(user))
    thread_id = messages.values_list("thread_id", flat=True).first()
    if thread_id is None:
        raise NotFoundError("not_found", f"No message has id {message_id}.")
    thread = lock_visible_thread(user, thread_id)
    message = messages.get()
    if message.status == MessageStatus.FAILED or message.failed_addresses:
        _require_sendable(get_thread_details(thread))
        enforce_rate_limit("message_per_member", str(user.id))
        # A group's other recipients keep their parts, so they are skipped. A text starts at its first
        # segment. Late receipts for the deleted parts have no effect.
        parts = MessagePart.objects.filter(message=message)
        is_group = len(thread.counterpart_e164s) > 1
        (parts.filter(status=MessageStatus.FAILED) if is_group else parts).delete()
        message.provider_id = None
        set_message_status(thread, message, MessageStatus.QUEUED)
        enqueue_message(thread, message)
    return message


def enqueue_message(locked_thread: Thread, message: Message) -> None:
    """The thread's lock makes the ids of its pending rows commit in ascending order."""
    is_mms = bool(message.media) or len(locked_thread.counterpart_e164s) > 1
    PendingSend.objects.create(message=message, thread_id=locked_thread.id, is_mms=is_mms)
    notify_channel(PENDING_SEND_CHANNEL)


def _find_sent_message(user: User, client_id: str) -> Message | None:
    try:
        message = Message.objects.get(sender_user=user, client_id=client_id)
    except Message.DoesNotExist:
        return None
    get_visible_thread(user, message.thread_id)
    return message


def _create_message(user: User, change: ThreadChange, draft: MessageDraft) -> Message:
    _validate_draft(draft)
    _require_sendable(change.details)
    enforce_rate_limit("message_per_member", str(user.id))
    attachments = attach_uploads(user, draft.media_keys, change.thread.number_id)
    _validate_total_size(attachments)
    message = Message(
        direction=Direction.OUTBOUND,
        status=MessageStatus.QUEUED,
        sender_user=user,
        client_id=draft.client_id,
        body=draft.body,
        media=[describe_media(media) for media in attachments],
    )
    insert_message(change, message, reopen=False, unread=UnreadChange.CLEAR)
    enqueue_message(change.thread, message)
    return message


def _require_sendable(details: ThreadDetails) -> None:
    if restriction := details.send_restriction:
        raise ConflictError(
            restriction.value, f"Thread {details.thread.id} has sendRestriction {restriction.value}."
        )


def _validate_draft(draft: MessageDraft) -> None:
    if not draft.body.strip() and not draft.media_keys:
        raise _build_field_error("body", "empty_message", "is blank and mediaKeys is empty")
    if len(draft.body) > MAX_BODY_LENGTH:
        raise _build_field_error(
            "body", "message_too_long", f"has {len(draft.body)} characters; the limit is {MAX_BODY_LENGTH}"
        )
    if (key_count := len(draft.media_keys)) > MAX_ATTACHMENTS:
        raise _build_field_error(
            "mediaKeys", "too_many_attachments", f"has {key_count} keys; the limit is {MAX_ATTACHMENTS}"
        )


def _validate_total_size(attachments: list[Media]) -> None:
    if (byte_count := sum(media.byte_count for media in attachments)) > MAX_ATTACHMENT_BYTES:
        raise _build_field_error(
            "mediaKeys",
            "attachments_too_large",
            f"total {byte_count} bytes; the limit is {MAX_ATTACHMENT_BYTES}",
        )


def _build_field_error(field_name: str, code: str, problem: str) -> InvalidInputError:
    return InvalidInputError(code, f"{field_name} {problem}.", {field_name: [code]})
