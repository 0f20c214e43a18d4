from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from ringfolk.accounts.models import Workspace
from ringfolk.contacts.models import SyncKey
from ringfolk.contacts.sync.services import authenticate_sync_key


class SyncKeyAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[None, SyncKey]:
        sync_key = authenticate_sync_key(key)
        if sync_key is None:
            raise AuthenticationFailed("The sync key is unknown or revoked.")
        return None, sync_key


class SyncKeyScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = SyncKeyAuthentication
    name = "syncKey"

    def get_security_definition(self, auto_schema: object) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer"}


def get_key_workspace(request: Request) -> Workspace:
    key: object = request.auth
    if not isinstance(key, SyncKey):
        raise NotAuthenticated
    return key.workspace


class HasSyncKey(BasePermission):
    def has_permission(self, request: Request, view: APIView) -> bool:
        get_key_workspace(request)
        return True
