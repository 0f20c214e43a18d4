from dataclasses import dataclass, field

from django.conf import settings


@dataclass(frozen=True)
class AsteriskConfig:
    ari_url: str
    ari_password: str = field(repr=False)
    sip_websocket_url: str
    stun_urls: list[str] = field(default_factory=list)
    turn_urls: list[str] = field(default_factory=list)
    turn_secret: str = field(default="", repr=False)


def read_asterisk_config() -> AsteriskConfig:
    return AsteriskConfig(
        ari_url=settings.ASTERISK_ARI_URL,
        ari_password=settings.ASTERISK_ARI_PASSWORD,
        sip_websocket_url=settings.ASTERISK_SIP_WEBSOCKET_URL,
        stun_urls=settings.STUN_URLS,
        turn_urls=settings.TURN_URLS,
        turn_secret=settings.TURN_SECRET,
    )
