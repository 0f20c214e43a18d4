"""Handles the requests that the carrier's MMSC sends: messages and delivery reports."""

import base64
import hashlib
import hmac
import logging
from datetime import UTC, datetime
from email.message import Message
from http import HTTPStatus
from xml.etree.ElementTree import Element

from ringfolk.gateways.messaging import (
    Attachment,
    CarrierRequest,
    CarrierResponse,
    DeliveryReceipt,
    FailureReason,
    InboundHandler,
    InboundMessage,
    ReceiptStatus,
)
from ringfolk.gateways.mm7.config import Mm7Config
from ringfolk.gateways.mm7.soap import (
    SMIL_MIME,
    XML_CONTENT_TYPE,
    Envelope,
    InvalidMm7Error,
    StatusCode,
    create_fault,
    create_status_response,
    get_part_content,
    get_text,
    has_byte_order_mark,
    parse_envelope,
    serialize_envelope,
)

logger = logging.getLogger(__name__)

RESPONSE_NAMES = {
    "DeliverReq": "DeliverRsp",
    "DeliveryReportReq": "DeliveryReportRsp",
    "ReadReplyReq": "ReadReplyRsp",
}
HTTP_STATUSES = {
    StatusCode.MESSAGE_FORMAT_CORRUPT: HTTPStatus.BAD_REQUEST,
    StatusCode.UNSUPPORTED_OPERATION: HTTPStatus.BAD_REQUEST,
    StatusCode.IMPROPER_IDENTIFICATION: HTTPStatus.UNAUTHORIZED,
    StatusCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}
# Deferred, Forwarded and Indeterminate are not final.
FAILURE_REASONS_BY_STATUS = {
    "expired": FailureReason.EXPIRED,
    "rejected": FailureReason.REJECTED,
    "deliveryconditionnotmet": FailureReason.REJECTED,
    "unreachable": FailureReason.UNREACHABLE,
    "unrecognised": FailureReason.UNSUPPORTED,
    "unrecognized": FailureReason.UNSUPPORTED,
    "notsupported": FailureReason.UNSUPPORTED,
}
# Phones and MMSCs insert these when the sender wrote no subject.
PLACEHOLDER_SUBJECTS = {"nosubject", "no subject", "(no subject)"}
XML_TRUE_VALUES = {"true", "1"}
UTF_16_CHARSETS = {"iso-10646-ucs-2", "ucs-2", "utf-16"}


def handle_mm7_request(
    config: Mm7Config, request: CarrierRequest, handler: InboundHandler
) -> CarrierResponse:
    if not is_authenticated(config, request):
        return build_fault_response(config, "", StatusCode.IMPROPER_IDENTIFICATION, "Invalid credentials")

    transaction_id = ""
    try:
        envelope = parse_envelope(request.headers.get("content-type", "text/xml"), request.body)
        transaction_id = envelope.transaction_id
        if envelope.operation_name not in RESPONSE_NAMES:
            text = f"Unsupported operation {envelope.operation_name}"
            return build_fault_response(config, transaction_id, StatusCode.UNSUPPORTED_OPERATION, text)
        store_request(envelope, handler)
    except InvalidMm7Error as error:
        logger.error("Rejected MM7 request with TransactionID %r: %s", transaction_id, error)
        return build_fault_response(config, transaction_id, StatusCode.MESSAGE_FORMAT_CORRUPT, str(error))
    except Exception:
        logger.exception("Failed to store MM7 request with TransactionID %r", transaction_id)
        return build_fault_response(config, transaction_id, StatusCode.SERVICE_UNAVAILABLE, "Retry later")

    name = RESPONSE_NAMES[envelope.operation_name]
    response = create_status_response(name, StatusCode.SUCCESS, "Success", config.version)
    body = serialize_envelope(transaction_id, response, config.version)
    return CarrierResponse(HTTPStatus.OK, body, XML_CONTENT_TYPE)


def is_authenticated(config: Mm7Config, request: CarrierRequest) -> bool:
    scheme, _, credentials = request.headers.get("authorization", "").partition(" ")
    expected = base64.b64encode(f"{config.inbound_username}:{config.inbound_password}".encode())
    return scheme.lower() == "basic" and hmac.compare_digest(credentials.strip().encode(), expected)


def build_fault_response(
    config: Mm7Config, transaction_id: str, status_code: StatusCode, text: str
) -> CarrierResponse:
    body = serialize_envelope(transaction_id, create_fault(status_code, text, config.version), config.version)
    # Some MMSCs send their credentials only after a challenge.
    needs_challenge = status_code == StatusCode.IMPROPER_IDENTIFICATION
    headers = {"WWW-Authenticate": 'Basic realm="MM7"'} if needs_challenge else {}
    return CarrierResponse(HTTP_STATUSES[status_code], body, XML_CONTENT_TYPE, headers)


def store_request(envelope: Envelope, handler: InboundHandler) -> None:
    if envelope.operation_name == "DeliverReq":
        handler.handle_message(translate_message(envelope))
    elif envelope.operation_name == "DeliveryReportReq" and (receipt := translate_report(envelope.operation)):
        handler.handle_receipt(receipt)


def translate_message(envelope: Envelope) -> InboundMessage:
    operation = envelope.operation
    senders = find_addresses(operation.find("{*}Sender"))
    recipients = find_addresses(operation.find("{*}Recipients"))
    if not senders or not recipients:
        raise InvalidMm7Error("DeliverReq needs an address in both Sender and Recipients")

    subject = get_text(operation, "{*}Subject")
    texts = [] if subject.lower() in PLACEHOLDER_SUBJECTS else [subject]
    attachments = []
    for part in envelope.content_parts:
        if (text := decode_text_part(part)) is not None:
            texts.append(text)
        elif part.get_content_type() != SMIL_MIME:
            filename = part.get_filename() or str(part.get("Content-Location", ""))
            attachments.append(Attachment(part.get_content_type(), get_part_content(part), filename))

    return InboundMessage(
        from_address=senders[0],
        to_addresses=recipients,
        body="\n".join(text for text in texts if text),
        received_at=datetime.now(UTC),
        provider_id=derive_provider_id(envelope, senders[0]),
        attachments=tuple(attachments),
        display_only_addresses=find_display_only_addresses(operation),
    )


def decode_text_part(part: Message) -> str | None:
    """Return None for any part that is not readable text, which is then kept as an attachment."""
    if part.get_content_type() != "text/plain":
        return None
    content, charset = get_part_content(part), part.get_content_charset("utf-8")
    if charset in UTF_16_CHARSETS:
        # RFC 2781: text without a byte order mark is big-endian.
        charset = "utf-16" if has_byte_order_mark(content) else "utf-16-be"
    try:
        return content.decode(charset, errors="replace")
    except (LookupError, ValueError):
        return None


def derive_provider_id(envelope: Envelope, sender: str) -> str | None:
    """Identify a redelivery. The content is included because an MMSC may reuse transaction ids."""
    if not envelope.transaction_id:
        return None
    timestamp = get_text(envelope.operation, "{*}TimeStamp")
    digest = hashlib.sha256(f"{envelope.transaction_id}\n{sender}\n{timestamp}\n".encode())
    for part in envelope.content_parts:
        digest.update(get_part_content(part))
    return f"mm7-{digest.hexdigest()}"


def translate_report(operation: Element) -> DeliveryReceipt | None:
    provider_id = get_text(operation, "{*}MessageID")
    if not provider_id:
        raise InvalidMm7Error("DeliveryReportReq has no MessageID")
    to_address = next(iter(find_addresses(operation.find("{*}Recipient"))), None)
    status = get_text(operation, "{*}MMStatus").lower()
    if status == "retrieved":
        return DeliveryReceipt(provider_id, ReceiptStatus.DELIVERED, to_address=to_address)
    if status in FAILURE_REASONS_BY_STATUS:
        return DeliveryReceipt(
            provider_id, ReceiptStatus.FAILED, FAILURE_REASONS_BY_STATUS[status], to_address
        )
    return None


def find_display_only_addresses(operation: Element) -> tuple[str, ...]:
    elements = operation.findall("{*}Recipients//*[@displayOnly]")
    return tuple(
        address
        for element in elements
        if element.get("displayOnly") in XML_TRUE_VALUES
        for address in find_addresses(element)
    )


def find_addresses(parent: Element | None) -> tuple[str, ...]:
    """Return the addresses at any depth: Number, ShortCode and RFC2822Address, in To, Cc and Bcc."""
    if parent is None:
        return ()
    # TS 23.140 allows the suffix "/TYPE=PLMN" on a phone number.
    addresses = [text.strip().partition("/TYPE=")[0] for text in parent.itertext()]
    return tuple(dict.fromkeys(address for address in addresses if address))
