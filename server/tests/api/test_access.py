"""Calls every operation of the OpenAPI file as each kind of caller."""

import re

import pytest
from django.utils.module_loading import autodiscover_modules

from dev.push.models import SentPush
from ringfolk.config.urls import urlpatterns
from ringfolk.events.publisher import EVENTS_BY_NAME
from ringfolk.threads.typing import publish_typing
from tests.api.access_rules import (
    NUMBER_EVENTS,
    REFUSALS_BY_CALLER,
    ROUTES_OUTSIDE_SCHEMA,
    RULE_BY_OPERATION,
    WORKSPACE_EVENTS,
)
from tests.api.helpers import roll_back_afterwards, validate_response
from tests.api.scenario import PRIVATE_TEXT, create_scenario, load_operations, send_request
from tests.helpers import JsonClient, assert_error, create_client

REFUSAL_STATUSES = {401, 403, 404}


@pytest.fixture
def removed_client(admin_client, teammate, teammate_client):
    teammate_client.post("/api/device-tokens", {"kind": "fcm", "token": "removed"})
    admin_client.delete(f"/api/members/{teammate.id}")
    return teammate_client


@pytest.fixture
def clients(scenario, admin_client, removed_client, foreign_admin, unshared_member):
    return {
        "admin": admin_client,
        "anonymous": JsonClient(),
        "removed member": removed_client,
        "contacts key": JsonClient(scenario.sync_key),
        "foreign admin": create_client(foreign_admin),
        "unshared member": create_client(unshared_member),
    }


def call_every_operation(client, scenario):
    """Each request meets the same data. Deletions are last, because no rollback restores files."""
    responses = {}
    for operation_id in sorted(load_operations(), key=lambda name: name.startswith("delete")):
        with roll_back_afterwards():
            responses[operation_id] = send_request(client, operation_id, scenario)
    return responses


def test_every_operation_has_access_rule():
    assert RULE_BY_OPERATION.keys() == load_operations().keys()


def test_every_route_is_in_schema_or_listed():
    paths = {
        re.sub(r"<\w+:(\w+)>", r"{\1}", f"/{app.pattern}{route.pattern}")
        for app in urlpatterns
        for route in app.url_patterns
    }

    assert paths - {operation.path for operation in load_operations().values()} == ROUTES_OUTSIDE_SCHEMA


@pytest.mark.parametrize("caller", REFUSALS_BY_CALLER)
def test_operation_refuses_exactly_the_expected_callers(clients, scenario, caller):
    responses = call_every_operation(clients[caller], scenario)

    refusals = {
        name: response.status_code
        for name, response in responses.items()
        if response.status_code in REFUSAL_STATUSES
    }
    status_by_rule = REFUSALS_BY_CALLER[caller]
    assert refusals == {
        name: status_by_rule[rule] for name, rule in RULE_BY_OPERATION.items() if rule in status_by_rule
    }


@pytest.mark.parametrize("caller", ["foreign admin", "unshared member", "contacts key"])
def test_no_response_holds_data_of_invisible_number(clients, scenario, caller):
    private_values = [PRIVATE_TEXT, scenario.number_id, scenario.thread_id, scenario.recorded_call_id]

    responses = call_every_operation(clients[caller], scenario)

    bodies = {
        name: response.getvalue() for name, response in responses.items() if response.status_code == 200
    }
    leaking_operations = [
        name for name, body in bodies.items() if any(value.encode() in body for value in private_values)
    ]
    assert leaking_operations == []


def test_upload_of_another_workspace_cannot_become_greeting(scenario, foreign_admin):
    assert_error(send_request(create_client(foreign_admin), "createGreeting", scenario), 422, "invalid_media")


def test_scenario_requests_are_valid(admin_client, scenario):
    responses = call_every_operation(admin_client, scenario)

    assert [name for name, response in responses.items() if response.status_code == 422] == [
        "verifySignInCode"
    ]


def test_responses_match_schema(admin_client, scenario):
    responses = call_every_operation(admin_client, scenario)

    for operation_id, response in responses.items():
        validate_response(load_operations()[operation_id], response)
    assert max(response.status_code for response in responses.values()) < 500


def test_every_event_has_access_rule():
    autodiscover_modules("events")

    assert EVENTS_BY_NAME.keys() == NUMBER_EVENTS | WORKSPACE_EVENTS


def test_events_reach_only_permitted_users(
    removed_client, foreign_admin, unshared_member, admin, admin_client, number, member, events
):
    events.clear()
    scenario = create_scenario(admin, admin_client, number, member)
    publish_typing(member, scenario.thread_id)

    call_every_operation(admin_client, scenario)

    recipient_ids = {user_id for event in events.emitted for user_id in event.recipient_ids}
    assert {event.name for event in events.emitted} == NUMBER_EVENTS | WORKSPACE_EVENTS
    assert recipient_ids == {admin.id, member.id, unshared_member.id}
    assert set(events.get_names(unshared_member)) <= WORKSPACE_EVENTS


def test_pushes_reach_only_permitted_users(
    removed_client, foreign_admin, unshared_member, admin, admin_client, number, member
):
    for token, user in {
        "admin": admin,
        "member": member,
        "foreign": foreign_admin,
        "unshared": unshared_member,
    }.items():
        create_client(user).post("/api/device-tokens", {"kind": "fcm", "token": token})

    scenario = create_scenario(admin, admin_client, number, member)
    for operation_id in ["createTransfer", "updateThread"]:
        send_request(admin_client, operation_id, scenario)

    assert {push.token for push in SentPush.objects.all()} == {"admin", "member"}
