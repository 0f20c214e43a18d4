"""Reads a page of matching index entries. The SQL of each strategy leaves the planner no other choice."""

from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from django.db import connection

from ringfolk.contacts.models import Contact
from ringfolk.search import planning
from ringfolk.search.scope import Scope
from ringfolk.search_index.models import OWNER_IDS_SQL, WEEK_SQL
from ringfolk.search_index.tokenizer import QueryTerm, format_tsquery

ENTRY_COLUMNS = "id, kind, object_id, thread_id, number_id, occurred_at, text"
NEWEST_FIRST = "ORDER BY occurred_at DESC, id DESC"
SAMPLE_SQL = f"""
    SELECT
        count(*),
        max(id) - min(id) + 1,
        max(occurred_at),
        min(occurred_at),
        greatest(%(start)s::timestamptz, (
            SELECT min(occurred_at) FROM search_index_searchentry
            WHERE workspace_id = %(workspace_id)s AND kind <> 'contact'
        )),
        {{counts}}
    FROM (
        SELECT id, occurred_at, tokens FROM search_index_searchentry
        WHERE {{condition}} {NEWEST_FIRST} LIMIT %(sample_size)s
    ) AS sample
"""
SCAN_SQL = f"""
    SELECT {ENTRY_COLUMNS}
    FROM (
        SELECT {ENTRY_COLUMNS}, tokens FROM search_index_searchentry
        WHERE {{condition}} {NEWEST_FIRST} LIMIT %(scan_limit)s
    ) AS newest
    WHERE tokens @@ %(query)s::tsquery
    {NEWEST_FIRST} LIMIT %(limit)s OFFSET %(offset)s
"""
# ts_match_vq is the function behind @@. Written as a function, it cannot use the index.
GIN_SQL = f"""
    SELECT {ENTRY_COLUMNS} FROM search_index_searchentry AS candidate
    WHERE {{condition}} AND tokens @@ %(indexed_query)s::tsquery AND ts_match_vq(tokens, %(query)s::tsquery)
    {NEWEST_FIRST} LIMIT %(limit)s OFFSET %(offset)s
"""
SCAN_COUNT_SQL = """
    SELECT count(*) FILTER (WHERE tokens @@ %(query)s::tsquery)
    FROM search_index_searchentry WHERE {condition}
"""
GIN_COUNT_SQL = """
    SELECT count(*) FROM search_index_searchentry WHERE {condition} AND tokens @@ %(query)s::tsquery
"""
SCOPE_SIZE_SQL = """
    SELECT count(*) FROM (SELECT FROM search_index_searchentry WHERE {condition} LIMIT %(limit)s) AS entry
"""
# Each entry reads only the table of its kind. Five joins would take longer to plan than this takes to run.
ADD_FACTS_SQL = """
    SELECT
        kind, object_id, thread_id, number_id, occurred_at, text,
        (SELECT counterpart_e164s FROM threads_thread WHERE id = entry.thread_id),
        source.*
    FROM ({entries}) AS entry
    LEFT JOIN LATERAL (
        SELECT direction, sender_user_id, NULL::integer FROM messaging_message
        WHERE entry.kind = 'message' AND id = entry.object_id
        UNION ALL
        SELECT NULL, author_id, NULL FROM notes_note WHERE entry.kind = 'note' AND id = entry.object_id
        UNION ALL
        SELECT direction, coalesce(answered_by_id, placed_by_id), coalesce((
            SELECT round(duration_ms / 1000.0)::integer FROM media_media
            WHERE entry.kind = 'voicemail' AND key = (
                SELECT media_id FROM calls_recording WHERE call_id = entry.object_id AND kind = 'voicemail'
            )
        ), duration_sec)
        FROM calls_call WHERE entry.kind IN ('transcript', 'voicemail', 'summary') AND id = entry.object_id
        LIMIT 1
    ) AS source ON true
    ORDER BY occurred_at DESC, id DESC
"""
CONTACTS_SQL = """
    SELECT contact.id, name, company, e164s, updated_at
    FROM (
        SELECT id, object_id, text FROM search_index_searchentry
        WHERE workspace_id = %(workspace_id)s AND kind = 'contact' AND tokens @@ %(query)s::tsquery
        ORDER BY text, id LIMIT %(limit)s OFFSET %(offset)s
    ) AS entry
    JOIN contacts_contact AS contact ON contact.id = entry.object_id
    ORDER BY entry.text, entry.id
"""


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


def find_items(scope: Scope, terms: list[QueryTerm], offset: int, limit: int) -> list[ItemMatch]:
    """Return matching entries other than contacts, newest first."""
    page = {**_build_parameters(scope), "query": format_tsquery(terms), "offset": offset, "limit": limit}
    scan_sql = SCAN_SQL.format(condition=_format_scan_condition(scope))
    sample = _take_sample(scope, terms)
    if sample is None:
        return _fetch_matches(scan_sql, {**page, "scan_limit": None})
    if scan_limit := planning.choose_scan_limit(sample, offset + limit):
        matches = _fetch_matches(scan_sql, {**page, "scan_limit": scan_limit})
        if len(matches) == limit:
            return matches
    if _is_full_scan_faster(scope, sample):
        return _fetch_matches(scan_sql, {**page, "scan_limit": None})
    indexed_query = format_tsquery(planning.choose_indexed_terms(sample, offset + limit))
    for weeks in planning.iterate_week_ranges(
        sample, offset + limit, has_dates=bool(scope.start or scope.end)
    ):
        condition = _format_gin_condition(
            scope, index_owner=not sample.is_scope_dominant, index_weeks=bool(weeks)
        )
        gin_sql = GIN_SQL.format(condition=condition)
        matches = _fetch_matches(
            gin_sql, {**page, "indexed_query": indexed_query, "weeks": list(weeks or [])}
        )
        if len(matches) == limit:
            break
    return matches


def find_contacts(scope: Scope, terms: list[QueryTerm], offset: int, limit: int) -> list[Contact]:
    page = {**_build_parameters(scope), "query": format_tsquery(terms), "offset": offset, "limit": limit}
    return list(Contact.objects.raw(CONTACTS_SQL, page))


def count_items(scope: Scope, terms: list[QueryTerm]) -> int:
    sample = _take_sample(scope, terms)
    if sample is None or _is_full_scan_faster(scope, sample):
        statement = SCAN_COUNT_SQL.format(condition=_format_scan_condition(scope))
    else:
        condition = _format_gin_condition(scope, index_owner=True, index_weeks=False)
        statement = GIN_COUNT_SQL.format(condition=condition)
    return int(_fetch_rows(statement, {**_build_parameters(scope), "query": format_tsquery(terms)})[0][0])


def _is_full_scan_faster(scope: Scope, sample: planning.Sample) -> bool:
    """The GIN index reads a prefix's matches in all workspaces, which can take longer than a small scope."""
    limit = sample.gin_cost_in_entries
    if limit <= planning.SAMPLE_SIZE:
        return False
    statement = SCOPE_SIZE_SQL.format(condition=_format_scan_condition(scope))
    return int(_fetch_rows(statement, {**_build_parameters(scope), "limit": limit})[0][0]) < limit


def _take_sample(scope: Scope, terms: list[QueryTerm]) -> planning.Sample | None:
    """Return None if the whole scope is smaller than a sample."""
    queries = [format_tsquery(terms), *(format_tsquery([term]) for term in terms)]
    queries_by_name = {f"query_{index}": query for index, query in enumerate(queries)}
    counts = ", ".join(f"count(*) FILTER (WHERE tokens @@ %({name})s::tsquery)" for name in queries_by_name)
    statement = SAMPLE_SQL.format(counts=counts, condition=_format_scan_condition(scope))
    parameters = {**_build_parameters(scope), **queries_by_name, "sample_size": planning.SAMPLE_SIZE}
    size, id_span, newest_at, oldest_at, history_start, match_count, *term_counts = _fetch_rows(
        statement, parameters
    )[0]
    if size < planning.SAMPLE_SIZE:
        return None
    term_shares = {term: count / size for term, count in zip(terms, term_counts, strict=True)}
    return planning.Sample(
        match_count / size, term_shares, newest_at, oldest_at, history_start, size / id_span
    )


def _format_scan_condition(scope: Scope) -> str:
    """Restrict the entries to `scope` in the form that the time indexes support."""
    conditions = ["workspace_id = %(workspace_id)s"]
    if scope.number_ids is not None:
        # Only with an equality can the index of a number return its entries in time order.
        has_one_number = len(scope.number_ids) == 1
        value = "(%(number_ids)s::uuid[])[1]" if has_one_number else "ANY(%(number_ids)s::uuid[])"
        conditions.append(f"number_id = {value}")
    return _format_item_condition(scope, conditions)


def _format_gin_condition(scope: Scope, *, index_owner: bool, index_weeks: bool) -> str:
    """Restrict the entries to `scope` in the form that only the GIN index supports."""
    owner_ids = "ARRAY[%(workspace_id)s]" if scope.number_ids is None else "%(number_ids)s"
    # arrayoverlap is the function behind &&.
    owner_template = "{} && {}::uuid[]" if index_owner else "arrayoverlap({}, {}::uuid[])"
    conditions = [owner_template.format(OWNER_IDS_SQL, owner_ids)]
    if index_weeks:
        conditions.append(f"{WEEK_SQL} && %(weeks)s::integer[]")
    return _format_item_condition(scope, conditions)


def _format_item_condition(scope: Scope, conditions: list[str]) -> str:
    start_conditions = ["occurred_at >= %(start)s"] if scope.start else []
    end_conditions = ["occurred_at < %(end)s"] if scope.end else []
    return " AND ".join(["kind <> 'contact'", *conditions, *start_conditions, *end_conditions])


def _build_parameters(scope: Scope) -> dict[str, Any]:
    return {
        "workspace_id": scope.workspace.id,
        "number_ids": scope.number_ids,
        "start": scope.start,
        "end": scope.end,
    }


def _fetch_matches(entries_sql: str, parameters: dict[str, Any]) -> list[ItemMatch]:
    return [ItemMatch(*row) for row in _fetch_rows(ADD_FACTS_SQL.format(entries=entries_sql), parameters)]


def _fetch_rows(statement: str, parameters: dict[str, Any]) -> list[tuple[Any, ...]]:
    with connection.cursor() as cursor:
        cursor.execute(statement, parameters)
        return list(cursor.fetchall())
