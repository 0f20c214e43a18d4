from ringfolk.contacts.models import Contact
from ringfolk.search.queries import ItemMatch, count_items, find_contacts, find_items
from ringfolk.search.scope import Scope
from ringfolk.search_index.tokenizer import QueryTerm

PAGE_SIZE = 50
# The first page then has both contacts and items, however many of either match.
LEADING_CONTACT_COUNT = 5

Match = ItemMatch | Contact


def find_matches(scope: Scope, terms: list[QueryTerm], page: int) -> tuple[list[Match], bool]:
    """Return a page of matches, and whether another page follows.

    The order is: the first few contacts, then the items newest first, then the other contacts.
    """
    if not terms:
        return [], False
    start, limit = (page - 1) * PAGE_SIZE, PAGE_SIZE + 1
    leading_contacts = find_contacts(scope, terms, 0, LEADING_CONTACT_COUNT)
    matches: list[Match] = [*leading_contacts[start:]]
    item_offset = max(start - len(leading_contacts), 0)
    items = find_items(scope, terms, item_offset, limit - len(matches))
    matches += items
    if len(matches) < limit and len(leading_contacts) == LEADING_CONTACT_COUNT:
        is_past_items = item_offset > 0 and not items
        contact_offset = start - count_items(scope, terms) if is_past_items else LEADING_CONTACT_COUNT
        matches += find_contacts(scope, terms, contact_offset, limit - len(matches))
    return matches[:PAGE_SIZE], len(matches) > PAGE_SIZE
