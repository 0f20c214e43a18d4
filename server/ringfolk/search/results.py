"""Turns matches into results, with a constant number of queries."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from ringfolk.contacts.models import Contact
from ringfolk.core.compiled_queries import CompiledQuery, OpaqueArray, Parameter
from ringfolk.core.phone_numbers import format_phone_number
from ringfolk.search.highlighting import Segment, build_excerpt
from ringfolk.search.queries import ItemMatch
from ringfolk.search.scope import Scope
from ringfolk.search.selectors import Match
from ringfolk.search_index.models import EntryKind
from ringfolk.search_index.tokenizer import QueryTerm
from ringfolk.threads.counterparts import Counterpart, load_counterparts
from ringfolk.threads.models import Thread

THREADS_BY_E164_QUERY = CompiledQuery(
    Thread.objects.filter(
        workspace_id=Parameter("workspace_id"), counterpart_e164s__overlap=OpaqueArray("e164s")
    ).values_list("last_activity_at", "id", "number_id", "counterpart_e164s")
)


class DirectThread(NamedTuple):
    """A thread with one counterpart."""

    id: UUID
    number_id: UUID
    e164: str


@dataclass(frozen=True)
class SearchResult:
    type: str
    id: UUID
    thread_id: UUID | None
    number_id: UUID | None
    excerpt: list[Segment]
    occurred_at: datetime
    counterparts: list[Counterpart] = field(default_factory=list)
    contact_name: list[Segment] | None = None
    direction: str | None = None
    user_id: UUID | None = None
    duration_sec: int | None = None


def build_results(scope: Scope, matches: Sequence[Match], terms: list[QueryTerm]) -> list[SearchResult]:
    country = scope.workspace.country
    addresses = (address for match in matches if isinstance(match, ItemMatch) for address in match.addresses)
    counterparts = load_counterparts(scope.workspace.id, addresses)
    threads = _list_direct_threads(scope, [match for match in matches if isinstance(match, Contact)])
    return [
        _build_item_result(match, counterparts, terms, country)
        if isinstance(match, ItemMatch)
        else _build_contact_result(match, threads, terms, country)
        for match in matches
    ]


def _build_item_result(
    match: ItemMatch, counterparts: dict[str, Counterpart], terms: list[QueryTerm], country: str
) -> SearchResult:
    text = match.text
    if match.kind == EntryKind.THREAD:
        text = ", ".join(format_phone_number(address, country) for address in match.addresses)
    return SearchResult(
        type=match.kind,
        id=match.object_id,
        thread_id=match.thread_id,
        number_id=match.number_id,
        excerpt=build_excerpt(text, terms),
        occurred_at=match.occurred_at,
        counterparts=[counterparts[address] for address in match.addresses],
        direction=match.direction,
        user_id=match.user_id,
        duration_sec=match.duration_sec,
    )


def _build_contact_result(
    contact: Contact, threads: list[DirectThread], terms: list[QueryTerm], country: str
) -> SearchResult:
    thread = next((thread for thread in threads if thread.e164 in contact.e164s), None)
    numbers = [format_phone_number(e164, country) for e164 in contact.e164s]
    return SearchResult(
        type=EntryKind.CONTACT,
        id=contact.id,
        thread_id=thread.id if thread else None,
        number_id=thread.number_id if thread else None,
        excerpt=build_excerpt(" · ".join(filter(None, [contact.company, *numbers])), terms),
        occurred_at=contact.updated_at,
        contact_name=build_excerpt(contact.name, terms),
    )


def _list_direct_threads(scope: Scope, contacts: list[Contact]) -> list[DirectThread]:
    """Return the visible one-to-one threads with `contacts`, the most recently active first."""
    e164s = [e164 for contact in contacts for e164 in contact.e164s]
    rows = THREADS_BY_E164_QUERY.fetch_rows(workspace_id=scope.workspace.id, e164s=e164s) if e164s else []
    # Sorted here: ORDER BY would make the planner walk the time index instead of using the GIN index.
    return [
        DirectThread(thread_id, number_id, addresses[0])
        for _, thread_id, number_id, addresses in sorted(rows, reverse=True)
        if len(addresses) == 1 and scope.includes_number(number_id)
    ]
