from collections.abc import Collection, Iterable, Mapping, Sequence
from datetime import datetime
from enum import Enum, auto
from uuid import UUID

from django.db import IntegrityError, transaction
from django.db.models import F

from ringfolk.accounts.models import User
from ringfolk.accounts.selectors import get_workspace
from ringfolk.contacts.selectors import ContactLabel
from ringfolk.core.errors import InvalidInputError
from ringfolk.core.phone_numbers import normalize_inbound_address, parse_dial_target
from ringfolk.events.publisher import publish_event
from ringfolk.numbers.models import PhoneNumber
from ringfolk.numbers.selectors import get_number_audience_ids, get_visible_number, require_active_number
from ringfolk.search_index.models import EntryKind
from ringfolk.search_index.services import index_item
from ringfolk.threads.counterparts import (
    MAX_RECIPIENTS,
    ThreadDetails,
    build_counterpart_key,
    get_thread_details,
)
from ringfolk.threads.events import THREAD_UPDATED
from ringfolk.threads.models import Thread, ThreadState
from ringfolk.threads.selectors import filter_assigned_threads, find_thread, lock_thread
from ringfolk.threads.snippets import Snippet


class UnreadChange(Enum):
    KEEP = auto()
    # For every user with access to the number.
    MARK = auto()
    CLEAR = auto()


class ThreadChange:
    """Collects changes to a locked thread, then saves and publishes them once."""

    def __init__(
        self,
        locked_thread: Thread,
        *,
        contacts: Mapping[str, ContactLabel | None] | None = None,
        audience_ids: Sequence[UUID] | None = None,
    ) -> None:
        """`contacts` (by address) and `audience_ids` each save a query if the caller has loaded them."""
        if audience_ids is None:
            audience_ids = get_number_audience_ids(locked_thread.number)
        self.thread = locked_thread
        self.details: ThreadDetails = get_thread_details(locked_thread, contacts)
        self.audience_ids: list[UUID] = list(audience_ids)

    def add_activity(
        self,
        snippet: Snippet,
        occurred_at: datetime,
        *,
        reopen: bool = False,
        unread: UnreadChange = UnreadChange.KEEP,
    ) -> None:
        """Record a new item or a change to one. An older item never replaces a newer snippet."""
        thread = self.thread
        if thread.snippet is None or occurred_at >= thread.last_activity_at:
            thread.snippet, thread.last_activity_at = snippet.to_json(), occurred_at
        else:
            self.refresh_snippet(snippet)
        if reopen:
            thread.state = ThreadState.OPEN
        if unread is not UnreadChange.KEEP:
            thread.unread_by = self.audience_ids if unread is UnreadChange.MARK else []

    def refresh_snippet(self, snippet: Snippet) -> None:
        if is_latest_item(self.thread, snippet.item_id):
            self.thread.snippet = snippet.to_json()

    def save(self) -> None:
        self.thread.version += 1
        self.thread.save(
            update_fields=["assignee", "state", "last_activity_at", "unread_by", "snippet", "version"]
        )
        publish_event(THREAD_UPDATED, self.details, self.audience_ids)


def is_latest_item(thread: Thread, item_id: UUID) -> bool:
    return thread.snippet is not None and thread.snippet["item_id"] == str(item_id)


@transaction.atomic(savepoint=False)
def get_or_create_thread(
    number: PhoneNumber,
    addresses: Iterable[str],
    *,
    initial_state: ThreadState = ThreadState.OPEN,
    lock: bool = False,
) -> Thread:
    """Return the thread of `number` with the normalized `addresses`, which can be in any order.

    `lock` locks an existing thread. A new one is invisible to other transactions until the commit.
    """
    counterpart_addresses = sorted(set(addresses))
    if thread := find_thread(number, counterpart_addresses, lock=lock):
        return thread
    thread = Thread(
        workspace_id=number.workspace_id,
        number=number,
        counterpart_e164s=counterpart_addresses,
        counterpart_key=build_counterpart_key(counterpart_addresses),
        state=initial_state,
    )
    try:
        with transaction.atomic():
            thread.save(force_insert=True)
    except IntegrityError:
        if concurrent_thread := find_thread(number, counterpart_addresses, lock=lock):
            return concurrent_thread
        raise
    index_item(
        kind=EntryKind.THREAD,
        object_id=thread.id,
        thread=thread,
        text="\n".join(counterpart_addresses),
        occurred_at=thread.last_activity_at,
    )
    return thread


def create_withheld_thread(number: PhoneNumber) -> Thread:
    return Thread.objects.create(workspace_id=number.workspace_id, number=number, counterpart_e164s=[])


def open_thread(user: User, number_id: UUID, written_addresses: Sequence[str]) -> Thread:
    """Get or create a thread from addresses in any written format.

    Only a new thread needs valid phone numbers: an existing one can be with a short code.
    """
    number = get_visible_number(user, number_id)
    country = get_workspace(user).country
    addresses = {normalize_inbound_address(text, country) for text in written_addresses} - {number.e164}
    if existing_thread := find_thread(number, addresses):
        return existing_thread
    require_active_number(number)
    e164s = {parse_dial_target(text, country) for text in written_addresses} - {number.e164}
    if not e164s:
        raise _build_counterpart_error("own_number", f"must contain a number other than {number.e164}")
    if len(e164s) > MAX_RECIPIENTS:
        raise _build_counterpart_error(
            "too_many_recipients", f"has {len(e164s)} numbers; the limit is {MAX_RECIPIENTS}"
        )
    return get_or_create_thread(number, e164s)


@transaction.atomic(savepoint=False)
def record_activity(
    thread: Thread,
    snippet: Snippet,
    occurred_at: datetime,
    *,
    reopen: bool = False,
    unread: UnreadChange = UnreadChange.KEEP,
) -> None:
    """Lock the thread and record an item. Repeat the call, with the same time, when the item changes."""
    change = ThreadChange(lock_thread(thread.id))
    change.add_activity(snippet, occurred_at, reopen=reopen, unread=unread)
    change.save()


def refresh_snippet(locked_thread: Thread, snippet: Snippet) -> None:
    """Update the snippet if it describes the item that changed."""
    if is_latest_item(locked_thread, snippet.item_id):
        change = ThreadChange(locked_thread)
        change.refresh_snippet(snippet)
        change.save()


def unassign_threads(user_ids: Collection[UUID], number_ids: Collection[UUID]) -> None:
    """Unassign the users' threads. There can be thousands, so the caller publishes one access event."""
    filter_assigned_threads(user_ids, number_ids).update(assignee=None, version=F("version") + 1)


def _build_counterpart_error(code: str, problem: str) -> InvalidInputError:
    return InvalidInputError(code, f"counterpartE164s {problem}.", {"counterpartE164s": [code]})
