import pytest
from django.apps import apps

from dev.voice.simulator import process_pending_work
from ringfolk.accounts.models import User, Workspace
from ringfolk.numbers.selectors import find_active_number
from tests.accounts.helpers import sign_in
from tests.api.scenario import create_scenario
from tests.helpers import assert_error

pytestmark = pytest.mark.django_db

WORKSPACE_BODY = {"name": "Acme", "country": "us", "timezone": "America/Chicago"}


def test_creator_becomes_admin():
    client = sign_in("owner@acme.example")

    client.post("/api/workspaces", WORKSPACE_BODY)

    user = client.get("/api/me").json()
    assert (user["role"], user["workspace"]["name"], user["workspace"]["country"]) == ("admin", "Acme", "US")


@pytest.mark.parametrize(
    ("creators", "expected_status"),
    [
        (["*"], 201),
        (["Owner@acme.example"], 201),
        (["acme.example"], 201),
        (["@acme.example"], 201),
        (["me.example"], 403),
    ],
)
def test_workspace_creators_setting_decides_who_may_create(settings, creators, expected_status):
    settings.WORKSPACE_CREATORS = creators

    assert (
        sign_in("owner@acme.example").post("/api/workspaces", WORKSPACE_BODY).status_code == expected_status
    )


@pytest.mark.parametrize("changes", [{"country": "ZZ"}, {"timezone": "Mars/Olympus"}, {"name": " "}])
def test_invalid_field_is_named(changes):
    response = sign_in("owner@acme.example").post("/api/workspaces", WORKSPACE_BODY | changes)

    assert (response.status_code, response.json()["fields"].keys()) == (422, changes.keys())


def test_member_cannot_create_second_workspace(member_client):
    assert_error(member_client.post("/api/workspaces", WORKSPACE_BODY), 409, "already_in_workspace")
    assert Workspace.objects.count() == 1


def test_user_without_workspace_cannot_list_members():
    assert_error(sign_in("owner@acme.example").get("/api/members"), 403, "workspace_required")


def test_rename_reaches_members(admin_client, member, events):
    admin_client.patch("/api/workspace", {"name": "Bay Plumbing"})

    assert events.get_payloads("workspace:updated", member)[0]["name"] == "Bay Plumbing"


def test_deletion_revokes_every_session(admin_client, member_client):
    admin_client.delete("/api/workspace")

    assert_error(member_client.get("/api/me"), 401, "unauthenticated")


def test_deletion_returns_numbers_to_inventory(admin_client, number):
    admin_client.delete("/api/workspace")

    assert find_active_number(number.e164) is None


def test_deletion_keeps_other_workspaces(admin_client, member, foreign_admin):
    admin_client.delete("/api/workspace")

    assert list(User.objects.all()) == [foreign_admin]


def test_deletion_leaves_no_row_or_file(admin, admin_client, number, member, settings):
    create_scenario(admin, admin_client, number, member)

    admin_client.delete("/api/workspace")
    process_pending_work()

    product_models = [model for model in apps.get_models() if model.__module__.startswith("ringfolk.")]
    assert [model.__name__ for model in product_models if model.objects.exists()] == ["RateLimitWindow"]
    assert [path for path in settings.MEDIA_ROOT.rglob("*") if path.is_file()] == []
