"""Reads a page of matching index entries.

PostgreSQL cannot estimate how frequent a prefix is, and either wrong plan is slow: a scan in time
order for a rare word, or the GIN index for a frequent one. So a sample of the newest entries
measures each term's frequency, and the SQL of each strategy leaves the planner no other choice.
"""

from dataclasses import dataclass
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from django.db import connection

from ringfolk.search_index.tokenizer import QueryTerm, format_tsquery

SAMPLE_SIZE = 1000
# A scan in time order stops after this many entries.
MAX_SCANNED_ENTRIES = 40_000
# A scan starts only if the sample predicts this multiple of the matches that it needs.
SCAN_MARGIN = 2
# Reading a more frequent term from the GIN index costs more than testing it on the candidates.
MAX_INDEXED_TERM_SHARE = 0.02

ENTRY_COLUMNS = "id, kind, object_id, thread_id, number_id, occurred_at, text"
NEWEST_FIRST = "ORDER BY occurred_at DESC, id DESC"
SAMPLE_SQL = f"""
    SELECT count(*), {{counts}}
    FROM (
        SELECT tokens FROM search_index_searchentry WHERE {{scope}} {NEWEST_FIRST} LIMIT %(sample_size)s
    ) AS sample
"""
SCAN_SQL = f"""
    SELECT {ENTRY_COLUMNS}
    FROM (
        SELECT * FROM search_index_searchentry WHERE {{scope}} {NEWEST_FIRST} LIMIT %(scan_limit)s
    ) AS newest
    WHERE tokens @@ %(query)s::tsquery
    {NEWEST_FIRST} LIMIT %(limit)s OFFSET %(offset)s
"""
# ts_match_vq is the function behind @@. Written as a function, it cannot use the index.
GIN_SQL = f"""
    WITH candidate AS MATERIALIZED (
        SELECT {ENTRY_COLUMNS} FROM search_index_searchentry
        WHERE {{scope}} AND tokens @@ %(indexed_query)s::tsquery AND ts_match_vq(tokens, %(query)s::tsquery)
    )
    SELECT * FROM candidate {NEWEST_FIRST} LIMIT %(limit)s OFFSET %(offset)s
"""
CONTACTS_SQL = """
    SELECT object_id FROM search_index_searchentry
    WHERE workspace_id = %(workspace_id)s AND kind = 'contact' AND tokens @@ %(query)s::tsquery
    ORDER BY text, id LIMIT %(limit)s OFFSET %(offset)s
"""
ADD_FACTS_SQL = """
    SELECT
        entry.kind, entry.object_id, entry.thread_id, entry.number_id, entry.occurred_at, entry.text,
        thread.counterpart_e164s,
        coalesce(message.direction, call.direction),
        coalesce(message.sender_user_id, note.author_id, call.answered_by_id, call.placed_by_id),
        coalesce(round(media.duration_ms / 1000.0)::integer, call.duration_sec)
    FROM ({entries}) AS entry
    JOIN threads_thread AS thread ON thread.id = entry.thread_id
    LEFT JOIN messaging_message AS message ON message.id = entry.object_id
    LEFT JOIN notes_note AS note ON note.id = entry.object_id
    LEFT JOIN calls_call AS call ON call.id = entry.object_id
    LEFT JOIN calls_recording AS voicemail ON voicemail.call_id = call.id AND voicemail.kind = entry.kind
    LEFT JOIN media_media AS media ON media.key = voicemail.media_id
    ORDER BY entry.occurred_at DESC, entry.id DESC
"""


@dataclass(frozen=True)
class ItemScope:
    workspace_id: UUID
    # None for every number of the workspace.
    number_ids: list[UUID] | None
    start: datetime | None
    end: datetime | None

    def format_condition(self) -> str:
        """Return SQL whose parameters are this object's fields."""
        has_one_number = len(self.number_ids or []) == 1
        conditions = {
            "workspace_id = %(workspace_id)s AND kind <> 'contact'": True,
            "number_id = ANY(%(number_ids)s::uuid[])": self.number_ids is not None and not has_one_number,
            # Only with an equality can the index of a number return its entries in time order.
            "number_id = (%(number_ids)s::uuid[])[1]": has_one_number,
            "occurred_at >= %(start)s": self.start is not None,
            "occurred_at < %(end)s": self.end is not None,
        }
        return " AND ".join(condition for condition, is_applied in conditions.items() if is_applied)


class ItemMatch(NamedTuple):
    kind: str
    object_id: UUID
    thread_id: UUID
    number_id: UUID
    occurred_at: datetime
    text: str
    addresses: list[str]
    direction: str | None
    user_id: UUID | None
    duration_sec: int | None


def find_items(scope: ItemScope, terms: list[QueryTerm], offset: int, limit: int) -> list[ItemMatch]:
    """Return matching entries other than contacts, newest first."""
    sample_size, match_count, *term_counts = _count_in_sample(scope, terms)
    parameters = {
        "query": format_tsquery(terms),
        "scan_limit": MAX_SCANNED_ENTRIES,
        "offset": offset,
        "limit": limit,
    }
    if sample_size < SAMPLE_SIZE:
        return _fetch_matches(SCAN_SQL, scope, parameters)
    if match_count / SAMPLE_SIZE * MAX_SCANNED_ENTRIES >= SCAN_MARGIN * (offset + limit):
        matches = _fetch_matches(SCAN_SQL, scope, parameters)
        if len(matches) == limit:
            return matches
    max_term_count = max(min(term_counts), SAMPLE_SIZE * MAX_INDEXED_TERM_SHARE)
    indexed_terms = [term for term, count in zip(terms, term_counts, strict=True) if count <= max_term_count]
    return _fetch_matches(GIN_SQL, scope, {**parameters, "indexed_query": format_tsquery(indexed_terms)})


def find_contact_ids(workspace_id: UUID, terms: list[QueryTerm], offset: int, limit: int) -> list[UUID]:
    parameters = {
        "workspace_id": workspace_id,
        "query": format_tsquery(terms),
        "offset": offset,
        "limit": limit,
    }
    return [contact_id for (contact_id,) in _fetch_rows(CONTACTS_SQL, parameters)]


def count_items(scope: ItemScope, terms: list[QueryTerm]) -> int:
    statement = f"""
        SELECT count(*) FROM search_index_searchentry
        WHERE {scope.format_condition()} AND tokens @@ %(query)s::tsquery
    """
    return int(_fetch_rows(statement, {**vars(scope), "query": format_tsquery(terms)})[0][0])


def _count_in_sample(scope: ItemScope, terms: list[QueryTerm]) -> tuple[int, ...]:
    """Return the size of the sample, its matches of the whole query, and its matches of each term."""
    queries = [format_tsquery(terms), *(format_tsquery([term]) for term in terms)]
    queries_by_name = {f"query_{index}": query for index, query in enumerate(queries)}
    counts = ", ".join(f"count(*) FILTER (WHERE tokens @@ %({name})s::tsquery)" for name in queries_by_name)
    statement = SAMPLE_SQL.format(counts=counts, scope=scope.format_condition())
    return _fetch_rows(statement, {**vars(scope), **queries_by_name, "sample_size": SAMPLE_SIZE})[0]


def _fetch_matches(entries_sql: str, scope: ItemScope, parameters: dict[str, Any]) -> list[ItemMatch]:
    statement = ADD_FACTS_SQL.format(entries=entries_sql.format(scope=scope.format_condition()))
    return [ItemMatch(*row) for row in _fetch_rows(statement, {**vars(scope), **parameters})]


def _fetch_rows(statement: str, parameters: dict[str, Any]) -> list[tuple[Any, ...]]:
    with connection.cursor() as cursor:
        cursor.execute(statement, parameters)
        return list(cursor.fetchall())
