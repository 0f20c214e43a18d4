"""`member` has the call and transfers it to `teammate` or to an external number."""

import pytest

from dev.voice.gateway import FakeVoiceGateway, filter_live_legs
from ringfolk.calls.models import GatewayCommand
from ringfolk.gateways.voice import VoiceGatewayError
from ringfolk.threads.models import Thread, Transfer
from tests.calls.driver import CUSTOMER_E164, SECOND_CUSTOMER_E164, PushInbox, get_ids, raise_error
from tests.helpers import assert_error
from tests.routing.helpers import EXTERNAL_E164


@pytest.fixture
def call(line, member_client):
    return line.receive_answered_call(member_client)


@pytest.fixture
def enter_state(call, teammate, member_client, teammate_client, disconnect_devices):
    """Return a function that starts a transfer and advances it to the named state."""

    def start_transfer(name):
        kind, target_type, state = name.split("-")
        target = {"toUserId": teammate.id} if target_type == "member" else {"toE164": EXTERNAL_E164}
        assert call.transfer(member_client, kind, **target).status_code == 201
        if state == "joining":
            disconnect_devices()
        if state != "ringing" and target_type == "member":
            call.perform_action(teammate_client, "answer")
        elif state != "ringing":
            call.simulate_action("answer", e164=EXTERNAL_E164)
        if state == "consulting" and target_type == "external":
            call.simulate_action("digits", e164=EXTERNAL_E164, digits="1")

    return start_transfer


@pytest.fixture
def refuse_transfer(call, clock, teammate_client):
    """Return a function by which the target of the named state declines, hangs up or times out."""

    def perform_refusal(name, action):
        if action == "timeout":
            clock.advance_seconds(600 if name.endswith("consulting") else 20)
        elif "external" in name:
            call.simulate_action("hangup", e164=EXTERNAL_E164)
        else:
            call.perform_action(teammate_client, action)

    return perform_refusal


WARM_WAITING_STATES = [
    "warm-member-ringing",
    "warm-member-joining",
    "warm-external-ringing",
    "warm-external-screening",
]
CONSULTING_STATES = ["warm-member-consulting", "warm-external-consulting"]
WARM_STATES = [*WARM_WAITING_STATES, *CONSULTING_STATES]
COLD_STATES = [
    "cold-member-ringing",
    "cold-member-joining",
    "cold-external-ringing",
    "cold-external-screening",
]


def list_refusals(states):
    """An external party declines by hanging up."""
    actions = ["decline", "hangup", "timeout"]
    return [
        (name, action) for name in states for action in actions if "member" in name or action != "decline"
    ]


@pytest.mark.parametrize("name", [*WARM_STATES, *COLD_STATES])
def test_customer_hears_music_during_a_transfer(call, enter_state, name):
    enter_state(name)

    assert (call.state, call.get_party()["audio"]) == ("transferring", "holdMusic")


@pytest.mark.parametrize("name", [*WARM_STATES, *COLD_STATES])
def test_customers_hangup_ends_every_leg_and_ring(call, enter_state, name):
    enter_state(name)

    call.simulate_action("hangup")

    assert (call.state, call.ringing_user_ids) == ("completed", set())
    assert not filter_live_legs().exists()


@pytest.mark.parametrize(("name", "action"), list_refusals(WARM_STATES))
def test_refused_warm_transfer_returns_the_call(call, enter_state, refuse_transfer, member, name, action):
    enter_state(name)

    refuse_transfer(name, action)

    assert (call.state, call.ringing_user_ids) == ("active", set())
    assert call.can_talk(member, CUSTOMER_E164)
    assert filter_live_legs().count() == 2
    assert not Transfer.objects.exists()


@pytest.mark.parametrize(("name", "action"), list_refusals(COLD_STATES))
def test_refused_cold_transfer_goes_to_voicemail(call, enter_state, refuse_transfer, name, action):
    enter_state(name)

    refuse_transfer(name, action)

    assert (call.get_party()["audio"], call.ringing_user_ids) == ("voicemail", set())
    assert filter_live_legs().count() == 1


@pytest.mark.parametrize("name", WARM_WAITING_STATES)
def test_initiators_hangup_makes_a_waiting_warm_transfer_cold(call, enter_state, member_client, name):
    enter_state(name)

    result = call.perform_action(member_client, "hangup")

    assert (result["state"], result["transfer"]["kind"]) == ("transferring", "cold")
    assert Transfer.objects.get().kind == "cold"


@pytest.mark.parametrize("name", CONSULTING_STATES)
@pytest.mark.parametrize("action", ["hangup", "transfer/complete"])
def test_initiator_completes_a_consultation(call, enter_state, teammate, member_client, name, action):
    enter_state(name)

    call.perform_action(member_client, action)

    assert call.state == "active"
    assert call.can_talk(teammate if "member" in name else EXTERNAL_E164, CUSTOMER_E164)
    assert filter_live_legs().count() == 2


@pytest.mark.parametrize("name", COLD_STATES)
def test_initiators_hangup_does_not_affect_a_cold_transfer(call, enter_state, member_client, name):
    enter_state(name)

    assert_error(call.post(member_client, "hangup"), 409, "not_on_call")
    assert call.state == "transferring"


@pytest.mark.parametrize("name", WARM_STATES)
def test_initiator_cancels_a_warm_transfer(call, enter_state, member, member_client, name):
    enter_state(name)

    call.perform_action(member_client, "transfer/cancel")

    assert call.can_talk(member, CUSTOMER_E164)
    assert (filter_live_legs().count(), call.ringing_user_ids) == (2, set())


def test_warm_transfer_rings_only_the_target(call, enter_state, member, teammate, events):
    events.clear()

    enter_state("warm-member-ringing")

    assert [event.recipient_ids for event in events.emitted if event.name == "call:ringing"] == [
        {teammate.id}
    ]
    assert call.get_leg(member).audio == "ringback"


def test_consultation_excludes_the_customer(call, enter_state, member, teammate):
    enter_state("warm-member-consulting")

    assert call.get()["transfer"]["state"] == "consulting"
    assert call.can_talk(member, teammate)


def test_accepted_warm_transfer_moves_the_call_and_the_assignee(
    call, enter_state, member, teammate, teammate_client
):
    enter_state("warm-member-consulting")

    call.perform_action(teammate_client, "transfer/complete")

    assert call.participant_ids == get_ids(teammate)
    assert call.can_talk(teammate, CUSTOMER_E164)
    transfer = Transfer.objects.get()
    assert (transfer.kind, transfer.from_user, transfer.to_user) == ("warm", member, teammate)
    assert Thread.objects.get().assignee == teammate


def test_external_target_accepts_a_consultation_by_pressing_1_again(call, enter_state):
    enter_state("warm-external-consulting")

    call.simulate_action("digits", e164=EXTERNAL_E164, digits="1")

    assert call.can_talk(EXTERNAL_E164, CUSTOMER_E164)
    assert Transfer.objects.get().to_e164 == EXTERNAL_E164


def test_cold_transfer_releases_the_initiator_and_is_recorded_at_once(call, teammate, member_client):
    result = call.transfer(member_client, "cold", toUserId=teammate.id).json()

    assert result["call"]["participants"] == []
    assert result["transfer"]["toUserId"] == str(teammate.id)
    assert Thread.objects.get().assignee == teammate


def test_cold_transfer_connects_the_target_on_answer(call, enter_state, member, teammate, teammate_client):
    enter_state("cold-member-ringing")

    call.perform_action(teammate_client, "answer")

    assert call.can_talk(teammate, CUSTOMER_E164)
    assert call.get()["answeredByUserId"] == str(member.id)
    assert call.path_types == ["rang", "answered", "transferStarted", "transferred"]
    assert Transfer.objects.count() == 1


def test_cold_external_transfer_connects_only_after_1(call, enter_state):
    enter_state("cold-external-screening")
    assert call.get_party(EXTERNAL_E164)["prompts"] == ["accept_call"]

    call.simulate_action("digits", e164=EXTERNAL_E164, digits="2")
    assert call.state == "transferring"
    call.simulate_action("digits", e164=EXTERNAL_E164, digits="1")

    assert call.can_talk(EXTERNAL_E164, CUSTOMER_E164)


def test_voicemail_after_a_cold_transfer_is_stored(call, clock, enter_state):
    enter_state("cold-member-ringing")
    clock.advance_seconds(20)

    call.simulate_action("voicemail", durationSec=5)

    assert (call.state, call.get()["voicemail"]["durationSec"]) == ("voicemail", 5)


def test_team_is_notified_when_the_customer_leaves_during_a_cold_transfer(call, enter_state, teammate_client):
    inbox = PushInbox(teammate_client)
    enter_state("cold-member-ringing")

    call.simulate_action("hangup")

    assert len(inbox.get_pushes("missedCall")) == 1


def test_target_takes_the_call_when_the_initiators_phone_disappears(
    call, clock, enter_state, member, teammate
):
    enter_state("warm-member-consulting")

    call.end_leg(member)
    clock.advance_seconds(20)

    assert call.can_talk(teammate, CUSTOMER_E164)


def test_call_returns_when_the_targets_phone_disappears(call, clock, enter_state, member, teammate):
    enter_state("warm-member-consulting")

    call.end_leg(teammate)
    clock.advance_seconds(20)

    assert call.can_talk(member, CUSTOMER_E164)


def test_targets_answer_holds_their_own_call(line, call, enter_state, teammate_client):
    other_call = line.receive_answered_call(teammate_client, SECOND_CUSTOMER_E164)

    enter_state("warm-member-consulting")

    assert other_call.state == "onHold"


def test_consulting_members_are_not_rung(line, enter_state):
    enter_state("warm-member-consulting")

    assert line.receive_call(SECOND_CUSTOMER_E164).ringing_user_ids == set()


def test_second_transfer_returns_409(call, enter_state, member_client):
    enter_state("warm-member-ringing")

    assert_error(call.transfer(member_client, "warm", toE164=EXTERNAL_E164), 409, "transfer_in_progress")


@pytest.mark.parametrize("name", WARM_STATES)
def test_initiators_hangup_that_races_a_refusal_leaves_the_customer_to_voicemail(
    call, enter_state, refuse_transfer, member_client, name
):
    enter_state(name)
    refuse_transfer(name, "hangup")

    call.perform_action(member_client, "hangup")

    assert call.get_party()["audio"] == "voicemail"


@pytest.mark.parametrize("name", CONSULTING_STATES)
def test_targets_hangup_that_races_the_completion_leaves_the_customer_to_voicemail(
    call, enter_state, refuse_transfer, member_client, name
):
    enter_state(name)
    call.perform_action(member_client, "hangup")

    refuse_transfer(name, "hangup")

    assert call.get_party()["audio"] == "voicemail"


def test_later_hangup_ends_a_returned_call(call, clock, enter_state, member_client, teammate_client):
    enter_state("warm-member-ringing")
    call.perform_action(teammate_client, "decline")
    clock.advance_seconds(2)

    assert call.perform_action(member_client, "hangup")["state"] == "completed"


def test_customer_is_held_although_the_dial_fails(call, enter_state, monkeypatch):
    monkeypatch.setattr(FakeVoiceGateway, "dial", raise_error(VoiceGatewayError))

    enter_state("warm-external-ringing")

    assert call.get_party()["audio"] == "holdMusic"


def test_failing_dial_does_not_delay_a_canceled_transfer(
    call, enter_state, member, member_client, monkeypatch
):
    monkeypatch.setattr(FakeVoiceGateway, "dial", raise_error(VoiceGatewayError))
    enter_state("warm-external-ringing")

    call.perform_action(member_client, "transfer/cancel")

    assert call.can_talk(member, CUSTOMER_E164)
    assert not GatewayCommand.objects.exists()
