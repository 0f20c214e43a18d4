"""Writes contacts together with their revisions, search entries and events."""

from collections.abc import Iterable, Sequence
from datetime import datetime
from itertools import islice
from typing import TypedDict, Unpack
from uuid import UUID

from django.db import connection, transaction
from django.utils import timezone

from ringfolk.accounts.models import User, Workspace
from ringfolk.accounts.selectors import get_member_ids, get_workspace
from ringfolk.contacts.events import CONTACTS_CHANGED
from ringfolk.contacts.models import Contact, DeletedContact, RevisionCounter
from ringfolk.contacts.selectors import get_contact
from ringfolk.contacts.text import build_sort_name
from ringfolk.core.errors import ConflictError, InvalidInputError
from ringfolk.core.json import encode_json
from ringfolk.core.phone_numbers import find_e164
from ringfolk.events.publisher import publish_event
from ringfolk.search_index.services import ContactDocument, index_contacts, remove_contacts

WRITE_BATCH_SIZE = 1000
# `bulk_create` prepares each value in Python, which took a third of a large import's time.
UPSERT_SQL = """
    INSERT INTO contacts_contact SELECT * FROM json_populate_recordset(NULL::contacts_contact, %s::json)
    ON CONFLICT (id) DO UPDATE
    SET name = excluded.name, sort_name = excluded.sort_name, company = excluded.company,
        e164s = excluded.e164s, external_id = excluded.external_id, external_e164s = excluded.external_e164s,
        revision = excluded.revision, updated_at = excluded.updated_at
"""


class ContactFields(TypedDict, total=False):
    name: str
    company: str | None
    e164s: list[str]
    external_id: str | None


def lock_contacts(workspace_id: UUID) -> RevisionCounter:
    """Serialize the workspace's contact writes until the transaction ends. Call before reading."""
    counter, _ = RevisionCounter.objects.select_for_update().get_or_create(workspace_id=workspace_id)
    return counter


def save_contacts(counter: RevisionCounter, contacts: Iterable[Contact]) -> None:
    """Insert or update `contacts`, holding one batch in memory. `counter` comes from `lock_contacts`."""
    initial_revision, now = counter.last_revision, timezone.now()
    remaining_contacts = iter(contacts)
    while batch := list(islice(remaining_contacts, WRITE_BATCH_SIZE)):
        save_batch(counter, batch, now)
    if counter.last_revision != initial_revision:
        commit_revision(counter)


def save_batch(counter: RevisionCounter, contacts: Sequence[Contact], now: datetime) -> None:
    for contact in contacts:
        counter.last_revision += 1
        contact.revision = counter.last_revision
        contact.sort_name = build_sort_name(contact.name)
        contact.updated_at = now
    column_names = [field.attname for field in Contact._meta.fields]
    rows = [{name: getattr(contact, name) for name in column_names} for contact in contacts]
    with connection.cursor() as cursor:
        cursor.execute(UPSERT_SQL, [encode_json(rows).decode()])
    index_contacts(
        counter.workspace_id,
        (
            ContactDocument(contact.id, contact.name, contact.company, contact.e164s, now)
            for contact in contacts
        ),
    )


def remove_contact(counter: RevisionCounter, contact: Contact) -> None:
    counter.last_revision += 1
    DeletedContact.objects.create(
        id=contact.id,
        workspace_id=contact.workspace_id,
        external_id=contact.external_id,
        revision=counter.last_revision,
    )
    remove_contacts([contact.id])
    contact.delete()
    commit_revision(counter)


def commit_revision(counter: RevisionCounter) -> None:
    counter.save()
    publish_event(CONTACTS_CHANGED, counter, get_member_ids(counter.workspace_id))


def parse_contact_numbers(texts: Sequence[str], country: str) -> list[str]:
    """Return the distinct numbers in E.164, or raise an error that names each invalid index."""
    e164s = [find_e164(text, country) for text in texts]
    if invalid_indexes := [index for index, e164 in enumerate(e164s) if e164 is None]:
        raise InvalidInputError(
            "invalid_phone_number",
            f"{texts[invalid_indexes[0]]!r} is not a valid number in {country}.",
            {f"e164s.{index}": ["invalid_phone_number"] for index in invalid_indexes},
        )
    return list(dict.fromkeys(filter(None, e164s)))


def apply_fields(contact: Contact, workspace: Workspace, fields: ContactFields) -> None:
    contact.name = fields.get("name", contact.name)
    contact.company = fields.get("company", contact.company) or None
    contact.external_id = fields.get("external_id", contact.external_id) or None
    if "e164s" in fields:
        contact.e164s = parse_contact_numbers(fields["e164s"], workspace.country)
    other_contacts = workspace.contacts.exclude(id=contact.id)
    if fields.get("external_id") and other_contacts.filter(external_id=contact.external_id).exists():
        raise ConflictError(
            "duplicate_external_id", f"Another contact has externalId {contact.external_id!r}."
        )


@transaction.atomic
def create_contact(user: User, **fields: Unpack[ContactFields]) -> Contact:
    workspace = get_workspace(user)
    counter = lock_contacts(workspace.id)
    contact = Contact(workspace=workspace)
    apply_fields(contact, workspace, fields)
    save_contacts(counter, [contact])
    return contact


@transaction.atomic
def update_contact(user: User, contact_id: UUID, **fields: Unpack[ContactFields]) -> Contact:
    workspace = get_workspace(user)
    counter = lock_contacts(workspace.id)
    contact = get_contact(user, contact_id)
    apply_fields(contact, workspace, fields)
    save_contacts(counter, [contact])
    return contact


@transaction.atomic
def delete_contact(user: User, contact_id: UUID) -> None:
    counter = lock_contacts(get_workspace(user).id)
    remove_contact(counter, get_contact(user, contact_id))
