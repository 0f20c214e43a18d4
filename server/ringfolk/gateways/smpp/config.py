from dataclasses import dataclass, field
from enum import StrEnum

# SMPP 3.4 limits these bind fields, and smpplib truncates longer values silently.
MAX_FIELD_LENGTHS = {"system_id": 15, "password": 8, "system_type": 12}


class Alphabet(StrEnum):
    """What a carrier means by data_coding 0."""

    GSM = "gsm"
    LATIN_1 = "latin-1"
    ASCII = "ascii"


class MessageIdFormat(StrEnum):
    """How the id in a receipt's text relates to the id in submit_sm_resp."""

    IDENTICAL = "identical"
    HEX_TO_DECIMAL = "hex_to_decimal"
    DECIMAL_TO_HEX = "decimal_to_hex"
    # The same number in both, but with other leading zeros or letter case.
    HEX = "hex"
    DECIMAL = "decimal"


@dataclass(frozen=True)
class SmppConfig:
    host: str
    port: int
    system_id: str
    password: str = field(repr=False)
    system_type: str = ""
    use_tls: bool = True
    # None trusts the system's certificate authorities.
    tls_ca_file: str | None = None
    default_alphabet: Alphabet = Alphabet.GSM
    message_id_format: MessageIdFormat = MessageIdFormat.IDENTICAL
    segments_per_second: float = 10
    enquire_link_interval_seconds: float = 30
    response_timeout_seconds: float = 30
    initial_reconnect_delay_seconds: float = 1

    def __post_init__(self) -> None:
        for name, max_length in MAX_FIELD_LENGTHS.items():
            value: str = getattr(self, name)
            if len(value) > max_length or not value.isascii():
                raise ValueError(f"SMPP {name} must be at most {max_length} ASCII characters")
        if self.segments_per_second <= 0:
            raise ValueError(f"SMPP segments_per_second must be positive, got {self.segments_per_second}")
