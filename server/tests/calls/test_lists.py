from uuid import uuid4

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.calls.driver import CUSTOMER_E164, SECOND_CUSTOMER_E164
from tests.calls.factories import CallFactory
from tests.contacts.factories import ContactFactory
from tests.helpers import assert_error, create_client
from tests.numbers.factories import PhoneNumberFactory

ACTIONS = [
    "answer",
    "decline",
    "hangup",
    "hold",
    "resume",
    "transfer/complete",
    "transfer/cancel",
    "transcript",
    "summary",
    "heard",
]


def list_call_ids(client, **query):
    return [call["id"] for call in client.get("/api/calls", query).json()["results"]]


def test_calls_are_paged_newest_first(number, member_client):
    calls = CallFactory.create_batch(31, thread=CallFactory(thread__number=number).thread)

    first_page = member_client.get("/api/calls").json()

    assert [call["id"] for call in first_page["results"]] == [str(call.id) for call in calls[:0:-1]]
    assert len(list_call_ids(member_client, cursor=first_page["next"])) == 2


def test_state_filter_selects_live_or_ended_calls(line, number, member_client):
    missed_call, live_call = CallFactory(thread__number=number), line.receive_call()

    assert list_call_ids(member_client, state="live") == [live_call.id]
    assert list_call_ids(member_client, state="missed,voicemail") == [str(missed_call.id)]


def test_direction_filter_omits_an_unanswered_outbound_call(number, member_client):
    inbound_call = CallFactory(thread__number=number)
    CallFactory(thread=inbound_call.thread, direction="out")

    assert list_call_ids(member_client, state="missed", direction="in") == [str(inbound_call.id)]


def test_unknown_state_returns_422(member_client):
    assert_error(member_client.get("/api/calls", {"state": "parked"}), 422, "invalid_input")


def test_member_sees_only_calls_on_shared_numbers(number, workspace, member_client, admin_client):
    CallFactory(thread__number=PhoneNumberFactory(workspace=workspace))

    assert (len(list_call_ids(member_client)), len(list_call_ids(admin_client))) == (0, 1)
    assert list_call_ids(admin_client, numberId=number.id) == []


def test_call_names_its_contact(line, workspace):
    contact = ContactFactory(
        workspace=workspace, name="James Okafor", company="Okafor Realty", e164s=[CUSTOMER_E164]
    )

    assert line.receive_call().get()["counterpart"] == {
        "e164": CUSTOMER_E164,
        "contactId": str(contact.id),
        "name": "James Okafor",
        "company": "Okafor Realty",
    }


def test_query_count_does_not_grow_with_the_list(line, number, clock, member_client):
    def add_voicemail(from_e164):
        call = line.receive_call(from_e164)
        clock.advance_seconds(20)
        call.simulate_action("voicemail", durationSec=2)

    def count_queries():
        with CaptureQueriesContext(connection) as queries:
            member_client.get("/api/calls")
        return len(queries)

    add_voicemail(CUSTOMER_E164)
    first_count = count_queries()
    add_voicemail(SECOND_CUSTOMER_E164)
    CallFactory.create_batch(5, thread__number=number)

    assert count_queries() == first_count == 6


def test_every_route_follows_the_visibility_rule(line, unshared_member, foreign_admin):
    call = line.receive_call()

    for user, expected_status in ((unshared_member, 403), (foreign_admin, 404)):
        client = create_client(user)
        responses = [
            client.get(f"/api/calls/{call.id}"),
            call.post(client, "recording", isRecording=True),
            call.transfer(client, "cold", toE164=SECOND_CUSTOMER_E164),
            *(call.post(client, action) for action in ACTIONS),
        ]
        assert {response.status_code for response in responses} == {expected_status}


@pytest.mark.parametrize("action", ["answer", "hangup"])
def test_unknown_call_is_not_found(member_client, action):
    assert_error(member_client.post(f"/api/calls/{uuid4()}/{action}"), 404, "not_found")
