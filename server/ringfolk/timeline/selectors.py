"""Merges a thread's messages, calls, notes and transfers into one keyset-paginated sequence."""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

from django.db.models import F, QuerySet

from ringfolk.calls.models import Call
from ringfolk.calls.selectors import load_call_details
from ringfolk.core.errors import NotFoundError
from ringfolk.core.pagination import build_cursor_error, build_keyset_filter, decode_cursor, encode_cursor
from ringfolk.messaging.models import Message
from ringfolk.notes.models import Note
from ringfolk.threads.models import Thread, Transfer

PAGE_SIZE = 30
OLDER = "older"
NEWER = "newer"
ORDERINGS = {OLDER: ("-created_at", "-id"), NEWER: ("created_at", "id")}

Item = Message | Call | Note | Transfer
SortKey = tuple[datetime, UUID]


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
    matches = (item for items in _filter_item_tables(thread) for item in items.filter(id=item_id))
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


def _filter_item_tables(thread: Thread) -> list[QuerySet[Any]]:
    return [
        Message.objects.filter(thread=thread),
        Call.objects.filter(thread=thread).alias(created_at=F("started_at")),
        Note.objects.filter(thread=thread),
        Transfer.objects.filter(thread=thread),
    ]


def _list_items(
    thread: Thread, direction: str, start_key: SortKey | None, limit: int
) -> tuple[list[Item], bool]:
    """Return up to `limit` items after `start_key`, nearest first, and whether more follow."""
    ordering = ORDERINGS[direction]
    items: list[Item] = []
    for table in _filter_item_tables(thread):
        rows = table if start_key is None else table.filter(build_keyset_filter(ordering, start_key))
        if len(items) > limit:
            # The page is full, so a row beyond its end need not be loaded.
            bound = "created_at__gte" if direction == OLDER else "created_at__lte"
            rows = rows.filter(**{bound: get_item_time(items[limit])})
        items += rows.order_by(*ordering)[: limit + 1]
        items.sort(key=_get_sort_key, reverse=direction == OLDER)
    return items[:limit], len(items) > limit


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
    if direction not in ORDERINGS:
        raise build_cursor_error()
    return direction, sort_key
