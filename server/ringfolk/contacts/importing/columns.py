"""Recognizes the columns of a contact export by their headers."""

import re
from dataclasses import dataclass

from django.db import models

from ringfolk.contacts.text import fold_text


class ContactField(models.TextChoices):
    NAME = "name"
    FIRST_NAME = "firstName"
    MIDDLE_NAME = "middleName"
    LAST_NAME = "lastName"
    COMPANY = "company"
    PHONE = "phone"
    EXTERNAL_ID = "externalId"
    IGNORE = "ignore"


@dataclass(frozen=True)
class Column:
    index: int
    # Unique within the file.
    name: str
    field: ContactField


SUBJECT = "(?:contact|customer|client|lead|person)"
MOBILE_WORDS = "mobile|cell|cellular|sms|whatsapp|movil|celular"
PHONE_WORD = f"(?:phone|telephone|tel|ph|telefono|telefon|{MOBILE_WORDS})"
PHONE_QUALIFIER = (
    f"(?:{SUBJECT}|number|num|no|nr|value|home|work|business|office|company|main|primary|secondary|default"
    "|other|personal|direct|alternate|alt|day|daytime|evening|car|billing|shipping|address|s)"
)

# Each pattern matches a whole header, reduced to its letters. A bare "ID" is not an external id:
# it is often a row number, and the rows of two such files would overwrite each other.
HEADER_PATTERNS = {
    ContactField.NAME: re.compile(f"(?:{SUBJECT}|full|display)*name|{SUBJECT}|nombre"),
    ContactField.FIRST_NAME: re.compile(f"{SUBJECT}?(?:(?:first|given|fore|f)name|first)"),
    ContactField.MIDDLE_NAME: re.compile(f"{SUBJECT}?(?:middle|additional)name"),
    ContactField.LAST_NAME: re.compile(f"{SUBJECT}?(?:(?:last|family|sur|l)name|last)"),
    ContactField.COMPANY: re.compile(
        "(?:company|organi[sz]ation|org|employer|empresa)(?:name)?|(?:business|account)name|business"
    ),
    ContactField.PHONE: re.compile(
        f"{PHONE_QUALIFIER}*{PHONE_WORD}(?:{PHONE_WORD}|{PHONE_QUALIFIER})*|{SUBJECT}?number|contactno"
    ),
    ContactField.EXTERNAL_ID: re.compile(f"(?:{SUBJECT}|external|record|crm)+id"),
}


def reduce_header(header: str) -> str:
    """Keep the letters, and drop a remark in parentheses, as in "Phone (required)"."""
    folded = fold_text(header)
    without_remark = folded if "fax" in folded else re.sub(r"\([^()]*\)", "", folded)
    return "".join(character for character in without_remark if character.isalpha())


def guess_field(header: str) -> ContactField:
    reduced = reduce_header(header)
    matches = (field for field, pattern in HEADER_PATTERNS.items() if pattern.fullmatch(reduced))
    return next(matches, ContactField.IGNORE)


def build_columns(headers: list[str]) -> list[Column]:
    """Give each column a unique name and the field that its header suggests."""
    columns: dict[str, Column] = {}
    for index, header in enumerate(headers):
        name = header or f"Column {index + 1}"
        while name in columns:
            name = f"{name} ({index + 1})"
        columns[name] = Column(index, name, guess_field(header))
    return list(columns.values())


def is_mobile_column(column: Column) -> bool:
    return re.search(MOBILE_WORDS, reduce_header(column.name)) is not None


def find_label_column(phone_column: Column, columns: list[Column]) -> Column | None:
    """Find the column that says which kind a number is: "Phone 2 - Label" for "Phone 2 - Value"."""
    stem = re.sub(r"value|number|[\W_]", "", fold_text(phone_column.name))
    label_names = {f"{stem}label", f"{stem}type"}
    return next(
        (column for column in columns if re.sub(r"[\W_]", "", fold_text(column.name)) in label_names), None
    )
