"""Converts between text and SMS user data (3GPP TS 23.038)."""

from dataclasses import dataclass

import gsm0338

from ringfolk.gateways.smpp.config import Alphabet

DATA_CODING_DEFAULT = 0x00
DATA_CODING_UCS2 = 0x08

GSM_CODEC: str = gsm0338.Codec.NAME
UCS2_CODEC = "utf-16-be"
ALPHABET_CODECS = {Alphabet.GSM: GSM_CODEC, Alphabet.LATIN_1: "latin-1", Alphabet.ASCII: "ascii"}
# SMPP 3.4, section 5.2.19. Latin-1 preserves every byte of the values that are not listed.
DATA_CODING_CODECS = {
    0x05: "shift_jis",
    0x06: "iso-8859-5",
    0x07: "iso-8859-8",
    0x0A: "iso-2022-jp",
    0x0D: "euc-jp",
    0x0E: "euc-kr",
}
GSM_ESCAPE = "\x1b"


@dataclass(frozen=True)
class SegmentCapacity:
    """The size limits of a segment, measured as the byte count in `codec`."""

    codec: str
    single: int
    concatenated: int


GSM_CAPACITY = SegmentCapacity(GSM_CODEC, single=160, concatenated=153)
UCS2_CAPACITY = SegmentCapacity(UCS2_CODEC, single=140, concatenated=134)


@dataclass(frozen=True)
class EncodedText:
    data_coding: int
    segments: tuple[bytes, ...]


def encode_text(text: str, default_alphabet: Alphabet) -> EncodedText:
    """Encode `text` in the default alphabet where that loses nothing, and in UTF-16 otherwise."""
    default_codec = ALPHABET_CODECS[default_alphabet]
    # The carrier converts its default alphabet to GSM, so the text must fit both.
    if GSM_ESCAPE not in text and can_encode(text, default_codec) and can_encode(text, GSM_CODEC):
        data_coding, codec, capacity = DATA_CODING_DEFAULT, default_codec, GSM_CAPACITY
    else:
        data_coding, codec, capacity = DATA_CODING_UCS2, UCS2_CODEC, UCS2_CAPACITY
    return EncodedText(data_coding, tuple(segment.encode(codec) for segment in split_text(text, capacity)))


def can_encode(text: str, codec: str) -> bool:
    try:
        text.encode(codec)
    except UnicodeEncodeError:
        return False
    return True


def split_text(text: str, capacity: SegmentCapacity) -> list[str]:
    """Split between characters, which keeps each surrogate pair and GSM escape sequence whole."""
    if len(text.encode(capacity.codec)) <= capacity.single:
        return [text]
    segments = [""]
    segment_size = 0
    for character in text:
        character_size = len(character.encode(capacity.codec))
        if segment_size + character_size > capacity.concatenated:
            segments.append("")
            segment_size = 0
        segments[-1] += character
        segment_size += character_size
    return segments


def decode_text(data: bytes, data_coding: int, default_alphabet: Alphabet) -> str:
    """Decode any `data`. Half of a surrogate pair is kept, so that reassembly can join the pair."""
    codec = get_codec(data_coding, default_alphabet)
    if codec == UCS2_CODEC:
        even_length = len(data) - len(data) % 2
        return data[:even_length].decode(codec, errors="surrogatepass")
    return data.decode(codec, errors="replace")


def get_codec(data_coding: int, default_alphabet: Alphabet) -> str:
    if data_coding == DATA_CODING_DEFAULT:
        return ALPHABET_CODECS[default_alphabet]
    # From 0x10, the value is a GSM data coding scheme with a message class or a waiting indicator.
    if data_coding == DATA_CODING_UCS2 or 0x18 <= data_coding <= 0x1B or 0xE0 <= data_coding <= 0xEF:
        return UCS2_CODEC
    if 0x10 <= data_coding <= 0x13 or 0xC0 <= data_coding <= 0xDF or 0xF0 <= data_coding <= 0xF3:
        return ALPHABET_CODECS[default_alphabet]
    return DATA_CODING_CODECS.get(data_coding, "latin-1")
