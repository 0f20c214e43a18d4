"""Reads and writes MM7's SOAP envelopes and the MIME container that carries them."""

import codecs
import email
import email.policy
from dataclasses import dataclass
from email.message import Message
from enum import IntEnum
from xml.etree.ElementTree import Element, ParseError, SubElement, tostring

from defusedxml import ElementTree as SafeElementTree

from ringfolk.gateways.mm7.config import Mm7Version

SOAP_NAMESPACE = "http://schemas.xmlsoap.org/soap/envelope/"
SCHEMA_BASE_URL = "http://www.3gpp.org/ftp/Specs/archive/23_series/23.140/schema"
MM7_NAMESPACES = {
    Mm7Version.RELEASE_5: f"{SCHEMA_BASE_URL}/REL-5-MM7-1-2",
    Mm7Version.RELEASE_6: f"{SCHEMA_BASE_URL}/REL-6-MM7-1-4",
}
XML_CONTENT_TYPE = "text/xml; charset=utf-8"
SMIL_MIME = "application/smil"
CRLF_POLICY = email.policy.compat32.clone(linesep="\r\n")


class StatusCode(IntEnum):
    """The status codes that Ringfolk sends (TS 23.140, section 8.7.8.3)."""

    SUCCESS = 1000
    MESSAGE_FORMAT_CORRUPT = 2007
    IMPROPER_IDENTIFICATION = 4001
    UNSUPPORTED_OPERATION = 4003
    SERVICE_UNAVAILABLE = 4006


class InvalidMm7Error(Exception):
    """The bytes are not an MM7 request or response."""


@dataclass(frozen=True)
class Envelope:
    transaction_id: str
    # The only child of the SOAP body, such as DeliverReq.
    operation: Element
    # The MIME parts that follow the SOAP part, without their containers.
    content_parts: tuple[Message, ...]

    @property
    def operation_name(self) -> str:
        return get_local_name(self.operation)


def parse_envelope(content_type: str, body: bytes) -> Envelope:
    """Parse an HTTP body that is a SOAP document, or multipart/related with one as its root."""
    header = f"Content-Type: {' '.join(content_type.split())}\r\n\r\n".encode(errors="replace")
    try:
        container = email.message_from_bytes(header + body)
        parts = list_leaf_parts(container)
    except RecursionError as error:
        raise InvalidMm7Error("The MIME parts are nested too deeply") from error
    if not parts:
        raise InvalidMm7Error("The body has no MIME part")

    start_id = str(container.get_param("start", "")).strip("<>")
    soap_part = next((part for part in parts if start_id and get_content_id(part) == start_id), parts[0])
    document = parse_xml(get_part_content(soap_part), soap_part.get_content_charset())
    operation = document.find("{*}Body/*")
    if operation is None:
        raise InvalidMm7Error("The SOAP body is missing or empty")
    return Envelope(
        transaction_id=get_text(document, "{*}Header/{*}TransactionID"),
        operation=operation,
        content_parts=tuple(part for part in parts if part is not soap_part),
    )


def list_leaf_parts(part: Message) -> list[Message]:
    # Sinch labels a delivery report as multipart/related, without a boundary or any MIME framing.
    if part.get_content_maintype() != "multipart" or part.get_boundary() is None:
        return [part]
    # A missing closing boundary means a truncated body, which must not be acknowledged.
    if part.defects:
        raise InvalidMm7Error(f"Invalid MIME structure: {type(part.defects[0]).__name__}")
    return [leaf for child in get_child_parts(part) for leaf in list_leaf_parts(child)]


def get_child_parts(part: Message) -> list[Message]:
    return [child for child in part.get_payload() if isinstance(child, Message)]


def parse_xml(document: bytes, charset: str | None) -> Element:
    """A byte order mark overrides `charset`, which overrides the XML declaration (RFC 7303).

    Vibes declares UTF-16 in documents that it sends and labels as UTF-8.
    """
    try:
        source: str | bytes = document
        if charset and not has_byte_order_mark(document):
            source = document.decode(charset, errors="replace")
        root: Element = SafeElementTree.fromstring(source.lstrip(), forbid_dtd=True)
    # defusedxml's errors and unsupported encodings are ValueErrors; unknown ones are LookupErrors.
    except (ParseError, ValueError, LookupError) as error:
        raise InvalidMm7Error(f"Invalid XML: {error}") from error
    return root


def has_byte_order_mark(content: bytes) -> bool:
    return content.startswith((codecs.BOM_UTF8, codecs.BOM_UTF16_BE, codecs.BOM_UTF16_LE))


def get_content_id(part: Message) -> str:
    return str(part.get("Content-ID", "")).strip().strip("<>")


def get_part_content(part: Message) -> bytes:
    content = part.get_payload(decode=True)
    if isinstance(content, bytes):
        return content
    # The parser has opened an attached email (message/*), so it is serialized again.
    return b"".join(child.as_bytes(policy=CRLF_POLICY) for child in get_child_parts(part))


def get_local_name(element: Element) -> str:
    return element.tag.rpartition("}")[2]


def get_text(element: Element, path: str) -> str:
    return element.findtext(path, default="").strip()


def add_element(parent: Element, name: str, text: str | None = None, **attributes: str) -> Element:
    element = SubElement(parent, name, attributes)
    element.text = text
    return element


def create_operation(name: str, version: Mm7Version) -> Element:
    operation = Element(name, xmlns=MM7_NAMESPACES[version])
    add_element(operation, "MM7Version", version.value)
    return operation


def serialize_envelope(transaction_id: str, body_element: Element, version: Mm7Version) -> bytes:
    envelope = Element("env:Envelope", {"xmlns:env": SOAP_NAMESPACE})
    header_attributes = {"xmlns:mm7": MM7_NAMESPACES[version], "env:mustUnderstand": "1"}
    add_element(add_element(envelope, "env:Header"), "mm7:TransactionID", transaction_id, **header_attributes)
    add_element(envelope, "env:Body").append(body_element)
    document: bytes = tostring(envelope, encoding="utf-8", xml_declaration=True)
    return document


def create_status_response(name: str, status_code: StatusCode, text: str, version: Mm7Version) -> Element:
    response = create_operation(name, version)
    status = add_element(response, "Status")
    add_element(status, "StatusCode", str(status_code.value))
    add_element(status, "StatusText", text)
    return response


def create_fault(status_code: StatusCode, text: str, version: Mm7Version) -> Element:
    fault = Element("env:Fault")
    is_server_fault = status_code == StatusCode.SERVICE_UNAVAILABLE
    add_element(fault, "faultcode", "env:Server" if is_server_fault else "env:Client")
    add_element(fault, "faultstring", text)
    add_element(fault, "detail").append(create_status_response("VASPErrorRsp", status_code, text, version))
    return fault
