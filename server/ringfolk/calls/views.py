from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringfolk.accounts.permissions import get_admin, get_session, get_user
from ringfolk.calls import recordings, selectors, serializers, services
from ringfolk.calls.models import Call
from ringfolk.calls.serializers import CallJoinSerializer, CallSerializer
from ringfolk.core.pagination import build_page_serializer
from ringfolk.core.serializers import parse_body, parse_query
from ringfolk.threads.assignment import transfer_thread
from ringfolk.threads.models import Transfer

CallPageSerializer = build_page_serializer(CallSerializer)


def build_call_response(call: Call) -> Response:
    selectors.load_call_details([call])
    return Response(CallSerializer(call).data)


class CallListView(APIView):
    @extend_schema(
        operation_id="listCalls", parameters=[serializers.CallQuerySerializer], responses=CallPageSerializer
    )
    def get(self, request: Request) -> Response:
        """Newest first."""
        page = selectors.list_calls(
            get_user(request), **parse_query(serializers.CallQuerySerializer, request)
        )
        return Response(CallPageSerializer(page).data)

    @extend_schema(
        operation_id="placeCall",
        request=serializers.CallRequestSerializer,
        responses={201: CallJoinSerializer},
    )
    def post(self, request: Request) -> Response:
        """The customer is dialed once the device has joined. A repeated `clientId` rejoins."""
        join = services.place_call(
            get_session(request), **parse_body(serializers.CallRequestSerializer, request)
        )
        return Response(CallJoinSerializer(join).data, status=201)


class CallView(APIView):
    @extend_schema(operation_id="getCall", responses=CallSerializer)
    def get(self, request: Request, call_id: UUID) -> Response:
        return build_call_response(selectors.get_visible_call(get_user(request), call_id))


class AnswerView(APIView):
    @extend_schema(operation_id="answerCall", request=None, responses=CallJoinSerializer)
    def post(self, request: Request, call_id: UUID) -> Response:
        """The first answer succeeds; the others get 409. It holds the member's other call.

        The device that has the call answers again to rejoin it with new credentials.
        """
        return Response(CallJoinSerializer(services.answer_call(get_session(request), call_id)).data)


class DeclineView(APIView):
    @extend_schema(operation_id="declineCall", request=None, responses=CallSerializer)
    def post(self, request: Request, call_id: UUID) -> Response:
        """Stop ringing this member, or refuse a transfer during its consultation."""
        return build_call_response(services.decline_call(get_session(request), call_id))


class HangUpView(APIView):
    @extend_schema(operation_id="hangUpCall", request=None, responses=CallSerializer)
    def post(self, request: Request, call_id: UUID) -> Response:
        """End the call. During a transfer, leave the call to the other member."""
        return build_call_response(services.hang_up_call(get_user(request), call_id))


class HoldView(APIView):
    @extend_schema(operation_id="holdCall", request=None, responses=CallSerializer)
    def post(self, request: Request, call_id: UUID) -> Response:
        return build_call_response(services.hold_call(get_user(request), call_id))


class ResumeView(APIView):
    @extend_schema(operation_id="resumeCall", request=None, responses=CallSerializer)
    def post(self, request: Request, call_id: UUID) -> Response:
        """Resume this call, and hold the member's other call."""
        return build_call_response(services.resume_call(get_user(request), call_id))


class CompleteTransferView(APIView):
    @extend_schema(operation_id="completeTransfer", request=None, responses=CallSerializer)
    def post(self, request: Request, call_id: UUID) -> Response:
        """The target accepts a warm transfer, or its initiator hands the call over."""
        return build_call_response(services.confirm_transfer(get_user(request), call_id))


class CancelTransferView(APIView):
    @extend_schema(operation_id="cancelTransfer", request=None, responses=CallSerializer)
    def post(self, request: Request, call_id: UUID) -> Response:
        """Return the call to the member who started a warm transfer."""
        return build_call_response(services.cancel_transfer(get_user(request), call_id))


class TranscriptView(APIView):
    @extend_schema(operation_id="retryTranscript", request=None, responses=CallSerializer)
    def post(self, request: Request, call_id: UUID) -> Response:
        """Retry the failed transcript of the recording or the voicemail."""
        return build_call_response(recordings.retry_transcript(get_user(request), call_id))


class SummaryView(APIView):
    @extend_schema(operation_id="retrySummary", request=None, responses=CallSerializer)
    def post(self, request: Request, call_id: UUID) -> Response:
        """Retry a failed summary, and its transcript if that failed."""
        return build_call_response(recordings.retry_summary(get_user(request), call_id))


class RecordingView(APIView):
    @extend_schema(
        operation_id="setRecording", request=serializers.RecordingRequestSerializer, responses=CallSerializer
    )
    def post(self, request: Request, call_id: UUID) -> Response:
        """Start, pause or resume the call's one recording."""
        body = parse_body(serializers.RecordingRequestSerializer, request)
        return build_call_response(services.set_recording(get_user(request), call_id, **body))

    @extend_schema(operation_id="deleteRecording", responses={200: CallSerializer})
    def delete(self, request: Request, call_id: UUID) -> Response:
        """Admins only. Also deletes the transcript and the summary."""
        return build_call_response(recordings.delete_recording(get_admin(request), call_id))


class HeardView(APIView):
    @extend_schema(
        operation_id="setVoicemailHeard", request=serializers.HeardRequestSerializer, responses=CallSerializer
    )
    def post(self, request: Request, call_id: UUID) -> Response:
        body = parse_body(serializers.HeardRequestSerializer, request)
        return build_call_response(recordings.set_voicemail_heard(get_user(request), call_id, **body))


class UnheardVoicemailCountView(APIView):
    @extend_schema(
        operation_id="countUnheardVoicemails",
        parameters=[serializers.VoicemailCountQuerySerializer],
        responses=serializers.VoicemailCountSerializer,
    )
    def get(self, request: Request) -> Response:
        """Counts among the newest 200 voicemails."""
        query = parse_query(serializers.VoicemailCountQuerySerializer, request)
        return Response({"count": selectors.filter_unheard_voicemails(get_user(request), **query).count()})


class HeardVoicemailsView(APIView):
    @extend_schema(
        operation_id="markVoicemailsHeard",
        parameters=[serializers.VoicemailCountQuerySerializer],
        request=None,
        responses={204: None},
    )
    def post(self, request: Request) -> Response:
        """Marks the voicemails that `countUnheardVoicemails` counts. Other devices get no event."""
        query = parse_query(serializers.VoicemailCountQuerySerializer, request)
        recordings.mark_voicemails_heard(get_user(request), **query)
        return Response(status=204)


class TransferListView(APIView):
    @extend_schema(
        operation_id="createTransfer",
        request=serializers.TransferRequestSerializer,
        responses={201: serializers.TransferResultSerializer},
    )
    def post(self, request: Request) -> Response:
        user, body = get_user(request), parse_body(serializers.TransferRequestSerializer, request)
        call, kind = None, body.get("kind", "cold")
        if thread_id := body.get("thread_id"):
            transfer: Transfer | None = transfer_thread(user, thread_id, body["to_user_id"], kind)
        else:
            call, transfer = services.transfer_call(
                user,
                body["call_id"],
                kind=kind,
                to_user_id=body.get("to_user_id"),
                to_e164=body.get("to_e164"),
            )
        return Response(
            serializers.TransferResultSerializer({"transfer": transfer, "call": call}).data, status=201
        )
