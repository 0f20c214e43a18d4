from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringfolk.accounts.permissions import IsAdmin, IsSignedIn, get_user
from ringfolk.accounts.selectors import (
    filter_received_invites,
    get_workspace,
    get_workspace_invite,
)
from ringfolk.accounts.serializers import (
    InviteAcceptSerializer,
    InviteCreateSerializer,
    InviteSerializer,
    UserSerializer,
)
from ringfolk.core.pagination import Page, build_page_serializer
from ringfolk.core.serializers import parse_body
from ringfolk.team.invites import accept_invite, revoke_invite, send_invite

InvitePageSerializer = build_page_serializer(InviteSerializer)


class InviteListView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(operation_id="listInvites", responses=InvitePageSerializer)
    def get(self, request: Request) -> Response:
        invites = get_workspace(get_user(request)).invites.select_related("invited_by").order_by("created_at")
        return Response(InvitePageSerializer(Page(list(invites))).data)

    @extend_schema(
        operation_id="createInvite", request=InviteCreateSerializer, responses={201: InviteSerializer}
    )
    def post(self, request: Request) -> Response:
        body = parse_body(InviteCreateSerializer, request)
        invite = send_invite(get_user(request), body["email"], body["role"], body.get("number_ids", []))
        return Response(InviteSerializer(invite).data, 201)


class InviteDetailView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(operation_id="revokeInvite", responses={204: None})
    def delete(self, request: Request, invite_id: UUID) -> Response:
        revoke_invite(get_workspace_invite(get_user(request), invite_id))
        return Response(status=204)


class InviteResendView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(operation_id="resendInvite", request=None, responses=InviteSerializer)
    def post(self, request: Request, invite_id: UUID) -> Response:
        admin = get_user(request)
        invite = get_workspace_invite(admin, invite_id)
        renewed_invite = send_invite(admin, invite.email, invite.role, invite.number_ids)
        return Response(InviteSerializer(renewed_invite).data)


class ReceivedInviteListView(APIView):
    permission_classes = [IsSignedIn]

    @extend_schema(operation_id="listReceivedInvites", responses=InvitePageSerializer)
    def get(self, request: Request) -> Response:
        return Response(InvitePageSerializer(Page(list(filter_received_invites(get_user(request))))).data)


class InviteAcceptView(APIView):
    permission_classes = [IsSignedIn]

    @extend_schema(operation_id="acceptInvite", request=InviteAcceptSerializer, responses=UserSerializer)
    def post(self, request: Request) -> Response:
        user = get_user(request)
        accept_invite(user, parse_body(InviteAcceptSerializer, request)["invite_id"])
        return Response(UserSerializer(user).data)
