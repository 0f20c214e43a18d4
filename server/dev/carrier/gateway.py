import threading
from collections.abc import Iterator, Sequence
from uuid import uuid4

from django.db import transaction

from dev.carrier.models import AcceptedAttachment, AcceptedMessage
from ringfolk.gateways.messaging import (
    AcceptedPart,
    Attachment,
    CarrierRequest,
    CarrierResponse,
    InboundHandler,
    OutboundMms,
    OutboundSms,
)


class FakeMessagingGateway:
    """Accepts every message as one part. Inbound traffic comes from the simulator's routes."""

    def send_sms(self, message: OutboundSms) -> Iterator[AcceptedPart]:
        if message.accepted_part_count == 0:
            yield _accept_message(message, (message.to_address,), ())

    def send_mms(self, message: OutboundMms) -> Iterator[AcceptedPart]:
        if message.pending_addresses:
            yield _accept_message(message, message.pending_addresses, message.attachments)

    def run_connection(self, handler: InboundHandler, stop_event: threading.Event) -> None:
        stop_event.wait()

    def handle_http_request(self, request: CarrierRequest, handler: InboundHandler) -> CarrierResponse:
        return CarrierResponse(
            404, b"The fake carrier receives messages at POST /dev/messages.", "text/plain"
        )


@transaction.atomic
def _accept_message(
    message: OutboundSms | OutboundMms, to_addresses: tuple[str, ...], attachments: Sequence[Attachment]
) -> AcceptedPart:
    accepted = AcceptedMessage.objects.create(
        provider_id=f"fake-{uuid4().hex}",
        from_e164=message.from_e164,
        to_addresses=list(to_addresses),
        body=message.body,
    )
    AcceptedAttachment.objects.bulk_create(
        AcceptedAttachment(message=accepted, mime=attachment.mime, content=attachment.content)
        for attachment in attachments
    )
    return AcceptedPart(accepted.provider_id, to_addresses)
