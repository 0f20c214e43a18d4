"""The behavior that every `MessagingGateway` must have, from the API to the carrier and back.

Subclass `MessagingGatewayContract` and provide a `carrier` fixture that implements `CarrierPeer`.
"""

from dataclasses import dataclass
from typing import Protocol

import pytest

from ringfolk.gateways.messaging import Attachment, MessagingGateway, OutboundSms
from tests.helpers import wait_until
from tests.messaging.helpers import (
    BUSINESS_E164,
    CUSTOMER_E164,
    OTHER_CUSTOMER_E164,
    build_picture,
    dispatch_messages,
    get_latest_item,
    list_items,
    send_text,
    upload_file,
)
from tests.threads.factories import ThreadFactory

BODIES = {
    "short": "See you at 10",
    "long_gsm": "The estimate is €1,250 {parts} [labor]. " * 12,
    "long_emoji": "Thanks 🙏🏽 " * 30,
}


@dataclass(frozen=True)
class Submission:
    """A whole message as the carrier understood it: segments joined, addresses in E.164."""

    from_e164: str
    to_addresses: tuple[str, ...]
    body: str
    attachment_contents: tuple[bytes, ...] = ()


class CarrierPeer(Protocol):
    """The carrier's side of a connected gateway that delivers to `DatabaseInboundHandler`."""

    gateway: MessagingGateway

    def list_submissions(self) -> list[Submission]: ...

    def deliver_message(
        self, from_address: str, to_addresses: list[str], body: str, attachments: list[Attachment]
    ) -> None: ...

    def deliver_receipt(self, provider_id: str, *, is_delivered: bool) -> None: ...


class MessagingGatewayContract:
    """A subclass whose gateway delivers from other threads needs `django_db(transaction=True)`."""

    @pytest.mark.parametrize("body", BODIES.values(), ids=BODIES)
    def test_outbound_text_reaches_carrier_unchanged(self, carrier, member_client, thread, body):
        send_text(member_client, thread.id, body)
        dispatch_messages(carrier.gateway)

        assert wait_until(carrier.list_submissions) == [Submission(BUSINESS_E164, (CUSTOMER_E164,), body)]

    def test_accepted_parts_are_not_submitted_again(self, carrier, db):
        message = OutboundSms("key", BUSINESS_E164, CUSTOMER_E164, "Hello", accepted_part_count=1)

        assert list(carrier.gateway.send_sms(message)) == []
        assert carrier.list_submissions() == []

    def test_outbound_pictures_reach_carrier_in_order(self, carrier, member_client, thread):
        sizes = [(1, 1), (20, 20)]
        keys = [upload_file(member_client, build_picture(size=size))["key"] for size in sizes]
        send_text(member_client, thread.id, "Before and after", mediaKeys=keys)
        dispatch_messages(carrier.gateway)

        [submission] = wait_until(carrier.list_submissions)
        assert submission.attachment_contents == tuple(build_picture(size=size).read() for size in sizes)

    def test_group_text_reaches_each_recipient_once(self, carrier, member_client, number):
        recipients = [CUSTOMER_E164, OTHER_CUSTOMER_E164]
        send_text(member_client, ThreadFactory(number=number, counterpart_e164s=recipients).id)
        dispatch_messages(carrier.gateway)

        submissions = wait_until(carrier.list_submissions)
        assert sorted(address for item in submissions for address in item.to_addresses) == recipients

    @pytest.mark.parametrize(("is_delivered", "expected_status"), [(True, "delivered"), (False, "failed")])
    def test_receipt_sets_status(self, carrier, member_client, thread, is_delivered, expected_status):
        send_text(member_client, thread.id)
        dispatch_messages(carrier.gateway)

        carrier.deliver_receipt(
            get_latest_item(member_client, thread.id)["providerId"], is_delivered=is_delivered
        )

        assert wait_until(lambda: get_latest_item(member_client, thread.id)["status"] == expected_status)

    @pytest.mark.parametrize("body", BODIES.values(), ids=BODIES)
    def test_inbound_text_is_stored_unchanged(self, carrier, member_client, thread, body):
        carrier.deliver_message(CUSTOMER_E164, [BUSINESS_E164], body, [])

        assert [item["body"] for item in wait_until(lambda: list_items(member_client, thread.id))] == [body]

    def test_inbound_pictures_are_stored_in_order(self, carrier, member_client, thread):
        pictures = [build_picture(size=(width, 1)).read() for width in (3, 1, 2)]
        attachments = [Attachment("image/png", content, "picture.png") for content in pictures]

        carrier.deliver_message(CUSTOMER_E164, [BUSINESS_E164], "Look", attachments)

        [message] = wait_until(lambda: list_items(member_client, thread.id))
        assert [media["width"] for media in message["media"]] == [3, 1, 2]
