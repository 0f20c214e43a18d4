"""Cuts a result's text to an excerpt and marks the words that match the query."""

import re
from functools import lru_cache
from typing import NamedTuple

from ringfolk.search_index.tokenizer import QueryTerm, Token, iterate_phone_number_tokens, iterate_word_tokens

MAX_EXCERPT_LENGTH = 160
LEADING_CONTEXT_LENGTH = 30
ELLIPSIS = "…"

Span = tuple[int, int]


class Segment(NamedTuple):
    text: str
    is_match: bool


def build_excerpt(text: str, terms: list[QueryTerm]) -> list[Segment]:
    """Return the text around the first match, on one line, as alternating segments."""
    text = " ".join(text.split())
    spans = _find_match_spans(text, terms)
    start = _find_excerpt_start(text, spans[0][0] if spans else 0)
    end = min(start + MAX_EXCERPT_LENGTH, len(text))
    segments = []
    offset, prefix = start, ELLIPSIS if start > 0 else ""
    for span_start, span_end in spans:
        if span_start >= end:
            break
        segments += [
            Segment(prefix + text[offset:span_start], False),
            Segment(text[span_start:span_end], True),
        ]
        offset, prefix = span_end, ""
    segments.append(Segment(text[offset:end] + (ELLIPSIS if max(offset, end) < len(text) else ""), False))
    return [segment for segment in segments if segment.text]


def _find_match_spans(text: str, terms: list[QueryTerm]) -> list[Span]:
    """Return sorted spans that neither overlap nor touch."""
    prefixes = tuple(prefix for term in terms for alternative in term for prefix in alternative)
    end_by_start: dict[int, int] = {}
    for token in _list_matching_tokens(text, prefixes):
        # A word comes before its compound, so "jane" marks less than "jane@acme.com".
        end_by_start.setdefault(token.start, token.end)
    spans: list[Span] = []
    for start, end in sorted(end_by_start.items()):
        if spans and start <= spans[-1][1]:
            spans[-1] = (spans[-1][0], max(end, spans[-1][1]))
        else:
            spans.append((start, end))
    return spans


def _list_matching_tokens(text: str, prefixes: tuple[str, ...]) -> list[Token]:
    """Omit the words that are too far after the first match to be in the excerpt."""
    tokens: list[Token] = []
    for match in _compile_candidate_pattern(prefixes).finditer(text):
        word, offset = match["word"], match.start("word")
        if tokens and offset > tokens[0].start + MAX_EXCERPT_LENGTH:
            break
        letters = word.rstrip(".,!?")
        # Most words are plain ASCII, which needs no regular expression.
        if not (letters.isascii() and letters.isalpha()):
            for value, start, end in iterate_word_tokens(word):
                if value.startswith(prefixes):
                    tokens.append(Token(value, offset + start, offset + end))
        elif letters.lower().startswith(prefixes):
            tokens.append(Token(letters.lower(), offset, offset + len(letters)))
    if any(prefix.isdigit() for prefix in prefixes):
        tokens += (token for token in iterate_phone_number_tokens(text) if token.value.startswith(prefixes))
    return tokens


@lru_cache(maxsize=64)
def _compile_candidate_pattern(prefixes: tuple[str, ...]) -> re.Pattern[str]:
    """Match the next word, after skipping the plain ASCII words that start with none of `prefixes`."""
    alternatives = "|".join(map(re.escape, prefixes))
    return re.compile(rf"(?:(?!{alternatives})[a-z]+[.,!?]* )*+(?P<word>[^ ]+) ?", re.ASCII | re.IGNORECASE)


def _find_excerpt_start(text: str, match_start: int) -> int:
    """Start at a word shortly before the match, so that the match is visible on a narrow screen."""
    if match_start <= LEADING_CONTEXT_LENGTH:
        return 0
    earliest_start = match_start - LEADING_CONTEXT_LENGTH
    space_index = text.find(" ", earliest_start, match_start)
    return earliest_start if space_index == -1 else space_index + 1
