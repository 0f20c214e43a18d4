"""Production settings. A missing secret or address stops the process with the variable's name."""

from ringfolk.config.base import *  # noqa: F403
from ringfolk.config.base import env

SECRET_KEY = env.str("SECRET_KEY")
PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
ALLOWED_HOSTS = [env.url("PUBLIC_URL").hostname, "127.0.0.1", "localhost"]
SOCKET_ALLOWED_ORIGINS = [PUBLIC_URL]
MEDIA_ROOT = env.str("MEDIA_ROOT")
WORKSPACE_CREATORS = env.list("WORKSPACE_CREATORS")

vars().update(env.email_url("EMAIL_URL"))
DEFAULT_FROM_EMAIL = env.str("EMAIL_FROM")

VOICE_GATEWAY = "ringfolk.gateways.asterisk.gateway.create_asterisk_gateway"
MESSAGING_GATEWAY = "ringfolk.gateways.carrier.build_carrier_gateway"
