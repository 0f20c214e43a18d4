from dataclasses import dataclass
from datetime import date

from django.db.models import QuerySet

from ringfolk.accounts.models import User
from ringfolk.accounts.selectors import get_workspace
from ringfolk.core.dates import get_day_end, get_day_start
from ringfolk.numbers.selectors import get_visible_number_ids
from ringfolk.search_index.matching import build_match_condition
from ringfolk.search_index.models import IS_CONTACT, SearchEntry
from ringfolk.search_index.tokenizer import QueryTerm

PAGE_SIZE = 50
# So that neither a contact is buried under messages, nor messages under hundreds of contacts.
LEADING_CONTACT_COUNT = 5


@dataclass(frozen=True)
class SearchQuery:
    terms: list[QueryTerm]
    first_day: date | None
    last_day: date | None
    page: int


def find_entries(user: User, query: SearchQuery) -> tuple[list[SearchEntry], bool]:
    """Return a page of entries, and whether another page follows.

    The order is: the first few contacts, then the items newest first, then the other contacts.
    """
    if not query.terms:
        return [], False
    matches = SearchEntry.objects.filter(build_match_condition(query.terms), workspace=get_workspace(user))
    matches = matches.defer("tokens")
    contacts = matches.filter(IS_CONTACT).order_by("text", "id")
    items = _filter_visible_items(user, matches, query).order_by("-occurred_at", "-id")
    start, stop = (query.page - 1) * PAGE_SIZE, query.page * PAGE_SIZE + 1

    leading_contacts = list(contacts[:LEADING_CONTACT_COUNT])
    item_start, item_stop = max(start - len(leading_contacts), 0), stop - len(leading_contacts)
    page_items = list(items[item_start:item_stop])
    entries = [*leading_contacts[start:], *page_items]
    if len(entries) <= PAGE_SIZE and len(leading_contacts) == LEADING_CONTACT_COUNT:
        item_count = item_start + len(page_items) if page_items or item_start == 0 else items.count()
        entries += contacts[max(start - item_count, LEADING_CONTACT_COUNT) : stop - item_count]
    return entries[:PAGE_SIZE], len(entries) > PAGE_SIZE


def _filter_visible_items(
    user: User, matches: QuerySet[SearchEntry], query: SearchQuery
) -> QuerySet[SearchEntry]:
    """Contacts have no date and no number, so these filters apply to the other entries only."""
    items = matches.filter(~IS_CONTACT)
    timezone_name = get_workspace(user).timezone
    if not user.is_admin:
        items = items.filter(number_id__in=get_visible_number_ids(user))
    if query.first_day:
        items = items.filter(occurred_at__gte=get_day_start(query.first_day, timezone_name))
    if query.last_day:
        items = items.filter(occurred_at__lt=get_day_end(query.last_day, timezone_name))
    return items
