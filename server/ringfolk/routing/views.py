from uuid import UUID

from django.http import HttpResponse, HttpResponseBase
from django.utils import timezone
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringfolk.accounts.models import Workspace
from ringfolk.accounts.permissions import IsAdmin, get_user
from ringfolk.accounts.selectors import get_workspace
from ringfolk.core.errors import NotFoundError
from ringfolk.core.pagination import Page, build_page_serializer
from ringfolk.core.serializers import parse_body
from ringfolk.core.views import PublicView
from ringfolk.gateways.voice import Prompt, get_prompt_path
from ringfolk.media.streaming import build_media_response, parse_byte_range
from ringfolk.numbers.selectors import get_visible_number
from ringfolk.routing import greetings, selectors, serializers, services
from ringfolk.routing.audio import WAV_MIME
from ringfolk.routing.choices import GreetingKind
from ringfolk.routing.greeting_urls import get_signed_greeting_media
from ringfolk.routing.hours import WeeklyInterval, find_next_change, is_open_at
from ringfolk.routing.serializers import FlowSerializer, GreetingSerializer, HoursSerializer

FlowPageSerializer = build_page_serializer(FlowSerializer)
GreetingPageSerializer = build_page_serializer(GreetingSerializer)


class AdminView(APIView):
    permission_classes = [IsAdmin]

    @property
    def workspace(self) -> Workspace:
        return get_workspace(get_user(self.request))


class FlowListView(AdminView):
    @extend_schema(operation_id="listFlows", responses=FlowPageSerializer)
    def get(self, request: Request) -> Response:
        return Response(FlowPageSerializer(Page(list(selectors.filter_flows(self.workspace.id)))).data)

    @extend_schema(
        operation_id="createFlow", request=serializers.FlowRequestSerializer, responses={201: FlowSerializer}
    )
    def post(self, request: Request) -> Response:
        flow = services.create_flow(
            get_user(request), **parse_body(serializers.FlowRequestSerializer, request)
        )
        return Response(FlowSerializer(flow).data, status=201)


class FlowView(AdminView):
    @extend_schema(operation_id="getFlow", responses=FlowSerializer)
    def get(self, request: Request, flow_id: UUID) -> Response:
        return Response(FlowSerializer(selectors.get_flow(self.workspace.id, flow_id)).data)

    @extend_schema(
        operation_id="replaceFlow", request=serializers.FlowReplaceRequestSerializer, responses=FlowSerializer
    )
    def put(self, request: Request, flow_id: UUID) -> Response:
        body = parse_body(serializers.FlowReplaceRequestSerializer, request)
        return Response(FlowSerializer(services.update_flow(get_user(request), flow_id, **body)).data)

    @extend_schema(
        operation_id="updateFlow", request=serializers.FlowUpdateRequestSerializer, responses=FlowSerializer
    )
    def patch(self, request: Request, flow_id: UUID) -> Response:
        body = parse_body(serializers.FlowUpdateRequestSerializer, request)
        return Response(FlowSerializer(services.update_flow(get_user(request), flow_id, **body)).data)

    @extend_schema(operation_id="deleteFlow", responses={204: None})
    def delete(self, request: Request, flow_id: UUID) -> Response:
        services.delete_flow(self.workspace.id, flow_id)
        return Response(status=204)


class FlowTestView(AdminView):
    @extend_schema(
        operation_id="testFlow",
        request=serializers.FlowTestRequestSerializer,
        responses=serializers.FlowTestSerializer,
    )
    def post(self, request: Request) -> Response:
        body = parse_body(serializers.FlowTestRequestSerializer, request)
        number_id = body.pop("number_id", None)
        number = get_visible_number(get_user(request), number_id) if number_id else None
        result = selectors.simulate_flow(self.workspace, number=number, **body)
        return Response(serializers.FlowTestSerializer(result).data)


class HoursView(AdminView):
    @extend_schema(operation_id="getHours", responses=HoursSerializer)
    def get(self, request: Request) -> Response:
        schedule, now = selectors.get_schedule(self.workspace), timezone.now()
        status = {"is_open": is_open_at(schedule, now), "next_change_at": find_next_change(schedule, now)}
        return Response(HoursSerializer(vars(schedule) | status | {"version": schedule.version}).data)

    @extend_schema(
        operation_id="replaceHours", request=serializers.HoursRequestSerializer, responses=HoursSerializer
    )
    def put(self, request: Request) -> Response:
        body = parse_body(serializers.HoursRequestSerializer, request)
        weekly = [WeeklyInterval(**interval) for interval in body.pop("weekly")]
        services.update_hours(self.workspace, weekly=weekly, **body)
        return self.get(request)


class GreetingListView(AdminView):
    @extend_schema(operation_id="listGreetings", responses=GreetingPageSerializer)
    def get(self, request: Request) -> Response:
        return Response(
            GreetingPageSerializer(Page(list(selectors.filter_greetings(self.workspace.id)))).data
        )

    @extend_schema(
        operation_id="createGreeting",
        request=serializers.GreetingRequestSerializer,
        responses={201: GreetingSerializer},
    )
    def post(self, request: Request) -> Response:
        body = parse_body(serializers.GreetingRequestSerializer, request)
        return Response(
            GreetingSerializer(greetings.create_greeting(get_user(request), **body)).data, status=201
        )


class GreetingView(AdminView):
    @extend_schema(operation_id="getGreeting", responses=GreetingSerializer)
    def get(self, request: Request, greeting_id: UUID) -> Response:
        return Response(GreetingSerializer(selectors.get_greeting(self.workspace.id, greeting_id)).data)

    @extend_schema(
        operation_id="updateGreeting",
        request=serializers.GreetingUpdateRequestSerializer,
        responses=GreetingSerializer,
    )
    def patch(self, request: Request, greeting_id: UUID) -> Response:
        body = parse_body(serializers.GreetingUpdateRequestSerializer, request)
        return Response(
            GreetingSerializer(greetings.update_greeting(get_user(request), greeting_id, **body)).data
        )

    @extend_schema(operation_id="deleteGreeting", responses={204: None})
    def delete(self, request: Request, greeting_id: UUID) -> Response:
        greetings.delete_greeting(self.workspace.id, greeting_id)
        return Response(status=204)


class BuiltInGreetingView(AdminView):
    @extend_schema(
        operation_id="getBuiltInGreeting",
        parameters=[OpenApiParameter("kind", str, OpenApiParameter.PATH, enum=GreetingKind.values)],
        responses={(200, WAV_MIME): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, kind: str) -> HttpResponse:
        if kind not in GreetingKind.values:
            raise NotFoundError("not_found", f"{kind!r} is not a greeting kind.")
        content = get_prompt_path(Prompt(kind)).read_bytes()
        response = HttpResponse(content, content_type=WAV_MIME, headers={"Accept-Ranges": "bytes"})
        if offsets := parse_byte_range(request.headers.get("Range", ""), len(content)):
            response.status_code = 206
            response.content = content[offsets.start : offsets.stop]
            response["Content-Range"] = f"bytes {offsets.start}-{offsets.stop - 1}/{len(content)}"
        response["Content-Length"] = len(response.content)
        return response


class SignedGreetingView(PublicView):
    """Serves a greeting to the switch. The app reads greetings through `GET /media/:key`."""

    @extend_schema(exclude=True)
    def get(self, request: Request, key: str, signature: str) -> HttpResponseBase:
        return build_media_response(request, get_signed_greeting_media(key, signature))
