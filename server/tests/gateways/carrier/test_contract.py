import pytest

from tests.gateways.carrier.helpers import post_mm7_request
from tests.gateways.carrier.mmsc import build_deliver_request
from tests.gateways.carrier.smsc import build_segments
from tests.gateways.messaging_contract import MessagingGatewayContract


class RealCarrierPeer:
    def __init__(self, gateway, smsc, mmsc):
        self.gateway = gateway
        self.smsc = smsc
        self.mmsc = mmsc

    def list_submissions(self):
        return self.smsc.list_submissions() + self.mmsc.list_submissions()

    def deliver_message(self, from_address, to_addresses, body, attachments):
        if not attachments:
            self.smsc.send_deliveries(build_segments(body, from_address, to_addresses[0]))
            return
        parts = [*((item.mime, item.content) for item in attachments), ("text/plain", body.encode())]
        assert (
            post_mm7_request(build_deliver_request(parts, sender=from_address, to=to_addresses)).status_code
            == 200
        )

    def deliver_receipt(self, provider_id, *, is_delivered):
        self.smsc.deliver_receipt(provider_id, "DELIVRD" if is_delivered else "UNDELIV")


@pytest.mark.django_db(transaction=True)
class TestCarrierGateway(MessagingGatewayContract):
    @pytest.fixture
    def carrier(self, smsc, mmsc, start_gateway):
        return RealCarrierPeer(start_gateway(), smsc, mmsc)
