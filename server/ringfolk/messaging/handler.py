from collections.abc import Iterator
from contextlib import contextmanager

from django.db import connection

from ringfolk.gateways.messaging import DeliveryReceipt, InboundMessage, InboundSegment
from ringfolk.messaging.inbound import receive_message
from ringfolk.messaging.reassembly import receive_segment
from ringfolk.messaging.receipts import receive_receipt


class DatabaseInboundHandler:
    """The `InboundHandler` that every gateway delivers to."""

    def handle_message(self, message: InboundMessage) -> None:
        with _borrow_connection():
            receive_message(message)

    def handle_segment(self, segment: InboundSegment) -> None:
        with _borrow_connection():
            receive_segment(segment)

    def handle_receipt(self, receipt: DeliveryReceipt) -> None:
        with _borrow_connection():
            receive_receipt(receipt)


@contextmanager
def _borrow_connection() -> Iterator[None]:
    """Return the connection to the pool: a gateway's thread has no request cycle that would."""
    try:
        yield
    finally:
        if not connection.in_atomic_block:
            connection.close()
