from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import transaction
from django.utils import timezone

from dev.voice.gateway import filter_live_legs
from ringfolk.calls.gateway_events import receive_inbound_call
from ringfolk.gateways.voice import InboundLegArrived
from ringfolk.threads.selectors import lock_thread
from tests.calls.driver import get_ids
from tests.helpers import assert_error, is_blocking_another_connection, run_concurrently, wait_until
from tests.routing.helpers import EXTERNAL_E164, build_ring_group, create_flow
from tests.threads.factories import ThreadFactory

LONDON_E164 = "+442079460123"
JAMAICA_E164 = "+18765230123"
TORONTO_E164 = "+14165550123"


@pytest.fixture
def set_limit(settings):
    def set_daily_count(name, count):
        settings.RATE_LIMITS = settings.RATE_LIMITS | {name: (count, 86400)}

    return set_daily_count


@pytest.fixture
def forward_to(admin_client, number, member):
    return lambda e164: create_flow(
        admin_client, ("forward", "forward", {"e164": e164}), build_ring_group("team", member), number=number
    )


def test_forward_above_the_limit_continues_with_the_next_step(line, set_limit, forward_to, member):
    set_limit("forward_per_workspace", 1)
    forward_to(EXTERNAL_E164)

    first, second = line.receive_call(), line.receive_call()

    assert (first.path_types, second.path_types) == (["rang"], ["limitReached", "rang"])
    assert second.ringing_user_ids == get_ids(member)


def test_forward_limit_resets_after_a_day(line, set_limit, forward_to, clock):
    set_limit("forward_per_workspace", 1)
    forward_to(EXTERNAL_E164)
    line.receive_call().simulate_action("hangup")
    clock.advance_seconds(86400)

    assert line.receive_call().path_types == ["rang"]


def test_traversal_skips_only_its_external_target(line, set_limit, admin_client, number, member):
    set_limit("forward_per_workspace", 0)
    targets = [{"e164": EXTERNAL_E164}, {"userId": str(member.id)}]
    create_flow(admin_client, ("order", "traversal", {"targets": targets}), number=number)

    assert line.receive_call().ringing_user_ids == get_ids(member)


def test_international_forward_above_the_limit_dials_nothing(line, set_limit, forward_to):
    set_limit("international_call_per_workspace", 0)
    forward_to(LONDON_E164)

    call = line.receive_call()

    assert (call.path_types, filter_live_legs().count()) == (["limitReached", "rang"], 1)


def test_international_limit_is_shared_by_the_members(line, set_limit, member_client, teammate_client):
    set_limit("international_call_per_workspace", 1)
    line.place_call(member_client, LONDON_E164)

    assert_error(line.post_call(teammate_client, LONDON_E164), 429, "international_call_limit")


@pytest.mark.parametrize(
    ("e164", "expected_status"), [(EXTERNAL_E164, 201), (TORONTO_E164, 201), (JAMAICA_E164, 429)]
)
def test_only_canada_is_domestic_for_the_united_states(line, set_limit, member_client, e164, expected_status):
    set_limit("international_call_per_workspace", 0)

    assert line.post_call(member_client, e164).status_code == expected_status


def test_international_transfer_above_the_limit_keeps_the_call(line, set_limit, member, member_client):
    set_limit("international_call_per_workspace", 0)
    call = line.receive_answered_call(member_client)

    assert_error(call.transfer(member_client, "cold", toE164=LONDON_E164), 429, "international_call_limit")
    assert call.participant_ids == get_ids(member)


def test_international_call_above_the_limit_does_not_hold_the_current_call(line, set_limit, member_client):
    set_limit("international_call_per_workspace", 0)
    call = line.receive_answered_call(member_client)

    line.post_call(member_client, LONDON_E164)

    assert (call.state, filter_live_legs().count()) == ("active", 2)


def test_caller_gets_voicemail_if_a_forward_above_the_limit_is_the_last_step(
    line, set_limit, admin_client, number
):
    set_limit("forward_per_workspace", 0)
    create_flow(admin_client, ("forward", "forward", {"e164": EXTERNAL_E164}), number=number)

    assert line.receive_call().path_types == ["limitReached", "voicemail"]


@pytest.mark.django_db(transaction=True)
def test_call_to_a_customer_who_is_being_forwarded_does_not_deadlock(number, forward_to, member_client):
    forward_to(JAMAICA_E164)
    thread = ThreadFactory(number=number, counterpart_e164s=[LONDON_E164])
    body = {"clientId": "call-1", "numberId": number.id, "toE164": LONDON_E164}
    event = InboundLegArrived("leg-1", LONDON_E164, number.e164, timezone.now())

    with ThreadPoolExecutor(1) as executor, transaction.atomic():
        lock_thread(thread.id)
        future = executor.submit(run_concurrently, [lambda: member_client.post("/api/calls", body)])
        wait_until(is_blocking_another_connection)
        receive_inbound_call(event)

    assert [response.status_code for response in future.result()] == [201]
