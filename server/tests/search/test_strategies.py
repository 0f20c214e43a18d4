"""Whichever strategy a sample selects, the pages equal those of a filter in Python."""

import random
from datetime import UTC, date, datetime, timedelta
from typing import NamedTuple
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from ringfolk.search import planning
from ringfolk.search.queries import count_items, find_items
from ringfolk.search.scope import build_scope
from ringfolk.search_index.models import OWNER_IDS_SQL, EntryKind
from ringfolk.search_index.services import index_item
from ringfolk.search_index.tokenizer import tokenize_query
from ringfolk.threads.models import Thread
from tests.numbers.factories import PhoneNumberFactory
from tests.threads.factories import ThreadFactory

NEWEST_AT = datetime(2027, 1, 1, tzinfo=UTC)
ENTRY_COUNT = 300
PAGE_SIZE = 20
WORD_SHARES = {"frequent": 0.9, "common": 0.3, "rare": 0.03}
QUERIES = ["frequent", "common", "rare", "recent", "former", "absent", "frequent common", "comm rare"]


class Entry(NamedTuple):
    id: UUID
    thread: Thread
    words: list[str]
    occurred_at: datetime


@pytest.fixture
def entries(workspace, thread):
    """Three years of entries, newest first."""
    other_threads = [ThreadFactory(number=PhoneNumberFactory(workspace=workspace)), ThreadFactory()]
    generator = random.Random(1)
    entries = []
    for index in range(ENTRY_COUNT):
        words = [word for word, share in WORD_SHARES.items() if generator.random() < share]
        # The sample overestimates "recent", which becomes rare, and misses "former".
        words.append("recent" if index < 15 or index % 20 == 0 else "former")
        entry_thread = generator.choice([thread, thread, *other_threads])
        entries.append(Entry(uuid4(), entry_thread, words, NEWEST_AT - timedelta(hours=89 * index)))
    for entry in entries:
        index_item(
            kind=EntryKind.MESSAGE,
            object_id=entry.id,
            thread=entry.thread,
            text=" ".join(entry.words),
            occurred_at=entry.occurred_at,
        )
    return entries


def list_all_matches(scope, query):
    matches = []
    while page := find_items(scope, tokenize_query(query), len(matches), PAGE_SIZE):
        matches += page
        if len(page) < PAGE_SIZE:
            break
    return [match.object_id for match in matches]


def has_prefixes(entry, query):
    return all(any(word.startswith(prefix) for word in entry.words) for prefix in query.split())


@pytest.mark.parametrize("user_fixture", ["admin", "member"])
@pytest.mark.parametrize("days", [(None, None), (date(2025, 6, 1), date(2026, 5, 31))])
@pytest.mark.parametrize(
    "constants",
    [
        {"TERM_COST_IN_ENTRIES": 10**9},
        {"TERM_COST_IN_ENTRIES": 100},
        {"TERM_COST_IN_ENTRIES": 0, "DOMINANT_SCOPE_SHARE": 0},
        {"TERM_COST_IN_ENTRIES": 0, "DOMINANT_SCOPE_SHARE": 2, "MAX_CANDIDATE_COUNT": 0},
    ],
    ids=["scan", "scan, then index", "fewest index keys", "most index keys"],
)
def test_pages_hold_every_visible_match_newest_first(
    request, monkeypatch, workspace, thread, entries, user_fixture, days, constants
):
    for name, value in {"SAMPLE_SIZE": 10, **constants}.items():
        monkeypatch.setattr(planning, name, value)
    user, (first_day, last_day) = request.getfixturevalue(user_fixture), days
    visible_entries = [
        entry
        for entry in entries
        if (entry.thread.workspace == workspace if user.is_admin else entry.thread == thread)
        and (
            first_day is None
            or first_day <= entry.occurred_at.astimezone(ZoneInfo(workspace.timezone)).date() <= last_day
        )
    ]

    ids_by_query = {query: list_all_matches(build_scope(user, *days), query) for query in QUERIES}

    assert ids_by_query == {
        query: [entry.id for entry in visible_entries if has_prefixes(entry, query)] for query in QUERIES
    }


@pytest.mark.parametrize("term_cost", [10**9, 0], ids=["scan", "index"])
def test_count_includes_every_visible_match(monkeypatch, member, thread, entries, term_cost):
    monkeypatch.setattr(planning, "SAMPLE_SIZE", 10)
    monkeypatch.setattr(planning, "TERM_COST_IN_ENTRIES", term_cost)

    match_count = count_items(build_scope(member, None, None), tokenize_query("common"))

    assert match_count == sum(entry.thread == thread and "common" in entry.words for entry in entries)


def test_page_past_the_matches_of_a_small_scope_does_not_read_the_gin_index(monkeypatch, admin, entries):
    monkeypatch.setattr(planning, "SAMPLE_SIZE", 10)
    scope, terms = build_scope(admin, None, None), tokenize_query("f")

    with CaptureQueriesContext(connection) as queries:
        find_items(scope, terms, ENTRY_COUNT, PAGE_SIZE)
        count_items(scope, terms)

    assert [query["sql"] for query in queries if OWNER_IDS_SQL in query["sql"]] == []
