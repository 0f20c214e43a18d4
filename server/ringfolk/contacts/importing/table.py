"""Turns an uploaded file into a header and numbered rows."""

import csv
import io
import itertools
import math
import re
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from typing import IO, NamedTuple

import charset_normalizer

from ringfolk.contacts.importing.columns import ContactField, guess_field
from ringfolk.contacts.limits import MAX_IMPORT_BYTES, MAX_IMPORT_ROW_COUNT
from ringfolk.contacts.text import clean_text
from ringfolk.core.errors import InvalidInputError, PayloadTooLargeError

ENCODINGS = ["utf_8", "utf_16", "cp1252"]
SIGNATURE_LENGTH = 8
DELIMITERS = [",", ";", "\t", "|"]
HEADER_SEARCH_ROW_COUNT = 30
HEADER_SEARCH_CHARACTER_COUNT = 100_000
MAX_HEADER_LENGTH = 100
MAX_COLUMN_COUNT = 1_000
PHONE_LIKE_CELL = re.compile(r"\W*(?:\d\W*){7,}")


class Row(NamedTuple):
    # As a spreadsheet numbers it: from 1, counting the header and blank rows.
    number: int
    cells: list[str]


@dataclass(frozen=True)
class Table:
    """Holds no rows, because a file's cells need many times its size in memory."""

    # Empty strings where the file has no header.
    headers: list[str]
    file: IO[bytes]
    encoding: str
    delimiter: str
    header_row: Row

    def iterate_rows(self) -> Iterator[Row]:
        """Read the data rows from the start of the file."""
        for row in read_rows(self.file, self.encoding, self.delimiter):
            # Exports that were joined into one file repeat their header.
            if row.number > self.header_row.number and row.cells != self.header_row.cells:
                yield row


@dataclass(frozen=True, order=True)
class Layout:
    """One reading of a file's first rows. The greatest one is the best."""

    recognized_header_count: int
    column_count: int
    # Negated, so that the earliest row ranks first in a tie. 0 means that the file has no header.
    negated_header_row_number: int
    delimiter: str


def read_table(file: IO[bytes]) -> Table:
    """Find the layout of `file`, and check its syntax and row count."""
    encoding = detect_encoding(file)
    with open_text(file, encoding) as text:
        sample = text.read(HEADER_SEARCH_CHARACTER_COUNT)
    # A workbook or another binary file has a null character in its signature.
    if "\0" in sample[:SIGNATURE_LENGTH]:
        raise create_encoding_error()

    layout = max(find_layout(sample, delimiter) for delimiter in DELIMITERS)
    if layout.column_count > MAX_COLUMN_COUNT:
        raise InvalidInputError("unreadable_file", f"file has more than {MAX_COLUMN_COUNT} columns")
    header_row = read_row(file, encoding, layout.delimiter, -layout.negated_header_row_number)
    headers = [clean_header(cell) for cell in header_row.cells] or [""] * layout.column_count
    table = Table(headers, file, encoding, layout.delimiter, header_row)

    row_count = sum(1 for _ in itertools.islice(table.iterate_rows(), MAX_IMPORT_ROW_COUNT + 1))
    if row_count == 0:
        raise InvalidInputError("empty_file", "file has no contact rows")
    if row_count > MAX_IMPORT_ROW_COUNT:
        raise PayloadTooLargeError("too_many_rows", f"The import has more than {MAX_IMPORT_ROW_COUNT} rows")
    return table


def detect_encoding(file: IO[bytes]) -> str:
    content = file.read()
    if len(content) > MAX_IMPORT_BYTES:
        raise PayloadTooLargeError("file_too_large", f"file exceeds {MAX_IMPORT_BYTES} bytes")
    # The library scores its sample as prose, which a list of names is not, so the sample is minimal.
    match = charset_normalizer.from_bytes(
        content, cp_isolation=ENCODINGS, steps=1, chunk_size=1, threshold=math.inf, preemptive_behaviour=False
    ).best()
    if match is None:
        raise create_encoding_error()
    # utf_8_sig removes a byte order mark if there is one.
    return "utf_8_sig" if match.encoding == "utf_8" else match.encoding


def create_encoding_error() -> InvalidInputError:
    return InvalidInputError("unreadable_file", "file is not CSV text in UTF-8, UTF-16 or Windows-1252")


@contextmanager
def open_text(file: IO[bytes], encoding: str) -> Iterator[IO[str]]:
    """Decode `file` from its start, and leave it open."""
    file.seek(0)
    text = io.TextIOWrapper(file, encoding, newline="")
    try:
        yield text
    finally:
        text.detach()


def read_rows(file: IO[bytes], encoding: str, delimiter: str) -> Iterator[Row]:
    """Yield the rows that are not blank."""
    row_number = 0
    with open_text(file, encoding) as text:
        # Without strict, an unclosed quote would consume the remaining rows without an error.
        reader = csv.reader(text, delimiter=delimiter, skipinitialspace=True, strict=True)
        try:
            for row_number, cells in enumerate(reader, start=1):
                if "".join(cells).strip():
                    yield Row(row_number, cells)
        except csv.Error as error:
            raise InvalidInputError(
                "invalid_csv",
                f"Row {row_number + 1} has a misplaced or unclosed quotation mark: {error}",
                {f"rows.{row_number + 1}": ["invalid_csv"]},
            ) from error


def read_row(file: IO[bytes], encoding: str, delimiter: str, row_number: int) -> Row:
    """Return a row without cells if `row_number` is 0."""
    rows = itertools.takewhile(lambda row: row.number <= row_number, read_rows(file, encoding, delimiter))
    return next((row for row in rows if row.number == row_number), Row(0, []))


def clean_header(cell: str) -> str:
    return clean_text(cell)[:MAX_HEADER_LENGTH]


def find_layout(sample: str, delimiter: str) -> Layout:
    """Find the header row, which can follow title rows, if `delimiter` separates the cells."""
    reader = csv.reader(io.StringIO(sample, newline=""), delimiter=delimiter, skipinitialspace=True)
    rows = (Row(number, cells) for number, cells in enumerate(reader, start=1) if "".join(cells).strip())

    layouts = [Layout(0, 0, 0, delimiter)]
    follows_data = False
    for row in itertools.islice(rows, HEADER_SEARCH_ROW_COUNT):
        cells = [clean_header(cell) for cell in row.cells]
        filled_cells = [cell for cell in cells if cell]
        if any(PHONE_LIKE_CELL.fullmatch(cell) for cell in filled_cells):
            if not follows_data and all(layout.column_count < 2 for layout in layouts):
                layouts.append(Layout(0, len(cells), 0, delimiter))
            follows_data = True
            continue
        recognized_count = sum(guess_field(cell) != ContactField.IGNORE for cell in filled_cells)
        # After a row with a number, only a clear header counts: that row may be a title row.
        if not follows_data or recognized_count >= 2:
            layouts.append(Layout(recognized_count, len(filled_cells), -row.number, delimiter))
    return max(layouts)
