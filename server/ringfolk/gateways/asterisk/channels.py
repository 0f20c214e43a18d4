"""The mapping between legs and Asterisk's channels.

A trunk leg's id is its channel's id. Asterisk chooses the id of a device's channel, so that leg is
identified by the channel's name, "PJSIP/device-<leg id>-<sequence number>".
"""

from datetime import UTC, datetime

from ringfolk.gateways.asterisk.client import NOT_FOUND, AriClient, JsonObject
from ringfolk.gateways.asterisk.devices import ENDPOINT_PREFIX

SIP_CHANNEL_PREFIX = "PJSIP/"
DEVICE_CHANNEL_PREFIX = SIP_CHANNEL_PREFIX + ENDPOINT_PREFIX
# Written by the hang-up handler of extensions.conf.
END_TIME_VARIABLE_PREFIX = "LEG_END_TIME_"


def is_leg(channel: JsonObject) -> bool:
    """Return False for the internal channels that record a bridge or play audio to it."""
    name: str = channel["name"]
    return name.startswith(SIP_CHANNEL_PREFIX)


def is_device(channel: JsonObject) -> bool:
    name: str = channel["name"]
    return name.startswith(DEVICE_CHANNEL_PREFIX)


def get_leg_id(channel: JsonObject) -> str:
    if is_device(channel):
        return str(channel["name"].removeprefix(DEVICE_CHANNEL_PREFIX).rpartition("-")[0])
    return str(channel["id"])


class ChannelDirectory:
    """Looks up the channel of a leg, from a cache that the event listener fills or else over ARI."""

    def __init__(self, client: AriClient) -> None:
        self._client = client
        self._channel_ids_by_leg_id: dict[str, str] = {}

    def list_channels(self) -> list[JsonObject]:
        return [channel for channel in self._client.send_request("GET", "channels") if is_leg(channel)]

    def find_channel_id(self, leg_id: str) -> str | None:
        if channel_id := self._channel_ids_by_leg_id.get(leg_id):
            return channel_id
        channel_ids = (channel["id"] for channel in self.list_channels() if get_leg_id(channel) == leg_id)
        return next(channel_ids, None)

    def get_leg_id(self, channel_id: str) -> str:
        cached_pairs = self._channel_ids_by_leg_id.copy().items()
        return next((leg_id for leg_id, cached_id in cached_pairs if cached_id == channel_id), channel_id)

    def add_channel(self, channel: JsonObject) -> None:
        self._channel_ids_by_leg_id[get_leg_id(channel)] = channel["id"]

    def remove_channel(self, leg_id: str) -> None:
        self._channel_ids_by_leg_id.pop(leg_id, None)
        self._client.send_request(
            "POST", "asterisk/variable", {"variable": END_TIME_VARIABLE_PREFIX + leg_id}
        )

    def clear_channels(self) -> None:
        self._channel_ids_by_leg_id.clear()

    def read_end_time(self, leg_id: str) -> datetime | None:
        params: dict[str, str | int] = {"variable": END_TIME_VARIABLE_PREFIX + leg_id}
        variable = self._client.send_request("GET", "asterisk/variable", params, ignored_statuses=NOT_FOUND)
        if not (variable and variable["value"]):
            return None
        return datetime.fromtimestamp(float(variable["value"]), UTC)
