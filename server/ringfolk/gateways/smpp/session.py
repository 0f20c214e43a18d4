"""One TCP connection to the SMSC, bound as a transceiver."""

import asyncio
import itertools
import logging
from collections.abc import Awaitable, Callable

from smpplib import consts

from ringfolk.gateways.smpp.config import SmppConfig
from ringfolk.gateways.smpp.pdus import (
    HEADER,
    CommandId,
    Delivery,
    InvalidPduError,
    Pdu,
    build_pdu,
    describe_status,
    get_body_length,
    parse_delivery,
    parse_pdu,
)

logger = logging.getLogger(__name__)

MAX_SEQUENCE_NUMBER = 0x7FFFFFFF
DELIVERY_RESPONSE_NAMES: dict[int, str] = {
    CommandId.DELIVER_SM: "deliver_sm_resp",
    CommandId.DATA_SM: "data_sm_resp",
}


class SessionClosedError(ConnectionError):
    """The request was not transmitted."""


class SmppSession:
    """Every method runs on one event loop. A failure of the connection raises an `OSError`."""

    def __init__(
        self, config: SmppConfig, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        self._config = config
        self._reader = reader
        self._writer = writer
        self._request_counter = itertools.count()
        self._pending_responses: dict[int, asyncio.Future[Pdu]] = {}
        self._deliveries: asyncio.Queue[Pdu] = asyncio.Queue()

    async def bind_transceiver(self) -> None:
        response = await self.send_request(
            "bind_transceiver",
            system_id=self._config.system_id,
            password=self._config.password,
            system_type=self._config.system_type,
        )
        if response.status != consts.SMPP_ESME_ROK:
            raise ConnectionError(f"bind_transceiver failed with status {describe_status(response.status)}")

    async def send_request(self, command_name: str, **fields: object) -> Pdu:
        if self._writer.is_closing():
            raise SessionClosedError(f"The connection closed before {command_name}")
        sequence_number = next(self._request_counter) % MAX_SEQUENCE_NUMBER + 1
        response: asyncio.Future[Pdu] = asyncio.get_running_loop().create_future()
        self._pending_responses[sequence_number] = response
        timeout_seconds = self._config.response_timeout_seconds
        try:
            self._writer.write(build_pdu(command_name, sequence_number, status=0, **fields))
            return await asyncio.wait_for(response, timeout_seconds)
        except TimeoutError:
            raise TimeoutError(f"No response to {command_name} within {timeout_seconds} s") from None
        finally:
            del self._pending_responses[sequence_number]

    async def read_pdus(self) -> None:
        """Dispatch PDUs until the connection ends, which always raises."""
        try:
            while True:
                header = await self._reader.readexactly(HEADER.size)
                body = await self._reader.readexactly(get_body_length(header))
                self._dispatch_pdu(parse_pdu(header, body))
        except asyncio.IncompleteReadError as error:
            raise ConnectionError("The SMSC closed the connection") from error
        except InvalidPduError as error:
            raise ConnectionError(f"The PDU stream is out of sync: {error}") from error

    async def store_deliveries(self, store_delivery: Callable[[Delivery], Awaitable[None]]) -> None:
        """Acknowledge each delivery, in order, after `store_delivery` has returned.

        This runs beside `read_pdus`, so that a slow database does not delay responses.
        """
        while True:
            pdu = await self._deliveries.get()
            try:
                await store_delivery(parse_delivery(pdu))
                status = consts.SMPP_ESME_ROK
            except InvalidPduError as error:
                logger.error("Rejected PDU with sequence_number %d: %s", pdu.sequence_number, error)
                status = consts.SMPP_ESME_RX_P_APPN
            except Exception:
                logger.exception("Failed to store PDU with sequence_number %d", pdu.sequence_number)
                status = consts.SMPP_ESME_RX_T_APPN
            self._send_response(DELIVERY_RESPONSE_NAMES[pdu.command_id], pdu, status)
            self._deliveries.task_done()

    async def send_enquire_links(self) -> None:
        """Detect a dead connection, and keep the SMSC from closing an idle one."""
        while True:
            await asyncio.sleep(self._config.enquire_link_interval_seconds)
            await self.send_request("enquire_link")

    async def unbind_gracefully(self) -> None:
        await self._deliveries.join()
        await self.send_request("unbind")

    def close(self) -> None:
        self._writer.close()
        for response in self._pending_responses.values():
            if not response.done():
                response.set_exception(ConnectionError("The connection closed before the response"))

    def _dispatch_pdu(self, pdu: Pdu) -> None:
        if pdu.is_response:
            response = self._pending_responses.get(pdu.sequence_number)
            if response is not None and not response.done():
                response.set_result(pdu)
        elif pdu.command_id in DELIVERY_RESPONSE_NAMES:
            self._deliveries.put_nowait(pdu)
        elif pdu.command_id == CommandId.ENQUIRE_LINK:
            self._send_response("enquire_link_resp", pdu)
        elif pdu.command_id == CommandId.UNBIND:
            self._send_response("unbind_resp", pdu)
            raise ConnectionError("The SMSC sent unbind")
        elif pdu.command_id != CommandId.ALERT_NOTIFICATION:
            self._send_response("generic_nack", pdu, consts.SMPP_ESME_RINVCMDID)

    def _send_response(self, command_name: str, request: Pdu, status: int = 0) -> None:
        self._writer.write(build_pdu(command_name, request.sequence_number, status=status))
