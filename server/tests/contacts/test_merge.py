from collections import Counter
from unittest.mock import patch

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from ringfolk.contacts.importing.merge import choose_contact, merge_records
from ringfolk.contacts.importing.partitions import partition_records
from ringfolk.contacts.importing.records import ContactRecord
from tests.contacts.helpers import generate_e164s

# Few distinct values, so that records overlap in every way.
record_lists = st.lists(
    st.builds(
        ContactRecord,
        row=st.just(1),
        name=st.sampled_from(["Ana", "Ben", "Cy"]),
        e164s=st.lists(st.sampled_from(generate_e164s(6)), min_size=1, max_size=3, unique=True).map(tuple),
        company=st.sampled_from([None, "Acme", "Hudson"]),
        external_id=st.sampled_from([None, None, "1", "2"]),
    ),
    max_size=6,
)


def get_keys(holder):
    return {holder.external_id, *holder.e164s} - {None}


def apply_records(contacts, records):
    result = merge_records(contacts, records)
    return contacts + result.created, result


@settings(max_examples=500)
@given(record_lists, record_lists)
def test_merging_the_same_records_again_changes_nothing(earlier_records, records):
    contacts, _ = apply_records([], earlier_records)
    contacts, _ = apply_records(contacts, records)

    _, result = apply_records(contacts, records)

    assert (result.created, result.updated) == ([], [])


@given(record_lists, record_lists)
def test_every_merged_number_belongs_to_a_contact(earlier_records, records):
    contacts, _ = apply_records([], earlier_records)

    contacts, _ = apply_records(contacts, records)

    stored_e164s = {e164 for contact in contacts for e164 in contact.e164s}
    assert {e164 for record in records for e164 in record.e164s} <= stored_e164s


def build_records_with_one_number(count):
    return [ContactRecord(1, f"Name {index}", ("+12125550142",), None, str(index)) for index in range(count)]


def test_shared_number_matches_the_contact_with_the_same_name():
    contacts, _ = apply_records([], build_records_with_one_number(20))

    _, result = apply_records(contacts, [ContactRecord(1, "Name 7", ("+12125550142",), "Acme")])

    assert [contact.external_id for contact in result.updated] == ["7"]


@pytest.mark.parametrize("external_id", [None, "new"])
def test_candidate_count_does_not_grow_with_the_contacts_of_a_number(monkeypatch, external_id):
    contacts, _ = apply_records([], build_records_with_one_number(20))
    compared_contacts = []

    def record_candidates(candidates, record):
        compared_contacts.extend(candidates)
        return choose_contact(compared_contacts, record)

    monkeypatch.setattr("ringfolk.contacts.importing.merge.choose_contact", record_candidates)

    merge_records(contacts, [ContactRecord(1, "Ana", ("+12125550142",), None, external_id)])

    assert len(compared_contacts) == (0 if external_id else 1)


@settings(max_examples=500)
@given(record_lists, record_lists)
def test_partitions_share_no_matching_contact_and_no_key(earlier_records, records):
    contacts, _ = apply_records([], earlier_records)
    contact_keys = [(contact.external_id, contact.e164s) for contact in contacts]

    with patch("ringfolk.contacts.importing.partitions.PARTITION_SIZE", 1):
        partitions = list(partition_records(records, contact_keys))

    key_sets = [set().union(*map(get_keys, partition)) for partition in partitions]
    for holder in [*contacts, *records]:
        assert sum(not keys.isdisjoint(get_keys(holder)) for keys in key_sets) <= 1


@given(record_lists)
def test_partitions_contain_each_record_once(records):
    with patch("ringfolk.contacts.importing.partitions.PARTITION_SIZE", 2):
        partitions = list(partition_records(records, []))

    assert Counter(record for partition in partitions for record in partition) == Counter(records)
