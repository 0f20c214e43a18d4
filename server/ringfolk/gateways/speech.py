"""The interfaces of the speech services. Their output is untrusted text."""

from dataclasses import dataclass
from typing import IO, Protocol


class SpeechServiceError(Exception):
    """The service refused the request, timed out, or sent a response that cannot be used."""


@dataclass(frozen=True)
class TranscriptSegment:
    start_sec: float
    text: str


@dataclass(frozen=True)
class Transcript:
    """`text` is empty if the audio has no speech. `segments` is empty if the service gives no times."""

    text: str
    segments: tuple[TranscriptSegment, ...] = ()


class Transcriber(Protocol):
    def transcribe_audio(self, audio: IO[bytes]) -> Transcript:
        """Transcribe a WAV file."""


class Summarizer(Protocol):
    def summarize_text(self, text: str) -> str:
        """Return a non-empty summary of the whole of `text`."""
