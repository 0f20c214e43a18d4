from django.db.models import BooleanField, Expression
from django.db.models.expressions import RawSQL

from ringfolk.search_index.tokenizer import QueryTerm, format_tsquery


def build_match_condition(terms: list[QueryTerm]) -> Expression:
    """Return a `SearchEntry` filter that requires every term. `terms` must not be empty."""
    # The cast bypasses PostgreSQL's text parser, which SearchQuery would apply to each token.
    return RawSQL("tokens @@ %s::tsquery", [format_tsquery(terms)], output_field=BooleanField())
