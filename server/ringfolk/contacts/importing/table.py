"""Turns an uploaded file into a header and numbered rows."""

import csv
import io
import itertools
import math
import re
from dataclasses import dataclass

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


@dataclass(frozen=True, slots=True)
class Row:
    # As a spreadsheet numbers it: from 1, counting the header and blank rows.
    number: int
    cells: list[str]


@dataclass(frozen=True)
class Table:
    # Empty strings where the file has no header.
    headers: list[str]
    rows: list[Row]


@dataclass(frozen=True, order=True)
class Layout:
    """One reading of a file's first rows. The greatest one is the best."""

    recognized_header_count: int
    column_count: int
    # Negated, so that the earliest row wins a tie. 0 means that the file has no header.
    negated_header_row_number: int
    delimiter: str


def read_table(content: bytes) -> Table:
    if len(content) > MAX_IMPORT_BYTES:
        raise PayloadTooLargeError("file_too_large", f"file exceeds {MAX_IMPORT_BYTES} bytes")
    # The library scores its sample as prose, which a list of names is not, so the sample is minimal.
    decoded = charset_normalizer.from_bytes(
        content, cp_isolation=ENCODINGS, steps=1, chunk_size=1, threshold=math.inf, preemptive_behaviour=False
    ).best()
    # A workbook or another binary file has a null character in its signature.
    if decoded is None or "\0" in str(decoded)[:SIGNATURE_LENGTH]:
        raise InvalidInputError("unreadable_file", "file is not CSV text in UTF-8, UTF-16 or Windows-1252")
    text = str(decoded)

    layout = max(find_layout(text, delimiter) for delimiter in DELIMITERS)
    if layout.column_count > MAX_COLUMN_COUNT:
        raise InvalidInputError("unreadable_file", f"file has more than {MAX_COLUMN_COUNT} columns")
    header_row_number = -layout.negated_header_row_number
    rows = [row for row in read_rows(text, layout.delimiter) if row.number >= header_row_number]
    header_cells = rows[0].cells if header_row_number and rows else []
    # Exports that were joined into one file repeat their header.
    data_rows = [row for row in rows if row.cells != header_cells]
    if not data_rows:
        raise InvalidInputError("empty_file", "file has no contact rows")
    if len(data_rows) > MAX_IMPORT_ROW_COUNT:
        raise create_row_limit_error()
    headers = [clean_text(cell)[:MAX_HEADER_LENGTH] for cell in header_cells] or [""] * layout.column_count
    return Table(headers, data_rows)


def read_rows(text: str, delimiter: str) -> list[Row]:
    """Return the rows that are not blank."""
    # Without strict, an unclosed quote would consume the remaining rows without an error.
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    rows: list[Row] = []
    row_number = 0
    try:
        for row_number, cells in enumerate(reader, start=1):
            if any(cell.strip() for cell in cells):
                rows.append(Row(row_number, cells))
            if len(rows) > 2 * MAX_IMPORT_ROW_COUNT:
                raise create_row_limit_error()
    except csv.Error as error:
        raise InvalidInputError(
            "invalid_csv",
            f"Row {row_number + 1} has a misplaced or unclosed quotation mark: {error}",
            {f"rows.{row_number + 1}": ["invalid_csv"]},
        ) from error
    return rows


def create_row_limit_error() -> PayloadTooLargeError:
    return PayloadTooLargeError("too_many_rows", f"The import has more than {MAX_IMPORT_ROW_COUNT} rows")


def find_layout(text: str, delimiter: str) -> Layout:
    """Find the header row, which can follow title rows, if `delimiter` separates the cells."""
    sample = io.StringIO(text[:HEADER_SEARCH_CHARACTER_COUNT], newline="")
    reader = csv.reader(sample, delimiter=delimiter, skipinitialspace=True)
    rows = (Row(number, cells) for number, cells in enumerate(reader, start=1) if "".join(cells).strip())

    layouts = [Layout(0, 0, 0, delimiter)]
    follows_data = False
    for row in itertools.islice(rows, HEADER_SEARCH_ROW_COUNT):
        cells = [clean_text(cell)[:MAX_HEADER_LENGTH] for cell in row.cells]
        filled_cells = [cell for cell in cells if cell]
        if any(PHONE_LIKE_CELL.fullmatch(cell) for cell in filled_cells):
            if not follows_data and all(layout.column_count < 2 for layout in layouts):
                layouts.append(Layout(0, len(cells), 0, delimiter))
            follows_data = True
            continue
        recognized_count = sum(guess_field(cell) != ContactField.IGNORE for cell in filled_cells)
        # After a row with a number, only a clear header counts: that row may be a letterhead.
        if not follows_data or recognized_count >= 2:
            layouts.append(Layout(recognized_count, len(filled_cells), -row.number, delimiter))
    return max(layouts)
