from dataclasses import dataclass

from django.conf import settings
from django.utils.module_loading import import_string

from ringfolk.gateways.messaging import MessagingGateway
from ringfolk.gateways.voice import VoiceGateway


@dataclass(frozen=True)
class TelephonyGateway:
    """Calls and texts use different protocols and connections, so each has its own adapter."""

    voice: VoiceGateway
    messaging: MessagingGateway


def build_telephony_gateway() -> TelephonyGateway:
    return TelephonyGateway(
        voice=import_string(settings.VOICE_GATEWAY)(), messaging=import_string(settings.MESSAGING_GATEWAY)()
    )
