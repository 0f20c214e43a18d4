from typing import TYPE_CHECKING

from rest_framework.exceptions import NotAuthenticated
from rest_framework.permissions import BasePermission
from rest_framework.request import Request

from ringfolk.accounts.models import Session, User
from ringfolk.accounts.selectors import get_workspace
from ringfolk.core.errors import ForbiddenError

if TYPE_CHECKING:
    from rest_framework.views import APIView


def get_session(request: Request) -> Session:
    session: object = request.auth
    if not isinstance(session, Session):
        raise NotAuthenticated
    return session


def get_user(request: Request) -> User:
    return get_session(request).user


def get_admin(request: Request) -> User:
    """For a view whose methods differ in the role that they require; otherwise use `IsAdmin`."""
    user = get_user(request)
    if not user.is_admin:
        raise ForbiddenError("admin_required", f"User {user.id} does not have the admin role.")
    return user


class IsSignedIn(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        get_session(request)
        return True


class IsMember(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        get_workspace(get_user(request))
        return True


class IsAdmin(BasePermission):
    def has_permission(self, request: Request, view: "APIView") -> bool:
        get_workspace(get_admin(request))
        return True
