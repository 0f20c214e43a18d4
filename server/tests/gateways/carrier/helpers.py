from dataclasses import dataclass, field

from tests.gateways.carrier.mmsc import INBOUND_AUTHORIZATION, MULTIPART_CONTENT_TYPE
from tests.helpers import JsonClient


@dataclass
class RecordingHandler:
    """An `InboundHandler` whose first `failure_count` calls raise, like an unavailable database."""

    events: list = field(default_factory=list)
    failure_count: int = 0

    def record_event(self, event):
        if self.failure_count > 0:
            self.failure_count -= 1
            raise ConnectionError("The database is unavailable")
        self.events.append(event)

    handle_message = handle_segment = handle_receipt = record_event


def post_mm7_request(body, content_type=MULTIPART_CONTENT_TYPE, authorization=INBOUND_AUTHORIZATION):
    return JsonClient().generic(
        "POST", "/api/carrier/mm7", body, content_type, HTTP_AUTHORIZATION=authorization
    )
