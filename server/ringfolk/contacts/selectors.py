from collections.abc import Iterable, Mapping
from dataclasses import dataclass
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import OuterRef, QuerySet, Subquery

from ringfolk.accounts.models import User, Workspace
from ringfolk.accounts.selectors import get_workspace
from ringfolk.contacts.models import Contact, DeletedContact, RevisionCounter
from ringfolk.core.compiled_queries import CompiledQuery, OpaqueArray, Parameter
from ringfolk.core.errors import NotFoundError
from ringfolk.search_index.matching import build_match_condition
from ringfolk.search_index.models import EntryKind, SearchEntry
from ringfolk.search_index.tokenizer import tokenize_query

CONTACT_ORDERING = ("sort_name", "id")
MAX_SORTED_MATCHES = 2000
CHANGE_FIELDS = (
    "id",
    "workspace_id",
    "name",
    "e164s",
    "company",
    "external_id",
    "source",
    "updated_at",
    "revision",
)
CONTACTS_BY_E164_QUERY = CompiledQuery(
    Contact.objects.filter(workspace_id=Parameter("workspace_id"), e164s__overlap=OpaqueArray("e164s"))
    .order_by("-created_at", "-id")
    .values_list("e164s", "id", "name", "company")
)


class ContactLabel(NamedTuple):
    """The fields of a contact that threads and calls show. They load three times as fast as an instance."""

    id: UUID
    name: str
    company: str | None


@dataclass(frozen=True)
class ContactChange:
    revision: int
    id: UUID
    external_id: str | None
    # The contact's `CHANGE_FIELDS`, which load twice as fast as an instance. None if it was deleted.
    contact: Mapping[str, Any] | None


def get_contacts_by_e164(workspace_id: UUID, e164s: Iterable[str]) -> dict[str, ContactLabel]:
    """Return the contact of each number that has one. A shared number gets its oldest contact."""
    requested_e164s = set(e164s)
    if not requested_e164s:
        return {}
    rows = CONTACTS_BY_E164_QUERY.fetch_rows(workspace_id=workspace_id, e164s=list(requested_e164s))
    return {
        e164: ContactLabel(*label)
        for contact_e164s, *label in rows
        for e164 in contact_e164s
        if e164 in requested_e164s
    }


def get_contact(user: User, contact_id: UUID) -> Contact:
    contact = get_workspace(user).contacts.filter(id=contact_id).first()
    if contact is None:
        raise NotFoundError("not_found", f"Contact {contact_id} does not exist.")
    return contact


def filter_contacts(workspace: Workspace, query: str) -> QuerySet[Contact]:
    """Return the contacts whose name, company or numbers match `query`; all of them if it is empty."""
    if not query:
        return workspace.contacts.all()
    terms = tokenize_query(query, workspace.country)
    if not terms:
        return workspace.contacts.none()
    entries = SearchEntry.objects.filter(
        build_match_condition(terms), workspace=workspace, kind=EntryKind.CONTACT
    )
    if entries[: MAX_SORTED_MATCHES + 1].count() <= MAX_SORTED_MATCHES:
        return workspace.contacts.filter(id__in=entries.values("object_id"))
    # A frequent prefix, such as the local area code. PostgreSQL underestimates it and would sort every
    # match; a scalar subquery makes it read contacts in order and stop at a full page.
    entry_id = Subquery(entries.filter(object_id=OuterRef("id")).values("id"))
    return workspace.contacts.alias(entry_id=entry_id).filter(entry_id__isnull=False)


def list_changes(workspace_id: UUID, after_revision: int, limit: int) -> list[ContactChange]:
    """Return the latest change of each contact that changed after `after_revision`, oldest first."""
    # One upper bound for both queries, so that a commit between them leaves no gap.
    counter = RevisionCounter.objects.filter(workspace_id=workspace_id).first()
    bounds = {"revision__gt": after_revision, "revision__lte": counter.last_revision if counter else 0}
    contacts = Contact.objects.filter(workspace_id=workspace_id, **bounds).order_by("revision")
    deletions = DeletedContact.objects.filter(workspace_id=workspace_id, **bounds).order_by("revision")
    rows = contacts.values(*CHANGE_FIELDS)[:limit]
    changes = [
        *(ContactChange(row["revision"], row["id"], row["external_id"], row) for row in rows),
        *(
            ContactChange(deletion.revision, deletion.id, deletion.external_id, None)
            for deletion in deletions[:limit]
        ),
    ]
    return sorted(changes, key=lambda change: change.revision)[:limit]
