"""Submits queued messages to the gateway: in order within a thread, and at most once.

Texts and MMS have one dispatcher each, so a slow upload delays only its own thread's texts.
"""

import logging
from datetime import timedelta

from django.db import transaction
from django.db.models import Exists, OuterRef, Q
from django.utils import timezone

from ringfolk.core.loops import notify_channel
from ringfolk.gateways.messaging import (
    Attachment,
    MessagingGateway,
    OutboundMms,
    OutboundSms,
    PermanentSendError,
    RetryableSendError,
    UnconfirmedSendError,
)
from ringfolk.media.models import Media
from ringfolk.messaging.locks import try_session_lock
from ringfolk.messaging.models import Message, MessageFailureReason, MessagePart, MessageStatus, PendingSend
from ringfolk.messaging.outbound import PENDING_SEND_CHANNEL
from ringfolk.messaging.receipts import advance_status
from ringfolk.messaging.store import set_message_status
from ringfolk.threads.counterparts import get_thread_details
from ringfolk.threads.selectors import lock_thread

logger = logging.getLogger(__name__)

BATCH_SIZE = 20
MAX_RETRY_DELAY_SECONDS = 10
# After this time the message fails visibly, because its content is probably out of date.
SEND_TIMEOUT = timedelta(hours=4)


def dispatch_pending_sends(gateway: MessagingGateway, *, is_mms: bool) -> None:
    """Submit a batch of due messages. Stop at a retryable error, which slows a throttled dispatcher."""
    # The lock excludes a second process, so a row that is marked as submitting was interrupted.
    with try_session_lock("dispatch_mms" if is_mms else "dispatch_sms") as is_acquired:
        if not is_acquired:
            return
        for _ in range(BATCH_SIZE):
            pending = _find_next_pending_send(is_mms=is_mms)
            if pending is None or not _dispatch_message(gateway, pending):
                return


def _find_next_pending_send(*, is_mms: bool) -> PendingSend | None:
    has_predecessor = Exists(
        PendingSend.objects.filter(thread_id=OuterRef("thread_id"), id__lt=OuterRef("id"))
    )
    is_due = Q(next_attempt_at=None) | Q(next_attempt_at__lte=timezone.now())
    due_sends = PendingSend.objects.filter(is_due, ~has_predecessor, is_mms=is_mms)
    return due_sends.select_related("message__thread__number").order_by("id").first()


def _dispatch_message(gateway: MessagingGateway, pending: PendingSend) -> bool:
    """Return False if the message remains queued."""
    if failure_reason := _find_failure_reason(pending):
        _finish_send(pending, failure_reason)
        return True
    try:
        _submit_message(gateway, pending)
    except RetryableSendError as error:
        _postpone_send(pending, error.retry_after_seconds)
        return False
    except PermanentSendError as error:
        logger.warning("The carrier refused message %s: %s", pending.message_id, error)
        _finish_send(pending, error.reason.value)
    except UnconfirmedSendError as error:
        logger.warning("The carrier did not confirm message %s: %s", pending.message_id, error)
        _finish_send(pending, MessageFailureReason.UNCONFIRMED)
    else:
        _finish_send(pending)
    return True


def _find_failure_reason(pending: PendingSend) -> str | None:
    if pending.is_submitting:
        return MessageFailureReason.UNCONFIRMED
    if restriction := get_thread_details(pending.message.thread).send_restriction:
        return restriction.value
    if timezone.now() - pending.created_at > SEND_TIMEOUT:
        return MessageFailureReason.CARRIER_UNAVAILABLE
    return None


def _submit_message(gateway: MessagingGateway, pending: PendingSend) -> None:
    stored_parts = MessagePart.objects.filter(message=pending.message)
    accepted_addresses = tuple(stored_parts.values_list("to_address", flat=True))
    outbound = _build_outbound(pending, accepted_addresses)
    PendingSend.objects.filter(id=pending.id).update(is_submitting=True)
    parts = gateway.send_mms(outbound) if isinstance(outbound, OutboundMms) else gateway.send_sms(outbound)
    for part_index, part in enumerate(parts, start=len(accepted_addresses)):
        MessagePart.objects.bulk_create(
            MessagePart(
                message=pending.message,
                part_index=part_index,
                provider_id=part.provider_id,
                to_address=address,
            )
            for address in part.to_addresses
        )


def _build_outbound(pending: PendingSend, accepted_addresses: tuple[str, ...]) -> OutboundSms | OutboundMms:
    """`accepted_addresses` has the recipient of each stored part."""
    message, thread = pending.message, pending.message.thread
    # A user's retry increments the version, and automatic retries do not.
    key = f"{message.id.hex}-{message.version}"
    from_e164, recipients = thread.number.e164, tuple(thread.counterpart_e164s)
    if pending.is_mms:
        attachments = _read_attachments(message)
        return OutboundMms(key, from_e164, recipients, message.body, attachments, accepted_addresses)
    return OutboundSms(key, from_e164, recipients[0], message.body, len(accepted_addresses))


def _read_attachments(message: Message) -> tuple[Attachment, ...]:
    keys = [descriptor["key"] for descriptor in message.media]
    media_by_key = Media.objects.in_bulk(keys)
    attachments = []
    for key in keys:
        try:
            media = media_by_key[key]
            with media.file.open("rb") as file:
                attachments.append(Attachment(media.mime, file.read(), media.filename))
        except (KeyError, OSError) as error:
            raise PermanentSendError(f"The file of media {key} is missing or unreadable.") from error
    return tuple(attachments)


def _postpone_send(pending: PendingSend, retry_after_seconds: float | None) -> None:
    backoff_seconds = min(2 ** min(pending.attempt_count, 10) / 2, MAX_RETRY_DELAY_SECONDS)
    delay = timedelta(seconds=backoff_seconds if retry_after_seconds is None else retry_after_seconds)
    PendingSend.objects.filter(id=pending.id).update(
        is_submitting=False, attempt_count=pending.attempt_count + 1, next_attempt_at=timezone.now() + delay
    )


@transaction.atomic
def _finish_send(pending: PendingSend, failure_reason: str | None = None) -> None:
    thread = lock_thread(pending.thread_id)
    if failure_reason is None:
        advance_status(thread, pending.message)
    elif pending.is_mms and MessagePart.objects.filter(message=pending.message).exists():
        _store_failed_parts(pending.message, thread.counterpart_e164s, failure_reason)
        advance_status(thread, pending.message)
    else:
        set_message_status(thread, pending.message, MessageStatus.FAILED, failure_reason)
    pending.delete()
    # Wakes both dispatchers, for the thread's next message or the next batch.
    notify_channel(PENDING_SEND_CHANNEL)


def _store_failed_parts(message: Message, recipients: list[str], failure_reason: str) -> None:
    """Record the failure for each of a group's `recipients` that has no accepted submission."""
    accepted_addresses = set(MessagePart.objects.filter(message=message).values_list("to_address", flat=True))
    MessagePart.objects.bulk_create(
        MessagePart(
            message=message,
            part_index=0,
            provider_id="",
            to_address=address,
            status=MessageStatus.FAILED,
            failure_reason=failure_reason,
        )
        for address in recipients
        if address not in accepted_addresses
    )
