from collections.abc import Callable
from functools import cache

from django.conf import settings
from django.utils.module_loading import import_string

from ringfolk.gateways.voice import VoiceGateway


def get_voice_gateway() -> VoiceGateway:
    return _create_gateway(settings.VOICE_GATEWAY)


@cache
def _create_gateway(factory_path: str) -> VoiceGateway:
    factory: Callable[[], VoiceGateway] = import_string(factory_path)
    return factory()
