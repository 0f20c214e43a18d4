from unittest.mock import Mock

import pytest

from ringfolk.contacts.importing.services import MAX_FILTERED_RECORD_COUNT
from ringfolk.contacts.limits import MAX_REPORTED_VALUE_COUNT
from ringfolk.contacts.models import Contact
from tests.contacts.helpers import (
    generate_e164s,
    get_skip_reasons,
    import_file,
    list_contacts,
    list_names,
    post_contact,
    summarize_contacts,
)
from tests.helpers import assert_error, create_client, run_concurrently

PRIYA_FILE = "Name,Phone\nPriya Nair,718-555-0177"


def test_dry_run_reports_without_writing(member_client, events):
    report = import_file(member_client, PRIYA_FILE, dry_run=True).json()

    assert report["sampleContacts"] == [{"name": "Priya Nair", "company": None, "e164s": ["+17185550177"]}]
    assert (list_contacts(member_client), events.emitted) == ([], [])


def test_dry_run_without_a_phone_column_lists_the_columns(member_client):
    report = import_file(member_client, "Name,Reach at\nPriya Nair,718-555-0177", dry_run=True).json()

    assert report["missingFields"] == ["phone"]
    assert report["columns"] == [
        {"name": "Name", "field": "name", "sample": "Priya Nair"},
        {"name": "Reach at", "field": "ignore", "sample": "718-555-0177"},
    ]


def test_mapping_overrides_the_suggested_fields(member_client):
    content = "Name,Phone,Reach at\nPriya Nair,212-555-0199,718-555-0177"

    import_file(member_client, content, mapping={"Phone": "ignore", "Reach at": "phone"})

    assert list_contacts(member_client)[0]["e164s"] == ["+17185550177"]


def test_file_without_a_header_keeps_its_first_row(member_client):
    content = "Priya Nair,718-555-0177\nLee Tran,\nSam Okafor,212-555-0163"

    report = import_file(member_client, content, mapping={"Column 1": "name", "Column 2": "phone"}).json()

    assert list_names(member_client) == ["Priya Nair", "Sam Okafor"]
    assert get_skip_reasons(report) == [(2, "missing_phone_number")]


@pytest.mark.parametrize(
    ("mapping", "expected_code"),
    [
        ({"Cell": "phone"}, "unknown_column"),
        ({"Name": "email"}, "invalid_input"),
        (["phone"], "invalid_input"),
    ],
)
def test_invalid_mapping_is_rejected(member_client, mapping, expected_code):
    assert_error(import_file(member_client, PRIYA_FILE, mapping=mapping), 422, expected_code)


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"", "empty_file"),
        (b"Name,Phone\n", "empty_file"),
        (b"PK\x03\x04\x14\x00\x06\x00\x08\x00\x00\x00!\x00\x9d\x81", "unreadable_file"),
        (b"Phone\n718-555-0177", "missing_name_column"),
    ],
)
def test_unusable_file_is_rejected(member_client, content, expected_code):
    assert_error(import_file(member_client, content), 422, expected_code)


def test_unclosed_quote_names_its_row(member_client):
    response = import_file(member_client, f'{PRIYA_FILE}\n"Lee Tran,212-555-0142\nSam,212-555-0163')

    assert_error(response, 422, "invalid_csv")
    assert response.json()["fields"] == {"rows.3": ["invalid_csv"]}


def test_more_than_100000_rows_are_rejected(member_client):
    assert_error(import_file(member_client, "Name,Phone\n" + "A,1\n" * 100_001), 413, "too_many_rows")


def test_more_than_20_megabytes_are_rejected(member_client):
    assert_error(import_file(member_client, b"x" * (20 * 1024 * 1024 + 1)), 413, "file_too_large")


@pytest.mark.parametrize(
    ("row", "expected_reason"),
    [
        (",212-555-0142", "missing_name"),
        ("Lee,555-0142", "invalid_phone_number"),
        (f"{'x' * 201},212-555-0142", "text_too_long"),
        ("Tran, Lee,212-555-0142", "extra_cells"),
        (f"Lee,{' ::: '.join(generate_e164s(51))}", "too_many_numbers"),
    ],
    ids=lambda value: value[:20],
)
def test_unusable_row_is_skipped_with_its_reason(member_client, row, expected_reason):
    report = import_file(member_client, f"{PRIYA_FILE}\n{row}").json()

    assert get_skip_reasons(report) == [(3, expected_reason)]
    assert list_names(member_client) == ["Priya Nair"]


def test_invalid_second_number_is_reported(member_client):
    report = import_file(member_client, "Name,Mobile,Home Phone\nPriya Nair,718-555-0177,555-01").json()

    assert report["skippedNumbers"] == [
        {"row": 2, "reason": "invalid_phone_number", "name": "Priya Nair", "value": "555-01"}
    ]


def test_mobile_number_comes_first(member_client):
    import_file(member_client, "Name,Business Phone,Mobile Phone\nPriya Nair,212-555-0143,718-555-0177")

    assert list_contacts(member_client)[0]["e164s"] == ["+17185550177", "+12125550143"]


def test_company_names_a_row_without_a_name(member_client):
    import_file(member_client, "Name,Company,Phone\n,Hudson Supply,718-555-0190")

    assert list_names(member_client) == ["Hudson Supply"]


def test_match_by_number_adds_details_and_keeps_the_name(member_client):
    post_contact(member_client, name="Priya Nair", e164s=["718-555-0177"])

    import_file(member_client, "Name,Company,Phone\nPri,Nair Dental,718-555-0177 ::: 212-555-0143")

    assert summarize_contacts(member_client) == [
        ("Priya Nair", ["+17185550177", "+12125550143"], "Nair Dental")
    ]


def test_match_by_external_id_replaces_the_name_and_number(member_client):
    import_file(member_client, "Record ID,Name,Phone\n7,Priya Nair,718-555-0177")

    import_file(member_client, "Record ID,Name,Phone\n7,Priya Rao,212-555-0143")

    assert summarize_contacts(member_client) == [("Priya Rao", ["+12125550143"], None)]


def test_external_update_keeps_a_number_that_a_member_added(member_client):
    post_contact(member_client, name="Priya Nair", e164s=["718-555-0177", "646-555-0111"])
    import_file(member_client, "Record ID,Name,Phone\n7,Priya Nair,718-555-0177")

    import_file(member_client, "Record ID,Name,Phone\n7,Priya Nair,212-555-0143")

    assert list_contacts(member_client)[0]["e164s"] == ["+16465550111", "+12125550143"]


def test_external_ids_that_share_a_number_stay_separate(member_client):
    import_file(member_client, "Record ID,Name,Phone\n1,Ana,718-555-0190\n2,Ben,718-555-0190")

    assert list_names(member_client) == ["Ana", "Ben"]


def test_imported_contacts_are_searchable(member_client):
    import_file(member_client, PRIYA_FILE)

    assert list_names(member_client, q="nair") == ["Priya Nair"]


def test_failure_after_the_first_write_imports_nothing(member_client, monkeypatch):
    def raise_error(*args):
        raise RuntimeError("The index is unavailable")

    monkeypatch.setattr("ringfolk.contacts.services.index_contacts", raise_error)

    with pytest.raises(RuntimeError):
        import_file(member_client, PRIYA_FILE)
    assert list_contacts(member_client) == []


def test_query_count_does_not_depend_on_the_row_count(member_client, django_assert_max_num_queries):
    content = "Name,Phone\n" + "\n".join(f"Customer,{e164}" for e164 in generate_e164s(1000))

    with django_assert_max_num_queries(12):
        import_file(member_client, content)


def test_large_import_matches_existing_contacts_by_number_and_by_external_id(member_client):
    old_e164, *e164s = generate_e164s(MAX_FILTERED_RECORD_COUNT + 2)
    post_contact(member_client, e164s=[e164s[0]])
    post_contact(member_client, e164s=[old_e164], externalId="1")
    rows = (f"Customer,{e164},{index}" for index, e164 in enumerate(e164s))

    report = import_file(member_client, "\n".join(["Name,Phone,External ID", *rows])).json()

    assert (report["updatedCount"], report["createdCount"]) == (2, len(e164s) - 2)


def test_rows_of_one_contact_merge_across_a_partition_boundary(member_client, monkeypatch):
    monkeypatch.setattr("ringfolk.contacts.importing.partitions.PARTITION_SIZE", 1)
    post_contact(member_client, e164s=["212-555-0142", "212-555-0143"])
    content = "Name,Phone,Company\nMaria,212-555-0142,\nPriya,718-555-0177,\nMaria,212-555-0143,Acme"

    report = import_file(member_client, content).json()

    assert (report["createdCount"], report["updatedCount"], report["mergedCount"]) == (1, 1, 1)


def test_failure_in_a_later_partition_imports_nothing(member_client, monkeypatch):
    monkeypatch.setattr("ringfolk.contacts.importing.partitions.PARTITION_SIZE", 1)
    monkeypatch.setattr("ringfolk.contacts.services.index_contacts", Mock(side_effect=[None, RuntimeError]))

    with pytest.raises(RuntimeError):
        import_file(member_client, "Name,Phone\nAna,212-555-0142\nBen,718-555-0177")
    assert list_contacts(member_client) == []


def test_report_counts_more_skipped_rows_than_it_lists(member_client):
    content = "Name,Phone\n" + "Ana,none\n" * (MAX_REPORTED_VALUE_COUNT + 1)

    report = import_file(member_client, content).json()

    assert report["skippedCount"] == MAX_REPORTED_VALUE_COUNT + 1
    assert len(report["skippedRows"]) == MAX_REPORTED_VALUE_COUNT


def test_upload_that_django_stores_on_disk_is_imported(member_client, settings):
    settings.FILE_UPLOAD_MAX_MEMORY_SIZE = 0

    import_file(member_client, PRIYA_FILE)

    assert list_names(member_client) == ["Priya Nair"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_imports_create_each_contact_once(member):
    clients = [create_client(member) for _ in range(4)]

    run_concurrently([lambda client=client: import_file(client, PRIYA_FILE) for client in clients])

    assert Contact.objects.count() == 1


def test_address_book_of_4000_entries_reports_the_skipped_count(member_client):
    entries = [
        {
            "name": "" if index % 100 == 0 else f"Person {index}",
            "phoneNumbers": [] if index % 100 == 1 else [e164],
        }
        for index, e164 in enumerate(generate_e164s(4000))
    ]

    report = member_client.post("/api/contacts/import/address-book", {"entries": entries}).json()

    assert (report["createdCount"], report["skippedCount"]) == (3920, 80)
    assert Contact.objects.filter(source="device").count() == 3920


def test_address_book_entry_with_a_null_character_is_imported(member_client):
    entries = [{"name": "Priya\0 Nair", "phoneNumbers": ["718-555-0177"]}]

    member_client.post("/api/contacts/import/address-book", {"entries": entries})

    assert list_names(member_client) == ["Priya Nair"]


def test_null_character_in_a_file_is_removed(member_client):
    import_file(member_client, "Name,Phone\nPriya\0 Nair,718-555-0177")

    assert list_names(member_client) == ["Priya Nair"]


def test_external_id_that_a_spreadsheet_gave_a_decimal_still_matches(member_client):
    import_file(member_client, "Record ID,Name,Phone\n12,Priya Nair,718-555-0177")

    import_file(member_client, "Record ID,Name,Phone\n12.0,Priya Rao,718-555-0177")

    assert list_names(member_client) == ["Priya Rao"]


def test_external_ids_that_a_spreadsheet_shortened_do_not_merge_contacts(member_client):
    content = "Record ID,Name,Phone\n1.5E+11,Ana,718-555-0177\n1.5E+11,Ben,212-555-0142"

    report = import_file(member_client, content).json()

    assert get_skip_reasons(report) == [(2, "scientific_notation"), (3, "scientific_notation")]
