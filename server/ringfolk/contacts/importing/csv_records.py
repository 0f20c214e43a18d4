"""Reads a table's rows as contacts, according to the field of each column."""

import re
from collections.abc import Mapping
from dataclasses import replace

from ringfolk.contacts.export import unescape_cell
from ringfolk.contacts.importing.columns import (
    Column,
    ContactField,
    build_columns,
    find_label_column,
    is_mobile_column,
)
from ringfolk.contacts.importing.records import RecordCollector, SkipReason
from ringfolk.contacts.importing.table import Row, Table
from ringfolk.core.errors import InvalidInputError

NAME_PART_FIELDS = [ContactField.FIRST_NAME, ContactField.MIDDLE_NAME, ContactField.LAST_NAME]
NAME_SOURCE_FIELDS = {ContactField.NAME, ContactField.COMPANY, *NAME_PART_FIELDS}
NON_VOICE_LABEL = re.compile("fax|pager", re.IGNORECASE)


def map_columns(table: Table, mapping: Mapping[str, str]) -> list[Column]:
    """Apply `mapping`, from column name to field, over the fields that the headers suggest."""
    columns = build_columns(table.headers)
    if unknown_names := mapping.keys() - {column.name for column in columns}:
        raise InvalidInputError(
            "unknown_column",
            f"mapping names columns that the file lacks: {sorted(unknown_names)}",
            {"mapping": ["unknown_column"]},
        )
    return [replace(column, field=ContactField(mapping.get(column.name, column.field))) for column in columns]


def find_missing_fields(columns: list[Column]) -> list[ContactField]:
    fields = {column.field for column in columns}
    missing_phone = [] if ContactField.PHONE in fields else [ContactField.PHONE]
    missing_name = [] if fields & NAME_SOURCE_FIELDS else [ContactField.NAME]
    return missing_phone + missing_name


def collect_records(table: Table, columns: list[Column], collector: RecordCollector) -> None:
    columns_by_field = {
        field: [column for column in columns if column.field == field] for field in ContactField
    }
    # A contact's first number is the default for texts, so mobile numbers come first.
    phone_columns = sorted(columns_by_field[ContactField.PHONE], key=is_mobile_column, reverse=True)
    label_columns = [find_label_column(column, columns) for column in phone_columns]
    name_columns = columns_by_field[ContactField.NAME]
    name_part_columns = [columns_by_field[field] for field in NAME_PART_FIELDS]

    for row in table.iterate_rows():
        name = get_first_cell(row, name_columns) or " ".join(
            [get_first_cell(row, part_columns) for part_columns in name_part_columns]
        )
        # An unquoted delimiter inside a cell has moved the following cells into other columns.
        if extra_text := " ".join(row.cells[len(columns) :]).strip():
            collector.skipped_rows.add_value(row.number, SkipReason.EXTRA_CELLS, name, extra_text)
            continue
        collector.add_row(
            row.number,
            name=name,
            company=get_first_cell(row, columns_by_field[ContactField.COMPANY]),
            external_id=get_first_cell(row, columns_by_field[ContactField.EXTERNAL_ID]),
            phone_texts=[
                get_cell(row, column)
                for column, label_column in zip(phone_columns, label_columns, strict=True)
                if label_column is None or not NON_VOICE_LABEL.search(get_cell(row, label_column))
            ],
        )


def get_first_cell(row: Row, columns: list[Column]) -> str:
    """Return the first cell of `columns` that is not blank."""
    for column in columns:
        if cell := get_cell(row, column):
            return cell
    return ""


def get_cell(row: Row, column: Column) -> str:
    return unescape_cell(row.cells[column.index].strip()) if column.index < len(row.cells) else ""
