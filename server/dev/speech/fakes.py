"""Speech services that return the text of the samples after a short delay."""

import time
import wave
from typing import IO

from django.conf import settings

from dev.speech.samples import VOICEMAIL_SAMPLES, WATER_HEATER_CALL, build_transcript, load_frames
from ringfolk.gateways.speech import Transcript

COMPARED_FRAME_COUNT = 8000


class FakeTranscriber:
    """Recognizes silence and the voicemail samples. Any other audio is the sample call."""

    def transcribe_audio(self, audio: IO[bytes]) -> Transcript:
        time.sleep(settings.FAKE_SPEECH_DELAY_SECONDS)
        with wave.open(audio, "rb") as wav:
            duration_seconds = wav.getnframes() / wav.getframerate()
            first_frames = wav.readframes(COMPARED_FRAME_COUNT)
            chunks = iter(lambda: wav.readframes(COMPARED_FRAME_COUNT), b"")
            if not any(first_frames) and not any(any(chunk) for chunk in chunks):
                return Transcript("")
        matches = (sample for sample in VOICEMAIL_SAMPLES if load_frames(sample).startswith(first_frames))
        return build_transcript(next(matches, WATER_HEATER_CALL), duration_seconds)


class FakeSummarizer:
    def summarize_text(self, text: str) -> str:
        time.sleep(settings.FAKE_SPEECH_DELAY_SECONDS)
        return WATER_HEATER_CALL.summary
