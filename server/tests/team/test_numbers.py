import pytest
from django.core.management import CommandError, call_command

from tests.helpers import assert_error, create_client, run_concurrently
from tests.team.helpers import create_assigned_thread, create_ring_group_flow, get_assignee_id


def list_available(client, area_code):
    response = client.get("/api/numbers/available", {"areaCode": area_code})
    return [number["e164"] for number in response.json()["results"]]


def buy_number(client, e164="+17185550100"):
    return client.post("/api/numbers", {"e164": e164, "label": "Main"})


def update_number(client, number, **changes):
    return client.patch(f"/api/numbers/{number.id}", changes)


@pytest.fixture
def database_inventory(settings, db):
    settings.NUMBER_INVENTORY = "ringfolk.numbers.inventory.DatabaseInventory"


def test_owned_number_is_not_offered(admin_client, number):
    assert list_available(admin_client, "212")[:2] == ["+12125550101", "+12125550102"]


def test_workspace_has_a_maximum_number_count(settings, admin_client, number):
    settings.MAX_NUMBERS_PER_WORKSPACE = 1

    assert_error(buy_number(admin_client), 409, "number_limit")


def test_released_number_does_not_count_toward_the_maximum(settings, admin_client, number):
    settings.MAX_NUMBERS_PER_WORKSPACE = 1
    admin_client.delete(f"/api/numbers/{number.id}")

    assert buy_number(admin_client).status_code == 201


def test_released_number_counts_toward_the_daily_purchases(settings, admin_client):
    settings.RATE_LIMITS = settings.RATE_LIMITS | {"number_purchase_per_workspace": (1, 86400)}
    admin_client.delete(f"/api/numbers/{buy_number(admin_client).json()['id']}")

    assert_error(buy_number(admin_client), 429, "number_purchase_limit")


def test_invalid_area_code_offers_nothing(admin_client):
    assert list_available(admin_client, "099") == []


def test_loaded_inventory_is_offered_by_area_code(admin_client, database_inventory):
    call_command("load_numbers", "+1 (718) 555-0177", "+12125550142")

    assert list_available(admin_client, "718") == ["+17185550177"]


def test_area_code_may_include_trunk_prefix(admin_client, workspace, database_inventory):
    workspace.country = "GB"
    workspace.save()
    call_command("load_numbers", "+442079460123")

    assert list_available(admin_client, "020") == ["+442079460123"]


def test_inventory_refuses_invalid_number(database_inventory):
    with pytest.raises(CommandError, match="555-0142"):
        call_command("load_numbers", "555-0142")


def test_new_number_is_shared_with_buyer(admin_client, admin):
    number = buy_number(admin_client, "(718) 555-0100").json()

    assert (number["e164"], number["sharedWith"]) == ("+17185550100", [str(admin.id)])


def test_number_outside_inventory_cannot_be_bought(admin_client):
    assert_error(buy_number(admin_client, "+17182223333"), 409, "number_unavailable")


@pytest.mark.django_db(transaction=True)
def test_concurrent_purchases_give_one_owner(admin_client, foreign_admin):
    foreign_client = create_client(foreign_admin)

    responses = run_concurrently([lambda: buy_number(admin_client), lambda: buy_number(foreign_client)])

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_member_lists_only_shared_numbers(unshared_member, number):
    assert create_client(unshared_member).get("/api/numbers").json()["results"] == []


def test_sharing_notifies_only_members_whose_access_changed(
    admin_client, number, member, teammate, unshared_member, events
):
    update_number(admin_client, number, sharedWith=[member.id, unshared_member.id])

    user_ids = {payload["userId"] for payload in events.get_payloads("access:changed")}
    assert user_ids == {str(teammate.id), str(unshared_member.id)}


def test_number_cannot_be_shared_outside_workspace(admin_client, number, foreign_admin):
    assert_error(update_number(admin_client, number, sharedWith=[foreign_admin.id]), 422, "unknown_member")


def test_unsharing_unassigns_threads(admin_client, number, member, teammate):
    thread_id = create_assigned_thread(admin_client, number, member)

    update_number(admin_client, number, sharedWith=[teammate.id])

    assert get_assignee_id(admin_client, thread_id) is None


def test_blank_campaign_tag_is_null(admin_client, number):
    assert update_number(admin_client, number, campaignTag=" ").json()["campaignTag"] is None


def test_assigned_flow_is_listed_with_number(admin_client, number, member):
    flow_id = create_ring_group_flow(admin_client, "Sales", [member])

    update_number(admin_client, number, routingFlowId=flow_id)

    assert admin_client.get("/api/numbers").json()["results"][0]["routingFlowId"] == flow_id


def test_released_number_cannot_be_renamed(admin_client, number):
    admin_client.delete(f"/api/numbers/{number.id}")

    assert_error(update_number(admin_client, number, label="Old"), 409, "number_released")


def test_release_keeps_history(admin_client, number, member):
    thread_id = create_assigned_thread(admin_client, number, member)

    admin_client.delete(f"/api/numbers/{number.id}")

    assert admin_client.get(f"/api/threads/{thread_id}").status_code == 200


def test_next_owner_sees_no_history(admin_client, number, foreign_admin, anonymous_client):
    anonymous_client.post("/dev/messages", {"from": "+12125550142", "to": [number.e164], "body": "Hello"})
    admin_client.delete(f"/api/numbers/{number.id}")
    foreign_client = create_client(foreign_admin)

    assert buy_number(foreign_client, number.e164).status_code == 201
    assert foreign_client.get("/api/threads").json()["results"] == []
