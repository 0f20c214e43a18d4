"""Production settings. A missing secret or address stops the process with the variable's name."""

import json
from pathlib import Path
from urllib.parse import urlsplit

from django.core.exceptions import ImproperlyConfigured

from ringfolk.config.base import *  # noqa: F403
from ringfolk.config.base import env, get_required

DISABLED = "disabled"
MIN_SECRET_KEY_LENGTH = 32


def is_enabled(name: str) -> bool:
    """An optional service still needs a decision: its address, or the value `disabled`."""
    return get_required(name) != DISABLED


SECRET_KEY = get_required("SECRET_KEY")
if len(SECRET_KEY) < MIN_SECRET_KEY_LENGTH:
    raise ImproperlyConfigured(f"SECRET_KEY must have at least {MIN_SECRET_KEY_LENGTH} characters.")

PUBLIC_URL = get_required("PUBLIC_URL").rstrip("/")
public_url_parts = urlsplit(PUBLIC_URL)
if public_url_parts.scheme not in {"http", "https"} or public_url_parts.path or not public_url_parts.hostname:
    raise ImproperlyConfigured(f"PUBLIC_URL must be an origin with a scheme and no path, got {PUBLIC_URL!r}.")
ALLOWED_HOSTS = [public_url_parts.hostname, "127.0.0.1", "localhost"]
SOCKET_ALLOWED_ORIGINS = [PUBLIC_URL]
MEDIA_ROOT = get_required("MEDIA_ROOT")
WORKSPACE_CREATORS = get_required("WORKSPACE_CREATORS").split(",")

vars().update(env.email_url_config(get_required("EMAIL_URL")))
DEFAULT_FROM_EMAIL = get_required("EMAIL_FROM")

VOICE_GATEWAY = "ringfolk.gateways.asterisk.gateway.create_asterisk_gateway"
ASTERISK_ARI_URL = get_required("ASTERISK_ARI_URL")
ASTERISK_ARI_PASSWORD = get_required("ASTERISK_ARI_PASSWORD")
ASTERISK_SIP_WEBSOCKET_URL = get_required("ASTERISK_SIP_WEBSOCKET_URL")
STUN_URLS = env.list("STUN_URLS", default=[])
TURN_URLS = env.list("TURN_URLS", default=[])
TURN_SECRET = get_required("TURN_SECRET") if TURN_URLS else ""

MESSAGING_GATEWAY = "ringfolk.gateways.carrier.build_carrier_gateway"
# The gateway reads its own variables when it is built. This check stops every process at its start.
for variable_name in ["SMPP_HOST", "SMPP_PORT", "SMPP_SYSTEM_ID", "SMPP_PASSWORD"]:
    get_required(variable_name)
if is_enabled("MM7_URL"):
    get_required("MM7_INBOUND_USERNAME")
    get_required("MM7_INBOUND_PASSWORD")

TRANSCRIBER = None
if is_enabled("TRANSCRIPTION_URL"):
    TRANSCRIBER = "ringfolk.gateways.speech_http.build_transcriber"
    TRANSCRIPTION_URL = get_required("TRANSCRIPTION_URL")
    TRANSCRIPTION_MODEL = get_required("TRANSCRIPTION_MODEL")
    TRANSCRIPTION_API_KEY = env.str("TRANSCRIPTION_API_KEY", "")
    TRANSCRIPTION_TIMEOUT_SECONDS = env.int("TRANSCRIPTION_TIMEOUT_SECONDS", 900)

SUMMARIZER = None
if is_enabled("SUMMARY_URL"):
    SUMMARIZER = "ringfolk.gateways.speech_http.build_summarizer"
    SUMMARY_URL = get_required("SUMMARY_URL")
    SUMMARY_MODEL = get_required("SUMMARY_MODEL")
    SUMMARY_API_KEY = env.str("SUMMARY_API_KEY", "")
    SUMMARY_TIMEOUT_SECONDS = env.int("SUMMARY_TIMEOUT_SECONDS", 120)
    SUMMARY_MAX_INPUT_LENGTH = env.int("SUMMARY_MAX_INPUT_LENGTH", 6000)

PUSH_SENDER = "ringfolk.gateways.push_services.sender.build_push_sender"
APNS_URL = env.str("APNS_URL", "https://api.push.apple.com")
APNS_CREDENTIALS = None
if is_enabled("APNS_KEY_FILE"):
    APNS_CREDENTIALS = {
        "private_key": Path(get_required("APNS_KEY_FILE")).read_text(),
        "key_id": get_required("APNS_KEY_ID"),
        "team_id": get_required("APNS_TEAM_ID"),
        "bundle_id": get_required("APNS_BUNDLE_ID"),
    }

FCM_URL = "https://fcm.googleapis.com"
FCM_SERVICE_ACCOUNT = None
if is_enabled("FCM_SERVICE_ACCOUNT_FILE"):
    FCM_SERVICE_ACCOUNT = json.loads(Path(get_required("FCM_SERVICE_ACCOUNT_FILE")).read_bytes())
