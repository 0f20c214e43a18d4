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
    for record in records:
        if record.external_id is None:
            merger.merge_plain_record(record)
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


class ContactMerger:
    def __init__(self, existing_contacts: Iterable[ContactDraft]) -> None:
        self._contacts_by_external_id: dict[str, ContactDraft] = {}
        self._contacts_by_e164: dict[str, list[ContactDraft]] = defaultdict(list)
        # The state before the first change; None for a new contact.
        self._initial_states: dict[ContactDraft, ContactState | None] = {}
        self._skipped_rows: list[SkippedValue] = []
        for contact in existing_contacts:
            if contact.external_id is not None:
                self._contacts_by_external_id[contact.external_id] = contact
            for e164 in contact.e164s:
                self._contacts_by_e164[e164].append(contact)

    def merge_external_record(self, record: ContactRecord) -> None:
        contact = self._contacts_by_external_id.get(record.external_id or "")
        if contact is None:
            # Records with different external ids stay separate, even if they share a number.
            contact = self._find_by_number(record, is_linked_allowed=False)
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

    def merge_plain_record(self, record: ContactRecord) -> None:
        contact = self._find_by_number(record, is_linked_allowed=True)
        unowned_e164s = [e164 for e164 in record.e164s if not self._contacts_by_e164[e164]]
        contact = self._assign_numbers(contact, record, (*(contact.e164s if contact else ()), *unowned_e164s))
        if contact is not None:
            contact.company = contact.company or record.company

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

    def _find_by_number(self, record: ContactRecord, *, is_linked_allowed: bool) -> ContactDraft | None:
        """Among the contacts that have one of the numbers, prefer the one with the same name."""
        candidates = [
            contact
            for e164 in record.e164s
            for contact in self._contacts_by_e164[e164]
            if is_linked_allowed or contact.external_id is None
        ]
        return min(candidates, key=lambda contact: (contact.name != record.name, contact.id), default=None)

    def _assign_numbers(
        self, contact: ContactDraft | None, record: ContactRecord, e164s: tuple[str, ...]
    ) -> ContactDraft | None:
        """Give `e164s` to `contact`, or to a new one. Return None if the record is skipped."""
        if len(e164s) > MAX_NUMBERS_PER_CONTACT:
            self._skipped_rows.append(SkippedValue(record.row, SkipReason.TOO_MANY_NUMBERS, record.name))
            return None
        if contact is None:
            contact = ContactDraft(generate_ordered_uuid(), record.name)
            self._initial_states[contact] = None
        self._initial_states.setdefault(contact, get_state(contact))
        for e164 in set(contact.e164s) - set(e164s):
            self._contacts_by_e164[e164].remove(contact)
        for e164 in set(e164s) - set(contact.e164s):
            self._contacts_by_e164[e164].append(contact)
        contact.e164s = e164s
        return contact
