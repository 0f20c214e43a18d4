from collections.abc import Iterable
from uuid import UUID

from ringfolk.contacts.models import Contact


def get_contacts_by_e164(workspace_id: UUID, e164s: Iterable[str]) -> dict[str, Contact]:
    """Return the contact of each number that has one. A shared number gets its oldest contact."""
    requested_e164s = set(e164s)
    if not requested_e164s:
        return {}
    contacts = Contact.objects.filter(workspace_id=workspace_id, e164s__overlap=list(requested_e164s))
    newest_first = sorted(contacts, key=lambda contact: (contact.created_at, contact.id), reverse=True)
    return {e164: contact for contact in newest_first for e164 in contact.e164s if e164 in requested_e164s}
