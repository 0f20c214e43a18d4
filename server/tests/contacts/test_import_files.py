"""Exports of real products, and the same exports as people and spreadsheets save them."""

import csv
import io
from pathlib import Path

import pytest
from hypothesis import given
from hypothesis import strategies as st

from ringfolk.contacts.importing.csv_records import collect_records, map_columns
from ringfolk.contacts.importing.records import open_collector
from ringfolk.contacts.importing.table import read_table
from ringfolk.core.errors import ApiError
from tests.contacts.helpers import get_skip_reasons, import_file, list_contacts, summarize_contacts
from tests.helpers import assert_error

FIXTURE_DIRECTORY = Path(__file__).parent / "fixtures"
JOSE = ("José Muñoz", ["+12125550142"], "Muñoz Café")
PRIYA = ("Priya Nair", ["+17185550177"], None)
EXPECTED_CONTACTS = {
    "plain.csv": [JOSE, PRIYA],
    "google.csv": [("José Muñoz", ["+12125550142", "+12125550143"], "Muñoz Café"), PRIYA],
    "google-old-utf16.csv": [JOSE, PRIYA],
    "outlook-windows-1252.csv": [JOSE, PRIYA],
    "crm-export.csv": [JOSE, PRIYA],
    "spreadsheet-title-semicolon.csv": [JOSE, PRIYA],
    "bad-rows.csv": [("José Muñoz", ["+12125550142"], None), PRIYA],
}
ENCODINGS = {"google-old-utf16.csv": "utf-16", "outlook-windows-1252.csv": "cp1252"}
VARIANTS = [
    {"delimiter": ";"},
    {"delimiter": "\t"},
    {"delimiter": "|"},
    {"line_end": "\n"},
    {"line_end": "\r"},
    {"change_case": str.upper},
    {"change_case": str.lower},
    {"blank_row": []},
    {"blank_row": ["", " ", ""]},
    {"title_rows": [["Phone"], ["Exported by Dana, March 2027"]]},
    {"title_rows": [["Harbor Plumbing", "(212) 555-0100"]], "delimiter": ";"},
]


def read_fixture(name):
    return (FIXTURE_DIRECTORY / name).read_bytes()


def rewrite_fixture(name, *, delimiter=",", line_end="\r\n", change_case=str, title_rows=(), blank_row=None):
    encoding = ENCODINGS.get(name, "utf-8-sig")
    has_title = name == "spreadsheet-title-semicolon.csv"
    reader = csv.reader(io.StringIO(read_fixture(name).decode(encoding)), delimiter=";" if has_title else ",")
    header, *rows = list(reader)[2 if has_title else 0 :]
    output = io.StringIO()
    writer = csv.writer(output, delimiter=delimiter, lineterminator=line_end)
    for row in [*title_rows, [change_case(cell) for cell in header], *rows]:
        writer.writerows([row] if blank_row is None else [blank_row, row])
    return output.getvalue().encode(encoding)


@pytest.mark.parametrize("name", EXPECTED_CONTACTS)
def test_file_gives_its_contacts(member_client, name):
    import_file(member_client, read_fixture(name))

    assert summarize_contacts(member_client) == EXPECTED_CONTACTS[name]


@pytest.mark.parametrize("name", EXPECTED_CONTACTS)
@pytest.mark.parametrize("variant", VARIANTS, ids=str)
def test_variant_gives_the_same_contacts(member_client, name, variant):
    import_file(member_client, rewrite_fixture(name, **variant))

    assert summarize_contacts(member_client) == EXPECTED_CONTACTS[name]


@pytest.mark.parametrize("name", EXPECTED_CONTACTS)
def test_second_import_changes_nothing(member_client, name):
    import_file(member_client, read_fixture(name))
    contacts = list_contacts(member_client)

    report = import_file(member_client, read_fixture(name)).json()

    assert (report["createdCount"], report["updatedCount"], report["unchangedCount"]) == (0, 0, 2)
    assert list_contacts(member_client) == contacts


def test_record_id_is_the_external_id(member_client):
    import_file(member_client, read_fixture("crm-export.csv"))

    assert [contact["externalId"] for contact in list_contacts(member_client)] == ["2125550188", "2125550189"]


def test_damaged_rows_are_reported_and_repeated_rows_merged(member_client):
    report = import_file(member_client, read_fixture("bad-rows.csv")).json()

    assert get_skip_reasons(report) == [(3, "scientific_notation"), (4, "missing_phone_number")]
    assert (report["rowCount"], report["createdCount"], report["mergedCount"]) == (5, 2, 1)


def test_file_without_a_phone_column_imports_nothing(member_client):
    response = import_file(member_client, read_fixture("no-phone-column.csv"))

    assert_error(response, 422, "missing_phone_column")
    assert "no phone column" in response.json()["message"]
    assert list_contacts(member_client) == []


@pytest.mark.parametrize("variant", VARIANTS, ids=str)
def test_variant_without_a_phone_column_names_the_missing_column(member_client, variant):
    response = import_file(member_client, rewrite_fixture("no-phone-column.csv", **variant))

    assert_error(response, 422, "missing_phone_column")


@pytest.mark.parametrize(
    "header",
    [
        "firstName,lastName,phone_number_1",
        "First name,Surname,Mobile Number",
        "FIRST,LAST,Cell",
        "First,Last,Tel.",
    ],
)
def test_other_header_names_are_recognized(member_client, header):
    import_file(member_client, f"{header}\nPriya,Nair,718-555-0177")

    assert summarize_contacts(member_client) == [PRIYA]


@pytest.mark.parametrize(
    "header", ["Fax Number", "Phone (fax)", "Phone Extension", "Account Number", "ID", "Pager"]
)
def test_other_numeric_columns_are_ignored(member_client, header):
    import_file(member_client, f"{header},Name,Phone\n2125550199,Priya Nair,718-555-0177")

    assert [(contact["e164s"], contact["externalId"]) for contact in list_contacts(member_client)] == [
        (["+17185550177"], None)
    ]


@pytest.mark.parametrize(
    "cell",
    [
        "7185550177.00",
        "7185550177,0",
        "7,185,550,177",
        "7.185550177E+09",
        '=""7185550177""',
        "'+17185550177",
        "\u202d(718) 555-0177\u202c",
        "718\u00a0555\u20110177",
        "tel:+17185550177",
        "718-555-0177 x12",
    ],
)
def test_spreadsheet_number_forms_are_read(member_client, cell):
    import_file(member_client, f'Name,Phone\nPriya Nair,"{cell}"')

    assert summarize_contacts(member_client) == [PRIYA]


@pytest.mark.parametrize("separator", [";", ", ", " / ", "/", "\n", " or "])
def test_cell_can_hold_several_numbers(member_client, separator):
    import_file(member_client, f'Name,Phone\nPriya Nair,"7185550177{separator}2125550143"')

    assert list_contacts(member_client)[0]["e164s"] == ["+17185550177", "+12125550143"]


@pytest.mark.parametrize(
    ("name", "encoding"), [("Renée™", "utf-8"), ("Иван", "utf-8"), ("王伟", "utf-16"), ("Renée™", "cp1252")]
)
def test_short_file_is_decoded_exactly(name, encoding):
    table = read_table(io.BytesIO(f"Name,Phone\n{name},718-555-0177".encode(encoding)))

    assert next(table.iterate_rows()).cells[0] == name


CSV_FRAGMENTS = ["Name", "Phone", "Record ID", "José", "2125550142", "2.1E+09", *",;\t\"\n\r \0=+'"]


@given(
    st.binary(max_size=200)
    | st.lists(st.sampled_from(CSV_FRAGMENTS)).map(lambda parts: "".join(parts).encode())
)
def test_any_content_gives_an_api_error_or_accounts_for_every_row(content):
    try:
        table = read_table(io.BytesIO(content))
    except ApiError:
        return
    with open_collector("US") as collector:
        collect_records(table, map_columns(table, {}), collector)

    assert len(collector.records) + collector.skipped_rows.count == len(list(table.iterate_rows()))
