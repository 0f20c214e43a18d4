"""Splits indexed text and search queries into tokens.

PostgreSQL's own parser keeps email addresses, amounts and codes such as INV-1042 in one piece and
cannot segment scripts without spaces, so both sides are tokenized here.
"""

import unicodedata
from collections.abc import Iterator
from contextlib import suppress
from typing import NamedTuple

import phonenumbers
import regex

MAX_TOKEN_LENGTH = 32
MAX_JOINED_WORDS = 6
MAX_QUERY_TERMS = 12
# A tsvector holds at most 1 MB, including 4 bytes of overhead for each token.
MAX_INDEXED_BYTES = 900_000
LOCAL_NUMBER_LENGTH = 7
LINE_NUMBER_LENGTH = 4

_UNSPACED = r"[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{Thai}\p{Lao}\p{Khmer}\p{Myanmar}]"
_LETTER = r"[[\p{L}\p{N}\p{M}]--\u02bc]"
_WORD = rf"[{_LETTER}--{_UNSPACED}]+"
WORD_PATTERN = regex.compile(_WORD, regex.V1)
CHUNK_PATTERN = regex.compile(
    rf"(?P<word>{_WORD})(?:[-'’\u02bc.,@_/&](?P<word>{_WORD}))*"
    rf"|(?P<unspaced>[{_LETTER}&&{_UNSPACED}]+)"
    r"|(?P<word>\p{Extended_Pictographic})",
    regex.V1,
)
PHONE_NUMBER_PATTERN = regex.compile(r"(?<![\w,])\+?\(?[0-9](?:[ ().\p{Pd}]{0,3}[0-9]){3,20}(?![\w])")
NON_DIGIT_PATTERN = regex.compile(r"[^0-9]")
# Accents, Hebrew and Arabic vowel points, and variation selectors. Indic and Thai marks are letters.
IGNORED_MARK_PATTERN = regex.compile(r"[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\ufe00-\ufe0f]")
UNDECOMPOSED_LETTERS = str.maketrans({"ø": "o", "ł": "l", "đ": "d", "ı": "i", "æ": "ae", "œ": "oe"})  # noqa: RUF001


class Token(NamedTuple):
    value: str
    start: int
    end: int


# A term matches if every prefix of at least one of its alternatives starts a token.
QueryTerm = tuple[tuple[str, ...], ...]


def normalize_word(word: str) -> str:
    """Remove case and accents. The result contains only letters, digits, marks and emoji."""
    if word.isascii():
        return word.lower()[:MAX_TOKEN_LENGTH]
    decomposed = unicodedata.normalize("NFKD", word).casefold().translate(UNDECOMPOSED_LETTERS)
    composed = unicodedata.normalize("NFC", IGNORED_MARK_PATTERN.sub("", decomposed))
    # Compatibility decomposition can introduce punctuation and spaces, as in "½".
    kept = (character for character in composed if unicodedata.category(character)[0] not in "PZ")
    return "".join(kept)[:MAX_TOKEN_LENGTH]


def iterate_tokens(text: str) -> Iterator[Token]:
    """Yield every token of `text` with its span. Spans can overlap and are not sorted."""
    yield from iterate_word_tokens(text)
    yield from iterate_phone_number_tokens(text)


def iterate_word_tokens(text: str) -> Iterator[Token]:
    for chunk in CHUNK_PATTERN.finditer(text):
        if chunk["unspaced"]:
            for index in range(chunk.start(), chunk.end()):
                end = min(index + 2, chunk.end())
                yield Token(normalize_word(text[index:end]), index, end)
        elif len(spans := chunk.spans("word")) == 1:
            yield Token(normalize_word(chunk[0]), *spans[0])
        else:
            yield from _iterate_compound_tokens(text, spans)


def iterate_phone_number_tokens(text: str) -> Iterator[Token]:
    for match in PHONE_NUMBER_PATTERN.finditer(text):
        start, end = match.span()
        for suffix in _list_number_suffixes(NON_DIGIT_PATTERN.sub("", match[0])):
            yield Token(suffix, start, end)


def tokenize_text(text: str) -> list[str]:
    """Return the distinct tokens to store for `text`."""
    values: list[str] = []
    byte_count = 0
    for value in dict.fromkeys(token.value for token in iterate_tokens(text) if token.value):
        byte_count += len(value.encode()) + 4
        if byte_count > MAX_INDEXED_BYTES:
            break
        values.append(value)
    return values


def tokenize_query(query: str, country: str | None = None) -> list[QueryTerm]:
    """Return the terms that must all match. `country` resolves dialing prefixes in phone numbers."""
    terms = [_build_number_term(match[0], country) for match in PHONE_NUMBER_PATTERN.finditer(query)]
    for chunk in CHUNK_PATTERN.finditer(PHONE_NUMBER_PATTERN.sub(" ", query)):
        if run := chunk["unspaced"]:
            bigrams = [run[index : index + 2] for index in range(max(len(run) - 1, 1))]
            terms.append(_build_term([[normalize_word(bigram) for bigram in bigrams]]))
        else:
            words = [normalize_word(word) for word in chunk.captures("word")]
            terms.append(_build_term([["".join(words)], words]))
    return [term for term in dict.fromkeys(terms) if term][:MAX_QUERY_TERMS]


def format_tsquery(terms: list[QueryTerm]) -> str:
    """Format `terms` as a tsquery literal. Tokens contain neither quotes nor backslashes."""

    def format_alternative(prefixes: tuple[str, ...]) -> str:
        return " & ".join(f"'{prefix}':*" for prefix in prefixes)

    return " & ".join(f"({' | '.join(map(format_alternative, term))})" for term in terms)


def _iterate_compound_tokens(text: str, spans: list[tuple[int, int]]) -> Iterator[Token]:
    """Yield each word, and each word joined with its successors: O'Brien also yields "obrien"."""
    words = [normalize_word(text[start:end]) for start, end in spans]
    for index, (start, end) in enumerate(spans):
        yield Token(words[index], start, end)
        last_index = min(index + MAX_JOINED_WORDS, len(spans)) - 1
        if last_index > index:
            joined = "".join(words[index : last_index + 1])
            yield Token(joined[:MAX_TOKEN_LENGTH], start, spans[last_index][1])


def _list_number_suffixes(digits: str) -> list[str]:
    """Return the number without each possible country and area code, and its last four digits."""
    if len(digits) < LOCAL_NUMBER_LENGTH:
        return []
    suffixes = [digits[index:] for index in range(len(digits) - LOCAL_NUMBER_LENGTH + 1)]
    return [*suffixes, digits[-LINE_NUMBER_LENGTH:]]


def _build_number_term(text: str, country: str | None) -> QueryTerm:
    digits = NON_DIGIT_PATTERN.sub("", text)
    alternatives = [[digits]]
    if text.startswith("+") or len(digits) > LOCAL_NUMBER_LENGTH:
        with suppress(phonenumbers.NumberParseException):
            alternatives.append([phonenumbers.national_significant_number(phonenumbers.parse(text, country))])
    if not text.startswith(("+", "(")):
        # The groups can also be unrelated numbers, as in "1042 2027".
        alternatives.append(WORD_PATTERN.findall(text))
    return _build_term(alternatives)


def _build_term(alternatives: list[list[str]]) -> QueryTerm:
    cleaned = (tuple(prefix[:MAX_TOKEN_LENGTH] for prefix in prefixes if prefix) for prefixes in alternatives)
    return tuple(prefixes for prefixes in dict.fromkeys(cleaned) if prefixes)
