"""Converts uploads to the telephone network's format, and measures audio in that format.

`av` and `numpy` are imported on first use: they add 27 MB to a process, and few requests need them.
"""

import wave
from collections.abc import Iterator
from dataclasses import dataclass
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
                output.writeframesraw(frame.to_ndarray().tobytes())
                if output.getnframes() > max_duration_seconds * TELEPHONE_SAMPLE_RATE:
                    raise InvalidInputError("audio_too_long", f"The audio exceeds {max_duration_seconds} s.")
        except (av.FFmpegError, OSError, ValueError) as error:
            raise InvalidInputError("unreadable_audio", f"The audio cannot be decoded: {error}") from error
        if output.getnframes() == 0:
            raise InvalidInputError("unreadable_audio", "The file contains no audio.")
    destination.seek(0)


def measure_wav(file: IO[bytes]) -> AudioMeasurement:
    """Measure a 16-bit WAV file, reading one waveform bar at a time, and rewind it."""
    import numpy as np

    file.seek(0)
    with wave.open(file, "rb") as audio:
        frame_count = audio.getnframes()
        bounds = np.linspace(0, frame_count, PEAK_COUNT + 1, dtype=int)
        levels = [_compute_level(audio.readframes(int(size))) for size in np.diff(bounds)]
        duration_ms = round(frame_count * 1000 / audio.getframerate())
    file.seek(0)
    scale = max(*levels, MIN_PEAK_SCALE)
    return AudioMeasurement(duration_ms, [round(100 * level / scale) for level in levels])


def _compute_level(frames: bytes) -> float:
    """Return the root mean square of 16-bit samples."""
    import numpy as np

    samples = np.frombuffer(frames, "<i2", len(frames) // SAMPLE_BYTES).astype(np.float32)
    return float(np.sqrt(np.mean(samples**2))) if samples.size else 0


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
