import pytest
from django.utils import timezone

from ringfolk.contacts.models import SyncKey
from ringfolk.core.pagination import encode_cursor
from tests.contacts.helpers import (
    generate_e164s,
    import_file,
    list_contacts,
    post_contact,
    summarize_contacts,
)
from tests.helpers import JsonClient, assert_error, create_client

PRIYA = {"name": "Priya Nair", "e164s": ["718-555-0177"], "company": "Nair Dental"}


@pytest.fixture
def created_key(admin_client):
    return admin_client.post("/api/sync-keys", {"name": "CRM"}).json()


@pytest.fixture
def key_client(created_key):
    return JsonClient(created_key["secret"])


def get_changes(client, cursor=None):
    return client.get("/api/sync/changes", {"cursor": cursor} if cursor else {}).json()


def test_key_list_omits_the_secret(admin_client, created_key):
    response = admin_client.get("/api/sync-keys")

    assert response.json()["results"] == [created_key["key"]]
    assert created_key["secret"] not in response.content.decode()


def test_secret_is_not_stored(created_key):
    assert created_key["secret"] not in str(SyncKey.objects.values().get())


@pytest.mark.parametrize("method", ["get", "post"])
def test_member_cannot_manage_keys(member_client, method):
    assert_error(getattr(member_client, method)("/api/sync-keys"), 403, "admin_required")


def test_admin_of_another_workspace_cannot_revoke_a_key(created_key, foreign_admin):
    response = create_client(foreign_admin).delete(f"/api/sync-keys/{created_key['key']['id']}")

    assert_error(response, 404, "not_found")


def test_revoked_key_is_rejected(admin_client, created_key, key_client):
    admin_client.delete(f"/api/sync-keys/{created_key['key']['id']}")

    assert_error(key_client.get("/api/sync/changes"), 401, "unauthenticated")


def test_key_of_a_deleted_workspace_is_rejected_before_the_purge(workspace, key_client):
    workspace.deleted_at = timezone.now()
    workspace.save()

    assert_error(key_client.get("/api/sync/changes"), 401, "unauthenticated")


@pytest.mark.parametrize("path", ["/api/me", "/api/threads", "/api/contacts", "/api/sync-keys"])
def test_key_is_rejected_outside_the_sync_routes(key_client, path):
    assert_error(key_client.get(path), 401, "unauthenticated")


def test_sync_routes_require_a_key(admin_client, anonymous_client):
    statuses = [client.get("/api/sync/changes").status_code for client in (admin_client, anonymous_client)]

    assert statuses == [401, 401]


def test_use_of_a_key_is_recorded(admin_client, key_client):
    get_changes(key_client)

    assert admin_client.get("/api/sync-keys").json()["results"][0]["lastUsedAt"] is not None


def test_upsert_creates_a_contact(key_client):
    response = key_client.put("/api/sync/contacts/people/7", PRIYA)

    assert response.status_code == 201
    assert (response.json()["externalId"], response.json()["source"]) == ("people/7", "external")


def test_upsert_updates_by_external_id_and_keeps_an_omitted_company(key_client, admin_client):
    key_client.put("/api/sync/contacts/7", PRIYA)

    response = key_client.put("/api/sync/contacts/7", {"name": "Priya Rao", "e164s": ["212-555-0143"]})

    assert response.status_code == 200
    assert summarize_contacts(admin_client) == [("Priya Rao", ["+12125550143"], "Nair Dental")]


def test_upsert_with_a_null_company_removes_it(key_client):
    key_client.put("/api/sync/contacts/7", PRIYA)

    assert key_client.put("/api/sync/contacts/7", {**PRIYA, "company": None}).json()["company"] is None


def test_upsert_links_the_contact_that_has_the_number(key_client, admin_client):
    contact = post_contact(admin_client, e164s=["718-555-0177"])

    assert key_client.put("/api/sync/contacts/7", PRIYA).json()["id"] == contact["id"]


def test_upsert_rejects_an_invalid_number(key_client):
    response = key_client.put("/api/sync/contacts/7", {**PRIYA, "e164s": ["555"]})

    assert_error(response, 422, "invalid_phone_number")


def test_delete_can_be_repeated(key_client, admin_client):
    key_client.put("/api/sync/contacts/7", PRIYA)

    assert [key_client.delete("/api/sync/contacts/7").status_code for _ in range(2)] == [204, 204]
    assert list_contacts(admin_client) == []


def test_changes_list_edits_and_deletions_after_the_cursor(key_client, admin_client):
    post_contact(admin_client, name="Unchanged")
    edited = post_contact(admin_client, name="Maria Santos")
    deleted = key_client.put("/api/sync/contacts/7", PRIYA).json()
    cursor = get_changes(key_client)["cursor"]

    admin_client.delete(f"/api/contacts/{deleted['id']}")
    edited = admin_client.patch(f"/api/contacts/{edited['id']}", {"name": "Maria Ortiz"}).json()

    assert get_changes(key_client, cursor)["results"] == [
        {"id": deleted["id"], "externalId": "7", "contact": None},
        {"id": edited["id"], "externalId": None, "contact": edited},
    ]


def test_identical_upsert_is_not_a_change(key_client):
    key_client.put("/api/sync/contacts/7", PRIYA)
    cursor = get_changes(key_client)["cursor"]

    key_client.put("/api/sync/contacts/7", PRIYA)

    assert get_changes(key_client, cursor) == {"results": [], "next": None, "cursor": cursor}


def test_change_pages_cover_an_import(key_client, admin_client):
    import_file(admin_client, "Name,Phone\n" + "\n".join(f"Customer,{e164}" for e164 in generate_e164s(520)))

    first_page = get_changes(key_client)
    second_page = get_changes(key_client, first_page["next"])

    assert len({change["id"] for change in first_page["results"] + second_page["results"]}) == 520
    assert second_page["next"] is None


def test_changes_exclude_other_workspaces(key_client, foreign_admin):
    post_contact(create_client(foreign_admin))

    assert get_changes(key_client)["results"] == []


@pytest.mark.parametrize("cursor", ["x", encode_cursor(["1"]), encode_cursor([1, 2])])
def test_invalid_cursor_is_rejected(key_client, cursor):
    assert_error(key_client.get("/api/sync/changes", {"cursor": cursor}), 422, "invalid_cursor")
