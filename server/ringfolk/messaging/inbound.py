"""Stores inbound messages. No limit applies and no sender is refused."""

import logging
import mimetypes
import re
from collections.abc import Sequence
from pathlib import PurePath

from django.core.files.base import ContentFile
from django.db import transaction
from django.db.models.functions import Right

from ringfolk.core.compiled_queries import CompiledQuery, Parameter
from ringfolk.core.phone_numbers import normalize_inbound_address
from ringfolk.gateways.messaging import Attachment, InboundMessage
from ringfolk.media.models import MediaKind
from ringfolk.media.serializers import MediaDescriptor, describe_media
from ringfolk.media.services import store_media
from ringfolk.messaging.locks import acquire_transaction_lock
from ringfolk.messaging.models import Message, MessageStatus
from ringfolk.messaging.store import build_message_snippet, insert_message
from ringfolk.notifications.services import NotificationKind, send_notification
from ringfolk.numbers.models import NumberStatus, PhoneNumber
from ringfolk.numbers.selectors import list_active_numbers
from ringfolk.threads.counterparts import Counterpart
from ringfolk.threads.models import Direction, Thread, ThreadState
from ringfolk.threads.restrictions import apply_consent_keyword
from ringfolk.threads.selectors import find_thread, is_blocked
from ringfolk.threads.services import ThreadChange, UnreadChange, create_withheld_thread, get_or_create_thread
from ringfolk.threads.snippets import shorten_text

logger = logging.getLogger(__name__)

# Identifiers are B-tree keys. No protocol permits an address or id of this length.
MAX_IDENTIFIER_LENGTH = 256
# Every written format of a phone number ends with the same digits.
COMPARED_SUFFIX_LENGTH = 6

E164S_BY_SUFFIX_QUERY = CompiledQuery(
    PhoneNumber.objects.alias(suffix=Right("e164", COMPARED_SUFFIX_LENGTH))
    .filter(suffix__any=Parameter("suffixes"), status=NumberStatus.ACTIVE)
    .values_list("e164")
)
DUPLICATE_QUERY = CompiledQuery(
    Message.objects.filter(
        direction=Direction.INBOUND, number_id=Parameter("number_id"), provider_id=Parameter("provider_id")
    )
)


def clean_text(text: str) -> str:
    """Remove what PostgreSQL cannot store: U+0000, and surrogates that form no pair."""
    return text.replace("\0", "").encode("utf-16-le", "surrogatepass").decode("utf-16-le", "replace")


def clean_identifier(text: str) -> str:
    return clean_text(text).strip()[:MAX_IDENTIFIER_LENGTH]


@transaction.atomic
def receive_message(inbound: InboundMessage) -> list[Message]:
    """Store a copy for each business number among the recipients. Return the copies, new or not."""
    recipients = [clean_identifier(address) for address in inbound.to_addresses]
    destinations = [address for address in recipients if address not in inbound.display_only_addresses]
    numbers = _find_recipient_numbers(destinations) or _find_recipient_numbers(recipients)
    if not numbers:
        logger.warning("No active number is among the recipients %s of an inbound message.", recipients)
    return [_receive_on_number(number, inbound, recipients) for number in numbers]


def _find_recipient_numbers(recipients: Sequence[str]) -> list[PhoneNumber]:
    """A national format has a meaning only in a country, so each candidate's own country decides."""
    e164s, suffixes = [], []
    for address in recipients:
        digits = re.sub(r"[^0-9]", "", address)
        e164s.append(f"+{digits}")
        if not address.startswith("+") and len(digits) >= COMPARED_SUFFIX_LENGTH:
            suffixes.append(digits[-COMPARED_SUFFIX_LENGTH:])
    if suffixes:
        e164s += [e164 for (e164,) in E164S_BY_SUFFIX_QUERY.fetch_rows(suffixes=suffixes)]
    return [
        number
        for number in sorted(list_active_numbers(e164s), key=lambda number: number.id)
        if any(_is_address_of(number, address) for address in recipients)
    ]


def _is_address_of(number: PhoneNumber, address: str) -> bool:
    return (
        address == number.e164 or normalize_inbound_address(address, number.workspace.country) == number.e164
    )


def _receive_on_number(number: PhoneNumber, inbound: InboundMessage, recipients: Sequence[str]) -> Message:
    country = number.workspace.country
    sender = normalize_inbound_address(clean_identifier(inbound.from_address), country)
    provider_id = clean_identifier(inbound.provider_id or "") or None
    if duplicate := _find_duplicate(number, provider_id):
        return duplicate
    body = clean_text(inbound.body)
    other_recipients = (address for address in recipients if not _is_address_of(number, address))
    participants = {sender, *(normalize_inbound_address(address, country) for address in other_recipients)}
    apply_consent_keyword(number.workspace_id, sender, body, inbound.received_at)
    change = ThreadChange(_lock_inbound_thread(number, participants, sender))
    # The sender is not a counterpart if it is withheld or is the business number itself.
    author = change.details.find_counterpart(sender)
    is_sender_blocked = author.is_blocked if author else is_blocked(number.workspace_id, sender)
    message = Message(
        direction=Direction.INBOUND,
        status=MessageStatus.RECEIVED,
        from_address=sender or None,
        provider_id=provider_id,
        body=body,
        media=[_store_attachment(number, attachment) for attachment in inbound.attachments],
        is_blocked=is_sender_blocked,
        created_at=inbound.received_at,
    )
    if is_sender_blocked:
        insert_message(change, message, reopen=False, unread=UnreadChange.KEEP)
    else:
        insert_message(change, message, reopen=True, unread=UnreadChange.MARK)
        _notify_members(change, message, author, country)
    return message


def _find_duplicate(number: PhoneNumber, provider_id: str | None) -> Message | None:
    if provider_id is None:
        return None
    # A concurrent delivery of the same message waits here, and then finds the committed row.
    acquire_transaction_lock(f"inbound:{number.id}:{provider_id}")
    return DUPLICATE_QUERY.fetch_first(number_id=number.id, provider_id=provider_id)


def _lock_inbound_thread(number: PhoneNumber, participants: set[str], sender: str) -> Thread:
    addresses = participants - {number.e164, ""}
    if not addresses:
        return create_withheld_thread(number)
    if thread := find_thread(number, addresses, lock=True):
        return thread
    initial_state = ThreadState.DONE if is_blocked(number.workspace_id, sender) else ThreadState.OPEN
    return get_or_create_thread(number, addresses, initial_state=initial_state, lock=True)


def _store_attachment(number: PhoneNumber, attachment: Attachment) -> MediaDescriptor:
    media = store_media(
        ContentFile(attachment.content),
        workspace_id=number.workspace_id,
        number_id=number.id,
        kind=MediaKind.ATTACHMENT,
        mime=attachment.mime,
        filename=_build_filename(attachment),
    )
    return describe_media(media)


def _build_filename(attachment: Attachment) -> str:
    """Add a missing extension, from which iOS chooses the apps that can open the file."""
    if PurePath(attachment.filename).suffix:
        return attachment.filename
    return (attachment.filename or "attachment") + (mimetypes.guess_extension(attachment.mime) or "")


def _notify_members(change: ThreadChange, message: Message, author: Counterpart | None, country: str) -> None:
    send_notification(
        change.audience_ids,
        kind=NotificationKind.MESSAGE,
        title=author.format_name(country) if author else change.details.format_title(country),
        body=shorten_text(message.body) or _describe_attachments(message),
        thread_id=change.thread.id,
    )


def _describe_attachments(message: Message) -> str:
    snippet = build_message_snippet(message)
    if snippet.media_count == 0:
        return "Empty message"
    noun = "picture" if snippet.image_count == snippet.media_count else "attachment"
    return f"{snippet.media_count} {noun}{'' if snippet.media_count == 1 else 's'}"
