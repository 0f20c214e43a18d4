from dataclasses import dataclass
from datetime import date
from uuid import UUID

from ringfolk.accounts.models import User
from ringfolk.accounts.selectors import get_workspace
from ringfolk.core.dates import get_day_end, get_day_start
from ringfolk.numbers.selectors import get_visible_number_ids
from ringfolk.search.queries import ItemMatch, ItemScope, count_items, find_contact_ids, find_items
from ringfolk.search_index.tokenizer import QueryTerm

PAGE_SIZE = 50
# So that neither a contact is buried under messages, nor messages under hundreds of contacts.
LEADING_CONTACT_COUNT = 5

# An item, or the id of a contact.
Match = ItemMatch | UUID


@dataclass(frozen=True)
class SearchQuery:
    terms: list[QueryTerm]
    first_day: date | None
    last_day: date | None
    page: int


def find_matches(user: User, query: SearchQuery) -> tuple[list[Match], bool]:
    """Return a page of matches, and whether another page follows.

    The order is: the first few contacts, then the items newest first, then the other contacts.
    """
    if not query.terms:
        return [], False
    scope = _build_scope(user, query)
    start, limit = (query.page - 1) * PAGE_SIZE, PAGE_SIZE + 1
    leading_contact_ids = find_contact_ids(scope.workspace_id, query.terms, 0, LEADING_CONTACT_COUNT)
    matches: list[Match] = [*leading_contact_ids[start:]]
    item_offset = max(start - len(leading_contact_ids), 0)
    items = find_items(scope, query.terms, item_offset, limit - len(matches))
    matches += items
    if len(matches) < limit and len(leading_contact_ids) == LEADING_CONTACT_COUNT:
        is_past_items = item_offset > 0 and not items
        contact_offset = start - count_items(scope, query.terms) if is_past_items else LEADING_CONTACT_COUNT
        matches += find_contact_ids(scope.workspace_id, query.terms, contact_offset, limit - len(matches))
    return matches[:PAGE_SIZE], len(matches) > PAGE_SIZE


def _build_scope(user: User, query: SearchQuery) -> ItemScope:
    workspace = get_workspace(user)
    return ItemScope(
        workspace_id=workspace.id,
        number_ids=None if user.is_admin else get_visible_number_ids(user),
        start=get_day_start(query.first_day, workspace.timezone) if query.first_day else None,
        end=get_day_end(query.last_day, workspace.timezone) if query.last_day else None,
    )
