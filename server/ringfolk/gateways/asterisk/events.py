"""Translation of ARI events to voice events."""

from collections.abc import Callable
from datetime import datetime

from ringfolk.gateways.asterisk.channels import get_leg_id, is_leg
from ringfolk.gateways.asterisk.client import JsonObject
from ringfolk.gateways.voice import (
    DigitPressed,
    InboundLegArrived,
    LegEndCause,
    LegEnded,
    LegJoined,
    PlaybackFinished,
    VoiceEvent,
    VoicemailFinished,
)

EVENT_TYPES = (
    "ChannelDestroyed",
    "ChannelDtmfReceived",
    "PlaybackFinished",
    "RecordingFinished",
    "RecordingFailed",
)
CHANNEL_URI_PREFIX = "channel:"
WITHHELD_ADDRESSES = frozenset({"", "anonymous", "private", "restricted", "unavailable", "unknown"})

# ITU-T Q.850 cause codes. Asterisk reports 0 when it ends a dial at its timeout.
NORMAL_CAUSE_CODES = frozenset({0, 16, 31})
BUSY_CAUSE_CODES = frozenset({17, 21})
NO_ANSWER_CAUSE_CODES = frozenset({18, 19})


def get_end_cause(cause_code: int, *, was_answered: bool) -> LegEndCause:
    if was_answered:
        return LegEndCause.HANGUP if cause_code in NORMAL_CAUSE_CODES else LegEndCause.FAILURE
    if cause_code in BUSY_CAUSE_CODES:
        return LegEndCause.BUSY
    if cause_code in NORMAL_CAUSE_CODES | NO_ANSWER_CAUSE_CODES:
        return LegEndCause.NO_ANSWER
    return LegEndCause.FAILURE


def translate_arrival(channel: JsonObject, occurred_at: datetime) -> InboundLegArrived | LegJoined:
    """Translate a channel in `Stasis(ringfolk,<kind>[,<dialed number>])` of extensions.conf."""
    _application, kind, *arguments = channel["dialplan"]["app_data"].split(",")
    if kind != "inbound":
        return LegJoined(get_leg_id(channel), occurred_at)
    caller_address: str = channel["caller"]["number"]
    return InboundLegArrived(
        leg_id=get_leg_id(channel),
        from_address=None if caller_address.lower() in WITHHELD_ADDRESSES else caller_address,
        to_address=arguments[0],
        occurred_at=occurred_at,
    )


def _translate_hangup(event: JsonObject, occurred_at: datetime) -> LegEnded:
    channel = event["channel"]
    # A caller who cancels a ringing call has hung up; only a dialed leg goes unanswered.
    was_answered = channel["state"] == "Up" or channel["dialplan"]["context"] == "stasis"
    return LegEnded(
        get_leg_id(channel), get_end_cause(event["cause"], was_answered=was_answered), occurred_at
    )


def translate_event(event: JsonObject, get_leg_id_by_channel_id: Callable[[str], str]) -> VoiceEvent | None:
    """Translate one of `EVENT_TYPES`. Return None for an event that does not concern a leg."""
    if event["type"] not in EVENT_TYPES or ("channel" in event and not is_leg(event["channel"])):
        return None
    occurred_at = datetime.fromisoformat(event["timestamp"])
    match event["type"]:
        case "ChannelDestroyed":
            return _translate_hangup(event, occurred_at)
        case "ChannelDtmfReceived":
            return DigitPressed(get_leg_id(event["channel"]), event["digit"], occurred_at)

    operation = event.get("playback") or event["recording"]
    if not operation["target_uri"].startswith(CHANNEL_URI_PREFIX):
        return None
    leg_id = get_leg_id_by_channel_id(operation["target_uri"].removeprefix(CHANNEL_URI_PREFIX))
    if event["type"] == "PlaybackFinished":
        return PlaybackFinished(leg_id, operation["id"], operation["state"] == "failed", occurred_at)
    return VoicemailFinished(leg_id, occurred_at)
