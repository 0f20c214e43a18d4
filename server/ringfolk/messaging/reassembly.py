"""Joins the segments of multipart texts, which arrive in any order, repeatedly, or never."""

from base64 import b64decode, b64encode
from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from ringfolk.gateways.messaging import InboundMessage, InboundSegment
from ringfolk.messaging.inbound import clean_identifier, receive_message
from ringfolk.messaging.locks import acquire_transaction_lock
from ringfolk.messaging.models import MultipartText

# The time after the latest segment at which an incomplete text is published.
REASSEMBLY_TIMEOUT = timedelta(minutes=2)
# How long a published text's segments are recognized as repeats.
REPEAT_WINDOW = timedelta(minutes=5)
MISSING_SEGMENT_MARKER = " […] "
REASSEMBLY_LOCK = "reassembly"


@transaction.atomic
def receive_segment(segment: InboundSegment) -> None:
    acquire_transaction_lock(REASSEMBLY_LOCK)
    key = {
        "from_address": clean_identifier(segment.from_address),
        "to_address": clean_identifier(segment.to_address),
        "reference": segment.reference,
        "segment_count": segment.segment_count,
    }
    number, content = str(segment.segment_number), _encode_text(segment.text)
    text = MultipartText.objects.filter(**key).first()
    if text is not None and text.segments.get(number) == content:
        if text.is_published:
            text.repeated_segments[number] = content
            text.save(update_fields=["repeated_segments"])
        return
    leading_segments = {}
    if text is not None and (text.is_published or number in text.segments):
        # The segment is late, or the sender has reused the reference for another text.
        leading_segments = _select_repeated_segments_before(text, segment.segment_number)
        _close_text(text)
        text = None
    text = text or MultipartText(**key, segments=leading_segments, received_at=segment.received_at)
    text.segments[number] = content
    text.deadline_at = timezone.now() + REASSEMBLY_TIMEOUT
    if all(str(index) in text.segments for index in range(1, text.segment_count + 1)):
        _publish_text(text)
    text.save()


def publish_expired_texts() -> None:
    """Publish incomplete texts whose deadline has passed, and delete published ones."""
    expired_texts = MultipartText.objects.filter(deadline_at__lte=timezone.now())
    for text_id in expired_texts.order_by("received_at").values_list("id", flat=True):
        with transaction.atomic():
            acquire_transaction_lock(REASSEMBLY_LOCK)
            if text := expired_texts.filter(id=text_id).first():
                _close_text(text)


def _select_repeated_segments_before(text: MultipartText, segment_number: int) -> dict[str, str]:
    """Texts from one template share a prefix, so a new text's first segments look like repeats."""
    return {
        number: content for number, content in text.repeated_segments.items() if int(number) < segment_number
    }


def _close_text(text: MultipartText) -> None:
    if not text.is_published:
        _publish_text(text)
    text.delete()


def _publish_text(text: MultipartText) -> None:
    receive_message(
        InboundMessage(
            from_address=text.from_address,
            to_addresses=(text.to_address,),
            body=_join_segments(text),
            received_at=text.received_at,
        )
    )
    text.is_published, text.deadline_at = True, timezone.now() + REPEAT_WINDOW


def _join_segments(text: MultipartText) -> str:
    pieces: list[str] = []
    for number in sorted({*range(1, text.segment_count + 1), *map(int, text.segments)}):
        if str(number) in text.segments:
            pieces.append(_decode_text(text.segments[str(number)]))
        elif pieces[-1:] != [MISSING_SEGMENT_MARKER]:
            pieces.append(MISSING_SEGMENT_MARKER)
    return "".join(pieces)


def _encode_text(text: str) -> str:
    return b64encode(text.encode("utf-16-le", "surrogatepass")).decode()


def _decode_text(content: str) -> str:
    return b64decode(content).decode("utf-16-le", "surrogatepass")
