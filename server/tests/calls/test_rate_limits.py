import pytest

from tests.calls.driver import SECOND_CUSTOMER_E164
from tests.helpers import assert_error


@pytest.fixture(autouse=True)
def exhaust_dial_limit(settings, line, member_client):
    settings.RATE_LIMITS = settings.RATE_LIMITS | {"dial_per_member": (1, 3600)}
    line.place_call(member_client).perform_action(member_client, "hangup")


def test_outbound_call_above_limit_is_refused(line, member_client):
    assert_error(line.post_call(member_client), 429, "rate_limited")


def test_external_transfer_above_limit_is_refused(line, member_client):
    call = line.receive_answered_call(member_client)

    assert_error(call.transfer(member_client, "cold", toE164=SECOND_CUSTOMER_E164), 429, "rate_limited")


def test_transfer_to_member_is_not_limited(line, member_client, teammate):
    call = line.receive_answered_call(member_client)

    call.transfer(member_client, "cold", toUserId=teammate.id)

    assert call.ringing_user_ids == {str(teammate.id)}
