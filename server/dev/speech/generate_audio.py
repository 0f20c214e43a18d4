"""Regenerates the files of `dev.speech.samples` with flite."""

import json
import subprocess
import wave
from pathlib import Path
from tempfile import TemporaryDirectory

import av
import numpy as np

from dev.speech.samples import SAMPLES, START_TIMES_PATH, Sample

FLITE_SAMPLE_RATE = 16_000
PAUSE = bytes(FLITE_SAMPLE_RATE)
BIT_RATE = 12_000


def synthesize_line(voice: str, text: str) -> bytes:
    with TemporaryDirectory() as directory:
        path = str(Path(directory) / "line.wav")
        subprocess.run(["flite", "-voice", voice, "-t", text, "-o", path], check=True)
        with wave.open(path) as audio:
            return bytes(audio.readframes(audio.getnframes()))


def generate_sample(sample: Sample) -> list[float]:
    """Write the sample's Opus file, and return the start time of each line."""
    frames, start_times = b"", []
    for voice, text in sample.lines:
        start_times.append(round(len(frames) / 2 / FLITE_SAMPLE_RATE, 1))
        frames += synthesize_line(voice, text) + PAUSE
    frame = av.AudioFrame.from_ndarray(np.frombuffer(frames, np.int16)[np.newaxis], "s16", "mono")
    frame.sample_rate = FLITE_SAMPLE_RATE
    with av.open(sample.path, "w") as container:
        stream = container.add_stream("libopus", rate=FLITE_SAMPLE_RATE, layout="mono", bit_rate=BIT_RATE)
        container.mux([*stream.encode(frame), *stream.encode(None)])
    return start_times


if __name__ == "__main__":
    START_TIMES_PATH.write_text(
        json.dumps({sample.name: generate_sample(sample) for sample in SAMPLES}) + "\n"
    )
