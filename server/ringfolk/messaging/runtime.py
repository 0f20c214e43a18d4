"""The messaging loops of `manage.py run_telephony`."""

import threading

from ringfolk.core.loops import Loop, run_polling_loop
from ringfolk.gateways.messaging import MessagingGateway
from ringfolk.media.services import delete_expired_uploads
from ringfolk.messaging.dispatch import dispatch_pending_sends
from ringfolk.messaging.handler import DatabaseInboundHandler
from ringfolk.messaging.outbound import PENDING_SEND_CHANNEL
from ringfolk.messaging.reassembly import publish_expired_texts
from ringfolk.messaging.receipts import apply_pending_receipts


def build_loops(gateway: MessagingGateway) -> list[Loop]:
    def run_carrier_connection(stop_event: threading.Event) -> None:
        gateway.run_connection(DatabaseInboundHandler(), stop_event)

    def run_sms_dispatcher(stop_event: threading.Event) -> None:
        _run_dispatcher(gateway, stop_event, is_mms=False)

    def run_mms_dispatcher(stop_event: threading.Event) -> None:
        _run_dispatcher(gateway, stop_event, is_mms=True)

    return [
        run_carrier_connection,
        run_sms_dispatcher,
        run_mms_dispatcher,
        _run_receipt_matching,
        _run_reassembly_timeouts,
        _run_upload_cleanup,
    ]


def _run_dispatcher(gateway: MessagingGateway, stop_event: threading.Event, *, is_mms: bool) -> None:
    run_polling_loop(
        lambda: dispatch_pending_sends(gateway, is_mms=is_mms),
        stop_event,
        interval_seconds=0.5,
        channel=PENDING_SEND_CHANNEL,
    )


def _run_receipt_matching(stop_event: threading.Event) -> None:
    run_polling_loop(apply_pending_receipts, stop_event, interval_seconds=1)


def _run_reassembly_timeouts(stop_event: threading.Event) -> None:
    run_polling_loop(publish_expired_texts, stop_event, interval_seconds=5)


def _run_upload_cleanup(stop_event: threading.Event) -> None:
    run_polling_loop(delete_expired_uploads, stop_event, interval_seconds=3600)
