"""Translates a delivery from the SMSC into a message, a segment or a receipt."""

import re
from dataclasses import dataclass
from datetime import datetime

from smpplib import consts

from ringfolk.gateways.messaging import (
    DeliveryReceipt,
    FailureReason,
    InboundMessage,
    InboundSegment,
    ReceiptStatus,
)
from ringfolk.gateways.smpp.config import MessageIdFormat, SmppConfig
from ringfolk.gateways.smpp.encoding import decode_text
from ringfolk.gateways.smpp.pdus import Delivery, InvalidPduError, decode_c_string

InboundEvent = InboundMessage | InboundSegment | DeliveryReceipt

ESM_MESSAGE_TYPE_MASK = 0x3C
# Delivery receipt, delivery acknowledgement and intermediate notification. Each can have a final state.
ESM_RECEIPT_TYPES = {0x04, 0x08, 0x20}
ESM_USER_DATA_HEADER = 0x40
MIN_INTERNATIONAL_DIGIT_COUNT = 8

# Information element id to length: concatenation with an 8-bit and with a 16-bit reference.
CONCATENATION_ELEMENT_LENGTHS = {0x00: 3, 0x08: 4}

# SMPP 3.4, section 5.2.28 and appendix B. The remaining states do not say whether the text arrived.
STATES_BY_CODE = {2: "DELIVRD", 3: "EXPIRED", 4: "DELETED", 5: "UNDELIV", 8: "REJECTD"}
FAILURE_REASONS_BY_STATE = {
    "EXPIRED": FailureReason.EXPIRED,
    "DELETED": FailureReason.REJECTED,
    "UNDELIV": FailureReason.UNREACHABLE,
    "REJECTD": FailureReason.REJECTED,
    "FAILED": FailureReason.REJECTED,
}
# The bases of the id in submit_sm_resp and in a receipt's text. None compares the ids as strings.
MESSAGE_ID_BASES = {
    MessageIdFormat.IDENTICAL: (None, None),
    MessageIdFormat.HEX_TO_DECIMAL: (16, 10),
    MessageIdFormat.DECIMAL_TO_HEX: (10, 16),
    MessageIdFormat.HEX: (16, 16),
    MessageIdFormat.DECIMAL: (10, 10),
}


@dataclass(frozen=True)
class Concatenation:
    reference: int
    segment_count: int
    segment_number: int


def translate_delivery(delivery: Delivery, config: SmppConfig, received_at: datetime) -> InboundEvent | None:
    """Return None for a delivery that needs no action, such as an intermediate status."""
    message_type = delivery.esm_class & ESM_MESSAGE_TYPE_MASK
    if message_type in ESM_RECEIPT_TYPES:
        return translate_receipt(delivery, config.message_id_format)
    if message_type:
        return None

    header, content = split_user_data(delivery)
    text = decode_text(content, delivery.data_coding, config.default_alphabet)
    from_address = format_address(delivery.source_address, delivery.source_ton)
    to_address = format_address(delivery.destination_address, delivery.destination_ton)
    concatenation = find_header_concatenation(header) or find_option_concatenation(delivery.options)
    # TS 23.040 has the receiver ignore a concatenation whose numbers are out of range.
    if concatenation is None or not 1 <= concatenation.segment_number <= concatenation.segment_count:
        body = text.encode("utf-16", errors="surrogatepass").decode("utf-16", errors="replace")
        return InboundMessage(from_address, (to_address,), body, received_at)
    return InboundSegment(
        from_address=from_address,
        to_address=to_address,
        reference=concatenation.reference,
        segment_number=concatenation.segment_number,
        segment_count=concatenation.segment_count,
        text=text,
        received_at=received_at,
    )


def format_address(address: str, type_of_number: int) -> str:
    # Some carriers mark a short code as international, so the length is checked too.
    is_long_number = address.isdigit() and len(address) >= MIN_INTERNATIONAL_DIGIT_COUNT
    return f"+{address}" if type_of_number == consts.SMPP_TON_INTL and is_long_number else address


def split_user_data(delivery: Delivery) -> tuple[bytes, bytes]:
    """Return the user data header without its length byte, and the content."""
    data = delivery.user_data
    if not delivery.esm_class & ESM_USER_DATA_HEADER or not data:
        return b"", data
    content_offset = 1 + data[0]
    if content_offset > len(data):
        raise InvalidPduError(f"User data header length {data[0]} exceeds the {len(data)} bytes of user data")
    return data[1:content_offset], data[content_offset:]


def find_header_concatenation(header: bytes) -> Concatenation | None:
    while len(header) >= 2:
        element_id, length = header[0], header[1]
        value, header = header[2 : 2 + length], header[2 + length :]
        if CONCATENATION_ELEMENT_LENGTHS.get(element_id) == len(value):
            return Concatenation(
                int.from_bytes(value[:-2]), segment_count=value[-2], segment_number=value[-1]
            )
    return None


def find_option_concatenation(options: dict[str, bytes]) -> Concatenation | None:
    if "sar_msg_ref_num" not in options:
        return None
    return Concatenation(
        reference=int.from_bytes(options["sar_msg_ref_num"][-2:]),
        segment_count=int.from_bytes(options.get("sar_total_segments", b"")[-1:]),
        segment_number=int.from_bytes(options.get("sar_segment_seqnum", b"")[-1:]),
    )


def translate_receipt(delivery: Delivery, id_format: MessageIdFormat) -> DeliveryReceipt | None:
    # The "text:" field quotes the original message, which can contain "id:" or "stat:" itself.
    fields_text = re.split(r"(?i)\btext:", delivery.user_data.decode("latin-1"))[0]
    fields = {name.lower(): value for name, value in re.findall(r"(\w+):([!-~]+)", fields_text)}

    option_id = decode_c_string(delivery.options.get("receipted_message_id", b""))
    _, text_base = MESSAGE_ID_BASES[id_format]
    text_id = convert_to_decimal(fields.get("id", ""), text_base)
    if id_format == MessageIdFormat.IDENTICAL:
        provider_id = option_id or text_id
    else:
        provider_id = text_id or normalize_message_id(option_id, id_format)
    if not provider_id:
        raise InvalidPduError("The receipt has neither receipted_message_id nor an id field")

    state_code = int.from_bytes(delivery.options.get("message_state", b""))
    state = STATES_BY_CODE.get(state_code) or fields.get("stat", "").upper()
    if state == "DELIVRD":
        return DeliveryReceipt(provider_id, ReceiptStatus.DELIVERED)
    if state in FAILURE_REASONS_BY_STATE:
        return DeliveryReceipt(provider_id, ReceiptStatus.FAILED, FAILURE_REASONS_BY_STATE[state])
    return None


def normalize_message_id(message_id: str, id_format: MessageIdFormat) -> str:
    """Convert the id of submit_sm_resp or receipted_message_id to the form that is stored."""
    response_base, _ = MESSAGE_ID_BASES[id_format]
    return convert_to_decimal(message_id, response_base)


def convert_to_decimal(message_id: str, base: int | None) -> str:
    """An id that is not a number in `base` stays as it is."""
    try:
        return message_id if base is None else str(int(message_id, base))
    except ValueError:
        return message_id
