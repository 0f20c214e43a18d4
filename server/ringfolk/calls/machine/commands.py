"""One dataclass per `VoiceGateway` command, so that a command can be stored and executed later."""

from abc import ABC, abstractmethod
from dataclasses import dataclass

from ringfolk.gateways.voice import Prompt, VoiceGateway


@dataclass(frozen=True)
class Command(ABC):
    @abstractmethod
    def apply_to_gateway(self, gateway: VoiceGateway) -> None: ...


@dataclass(frozen=True)
class Dial(Command):
    leg_id: str
    from_e164: str
    to_e164: str
    timeout_seconds: int

    def apply_to_gateway(self, gateway: VoiceGateway) -> None:
        gateway.dial(self.leg_id, self.from_e164, self.to_e164, self.timeout_seconds)


@dataclass(frozen=True)
class Answer(Command):
    leg_id: str

    def apply_to_gateway(self, gateway: VoiceGateway) -> None:
        gateway.answer(self.leg_id)


@dataclass(frozen=True)
class HangUp(Command):
    leg_id: str

    def apply_to_gateway(self, gateway: VoiceGateway) -> None:
        gateway.hang_up(self.leg_id)


@dataclass(frozen=True)
class StartRingback(Command):
    leg_id: str

    def apply_to_gateway(self, gateway: VoiceGateway) -> None:
        gateway.start_ringback(self.leg_id)


@dataclass(frozen=True)
class Hold(Command):
    leg_id: str

    def apply_to_gateway(self, gateway: VoiceGateway) -> None:
        gateway.hold(self.leg_id)


@dataclass(frozen=True)
class Play(Command):
    leg_id: str
    playback_id: str
    prompt: Prompt
    url: str | None

    def apply_to_gateway(self, gateway: VoiceGateway) -> None:
        gateway.start_playback(self.leg_id, self.playback_id, self.prompt, self.url)


@dataclass(frozen=True)
class StopPlayback(Command):
    playback_id: str

    def apply_to_gateway(self, gateway: VoiceGateway) -> None:
        gateway.stop_playback(self.playback_id)


@dataclass(frozen=True)
class Connect(Command):
    leg_id: str
    bridge_id: str

    def apply_to_gateway(self, gateway: VoiceGateway) -> None:
        gateway.connect_leg(self.leg_id, self.bridge_id)


@dataclass(frozen=True)
class Transfer(Command):
    from_leg_id: str
    to_leg_id: str
    bridge_id: str

    def apply_to_gateway(self, gateway: VoiceGateway) -> None:
        gateway.transfer(self.from_leg_id, self.to_leg_id, self.bridge_id)


@dataclass(frozen=True)
class Announce(Command):
    bridge_id: str
    playback_id: str
    prompt: Prompt

    def apply_to_gateway(self, gateway: VoiceGateway) -> None:
        gateway.play_announcement(self.bridge_id, self.playback_id, self.prompt)


@dataclass(frozen=True)
class DestroyBridge(Command):
    bridge_id: str

    def apply_to_gateway(self, gateway: VoiceGateway) -> None:
        gateway.destroy_bridge(self.bridge_id)


@dataclass(frozen=True)
class Record(Command):
    bridge_id: str
    recording_id: str

    def apply_to_gateway(self, gateway: VoiceGateway) -> None:
        gateway.record(self.bridge_id, self.recording_id)


@dataclass(frozen=True)
class PauseRecording(Command):
    recording_id: str

    def apply_to_gateway(self, gateway: VoiceGateway) -> None:
        gateway.pause_recording(self.recording_id)


@dataclass(frozen=True)
class ResumeRecording(Command):
    recording_id: str

    def apply_to_gateway(self, gateway: VoiceGateway) -> None:
        gateway.resume_recording(self.recording_id)


@dataclass(frozen=True)
class RecordVoicemail(Command):
    leg_id: str
    recording_id: str
    max_duration_seconds: int

    def apply_to_gateway(self, gateway: VoiceGateway) -> None:
        gateway.record_voicemail(self.leg_id, self.recording_id, self.max_duration_seconds)


@dataclass(frozen=True)
class DeleteRecording(Command):
    recording_id: str

    def apply_to_gateway(self, gateway: VoiceGateway) -> None:
        gateway.delete_recording(self.recording_id)
