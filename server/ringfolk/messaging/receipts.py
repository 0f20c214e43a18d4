"""Derives a message's status from the receipts of its parts."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import timedelta

from django.db import transaction
from django.db.models import Exists, OuterRef
from django.utils import timezone

from ringfolk.gateways.messaging import DeliveryReceipt, ReceiptStatus
from ringfolk.messaging.models import Message, MessagePart, MessageStatus, PendingReceipt
from ringfolk.messaging.store import set_message_status
from ringfolk.threads.models import Thread
from ringfolk.threads.selectors import lock_thread

UNMATCHED_RECEIPT_LIFETIME = timedelta(minutes=10)
# A receipt can only increase this rank. Delivered outranks failed: it prevents a needless retry.
STATUS_RANKS: dict[str, int] = {MessageStatus.SENT: 1, MessageStatus.FAILED: 2, MessageStatus.DELIVERED: 3}


@transaction.atomic
def receive_receipt(receipt: DeliveryReceipt) -> None:
    is_delivered = receipt.status == ReceiptStatus.DELIVERED
    pending_receipt = PendingReceipt(
        provider_id=receipt.provider_id.replace("\0", ""),
        to_address=receipt.to_address.replace("\0", "") if receipt.to_address else None,
        status=MessageStatus.DELIVERED if is_delivered else MessageStatus.FAILED,
        failure_reason=None if is_delivered else receipt.failure_reason.value,
    )
    if not _apply_receipt(pending_receipt):
        pending_receipt.save()


def apply_pending_receipts() -> None:
    """Apply the receipts whose part has been stored since they arrived, and drop expired ones."""
    has_part = Exists(MessagePart.objects.filter(provider_id=OuterRef("provider_id")))
    for receipt in PendingReceipt.objects.filter(has_part).order_by("id"):
        with transaction.atomic():
            _apply_receipt(receipt)
            receipt.delete()
    PendingReceipt.objects.filter(created_at__lt=timezone.now() - UNMATCHED_RECEIPT_LIFETIME).delete()


def advance_status(locked_thread: Thread, message: Message) -> None:
    """Move a completely submitted message forward to the status of its parts."""
    parts = list(MessagePart.objects.filter(message=message).order_by("id"))
    status = _combine_part_statuses(parts)
    if STATUS_RANKS[status] > STATUS_RANKS.get(message.status, 0):
        reasons = (part.failure_reason for part in parts if part.status == MessageStatus.FAILED)
        failure_reason = next(reasons) if status == MessageStatus.FAILED else None
        message.provider_id = parts[0].provider_id
        set_message_status(locked_thread, message, status, failure_reason)


def _apply_receipt(receipt: PendingReceipt) -> bool:
    """Return False if no part has the receipt's provider id."""
    # Carriers reuse ids after a while, so the latest part is the one meant.
    parts = MessagePart.objects.filter(provider_id=receipt.provider_id)
    owner = parts.order_by("-id").values_list("message_id", "message__thread_id").first()
    if owner is None:
        return False
    message_id, thread_id = owner
    thread = lock_thread(thread_id)
    for part in _select_recipient_parts(list(parts.filter(message_id=message_id)), receipt.to_address):
        if STATUS_RANKS[receipt.status] > STATUS_RANKS[part.status]:
            part.status, part.failure_reason = receipt.status, receipt.failure_reason
            part.save(update_fields=["status", "failure_reason"])
    message = Message.objects.get(id=message_id)
    # provider_id is set once every part is submitted. Until then, the stored parts are not the whole.
    if message.provider_id is not None:
        advance_status(thread, message)
    return True


def _select_recipient_parts(parts: list[MessagePart], to_address: str | None) -> list[MessagePart]:
    """A carrier can write the recipient without "+" or the country code."""
    if to_address is None or len(parts) == 1:
        return parts
    return [part for part in parts if part.to_address.endswith(to_address.lstrip("+0"))]


def _combine_part_statuses(parts: Sequence[MessagePart]) -> MessageStatus:
    """A group message fails only if it reached no recipient, because a retry goes to every recipient."""
    statuses_by_recipient: dict[str, set[str]] = defaultdict(set)
    for part in parts:
        statuses_by_recipient[part.to_address].add(part.status)
    remaining = [
        statuses for statuses in statuses_by_recipient.values() if MessageStatus.FAILED not in statuses
    ]
    if not remaining:
        return MessageStatus.FAILED
    is_delivered = all(statuses == {MessageStatus.DELIVERED} for statuses in remaining)
    return MessageStatus.DELIVERED if is_delivered else MessageStatus.SENT
