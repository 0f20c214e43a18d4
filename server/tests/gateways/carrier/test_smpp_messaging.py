"""From the API to the SMSC and back, through the messaging services and PostgreSQL."""

from datetime import timedelta

import pytest
from django.utils import timezone

from ringfolk.messaging.models import MultipartText
from ringfolk.messaging.reassembly import publish_expired_texts
from tests.gateways.carrier.smsc import build_delivery, build_segments
from tests.helpers import wait_until
from tests.messaging.helpers import dispatch_messages, get_latest_item, list_items, send_text

pytestmark = pytest.mark.django_db(transaction=True)

THREE_SEGMENT_BODY = "".join(f"Line {index:02} of the estimate. " for index in range(15)).strip()


def wait_for_acknowledgements(smsc):
    wait_until(lambda: smsc.get_state("pendingDeliveryCount") == 0)


def list_bodies(client, thread):
    return [item["body"] for item in reversed(list_items(client, thread.id))]


def dispatch_until_final(gateway, client, thread):
    def dispatch_and_get_item():
        dispatch_messages(gateway)
        item = get_latest_item(client, thread.id)
        return item if item["status"] != "queued" else None

    return wait_until(dispatch_and_get_item)


def test_reordered_segments_give_one_text(smsc, start_gateway, member_client, thread):
    start_gateway()
    body = "Leak under the sink 🚰💧 " * 4
    first, second, third = build_segments(body)

    smsc.send_deliveries([third, first, second])

    wait_for_acknowledgements(smsc)
    assert list_bodies(member_client, thread) == [body]


def test_surrogate_pair_that_the_sender_split_is_joined(smsc, start_gateway, member_client, thread):
    start_gateway()

    smsc.send_deliveries(
        [
            build_delivery("Thanks \ud83d", header=[5, 0, 3, 7, 2, 1]),
            build_delivery("\ude4f again", header=[5, 0, 3, 7, 2, 2]),
        ]
    )

    wait_for_acknowledgements(smsc)
    assert list_bodies(member_client, thread) == ["Thanks 🙏 again"]


def test_incomplete_text_is_published_after_the_timeout(smsc, start_gateway, member_client, thread):
    start_gateway()
    smsc.send_deliveries([build_delivery("Only the start", header=[5, 0, 3, 7, 2, 1])])
    wait_for_acknowledgements(smsc)

    MultipartText.objects.update(deadline_at=timezone.now() - timedelta(seconds=1))
    publish_expired_texts()

    assert list_bodies(member_client, thread)[0].startswith("Only the start")


def test_dropped_connection_loses_no_inbound_text(smsc, start_gateway, member_client, thread):
    start_gateway()
    bodies = [f"Text {index}" for index in range(20)]
    smsc.update_config(acknowledgementsUntilDrop=5)

    smsc.send_deliveries([build_delivery(body) for body in bodies])

    wait_for_acknowledgements(smsc)
    assert set(list_bodies(member_client, thread)) == set(bodies)
    assert smsc.get_state("bindCount") == 2


def test_segment_that_is_redelivered_after_a_lost_acknowledgement_is_stored_once(
    smsc, start_gateway, member_client, thread
):
    start_gateway()
    smsc.update_config(acknowledgementsUntilDrop=2)

    smsc.send_deliveries(build_segments(THREE_SEGMENT_BODY))

    wait_for_acknowledgements(smsc)
    assert list_bodies(member_client, thread) == [THREE_SEGMENT_BODY]


def test_text_is_delivered_when_every_segment_has_a_receipt(smsc, start_gateway, member_client, thread):
    gateway = start_gateway()
    send_text(member_client, thread.id, THREE_SEGMENT_BODY)
    dispatch_messages(gateway)
    statuses = []

    for segment in smsc.get_state("segments"):
        smsc.deliver_receipt(segment["messageId"], "DELIVRD")
        wait_for_acknowledgements(smsc)
        statuses.append(get_latest_item(member_client, thread.id)["status"])

    assert statuses == ["sent", "sent", "delivered"]


def test_throttled_text_resumes_at_the_refused_segment(smsc, start_gateway, member_client, thread):
    gateway = start_gateway()
    smsc.update_config(submitOutcomes=["ESME_ROK", "ESME_RTHROTTLED"])
    send_text(member_client, thread.id, THREE_SEGMENT_BODY)

    assert dispatch_until_final(gateway, member_client, thread)["status"] == "sent"
    assert [submission.body for submission in smsc.list_submissions()] == [THREE_SEGMENT_BODY]


def test_text_waits_for_the_connection(smsc, start_gateway, member_client, thread):
    send_text(member_client, thread.id)
    dispatch_messages(start_gateway(expects_bind=False, password="wrong"))

    assert dispatch_until_final(start_gateway(), member_client, thread)["status"] == "sent"
    assert len(smsc.list_submissions()) == 1


def test_lost_response_fails_the_text_without_sending_it_again(smsc, start_gateway, member_client, thread):
    gateway = start_gateway()
    smsc.update_config(submitOutcomes=["drop"])
    send_text(member_client, thread.id)

    item = dispatch_until_final(gateway, member_client, thread)

    assert (item["status"], item["failureReason"]) == ("failed", "unconfirmed")
    assert len(smsc.list_submissions()) == 1


def test_refused_destination_is_the_failure_reason(smsc, start_gateway, member_client, thread):
    gateway = start_gateway()
    smsc.update_config(submitOutcomes=["ESME_RINVDSTADR"])
    send_text(member_client, thread.id)

    assert dispatch_until_final(gateway, member_client, thread)["failureReason"] == "invalid_destination"
