from collections.abc import Mapping
from dataclasses import dataclass

from django.conf import settings

from ringfolk.gateways.push import PermanentPushError, PushMessage, PushSender, PushTokenKind
from ringfolk.gateways.push_services.apns import ApnsCredentials, ApnsSender
from ringfolk.gateways.push_services.fcm import FcmSender


@dataclass(frozen=True)
class PlatformPushSender:
    """Sends each push through the service of its token's platform."""

    senders_by_kind: Mapping[PushTokenKind, PushSender]

    def send_push(self, message: PushMessage) -> None:
        if message.token_kind not in self.senders_by_kind:
            raise PermanentPushError(f"Push to {message.token_kind} tokens is disabled.")
        self.senders_by_kind[message.token_kind].send_push(message)


def build_push_sender() -> PushSender:
    senders_by_kind: dict[PushTokenKind, PushSender] = {}
    if settings.APNS_CREDENTIALS is not None:
        apns_sender = ApnsSender(settings.APNS_URL, ApnsCredentials(**settings.APNS_CREDENTIALS))
        senders_by_kind |= {PushTokenKind.APNS_ALERT: apns_sender, PushTokenKind.APNS_VOIP: apns_sender}
    if settings.FCM_SERVICE_ACCOUNT is not None:
        senders_by_kind[PushTokenKind.FCM] = FcmSender(settings.FCM_URL, settings.FCM_SERVICE_ACCOUNT)
    return PlatformPushSender(senders_by_kind)
