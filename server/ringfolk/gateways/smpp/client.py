"""Holds the SMPP connection, and submits texts over it from any thread."""

import asyncio
import concurrent.futures
import logging
import ssl
import threading
import time
import uuid
import zlib
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, datetime
from functools import partial

from asgiref.sync import async_to_sync, sync_to_async
from smpplib import consts

from ringfolk.gateways.messaging import (
    AcceptedPart,
    DeliveryReceipt,
    FailureReason,
    InboundHandler,
    InboundMessage,
    InboundSegment,
    OutboundSms,
    PermanentSendError,
    RetryableSendError,
    UnconfirmedSendError,
)
from ringfolk.gateways.smpp.config import SmppConfig
from ringfolk.gateways.smpp.encoding import encode_text
from ringfolk.gateways.smpp.inbound import ESM_USER_DATA_HEADER, normalize_message_id, translate_delivery
from ringfolk.gateways.smpp.pdus import Delivery, Pdu, describe_status, parse_message_id
from ringfolk.gateways.smpp.session import SessionClosedError, SmppSession

logger = logging.getLogger(__name__)

MAX_RECONNECT_DELAY_SECONDS = 60
STOP_POLL_INTERVAL_SECONDS = 0.1
UNBIND_TIMEOUT_SECONDS = 2
THROTTLE_DELAY_SECONDS = 1
REQUEST_FINAL_RECEIPT = 0x01
CONCATENATION_HEADER_PREFIX = b"\x05\x00\x03"

THROTTLE_STATUSES = {consts.SMPP_ESME_RTHROTTLED, consts.SMPP_ESME_RMSGQFUL}
TEMPORARY_STATUSES = {consts.SMPP_ESME_RSYSERR, consts.SMPP_ESME_RINVBNDSTS, consts.SMPP_ESME_RX_T_APPN}
FAILURE_REASONS_BY_STATUS = {
    consts.SMPP_ESME_RINVDSTADR: FailureReason.INVALID_DESTINATION,
    consts.SMPP_ESME_RINVDSTTON: FailureReason.INVALID_DESTINATION,
    consts.SMPP_ESME_RINVDSTNPI: FailureReason.INVALID_DESTINATION,
    consts.SMPP_ESME_RINVMSGLEN: FailureReason.TOO_LARGE,
}


@dataclass(frozen=True)
class BoundSession:
    session: SmppSession
    event_loop: asyncio.AbstractEventLoop


class SmppClient:
    def __init__(self, config: SmppConfig) -> None:
        self._config = config
        self._bound_session: BoundSession | None = None
        self._reconnect_delay_seconds = config.initial_reconnect_delay_seconds
        self._rate_lock = threading.Lock()
        self._next_submit_time = 0.0

    @property
    def is_bound(self) -> bool:
        return self._bound_session is not None

    def run_connection(self, handler: InboundHandler, stop_event: threading.Event) -> None:
        while not stop_event.is_set():
            try:
                # async_to_sync makes sync_to_async call `handler` on this thread.
                async_to_sync(self._run_session)(handler, stop_event)
            except* OSError as errors:
                logger.warning(
                    "SMPP connection to %s:%d failed: %r",
                    self._config.host,
                    self._config.port,
                    errors.exceptions[0],
                )
            stop_event.wait(self._reconnect_delay_seconds)
            self._reconnect_delay_seconds = min(
                self._reconnect_delay_seconds * 2, MAX_RECONNECT_DELAY_SECONDS
            )

    def send_sms(self, message: OutboundSms) -> Iterator[AcceptedPart]:
        encoded = encode_text(message.body, self._config.default_alphabet)
        segment_count = len(encoded.segments)
        # A retry repeats the reference, so the recipient's phone joins the segments of both attempts.
        reference = zlib.crc32(message.idempotency_key.encode()) % 256
        is_international = message.to_address.startswith("+")
        for index in range(message.accepted_part_count, segment_count):
            header = b""
            if segment_count > 1:
                header = CONCATENATION_HEADER_PREFIX + bytes([reference, segment_count, index + 1])
            response = self._submit_segment(
                source_addr_ton=consts.SMPP_TON_INTL,
                source_addr_npi=consts.SMPP_NPI_ISDN,
                source_addr=message.from_e164.removeprefix("+"),
                dest_addr_ton=consts.SMPP_TON_INTL if is_international else consts.SMPP_TON_UNK,
                dest_addr_npi=consts.SMPP_NPI_ISDN,
                destination_addr=message.to_address.removeprefix("+"),
                esm_class=ESM_USER_DATA_HEADER if header else 0,
                registered_delivery=REQUEST_FINAL_RECEIPT,
                data_coding=encoded.data_coding,
                short_message=header + encoded.segments[index],
            )
            require_accepted_status(response.status)
            provider_id = normalize_message_id(parse_message_id(response), self._config.message_id_format)
            # A segment without an id was still accepted. No receipt can refer to it.
            yield AcceptedPart(provider_id or str(uuid.uuid4()), (message.to_address,))

    def _submit_segment(self, **fields: object) -> Pdu:
        self._wait_for_rate_limit()
        bound = self._bound_session
        if bound is None:
            raise RetryableSendError(f"No SMPP connection to {self._config.host}:{self._config.port}")
        request = bound.session.send_request("submit_sm", **fields)
        try:
            future = asyncio.run_coroutine_threadsafe(request, bound.event_loop)
            # The session has its own timeout. This one covers an event loop that stops first.
            return future.result(self._config.response_timeout_seconds + 1)
        # RuntimeError means that the event loop has closed.
        except (SessionClosedError, RuntimeError) as error:
            request.close()
            raise RetryableSendError("The SMPP connection closed before submit_sm") from error
        except (OSError, concurrent.futures.CancelledError) as error:
            raise UnconfirmedSendError(f"submit_sm got no response: {error!r}") from error

    def _wait_for_rate_limit(self) -> None:
        with self._rate_lock:
            time.sleep(max(0.0, self._next_submit_time - time.monotonic()))
            self._next_submit_time = time.monotonic() + 1 / self._config.segments_per_second

    async def _run_session(self, handler: InboundHandler, stop_event: threading.Event) -> None:
        config = self._config
        ssl_context = ssl.create_default_context(cafile=config.tls_ca_file) if config.use_tls else None
        connection = asyncio.open_connection(config.host, config.port, ssl=ssl_context)
        reader, writer = await asyncio.wait_for(connection, config.response_timeout_seconds)
        session = SmppSession(config, reader, writer)
        store_delivery = sync_to_async(partial(self._store_delivery, handler))
        try:
            async with asyncio.TaskGroup() as task_group:
                tasks = [
                    task_group.create_task(session.read_pdus()),
                    task_group.create_task(session.store_deliveries(store_delivery)),
                    task_group.create_task(self._bind_session(session)),
                ]
                while not stop_event.is_set():
                    await asyncio.sleep(STOP_POLL_INTERVAL_SECONDS)
                if self.is_bound:
                    self._bound_session = None
                    await asyncio.wait_for(session.unbind_gracefully(), UNBIND_TIMEOUT_SECONDS)
                for task in tasks:
                    task.cancel()
        finally:
            self._bound_session = None
            session.close()

    async def _bind_session(self, session: SmppSession) -> None:
        await session.bind_transceiver()
        logger.info("SMPP bound to %s:%d", self._config.host, self._config.port)
        self._bound_session = BoundSession(session, asyncio.get_running_loop())
        self._reconnect_delay_seconds = self._config.initial_reconnect_delay_seconds
        await session.send_enquire_links()

    def _store_delivery(self, handler: InboundHandler, delivery: Delivery) -> None:
        match event := translate_delivery(delivery, self._config, datetime.now(UTC)):
            case InboundMessage():
                handler.handle_message(event)
            case InboundSegment():
                handler.handle_segment(event)
            case DeliveryReceipt():
                handler.handle_receipt(event)


def require_accepted_status(status: int) -> None:
    if status == consts.SMPP_ESME_ROK:
        return
    description = f"submit_sm failed with status {describe_status(status)}"
    if status in THROTTLE_STATUSES:
        raise RetryableSendError(description, retry_after_seconds=THROTTLE_DELAY_SECONDS)
    if status in TEMPORARY_STATUSES:
        raise RetryableSendError(description)
    raise PermanentSendError(
        description, reason=FAILURE_REASONS_BY_STATUS.get(status, FailureReason.REJECTED)
    )
