import pytest

from dev.carrier.models import AcceptedMessage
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

RECIPIENTS = [CUSTOMER_E164, OTHER_CUSTOMER_E164]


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


@pytest.fixture
def group(number):
    return ThreadFactory(number=number, counterpart_e164s=RECIPIENTS)


@pytest.fixture
def group_message(member_client, group):
    return send_and_dispatch(member_client, group)


def post_group_receipts(message, statuses):
    for recipient, status in zip(RECIPIENTS, statuses, strict=False):
        post_receipt(message["providerId"], status, to=recipient.removeprefix("+"))


def get_delivery(client, thread):
    message = get_latest_item(client, thread.id)
    return message["status"], message["failedAddresses"]


@pytest.mark.parametrize(
    ("statuses", "expected_delivery"),
    [
        (["failed"], ("sent", [CUSTOMER_E164])),
        (["delivered"], ("sent", [])),
        (["failed", "delivered"], ("sent", [CUSTOMER_E164])),
        (["delivered", "delivered"], ("delivered", [])),
        (["failed", "failed"], ("failed", [])),
    ],
)
def test_group_status_combines_its_recipients(
    member_client, group, group_message, statuses, expected_delivery
):
    post_group_receipts(group_message, statuses)

    assert get_delivery(member_client, group) == expected_delivery


def test_failure_of_one_recipient_is_published(group_message, events):
    events.clear()

    post_group_receipts(group_message, ["failed"])

    assert [payload["failedAddresses"] for payload in events.get_payloads("message:status")] == [
        [CUSTOMER_E164]
    ]


def test_late_delivery_to_one_recipient_does_not_move_a_failed_group_message_back(
    member_client, group, group_message
):
    post_group_receipts(group_message, ["failed", "failed"])

    post_group_receipts(group_message, ["delivered"])

    assert get_delivery(member_client, group) == ("failed", [OTHER_CUSTOMER_E164])


def test_group_retry_goes_only_to_the_failed_recipient(member_client, group_message):
    post_group_receipts(group_message, ["failed", "delivered"])

    retry_message(member_client, group_message)
    dispatch_messages()

    submissions = AcceptedMessage.objects.exclude(provider_id=group_message["providerId"])
    assert [submission.to_addresses for submission in submissions] == [[CUSTOMER_E164]]


def test_group_message_is_delivered_when_its_retry_is(member_client, group, group_message):
    post_group_receipts(group_message, ["failed", "delivered"])
    retry_message(member_client, group_message)
    dispatch_messages()

    post_receipt(get_latest_item(member_client, group.id)["providerId"], "delivered")

    assert get_delivery(member_client, group) == ("delivered", [])


@pytest.mark.parametrize("status", ["failed", "delivered"])
def test_late_receipt_of_a_retried_recipient_does_not_apply_to_another(
    member_client, group, group_message, status
):
    post_group_receipts(group_message, ["failed"])
    retry_message(member_client, group_message)
    dispatch_messages()
    post_receipt(get_latest_item(member_client, group.id)["providerId"], "delivered")

    post_group_receipts(group_message, [status])

    assert get_delivery(member_client, group) == ("sent", [])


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
