from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringfolk.accounts.permissions import IsAdmin, get_user
from ringfolk.accounts.selectors import (
    get_member,
    get_workspace,
)
from ringfolk.accounts.serializers import (
    MemberSerializer,
)
from ringfolk.core.pagination import Page, build_page_serializer
from ringfolk.core.serializers import parse_changes, parse_query
from ringfolk.routing.selectors import filter_flows_with_user
from ringfolk.team.members import change_member_role, remove_member
from ringfolk.team.serializers import (
    AffectedFlowSerializer,
    MemberQuerySerializer,
    MemberUpdateSerializer,
)

MemberPageSerializer = build_page_serializer(MemberSerializer)
AffectedFlowPageSerializer = build_page_serializer(AffectedFlowSerializer)


class MemberListView(APIView):
    @extend_schema(
        operation_id="listMembers", parameters=[MemberQuerySerializer], responses=MemberPageSerializer
    )
    def get(self, request: Request) -> Response:
        members = get_workspace(get_user(request)).users.order_by("name", "id")
        if not parse_query(MemberQuerySerializer, request)["include_removed"]:
            members = members.filter(removed_at=None)
        return Response(MemberPageSerializer(Page(list(members))).data)


class MemberDetailView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(operation_id="updateMember", request=MemberUpdateSerializer, responses=MemberSerializer)
    def patch(self, request: Request, member_id: UUID) -> Response:
        member = get_member(get_user(request), member_id)
        change_member_role(member, parse_changes(MemberUpdateSerializer, request).get("role", member.role))
        return Response(MemberSerializer(member).data)

    @extend_schema(operation_id="removeMember", responses={204: None})
    def delete(self, request: Request, member_id: UUID) -> Response:
        remove_member(get_member(get_user(request), member_id))
        return Response(status=204)


class MemberFlowListView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(operation_id="listMemberFlows", responses=AffectedFlowPageSerializer)
    def get(self, request: Request, member_id: UUID) -> Response:
        """The routing flows that removing this member would change."""
        flows = filter_flows_with_user(get_member(get_user(request), member_id))
        return Response(AffectedFlowPageSerializer(Page(list(flows))).data)
