"""Validates raw names and numbers, from a file or an address book, into records."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field
from decimal import Decimal
from tempfile import TemporaryFile
from typing import IO, NamedTuple

import orjson
from django.db import models

from ringfolk.contacts.export import NUMBER_LIKE_ID
from ringfolk.contacts.limits import MAX_NUMBERS_PER_CONTACT, MAX_REPORTED_VALUE_COUNT, MAX_TEXT_LENGTH
from ringfolk.contacts.text import clean_text
from ringfolk.core.phone_numbers import find_e164

NUMBER_SEPARATOR = re.compile(r":::|[;,|\r\n]|\s(?:/|or|&)\s|(?<=\d{4})/(?=[+(]?\d{3}\D*\d{3}\D*\d{4})")
# The forms that a spreadsheet gives to a phone number that it parsed as a number.
SCIENTIFIC_NOTATION = re.compile(r"\+?(?P<digits>\d(?:[.,]\d+)?)[eE]\+?(?P<exponent>\d{1,2})")
QUANTITY = re.compile(r"(?P<integer>\+?\d{7,}|\d{1,3}(?:[,.' ]\d{3}){2,})(?:[.,]0{1,2})?")
# The same for an external id. Shortened ids of different records would be equal, and would merge them.
SHORTENED_ID = re.compile(r"\d(?:[.,]\d+)?E\+\d+", re.ASCII)
DECIMAL_ID = re.compile(r"^(\d+)[.,]0$", re.ASCII)
TEXT_FORMULA = re.compile(r'="(?P<text>.*)"')


class SkipReason(models.TextChoices):
    MISSING_NAME = "missing_name"
    MISSING_PHONE_NUMBER = "missing_phone_number"
    INVALID_PHONE_NUMBER = "invalid_phone_number"
    SCIENTIFIC_NOTATION = "scientific_notation"
    TEXT_TOO_LONG = "text_too_long"
    TOO_MANY_NUMBERS = "too_many_numbers"
    EXTRA_CELLS = "extra_cells"


class ContactRecord(NamedTuple):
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


class RecordFile:
    """Keeps records out of memory, one on each line of `file`. Iterations must not overlap."""

    def __init__(self, file: IO[bytes]) -> None:
        self._file = file
        self._record_count = 0

    def append(self, record: ContactRecord) -> None:
        self._file.write(orjson.dumps(tuple(record), option=orjson.OPT_APPEND_NEWLINE))
        self._record_count += 1

    def __len__(self) -> int:
        return self._record_count

    def __iter__(self) -> Iterator[ContactRecord]:
        self._file.seek(0)
        for line in self._file:
            row, name, e164s, company, external_id = orjson.loads(line)
            yield ContactRecord(row, name, tuple(e164s), company, external_id)


@dataclass
class SkipLog:
    """Counts every skipped value, and keeps as many as a report lists."""

    count: int = 0
    values: list[SkippedValue] = field(default_factory=list)

    def add_value(self, row: int, reason: SkipReason, name: str, value: str = "") -> None:
        self.count += 1
        if self.count <= MAX_REPORTED_VALUE_COUNT:
            name, value = (clean_text(text)[:MAX_TEXT_LENGTH] for text in (name, value))
            self.values.append(SkippedValue(row, reason, name, value))


@dataclass
class RecordCollector:
    """Sorts rows into records and skipped rows, parsing numbers for `country`."""

    country: str
    records: RecordFile
    skipped_rows: SkipLog = field(default_factory=SkipLog)
    # Unusable numbers of rows that also have a usable one.
    skipped_numbers: SkipLog = field(default_factory=SkipLog)

    def add_row(
        self, row: int, *, name: str, company: str, phone_texts: list[str], external_id: str = ""
    ) -> None:
        company = clean_text(company)
        id_cell = clean_text(external_id)
        external_id = parse_external_id(id_cell)
        name = clean_text(name) or company
        e164s, failures = parse_phone_texts(phone_texts, self.country)
        long_texts = [text for text in (name, company, external_id) if len(text) > MAX_TEXT_LENGTH]

        if not e164s:
            reason, value = failures[0] if failures else (SkipReason.MISSING_PHONE_NUMBER, "")
            self.skipped_rows.add_value(row, reason, name, value)
        elif not name:
            self.skipped_rows.add_value(row, SkipReason.MISSING_NAME, name, e164s[0])
        elif SHORTENED_ID.fullmatch(id_cell):
            self.skipped_rows.add_value(row, SkipReason.SCIENTIFIC_NOTATION, name, external_id)
        elif long_texts:
            self.skipped_rows.add_value(row, SkipReason.TEXT_TOO_LONG, name, long_texts[0])
        elif len(e164s) > MAX_NUMBERS_PER_CONTACT:
            self.skipped_rows.add_value(row, SkipReason.TOO_MANY_NUMBERS, name)
        else:
            self.records.append(ContactRecord(row, name, e164s, company or None, external_id or None))
            for reason, value in failures:
                self.skipped_numbers.add_value(row, reason, name, value)


@contextmanager
def open_collector(country: str) -> Iterator[RecordCollector]:
    with TemporaryFile() as file:
        yield RecordCollector(country, RecordFile(file))


def parse_external_id(cell: str) -> str:
    """Undo the export's escaping, or else the decimal that a spreadsheet added to a whole number."""
    if cell.startswith("'") and NUMBER_LIKE_ID.match(cell):
        return cell.removeprefix("'")
    return DECIMAL_ID.sub(r"\1", cell)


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
