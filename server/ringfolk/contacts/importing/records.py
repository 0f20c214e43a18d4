"""Validates raw names and numbers, from a file or an address book, into records."""

import re
from dataclasses import dataclass, field
from decimal import Decimal

from django.db import models

from ringfolk.contacts.limits import MAX_NUMBERS_PER_CONTACT, MAX_TEXT_LENGTH
from ringfolk.contacts.text import clean_text
from ringfolk.core.phone_numbers import find_e164

NUMBER_SEPARATOR = re.compile(r":::|[;,|\r\n]|\s(?:/|or|&)\s|(?<=\d{4})/(?=[+(]?\d{3}\D*\d{3}\D*\d{4})")
# The forms that a spreadsheet gives to a phone number that it took for a quantity.
SCIENTIFIC_NOTATION = re.compile(r"\+?(?P<digits>\d(?:[.,]\d+)?)[eE]\+?(?P<exponent>\d{1,2})")
QUANTITY = re.compile(r"(?P<integer>\+?\d{7,}|\d{1,3}(?:[,.' ]\d{3}){2,})(?:[.,]0{1,2})?")
# The same for an external id. Shortened ids of different records would be equal, and would merge them.
SHORTENED_ID = re.compile(r"\d(?:[.,]\d+)?E\+\d+")
DECIMAL_ID = re.compile(r"^(\d+)[.,]0$")
TEXT_FORMULA = re.compile(r'="(?P<text>.*)"')


class SkipReason(models.TextChoices):
    MISSING_NAME = "missing_name"
    MISSING_PHONE_NUMBER = "missing_phone_number"
    INVALID_PHONE_NUMBER = "invalid_phone_number"
    SCIENTIFIC_NOTATION = "scientific_notation"
    TEXT_TOO_LONG = "text_too_long"
    TOO_MANY_NUMBERS = "too_many_numbers"
    EXTRA_CELLS = "extra_cells"


@dataclass(frozen=True, slots=True)
class ContactRecord:
    row: int
    name: str
    e164s: tuple[str, ...]
    # None keeps a contact's present company, and "" removes it.
    company: str | None = None
    external_id: str | None = None


@dataclass(frozen=True, slots=True)
class SkippedValue:
    row: int
    reason: SkipReason
    name: str
    # The text that caused the skip, or "".
    value: str = ""


@dataclass
class RecordCollector:
    """Sorts rows into records and skipped rows, parsing numbers for `country`."""

    country: str
    records: list[ContactRecord] = field(default_factory=list)
    skipped_rows: list[SkippedValue] = field(default_factory=list)
    # Unusable numbers of rows that also have a usable one.
    skipped_numbers: list[SkippedValue] = field(default_factory=list)

    def add_row(
        self, row: int, *, name: str, company: str, phone_texts: list[str], external_id: str = ""
    ) -> None:
        company = clean_text(company)
        external_id = DECIMAL_ID.sub(r"\1", clean_text(external_id))
        name = clean_text(name) or company
        e164s, failures = parse_phone_texts(phone_texts, self.country)
        long_text = next((text for text in (name, company, external_id) if len(text) > MAX_TEXT_LENGTH), "")

        if not e164s:
            reason, value = failures[0] if failures else (SkipReason.MISSING_PHONE_NUMBER, "")
            self.skip_row(row, reason, name, value)
        elif not name:
            self.skip_row(row, SkipReason.MISSING_NAME, name, e164s[0])
        elif SHORTENED_ID.fullmatch(external_id):
            self.skip_row(row, SkipReason.SCIENTIFIC_NOTATION, name, external_id)
        elif long_text:
            self.skip_row(row, SkipReason.TEXT_TOO_LONG, name, long_text)
        elif len(e164s) > MAX_NUMBERS_PER_CONTACT:
            self.skip_row(row, SkipReason.TOO_MANY_NUMBERS, name)
        else:
            self.records.append(ContactRecord(row, name, e164s, company or None, external_id or None))
            self.skipped_numbers += [
                create_skipped_value(row, reason, name, value) for reason, value in failures
            ]

    def skip_row(self, row: int, reason: SkipReason, name: str, value: str = "") -> None:
        self.skipped_rows.append(create_skipped_value(row, reason, name, value))


def create_skipped_value(row: int, reason: SkipReason, name: str, value: str) -> SkippedValue:
    return SkippedValue(row, reason, clean_text(name)[:MAX_TEXT_LENGTH], clean_text(value)[:MAX_TEXT_LENGTH])


def parse_phone_texts(texts: list[str], country: str) -> tuple[tuple[str, ...], list[tuple[SkipReason, str]]]:
    """Return the distinct valid numbers in order, and the reason and text of each invalid one."""
    e164s = []
    failures = []
    for text in texts:
        for candidate in split_phone_text(text):
            if SCIENTIFIC_NOTATION.fullmatch(candidate):
                failures.append((SkipReason.SCIENTIFIC_NOTATION, candidate))
            elif e164 := find_e164(candidate, country):
                e164s.append(e164)
            else:
                failures.append((SkipReason.INVALID_PHONE_NUMBER, candidate))
    return tuple(dict.fromkeys(e164s)), failures


def split_phone_text(text: str) -> list[str]:
    """Return the numbers in one cell, undoing a spreadsheet's formatting where that loses no digit."""
    cell = clean_text(text).removeprefix("'")
    if formula := TEXT_FORMULA.fullmatch(cell):
        return [formula["text"]]
    if quantity := QUANTITY.fullmatch(cell):
        return [re.sub(r"[,.' ]", "", quantity["integer"])]
    if scientific := SCIENTIFIC_NOTATION.fullmatch(cell):
        number = Decimal(cell.replace(",", "."))
        has_every_digit = len(number.as_tuple().digits) > int(scientific["exponent"]) and number == int(
            number
        )
        return [str(int(number)) if has_every_digit else cell]
    pieces = (clean_text(piece).removeprefix("'") for piece in NUMBER_SEPARATOR.split(text))
    return [piece for piece in pieces if piece]
