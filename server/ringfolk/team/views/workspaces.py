from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringfolk.accounts.permissions import IsAdmin, IsSignedIn, get_user
from ringfolk.accounts.selectors import get_workspace
from ringfolk.accounts.serializers import (
    WorkspaceCreateSerializer,
    WorkspaceSerializer,
    WorkspaceUpdateSerializer,
)
from ringfolk.core.serializers import parse_body, parse_changes
from ringfolk.team.workspaces import create_workspace, delete_workspace, rename_workspace


class WorkspaceListView(APIView):
    permission_classes = [IsSignedIn]

    @extend_schema(
        operation_id="createWorkspace",
        request=WorkspaceCreateSerializer,
        responses={201: WorkspaceSerializer},
    )
    def post(self, request: Request) -> Response:
        body = parse_body(WorkspaceCreateSerializer, request)
        workspace = create_workspace(get_user(request), body["name"], body["country"], body["timezone"])
        return Response(WorkspaceSerializer(workspace).data, 201)


class CurrentWorkspaceView(APIView):
    permission_classes = [IsAdmin]

    @extend_schema(
        operation_id="updateWorkspace", request=WorkspaceUpdateSerializer, responses=WorkspaceSerializer
    )
    def patch(self, request: Request) -> Response:
        workspace = get_workspace(get_user(request))
        changes = parse_changes(WorkspaceUpdateSerializer, request)
        rename_workspace(workspace, changes.get("name", workspace.name))
        return Response(WorkspaceSerializer(workspace).data)

    @extend_schema(operation_id="deleteWorkspace", responses={204: None})
    def delete(self, request: Request) -> Response:
        """Deletes the workspace with every member's account, the history and the media."""
        delete_workspace(get_workspace(get_user(request)))
        return Response(status=204)
