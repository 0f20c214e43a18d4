import threading
import wave
from datetime import datetime
from functools import partial
from typing import BinaryIO

from django.db import transaction
from django.db.models import F, QuerySet, Value
from django.utils import timezone

from dev.speech.samples import DRAIN_CLEANING_VOICEMAIL, WATER_HEATER_CALL, load_frames
from dev.voice.models import FakeLeg, FakeRecording
from ringfolk.calls.runtime import handle_voice_event
from ringfolk.gateways.voice import (
    DeviceCredentials,
    GatewayConnected,
    LegEndCause,
    LegEnded,
    LegJoined,
    PlaybackFinished,
    Prompt,
    VoiceEventHandler,
)
from ringfolk.routing.audio import SAMPLE_BYTES, TELEPHONE_SAMPLE_RATE


def filter_live_legs() -> QuerySet[FakeLeg]:
    return FakeLeg.objects.filter(ended_at=None)


class FakeVoiceGateway:
    """A switch without audio. A device joins, and a playback finishes, as soon as it starts.

    Events go to `handle_event` in the process that causes them, so `receive_events` receives none.
    """

    def __init__(self, handle_event: VoiceEventHandler | None = None) -> None:
        self.handle_event = handle_event or partial(handle_voice_event, self)

    def receive_events(self, handle_event: VoiceEventHandler, stop_event: threading.Event) -> None:
        handle_event(GatewayConnected(timezone.now()))
        stop_event.wait()

    def list_leg_ids(self) -> set[str]:
        return set(filter_live_legs().values_list("id", flat=True))

    def get_leg_end_time(self, leg_id: str) -> datetime | None:
        return FakeLeg.objects.filter(id=leg_id).values_list("ended_at", flat=True).first()

    @transaction.atomic
    def create_device_leg(self, leg_id: str) -> DeviceCredentials:
        _, is_new = FakeLeg.objects.get_or_create(
            id=leg_id, defaults={"is_device": True, "is_answered": True}
        )
        if is_new:
            self.handle_event(LegJoined(leg_id, timezone.now()))
        return DeviceCredentials(
            websocket_url="wss://voice.invalid/ws",
            sip_uri=f"sip:{leg_id}@voice.invalid",
            username=leg_id,
            password="fake",
            target_uri="sip:join@voice.invalid",
            ice_servers=[],
        )

    def dial(self, leg_id: str, from_e164: str, to_e164: str, timeout_seconds: int) -> None:
        FakeLeg.objects.get_or_create(
            id=leg_id, defaults={"party_address": to_e164, "business_address": from_e164}
        )

    def answer(self, leg_id: str) -> None:
        filter_live_legs().filter(id=leg_id).update(is_answered=True)

    def hang_up(self, leg_id: str) -> None:
        if leg := filter_live_legs().filter(id=leg_id).first():
            self.end_leg(leg, LegEndCause.HANGUP, leg.get_current_time())

    def end_leg(self, leg: FakeLeg, cause: LegEndCause, ended_at: datetime) -> None:
        filter_live_legs().filter(id=leg.id).update(
            ended_at=ended_at, audio=FakeLeg.Audio.NONE, bridge_id=None
        )
        self.handle_event(LegEnded(leg.id, cause, ended_at))

    def start_ringback(self, leg_id: str) -> None:
        _set_audio(leg_id, FakeLeg.Audio.RINGBACK)

    def hold(self, leg_id: str) -> None:
        _set_audio(leg_id, FakeLeg.Audio.HOLD_MUSIC)

    def start_playback(self, leg_id: str, playback_id: str, prompt: Prompt, url: str | None) -> None:
        for leg in _add_prompt(filter_live_legs().filter(id=leg_id), playback_id, prompt):
            _set_audio(leg_id, FakeLeg.Audio.NONE)
            self.handle_event(PlaybackFinished(leg_id, playback_id, False, leg.get_current_time()))

    def stop_playback(self, playback_id: str) -> None:
        """Every playback has already finished."""

    def connect_leg(self, leg_id: str, bridge_id: str) -> None:
        _set_audio(leg_id, FakeLeg.Audio.BRIDGE, bridge_id)

    def transfer(self, from_leg_id: str, to_leg_id: str, bridge_id: str) -> None:
        self.hang_up(from_leg_id)
        self.connect_leg(to_leg_id, bridge_id)

    def play_announcement(self, bridge_id: str, playback_id: str, prompt: Prompt) -> None:
        _add_prompt(filter_live_legs().filter(bridge_id=bridge_id), playback_id, prompt)

    def destroy_bridge(self, bridge_id: str) -> None:
        filter_live_legs().filter(bridge_id=bridge_id).update(audio=FakeLeg.Audio.NONE, bridge_id=None)
        _pause_recordings(FakeRecording.objects.filter(bridge_id=bridge_id))

    def record(self, bridge_id: str, recording_id: str) -> None:
        FakeRecording.objects.get_or_create(
            id=recording_id, defaults={"bridge_id": bridge_id, "resumed_at": timezone.now()}
        )

    def pause_recording(self, recording_id: str) -> None:
        _pause_recordings(FakeRecording.objects.filter(id=recording_id))

    def resume_recording(self, recording_id: str) -> None:
        FakeRecording.objects.filter(id=recording_id, resumed_at=None).update(resumed_at=timezone.now())

    def record_voicemail(self, leg_id: str, recording_id: str, max_duration_seconds: int) -> None:
        """The recording stays empty until the simulator leaves a message."""
        if _set_audio(leg_id, FakeLeg.Audio.VOICEMAIL):
            FakeRecording.objects.get_or_create(id=recording_id, defaults={"leg_id": leg_id})

    def fetch_recording(self, recording_id: str, destination: BinaryIO) -> bool:
        self.pause_recording(recording_id)
        recording = FakeRecording.objects.filter(id=recording_id).first()
        if recording is None:
            return False
        frames = load_frames(WATER_HEATER_CALL if recording.bridge_id else DRAIN_CLEANING_VOICEMAIL)
        if recording.is_silent:
            frames = bytes(len(frames))
        byte_count = round(recording.duration.total_seconds() * TELEPHONE_SAMPLE_RATE) * SAMPLE_BYTES
        with wave.open(destination, "wb") as wav:
            wav.setparams((1, SAMPLE_BYTES, TELEPHONE_SAMPLE_RATE, 0, "NONE", ""))
            for offset in range(0, byte_count, len(frames)):
                wav.writeframesraw(frames[: byte_count - offset])
        return True

    def delete_recording(self, recording_id: str) -> None:
        FakeRecording.objects.filter(id=recording_id).delete()


def _set_audio(leg_id: str, audio: FakeLeg.Audio, bridge_id: str | None = None) -> bool:
    """Return whether the leg is live."""
    return bool(filter_live_legs().filter(id=leg_id).update(audio=audio, bridge_id=bridge_id))


def _add_prompt(legs: QuerySet[FakeLeg], playback_id: str, prompt: Prompt) -> list[FakeLeg]:
    """Return the legs that had not heard this playback."""
    new_listeners = list(legs.exclude(playback_ids__contains=[playback_id]))
    for leg in new_listeners:
        leg.prompts.append(prompt.value)
        leg.playback_ids.append(playback_id)
        leg.save(update_fields=["prompts", "playback_ids"])
    return new_listeners


def _pause_recordings(recordings: QuerySet[FakeRecording]) -> None:
    elapsed = Value(timezone.now()) - F("resumed_at")
    recordings.filter(resumed_at__isnull=False).update(duration=F("duration") + elapsed, resumed_at=None)
