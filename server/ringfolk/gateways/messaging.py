"""The interface between Ringfolk and a carrier of texts and picture messages.

A gateway only translates. Ordering, retries, deduplication and the reassembly of multipart texts
belong to `ringfolk.messaging`, which keeps that state in PostgreSQL.
"""

import threading
from collections.abc import Iterator, Mapping
from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum
from typing import Protocol


class FailureReason(StrEnum):
    """Why a carrier did not deliver a message. The app maps each value to the user's words."""

    INVALID_DESTINATION = "invalid_destination"
    UNREACHABLE = "unreachable"
    EXPIRED = "expired"
    TOO_LARGE = "too_large"
    UNSUPPORTED = "unsupported"
    REJECTED = "rejected"


class RetryableSendError(Exception):
    """The carrier did not accept the current part, but can later: no connection, or throttling."""

    def __init__(self, message: str, *, retry_after_seconds: float | None = None) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class PermanentSendError(Exception):
    """The carrier refused the submission and would refuse it again."""

    def __init__(self, message: str, *, reason: FailureReason = FailureReason.REJECTED) -> None:
        super().__init__(message)
        self.reason = reason


class UnconfirmedSendError(Exception):
    """The current part was transmitted but no response arrived, so a retry could repeat it."""


@dataclass(frozen=True)
class Attachment:
    mime: str
    content: bytes = field(repr=False)
    filename: str = ""


@dataclass(frozen=True)
class OutboundSms:
    """A text to one recipient, which is an E.164 number or a short code."""

    # Constant across automatic retries and restarts; a user's retry gets a new key. A gateway
    # derives its concatenation reference or transaction id from it.
    idempotency_key: str
    from_e164: str
    to_address: str
    body: str = field(repr=False)
    # The leading parts that the carrier accepted in an earlier attempt. The gateway skips them.
    accepted_part_count: int = 0


@dataclass(frozen=True)
class OutboundMms:
    """A message with attachments, several recipients, or both. See `OutboundSms`."""

    idempotency_key: str
    from_e164: str
    to_addresses: tuple[str, ...]
    body: str = field(repr=False)
    attachments: tuple[Attachment, ...] = ()
    # The members of `to_addresses` that an earlier attempt covered. They are listed, but get no copy.
    accepted_addresses: tuple[str, ...] = ()

    @property
    def pending_addresses(self) -> tuple[str, ...]:
        return tuple(address for address in self.to_addresses if address not in self.accepted_addresses)


@dataclass(frozen=True)
class AcceptedPart:
    """One submission that the carrier accepted: an SMS segment, or an MMS to some recipients."""

    provider_id: str
    to_addresses: tuple[str, ...]


@dataclass(frozen=True)
class InboundMessage:
    """A complete message. Addresses are as the carrier wrote them, with "+" if international."""

    from_address: str
    # Every recipient, including the other participants of a group.
    to_addresses: tuple[str, ...]
    body: str = field(repr=False)
    received_at: datetime
    # None where the protocol has no id. Such a message cannot be deduplicated.
    provider_id: str | None = None
    attachments: tuple[Attachment, ...] = ()
    # The members of `to_addresses` that get their own copy from the carrier, with another provider id.
    display_only_addresses: tuple[str, ...] = ()


@dataclass(frozen=True)
class InboundSegment:
    """One segment of a multipart text. Segments can arrive in any order and more than once."""

    from_address: str
    to_address: str
    reference: int
    # From 1 to segment_count.
    segment_number: int
    segment_count: int
    # Decode UTF-16 with errors="surrogatepass": reassembly joins a pair that the sender split.
    text: str = field(repr=False)
    received_at: datetime


class ReceiptStatus(StrEnum):
    DELIVERED = "delivered"
    FAILED = "failed"


@dataclass(frozen=True)
class DeliveryReceipt:
    """The final status of an `AcceptedPart`. It can arrive before the send call has returned."""

    provider_id: str
    status: ReceiptStatus
    failure_reason: FailureReason = FailureReason.REJECTED
    # The recipient that the receipt is about; None means every recipient of the part.
    to_address: str | None = None


class InboundHandler(Protocol):
    """Stores inbound traffic. Each method is thread-safe and returns only after the commit.

    A gateway acknowledges to the carrier after the method returns. If the method raises, the
    gateway reports a temporary failure, so that the carrier delivers again.
    """

    def handle_message(self, message: InboundMessage) -> None: ...

    def handle_segment(self, segment: InboundSegment) -> None: ...

    def handle_receipt(self, receipt: DeliveryReceipt) -> None: ...


@dataclass(frozen=True)
class CarrierRequest:
    """An HTTP request that a carrier sent to `POST /api/carrier/mm7`."""

    # Header names are in lower case.
    headers: Mapping[str, str] = field(repr=False)
    body: bytes = field(repr=False)


@dataclass(frozen=True)
class CarrierResponse:
    status_code: int
    body: bytes
    content_type: str
    headers: Mapping[str, str] = field(default_factory=dict)


class MessagingGateway(Protocol):
    def send_sms(self, message: OutboundSms) -> Iterator[AcceptedPart]:
        """Submit the segments in order, and yield each one as soon as the carrier accepts it.

        The caller stores a part before it requests the next, so a retry repeats no stored part.
        Iteration raises `RetryableSendError`, `PermanentSendError` or `UnconfirmedSendError`.
        """

    def send_mms(self, message: OutboundMms) -> Iterator[AcceptedPart]:
        """Submit the message once for all pending recipients or once for each. See `send_sms`."""

    def run_connection(self, handler: InboundHandler, stop_event: threading.Event) -> None:
        """Hold the carrier connection, reconnecting as needed, until `stop_event` is set.

        Runs in `manage.py run_telephony`, beside the threads that call the send methods.
        """

    def handle_http_request(self, request: CarrierRequest, handler: InboundHandler) -> CarrierResponse:
        """Authenticate and parse a carrier's request, and pass its content to `handler`.

        Runs in a web worker, without `run_connection`. Invalid input yields an error response.
        """
