"""Derives a file's metadata. The declared type and name come from outside and are not trusted."""

import re
from dataclasses import dataclass
from pathlib import PureWindowsPath
from typing import IO, cast

from django.core.files import File
from PIL import ExifTags, Image

BINARY_MIME = "application/octet-stream"
MIME_PATTERN = re.compile(r"[a-z0-9][a-z0-9.+_-]{0,126}/[a-z0-9][a-z0-9.+_-]{0,126}")
PICTURE_FORMATS = ("JPEG", "PNG", "GIF", "WEBP")
TRANSPOSED_EXIF_ORIENTATIONS = (5, 6, 7, 8)
MAX_FILENAME_LENGTH = 255


@dataclass(frozen=True)
class Picture:
    mime: str
    width: int
    height: int


def normalize_mime(declared_mime: str) -> str:
    mime = declared_mime.partition(";")[0].strip().lower()
    return mime if MIME_PATTERN.fullmatch(mime) else BINARY_MIME


def normalize_filename(declared_filename: str) -> str:
    """Remove directories and control characters, and keep the extension of a long name."""
    printable = "".join(character for character in declared_filename if character.isprintable())
    return PureWindowsPath(printable).name[-MAX_FILENAME_LENGTH:]


def inspect_picture(file: "File[bytes]") -> Picture | None:
    """Read the header of `file`, without decoding pixels. Return None if it is not a picture."""
    try:
        # Pillow calls repr() on its argument, which fails for a `File` of an unnamed temporary file.
        with Image.open(cast(IO[bytes], file.file), formats=PICTURE_FORMATS) as image:
            width, height = image.size
            # getexif() decodes a whole PNG, and only JPEG cameras write an orientation.
            is_jpeg = image.format in ("JPEG", "MPO")
            if is_jpeg and _is_transposed(image):
                width, height = height, width
            return Picture("image/jpeg" if is_jpeg else f"image/{image.format}".lower(), width, height)
    except (OSError, ValueError, SyntaxError, Image.DecompressionBombError):
        return None
    finally:
        file.seek(0)


def _is_transposed(image: Image.Image) -> bool:
    try:
        return image.getexif().get(ExifTags.Base.Orientation) in TRANSPOSED_EXIF_ORIENTATIONS
    # Pillow raises many exception types for malformed EXIF data, and the pixels remain readable.
    except Exception:
        return False
