"""Turns index entries into results, with a constant number of queries."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from django.db.models.functions import Coalesce

from ringfolk.accounts.models import User
from ringfolk.accounts.selectors import get_workspace
from ringfolk.calls.choices import RecordingKind
from ringfolk.calls.models import Recording
from ringfolk.contacts.models import Contact
from ringfolk.core.phone_numbers import format_phone_number
from ringfolk.messaging.models import Message
from ringfolk.notes.models import Note
from ringfolk.search.highlighting import Segment, build_excerpt
from ringfolk.search_index.models import EntryKind, SearchEntry
from ringfolk.search_index.tokenizer import QueryTerm
from ringfolk.threads.counterparts import Counterpart, load_counterparts
from ringfolk.threads.models import Thread
from ringfolk.threads.selectors import filter_visible_threads

CALL_KINDS = (EntryKind.TRANSCRIPT, EntryKind.VOICEMAIL, EntryKind.SUMMARY)


class ItemFacts(NamedTuple):
    direction: str | None = None
    user_id: UUID | None = None
    duration_sec: int | None = None


@dataclass(frozen=True)
class SearchResult:
    type: str
    id: UUID
    thread_id: UUID | None
    number_id: UUID | None
    counterparts: list[Counterpart]
    excerpt: list[Segment]
    occurred_at: datetime
    facts: ItemFacts
    contact_name: list[Segment] | None = None


def build_results(user: User, entries: Sequence[SearchEntry], terms: list[QueryTerm]) -> list[SearchResult]:
    results = [*_build_contact_results(user, entries, terms), *_build_item_results(user, entries, terms)]
    results_by_key = {(result.type, result.id): result for result in results}
    # A source row can have been deleted since its entry was read.
    keys = ((entry.kind, entry.object_id) for entry in entries)
    return [results_by_key[key] for key in keys if key in results_by_key]


def _build_item_results(
    user: User, entries: Sequence[SearchEntry], terms: list[QueryTerm]
) -> list[SearchResult]:
    workspace = get_workspace(user)
    threads = Thread.objects.filter(id__in={entry.thread_id for entry in entries if entry.thread_id})
    addresses_by_thread_id = dict(threads.values_list("id", "counterpart_e164s"))
    counterparts = load_counterparts(
        workspace.id, (address for addresses in addresses_by_thread_id.values() for address in addresses)
    )
    facts_by_key = _load_item_facts(entries)
    results = []
    for entry in entries:
        if entry.thread_id is None or entry.thread_id not in addresses_by_thread_id:
            continue
        addresses = addresses_by_thread_id[entry.thread_id]
        text = entry.text
        if entry.kind == EntryKind.THREAD:
            text = ", ".join(format_phone_number(address, workspace.country) for address in addresses)
        results.append(
            SearchResult(
                type=entry.kind,
                id=entry.object_id,
                thread_id=entry.thread_id,
                number_id=entry.number_id,
                counterparts=[counterparts[address] for address in addresses],
                excerpt=build_excerpt(text, terms),
                occurred_at=entry.occurred_at,
                facts=facts_by_key.get((entry.kind, entry.object_id), ItemFacts()),
            )
        )
    return results


def _load_item_facts(entries: Sequence[SearchEntry]) -> dict[tuple[str, UUID], ItemFacts]:
    facts: dict[tuple[str, UUID], ItemFacts] = {}
    messages = Message.objects.filter(id__in=_select_object_ids(entries, EntryKind.MESSAGE))
    for message_id, direction, sender_id in messages.values_list("id", "direction", "sender_user_id"):
        facts[EntryKind.MESSAGE, message_id] = ItemFacts(direction, sender_id)
    notes = Note.objects.filter(id__in=_select_object_ids(entries, EntryKind.NOTE))
    for note_id, author_id in notes.values_list("id", "author_id"):
        facts[EntryKind.NOTE, note_id] = ItemFacts(user_id=author_id)
    recordings = Recording.objects.filter(call_id__in=_select_object_ids(entries, *CALL_KINDS)).values_list(
        "kind",
        "media__duration_ms",
        "call_id",
        "call__direction",
        "call__duration_sec",
        Coalesce("call__answered_by_id", "call__placed_by_id"),
    )
    for kind, media_duration_ms, call_id, direction, call_duration_sec, user_id in recordings:
        if kind == RecordingKind.VOICEMAIL:
            facts[EntryKind.VOICEMAIL, call_id] = ItemFacts(
                direction, None, round((media_duration_ms or 0) / 1000)
            )
        else:
            call_facts = ItemFacts(direction, user_id, call_duration_sec)
            facts[EntryKind.TRANSCRIPT, call_id] = facts[EntryKind.SUMMARY, call_id] = call_facts
    return facts


def _build_contact_results(
    user: User, entries: Sequence[SearchEntry], terms: list[QueryTerm]
) -> list[SearchResult]:
    contacts = list(Contact.objects.filter(id__in=_select_object_ids(entries, EntryKind.CONTACT)))
    if not contacts:
        return []
    e164s = [e164 for contact in contacts for e164 in contact.e164s]
    threads = filter_visible_threads(user).filter(counterpart_e164s__overlap=e164s)
    latest_threads = sorted(threads, key=lambda thread: thread.last_activity_at, reverse=True)
    results = []
    for contact in contacts:
        own_threads = (
            thread for thread in latest_threads if set(thread.counterpart_e164s) <= set(contact.e164s)
        )
        thread = next(own_threads, None)
        numbers = [format_phone_number(e164, get_workspace(user).country) for e164 in contact.e164s]
        results.append(
            SearchResult(
                type=EntryKind.CONTACT,
                id=contact.id,
                thread_id=thread.id if thread else None,
                number_id=thread.number_id if thread else None,
                counterparts=[],
                excerpt=build_excerpt(" · ".join(filter(None, [contact.company, *numbers])), terms),
                occurred_at=contact.updated_at,
                facts=ItemFacts(),
                contact_name=build_excerpt(contact.name, terms),
            )
        )
    return results


def _select_object_ids(entries: Sequence[SearchEntry], *kinds: EntryKind) -> list[UUID]:
    return [entry.object_id for entry in entries if entry.kind in kinds]
