from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringfolk.accounts.permissions import get_user
from ringfolk.accounts.selectors import get_workspace
from ringfolk.core.dates import require_ordered_days
from ringfolk.core.serializers import parse_query
from ringfolk.search.results import build_results
from ringfolk.search.selectors import SearchQuery, find_matches
from ringfolk.search.serializers import MAX_PAGE, SearchPageSerializer, SearchQuerySerializer
from ringfolk.search_index.tokenizer import tokenize_query


class SearchView(APIView):
    @extend_schema(operation_id="search", parameters=[SearchQuerySerializer], responses=SearchPageSerializer)
    def get(self, request: Request) -> Response:
        """Match word prefixes, ignoring case and accents. Every word must match."""
        user, parameters = get_user(request), parse_query(SearchQuerySerializer, request)
        query = SearchQuery(
            terms=tokenize_query(parameters["q"], get_workspace(user).country),
            first_day=parameters.get("from_"),
            last_day=parameters.get("to"),
            page=parameters["page"],
        )
        require_ordered_days(query.first_day, query.last_day)
        matches, has_more = find_matches(user, query)
        next_page = query.page + 1 if has_more and query.page < MAX_PAGE else None
        results = build_results(user, matches, query.terms)
        return Response(SearchPageSerializer({"results": results, "next": next_page}).data)
