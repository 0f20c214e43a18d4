"""Writes contacts as CSV that a spreadsheet opens safely and that the import reads back."""

import csv
import io
import re

from ringfolk.accounts.models import Workspace
from ringfolk.contacts.selectors import CONTACT_ORDERING

# A spreadsheet evaluates a cell that starts with one of these characters. Leading apostrophes are
# part of the pattern so that `unescape_cell` restores every text exactly.
FORMULA_START = re.compile(r"'*[=+\-@\t\r]")


def escape_cell(text: str) -> str:
    return f"'{text}" if FORMULA_START.match(text) else text


def unescape_cell(text: str) -> str:
    return text.removeprefix("'") if FORMULA_START.match(text) else text


def export_contacts(workspace: Workspace) -> bytes:
    contacts = workspace.contacts.order_by(*CONTACT_ORDERING).values_list(
        "name", "company", "external_id", "e164s"
    )
    phone_column_count = max((len(e164s) for *_, e164s in contacts), default=1)
    output = io.StringIO()
    # Quoting keeps a cell whole in spreadsheets that split at semicolons.
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(
        ["Name", "Company", *(f"Phone {index + 1}" for index in range(phone_column_count)), "External ID"]
    )
    for name, company, external_id, e164s in contacts:
        padding = [""] * (phone_column_count - len(e164s))
        writer.writerow(escape_cell(cell or "") for cell in [name, company, *e164s, *padding, external_id])
    # Excel reads UTF-8 only after a byte order mark.
    return output.getvalue().encode("utf-8-sig")
