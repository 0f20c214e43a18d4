from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringfolk.accounts.models import Session
from ringfolk.accounts.permissions import IsSignedIn, get_session, get_user
from ringfolk.accounts.serializers import (
    ProfileUpdateSerializer,
    UserSerializer,
)
from ringfolk.core.serializers import parse_changes
from ringfolk.events.publisher import revoke_sessions
from ringfolk.team.members import delete_account, update_profile


class SignOutView(APIView):
    permission_classes = [IsSignedIn]

    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revokes this device's token, its sockets and its push tokens."""
        revoke_sessions(Session.objects.filter(id=get_session(request).id))
        return Response(status=204)


class CurrentUserView(APIView):
    permission_classes = [IsSignedIn]

    @extend_schema(operation_id="getCurrentUser", responses=UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(UserSerializer(get_user(request)).data)

    @extend_schema(operation_id="updateProfile", request=ProfileUpdateSerializer, responses=UserSerializer)
    def patch(self, request: Request) -> Response:
        user = get_user(request)
        update_profile(user, parse_changes(ProfileUpdateSerializer, request))
        return Response(UserSerializer(user).data)

    @extend_schema(operation_id="deleteAccount", responses={204: None})
    def delete(self, request: Request) -> Response:
        """The only admin gets 409 `last_admin`, and deletes the workspace instead."""
        delete_account(get_user(request))
        return Response(status=204)
