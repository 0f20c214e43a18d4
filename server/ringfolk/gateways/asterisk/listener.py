"""The ARI event connection."""

import json
import logging
import threading
from datetime import UTC, datetime

from websockets.exceptions import WebSocketException
from websockets.sync.client import ClientConnection

from ringfolk.gateways.asterisk.channels import ChannelDirectory, get_leg_id, is_device, is_leg
from ringfolk.gateways.asterisk.client import APPLICATION_NAME, AriClient, JsonObject
from ringfolk.gateways.asterisk.devices import DeviceAccounts
from ringfolk.gateways.asterisk.events import EVENT_TYPES, translate_arrival, translate_event
from ringfolk.gateways.voice import GatewayConnected, LegEnded, VoiceEventHandler, VoiceGatewayError

logger = logging.getLogger(__name__)

RECONNECT_DELAY_SECONDS = 1
STOP_POLL_INTERVAL_SECONDS = 0.2


class EventListener:
    def __init__(
        self,
        client: AriClient,
        directory: ChannelDirectory,
        accounts: DeviceAccounts,
        handle_event: VoiceEventHandler,
    ) -> None:
        self._client = client
        self._directory = directory
        self._accounts = accounts
        self._handle_event = handle_event

    def receive_events(self, stop_event: threading.Event) -> None:
        while not stop_event.is_set():
            try:
                with self._client.open_event_socket() as socket:
                    self._synchronize_legs()
                    self._receive_events(socket, stop_event)
            except (OSError, WebSocketException, VoiceGatewayError) as error:
                logger.warning("The ARI event connection failed: %r", error)
                stop_event.wait(RECONNECT_DELAY_SECONDS)

    def _synchronize_legs(self) -> None:
        """Repeat the arrival of each live leg, whose first event may have been lost."""
        event_filter = {"allowed": [{"type": event_type} for event_type in ("StasisStart", *EVENT_TYPES)]}
        self._client.send_request("PUT", f"applications/{APPLICATION_NAME}/eventFilter", body=event_filter)
        self._directory.clear_channels()
        for channel in self._directory.list_channels():
            if channel["dialplan"]["app_name"] == "Stasis":
                self._handle_arrival(channel, datetime.now(UTC))
        self._accounts.delete_expired()
        self._handle_event(GatewayConnected(datetime.now(UTC)))
        logger.info("Connected to ARI.")

    def _receive_events(self, socket: ClientConnection, stop_event: threading.Event) -> None:
        while not stop_event.is_set():
            try:
                message = socket.recv(timeout=STOP_POLL_INTERVAL_SECONDS, decode=False)
            except TimeoutError:
                continue
            # A caller's display name reaches the event unvalidated.
            self._dispatch_event(json.loads(message.decode(errors="replace")))

    def _dispatch_event(self, ari_event: JsonObject) -> None:
        if ari_event["type"] == "StasisStart" and is_leg(ari_event["channel"]):
            self._handle_arrival(ari_event["channel"], datetime.fromisoformat(ari_event["timestamp"]))
        elif event := translate_event(ari_event, self._directory.get_leg_id):
            self._handle_event(event)
            if isinstance(event, LegEnded):
                self._directory.remove_channel(event.leg_id)

    def _handle_arrival(self, channel: JsonObject, occurred_at: datetime) -> None:
        self._directory.add_channel(channel)
        self._handle_event(translate_arrival(channel, occurred_at))
        if is_device(channel):
            self._accounts.delete(get_leg_id(channel))
