import logging
from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from ringfolk.core.rate_limits import consume_rate_limit
from ringfolk.messaging.models import AutoReply, Message, MessageStatus
from ringfolk.messaging.outbound import enqueue_message
from ringfolk.messaging.store import insert_message
from ringfolk.numbers.selectors import find_active_number
from ringfolk.threads.models import Direction, Thread
from ringfolk.threads.selectors import lock_thread
from ringfolk.threads.services import ThreadChange, UnreadChange

logger = logging.getLogger(__name__)

AUTO_REPLY_INTERVAL = timedelta(hours=24)


@transaction.atomic
def send_auto_reply(thread: Thread) -> Message | None:
    """Queue the number's missed-call auto-reply, unless a rule forbids it."""
    thread = lock_thread(thread.id)
    number = thread.number
    if not number.auto_reply_enabled or not number.auto_reply_text.strip():
        return None
    change = ThreadChange(thread)
    if change.details.send_restriction or _is_workspace_number(thread) or not _claim_interval(thread):
        return None
    if not consume_rate_limit("auto_reply_per_workspace", str(thread.workspace_id)):
        logger.warning("Workspace %s exceeded auto_reply_per_workspace", thread.workspace_id)
        # The counterpart got no reply, so its interval must not start.
        transaction.set_rollback(True)
        return None
    message = Message(
        direction=Direction.OUTBOUND,
        status=MessageStatus.QUEUED,
        body=number.auto_reply_text,
        is_auto_reply=True,
    )
    insert_message(change, message, reopen=False, unread=UnreadChange.KEEP)
    enqueue_message(thread, message)
    return message


def _is_workspace_number(thread: Thread) -> bool:
    number = find_active_number(thread.counterpart_e164s[0])
    return number is not None and number.workspace_id == thread.workspace_id


def _claim_interval(thread: Thread) -> bool:
    """Start the counterpart's interval. Return False if one is already running."""
    now = timezone.now()
    auto_reply, is_new = AutoReply.objects.get_or_create(
        workspace_id=thread.workspace_id, address=thread.counterpart_e164s[0], defaults={"sent_at": now}
    )
    elapsed_replies = AutoReply.objects.filter(id=auto_reply.id, sent_at__lte=now - AUTO_REPLY_INTERVAL)
    return is_new or elapsed_replies.update(sent_at=now) == 1
