from contextlib import suppress
from dataclasses import replace
from datetime import UTC, datetime

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from ringfolk.gateways.messaging import DeliveryReceipt, FailureReason, ReceiptStatus
from ringfolk.gateways.smpp.config import Alphabet, MessageIdFormat, SmppConfig
from ringfolk.gateways.smpp.encoding import DATA_CODING_UCS2, decode_text, encode_text
from ringfolk.gateways.smpp.inbound import normalize_message_id, translate_delivery
from ringfolk.gateways.smpp.pdus import HEADER, CommandId, InvalidPduError, Pdu, build_pdu, parse_delivery

CONFIG = SmppConfig("127.0.0.1", 0, "ringfolk", "secret")
texts = st.text("a €{@é\n", max_size=500) | st.text("a🙏é`", max_size=300) | st.text(max_size=200)


def build_body(command_name="deliver_sm", **fields):
    addresses = {"source_addr_ton": 1, "source_addr": "12125550142", "destination_addr": "12125550100"}
    return build_pdu(command_name, 1, **{**addresses, **fields})[HEADER.size :]


def translate_body(body, command_id=CommandId.DELIVER_SM, config=CONFIG):
    return translate_delivery(parse_delivery(Pdu(command_id, 0, 1, body)), config, datetime.now(UTC))


@given(texts, st.sampled_from(Alphabet))
def test_each_segment_decodes_alone_and_the_segments_give_the_text(text, alphabet):
    encoded = encode_text(text, alphabet)

    assert (
        "".join(decode_text(segment, encoded.data_coding, alphabet) for segment in encoded.segments) == text
    )


@pytest.mark.parametrize(
    ("text", "expected_lengths"),
    [
        ("a" * 160, [160]),
        ("a" * 161, [153, 8]),
        ("a" * 152 + "€" + "a" * 10, [152, 12]),
        ("é" * 69 + "’", [140]),
        ("’" * 66 + "🙏" + "’" * 5, [132, 14]),
    ],
    ids=["gsm_single", "gsm_split", "gsm_escape", "ucs2_single", "surrogate_pair"],
)
def test_segment_byte_counts(text, expected_lengths):
    assert [len(segment) for segment in encode_text(text, Alphabet.GSM).segments] == expected_lengths


@pytest.mark.parametrize(
    ("alphabet", "expected_bytes"), [(Alphabet.GSM, b"\x00\x05"), (Alphabet.LATIN_1, b"@\xe9")]
)
def test_default_alphabet_is_configurable(alphabet, expected_bytes):
    assert encode_text("@é", alphabet).segments == (expected_bytes,)


def test_character_outside_the_default_alphabet_selects_ucs2():
    assert encode_text("é", Alphabet.ASCII).data_coding == DATA_CODING_UCS2


@pytest.mark.parametrize(
    ("type_of_number", "address", "expected_address"),
    [
        (1, "12125550142", "+12125550142"),
        (1, "55501", "55501"),
        (2, "2125550142", "2125550142"),
        (5, "Acme", "Acme"),
    ],
)
def test_only_an_international_number_gets_a_plus(type_of_number, address, expected_address):
    message = translate_body(
        build_body(source_addr_ton=type_of_number, source_addr=address, short_message=b"Hi")
    )

    assert message.from_address == expected_address


def test_data_sm_is_read_like_deliver_sm():
    assert translate_body(build_body("data_sm", message_payload=b"Hi"), CommandId.DATA_SM).body == "Hi"


def test_empty_text_is_a_message():
    assert translate_body(build_body()).body == ""


@pytest.mark.parametrize(
    ("fields", "expected_receipt"),
    [
        (
            {"short_message": b"id:7 stat:DELIVRD text:id:9 stat:UNDELIV"},
            DeliveryReceipt("7", ReceiptStatus.DELIVERED),
        ),
        (
            {"short_message": b"id:7 stat:EXPIRED"},
            DeliveryReceipt("7", ReceiptStatus.FAILED, FailureReason.EXPIRED),
        ),
        ({"receipted_message_id": "7", "message_state": 2}, DeliveryReceipt("7", ReceiptStatus.DELIVERED)),
        ({"short_message": b"id:7 stat:ENROUTE"}, None),
    ],
)
def test_receipt_forms(fields, expected_receipt):
    assert translate_body(build_body(esm_class=4, **fields)) == expected_receipt


@pytest.mark.parametrize("esm_class", [0x08, 0x20], ids=["acknowledgement", "intermediate_notification"])
def test_final_state_counts_in_another_message_type(esm_class):
    body = build_body(esm_class=esm_class, short_message=b"id:7 stat:DELIVRD")

    assert translate_body(body) == DeliveryReceipt("7", ReceiptStatus.DELIVERED)


@pytest.mark.parametrize(
    ("id_format", "response_id", "receipt_id"),
    [
        (MessageIdFormat.HEX_TO_DECIMAL, "00FF", "0000000255"),
        (MessageIdFormat.HEX_TO_DECIMAL, "0", "0000000000"),
        (MessageIdFormat.DECIMAL_TO_HEX, "255", "00ff"),
        (MessageIdFormat.HEX, "FF", "00ff"),
        (MessageIdFormat.DECIMAL, "255", "0000000255"),
        (MessageIdFormat.HEX, "not-a-number", "not-a-number"),
    ],
)
def test_receipt_id_matches_the_response_id(id_format, response_id, receipt_id):
    body = build_body(esm_class=4, short_message=f"id:{receipt_id} stat:DELIVRD".encode())

    receipt = translate_body(body, config=replace(CONFIG, message_id_format=id_format))

    assert receipt.provider_id == normalize_message_id(response_id, id_format)


def test_every_truncation_of_a_delivery_is_rejected():
    body = build_body(short_message=b"Hello")

    for length in range(len(body)):
        with pytest.raises(InvalidPduError):
            translate_body(body[:length])


@st.composite
def generate_damaged_bodies(draw):
    body = bytearray(
        build_body(
            esm_class=draw(st.sampled_from([0x00, 0x04, 0x40])),
            data_coding=draw(st.integers(0, 255)),
            short_message=draw(st.binary(max_size=30)),
            sar_msg_ref_num=draw(st.none() | st.integers(0, 65535)),
        )
    )
    for index, value in draw(
        st.lists(st.tuples(st.integers(0, len(body) - 1), st.integers(0, 255)), max_size=3)
    ):
        body[index] = value
    return bytes(body) + draw(st.just(b"") | st.binary(max_size=8))


@settings(max_examples=1000)
@given(
    generate_damaged_bodies() | st.binary(max_size=60),
    st.sampled_from([CommandId.DELIVER_SM, CommandId.DATA_SM]),
)
def test_any_body_raises_only_invalid_pdu_error_and_gives_only_storable_text(body, command_id):
    with suppress(InvalidPduError):
        text = getattr(translate_body(body, command_id), "body", "")

        assert not any(0xD800 <= ord(character) <= 0xDFFF for character in text)
