"""The voice half of the telephony gateway: commands on call legs, and the events that legs raise.

A leg is one party's connection to the telephone switch. A bridge mixes the audio of the legs
connected to it. The gateway chooses the id of an inbound leg; the caller of a command chooses every
other id. Ids contain only letters, digits, "-" and ".".

Every command is idempotent, because it is repeated when its process stops before recording the
result. A command on a leg, bridge, playback or recording that no longer exists does nothing.
"""

import threading
from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from pathlib import Path
from typing import BinaryIO, Protocol

PROMPT_DIRECTORY = Path(__file__).parent / "prompts"


class VoiceGatewayError(Exception):
    """The switch is unreachable or failed to execute a command. The command may be retried."""


class Prompt(StrEnum):
    """Built-in audio. The first four are the default greeting of each greeting kind."""

    MAIN = "main"
    CLOSED = "closed"
    VOICEMAIL = "voicemail"
    IVR = "ivr"
    INVALID_DIGIT = "invalid_digit"
    ACCEPT_CALL = "accept_call"
    RECORDING_NOTICE = "recording_notice"


def get_prompt_path(prompt: Prompt) -> Path:
    """Return the 8 kHz mono 16-bit WAV file of `prompt`."""
    return PROMPT_DIRECTORY / f"{prompt.value}.wav"


@dataclass(frozen=True)
class IceServer:
    urls: list[str]
    username: str | None = None
    credential: str | None = None


@dataclass(frozen=True)
class DeviceCredentials:
    """What a device needs to join one leg: it connects as `sip_uri` and calls `target_uri`."""

    websocket_url: str
    sip_uri: str
    username: str
    password: str
    target_uri: str
    ice_servers: list[IceServer]


class LegEndCause(StrEnum):
    HANGUP = "hangup"
    BUSY = "busy"
    NO_ANSWER = "no_answer"
    FAILURE = "failure"


@dataclass(frozen=True)
class InboundLegArrived:
    """A call from the trunk. The addresses are unparsed; `from_address` is None when withheld."""

    leg_id: str
    from_address: str | None
    to_address: str
    occurred_at: datetime


@dataclass(frozen=True)
class LegJoined:
    """A device connected to its leg, or a dialed party answered. The leg is in no bridge yet."""

    leg_id: str
    occurred_at: datetime


@dataclass(frozen=True)
class LegEnded:
    """A leg ended for any reason, including `hang_up` and a `dial` that was not answered."""

    leg_id: str
    cause: LegEndCause
    occurred_at: datetime


@dataclass(frozen=True)
class DigitPressed:
    leg_id: str
    digit: str
    occurred_at: datetime


@dataclass(frozen=True)
class PlaybackFinished:
    """A playback started by `start_playback` reached its end, was stopped, or failed."""

    leg_id: str
    playback_id: str
    has_failed: bool
    occurred_at: datetime


@dataclass(frozen=True)
class VoicemailFinished:
    """A recording started by `record_voicemail` ended."""

    leg_id: str
    occurred_at: datetime


@dataclass(frozen=True)
class GatewayConnected:
    """The event connection was established. Events raised while it was down are lost."""

    occurred_at: datetime


LegEvent = LegJoined | LegEnded | DigitPressed | PlaybackFinished | VoicemailFinished
VoiceEvent = InboundLegArrived | LegEvent | GatewayConnected
VoiceEventHandler = Callable[[VoiceEvent], None]


class VoiceGateway(Protocol):
    """Methods are thread-safe, and work in a process that does not call `receive_events`."""

    def receive_events(self, handle_event: VoiceEventHandler, stop_event: threading.Event) -> None:
        """Pass events to `handle_event` in order until `stop_event` is set; reconnect as needed."""

    def list_leg_ids(self) -> set[str]:
        """Return the id of every live leg: inbound, dialed (ringing too) and joined by a device."""

    def get_leg_end_time(self, leg_id: str) -> datetime | None:
        """Return when a leg ended while nothing was listening, or None if that is unknown."""

    def create_device_leg(self, leg_id: str) -> DeviceCredentials:
        """Let one device join as `leg_id`. `LegJoined` follows when it does."""

    def dial(self, leg_id: str, from_e164: str, to_e164: str, timeout_seconds: int) -> None:
        """Call `to_e164` over the trunk. `LegJoined` or `LegEnded` follows."""

    def answer(self, leg_id: str) -> None:
        """Answer an inbound leg."""

    def hang_up(self, leg_id: str) -> None:
        """End a leg in any state: reject it, cancel its dial, or revoke its unused credentials."""

    def start_ringback(self, leg_id: str) -> None:
        """Remove the leg from its bridge, stop its hold music, and play it the ringback tone."""

    def hold(self, leg_id: str) -> None:
        """Remove the leg from its bridge, stop its ringback, and play it hold music."""

    def start_playback(self, leg_id: str, playback_id: str, prompt: Prompt, url: str | None) -> None:
        """Remove the leg from its bridge, stop its ringback and hold music, and play it audio.

        The audio is the 8 kHz mono 16-bit WAV at `url`, or `prompt` when `url` is None.
        `PlaybackFinished` follows. A digit does not stop the playback.
        """

    def stop_playback(self, playback_id: str) -> None:
        """Stop a playback started by `start_playback`."""

    def connect_leg(self, leg_id: str, bridge_id: str) -> None:
        """Stop the leg's ringback and hold music and move it to the bridge, created if missing."""

    def transfer(self, from_leg_id: str, to_leg_id: str, bridge_id: str) -> None:
        """Hang up `from_leg_id`, then connect `to_leg_id` to the bridge."""

    def play_announcement(self, bridge_id: str, playback_id: str, prompt: Prompt) -> None:
        """Play `prompt` to every leg of the bridge without interrupting their audio."""

    def destroy_bridge(self, bridge_id: str) -> None:
        """Delete the bridge and end its recording. Its legs stay live."""

    def record(self, bridge_id: str, recording_id: str) -> None:
        """Record the bridge, also while it has no legs, until it is destroyed."""

    def pause_recording(self, recording_id: str) -> None:
        """Omit the bridge's audio, and the elapsed time, from the recording."""

    def resume_recording(self, recording_id: str) -> None:
        """Continue a paused recording."""

    def record_voicemail(self, leg_id: str, recording_id: str, max_duration_seconds: int) -> None:
        """Beep, then record the leg until it hangs up, presses "#" or reaches the maximum."""

    def fetch_recording(self, recording_id: str, destination: BinaryIO) -> bool:
        """Stream the complete recording to `destination` as WAV, first stopping it if it is live.

        Return False if there is no such recording.
        """

    def delete_recording(self, recording_id: str) -> None:
        """Delete the switch's copy of a recording."""
