import pytest

from dev.voice.gateway import FakeVoiceGateway, filter_live_legs
from ringfolk.calls.models import Call
from ringfolk.gateways.voice import LegEndCause, VoiceGatewayError
from tests.calls.driver import CUSTOMER_E164, PushInbox, update_row
from tests.helpers import assert_error, create_client


def test_member_hears_ringback_while_the_customer_is_dialed(line, member, member_client):
    call = line.place_call(member_client, "(212) 555-0142")

    assert (call.state, call.get()["placedByUserId"]) == ("ringing", str(member.id))
    assert call.get_leg(member).audio == "ringback"
    assert call.get_party()["businessE164"] == "+12125550100"


def test_customers_answer_connects_the_call(line, member, member_client, events):
    call = line.place_call(member_client)

    call.simulate_action("answer")

    assert call.can_talk(member, CUSTOMER_E164)
    assert [payload["state"] for payload in events.get_payloads("call:answered", member)] == ["active"]


def test_duration_counts_from_the_answer(line, clock, member_client):
    call = line.place_call(member_client)
    clock.advance_seconds(9)
    call.simulate_action("answer")
    clock.advance_seconds(40)

    call.simulate_action("hangup")

    assert (call.state, call.get()["durationSec"]) == ("completed", 40)


def test_reaching_the_customer_clears_unread(line, member_client):
    line.receive_call().simulate_action("hangup")
    call = line.place_call(member_client)

    call.simulate_action("answer")

    assert member_client.get(f"/api/threads/{call.get()['threadId']}").json()["unreadBy"] == []


@pytest.mark.parametrize(
    ("cause", "expected_state", "expected_reason"),
    [
        (LegEndCause.BUSY, "missed", "busy"),
        (LegEndCause.NO_ANSWER, "missed", "noAnswer"),
        (LegEndCause.FAILURE, "failed", "failure"),
    ],
)
def test_unanswered_dial_ends_with_its_reason(line, member_client, cause, expected_state, expected_reason):
    call = line.place_call(member_client)

    call.end_leg(CUSTOMER_E164, cause)

    assert (call.state, call.get()["endReason"]) == (expected_state, expected_reason)
    assert not filter_live_legs().exists()


def test_unanswered_call_times_out_without_a_notification(line, number, clock, member_client):
    update_row(number, auto_reply_enabled=True)
    inbox = PushInbox(member_client)
    call = line.place_call(member_client)

    clock.advance_seconds(60)

    assert call.get()["endReason"] == "noAnswer"
    assert inbox.get_pushes("missedCall") == []


def test_hangup_cancels_the_dial(line, member_client):
    call = line.place_call(member_client)

    call.perform_action(member_client, "hangup")

    assert call.get()["endReason"] == "memberHangup"
    assert not filter_live_legs().exists()


def test_customer_is_not_dialed_if_the_device_never_joins(line, clock, member_client, disconnect_devices):
    disconnect_devices()
    call = line.place_call(member_client)

    clock.advance_seconds(10)

    assert call.state == "failed"
    assert not filter_live_legs().exists()


def test_repeated_client_id_dials_once(line, member_client):
    first, second = (line.post_call(member_client, client_id="one").json() for _ in range(2))

    assert first["id"] == second["id"]
    assert filter_live_legs().filter(party_address=CUSTOMER_E164).count() == 1
    assert list(filter_live_legs().filter(is_device=True).values_list("id", flat=True)) == [second["legId"]]


def test_repeated_client_id_of_an_ended_call_creates_nothing(line, member_client):
    call_id = line.post_call(member_client, client_id="one").json()["id"]
    member_client.post(f"/api/calls/{call_id}/hangup")

    assert_error(line.post_call(member_client, client_id="one"), 409, "call_ended")
    assert Call.objects.count() == 1


@pytest.mark.parametrize(
    ("to_e164", "expected_code"),
    [
        ("555-0142", "invalid_phone_number"),
        ("911", "emergency_number"),
        ("(900) 555-0142", "premium_rate_number"),
        ("(212) 555-0100", "own_number"),
    ],
)
def test_unusable_number_is_refused(line, member_client, to_e164, expected_code):
    assert_error(line.post_call(member_client, to_e164), 422, expected_code)


def test_unshared_number_cannot_place_a_call(line, unshared_member):
    assert_error(line.post_call(create_client(unshared_member)), 403, "number_not_shared")


def test_released_number_cannot_place_a_call(line, number, member_client):
    update_row(number, status="released")

    assert_error(line.post_call(member_client), 409, "number_released")


def test_unreachable_gateway_returns_503_and_fails_the_call(line, member_client, monkeypatch):
    def refuse_connection(*_):
        raise VoiceGatewayError("connection refused")

    monkeypatch.setattr(FakeVoiceGateway, "create_device_leg", refuse_connection)

    assert_error(line.post_call(member_client), 503, "telephony_unavailable")
    assert Call.objects.get().state == "failed"
