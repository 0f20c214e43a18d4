import pytest

from ringfolk.contacts.selectors import get_contacts_by_e164
from tests.contacts.factories import ContactFactory
from tests.contacts.helpers import generate_e164s, list_names, post_contact
from tests.helpers import assert_error, create_client


def test_create_stores_distinct_numbers_in_e164(member_client):
    contact = post_contact(member_client, e164s=["(212) 555-0142", "+1 212 555 0142", "718.555.0177"])

    assert contact["e164s"] == ["+12125550142", "+17185550177"]
    assert contact["source"] == "manual"


def test_create_names_the_invalid_number(member_client):
    response = member_client.post("/api/contacts", {"name": "Maria", "e164s": ["212-555-0142", "555-0142"]})

    assert_error(response, 422, "invalid_phone_number")
    assert response.json()["fields"] == {"e164s.1": ["invalid_phone_number"]}


@pytest.mark.parametrize(
    "body",
    [
        {"e164s": ["2125550142"]},
        {"name": "\u200b", "e164s": ["2125550142"]},
        {"name": "x" * 201, "e164s": ["2125550142"]},
        {"name": "Maria", "e164s": []},
        {"name": "Maria", "e164s": "2125550142"},
        [],
    ],
)
def test_create_rejects_an_invalid_body(member_client, body):
    assert_error(member_client.post("/api/contacts", body), 422, "invalid_input")


def test_create_rejects_a_repeated_external_id(member_client):
    post_contact(member_client, externalId="A1")

    response = member_client.post(
        "/api/contacts", {"name": "Lee", "e164s": ["7185550177"], "externalId": "A1"}
    )

    assert_error(response, 409, "duplicate_external_id")


def test_update_changes_only_the_given_fields(member_client):
    contact = post_contact(member_client, company="Santos Bakery")

    updated = member_client.patch(f"/api/contacts/{contact['id']}", {"name": "Maria Ortiz"}).json()

    assert (updated["name"], updated["company"], updated["e164s"]) == (
        "Maria Ortiz",
        "Santos Bakery",
        ["+12125550142"],
    )


def test_delete_removes_the_contact(member_client):
    contact = post_contact(member_client)

    assert member_client.delete(f"/api/contacts/{contact['id']}").status_code == 204
    assert_error(member_client.get(f"/api/contacts/{contact['id']}"), 404, "not_found")


@pytest.mark.parametrize("method", ["get", "patch", "delete"])
def test_contact_of_another_workspace_is_not_found(member_client, foreign_admin, method):
    contact = post_contact(member_client)

    response = getattr(create_client(foreign_admin), method)(f"/api/contacts/{contact['id']}")

    assert_error(response, 404, "not_found")


def test_write_notifies_the_workspace_members_only(member_client, member, teammate, foreign_admin, events):
    post_contact(member_client)

    assert [(event.name, event.recipient_ids) for event in events.emitted] == [
        ("contacts:changed", {member.id, teammate.id})
    ]


def test_list_is_sorted_without_case_and_accents(member_client):
    for name in ["Zoe", "émile", "Eva", "adam"]:
        post_contact(member_client, name=name)

    assert list_names(member_client) == ["adam", "émile", "Eva", "Zoe"]


def test_pages_cover_contacts_with_equal_names_once(member_client, workspace):
    ContactFactory.create_batch(60, workspace=workspace)

    first_page = member_client.get("/api/contacts").json()
    second_page = member_client.get("/api/contacts", {"cursor": first_page["next"]}).json()

    assert len({contact["id"] for contact in first_page["results"] + second_page["results"]}) == 60
    assert second_page["next"] is None


def test_list_takes_two_queries(member_client, workspace, django_assert_num_queries):
    for e164 in generate_e164s(20):
        ContactFactory(workspace=workspace, e164s=[e164])

    with django_assert_num_queries(2):
        member_client.get("/api/contacts")


@pytest.mark.parametrize(
    "query", ["jose", "MUÑ", "cafe jos", "212", "(212) 555-01", "5550142", "0142", "+12125550142"]
)
def test_search_matches_name_company_and_number(member_client, query):
    post_contact(member_client, name="José Muñoz", company="Muñoz Café")
    post_contact(member_client, name="Priya Nair", e164s=["718-555-0177"])

    assert list_names(member_client, q=query) == ["José Muñoz"]


def test_search_follows_a_rename(member_client):
    contact = post_contact(member_client, name="Maria Santos")

    member_client.patch(f"/api/contacts/{contact['id']}", {"name": "Maria Ortiz"})

    assert (list_names(member_client, q="santos"), list_names(member_client, q="ortiz")) == (
        [],
        ["Maria Ortiz"],
    )


def test_search_excludes_other_workspaces(member_client, foreign_admin):
    post_contact(create_client(foreign_admin))

    assert list_names(member_client, q="maria") == []


def test_lookup_accepts_any_number_format(member_client):
    contact = post_contact(member_client)

    assert member_client.get("/api/contacts/lookup", {"number": "(212) 555-0142"}).json() == {
        "contact": contact
    }


def test_lookup_of_an_unknown_number_is_null(member_client):
    assert member_client.get("/api/contacts/lookup", {"number": "55501"}).json() == {"contact": None}


def test_shared_number_belongs_to_the_oldest_contact(member_client, workspace):
    post_contact(member_client, name="Front desk")
    post_contact(member_client, name="Accounting")

    assert get_contacts_by_e164(workspace.id, ["+12125550142"])["+12125550142"].name == "Front desk"
