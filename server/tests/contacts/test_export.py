import csv
import io

import pytest
from django.db.models import QuerySet

from tests.contacts.helpers import import_file, post_contact, summarize_contacts
from tests.helpers import create_client


def export_rows(client):
    return list(csv.reader(io.StringIO(client.get("/api/contacts/export").getvalue().decode("utf-8-sig"))))


def test_export_has_a_column_per_number(member_client):
    post_contact(member_client, name="José Muñoz", e164s=["2125550142", "2125550143"], externalId="7")

    assert export_rows(member_client) == [
        ["Name", "Company", "Phone 1", "Phone 2", "External ID"],
        ["José Muñoz", "", "'+12125550142", "'+12125550143", "7"],
    ]


@pytest.mark.parametrize("name", ["=1+1", "+1+1", "-1+1", "@SUM(1)"])
def test_formula_is_exported_as_text(member_client, name):
    post_contact(member_client, name=name)

    assert export_rows(member_client)[1][0] == f"'{name}"


def test_company_and_external_id_are_escaped_too(member_client):
    post_contact(member_client, name="Ana = Ben", company="@Home", externalId="-7")

    assert export_rows(member_client)[1] == ["Ana = Ben", "'@Home", "'+12125550142", "'-7"]


def test_contact_with_fewer_numbers_has_empty_cells(member_client):
    post_contact(member_client, name="Ben", e164s=["2125550142", "2125550143"])
    post_contact(member_client, name="Ana", e164s=["7185550177"], externalId="7")

    assert export_rows(member_client)[1] == ["Ana", "", "'+17185550177", "", "7"]


def test_number_added_after_the_column_count_is_exported(member_client, monkeypatch):
    post_contact(member_client, e164s=["2125550142", "2125550143"])
    monkeypatch.setattr(QuerySet, "aggregate", lambda *args, **kwargs: {"count": 1})

    assert export_rows(member_client)[1][2] == "'+12125550142; +12125550143"


def test_export_excludes_other_workspaces(member_client, foreign_admin):
    post_contact(create_client(foreign_admin))

    assert export_rows(member_client)[1:] == []


def test_export_imports_into_another_workspace_unchanged(member_client, foreign_admin):
    post_contact(member_client, name="=1+1", company='"Quoted", Inc; NY')
    post_contact(member_client, name="'=2", e164s=["718-555-0177", "+44 20 7946 0958"])
    post_contact(member_client, name="'t Hooft", e164s=["646-555-0111"])
    foreign_client = create_client(foreign_admin)

    import_file(foreign_client, member_client.get("/api/contacts/export").getvalue())

    assert summarize_contacts(foreign_client) == summarize_contacts(member_client)


@pytest.mark.parametrize(
    "external_id", ["7.0", "7,0", "1E+5", "1.2E+15", "'7.0", "'7", "7.05", "-7.0", "\u0667.0"]
)
def test_external_id_survives_export_and_import(member_client, foreign_admin, external_id):
    post_contact(member_client, externalId=external_id)
    foreign_client = create_client(foreign_admin)

    import_file(foreign_client, member_client.get("/api/contacts/export").getvalue())

    assert foreign_admin.workspace.contacts.get().external_id == external_id
