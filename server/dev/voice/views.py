from collections.abc import Callable
from uuid import UUID

from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from dev.voice import simulator
from ringfolk.core.serializers import ApiSerializer, parse_body, parse_query
from ringfolk.core.views import PublicView

MAX_DURATION_SECONDS = 4 * 3600


class PartyViewSerializer(ApiSerializer):
    id = serializers.UUIDField(source="call.id")
    thread_id = serializers.UUIDField(source="call.thread_id")
    state = serializers.CharField(source="call.state")
    direction = serializers.CharField(source="call.direction")
    from_ = serializers.CharField(source="call.from_e164")
    to = serializers.CharField(source="call.to_e164")
    business_e164 = serializers.CharField(source="leg.business_address")
    prompts = serializers.ListField(source="leg.prompts")
    audio = serializers.CharField(source="leg.audio")
    is_answered = serializers.BooleanField(source="leg.is_answered")


class StartCallSerializer(ApiSerializer):
    from_ = serializers.CharField(max_length=64, allow_null=True, allow_blank=True, default=None)
    to = serializers.CharField(max_length=64)
    started_at = serializers.DateTimeField(required=False)


class RequiredPartySerializer(ApiSerializer):
    e164 = serializers.CharField(max_length=64)


class PartySerializer(ApiSerializer):
    e164 = serializers.CharField(max_length=64, required=False)


class DigitsSerializer(PartySerializer):
    digits = serializers.RegexField(r"^[0-9*#]+$", max_length=50)


class VoicemailSerializer(ApiSerializer):
    duration_sec = serializers.FloatField(min_value=0, max_value=MAX_DURATION_SECONDS)
    is_silent = serializers.BooleanField(default=False)


class HangUpSerializer(PartySerializer):
    duration_sec = serializers.FloatField(min_value=0, max_value=MAX_DURATION_SECONDS, required=False)
    is_silent = serializers.BooleanField(default=False)


ACTIONS: dict[str, tuple[type[ApiSerializer], Callable[..., None]]] = {
    "answer": (PartySerializer, simulator.answer),
    "digits": (DigitsSerializer, simulator.press_digits),
    "voicemail": (VoicemailSerializer, simulator.leave_voicemail),
    "hangup": (HangUpSerializer, simulator.hang_up),
}


class CallListView(PublicView):
    def get(self, request: Request) -> Response:
        views = simulator.list_party_views(**parse_query(RequiredPartySerializer, request))
        return Response({"results": PartyViewSerializer(views, many=True).data})

    def post(self, request: Request) -> Response:
        view = simulator.start_call(**parse_body(StartCallSerializer, request))
        return Response(PartyViewSerializer(view).data, status=201)


class CallView(PublicView):
    def get(self, request: Request, call_id: UUID) -> Response:
        view = simulator.get_party_view(call_id, **parse_query(PartySerializer, request))
        return Response(PartyViewSerializer(view).data)


class CallActionView(PublicView):
    def post(self, request: Request, call_id: UUID, action: str) -> Response:
        serializer_class, perform_action = ACTIONS[action]
        body = parse_body(serializer_class, request)
        perform_action(call_id, **body)
        return Response(PartyViewSerializer(simulator.get_party_view(call_id, body.get("e164"))).data)
