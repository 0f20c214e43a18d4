import base64
import hmac
import wave
from datetime import UTC, datetime

import pytest
import time_machine

from ringfolk.gateways.asterisk.config import AsteriskConfig
from ringfolk.gateways.asterisk.devices import build_ice_servers
from ringfolk.gateways.asterisk.events import translate_arrival, translate_event
from ringfolk.gateways.voice import LegEndCause, LegJoined, Prompt, get_prompt_path

NOW = datetime(2027, 3, 15, 12, 30, tzinfo=UTC)
ADDRESSES = {"ari_url": "http://127.0.0.1:8088/ari", "ari_password": "", "sip_websocket_url": ""}


def build_channel(
    name="PJSIP/trunk-0000000a", state="Up", context="stasis", app_data="ringfolk,inbound,100", caller=""
):
    dialplan = {"context": context, "app_data": app_data}
    return {
        "id": "1805113800.7",
        "name": name,
        "state": state,
        "caller": {"number": caller},
        "dialplan": dialplan,
    }


def translate_ari_event(event_type, **fields):
    event = {"type": event_type, "timestamp": "2027-03-15T08:30:00.000-0400", **fields}
    return translate_event(event, lambda channel_id: channel_id)


@pytest.mark.parametrize("caller", ["", "anonymous", "Restricted"])
def test_withheld_caller_has_no_address(caller):
    assert translate_arrival(build_channel(caller=caller), NOW).from_address is None


def test_device_leg_is_identified_by_its_channel_name():
    channel = build_channel(name="PJSIP/device-4f1c-9a.2-0000000b", app_data="ringfolk,device")

    assert translate_arrival(channel, NOW) == LegJoined("4f1c-9a.2", NOW)


def test_event_keeps_the_time_of_the_switch():
    assert translate_ari_event("ChannelDtmfReceived", channel=build_channel(), digit="1").occurred_at == NOW


@pytest.mark.parametrize(
    ("state", "context", "cause_code", "expected_cause"),
    [
        ("Up", "stasis", 16, LegEndCause.HANGUP),
        ("Ring", "stasis", 0, LegEndCause.HANGUP),
        ("Up", "stasis", 44, LegEndCause.FAILURE),
        ("Up", "stasis", 18, LegEndCause.FAILURE),
        ("Ringing", "from-trunk", 17, LegEndCause.BUSY),
        ("Ringing", "from-trunk", 19, LegEndCause.NO_ANSWER),
        ("Down", "from-trunk", 1, LegEndCause.FAILURE),
    ],
)
def test_end_cause(state, context, cause_code, expected_cause):
    channel = build_channel(state=state, context=context)

    assert translate_ari_event("ChannelDestroyed", channel=channel, cause=cause_code).cause == expected_cause


def test_recorder_channel_is_not_a_leg():
    assert (
        translate_ari_event("ChannelDestroyed", channel=build_channel(name="Recorder/ARI-01;1"), cause=16)
        is None
    )


def test_bridge_recording_is_not_a_voicemail():
    assert translate_ari_event("RecordingFinished", recording={"target_uri": "bridge:1"}) is None


def test_there_is_no_default_ice_server():
    assert build_ice_servers(AsteriskConfig(**ADDRESSES), "leg") == []


@time_machine.travel(NOW, tick=False)
def test_turn_credentials_expire_and_are_signed_with_the_shared_secret():
    config = AsteriskConfig(**ADDRESSES, turn_urls=["turn:turn.example.com"], turn_secret="secret")

    (server,) = build_ice_servers(config, "leg")

    assert server.username == f"{int(NOW.timestamp()) + 12 * 3600}:leg"
    assert base64.b64decode(server.credential) == hmac.digest(b"secret", server.username.encode(), "sha1")


@pytest.mark.parametrize("prompt", Prompt)
def test_prompt_has_the_format_that_asterisk_plays(prompt):
    with wave.open(str(get_prompt_path(prompt))) as audio:
        assert (audio.getframerate(), audio.getnchannels(), audio.getsampwidth()) == (8000, 1, 2)
