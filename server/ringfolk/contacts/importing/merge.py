"""Merges records into contacts in memory. Merging the same records again changes nothing.

A record with an external id is authoritative for its contact. Any other record only adds what the
contact lacks, because a name from one person's address book should not replace the team's.
"""

from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass, field
from uuid import UUID

from ringfolk.contacts.importing.records import ContactRecord, SkippedValue, SkipReason
from ringfolk.contacts.limits import MAX_NUMBERS_PER_CONTACT
from ringfolk.core.ids import generate_ordered_uuid

ContactState = tuple[str, str | None, str | None, tuple[str, ...], tuple[str, ...]]


@dataclass(slots=True, eq=False)
class ContactDraft:
    """The fields of a contact that a merge uses. A model instance needs several times the memory."""

    id: UUID
    name: str
    company: str | None = None
    external_id: str | None = None
    e164s: tuple[str, ...] = ()
    external_e164s: tuple[str, ...] = ()


@dataclass
class MergeResult:
    created: list[ContactDraft] = field(default_factory=list)
    updated: list[ContactDraft] = field(default_factory=list)
    unchanged: list[ContactDraft] = field(default_factory=list)
    skipped_rows: list[SkippedValue] = field(default_factory=list)


def merge_records(existing_contacts: Iterable[ContactDraft], records: list[ContactRecord]) -> MergeResult:
    """Mutate and classify the matching `existing_contacts` without saving them."""
    merger = ContactMerger(existing_contacts)
    for record in combine_external_records(records):
        merger.merge_external_record(record)
    merger.merge_plain_records([record for record in records if record.external_id is None])
    return merger.build_result()


def combine_external_records(records: list[ContactRecord]) -> Iterable[ContactRecord]:
    """Return one record per external id, since some exports have one row per number."""
    combined: dict[str, ContactRecord] = {}
    for record in records:
        if record.external_id is None:
            continue
        first = combined.setdefault(record.external_id, record)
        if first is not record and len(first.e164s) <= MAX_NUMBERS_PER_CONTACT:
            e164s = tuple(dict.fromkeys(first.e164s + record.e164s))
            combined[record.external_id] = first._replace(
                e164s=e164s, company=first.company or record.company
            )
    return combined.values()


def get_state(contact: ContactDraft) -> ContactState:
    return contact.name, contact.company, contact.external_id, contact.e164s, contact.external_e164s


def choose_contact(candidates: Iterable[ContactDraft], record: ContactRecord) -> ContactDraft | None:
    """Prefer a contact with the name of `record`, and then the lowest id."""
    return min(candidates, key=lambda contact: (contact.name != record.name, contact.id), default=None)


class NumberIndex:
    """Finds a record's contact in constant time, even if thousands share a company's number."""

    def __init__(self, contacts: Iterable[ContactDraft]) -> None:
        # Each key keeps the contact with the lowest id.
        self._contacts_by_e164: dict[str, ContactDraft] = {}
        self._contacts_by_e164_and_name: dict[tuple[str, str], ContactDraft] = {}
        for contact in sorted(contacts, key=lambda contact: contact.id.int):
            self.add_numbers(contact, contact.e164s)

    def __contains__(self, e164: str) -> bool:
        return e164 in self._contacts_by_e164

    def add_numbers(self, contact: ContactDraft, e164s: Iterable[str]) -> None:
        for e164 in e164s:
            self._contacts_by_e164.setdefault(e164, contact)
            self._contacts_by_e164_and_name.setdefault((e164, contact.name), contact)

    def find_contact(self, record: ContactRecord) -> ContactDraft | None:
        candidates = (
            self._contacts_by_e164_and_name.get((e164, record.name), self._contacts_by_e164[e164])
            for e164 in record.e164s
            if e164 in self
        )
        return choose_contact(candidates, record)


class ContactMerger:
    def __init__(self, existing_contacts: Iterable[ContactDraft]) -> None:
        self._contacts = list(existing_contacts)
        self._contacts_by_external_id: dict[str, ContactDraft] = {}
        # The contacts that had no external id before the merge.
        self._unlinked_contacts_by_e164: dict[str, list[ContactDraft]] = defaultdict(list)
        # The state before the first change; None for a new contact.
        self._initial_states: dict[ContactDraft, ContactState | None] = {}
        self._skipped_rows: list[SkippedValue] = []
        for contact in self._contacts:
            if contact.external_id is not None:
                self._contacts_by_external_id[contact.external_id] = contact
                continue
            for e164 in contact.e164s:
                self._unlinked_contacts_by_e164[e164].append(contact)

    def merge_external_record(self, record: ContactRecord) -> None:
        contact = self._contacts_by_external_id.get(record.external_id or "")
        if contact is None:
            # Records with different external ids stay separate, even if they share a number.
            contact = self._find_unlinked_contact(record)
        # Numbers that the external system dropped are removed; numbers that a member added stay.
        dropped_e164s = set(contact.external_e164s) - set(record.e164s) if contact else set()
        kept_e164s = [e164 for e164 in contact.e164s if e164 not in dropped_e164s] if contact else []
        contact = self._assign_numbers(contact, record, tuple(dict.fromkeys([*kept_e164s, *record.e164s])))
        if contact is None:
            return
        contact.name = record.name
        contact.external_id = record.external_id
        contact.external_e164s = tuple(sorted(record.e164s))
        if record.company is not None:
            contact.company = record.company or None

    def merge_plain_records(self, records: list[ContactRecord]) -> None:
        """Call after the external records, which can rename a contact and remove its numbers."""
        if not records:
            return
        index = NumberIndex(self._contacts)
        for record in records:
            contact = index.find_contact(record)
            unowned_e164s = [e164 for e164 in record.e164s if e164 not in index]
            owned_e164s = contact.e164s if contact else ()
            contact = self._assign_numbers(contact, record, (*owned_e164s, *unowned_e164s))
            if contact is not None:
                contact.company = contact.company or record.company
                index.add_numbers(contact, unowned_e164s)

    def build_result(self) -> MergeResult:
        result = MergeResult(skipped_rows=self._skipped_rows)
        for contact, initial_state in self._initial_states.items():
            if initial_state is None:
                result.created.append(contact)
            elif initial_state == get_state(contact):
                result.unchanged.append(contact)
            else:
                result.updated.append(contact)
        return result

    def _find_unlinked_contact(self, record: ContactRecord) -> ContactDraft | None:
        candidates = (
            contact
            for e164 in record.e164s
            for contact in self._unlinked_contacts_by_e164.get(e164, [])
            if contact.external_id is None
        )
        return choose_contact(candidates, record)

    def _assign_numbers(
        self, contact: ContactDraft | None, record: ContactRecord, e164s: tuple[str, ...]
    ) -> ContactDraft | None:
        """Give `e164s` to `contact`, or to a new one. Return None if the record is skipped."""
        if len(e164s) > MAX_NUMBERS_PER_CONTACT:
            self._skipped_rows.append(SkippedValue(record.row, SkipReason.TOO_MANY_NUMBERS, record.name))
            return None
        if contact is None:
            contact = ContactDraft(generate_ordered_uuid(), record.name)
            self._contacts.append(contact)
            self._initial_states[contact] = None
        self._initial_states.setdefault(contact, get_state(contact))
        contact.e164s = e164s
        return contact
