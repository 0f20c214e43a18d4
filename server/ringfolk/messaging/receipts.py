"""Derives a message's status from the receipts of its parts."""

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
STATUS_RANKS: dict[str, int] = {
    MessageStatus.QUEUED: 0,
    MessageStatus.SENT: 1,
    MessageStatus.FAILED: 2,
    MessageStatus.DELIVERED: 3,
}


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
    status = max(_combine_part_statuses(parts), MessageStatus(message.status), key=STATUS_RANKS.__getitem__)
    failed_parts = [part for part in parts if part.status == MessageStatus.FAILED]
    failed_addresses = (
        [] if _has_failed_for_all(parts) else sorted({part.to_address for part in failed_parts})
    )
    if (status, failed_addresses) != (message.status, message.failed_addresses):
        failure_reason = failed_parts[0].failure_reason if failed_parts else None
        message.provider_id = _select_provider_id(parts)
        set_message_status(locked_thread, message, status, failure_reason, failed_addresses)


def _select_provider_id(parts: Sequence[MessagePart]) -> str:
    """Return the id of the first segment, or of a group's latest accepted submission."""
    accepted_parts = [part for part in parts if part.provider_id]
    is_group = len({part.to_address for part in parts}) > 1
    return accepted_parts[-1 if is_group else 0].provider_id


def _apply_receipt(receipt: PendingReceipt) -> bool:
    """Return False if no part has the receipt's provider id."""
    # Carriers reuse ids after a while, so the receipt refers to the latest part.
    parts = MessagePart.objects.filter(provider_id=receipt.provider_id)
    owner = parts.order_by("-id").values_list("message_id", "message__thread_id").first()
    if owner is None:
        return False
    message_id, thread_id = owner
    thread = lock_thread(thread_id)
    message_parts = list(parts.filter(message_id=message_id))
    for part in _select_recipient_parts(message_parts, thread.counterpart_e164s, receipt.to_address):
        if STATUS_RANKS[receipt.status] > STATUS_RANKS[part.status]:
            part.status, part.failure_reason = receipt.status, receipt.failure_reason
            part.save(update_fields=["status", "failure_reason"])
    message = Message.objects.get(id=message_id)
    # provider_id is set once every part is submitted. Until then, the stored parts are not the whole.
    if message.provider_id is not None:
        advance_status(thread, message)
    return True


def _select_recipient_parts(
    parts: list[MessagePart], recipients: Sequence[str], to_address: str | None
) -> list[MessagePart]:
    """Return no part if `to_address` is one of `recipients` whose part a retry has deleted."""
    if to_address is None:
        return parts
    # A carrier can write the recipient without "+" or the country code.
    matching_recipients = {address for address in recipients if address.endswith(to_address.lstrip("+0"))}
    if not matching_recipients and len(parts) == 1:
        return parts
    return [part for part in parts if part.to_address in matching_recipients]


def _combine_part_statuses(parts: Sequence[MessagePart]) -> MessageStatus:
    if all(part.status == MessageStatus.DELIVERED for part in parts):
        return MessageStatus.DELIVERED
    return MessageStatus.FAILED if _has_failed_for_all(parts) else MessageStatus.SENT


def _has_failed_for_all(parts: Sequence[MessagePart]) -> bool:
    failed_addresses = {part.to_address for part in parts if part.status == MessageStatus.FAILED}
    return all(part.to_address in failed_addresses for part in parts)
