from contextlib import contextmanager
from datetime import timedelta

import pytest
import time_machine
from django.utils import timezone

from dev.carrier.gateway import FakeMessagingGateway
from ringfolk.gateways.messaging import (
    AcceptedPart,
    DeliveryReceipt,
    FailureReason,
    PermanentSendError,
    ReceiptStatus,
    RetryableSendError,
    UnconfirmedSendError,
)
from ringfolk.media.models import Media
from ringfolk.messaging.dispatch import SEND_TIMEOUT
from ringfolk.messaging.receipts import apply_pending_receipts, receive_receipt
from tests.helpers import run_concurrently
from tests.messaging.helpers import (
    CUSTOMER_E164,
    OTHER_CUSTOMER_E164,
    dispatch_messages,
    get_latest_item,
    get_thread,
    list_accepted_bodies,
    list_items,
    post_receipt,
    send_text,
    upload_file,
)
from tests.threads.factories import ThreadFactory


class WordSegmentGateway(FakeMessagingGateway):
    """Submits each word as a segment whose provider id is the word. A word can fail once."""

    def __init__(self, **errors_by_word):
        self.errors_by_word = errors_by_word
        self.accepted_words = []

    def send_sms(self, message):
        for word in message.body.split()[message.accepted_part_count :]:
            yield self.accept_word(word, message.to_address)

    def send_mms(self, message):
        """Submits once for each recipient, whose address takes the role of a word."""
        for address in message.pending_addresses:
            yield self.accept_word(address, address)

    def accept_word(self, word, to_address):
        if word in self.errors_by_word:
            raise self.errors_by_word.pop(word)
        self.accepted_words.append(word)
        return AcceptedPart(word, (to_address,))


@contextmanager
def advance_time(duration=timedelta(minutes=1)):
    with time_machine.travel(timezone.now() + duration):
        yield


def get_outcome(client, thread):
    message = get_latest_item(client, thread.id)
    return message["status"], message["failureReason"]


def test_accepted_message_is_published_as_sent(member_client, thread, events):
    send_text(member_client, thread.id)
    dispatch_messages()

    assert [(item["status"], item["version"]) for item in events.get_payloads("message:status")] == [
        ("sent", 2)
    ]


def test_text_waits_for_an_earlier_picture_in_its_thread(member_client, thread):
    send_text(member_client, thread.id, "Picture", mediaKeys=[upload_file(member_client)["key"]])
    send_text(member_client, thread.id, "Text")

    dispatch_messages()

    assert list_accepted_bodies() == ["Picture", "Text"]


def test_retryable_error_keeps_the_message_queued(member_client, thread):
    send_text(member_client, thread.id, "first")

    dispatch_messages(WordSegmentGateway(first=RetryableSendError("Throttled")))

    assert get_outcome(member_client, thread) == ("queued", None)


def test_retryable_error_keeps_the_order_of_a_thread(member_client, thread):
    gateway = WordSegmentGateway(first=RetryableSendError("Throttled", retry_after_seconds=50))
    send_text(member_client, thread.id, "first")
    send_text(member_client, thread.id, "second")

    dispatch_messages(gateway)
    dispatch_messages(gateway)
    with advance_time():
        dispatch_messages(gateway)

    assert gateway.accepted_words == ["first", "second"]


def test_postponed_message_does_not_delay_other_threads(member_client, number, thread):
    gateway = WordSegmentGateway(first=RetryableSendError("Queue full", retry_after_seconds=600))
    send_text(member_client, thread.id, "first")
    send_text(member_client, ThreadFactory(number=number).id, "other")

    dispatch_messages(gateway)
    dispatch_messages(gateway)

    assert gateway.accepted_words == ["other"]


def test_automatic_retry_resumes_after_the_accepted_segments(member_client, thread):
    gateway = WordSegmentGateway(two=RetryableSendError("Throttled"))
    send_text(member_client, thread.id, "one two three")

    dispatch_messages(gateway)
    with advance_time():
        dispatch_messages(gateway)

    assert gateway.accepted_words == ["one", "two", "three"]


@pytest.mark.parametrize(
    ("error", "expected_reason"),
    [
        (PermanentSendError("Refused", reason=FailureReason.INVALID_DESTINATION), "invalid_destination"),
        (UnconfirmedSendError("No response"), "unconfirmed"),
    ],
)
def test_final_error_fails_the_message_with_its_reason(member_client, thread, error, expected_reason):
    send_text(member_client, thread.id, "first")

    dispatch_messages(WordSegmentGateway(first=error))

    assert get_outcome(member_client, thread) == ("failed", expected_reason)


def test_retry_of_a_partly_sent_group_message_skips_its_recipients_so_far(member_client, number):
    recipients = [CUSTOMER_E164, OTHER_CUSTOMER_E164]
    gateway = WordSegmentGateway(**{OTHER_CUSTOMER_E164: PermanentSendError("Refused")})
    message = send_text(member_client, ThreadFactory(number=number, counterpart_e164s=recipients).id)
    dispatch_messages(gateway)

    member_client.post(f"/api/messages/{message['id']}/retry")
    dispatch_messages(gateway)

    assert gateway.accepted_words == recipients


def test_partly_submitted_group_message_names_the_other_recipients(member_client, number):
    group = ThreadFactory(number=number, counterpart_e164s=[CUSTOMER_E164, OTHER_CUSTOMER_E164])
    send_text(member_client, group.id)

    dispatch_messages(WordSegmentGateway(**{OTHER_CUSTOMER_E164: UnconfirmedSendError("Timeout")}))

    assert get_outcome(member_client, group) == ("sent", "unconfirmed")
    assert get_latest_item(member_client, group.id)["failedAddresses"] == [OTHER_CUSTOMER_E164]


def test_missing_attachment_fails_only_its_own_message(member_client, thread):
    send_text(member_client, thread.id, "Picture", mediaKeys=[upload_file(member_client)["key"]])
    send_text(member_client, thread.id, "Text")
    Media.objects.all().delete()

    dispatch_messages()

    assert [item["status"] for item in list_items(member_client, thread.id)] == ["sent", "failed"]


def test_failure_shows_in_the_snippet(member_client, thread):
    send_text(member_client, thread.id, "first")

    dispatch_messages(WordSegmentGateway(first=PermanentSendError("Refused")))

    assert get_thread(member_client, thread.id)["snippet"]["messageStatus"] == "failed"


def test_submission_interrupted_by_a_crash_is_not_repeated(member_client, thread):
    gateway = WordSegmentGateway(first=SystemExit())
    send_text(member_client, thread.id, "first")
    with pytest.raises(SystemExit):
        dispatch_messages(gateway)

    dispatch_messages(gateway)

    assert (gateway.accepted_words, get_outcome(member_client, thread)) == ([], ("failed", "unconfirmed"))


def test_message_fails_after_the_send_timeout(member_client, thread):
    send_text(member_client, thread.id)

    with advance_time(SEND_TIMEOUT + timedelta(seconds=1)):
        dispatch_messages()

    assert get_outcome(member_client, thread) == ("failed", "carrier_unavailable")


@pytest.mark.django_db(transaction=True)
def test_concurrent_dispatchers_submit_each_message_once(member_client, thread):
    bodies = [f"Text {index}" for index in range(10)]
    for body in bodies:
        send_text(member_client, thread.id, body)

    run_concurrently([dispatch_messages] * 3)

    assert list_accepted_bodies() == bodies


@pytest.mark.parametrize(
    ("receipts", "expected_status"),
    [
        ({"one": "delivered"}, "sent"),
        ({"one": "delivered", "two": "delivered"}, "delivered"),
        ({"one": "delivered", "two": "failed"}, "failed"),
    ],
)
def test_multipart_status_depends_on_every_segment(member_client, thread, receipts, expected_status):
    send_text(member_client, thread.id, "one two")
    dispatch_messages(WordSegmentGateway())

    for provider_id, status in receipts.items():
        post_receipt(provider_id, status)

    assert get_latest_item(member_client, thread.id)["status"] == expected_status


def test_receipt_during_a_partial_submission_leaves_the_message_queued(member_client, thread):
    send_text(member_client, thread.id, "one two")
    dispatch_messages(WordSegmentGateway(two=RetryableSendError("Throttled")))

    post_receipt("one", "delivered")

    assert get_outcome(member_client, thread) == ("queued", None)


def test_receipt_that_precedes_the_carrier_response_is_applied(member_client, thread):
    send_text(member_client, thread.id, "first")
    receive_receipt(DeliveryReceipt("first", ReceiptStatus.DELIVERED))

    dispatch_messages(WordSegmentGateway())
    apply_pending_receipts()

    assert get_outcome(member_client, thread) == ("delivered", None)
