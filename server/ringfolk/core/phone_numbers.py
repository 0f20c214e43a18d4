import re
import unicodedata

import phonenumbers
from phonenumbers import PhoneMetadata, PhoneNumber, PhoneNumberFormat, PhoneNumberType

from ringfolk.core.errors import InvalidInputError

# Mobile networks route these to emergency services in every country.
UNIVERSAL_EMERGENCY_NUMBERS = ["112", "911"]
# Crisis lines and rescue services that libphonenumber does not classify as emergency numbers.
EXTRA_EMERGENCY_NUMBERS_BY_COUNTRY = {
    "CA": ["988"],
    "ES": ["061", "080", "091"],
    "JP": ["118"],
    "US": ["988"],
}
# Trunks price calls between these countries as domestic, unlike those to the rest of country code 1.
SHARED_RATE_COUNTRIES = {"US", "CA"}


def remove_invisible_characters(text: str) -> str:
    """Remove control and format characters, such as the direction marks that pasted numbers carry."""
    if text.isprintable():
        return text.strip()
    return "".join(char for char in text if unicodedata.category(char) not in {"Cc", "Cf"}).strip()


def find_valid_number(text: str, country: str | None) -> PhoneNumber | None:
    cleaned_text = remove_invisible_characters(text)
    try:
        number = phonenumbers.parse(cleaned_text, country)
    except phonenumbers.NumberParseException:
        return None
    # `is_valid_number` matches a number twice if regions share its country code, as with +1 and +44.
    main_region = phonenumbers.region_code_for_country_code(number.country_code or 0)
    if phonenumbers.is_valid_number_for_region(number, main_region):
        return number
    return number if phonenumbers.is_valid_number(number) else None


def find_e164(text: str, country: str | None) -> str | None:
    """Return `text` in E.164, or None if it is not a valid number. `country` is the default region."""
    number = find_valid_number(text, country)
    return None if number is None else phonenumbers.format_number(number, PhoneNumberFormat.E164)


def parse_phone_number(text: str, country: str) -> str:
    e164 = find_e164(text, country)
    if e164 is None:
        raise InvalidInputError("invalid_phone_number", f"{text!r} is not a valid number in {country}.")
    return e164


def build_emergency_pattern(country: str) -> str:
    """Return the regular expression that fully matches the digits of `country`'s emergency numbers."""
    alternatives = [*UNIVERSAL_EMERGENCY_NUMBERS, *EXTRA_EMERGENCY_NUMBERS_BY_COUNTRY.get(country, [])]
    metadata = PhoneMetadata.short_metadata_for_region(country)
    if metadata and metadata.emergency and metadata.emergency.national_number_pattern:
        alternatives.append(metadata.emergency.national_number_pattern)
    return "|".join(alternatives)


def is_emergency_number(text: str, country: str) -> bool:
    return (
        re.fullmatch(build_emergency_pattern(country), phonenumbers.normalize_digits_only(text)) is not None
    )


def parse_dial_target(text: str, country: str) -> str:
    """Parse a number that the server will call; emergency and premium-rate numbers are refused."""
    if is_emergency_number(text, country):
        raise InvalidInputError("emergency_number", f"{text!r} is an emergency number in {country}.")
    e164 = parse_phone_number(text, country)
    if phonenumbers.number_type(phonenumbers.parse(e164)) == PhoneNumberType.PREMIUM_RATE:
        raise InvalidInputError("premium_rate_number", f"{e164} is a premium-rate number.")
    return e164


def is_international_number(e164: str, country: str) -> bool:
    domestic_countries = SHARED_RATE_COUNTRIES if country in SHARED_RATE_COUNTRIES else {country}
    return phonenumbers.region_code_for_number(phonenumbers.parse(e164)) not in domestic_countries


def normalize_inbound_address(text: str, country: str) -> str:
    """Return a sender's address in E.164; a short code or an alphanumeric sender stays as it is."""
    address = remove_invisible_characters(text)
    if any(char.isalpha() for char in address):
        return address
    # Carriers often send international numbers without the plus sign.
    return find_e164(address, country) or find_e164(f"+{address}", country) or address


def format_phone_number(address: str, country: str) -> str:
    """Format for a reader in `country`; a short code or an alphanumeric sender stays as it is."""
    number = find_valid_number(address, None)
    if number is None:
        return address
    is_domestic = number.country_code == phonenumbers.country_code_for_region(country)
    style = PhoneNumberFormat.NATIONAL if is_domestic else PhoneNumberFormat.INTERNATIONAL
    return phonenumbers.format_number(number, style)
