from django.db.models import Prefetch
from django.http import HttpResponse
from django.shortcuts import get_object_or_404
from django.utils import timezone
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response

from dev.carrier.models import AcceptedAttachment, AcceptedMessage
from dev.carrier.serializers import (
    AcceptedMessageQuerySerializer,
    AcceptedMessageSerializer,
    InboundMessageSerializer,
    ReceiptSerializer,
)
from ringfolk.core.errors import NotFoundError
from ringfolk.core.json import JsonParser
from ringfolk.core.phone_numbers import normalize_inbound_address
from ringfolk.core.serializers import parse_body, parse_query
from ringfolk.core.views import PublicView
from ringfolk.gateways.messaging import (
    Attachment,
    DeliveryReceipt,
    FailureReason,
    InboundMessage,
    ReceiptStatus,
)
from ringfolk.media.streaming import SECURITY_HEADERS
from ringfolk.messaging.inbound import receive_message
from ringfolk.messaging.receipts import receive_receipt

SIMULATOR_COUNTRY = "US"
MAX_LISTED_MESSAGES = 5000


class MessagesView(PublicView):
    parser_classes = [JsonParser, MultiPartParser]

    def get(self, request: Request) -> Response:
        """List the latest accepted messages, in the order of their acceptance."""
        query = parse_query(AcceptedMessageQuerySerializer, request)
        attachments = Prefetch("attachments", AcceptedAttachment.objects.defer("content"))
        messages = AcceptedMessage.objects.prefetch_related(attachments).order_by("-id")
        if "to" in query:
            messages = messages.filter(
                to_addresses__contains=[normalize_inbound_address(query["to"], SIMULATOR_COUNTRY)]
            )
        latest_messages = list(messages[:MAX_LISTED_MESSAGES])
        return Response({"results": AcceptedMessageSerializer(latest_messages[::-1], many=True).data})

    def post(self, request: Request) -> Response:
        body = parse_body(InboundMessageSerializer, request)
        inbound = InboundMessage(
            from_address=body["from_"],
            to_addresses=tuple(body["to"]),
            body=body["body"],
            received_at=body.get("received_at", timezone.now()),
            provider_id=body.get("provider_id"),
            attachments=tuple(Attachment(file.content_type, file.read(), file.name) for file in body["file"]),
        )
        messages = receive_message(inbound)
        if not messages:
            raise NotFoundError("not_found", f"No active business number is among to={body['to']}.")
        return Response({"id": messages[0].id, "threadId": messages[0].thread_id}, status=201)


class ReceiptsView(PublicView):
    def post(self, request: Request) -> Response:
        body = parse_body(ReceiptSerializer, request)
        # Like a real gateway, the fake passes on only final statuses.
        if body["status"] != "sent":
            status, reason = ReceiptStatus(body["status"]), FailureReason(body["reason"])
            receive_receipt(DeliveryReceipt(body["provider_id"], status, reason, body.get("to")))
        return Response(status=204)


class AttachmentView(PublicView):
    def get(self, request: Request, attachment_id: int) -> HttpResponse:
        attachment = get_object_or_404(AcceptedAttachment, id=attachment_id)
        return HttpResponse(attachment.content, content_type=attachment.mime, headers=SECURITY_HEADERS)
