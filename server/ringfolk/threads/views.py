from typing import cast
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringfolk.accounts.permissions import get_user
from ringfolk.accounts.selectors import get_workspace
from ringfolk.core.pagination import PageQuerySerializer, build_page_serializer, paginate_by_keyset
from ringfolk.core.phone_numbers import normalize_inbound_address
from ringfolk.core.serializers import parse_body, parse_query
from ringfolk.numbers.selectors import list_visible_numbers
from ringfolk.threads.assignment import ThreadUpdate, update_thread
from ringfolk.threads.counterparts import get_thread_details, load_thread_details
from ringfolk.threads.restrictions import block_address, unblock_address
from ringfolk.threads.selectors import (
    count_unread_threads_by_number,
    filter_blocks,
    filter_inbox_threads,
    get_visible_thread,
)
from ringfolk.threads.serializers import (
    BlockAddressSerializer,
    BlockSerializer,
    OpenThreadSerializer,
    ThreadListQuerySerializer,
    ThreadSerializer,
    UnreadCountsSerializer,
    UpdateThreadSerializer,
)
from ringfolk.threads.services import open_thread

THREAD_PAGE_SIZE = 30
BLOCK_PAGE_SIZE = 100
ThreadPageSerializer = build_page_serializer(ThreadSerializer)
BlockPageSerializer = build_page_serializer(BlockSerializer)


class ThreadListView(APIView):
    @extend_schema(
        operation_id="listThreads", parameters=[ThreadListQuerySerializer], responses=ThreadPageSerializer
    )
    def get(self, request: Request) -> Response:
        user, query = get_user(request), parse_query(ThreadListQuerySerializer, request)
        numbers = list_visible_numbers(user, query.get("number_id"))
        threads = filter_inbox_threads(
            user,
            numbers,
            thread_filter=query.get("filter"),
            counterpart_addresses=[
                normalize_inbound_address(text, get_workspace(user).country)
                for text in query.get("counterpart_e164", [])
            ],
        )
        page = paginate_by_keyset(
            threads, ("-last_activity_at", "-id"), query.get("cursor"), THREAD_PAGE_SIZE
        )
        results = load_thread_details(page.results, numbers)
        return Response(ThreadPageSerializer({"results": results, "next": page.next}).data)

    @extend_schema(operation_id="openThread", request=OpenThreadSerializer, responses=ThreadSerializer)
    def post(self, request: Request) -> Response:
        """Get or create the thread of a number with a set of counterparts."""
        body = parse_body(OpenThreadSerializer, request)
        thread = open_thread(get_user(request), body["number_id"], body["counterpart_e164s"])
        return Response(ThreadSerializer(get_thread_details(thread)).data)


class ThreadView(APIView):
    @extend_schema(operation_id="getThread", responses=ThreadSerializer)
    def get(self, request: Request, thread_id: UUID) -> Response:
        thread = get_visible_thread(get_user(request), thread_id)
        return Response(ThreadSerializer(get_thread_details(thread)).data)

    @extend_schema(operation_id="updateThread", request=UpdateThreadSerializer, responses=ThreadSerializer)
    def patch(self, request: Request, thread_id: UUID) -> Response:
        update = cast(ThreadUpdate, parse_body(UpdateThreadSerializer, request))
        return Response(ThreadSerializer(update_thread(get_user(request), thread_id, update)).data)


class UnreadCountsView(APIView):
    @extend_schema(operation_id="getUnreadCounts", responses=UnreadCountsSerializer)
    def get(self, request: Request) -> Response:
        counts = count_unread_threads_by_number(get_user(request))
        numbers = [{"number_id": number_id, "count": count} for number_id, count in counts.items()]
        return Response(UnreadCountsSerializer({"total": sum(counts.values()), "numbers": numbers}).data)


class BlockListView(APIView):
    @extend_schema(operation_id="listBlocks", parameters=[PageQuerySerializer], responses=BlockPageSerializer)
    def get(self, request: Request) -> Response:
        blocks = filter_blocks(get_workspace(get_user(request)).id)
        cursor = parse_query(PageQuerySerializer, request).get("cursor")
        page = paginate_by_keyset(blocks, ("-blocked_at", "-id"), cursor, BLOCK_PAGE_SIZE)
        return Response(BlockPageSerializer(page).data)

    @extend_schema(operation_id="blockAddress", request=BlockAddressSerializer, responses=BlockSerializer)
    def post(self, request: Request) -> Response:
        block = block_address(get_user(request), parse_body(BlockAddressSerializer, request)["address"])
        return Response(BlockSerializer(block).data)

    @extend_schema(operation_id="unblockAddress", parameters=[BlockAddressSerializer], responses={204: None})
    def delete(self, request: Request) -> Response:
        unblock_address(get_user(request), parse_query(BlockAddressSerializer, request)["address"])
        return Response(status=204)
