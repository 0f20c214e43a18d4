"""Submits picture messages and group texts to the carrier's MMSC."""

import email.policy
import uuid
from collections.abc import Iterator
from email.message import EmailMessage, MIMEPart
from http import HTTPStatus

import httpx

from ringfolk.gateways.messaging import (
    AcceptedPart,
    FailureReason,
    OutboundMms,
    PermanentSendError,
    RetryableSendError,
    UnconfirmedSendError,
)
from ringfolk.gateways.mm7.config import Authentication, GroupMode, Mm7Config
from ringfolk.gateways.mm7.content import build_content
from ringfolk.gateways.mm7.soap import (
    InvalidMm7Error,
    add_element,
    create_operation,
    get_text,
    parse_envelope,
    serialize_envelope,
)

SOAP_CONTENT_ID = "soap@ringfolk"
MESSAGE_CONTENT_ID = "content@ringfolk"

# TS 23.140 defines the codes up to x008, and Sinch adds 2400, 3100 and 3500.
SUCCESS_STATUS_PREFIX = "1"
# Server error, throughput exceeded, and service unavailable. 3001 is permanent: a blocked number at Sinch.
TEMPORARY_STATUS_CODES = {"3000", "3100", "4006"}
# The MMSC's own request to the mobile network timed out, so the recipient may have the message.
UPSTREAM_TIMEOUT_STATUS_CODE = "3500"
TEMPORARY_HTTP_STATUSES = {
    HTTPStatus.REQUEST_TIMEOUT,
    HTTPStatus.TOO_MANY_REQUESTS,
    HTTPStatus.SERVICE_UNAVAILABLE,
}
FAILURE_REASONS_BY_STATUS_CODE = {
    "2002": FailureReason.INVALID_DESTINATION,
    "2003": FailureReason.INVALID_DESTINATION,
    "2004": FailureReason.UNSUPPORTED,
    "2400": FailureReason.TOO_LARGE,
    "3003": FailureReason.UNSUPPORTED,
}


class Mm7Client:
    def __init__(self, config: Mm7Config) -> None:
        self._config = config

    def send_mms(self, message: OutboundMms) -> Iterator[AcceptedPart]:
        if self._config.group_mode == GroupMode.SINGLE:
            if message.pending_addresses:
                yield self._submit_request(message, message.pending_addresses)
            return
        refusals = []
        for address in message.pending_addresses:
            try:
                yield self._submit_request(message, (address,))
            except PermanentSendError as error:
                # One refused recipient must not block the later ones.
                refusals.append(error)
        if refusals:
            raise refusals[0]

    def _submit_request(self, message: OutboundMms, recipients: tuple[str, ...]) -> AcceptedPart:
        # An automatic retry repeats the transaction id, so the carrier can recognize it.
        transaction_id = uuid.uuid5(uuid.NAMESPACE_OID, f"{message.idempotency_key}:{recipients[0]}").hex
        envelope = self._build_submit_envelope(message, recipients, transaction_id)
        response = self._post_request(*build_multipart_body(envelope, message))
        return AcceptedPart(parse_submit_response(response) or transaction_id, recipients)

    def _build_submit_envelope(
        self, message: OutboundMms, recipients: tuple[str, ...], transaction_id: str
    ) -> bytes:
        request = create_operation("SubmitReq", self._config.version)
        sender = add_element(request, "SenderIdentification")
        if self._config.vasp_id:
            add_element(sender, "VASPID", self._config.vasp_id)
        if self._config.vas_id:
            add_element(sender, "VASID", self._config.vas_id)
        add_element(add_element(sender, "SenderAddress"), "Number", self._format_address(message.from_e164))
        to_element = add_element(add_element(request, "Recipients"), "To")
        for address in message.to_addresses:
            tag = "Number" if address.startswith("+") else "ShortCode"
            number = add_element(to_element, tag, self._format_address(address))
            if address not in recipients:
                number.set("displayOnly", "true")
        add_element(request, "DeliveryReport", "true")
        add_element(request, "Content", href=f"cid:{MESSAGE_CONTENT_ID}", allowAdaptations="true")
        return serialize_envelope(transaction_id, request, self._config.version)

    def _format_address(self, address: str) -> str:
        return address if self._config.use_plus_prefix else address.removeprefix("+")

    def _post_request(self, content_type: str, body: bytes) -> httpx.Response:
        config = self._config
        headers = {"Content-Type": content_type, "SOAPAction": '""'}
        if config.authentication == Authentication.BEARER:
            headers["Authorization"] = f"Bearer {config.password}"
        auth = (config.username, config.password) if config.authentication == Authentication.BASIC else None
        try:
            return httpx.post(
                config.url, content=body, headers=headers, auth=auth, timeout=config.timeout_seconds
            )
        except (httpx.ConnectError, httpx.ConnectTimeout) as error:
            raise RetryableSendError(f"No connection to the MMSC: {error!r}") from error
        except httpx.RequestError as error:
            raise UnconfirmedSendError(f"SubmitReq got no response: {error!r}") from error


def build_multipart_body(envelope: bytes, message: OutboundMms) -> tuple[str, bytes]:
    """Return the Content-Type header and the HTTP body: the envelope, then the message's content."""
    soap_part = MIMEPart()
    soap_part.set_content(
        envelope, "text", "xml", cte="binary", cid=f"<{SOAP_CONTENT_ID}>", params={"charset": "utf-8"}
    )

    boundary = uuid.uuid4().hex
    content_type = f'multipart/related; type="text/xml"; start="<{SOAP_CONTENT_ID}>"; boundary="{boundary}"'
    container = EmailMessage()
    container["Content-Type"] = content_type
    container.set_payload([soap_part, build_content(message, MESSAGE_CONTENT_ID)])
    _, _, body = container.as_bytes(policy=email.policy.HTTP.clone(max_line_length=998)).partition(
        b"\r\n\r\n"
    )
    return content_type, body


def parse_submit_response(response: httpx.Response) -> str:
    """Return the carrier's message id, which can be empty, or raise a send error."""
    try:
        operation = parse_envelope(
            response.headers.get("Content-Type", "text/xml"), response.content
        ).operation
    except InvalidMm7Error as error:
        raise classify_http_failure(response, str(error)) from error
    # An error arrives as SubmitRsp, or as RSErrorRsp inside a SOAP fault.
    status_code = get_text(operation, ".//{*}StatusCode")
    if not status_code:
        raise classify_http_failure(response, "The response has no StatusCode")
    if status_code.startswith(SUCCESS_STATUS_PREFIX):
        return get_text(operation, "{*}MessageID")
    description = f"SubmitReq failed with status {status_code}: {get_text(operation, './/{*}StatusText')}"
    if status_code in TEMPORARY_STATUS_CODES or response.status_code == HTTPStatus.TOO_MANY_REQUESTS:
        raise RetryableSendError(description, retry_after_seconds=get_retry_after_seconds(response))
    if status_code == UPSTREAM_TIMEOUT_STATUS_CODE:
        raise UnconfirmedSendError(description)
    reason = FAILURE_REASONS_BY_STATUS_CODE.get(status_code, FailureReason.REJECTED)
    raise PermanentSendError(description, reason=reason)


def classify_http_failure(response: httpx.Response, detail: str) -> Exception:
    description = f"SubmitReq got HTTP {response.status_code} without an MM7 status. {detail}"
    if response.status_code in TEMPORARY_HTTP_STATUSES:
        return RetryableSendError(description, retry_after_seconds=get_retry_after_seconds(response))
    # A proxy's 502 or 504, like an unreadable 200, does not say whether the MMSC took the message.
    if response.is_success or response.is_server_error:
        return UnconfirmedSendError(description)
    if response.status_code == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
        return PermanentSendError(description, reason=FailureReason.TOO_LARGE)
    return PermanentSendError(description)


def get_retry_after_seconds(response: httpx.Response) -> float | None:
    value = response.headers.get("Retry-After", "")
    return float(value) if value.isdecimal() else None
