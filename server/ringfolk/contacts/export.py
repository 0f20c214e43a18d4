"""Writes contacts as CSV that a spreadsheet opens safely and that the import reads back."""

import codecs
import re
from typing import IO

from django.db import connection
from django.db.models import Max

from ringfolk.accounts.models import Workspace
from ringfolk.contacts.selectors import CONTACT_ORDERING

# A spreadsheet evaluates a cell that starts with one of these characters. Leading apostrophes are
# part of the pattern so that `unescape_cell` restores every text exactly. PostgreSQL uses it too.
FORMULA_START = re.compile(r"'*[=+\-@\t\r]")
# An external id such as 7.0 or 1E+5, which the import would take for a number that a spreadsheet reformatted.
NUMBER_LIKE_ID = re.compile(r"'*[0-9]+(?:[.,]0|(?:[.,][0-9]+)?E\+[0-9]+)$")
# Quoting keeps a cell whole in spreadsheets that split at semicolons.
COPY_SQL = """
    COPY (SELECT {cells} FROM contacts_contact WHERE workspace_id = %(workspace_id)s ORDER BY {ordering})
    TO STDOUT (FORMAT csv, HEADER, FORCE_QUOTE *)
"""


def escape_cell(text: str) -> str:
    return f"'{text}" if FORMULA_START.match(text) else text


def unescape_cell(text: str) -> str:
    return text.removeprefix("'") if FORMULA_START.match(text) else text


def export_contacts(workspace: Workspace, output: IO[bytes]) -> None:
    """PostgreSQL produces the rows, several times faster than Python's `csv` module."""
    phone_column_count = workspace.contacts.aggregate(count=Max("e164s__len", default=1))["count"]
    cells_by_header = {
        "Name": build_text_cell_sql("name", "text_pattern"),
        "Company": build_text_cell_sql("company", "text_pattern"),
        **{
            f"Phone {index}": build_phone_cell_sql(index, phone_column_count)
            for index in range(1, phone_column_count + 1)
        },
        "External ID": build_text_cell_sql("external_id", "id_pattern"),
    }
    statement = COPY_SQL.format(
        cells=", ".join(f'{cell} AS "{header}"' for header, cell in cells_by_header.items()),
        ordering=", ".join(CONTACT_ORDERING),
    )
    parameters = {
        "workspace_id": workspace.id,
        "text_pattern": f"^{FORMULA_START.pattern}",
        "id_pattern": f"^(?:{FORMULA_START.pattern}|{NUMBER_LIKE_ID.pattern})",
    }
    # Excel reads UTF-8 only after a byte order mark.
    output.write(codecs.BOM_UTF8)
    with connection.cursor() as cursor, cursor.copy(statement, parameters) as rows:
        output.writelines(rows)


def build_text_cell_sql(column: str, pattern_name: str) -> str:
    """Return an SQL expression that escapes `column` if it matches the parameter `pattern_name`."""
    return f"CASE WHEN {column} ~ %({pattern_name})s THEN '''' || {column} ELSE {column} END"


def build_phone_cell_sql(index: int, column_count: int) -> str:
    """A number starts with "+", so it is always escaped. `index` is from 1."""
    if index < column_count:
        return f"'''' || e164s[{index}]"
    # The last column also takes any number that a concurrent write added after the count.
    return f"'''' || nullif(array_to_string(e164s[{index}:], '; '), '')"
