"""A typed boundary around smpplib's PDU codec.

smpplib's own client is not used: it does not verify the TLS host name, and it cannot send from one
thread while another reads.
"""

import re
import struct
from dataclasses import dataclass, field
from enum import IntEnum

from smpplib import command, consts, smpp

HEADER = struct.Struct(">IIII")
TLV_HEADER = struct.Struct(">HH")
# message_payload holds up to 64 KB, beside the other fields.
MAX_PDU_LENGTH = 70_000
RESPONSE_BIT = 0x80000000

# The mandatory fields up to the user data. smpplib misreads a body that ends inside them.
C_STRING = rb"[^\0]*\0"
ADDRESS_FIELDS = C_STRING + (b".." + C_STRING) * 2
DATA_SM_FIELDS = re.compile(ADDRESS_FIELDS + b"...", re.DOTALL)
DELIVER_SM_FIELDS = re.compile(ADDRESS_FIELDS + b"..." + C_STRING * 2 + b".....", re.DOTALL)


class CommandId(IntEnum):
    DELIVER_SM = 0x005
    UNBIND = 0x006
    ENQUIRE_LINK = 0x015
    ALERT_NOTIFICATION = 0x102
    DATA_SM = 0x103


class InvalidPduError(Exception):
    """The bytes do not follow SMPP 3.4."""


@dataclass(frozen=True)
class Pdu:
    command_id: int
    status: int
    sequence_number: int
    body: bytes = field(repr=False)

    @property
    def is_response(self) -> bool:
        return bool(self.command_id & RESPONSE_BIT)


@dataclass(frozen=True)
class Delivery:
    """The fields of a deliver_sm or data_sm PDU that Ringfolk reads."""

    source_ton: int
    source_address: str
    destination_ton: int
    destination_address: str
    esm_class: int
    data_coding: int
    user_data: bytes = field(repr=False)
    # Optional parameters by their SMPP name.
    options: dict[str, bytes] = field(repr=False)


class OptionCollector(command.Command):  # type: ignore[misc]
    """Keeps optional parameters as bytes.

    smpplib raises on a standard parameter that it does not expect in the command, and on a value
    of another size than it expects. Carriers send both.
    """

    def parse_optional_params(self, data: bytes) -> None:
        names_by_tag = {tag: name for name, tag in consts.OPTIONAL_PARAMS.items()}
        offset = 0
        while offset < len(data):
            tag, length = TLV_HEADER.unpack_from(data, offset)
            offset += TLV_HEADER.size + length
            if offset > len(data):
                raise InvalidPduError(f"Optional parameter 0x{tag:04x} is shorter than its length {length}")
            if tag in names_by_tag:
                self.options[names_by_tag[tag]] = data[offset - length : offset]


class DeliverSm(OptionCollector, command.DeliverSM):  # type: ignore[misc]
    pass


class DataSm(OptionCollector, command.DataSM):  # type: ignore[misc]
    pass


def build_pdu(command_name: str, sequence_number: int, *, status: int = 0, **fields: object) -> bytes:
    pdu = smpp.make_pdu(command_name, sequence=sequence_number, **fields)
    pdu.sequence = sequence_number
    pdu.status = status
    return bytes(pdu.generate())


def get_body_length(header: bytes) -> int:
    command_length: int = HEADER.unpack(header)[0]
    if not HEADER.size <= command_length <= MAX_PDU_LENGTH:
        raise InvalidPduError(f"command_length {command_length} is outside {HEADER.size}..{MAX_PDU_LENGTH}")
    return command_length - HEADER.size


def parse_pdu(header: bytes, body: bytes) -> Pdu:
    _, command_id, status, sequence_number = HEADER.unpack(header)
    return Pdu(command_id, status, sequence_number, body)


def parse_message_id(response: Pdu) -> str:
    """Return message_id, the only field of submit_sm_resp."""
    return decode_c_string(response.body)


def parse_delivery(pdu: Pdu) -> Delivery:
    is_data_sm = pdu.command_id == CommandId.DATA_SM
    if not (DATA_SM_FIELDS if is_data_sm else DELIVER_SM_FIELDS).match(pdu.body):
        raise InvalidPduError(f"The body of {len(pdu.body)} bytes ends inside its mandatory fields")
    parsed = DataSm("data_sm", sequence=1) if is_data_sm else DeliverSm("deliver_sm", sequence=1)
    parsed.options = {}
    try:
        parsed.parse_params(pdu.body)
    except struct.error as error:
        raise InvalidPduError(f"The body ends inside an optional parameter: {error}") from error

    short_message = b"" if is_data_sm else parsed.short_message or b""
    if not is_data_sm and len(short_message) < parsed.sm_length:
        raise InvalidPduError(f"short_message is shorter than sm_length {parsed.sm_length}")
    return Delivery(
        source_ton=parsed.source_addr_ton,
        source_address=decode_c_string(parsed.source_addr),
        destination_ton=parsed.dest_addr_ton,
        destination_address=decode_c_string(parsed.destination_addr),
        esm_class=parsed.esm_class,
        data_coding=parsed.data_coding,
        user_data=parsed.options.get("message_payload") or short_message,
        options=parsed.options,
    )


def decode_c_string(data: bytes) -> str:
    return data.partition(b"\0")[0].decode("latin-1")


def describe_status(status: int) -> str:
    return f"0x{status:02x} ({consts.DESCRIPTIONS.get(status, 'carrier-specific')})"
