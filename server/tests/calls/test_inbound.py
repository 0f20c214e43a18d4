from datetime import timedelta

import pytest
from django.utils import timezone

from dev.voice.gateway import filter_live_legs
from ringfolk.calls.gateway_events import receive_inbound_call
from ringfolk.calls.models import Call
from ringfolk.gateways.voice import InboundLegArrived
from ringfolk.messaging.models import Message
from tests.accounts.factories import UserFactory
from tests.calls.driver import CUSTOMER_E164, PushInbox, get_ids, update_row
from tests.contacts.factories import ContactFactory
from tests.helpers import assert_error, create_client, run_concurrently


def get_thread(client, call):
    return client.get(f"/api/threads/{call.get()['threadId']}").json()


def test_call_rings_every_member_the_number_is_shared_with(line, member, teammate, unshared_member, events):
    call = line.receive_call()

    assert call.ringing_user_ids == get_ids(member, teammate)
    assert call.get_party()["audio"] == "ringback"
    assert [payload["id"] for payload in events.get_payloads("call:ringing", member)] == [call.id]
    assert events.get_names(unshared_member) == []


def test_admin_who_is_not_rung_sees_the_call_without_ringing(line, admin, events):
    line.receive_call()

    assert [name for name in events.get_names(admin) if name.startswith("call:")] == ["call:updated"]


def test_ring_push_names_the_caller_and_expires_with_the_ring(line, workspace, member_client):
    ContactFactory(workspace=workspace, name="Maria Santos", e164s=[CUSTOMER_E164])
    inbox = PushInbox(member_client)

    call = line.receive_call()

    [push] = inbox.get_pushes("ring")
    assert (push.data["callerName"], push.data["numberLabel"]) == ("Maria Santos", "Main")
    assert push.data["expiresAt"].replace(".000", "") == call.get()["ringExpiresAt"]


def test_answer_connects_the_member_and_stops_the_others(line, member, teammate, member_client, events):
    call = line.receive_call()

    join = call.perform_action(member_client, "answer")

    assert call.can_talk(member, CUSTOMER_E164)
    assert join["legId"] == call.get()["participants"][0]["legId"]
    [payload] = events.get_payloads("call:answered", teammate)
    assert (payload["state"], payload["answeredByUserId"]) == ("active", str(member.id))
    assert payload["ringingUserIds"] == []


def test_second_answer_returns_409(line, member_client, teammate_client):
    call = line.receive_answered_call(member_client)

    assert_error(call.post(teammate_client, "answer"), 409, "call_already_answered")


def test_answer_on_the_phone_stops_the_same_members_tablet(line, member, member_client):
    tablet_client = create_client(member)
    call = line.receive_answered_call(member_client)

    assert call.ringing_user_ids == set()
    assert_error(call.post(tablet_client, "answer"), 409, "call_already_answered")


def test_decline_from_the_tablet_does_not_end_the_phones_answer(
    line, member, member_client, disconnect_devices
):
    disconnect_devices()
    call = line.receive_answered_call(member_client)

    call.perform_action(create_client(member), "decline")

    assert call.participant_ids == get_ids(member)


@pytest.mark.django_db(transaction=True)
def test_20_concurrent_answers_have_one_winner(line, number, workspace):
    users = UserFactory.create_batch(20, workspace=workspace)
    update_row(number, shared_with=[user.id for user in users])
    clients = [create_client(user) for user in users]
    call = line.receive_call()

    responses = run_concurrently(
        [lambda client=client: client.post(f"/api/calls/{call.id}/answer") for client in clients]
    )

    statuses = [response.status_code for response in responses]
    assert sorted(statuses) == [200] + [409] * 19
    assert call.get()["answeredByUserId"] == str(users[statuses.index(200)].id)


def test_member_who_is_not_rung_cannot_answer(line, admin_client):
    assert_error(line.receive_call().post(admin_client, "answer"), 409, "call_not_ringing")


def test_decline_removes_only_that_member(line, teammate, member_client):
    call = line.receive_call()

    call.perform_action(member_client, "decline")

    assert call.ringing_user_ids == get_ids(teammate)


def test_last_decline_goes_to_voicemail_at_once(line, member_client, teammate_client):
    call = line.receive_call()

    call.perform_action(member_client, "decline")
    call.perform_action(teammate_client, "decline")

    assert call.get_party()["prompts"] == ["voicemail"]
    assert call.path_types == ["rang", "declined", "declined", "noAnswer", "voicemail"]


def test_unanswered_call_goes_to_voicemail_after_20_seconds(line, clock):
    call = line.receive_call()

    clock.advance_seconds(19)
    assert call.get_party()["audio"] == "ringback"
    clock.advance_seconds(1)

    assert call.get_party()["audio"] == "voicemail"
    assert call.ringing_user_ids == set()


def test_answered_call_is_not_reported_as_missed(line, number, clock, member, member_client, teammate_client):
    update_row(number, auto_reply_enabled=True)
    inbox = PushInbox(teammate_client)
    call = line.receive_answered_call(member_client)
    clock.advance_seconds(65)

    result = call.perform_action(member_client, "hangup")

    assert (result["state"], result["durationSec"]) == ("completed", 65)
    assert result["answeredByUserId"] == str(member.id)
    assert inbox.get_pushes("missedCall") == []
    assert not Message.objects.exists()
    assert not filter_live_legs().exists()


def test_hangup_during_the_ring_is_one_missed_call_with_one_notification(
    line, clock, member, member_client, events
):
    inbox = PushInbox(member_client)
    call = line.receive_call()
    clock.advance_seconds(6)

    call.simulate_action("hangup")
    clock.advance_seconds(60)

    [payload] = events.get_payloads("call:ended", member)
    assert (payload["state"], payload["ringingUserIds"]) == ("missed", [])
    [push] = inbox.get_pushes("missedCall")
    assert (push.title, push.body) == ("(212) 555-0142", "Missed call on Main")


def test_missed_call_reopens_the_thread_and_marks_it_unread(line, member, member_client):
    first_call = line.receive_answered_call(member_client)
    first_call.simulate_action("hangup")
    member_client.patch(f"/api/threads/{first_call.get()['threadId']}", {"state": "done"})

    line.receive_call().simulate_action("hangup")

    thread = get_thread(member_client, first_call)
    assert (thread["state"], thread["snippet"]["callState"]) == ("open", "missed")
    assert str(member.id) in thread["unreadBy"]


def test_missed_call_sends_the_auto_reply(line, number):
    update_row(number, auto_reply_enabled=True)

    line.receive_call().simulate_action("hangup")

    assert [message.body for message in Message.objects.all()] == [number.auto_reply_text]


def test_thread_shows_the_member_on_a_connected_call(line, member, member_client):
    call = line.receive_answered_call(member_client)

    snippet = get_thread(member_client, call)["snippet"]

    assert (snippet["callState"], snippet["userId"]) == ("active", str(member.id))


def test_thread_shows_ringing_until_the_winner_has_audio(line, member_client, disconnect_devices):
    disconnect_devices()

    call = line.receive_answered_call(member_client)

    assert get_thread(member_client, call)["snippet"]["callState"] == "ringing"


def test_ring_resumes_when_the_winner_has_no_audio(
    line, clock, teammate, member_client, events, disconnect_devices
):
    disconnect_devices()
    call = line.receive_answered_call(member_client)

    clock.advance_seconds(10)

    assert (call.state, call.get()["answeredByUserId"]) == ("ringing", None)
    assert call.ringing_user_ids == get_ids(teammate)
    assert len(events.get_payloads("call:ringing", teammate)) == 2


def test_hangup_before_the_winner_has_audio_is_a_missed_call(line, member_client, disconnect_devices):
    disconnect_devices()
    call = line.receive_answered_call(member_client)

    call.simulate_action("hangup")

    assert (call.state, call.get()["answeredAt"]) == ("missed", None)


def test_answer_after_the_end_returns_409(line, member_client):
    call = line.receive_call()
    call.simulate_action("hangup")

    assert_error(call.post(member_client, "answer"), 409, "call_ended")


@pytest.mark.parametrize("action", ["hangup", "decline"])
def test_leaving_an_ended_call_changes_nothing(line, member_client, action):
    call = line.receive_answered_call(member_client)
    call.simulate_action("hangup")
    ended_call = call.get()

    assert call.perform_action(member_client, action) == ended_call


@pytest.mark.parametrize("caller_id", [None, "anonymous", "+12125550100"])
def test_each_withheld_call_has_its_own_thread(line, caller_id):
    first, second = line.receive_call(caller_id).get(), line.receive_call(caller_id).get()

    assert (first["fromE164"], first["counterpart"]["e164"]) == (None, None)
    assert first["threadId"] != second["threadId"]


def test_caller_has_one_thread_in_any_written_format(line):
    assert (
        line.receive_call("(212) 555-0142").get()["threadId"]
        == line.receive_call("12125550142").get()["threadId"]
    )


def test_blocked_caller_is_rejected_without_any_effect(line, number, member_client, events):
    update_row(number, auto_reply_enabled=True)
    assert member_client.post("/api/blocks", {"address": CUSTOMER_E164}).status_code < 300
    inbox = PushInbox(member_client)
    events.clear()

    call = line.receive_call()

    assert (call.state, call.get_party()["isAnswered"]) == ("missed", False)
    assert (events.emitted, inbox.get_pushes("ring", "missedCall")) == ([], [])
    assert member_client.get("/api/calls").json()["results"] == []
    assert not Message.objects.exists()


def test_call_to_a_released_number_is_rejected(number, anonymous_client):
    update_row(number, status="released")

    response = anonymous_client.post("/dev/calls", {"from": CUSTOMER_E164, "to": number.e164})

    assert_error(response, 404, "number_not_in_service")
    assert not filter_live_legs().exists()


@pytest.mark.parametrize("address", ["+12125550100", "12125550100", "2125550100"])
def test_dialed_number_is_found_in_each_trunk_format(number, address):
    assert (
        receive_inbound_call(InboundLegArrived("leg", CUSTOMER_E164, address, timezone.now())).number
        == number
    )


def test_repeated_arrival_creates_one_call(number):
    event = InboundLegArrived("leg", CUSTOMER_E164, number.e164, timezone.now())

    receive_inbound_call(event)
    receive_inbound_call(event)

    assert Call.objects.get().version == 1


def test_call_keeps_the_campaign_tag_of_its_start(line, number):
    update_row(number, campaign_tag="spring")
    call = line.receive_call()

    update_row(number, campaign_tag="radio")
    call.simulate_action("hangup")

    assert call.get()["campaignTag"] == "spring"


def test_backdated_call_has_consistent_times(line, clock, member_client):
    started_at = timezone.now() - timedelta(days=7)
    call = line.receive_call(startedAt=started_at)
    clock.advance_seconds(8)
    call.perform_action(member_client, "answer")

    call.simulate_action("hangup", durationSec=45)

    stored_call = Call.objects.get()
    assert (stored_call.answered_at, stored_call.duration_sec) == (started_at + timedelta(seconds=8), 45)
