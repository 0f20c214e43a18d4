"""Merges a thread's messages, calls, notes and transfers into one keyset-paginated sequence."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from ringfolk.calls.models import Call
from ringfolk.calls.selectors import load_call_details
from ringfolk.core.errors import NotFoundError
from ringfolk.core.pagination import build_cursor_error, decode_cursor, encode_cursor
from ringfolk.messaging.models import Message
from ringfolk.notes.models import Note
from ringfolk.threads.models import Thread, Transfer

PAGE_SIZE = 30
OLDER = "older"
NEWER = "newer"

Item = Message | Call | Note | Transfer
SortKey = tuple[datetime, UUID]

TIME_COLUMN_BY_MODEL: dict[type[Item], str] = {
    Message: "created_at",
    Call: "started_at",
    Note: "created_at",
    Transfer: "created_at",
}


@dataclass(frozen=True)
class TimelinePage:
    # Newest first.
    results: list[Item]
    # The cursors toward older and toward newer items.
    next: str | None
    previous: str | None


def get_timeline_page(thread: Thread, cursor: str | None) -> TimelinePage:
    """Return the newest page, or the page that a `next` or `previous` cursor names."""
    direction, start_key = _parse_cursor(cursor) if cursor else (OLDER, None)
    items, has_more = _list_items(thread, direction, start_key, PAGE_SIZE)
    if direction == OLDER:
        return _build_page(thread, items, has_older=has_more, has_newer=start_key is not None)
    return _build_page(thread, items[::-1], has_older=True, has_newer=has_more)


def get_timeline_page_around(thread: Thread, item_id: UUID) -> TimelinePage:
    tables = (model.objects.filter(thread=thread, id=item_id) for model in TIME_COLUMN_BY_MODEL)
    matches: Iterator[Item] = (item for rows in tables for item in rows)
    item = next(matches, None)
    if item is None:
        raise NotFoundError("item_not_found", f"Thread {thread.id} has no item with id {item_id}.")
    older_items, has_older = _list_items(thread, OLDER, _get_sort_key(item), PAGE_SIZE // 2)
    newer_items, has_newer = _list_items(thread, NEWER, _get_sort_key(item), PAGE_SIZE // 2)
    return _build_page(
        thread, [*newer_items[::-1], item, *older_items], has_older=has_older, has_newer=has_newer
    )


def list_call_notes(call: Call) -> list[Note]:
    return list(Note.objects.filter(thread_id=call.thread_id, call_id=call.id).order_by("created_at", "id"))


def find_latest_item(thread: Thread) -> Item | None:
    items, _ = _list_items(thread, OLDER, None, 1)
    return items[0] if items else None


def _list_items(
    thread: Thread, direction: str, start_key: SortKey | None, limit: int
) -> tuple[list[Item], bool]:
    """Return up to `limit` items after `start_key`, nearest first, and whether more follow."""
    items: list[Item] = []
    for model in TIME_COLUMN_BY_MODEL:
        # Once the page is full, a row beyond its end need not be loaded.
        end_key = _get_sort_key(items[limit]) if len(items) > limit else None
        items += _fetch_range(model, thread, direction, start_key, end_key, limit + 1)
        items.sort(key=_get_sort_key, reverse=direction == OLDER)
    return items[:limit], len(items) > limit


def _fetch_range(
    model: type[Item],
    thread: Thread,
    direction: str,
    start_key: SortKey | None,
    end_key: SortKey | None,
    limit: int,
) -> list[Item]:
    """Return the rows between the exclusive keys. Compiling a QuerySet would cost more than the query."""
    time_column = TIME_COLUMN_BY_MODEL[model]
    order, start_operator, end_operator = ("DESC", "<", ">") if direction == OLDER else ("ASC", ">", "<")
    conditions = ["thread_id = %s"]
    parameters: list[object] = [thread.id]
    for key, operator in [(start_key, start_operator), (end_key, end_operator)]:
        if key is not None:
            conditions.append(f"({time_column}, id) {operator} (%s, %s)")
            parameters += key
    statement = f"""
        SELECT * FROM {model._meta.db_table} WHERE {" AND ".join(conditions)}
        ORDER BY {time_column} {order}, id {order} LIMIT %s
    """
    return list(model.objects.raw(statement, [*parameters, limit]))


def get_item_time(item: Item) -> datetime:
    return item.started_at if isinstance(item, Call) else item.created_at


def _get_sort_key(item: Item) -> SortKey:
    return get_item_time(item), item.id


def _build_page(thread: Thread, items: list[Item], *, has_older: bool, has_newer: bool) -> TimelinePage:
    calls = [item for item in items if isinstance(item, Call)]
    for call in calls:
        call.number = thread.number
    load_call_details(calls)
    return TimelinePage(
        results=items,
        next=encode_cursor([OLDER, *_get_sort_key(items[-1])]) if items and has_older else None,
        previous=encode_cursor([NEWER, *_get_sort_key(items[0])]) if items and has_newer else None,
    )


def _parse_cursor(cursor: str) -> tuple[str, SortKey]:
    try:
        direction, created_at, item_id = map(str, decode_cursor(cursor))
        sort_key = (datetime.fromisoformat(created_at).astimezone(UTC), UUID(item_id))
    except (ValueError, OverflowError) as error:
        raise build_cursor_error() from error
    if direction not in {OLDER, NEWER}:
        raise build_cursor_error()
    return direction, sort_key
