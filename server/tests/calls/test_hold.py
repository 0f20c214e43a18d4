"""Hold, call waiting, and devices that lose their connection."""

import pytest

from dev.voice.gateway import filter_live_legs
from ringfolk.calls.services import remove_from_calls_and_threads
from ringfolk.gateways.voice import LegEndCause
from tests.calls.driver import CUSTOMER_E164, SECOND_CUSTOMER_E164, THIRD_CUSTOMER_E164, get_ids
from tests.helpers import assert_error, run_concurrently


@pytest.fixture
def call(line, member_client):
    return line.receive_answered_call(member_client)


def test_held_customer_hears_music(call, member_client):
    assert call.perform_action(member_client, "hold")["state"] == "onHold"
    assert call.get_party()["audio"] == "holdMusic"


def test_resume_reconnects_the_customer(call, member, member_client):
    call.perform_action(member_client, "hold")

    assert call.perform_action(member_client, "resume")["state"] == "active"
    assert call.can_talk(member, CUSTOMER_E164)


def test_repeated_hold_changes_nothing(call, member_client):
    assert call.perform_action(member_client, "hold") == call.perform_action(member_client, "hold")


@pytest.mark.parametrize("action", ["hold", "resume", "hangup"])
def test_member_who_is_not_on_the_call_cannot_control_it(call, teammate_client, action):
    assert_error(call.post(teammate_client, action), 409, "not_on_call")
    assert call.state == "active"


def test_held_customers_hangup_ends_the_call(call, member_client):
    call.perform_action(member_client, "hold")

    call.simulate_action("hangup")

    assert call.state == "completed"
    assert not filter_live_legs().exists()


def test_first_call_continues_when_a_waiting_caller_hangs_up(line, call, member):
    second_call = line.receive_call(SECOND_CUSTOMER_E164)
    assert str(member.id) in second_call.ringing_user_ids

    second_call.simulate_action("hangup")

    assert call.can_talk(member, CUSTOMER_E164)


def test_answering_a_second_call_holds_the_first(line, call, member, member_client):
    second_call = line.receive_answered_call(member_client, SECOND_CUSTOMER_E164)

    assert (call.state, call.get_party()["audio"]) == ("onHold", "holdMusic")
    assert second_call.can_talk(member, SECOND_CUSTOMER_E164)


def test_losing_the_second_call_to_a_teammate_does_not_hold_the_first(
    line, call, member_client, teammate_client
):
    second_call = line.receive_answered_call(teammate_client, SECOND_CUSTOMER_E164)

    second_call.post(member_client, "answer")

    assert call.state == "active"


def test_placing_a_second_call_holds_the_first(line, call, member_client):
    line.place_call(member_client, SECOND_CUSTOMER_E164)

    assert call.state == "onHold"


def test_resume_swaps_two_calls(line, call, member_client):
    second_call = line.receive_answered_call(member_client, SECOND_CUSTOMER_E164)

    call.perform_action(member_client, "resume")

    assert (call.state, second_call.state) == ("active", "onHold")


def test_audio_flows_after_the_second_call_ends_and_the_first_resumes(line, call, member, member_client):
    line.receive_answered_call(member_client, SECOND_CUSTOMER_E164).perform_action(member_client, "hangup")

    call.perform_action(member_client, "resume")

    assert call.can_talk(member, CUSTOMER_E164)


def test_rejoining_a_held_call_does_not_hold_the_current_one(line, call, member_client):
    second_call = line.receive_answered_call(member_client, SECOND_CUSTOMER_E164)

    call.perform_action(member_client, "answer")

    assert (call.state, second_call.state) == ("onHold", "active")


def test_member_on_two_calls_is_not_rung(line, call, teammate, member_client):
    line.receive_answered_call(member_client, SECOND_CUSTOMER_E164)

    assert line.receive_call(THIRD_CUSTOMER_E164).ringing_user_ids == get_ids(teammate)


def test_third_call_cannot_be_answered(line, call, member, teammate, member_client):
    third_call = line.receive_call(THIRD_CUSTOMER_E164)
    line.receive_answered_call(member_client, SECOND_CUSTOMER_E164)

    assert_error(third_call.post(member_client, "answer"), 409, "too_many_calls")
    assert third_call.ringing_user_ids == get_ids(member, teammate)


@pytest.mark.django_db(transaction=True)
def test_concurrent_answers_of_two_calls_leave_one_on_hold(line, member_client):
    calls = [line.receive_call(), line.receive_call(SECOND_CUSTOMER_E164)]

    run_concurrently([lambda call=call: call.post(member_client, "answer") for call in calls])

    assert sorted(call.state for call in calls) == ["active", "onHold"]


def test_rejoin_replaces_the_devices_leg(call, member, member_client):
    previous_leg = call.get_leg(member)

    join = call.perform_action(member_client, "answer")

    previous_leg.refresh_from_db()
    assert previous_leg.ended_at is not None
    assert join["legId"] == call.get_leg(member).id
    assert call.can_talk(member, CUSTOMER_E164)


def test_customer_hears_music_while_the_device_reconnects(call, member):
    call.end_leg(member)

    assert call.get_party()["audio"] == "holdMusic"
    assert [participant["state"] for participant in call.get()["participants"]] == ["reconnecting"]


def test_device_rejoins_after_a_lost_connection(call, clock, member, member_client):
    call.end_leg(member)
    clock.advance_seconds(19)

    call.perform_action(member_client, "answer")
    clock.advance_seconds(60)

    assert call.can_talk(member, CUSTOMER_E164)


def test_customer_gets_voicemail_when_the_device_never_returns(call, clock, member):
    call.end_leg(member)

    clock.advance_seconds(20)

    assert (call.get_party()["audio"], call.participant_ids) == ("voicemail", set())


def test_outbound_call_ends_when_the_device_never_returns(line, clock, member, member_client):
    call = line.place_call(member_client)
    call.simulate_action("answer")
    call.end_leg(member)

    clock.advance_seconds(20)

    assert (call.state, call.get()["endReason"]) == ("completed", "connectionLost")


def test_devices_own_hangup_ends_the_call(call, member):
    call.end_leg(member, LegEndCause.HANGUP)

    assert (call.state, call.get()["endReason"]) == ("completed", "memberHangup")


def test_member_who_loses_access_leaves_the_customer_to_voicemail(call, number, member):
    remove_from_calls_and_threads([member.id], [number.id])

    assert (call.get_party()["audio"], call.participant_ids) == ("voicemail", set())


def test_member_who_loses_access_stops_ringing(line, number, member, teammate):
    call = line.receive_call()

    remove_from_calls_and_threads([member.id], [number.id])

    assert call.ringing_user_ids == get_ids(teammate)
