import pytest

from ringfolk.threads.models import Thread, Transfer
from tests.calls.driver import PushInbox, update_row
from tests.helpers import assert_error
from tests.threads.factories import ThreadFactory


@pytest.fixture
def call(line, member_client):
    return line.receive_answered_call(member_client)


def test_away_target_is_refused(call, teammate, member_client):
    update_row(teammate, status="away")

    assert_error(call.transfer(member_client, "cold", toUserId=teammate.id), 409, "member_unavailable")
    assert call.state == "active"


def test_target_must_be_another_member_with_access(call, member, unshared_member, member_client):
    for target in (member, unshared_member):
        assert_error(call.transfer(member_client, "warm", toUserId=target.id), 422, "invalid_transfer_target")


def test_emergency_number_is_not_a_target(call, member_client):
    assert_error(call.transfer(member_client, "cold", toE164="911"), 422, "emergency_number")


def test_unanswered_outbound_call_cannot_be_transferred(line, teammate, member_client):
    call = line.place_call(member_client)

    assert_error(call.transfer(member_client, "cold", toUserId=teammate.id), 409, "call_not_connected")


def test_thread_transfer_assigns_notifies_and_records(number, teammate, member_client, teammate_client):
    thread, inbox = ThreadFactory(number=number), PushInbox(teammate_client)

    response = member_client.post(
        "/api/transfers", {"threadId": thread.id, "toUserId": teammate.id, "kind": "cold"}
    )

    assert response.json()["transfer"]["id"] == str(Transfer.objects.get().id)
    assert Thread.objects.get().assignee == teammate
    assert len(inbox.get_pushes("transfer")) == 1


@pytest.mark.parametrize(
    "field_names",
    [
        ["toUserId"],
        ["callId"],
        ["callId", "threadId", "toUserId"],
        ["callId", "toUserId", "toE164"],
        ["threadId", "toE164"],
    ],
)
def test_transfer_needs_one_subject_and_one_target(member, member_client, field_names):
    assert_error(
        member_client.post("/api/transfers", dict.fromkeys(field_names, member.id)), 422, "invalid_input"
    )
