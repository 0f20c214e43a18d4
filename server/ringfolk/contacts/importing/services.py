"""Previews and applies an import. An import is one transaction, so it is all or nothing."""

from collections.abc import Iterator, Mapping, Sequence
from dataclasses import dataclass, field
from itertools import islice
from typing import IO, TypedDict

from django.db import transaction
from django.db.models import BooleanField
from django.db.models.expressions import RawSQL

from ringfolk.accounts.models import Workspace
from ringfolk.contacts.importing.columns import ContactField
from ringfolk.contacts.importing.csv_records import (
    collect_records,
    find_missing_fields,
    get_cell,
    map_columns,
)
from ringfolk.contacts.importing.merge import ContactDraft, MergeResult, merge_records
from ringfolk.contacts.importing.partitions import partition_records
from ringfolk.contacts.importing.records import (
    ContactRecord,
    RecordCollector,
    RecordFile,
    SkippedValue,
    open_collector,
)
from ringfolk.contacts.importing.table import read_table
from ringfolk.contacts.limits import MAX_REPORTED_VALUE_COUNT, MAX_TEXT_LENGTH
from ringfolk.contacts.models import Contact, ContactSource
from ringfolk.contacts.services import lock_contacts, save_contacts
from ringfolk.contacts.text import clean_text
from ringfolk.core.errors import InvalidInputError
from ringfolk.core.json import encode_json

SAMPLE_CONTACT_COUNT = 5
SAMPLE_SEARCH_ROW_COUNT = 100
# Above this count, scanning the whole workspace is faster than comparing arrays of numbers.
MAX_FILTERED_RECORD_COUNT = 200
# PostgreSQL builds one hash table from each JSON array, so the scan is linear. Without IS TRUE, it
# would make the inner IN a nested loop, which reads the whole array for each contact.
SCAN_CONDITION_SQL = """
    external_id IN (SELECT json_array_elements_text(%s::json))
    OR EXISTS (
        SELECT FROM unnest(e164s) AS e164 WHERE (e164 IN (SELECT json_array_elements_text(%s::json))) IS TRUE
    )
"""


class AddressBookEntry(TypedDict):
    name: str
    company: str
    phone_numbers: list[str]


@dataclass(frozen=True)
class ColumnReport:
    name: str
    field: ContactField
    sample: str


@dataclass
class MergeSummary:
    created_count: int = 0
    updated_count: int = 0
    unchanged_count: int = 0
    skipped_rows: list[SkippedValue] = field(default_factory=list)
    sample_contacts: list[ContactDraft] = field(default_factory=list)

    def add_result(self, result: MergeResult) -> None:
        self.created_count += len(result.created)
        self.updated_count += len(result.updated)
        self.unchanged_count += len(result.unchanged)
        self.skipped_rows += result.skipped_rows
        contacts = self.sample_contacts + result.created + result.updated + result.unchanged
        self.sample_contacts = contacts[:SAMPLE_CONTACT_COUNT]


@dataclass(frozen=True)
class ImportReport:
    """`row_count` is the sum of the created, updated, unchanged, merged and skipped counts."""

    dry_run: bool
    row_count: int
    created_count: int
    updated_count: int
    unchanged_count: int
    # Rows that describe the same contact as an earlier row.
    merged_count: int
    skipped_count: int
    skipped_number_count: int
    skipped_rows: list[SkippedValue]
    skipped_numbers: list[SkippedValue]
    sample_contacts: list[ContactDraft]
    columns: Sequence[ColumnReport]
    missing_fields: Sequence[ContactField]


def import_csv(
    workspace: Workspace, file: IO[bytes], *, mapping: Mapping[str, str], dry_run: bool
) -> ImportReport:
    """A dry run reports a missing column instead of raising, so that the user can assign one."""
    table = read_table(file)
    columns = map_columns(table, mapping)
    missing_fields = find_missing_fields(columns)
    if missing_fields and not dry_run:
        field_name = missing_fields[0].value
        raise InvalidInputError(
            f"missing_{field_name}_column",
            f"file has no {field_name} column among {[column.name for column in columns]}. "
            "Assign one in mapping.",
        )

    sample_rows = list(islice(table.iterate_rows(), SAMPLE_SEARCH_ROW_COUNT))
    column_reports = []
    for column in columns:
        sample = next(filter(None, (get_cell(row, column) for row in sample_rows)), "")
        column_reports.append(ColumnReport(column.name, column.field, clean_text(sample)[:MAX_TEXT_LENGTH]))
    with open_collector(workspace.country) as collector:
        collect_records(table, columns, collector)
        summary = apply_records(workspace, collector.records, ContactSource.CSV, dry_run=dry_run)
    return build_report(collector, summary, dry_run, column_reports, missing_fields)


def import_address_book(
    workspace: Workspace, entries: Sequence[AddressBookEntry], *, dry_run: bool
) -> ImportReport:
    with open_collector(workspace.country) as collector:
        for row, entry in enumerate(entries, start=1):
            collector.add_row(
                row, name=entry["name"], company=entry["company"], phone_texts=entry["phone_numbers"]
            )
        summary = apply_records(workspace, collector.records, ContactSource.DEVICE, dry_run=dry_run)
    return build_report(collector, summary, dry_run)


@transaction.atomic
def apply_records(
    workspace: Workspace, records: RecordFile | list[ContactRecord], source: ContactSource, *, dry_run: bool
) -> MergeSummary:
    counter = None if dry_run else lock_contacts(workspace.id)
    summary = MergeSummary()
    contact_keys = workspace.contacts.values_list("external_id", "e164s").iterator()
    for partition in partition_records(records, contact_keys):
        result = merge_records(load_merge_candidates(workspace, partition), partition)
        summary.add_result(result)
        if counter is not None:
            drafts = result.created + result.updated
            save_contacts(counter, (build_contact(workspace, source, draft) for draft in drafts))
    return summary


def load_merge_candidates(workspace: Workspace, records: list[ContactRecord]) -> Iterator[ContactDraft]:
    """Yield the contacts that share an external id or a number with one of `records`."""
    record_ids = [record.external_id for record in records if record.external_id]
    record_e164s = [e164 for record in records for e164 in record.e164s]
    rows = workspace.contacts.values_list("id", "name", "company", "external_id", "e164s", "external_e164s")
    if len(records) <= MAX_FILTERED_RECORD_COUNT:
        # A union, so that each condition uses its index.
        rows = rows.filter(external_id__in=record_ids).union(rows.filter(e164s__overlap=record_e164s))
    else:
        arrays = [encode_json(values).decode() for values in (record_ids, record_e164s)]
        rows = rows.filter(RawSQL(SCAN_CONDITION_SQL, arrays, BooleanField()))
    for contact_id, name, company, external_id, e164s, external_e164s in rows.iterator():
        yield ContactDraft(contact_id, name, company, external_id, tuple(e164s), tuple(external_e164s))


def build_contact(workspace: Workspace, source: ContactSource, draft: ContactDraft) -> Contact:
    """`source` applies only to a new contact: `save_contacts` keeps that of an existing one."""
    return Contact(
        id=draft.id,
        workspace_id=workspace.id,
        source=source,
        name=draft.name,
        company=draft.company,
        external_id=draft.external_id,
        e164s=list(draft.e164s),
        external_e164s=list(draft.external_e164s),
    )


def build_report(
    collector: RecordCollector,
    summary: MergeSummary,
    dry_run: bool,
    columns: Sequence[ColumnReport] = (),
    missing_fields: Sequence[ContactField] = (),
) -> ImportReport:
    contact_count = summary.created_count + summary.updated_count + summary.unchanged_count
    skipped_rows = sorted(
        collector.skipped_rows.values + summary.skipped_rows, key=lambda skipped: skipped.row
    )
    skipped_count = collector.skipped_rows.count + len(summary.skipped_rows)
    row_count = len(collector.records) + collector.skipped_rows.count
    return ImportReport(
        dry_run=dry_run,
        row_count=row_count,
        created_count=summary.created_count,
        updated_count=summary.updated_count,
        unchanged_count=summary.unchanged_count,
        merged_count=row_count - contact_count - skipped_count,
        skipped_count=skipped_count,
        skipped_number_count=collector.skipped_numbers.count,
        skipped_rows=skipped_rows[:MAX_REPORTED_VALUE_COUNT],
        skipped_numbers=collector.skipped_numbers.values,
        sample_contacts=summary.sample_contacts,
        columns=columns,
        missing_fields=missing_fields,
    )
