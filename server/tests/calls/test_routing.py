"""Calls follow their number's flow."""

import pytest
from django.utils import timezone

from dev.voice import simulator
from dev.voice.gateway import FakeVoiceGateway, filter_live_legs
from ringfolk.gateways.voice import PlaybackFinished
from ringfolk.routing.greeting_urls import build_greeting_url
from tests.calls.driver import CUSTOMER_E164, get_ids, update_row
from tests.numbers.factories import PhoneNumberFactory
from tests.routing.helpers import (
    EXTERNAL_E164,
    build_menu,
    build_ring_group,
    create_flow,
    post_greeting,
    put_hours,
)

VOICEMAIL = ("voicemail", "voicemail", {})


@pytest.fixture
def set_routing(admin_client, number):
    return lambda *steps: create_flow(admin_client, *steps, number=number)


@pytest.fixture
def route_by_menu(set_routing, member, teammate):
    menu = build_menu("menu", {"1": "sales", "2": "support"}, defaultDigit="2")
    set_routing(menu, build_ring_group("sales", member, name="Sales"), build_ring_group("support", teammate))


@pytest.fixture
def playbacks(monkeypatch):
    """Playbacks are recorded as (leg id, playback id, prompt, url), and do not finish."""
    started = []
    monkeypatch.setattr(FakeVoiceGateway, "start_playback", lambda _, *arguments: started.append(arguments))
    return started


def test_ring_group_rings_its_members_under_the_flows_name(line, set_routing, member):
    set_routing(build_ring_group("team", member))

    call = line.receive_call()

    assert (call.ringing_user_ids, call.get()["routingPath"]) == (get_ids(member), "Front desk")


def test_away_member_is_skipped(line, member, teammate):
    update_row(member, status="away")

    assert line.receive_call().ringing_user_ids == get_ids(teammate)


def test_member_who_lost_access_is_skipped(line, set_routing, number, member, teammate):
    set_routing(build_ring_group("team", member, teammate))
    update_row(number, shared_with=[teammate.id])

    assert line.receive_call().ringing_user_ids == get_ids(teammate)


def test_step_without_available_members_ends_at_once(line, set_routing, member, teammate):
    set_routing(build_ring_group("first", member), build_ring_group("second", teammate))
    update_row(member, status="away")

    assert line.receive_call().ringing_user_ids == get_ids(teammate)


def test_traversal_rings_each_target_for_its_timeout(line, set_routing, clock, member, teammate):
    targets = [{"userId": member.id, "timeoutSec": 10}, {"userId": teammate.id, "timeoutSec": 15}]
    set_routing(("order", "traversal", targets), VOICEMAIL)
    call = line.receive_call()

    observations = [call.ringing_user_ids]
    for seconds in (10, 14, 1):
        clock.advance_seconds(seconds)
        observations.append(call.ringing_user_ids)

    assert observations == [get_ids(member), get_ids(teammate), get_ids(teammate), set()]
    assert call.get_party()["audio"] == "voicemail"


def test_availability_is_checked_at_ring_time(line, set_routing, clock, member, teammate):
    set_routing(("order", "traversal", [{"userId": member.id}, {"userId": teammate.id}]))
    call = line.receive_call()

    update_row(teammate, status="away")
    clock.advance_seconds(20)

    assert call.get_party()["audio"] == "voicemail"


def test_call_keeps_the_flow_that_it_started_with(line, set_routing, clock, admin_client, member, teammate):
    flow = set_routing(build_ring_group("first", member), build_ring_group("second", teammate))
    call = line.receive_call()

    admin_client.delete(f"/api/flows/{flow['id']}")
    clock.advance_seconds(20)

    assert call.ringing_user_ids == get_ids(teammate)


@pytest.mark.parametrize(
    ("interval", "started_at", "expected_prompts"),
    [
        ((1, "08:00", "17:00"), "2027-01-10T12:00:00-05:00", ["closed"]),
        ((1, "08:00", "17:00"), "2027-03-15T12:30:00Z", []),
        ((5, "21:00", "02:00"), "2027-01-16T01:30:00-05:00", []),
        ((5, "21:00", "02:00"), "2027-01-16T02:00:00-05:00", ["closed"]),
    ],
)
def test_hours_step_branches_on_the_calls_start(
    line, set_routing, admin_client, member, interval, started_at, expected_prompts
):
    put_hours(admin_client, interval)
    set_routing(
        ("hours", "hours", {"openStep": "team", "closedStep": "voicemail"}),
        build_ring_group("team", member),
        VOICEMAIL,
    )

    party = line.receive_call(startedAt=started_at).get_party()

    assert (party["prompts"], party["audio"]) == (
        expected_prompts,
        "voicemail" if expected_prompts else "ringback",
    )


@pytest.mark.usefixtures("route_by_menu")
class TestMenu:
    def test_digit_rings_its_group(self, line, member):
        call = line.receive_call()

        call.simulate_action("digits", digits="1")

        assert (call.ringing_user_ids, call.get()["routingPath"]) == (
            get_ids(member),
            "Front desk \u203a Sales",
        )
        assert call.get()["routingLog"][1]["digit"] == "1"

    def test_default_is_taken_after_three_waits_of_8_seconds(self, line, clock, teammate):
        call = line.receive_call()
        for seconds in (8, 8, 7):
            clock.advance_seconds(seconds)
        assert call.ringing_user_ids == set()

        clock.advance_seconds(1)

        assert (call.get_party()["prompts"], call.ringing_user_ids) == (["ivr"] * 3, get_ids(teammate))

    def test_invalid_digit_counts_as_an_attempt(self, line, teammate):
        call = line.receive_call()

        call.simulate_action("digits", digits="777")

        assert call.get_party()["prompts"] == ["ivr", "invalid_digit", "ivr", "invalid_digit", "ivr"]
        assert call.ringing_user_ids == get_ids(teammate)

    def test_digit_interrupts_the_prompt(self, line, member, playbacks, monkeypatch):
        stopped_ids = []
        monkeypatch.setattr(
            FakeVoiceGateway, "stop_playback", lambda _, playback_id: stopped_ids.append(playback_id)
        )
        call = line.receive_call()

        call.simulate_action("digits", digits="1")

        assert (stopped_ids, call.ringing_user_ids) == ([playbacks[0][1]], get_ids(member))

    def test_invalid_digits_during_prompts_count_as_attempts(self, line, teammate, playbacks):
        call = line.receive_call()

        call.simulate_action("digits", digits="777")

        assert call.ringing_user_ids == get_ids(teammate)

    def test_digit_during_a_ring_is_ignored(self, line, member):
        call = line.receive_call()

        call.simulate_action("digits", digits="12")

        assert call.ringing_user_ids == get_ids(member)

    def test_hangup_in_the_menu_is_a_missed_call(self, line):
        call = line.receive_call()

        call.simulate_action("hangup")

        assert call.state == "missed"


class TestForward:
    @pytest.fixture
    def call(self, line, set_routing):
        set_routing(("forward", "forward", {"e164": EXTERNAL_E164}))
        return line.receive_call()

    def test_target_is_connected_after_pressing_1(self, call):
        call.simulate_action("answer")
        assert (call.state, call.get_party()["audio"]) == ("ringing", "ringback")

        call.simulate_action("digits", digits="1")

        assert call.can_talk(EXTERNAL_E164, CUSTOMER_E164)
        assert (call.state, call.get()["answeredByUserId"]) == ("active", None)

    def test_personal_voicemail_box_cannot_take_the_call(self, call, clock):
        call.simulate_action("answer")

        clock.advance_seconds(10)

        assert (call.get_party()["audio"], filter_live_legs().count()) == ("voicemail", 1)

    def test_busy_target_ends_the_step_at_once(self, call):
        call.simulate_action("hangup", e164=EXTERNAL_E164)

        assert call.get_party()["audio"] == "voicemail"

    def test_targets_hangup_ends_a_connected_call(self, call):
        call.simulate_action("answer")
        call.simulate_action("digits", digits="1")

        call.simulate_action("hangup", e164=EXTERNAL_E164)

        assert (call.state, filter_live_legs().count()) == ("completed", 0)

    def test_simulator_lists_the_call_for_the_target(self, call, anonymous_client):
        results = anonymous_client.get("/dev/calls", {"e164": EXTERNAL_E164}).json()["results"]

        assert [(result["id"], result["isAnswered"]) for result in results] == [(call.id, False)]


def test_loop_between_two_business_numbers_is_cut(line, number, anonymous_client):
    other_e164 = PhoneNumberFactory().e164
    for _ in range(3):
        line.receive_call(other_e164)

    response = anonymous_client.post("/dev/calls", {"from": other_e164, "to": number.e164})

    assert (response.status_code, filter_live_legs().count()) == (404, 3)


def test_main_greeting_plays_before_the_ring(line, set_routing, member):
    set_routing(build_ring_group("team", member, playsGreeting=True))

    call = line.receive_call()

    assert (call.get_party()["prompts"], call.ringing_user_ids) == (["main"], get_ids(member))


def test_step_plays_its_greeting_instead_of_the_default(line, set_routing, admin_client, playbacks):
    _, greeting = (post_greeting(admin_client).json() for _ in range(2))
    set_routing(("voicemail", "voicemail", {"greetingId": greeting["id"]}))

    line.receive_call()

    assert playbacks[0][3] == build_greeting_url(greeting["mediaKey"])


def test_default_routing_plays_the_workspaces_default_greeting(line, clock, admin_client, playbacks):
    greeting = post_greeting(admin_client).json()
    line.receive_call()

    clock.advance_seconds(20)

    assert playbacks[0][3] == build_greeting_url(greeting["mediaKey"])


@pytest.fixture
def transfer_without_answer(line, clock, member_client, teammate, playbacks):
    """Return a function that returns the greeting URL after an outbound call's cold transfer times out."""

    def get_greeting_url():
        call = line.place_call(member_client)
        call.simulate_action("answer")
        call.transfer(member_client, "cold", toUserId=teammate.id)
        clock.advance_seconds(20)
        return playbacks[-1][3]

    return get_greeting_url


def test_unanswered_transfer_plays_the_workspaces_default_greeting(admin_client, transfer_without_answer):
    greeting = post_greeting(admin_client).json()

    assert transfer_without_answer() == build_greeting_url(greeting["mediaKey"])


def test_unanswered_transfer_plays_the_flows_open_hours_greeting(
    set_routing, admin_client, transfer_without_answer
):
    _, closed_greeting, open_greeting = (post_greeting(admin_client).json() for _ in range(3))
    set_routing(
        ("hours", "hours", {"openStep": "open", "closedStep": "closed"}),
        ("closed", "voicemail", {"greetingId": closed_greeting["id"]}),
        ("open", "voicemail", {"greetingId": open_greeting["id"]}),
    )

    assert transfer_without_answer() == build_greeting_url(open_greeting["mediaKey"])


def test_unanswered_transfer_does_not_choose_between_menu_options(
    set_routing, admin_client, transfer_without_answer
):
    default_greeting, sales_greeting, support_greeting = (
        post_greeting(admin_client).json() for _ in range(3)
    )
    set_routing(
        build_menu("menu", {"1": "sales", "2": "support"}),
        ("sales", "voicemail", {"greetingId": sales_greeting["id"]}),
        ("support", "voicemail", {"greetingId": support_greeting["id"]}),
    )

    assert transfer_without_answer() == build_greeting_url(default_greeting["mediaKey"])


def test_failed_greeting_is_replaced_by_the_built_in_one(line, set_routing, gateway, admin_client, playbacks):
    post_greeting(admin_client)
    set_routing(VOICEMAIL)
    line.receive_call()

    gateway.handle_event(PlaybackFinished(*playbacks[0][:2], True, timezone.now()))
    simulator.process_pending_work()

    assert playbacks[1][2:] == ("voicemail", None)


def test_routing_continues_when_the_end_of_a_playback_is_lost(line, set_routing, clock, playbacks):
    set_routing(VOICEMAIL)
    call = line.receive_call()

    clock.advance_seconds(15)

    assert call.get_party()["audio"] == "voicemail"
