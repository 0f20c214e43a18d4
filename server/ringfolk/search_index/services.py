"""Writes the search index. Call these functions in the transaction that changes the source text."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any, Protocol
from uuid import UUID

from django.db import connection

from ringfolk.core.json import encode_json
from ringfolk.search_index.models import EntryKind, SearchEntry
from ringfolk.search_index.tokenizer import tokenize_text

UPSERT_ITEM_SQL = """
    INSERT INTO search_index_searchentry
        (workspace_id, kind, object_id, number_id, thread_id, occurred_at, text, tokens)
    VALUES (%s, %s, %s, %s, %s, %s, %s, array_to_tsvector(string_to_array(%s, ' ')))
    ON CONFLICT (object_id, kind) DO UPDATE
    SET occurred_at = excluded.occurred_at, text = excluded.text, tokens = excluded.tokens
"""
UPSERT_CONTACTS_SQL = """
    INSERT INTO search_index_searchentry (workspace_id, kind, object_id, occurred_at, text, tokens)
    SELECT %s, %s, object_id, occurred_at, text, array_to_tsvector(string_to_array(tokens, ' '))
    FROM json_to_recordset(%s::json)
        AS document (object_id uuid, occurred_at timestamptz, text text, tokens text)
    ON CONFLICT (object_id, kind) DO UPDATE
    SET occurred_at = excluded.occurred_at, text = excluded.text, tokens = excluded.tokens
"""


class ThreadReference(Protocol):
    """The fields of a thread that an entry needs. The threads app is a layer above this one."""

    @property
    def id(self) -> UUID: ...

    @property
    def workspace_id(self) -> UUID: ...

    @property
    def number_id(self) -> UUID: ...


@dataclass(frozen=True)
class ContactDocument:
    contact_id: UUID
    name: str
    company: str | None
    e164s: Sequence[str]
    updated_at: datetime

    @property
    def text(self) -> str:
        return "\n".join(filter(None, [self.name, self.company, *self.e164s]))


def index_item(
    *, kind: EntryKind, object_id: UUID, thread: ThreadReference, text: str, occurred_at: datetime
) -> None:
    """Create or replace the entry of a thread's item. Text without tokens removes the entry."""
    tokens = tokenize_text(text)
    if not tokens:
        remove_item(kind=kind, object_id=object_id)
        return
    identity: list[Any] = [thread.workspace_id, kind.value, object_id, thread.number_id, thread.id]
    with connection.cursor() as cursor:
        cursor.execute(UPSERT_ITEM_SQL, [*identity, occurred_at, text, " ".join(tokens)])


def remove_item(*, kind: EntryKind, object_id: UUID) -> None:
    SearchEntry.objects.filter(kind=kind, object_id=object_id).delete()


def index_contacts(workspace_id: UUID, documents: Iterable[ContactDocument]) -> None:
    """Create or replace the entries of distinct contacts, in one statement."""
    rows = [
        {
            "object_id": document.contact_id,
            "occurred_at": document.updated_at,
            "text": (text := document.text),
            "tokens": " ".join(tokenize_text(text)),
        }
        for document in documents
    ]
    with connection.cursor() as cursor:
        cursor.execute(
            UPSERT_CONTACTS_SQL, [workspace_id, EntryKind.CONTACT.value, encode_json(rows).decode()]
        )


def remove_contacts(contact_ids: Iterable[UUID]) -> None:
    SearchEntry.objects.filter(kind=EntryKind.CONTACT, object_id__in=list(contact_ids)).delete()
