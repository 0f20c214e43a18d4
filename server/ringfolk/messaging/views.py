from uuid import UUID

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.utils.module_loading import import_string
from django.views.decorators.http import require_POST
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringfolk.accounts.permissions import get_user
from ringfolk.core.serializers import parse_body
from ringfolk.gateways.messaging import CarrierRequest, MessagingGateway
from ringfolk.messaging.handler import DatabaseInboundHandler
from ringfolk.messaging.outbound import MessageDraft, retry_message, send_addressed_message, send_message
from ringfolk.messaging.serializers import (
    MessageSerializer,
    SendAddressedMessageSerializer,
    SendMessageSerializer,
)

SEND_RESPONSES = {200: MessageSerializer, 201: MessageSerializer}


class ThreadMessagesView(APIView):
    @extend_schema(operation_id="sendMessage", request=SendMessageSerializer, responses=SEND_RESPONSES)
    def post(self, request: Request, thread_id: UUID) -> Response:
        """Queue a message. A repeated `clientId` gives 200. A `sendRestriction` gives 409 with that code."""
        draft = MessageDraft(**parse_body(SendMessageSerializer, request))
        message, is_new = send_message(get_user(request), thread_id, draft)
        return Response(MessageSerializer(message).data, status=201 if is_new else 200)


class MessagesView(APIView):
    @extend_schema(
        operation_id="sendAddressedMessage", request=SendAddressedMessageSerializer, responses=SEND_RESPONSES
    )
    def post(self, request: Request) -> Response:
        """Queue a message by number and counterparts, and create its thread if there is none."""
        body = parse_body(SendAddressedMessageSerializer, request)
        number_id, addresses = body.pop("number_id"), body.pop("counterpart_e164s")
        message, is_new = send_addressed_message(
            get_user(request), number_id, addresses, MessageDraft(**body)
        )
        return Response(MessageSerializer(message).data, status=201 if is_new else 200)


class MessageRetryView(APIView):
    @extend_schema(operation_id="retryMessage", request=None, responses=MessageSerializer)
    def post(self, request: Request, message_id: UUID) -> Response:
        """Queue a failed message again, or a group message for its `failedAddresses`."""
        return Response(MessageSerializer(retry_message(get_user(request), message_id)).data)


@require_POST
def receive_carrier_request(request: HttpRequest) -> HttpResponse:
    """Pass an MM7 request to the gateway, which authenticates it. The protocol is SOAP, not the JSON API."""
    carrier_request = CarrierRequest(
        headers={name.lower(): value for name, value in request.headers.items()}, body=request.body
    )
    gateway: MessagingGateway = import_string(settings.MESSAGING_GATEWAY)()
    response = gateway.handle_http_request(carrier_request, DatabaseInboundHandler())
    return HttpResponse(
        response.body,
        status=response.status_code,
        content_type=response.content_type,
        headers=dict(response.headers),
    )
