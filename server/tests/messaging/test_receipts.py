import pytest

from tests.helpers import assert_error
from tests.messaging.helpers import (
    CUSTOMER_E164,
    OTHER_CUSTOMER_E164,
    dispatch_messages,
    get_latest_item,
    list_accepted_bodies,
    post_receipt,
    receive_text,
    send_text,
)
from tests.threads.factories import ThreadFactory


def send_and_dispatch(client, thread):
    send_text(client, thread.id)
    dispatch_messages()
    return get_latest_item(client, thread.id)


def retry_message(client, message):
    return client.post(f"/api/messages/{message['id']}/retry")


@pytest.fixture
def sent_message(member_client, thread):
    return send_and_dispatch(member_client, thread)


@pytest.fixture
def failed_message(sent_message):
    post_receipt(sent_message["providerId"], "failed")
    return sent_message


@pytest.mark.parametrize(
    ("statuses", "expected_status"),
    [
        (["delivered", "sent"], "delivered"),
        (["delivered", "failed"], "delivered"),
        (["failed", "sent"], "failed"),
        (["failed", "delivered"], "delivered"),
    ],
)
def test_receipts_only_move_a_status_forward(member_client, thread, sent_message, statuses, expected_status):
    for status in statuses:
        post_receipt(sent_message["providerId"], status)

    assert get_latest_item(member_client, thread.id)["status"] == expected_status


def test_repeated_receipt_publishes_one_event(sent_message, events):
    events.clear()

    post_receipt(sent_message["providerId"], "delivered")
    post_receipt(sent_message["providerId"], "delivered")

    assert len(events.get_payloads("message:status")) == 1


def test_failed_receipt_gives_its_reason(member_client, thread, sent_message):
    post_receipt(sent_message["providerId"], "failed", reason="expired")

    assert get_latest_item(member_client, thread.id)["failureReason"] == "expired"


@pytest.mark.parametrize(
    ("statuses", "expected_status"),
    [
        (["failed"], "sent"),
        (["delivered"], "sent"),
        (["failed", "delivered"], "delivered"),
        (["failed", "failed"], "failed"),
    ],
)
def test_group_status_combines_its_recipients(member_client, number, statuses, expected_status):
    recipients = [CUSTOMER_E164, OTHER_CUSTOMER_E164]
    group = ThreadFactory(number=number, counterpart_e164s=recipients)
    message = send_and_dispatch(member_client, group)

    for recipient, status in zip(recipients, statuses, strict=False):
        post_receipt(message["providerId"], status, to=recipient.removeprefix("+"))

    assert get_latest_item(member_client, group.id)["status"] == expected_status


def test_retry_queues_a_failed_message(teammate_client, failed_message):
    message = retry_message(teammate_client, failed_message).json()

    assert (message["status"], message["failureReason"]) == ("queued", None)


def test_double_retry_submits_once(member_client, failed_message):
    retry_message(member_client, failed_message)
    retry_message(member_client, failed_message)
    dispatch_messages()

    assert list_accepted_bodies() == ["Hello", "Hello"]


def test_retry_of_a_sent_message_submits_nothing(member_client, sent_message):
    retry_message(member_client, sent_message)
    dispatch_messages()

    assert list_accepted_bodies() == ["Hello"]


def test_late_receipt_of_the_failed_attempt_is_ignored(member_client, thread, failed_message):
    retry_message(member_client, failed_message)
    dispatch_messages()

    post_receipt(failed_message["providerId"], "failed")

    assert get_latest_item(member_client, thread.id)["status"] == "sent"


def test_retry_is_refused_after_an_opt_out(member_client, failed_message):
    receive_text("STOP")

    assert_error(retry_message(member_client, failed_message), 409, "opted_out")
