"""The two writes that every message goes through: insertion and a status change."""

from collections.abc import Sequence

from ringfolk.events.publisher import publish_event
from ringfolk.messaging.events import MESSAGE_NEW, MESSAGE_STATUS
from ringfolk.messaging.models import Message, MessageStatus
from ringfolk.numbers.selectors import get_number_audience_ids
from ringfolk.search_index.models import EntryKind
from ringfolk.search_index.services import index_item
from ringfolk.threads.models import ItemType, Thread
from ringfolk.threads.services import ThreadChange, UnreadChange, refresh_snippet
from ringfolk.threads.snippets import Snippet


def build_message_snippet(message: Message) -> Snippet:
    return Snippet(
        type=ItemType.MESSAGE,
        item_id=message.id,
        text=message.body,
        direction=message.direction,
        user_id=message.sender_user_id,
        from_address=message.from_address,
        message_status=message.status,
        media_count=len(message.media),
        image_count=sum(media["mime"].startswith("image/") for media in message.media),
    )


def insert_message(change: ThreadChange, message: Message, *, reopen: bool, unread: UnreadChange) -> None:
    """Save, index and publish a new message in the locked thread of `change`."""
    message.thread, message.number_id = change.thread, change.thread.number_id
    message.save(force_insert=True)
    index_item(
        kind=EntryKind.MESSAGE,
        object_id=message.id,
        thread=change.thread,
        text=message.body,
        occurred_at=message.created_at,
    )
    publish_event(MESSAGE_NEW, message, change.audience_ids)
    change.add_activity(build_message_snippet(message), message.created_at, reopen=reopen, unread=unread)
    change.save()


def set_message_status(
    locked_thread: Thread,
    message: Message,
    status: MessageStatus,
    failure_reason: str | None = None,
    failed_addresses: Sequence[str] = (),
) -> None:
    message.status, message.failure_reason = status, failure_reason
    message.failed_addresses = list(failed_addresses)
    message.version += 1
    message.save(update_fields=["status", "failure_reason", "failed_addresses", "provider_id", "version"])
    publish_event(MESSAGE_STATUS, message, get_number_audience_ids(locked_thread.number))
    refresh_snippet(locked_thread, build_message_snippet(message))
