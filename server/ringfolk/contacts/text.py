import re
import unicodedata

from ringfolk.contacts.limits import MAX_TEXT_LENGTH

# Control characters, the zero-width space, the byte order mark and directional embeddings.
INVISIBLE_CHARACTERS = re.compile("[\x00-\x08\x0e-\x1f\x7f\u200b\ufeff\u202a-\u202e]")


def clean_text(text: str) -> str:
    """Return `text` on one line in NFC, without invisible characters or repeated spaces."""
    return " ".join(unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", text)).split())


def fold_text(text: str) -> str:
    """Return `text` without case and accents."""
    if text.isascii():
        return text.lower()
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    return "".join(character for character in decomposed if not unicodedata.combining(character))


def build_sort_name(name: str) -> str:
    return fold_text(name)[:MAX_TEXT_LENGTH]
