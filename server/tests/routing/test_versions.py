"""A save that carries an outdated version does not overwrite a later change."""

import pytest

from tests.helpers import assert_error, run_concurrently
from tests.routing.helpers import build_steps, create_flow

VOICEMAIL = ("voicemail", "voicemail", {})


@pytest.fixture
def flow(admin_client):
    return create_flow(admin_client, VOICEMAIL)


@pytest.fixture
def hours(admin_client):
    return admin_client.get("/api/hours").json()


def save_flow(client, flow, name):
    body = {"name": name, "steps": build_steps(VOICEMAIL), "numberIds": [], "version": flow["version"]}
    return client.put(f"/api/flows/{flow['id']}", body)


def save_hours(client, hours, **changes):
    fields = {name: hours[name] for name in ["timezone", "weekly", "holidays", "version"]}
    return client.put("/api/hours", fields | changes)


def test_stale_flow_is_refused_and_changes_nothing(admin_client, flow):
    save_flow(admin_client, flow, "First")

    assert_error(save_flow(admin_client, flow, "Second"), 409, "stale_version")
    assert admin_client.get(f"/api/flows/{flow['id']}").json()["name"] == "First"


def test_flow_version_of_a_response_is_current(admin_client, flow):
    saved_flow = save_flow(admin_client, flow, "First").json()

    assert save_flow(admin_client, saved_flow, "Second").status_code == 200


def test_repeated_flow_save_succeeds(admin_client, flow):
    save_flow(admin_client, flow, "First")

    assert save_flow(admin_client, flow, "First").status_code == 200


def test_assigning_a_number_changes_the_flow_version(admin_client, flow, number):
    admin_client.patch(f"/api/numbers/{number.id}", {"routingFlowId": flow["id"]})

    assert_error(save_flow(admin_client, flow, "First"), 409, "stale_version")


@pytest.mark.parametrize(
    "changes", [{"timezone": "Asia/Tokyo"}, {"weekly": []}, {"holidays": ["2027-12-25"]}], ids=str
)
def test_stale_hours_are_refused_and_change_nothing(admin_client, hours, changes):
    saved_hours = save_hours(admin_client, hours, **changes).json()

    assert_error(save_hours(admin_client, hours, holidays=["2027-07-04"]), 409, "stale_version")
    assert admin_client.get("/api/hours").json() == saved_hours


def test_hours_version_of_a_response_is_current(admin_client, hours):
    saved_hours = save_hours(admin_client, hours, holidays=["2027-12-25", "2027-07-04"]).json()

    assert save_hours(admin_client, saved_hours, weekly=[]).status_code == 200


def test_repeated_hours_save_succeeds(admin_client, hours):
    save_hours(admin_client, hours, holidays=["2027-12-25"])

    assert save_hours(admin_client, hours, holidays=["2027-12-25"]).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_one_of_two_concurrent_hours_saves_succeeds(admin_client, hours):
    responses = run_concurrently(
        [
            lambda: save_hours(admin_client, hours, timezone="Asia/Tokyo"),
            lambda: save_hours(admin_client, hours, timezone="Europe/Paris"),
        ]
    )

    assert sorted(response.status_code for response in responses) == [200, 409]
