from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringfolk.accounts.permissions import IsAdmin, get_admin, get_user
from ringfolk.accounts.selectors import (
    get_workspace,
)
from ringfolk.core.pagination import Page, build_page_serializer
from ringfolk.core.serializers import parse_body, parse_changes, parse_query
from ringfolk.numbers.inventory import list_available_numbers
from ringfolk.numbers.selectors import filter_visible_numbers, get_visible_number
from ringfolk.team.numbers import buy_number, release_number, update_number
from ringfolk.team.serializers import (
    AvailableNumberQuerySerializer,
    AvailableNumberSerializer,
    NumberCreateSerializer,
    NumberUpdateSerializer,
    PhoneNumberSerializer,
)

AvailableNumberPageSerializer = build_page_serializer(AvailableNumberSerializer)
PhoneNumberPageSerializer = build_page_serializer(PhoneNumberSerializer)


class AvailableNumberListView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(
        operation_id="listAvailableNumbers",
        parameters=[AvailableNumberQuerySerializer],
        responses=AvailableNumberPageSerializer,
    )
    def get(self, request: Request) -> Response:
        area_code = parse_query(AvailableNumberQuerySerializer, request)["area_code"]
        e164s = list_available_numbers(get_workspace(get_user(request)).country, area_code)
        return Response(AvailableNumberPageSerializer(Page([{"e164": e164} for e164 in e164s])).data)


class NumberListView(APIView):
    @extend_schema(operation_id="listNumbers", responses=PhoneNumberPageSerializer)
    def get(self, request: Request) -> Response:
        """The visible numbers, released ones included, oldest first."""
        numbers = filter_visible_numbers(get_user(request)).select_related("flow_assignment")
        return Response(PhoneNumberPageSerializer(Page(list(numbers.order_by("created_at")))).data)

    @extend_schema(
        operation_id="buyNumber", request=NumberCreateSerializer, responses={201: PhoneNumberSerializer}
    )
    def post(self, request: Request) -> Response:
        admin = get_admin(request)
        body = parse_body(NumberCreateSerializer, request)
        return Response(PhoneNumberSerializer(buy_number(admin, body["e164"], body["label"])).data, 201)


class NumberDetailView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(
        operation_id="updateNumber", request=NumberUpdateSerializer, responses=PhoneNumberSerializer
    )
    def patch(self, request: Request, number_id: UUID) -> Response:
        number = get_visible_number(get_user(request), number_id)
        update_number(number, parse_changes(NumberUpdateSerializer, request))
        return Response(PhoneNumberSerializer(number).data)

    @extend_schema(operation_id="releaseNumber", responses={204: None})
    def delete(self, request: Request, number_id: UUID) -> Response:
        release_number(get_visible_number(get_user(request), number_id))
        return Response(status=204)
