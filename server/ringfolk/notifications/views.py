from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from ringfolk.accounts.models import User
from ringfolk.accounts.permissions import get_session, get_user
from ringfolk.core.serializers import parse_body, parse_changes
from ringfolk.notifications.models import NotificationKind
from ringfolk.notifications.serializers import DeviceTokenSerializer, NotificationSettingsSerializer
from ringfolk.notifications.services import register_push_token, update_notification_settings


def build_settings_response(user: User) -> Response:
    muted_kinds = set(user.muted_notifications.values_list("kind", flat=True))
    is_enabled_by_field = {kind.name.lower(): kind not in muted_kinds for kind in NotificationKind}
    return Response(NotificationSettingsSerializer(is_enabled_by_field).data)


class DeviceTokenView(APIView):
    @extend_schema(operation_id="registerDeviceToken", request=DeviceTokenSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        """Registers this device's push token of one kind, until the device signs out."""
        body = parse_body(DeviceTokenSerializer, request)
        register_push_token(get_session(request), body["kind"], body["token"])
        return Response(status=204)


class NotificationSettingsView(APIView):
    serializer_class = NotificationSettingsSerializer

    @extend_schema(operation_id="getNotificationSettings")
    def get(self, request: Request) -> Response:
        return build_settings_response(get_user(request))

    @extend_schema(operation_id="updateNotificationSettings")
    def patch(self, request: Request) -> Response:
        user = get_user(request)
        body = parse_changes(NotificationSettingsSerializer, request)
        update_notification_settings(user, {NotificationKind[name.upper()]: body[name] for name in body})
        return build_settings_response(user)
