"""Synthesized speech with its text, for the fakes and the seed data.

After changing a script, run `python -m dev.speech.generate_audio`, which needs flite.
"""

import json
import wave
from dataclasses import dataclass
from functools import cache
from io import BytesIO
from pathlib import Path

from ringfolk.gateways.speech import Transcript, TranscriptSegment
from ringfolk.routing.audio import transcode_to_telephone_wav

AUDIO_DIRECTORY = Path(__file__).parent / "audio"
START_TIMES_PATH = AUDIO_DIRECTORY / "start-times.json"
MAX_SAMPLE_SECONDS = 120


@dataclass(frozen=True)
class Sample:
    name: str
    # Each line is (flite voice, text).
    lines: tuple[tuple[str, str], ...]
    summary: str = ""

    @property
    def path(self) -> Path:
        return AUDIO_DIRECTORY / f"{self.name}.ogg"


WATER_HEATER_CALL = Sample(
    "water-heater-call",
    (
        ("slt", "Harbor Plumbing, this is Dana. How can I help?"),
        ("awb", "Hi, my water heater is leaking. I got your spring mailer, so I thought I would call."),
        ("slt", "Sorry to hear that. How much water are you seeing?"),
        ("awb", "There's a puddle under the tank, and it keeps getting bigger."),
        ("slt", "Can you text me a picture of it? The valve on top, too."),
        ("awb", "Sure. Could someone come by today?"),
        ("slt", "Yes, we have an opening this morning, and the spring discount applies."),
        ("awb", "That's great. I'll send the pictures now."),
        ("slt", "Thanks. Turn off the cold water valve in the meantime, and we'll see you soon."),
    ),
    "Leaking water heater. Wants a visit today. The customer will text pictures of the valve. "
    "Dana offered the spring discount.",
)
DRAIN_CLEANING_VOICEMAIL = Sample(
    "drain-cleaning-voicemail",
    (
        ("slt", "Hi, I got your mailer about drain cleaning."),
        ("slt", "Could someone come by on Thursday morning?"),
        ("slt", "The kitchen sink has been slow for weeks. Please call me back at this number. Thanks."),
    ),
)
BASEMENT_VOICEMAIL = Sample(
    "basement-voicemail",
    (("rms", "Our basement drain is backing up."), ("rms", "Please call me as soon as you get this.")),
)
INVOICE_VOICEMAIL = Sample(
    "invoice-voicemail",
    (
        ("slt", "It's Helen."),
        ("slt", "I'd like to pay the invoice by card, so give me a call when you have a minute."),
    ),
)
BOILER_VOICEMAIL = Sample(
    "boiler-voicemail",
    (
        ("awb", "The boiler is making that knocking noise again."),
        ("awb", "I'll text you a couple of pictures."),
    ),
)
MENU_GREETING = Sample(
    "menu-greeting",
    (
        ("slt", "Thanks for calling Harbor Plumbing."),
        ("slt", "To book a visit or ask about a bill, press 1. To reach a plumber, press 2."),
    ),
)
VOICEMAIL_GREETING = Sample(
    "voicemail-greeting",
    (
        (
            "slt",
            "You've reached Harbor Plumbing. Leave a message, and we'll call you right back.",
        ),
    ),
)
CLOSED_GREETING = Sample(
    "closed-greeting",
    (
        ("slt", "Harbor Plumbing is closed right now."),
        (
            "slt",
            "For a burst pipe or no heat, call our emergency line. Otherwise, leave a message.",
        ),
    ),
)
VOICEMAIL_SAMPLES = (DRAIN_CLEANING_VOICEMAIL, BASEMENT_VOICEMAIL, INVOICE_VOICEMAIL, BOILER_VOICEMAIL)
SAMPLES = (WATER_HEATER_CALL, *VOICEMAIL_SAMPLES, MENU_GREETING, VOICEMAIL_GREETING, CLOSED_GREETING)


@cache
def load_wav(sample: Sample) -> bytes:
    wav = BytesIO()
    with sample.path.open("rb") as source:
        transcode_to_telephone_wav(source, wav, MAX_SAMPLE_SECONDS)
    return wav.getvalue()


def load_frames(sample: Sample) -> bytes:
    with wave.open(BytesIO(load_wav(sample))) as audio:
        return bytes(audio.readframes(audio.getnframes()))


def build_transcript(sample: Sample, duration_seconds: float = MAX_SAMPLE_SECONDS) -> Transcript:
    """Return the lines of `sample` that start within `duration_seconds`."""
    start_times = json.loads(START_TIMES_PATH.read_text())[sample.name]
    segments = tuple(
        TranscriptSegment(start_sec, text)
        for start_sec, (_, text) in zip(start_times, sample.lines, strict=True)
        if start_sec < duration_seconds
    )
    return Transcript(" ".join(segment.text for segment in segments), segments)
