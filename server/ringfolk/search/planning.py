"""Decides how to read a page of matches, from a sample of the newest entries.

PostgreSQL cannot estimate how frequent a prefix is, and either wrong plan is slow: a scan in time order
for a rare word, or the GIN index for a frequent one. The decisions affect only the speed, never the results.
"""

import math
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime

from ringfolk.search_index.models import SECONDS_PER_WEEK
from ringfolk.search_index.tokenizer import QueryTerm

SAMPLE_SIZE = 1000
# Reading a term from the GIN index costs as much as scanning this many entries, times the term's share.
TERM_COST_IN_ENTRIES = 100_000
# A scan or a range of weeks covers this multiple of the entries that the sample predicts.
MARGIN = 2
# A term with at most this share is always read from the GIN index.
RARE_TERM_SHARE = 0.002
# Up to this many rows, testing a term on each costs less than reading the term from the GIN index.
MAX_CANDIDATE_COUNT = 1500
# From this share, the GIN index takes longer to exclude other scopes' entries than the table does.
DOMINANT_SCOPE_SHARE = 0.5
WEEK_COUNT_GROWTH_FACTOR = 4
# A longer list of weeks slows the GIN index more than it saves.
MAX_WEEK_COUNT = 104


@dataclass(frozen=True)
class Sample:
    """The newest `SAMPLE_SIZE` entries of a scope. A share is the fraction of them that match."""

    match_share: float
    term_shares: dict[QueryTerm, float]
    newest_at: datetime
    oldest_at: datetime
    # No entry of the scope is older.
    history_start: datetime
    # The fraction of all workspaces' entries, written during the sample, that are in the scope.
    scope_share: float

    def estimate_entry_count(self, match_count: int) -> float:
        """Return how many of the newest entries contain `match_count` matches."""
        share = max(self.match_share, math.prod(self.term_shares.values()))
        return match_count / share if share else math.inf

    @property
    def gin_cost_in_entries(self) -> int:
        """How many entries a scan reads in the time that the GIN index needs for the rarest term."""
        return round(TERM_COST_IN_ENTRIES * min(self.term_shares.values()))

    @property
    def is_scope_dominant(self) -> bool:
        return self.scope_share >= DOMINANT_SCOPE_SHARE

    @property
    def entries_per_second(self) -> float:
        return SAMPLE_SIZE / max((self.newest_at - self.oldest_at).total_seconds(), 1)


def choose_scan_limit(sample: Sample, match_count: int) -> int | None:
    """Return how many entries to scan in time order, or None if the GIN index is faster."""
    entry_count = sample.estimate_entry_count(match_count)
    return math.ceil(MARGIN * entry_count) if entry_count <= sample.gin_cost_in_entries else None


def choose_indexed_terms(sample: Sample, match_count: int) -> list[QueryTerm]:
    """Return the terms to read from the GIN index: the rarest, until few enough candidates remain."""
    history_size = (sample.newest_at - sample.history_start).total_seconds() * sample.entries_per_second
    candidate_count = min(MARGIN * sample.estimate_entry_count(match_count), history_size)
    terms: list[QueryTerm] = []
    for term, share in sorted(sample.term_shares.items(), key=lambda item: item[1]):
        if terms and share > RARE_TERM_SHARE and candidate_count <= MAX_CANDIDATE_COUNT:
            break
        terms.append(term)
        candidate_count *= share
    return terms


def iterate_week_ranges(sample: Sample, match_count: int, *, has_dates: bool) -> Iterator[range | None]:
    """Yield ever longer ranges of the newest weeks. The last covers the history; None is unrestricted."""
    end = sample.newest_at.timestamp()
    first_week, last_week = _get_week(sample.history_start.timestamp()), _get_week(end)
    duration = max(MARGIN * sample.estimate_entry_count(match_count) / sample.entries_per_second, 1)
    while duration < MAX_WEEK_COUNT * SECONDS_PER_WEEK and _get_week(end - duration) > first_week:
        yield range(_get_week(end - duration), last_week + 1)
        duration = WEEK_COUNT_GROWTH_FACTOR * max(duration, SECONDS_PER_WEEK)
    is_restricted = has_dates and last_week - first_week < MAX_WEEK_COUNT
    yield range(first_week, last_week + 1) if is_restricted else None


def _get_week(timestamp: float) -> int:
    """Return the value that `WEEK_SQL` indexes."""
    return math.floor(timestamp / SECONDS_PER_WEEK)
