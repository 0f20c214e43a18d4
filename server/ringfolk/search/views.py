from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringfolk.accounts.permissions import get_user
from ringfolk.core.serializers import parse_query
from ringfolk.search.results import build_results
from ringfolk.search.scope import build_scope
from ringfolk.search.selectors import find_matches
from ringfolk.search.serializers import MAX_PAGE, SearchPageSerializer, SearchQuerySerializer
from ringfolk.search_index.tokenizer import tokenize_query


class SearchView(APIView):
    @extend_schema(operation_id="search", parameters=[SearchQuerySerializer], responses=SearchPageSerializer)
    def get(self, request: Request) -> Response:
        """Match word prefixes, ignoring case and accents. Every word must match."""
        query = parse_query(SearchQuerySerializer, request)
        scope = build_scope(get_user(request), query.get("from_"), query.get("to"))
        terms, page = tokenize_query(query["q"], scope.workspace.country), query["page"]
        matches, has_more = find_matches(scope, terms, page)
        next_page = page + 1 if has_more and page < MAX_PAGE else None
        results = build_results(scope, matches, terms)
        return Response(SearchPageSerializer({"results": results, "next": next_page}).data)
