import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from dev.carrier.gateway import FakeMessagingGateway
from tests.gateways.messaging_contract import MessagingGatewayContract, Submission
from tests.helpers import JsonClient
from tests.messaging.helpers import list_accepted_messages, post_receipt, receive_text


class FakeCarrierPeer:
    gateway = FakeMessagingGateway()

    def list_submissions(self):
        return [
            Submission(
                message["from"],
                tuple(message["to"]),
                message["body"],
                tuple(JsonClient().get(media["url"]).content for media in message["media"]),
            )
            for message in list_accepted_messages()
        ]

    def deliver_message(self, from_address, to_addresses, body, attachments):
        files = [SimpleUploadedFile(item.filename, item.content, item.mime) for item in attachments]
        receive_text(body, sender=from_address, to=to_addresses, files=files)

    def deliver_receipt(self, provider_id, *, is_delivered):
        post_receipt(provider_id, "delivered" if is_delivered else "failed")


class TestFakeMessagingGateway(MessagingGatewayContract):
    @pytest.fixture
    def carrier(self):
        return FakeCarrierPeer()
