import pytest

from ringfolk.core.errors import InvalidInputError
from ringfolk.core.phone_numbers import (
    format_phone_number,
    normalize_inbound_address,
    parse_dial_target,
    parse_phone_number,
)


@pytest.mark.parametrize(
    "text",
    [
        "(212) 555-0142",
        "1 212.555.0142",
        "+12125550142",
        "\u202d(212) 555-0142\u202c",
    ],
)
def test_written_formats_give_one_e164(text):
    assert parse_phone_number(text, "US") == "+12125550142"


@pytest.mark.parametrize(
    ("text", "country", "expected_code"),
    [
        ("555-0142", "US", "invalid_phone_number"),
        ("", "US", "invalid_phone_number"),
        ("911", "US", "emergency_number"),
        ("988", "US", "emergency_number"),
        ("999", "GB", "emergency_number"),
        ("112", "DE", "emergency_number"),
        ("061", "ES", "emergency_number"),
        ("911", "GB", "emergency_number"),
        ("9115", "US", "invalid_phone_number"),
        ("900-555-0142", "US", "premium_rate_number"),
    ],
)
def test_dial_target_is_refused(text, country, expected_code):
    with pytest.raises(InvalidInputError) as error:
        parse_dial_target(text, country)

    assert error.value.code == expected_code


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("12125550142", "+12125550142"),
        ("442079460123", "+442079460123"),
        ("55501", "55501"),
        ("1800FLOWERS", "1800FLOWERS"),
    ],
)
def test_inbound_address_is_normalized(text, expected):
    assert normalize_inbound_address(text, "US") == expected


@pytest.mark.parametrize(
    ("address", "expected"),
    [("+12125550142", "(212) 555-0142"), ("+442079460123", "+44 20 7946 0123"), ("55501", "55501")],
)
def test_format_is_national_only_for_domestic_numbers(address, expected):
    assert format_phone_number(address, "US") == expected
