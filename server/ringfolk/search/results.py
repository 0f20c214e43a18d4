"""Turns matches into results, with a constant number of queries."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from ringfolk.accounts.models import User
from ringfolk.accounts.selectors import get_workspace
from ringfolk.contacts.models import Contact
from ringfolk.core.phone_numbers import format_phone_number
from ringfolk.search.highlighting import Segment, build_excerpt
from ringfolk.search.queries import ItemMatch
from ringfolk.search.selectors import Match
from ringfolk.search_index.models import EntryKind
from ringfolk.search_index.tokenizer import QueryTerm
from ringfolk.threads.counterparts import Counterpart, load_counterparts
from ringfolk.threads.selectors import filter_visible_threads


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


def build_results(user: User, matches: Sequence[Match], terms: list[QueryTerm]) -> list[SearchResult]:
    workspace = get_workspace(user)
    addresses = (address for match in matches if isinstance(match, ItemMatch) for address in match.addresses)
    counterparts = load_counterparts(workspace.id, addresses)
    contact_ids = [match for match in matches if isinstance(match, UUID)]
    contact_results = _build_contact_results(user, contact_ids, terms) if contact_ids else {}
    results = []
    for match in matches:
        if isinstance(match, ItemMatch):
            results.append(_build_item_result(match, counterparts, terms, workspace.country))
        # A contact can have been deleted since its entry was read.
        elif match in contact_results:
            results.append(contact_results[match])
    return results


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


def _build_contact_results(
    user: User, contact_ids: list[UUID], terms: list[QueryTerm]
) -> dict[UUID, SearchResult]:
    contacts = list(Contact.objects.filter(id__in=contact_ids))
    e164s = [e164 for contact in contacts for e164 in contact.e164s]
    threads = filter_visible_threads(user).filter(counterpart_e164s__overlap=e164s)
    # Sorted here: ORDER BY would make the planner walk the time index instead of using the GIN index.
    latest_threads = sorted(
        threads.values_list("last_activity_at", "id", "number_id", "counterpart_e164s"), reverse=True
    )
    results = {}
    for contact in contacts:
        own_threads = (
            (thread_id, number_id)
            for _, thread_id, number_id, addresses in latest_threads
            if len(addresses) == 1 and addresses[0] in contact.e164s
        )
        thread_id, number_id = next(own_threads, (None, None))
        numbers = [format_phone_number(e164, get_workspace(user).country) for e164 in contact.e164s]
        results[contact.id] = SearchResult(
            type=EntryKind.CONTACT,
            id=contact.id,
            thread_id=thread_id,
            number_id=number_id,
            excerpt=build_excerpt(" · ".join(filter(None, [contact.company, *numbers])), terms),
            occurred_at=contact.updated_at,
            contact_name=build_excerpt(contact.name, terms),
        )
    return results
