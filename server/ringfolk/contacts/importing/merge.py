"""Merges records into contacts in memory. Merging the same records again changes nothing.

A record with an external id is authoritative for its contact. Any other record only adds what the
contact lacks, because a name from one person's address book should not replace the team's.
"""

import hashlib
from collections import defaultdict
from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from functools import reduce
from uuid import UUID

from ringfolk.contacts.importing.records import ContactRecord, Records, SkippedValue, SkipReason
from ringfolk.contacts.limits import MAX_NUMBERS_PER_CONTACT
from ringfolk.core.ids import generate_ordered_uuid
from ringfolk.core.json import encode_json


@dataclass(slots=True, eq=False)
class ContactDraft:
    """The fields of a contact that a merge uses. A model instance needs several times the memory."""

    id: UUID
    name: str
    company: str | None = None
    external_id: str | None = None
    e164s: tuple[str, ...] = ()
    external_e164s: tuple[str, ...] = ()

    def set_external_e164s(self, e164s: tuple[str, ...]) -> None:
        # They usually equal `e164s`, and sharing that tuple saves a sixth of the draft's memory.
        self.external_e164s = self.e164s if e164s == self.e164s else e164s

    def compute_digest(self) -> bytes:
        """Return a value that changes with any field, and is much smaller than a copy."""
        return hashlib.blake2b(encode_json(self), digest_size=12).digest()


@dataclass
class MergeResult:
    created: list[ContactDraft] = field(default_factory=list)
    updated: list[ContactDraft] = field(default_factory=list)
    unchanged: list[ContactDraft] = field(default_factory=list)
    skipped_rows: list[SkippedValue] = field(default_factory=list)


def merge_records(existing_contacts: Iterable[ContactDraft], records: Records) -> MergeResult:
    """Mutate and classify the matching `existing_contacts` without saving them."""
    repeated_records = find_repeated_records(records)
    merger = ContactMerger(existing_contacts)
    for record in combine_external_records(records, repeated_records):
        merger.merge_external_record(record)
    for record in records:
        if record.external_id is None:
            merger.merge_plain_record(record)
    return merger.build_result()


def find_repeated_records(records: Records) -> dict[str, list[ContactRecord]]:
    """Return the records after the first of each external id, since some exports have one row per number."""
    seen_ids: set[str] = set()
    repeated_records = defaultdict(list)
    for record in records:
        if record.external_id in seen_ids:
            repeated_records[record.external_id].append(record)
        elif record.external_id is not None:
            seen_ids.add(record.external_id)
    return repeated_records


def combine_external_records(
    records: Records, repeated_records: dict[str, list[ContactRecord]]
) -> Iterator[ContactRecord]:
    """Yield one record per external id, in the order of their first rows."""
    combined_ids = set()
    for record in records:
        if record.external_id is None or record.external_id in combined_ids:
            continue
        if record.external_id in repeated_records:
            combined_ids.add(record.external_id)
        yield reduce(combine_records, repeated_records.pop(record.external_id, []), record)


def combine_records(first: ContactRecord, later: ContactRecord) -> ContactRecord:
    if len(first.e164s) > MAX_NUMBERS_PER_CONTACT:
        return first
    e164s = tuple(dict.fromkeys(first.e164s + later.e164s))
    return first._replace(e164s=e164s, company=first.company or later.company)


class ContactMerger:
    def __init__(self, existing_contacts: Iterable[ContactDraft]) -> None:
        self._contacts_by_external_id: dict[str, ContactDraft] = {}
        # Tuples, which need half the memory of lists.
        self._contacts_by_e164: dict[str, tuple[ContactDraft, ...]] = {}
        # The digest before the first change; None for a new contact.
        self._initial_digests: dict[ContactDraft, bytes | None] = {}
        self._skipped_rows: list[SkippedValue] = []
        for contact in existing_contacts:
            if contact.external_id is not None:
                self._contacts_by_external_id[contact.external_id] = contact
            for e164 in contact.e164s:
                self._contacts_by_e164[e164] = (*self._get_owners(e164), contact)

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
        contact.external_id = contact.external_id or record.external_id
        contact.set_external_e164s(tuple(sorted(record.e164s)))
        if record.company is not None:
            contact.company = record.company or None

    def merge_plain_record(self, record: ContactRecord) -> None:
        contact = self._find_by_number(record, is_linked_allowed=True)
        unowned_e164s = [e164 for e164 in record.e164s if not self._get_owners(e164)]
        contact = self._assign_numbers(contact, record, (*(contact.e164s if contact else ()), *unowned_e164s))
        if contact is not None:
            contact.company = contact.company or record.company

    def build_result(self) -> MergeResult:
        result = MergeResult(skipped_rows=self._skipped_rows)
        for contact, initial_digest in self._initial_digests.items():
            if initial_digest is None:
                result.created.append(contact)
            elif initial_digest == contact.compute_digest():
                result.unchanged.append(contact)
            else:
                result.updated.append(contact)
        return result

    def _get_owners(self, e164: str) -> tuple[ContactDraft, ...]:
        return self._contacts_by_e164.get(e164, ())

    def _find_by_number(self, record: ContactRecord, *, is_linked_allowed: bool) -> ContactDraft | None:
        """Among the contacts that have one of the numbers, prefer the one with the same name."""
        candidates = [
            contact
            for e164 in record.e164s
            for contact in self._get_owners(e164)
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
            self._initial_digests[contact] = None
        elif contact not in self._initial_digests:
            self._initial_digests[contact] = contact.compute_digest()
        for e164 in set(contact.e164s) - set(e164s):
            self._contacts_by_e164[e164] = tuple(
                owner for owner in self._get_owners(e164) if owner != contact
            )
        for e164 in set(e164s) - set(contact.e164s):
            self._contacts_by_e164[e164] = (*self._get_owners(e164), contact)
        contact.e164s = e164s
        return contact
