"""Converts uploads to the telephone network's format, and measures audio in that format.

`av` is imported on first use: it adds 15 MB to a process, and few requests need it.
"""

import math
import wave
from array import array
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import pairwise
from typing import IO, TYPE_CHECKING

from ringfolk.core.errors import InvalidInputError

if TYPE_CHECKING:
    from av import AudioFrame

TELEPHONE_SAMPLE_RATE = 8000
SAMPLE_BYTES = 2
WAV_MIME = "audio/wav"
PEAK_COUNT = 60
# Quieter audio is drawn flat instead of being scaled up to the full height.
MIN_PEAK_SCALE = 2000
# Playlist formats are excluded: they make FFmpeg open the files and URLs that an upload names.
UPLOAD_FORMATS = "aac,aiff,amr,caf,flac,matroska,webm,mov,mp3,ogg,wav"


@dataclass(frozen=True)
class AudioMeasurement:
    duration_ms: int
    # The waveform, as amplitudes from 0 to 100.
    peaks: list[int]


def transcode_to_telephone_wav(source: IO[bytes], destination: IO[bytes], max_duration_seconds: int) -> None:
    """Write `source` as 8 kHz mono 16-bit WAV, and rewind `destination`."""
    import av

    with wave.open(destination, "wb") as output:
        output.setparams((1, SAMPLE_BYTES, TELEPHONE_SAMPLE_RATE, 0, "NONE", ""))
        try:
            for frame in _decode_telephone_frames(source):
                # FFmpeg pads the plane beyond its samples.
                output.writeframesraw(bytes(frame.planes[0])[: frame.samples * SAMPLE_BYTES])
                if output.getnframes() > max_duration_seconds * TELEPHONE_SAMPLE_RATE:
                    raise InvalidInputError("audio_too_long", f"The audio exceeds {max_duration_seconds} s.")
        except (av.FFmpegError, OSError, ValueError) as error:
            raise InvalidInputError("unreadable_audio", f"The audio cannot be decoded: {error}") from error
        if output.getnframes() == 0:
            raise InvalidInputError("unreadable_audio", "The file contains no audio.")
    destination.seek(0)


def measure_wav(file: IO[bytes]) -> AudioMeasurement:
    """Measure a 16-bit WAV file, reading one waveform bar at a time, and rewind it."""
    file.seek(0)
    with wave.open(file, "rb") as audio:
        frame_count = audio.getnframes()
        bounds = (frame_count * index // PEAK_COUNT for index in range(PEAK_COUNT + 1))
        levels = [_compute_level(audio.readframes(end - start)) for start, end in pairwise(bounds)]
        duration_ms = round(frame_count * 1000 / audio.getframerate())
    file.seek(0)
    scale = max(*levels, MIN_PEAK_SCALE)
    return AudioMeasurement(duration_ms, [round(100 * level / scale) for level in levels])


def _compute_level(frames: bytes) -> float:
    """Return the root mean square of 16-bit samples."""
    samples = array("h", frames[: len(frames) // SAMPLE_BYTES * SAMPLE_BYTES])
    return math.hypot(*samples) / math.sqrt(len(samples)) if samples else 0


def _decode_telephone_frames(source: IO[bytes]) -> Iterator["AudioFrame"]:
    import av

    resampler = av.AudioResampler(format="s16", layout="mono", rate=TELEPHONE_SAMPLE_RATE)
    options = {"format_whitelist": UPLOAD_FORMATS}
    with av.open(source, "r", container_options=options) as container:
        if not container.streams.audio:
            return
        for packet in container.demux(container.streams.audio[0]):
            try:
                frames = packet.decode()
            except av.InvalidDataError:
                # MP3 files contain padding and tags between their frames, which players skip too.
                continue
            for frame in frames:
                yield from resampler.resample(frame)
    yield from resampler.resample(None)
