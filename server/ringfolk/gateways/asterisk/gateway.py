"""The commands of `VoiceGateway` as ARI requests."""

import threading
import time
from collections.abc import Callable
from datetime import datetime
from http import HTTPStatus
from typing import BinaryIO

from ringfolk.gateways.asterisk.channels import ChannelDirectory, get_leg_id
from ringfolk.gateways.asterisk.client import CHANNEL_GONE, NOT_FOUND, AriClient, JsonObject
from ringfolk.gateways.asterisk.config import AsteriskConfig, read_asterisk_config
from ringfolk.gateways.asterisk.devices import DeviceAccounts
from ringfolk.gateways.asterisk.listener import EventListener
from ringfolk.gateways.voice import (
    DeviceCredentials,
    Prompt,
    VoiceEventHandler,
    VoiceGateway,
    VoiceGatewayError,
)

BRIDGE_TYPE = "mixing,dtmf_events,proxy_media"
STATE_CHANGE_TIMEOUT_SECONDS = 5
STATE_POLL_INTERVAL_SECONDS = 0.01

ALREADY_EXISTS = (HTTPStatus.CONFLICT,)
# A bridge that is being destroyed answers 409.
BRIDGE_GONE = (HTTPStatus.NOT_FOUND, HTTPStatus.CONFLICT)
# addChannel and removeChannel answer 400 for an unknown channel and 422 for one that is leaving.
BRIDGE_MEMBER_GONE = (HTTPStatus.BAD_REQUEST, HTTPStatus.NOT_FOUND, HTTPStatus.UNPROCESSABLE_ENTITY)


def _get_prompt_uri(prompt: Prompt) -> str:
    return f"sound:ringfolk/{prompt.value}"


def _wait_until(is_complete: Callable[[], bool], description: str) -> None:
    """Wait for the effect of a request that Asterisk executes after it has responded."""
    deadline = time.monotonic() + STATE_CHANGE_TIMEOUT_SECONDS
    while not is_complete():
        if time.monotonic() > deadline:
            raise VoiceGatewayError(f"Timed out after {STATE_CHANGE_TIMEOUT_SECONDS} s: {description}.")
        time.sleep(STATE_POLL_INTERVAL_SECONDS)


class AsteriskVoiceGateway:
    def __init__(self, config: AsteriskConfig) -> None:
        self._client = AriClient(config.ari_url, config.ari_password)
        self._directory = ChannelDirectory(self._client)
        self._accounts = DeviceAccounts(self._client, config)

    def receive_events(self, handle_event: VoiceEventHandler, stop_event: threading.Event) -> None:
        EventListener(self._client, self._directory, self._accounts, handle_event).receive_events(stop_event)

    def list_leg_ids(self) -> set[str]:
        return {get_leg_id(channel) for channel in self._directory.list_channels()}

    def get_leg_end_time(self, leg_id: str) -> datetime | None:
        return self._directory.read_end_time(leg_id)

    def create_device_leg(self, leg_id: str) -> DeviceCredentials:
        return self._accounts.create(leg_id)

    def dial(self, leg_id: str, from_e164: str, to_e164: str, timeout_seconds: int) -> None:
        params: dict[str, str | int] = {
            "endpoint": f"PJSIP/{to_e164}@trunk",
            "context": "dialed",
            "extension": "s",
            "callerId": f"<{from_e164}>",
            "timeout": timeout_seconds,
        }
        self._client.send_request("POST", f"channels/{leg_id}", params, ignored_statuses=ALREADY_EXISTS)

    def answer(self, leg_id: str) -> None:
        if channel_id := self._directory.find_channel_id(leg_id):
            self._send_channel_command("POST", channel_id, "answer")

    def hang_up(self, leg_id: str) -> None:
        self._accounts.delete(leg_id)
        if channel_id := self._directory.find_channel_id(leg_id):
            self._client.send_request("DELETE", f"channels/{channel_id}", ignored_statuses=NOT_FOUND)

    def start_ringback(self, leg_id: str) -> None:
        if channel_id := self._isolate_leg(leg_id):
            self._send_channel_command("POST", channel_id, "ring")

    def hold(self, leg_id: str) -> None:
        if channel_id := self._isolate_leg(leg_id):
            self._send_channel_command("POST", channel_id, "moh")

    def start_playback(self, leg_id: str, playback_id: str, prompt: Prompt, url: str | None) -> None:
        if self._find_playback(playback_id) is None and (channel_id := self._isolate_leg(leg_id)):
            media_uri = _get_prompt_uri(prompt) if url is None else f"sound:{url}"
            self._send_channel_command("POST", channel_id, f"play/{playback_id}", {"media": media_uri})

    def stop_playback(self, playback_id: str) -> None:
        self._client.send_request("DELETE", f"playbacks/{playback_id}", ignored_statuses=NOT_FOUND)

    def connect_leg(self, leg_id: str, bridge_id: str) -> None:
        channel_id = self._directory.find_channel_id(leg_id)
        if channel_id is None or channel_id in self._get_or_create_bridge(bridge_id)["channels"]:
            return
        self._stop_tones(channel_id)
        params: dict[str, str | int] = {"channel": channel_id, "inhibitConnectedLineUpdates": "true"}
        path = f"bridges/{bridge_id}/addChannel"
        self._client.send_request("POST", path, params, ignored_statuses=BRIDGE_MEMBER_GONE)

    def transfer(self, from_leg_id: str, to_leg_id: str, bridge_id: str) -> None:
        self.hang_up(from_leg_id)
        self.connect_leg(to_leg_id, bridge_id)

    def play_announcement(self, bridge_id: str, playback_id: str, prompt: Prompt) -> None:
        if self._find_playback(playback_id) is None:
            path = f"bridges/{bridge_id}/play/{playback_id}"
            self._client.send_request(
                "POST", path, {"media": _get_prompt_uri(prompt)}, ignored_statuses=BRIDGE_GONE
            )

    def destroy_bridge(self, bridge_id: str) -> None:
        self._client.send_request("DELETE", f"bridges/{bridge_id}", ignored_statuses=BRIDGE_GONE)

    def record(self, bridge_id: str, recording_id: str) -> None:
        self._client.send_request(
            "POST",
            f"bridges/{bridge_id}/record",
            {"name": recording_id, "format": "wav"},
            ignored_statuses=(*NOT_FOUND, *ALREADY_EXISTS),
        )
        # A recording cannot be paused while it is queued.
        _wait_until(
            lambda: self._get_live_recording_state(recording_id) != "queued",
            f"recording {recording_id} did not start",
        )

    def pause_recording(self, recording_id: str) -> None:
        self._client.send_request("POST", f"recordings/live/{recording_id}/pause", ignored_statuses=NOT_FOUND)

    def resume_recording(self, recording_id: str) -> None:
        self._client.send_request(
            "DELETE", f"recordings/live/{recording_id}/pause", ignored_statuses=NOT_FOUND
        )

    def record_voicemail(self, leg_id: str, recording_id: str, max_duration_seconds: int) -> None:
        params: dict[str, str | int] = {
            "name": recording_id,
            "format": "wav",
            "maxDurationSeconds": max_duration_seconds,
            "beep": "true",
            "terminateOn": "#",
        }
        if self._get_live_recording_state(recording_id) is None and (channel_id := self._isolate_leg(leg_id)):
            self._send_channel_command("POST", channel_id, "record", params)

    def fetch_recording(self, recording_id: str, destination: BinaryIO) -> bool:
        self._client.send_request("POST", f"recordings/live/{recording_id}/stop", ignored_statuses=NOT_FOUND)
        # The WAV header receives its length when the recording is closed.
        _wait_until(
            lambda: self._get_live_recording_state(recording_id) is None,
            f"recording {recording_id} did not stop",
        )
        return self._client.download_file(f"recordings/stored/{recording_id}/file", destination)

    def delete_recording(self, recording_id: str) -> None:
        self._client.send_request("DELETE", f"recordings/stored/{recording_id}", ignored_statuses=NOT_FOUND)

    def _send_channel_command(
        self, method: str, channel_id: str, action: str, params: dict[str, str | int] | None = None
    ) -> None:
        self._client.send_request(
            method, f"channels/{channel_id}/{action}", params, ignored_statuses=CHANNEL_GONE
        )

    def _stop_tones(self, channel_id: str) -> None:
        self._send_channel_command("DELETE", channel_id, "ring")
        self._send_channel_command("DELETE", channel_id, "moh")

    def _isolate_leg(self, leg_id: str) -> str | None:
        """Remove the leg from its bridge and stop its tones. Return its channel's id if it is live."""
        channel_id = self._directory.find_channel_id(leg_id)
        if channel_id is None:
            return None
        if bridge_id := self._find_bridge_id(channel_id):
            path = f"bridges/{bridge_id}/removeChannel"
            self._client.send_request(
                "POST", path, {"channel": channel_id}, ignored_statuses=BRIDGE_MEMBER_GONE
            )
            _wait_until(lambda: self._find_bridge_id(channel_id) is None, f"leg {leg_id} is still bridged")
        self._stop_tones(channel_id)
        return channel_id

    def _find_bridge_id(self, channel_id: str) -> str | None:
        bridges = self._client.send_request("GET", "bridges")
        return next((bridge["id"] for bridge in bridges if channel_id in bridge["channels"]), None)

    def _get_or_create_bridge(self, bridge_id: str) -> JsonObject:
        path = f"bridges/{bridge_id}"
        bridge: JsonObject | None = self._client.send_request("GET", path, ignored_statuses=NOT_FOUND)
        if bridge is not None:
            return bridge
        created_bridge: JsonObject = self._client.send_request("POST", path, {"type": BRIDGE_TYPE})
        return created_bridge

    def _find_playback(self, playback_id: str) -> JsonObject | None:
        path = f"playbacks/{playback_id}"
        playback: JsonObject | None = self._client.send_request("GET", path, ignored_statuses=NOT_FOUND)
        return playback

    def _get_live_recording_state(self, recording_id: str) -> str | None:
        recording = self._client.send_request(
            "GET", f"recordings/live/{recording_id}", ignored_statuses=NOT_FOUND
        )
        return None if recording is None else str(recording["state"])


def create_asterisk_gateway() -> VoiceGateway:
    """The value of the VOICE_GATEWAY setting in production."""
    return AsteriskVoiceGateway(read_asterisk_config())
