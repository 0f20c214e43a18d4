"""Settings that every environment shares. `production` adds the secrets and the real adapters."""

from pathlib import Path

import environ
from django.core.exceptions import ImproperlyConfigured

env = environ.Env()


def get_required(name: str) -> str:
    value: str = env.str(name, "").strip()
    if not value:
        raise ImproperlyConfigured(f"Set the {name} environment variable.")
    return value


BASE_DIRECTORY = Path(__file__).resolve().parents[2]

INSTALLED_APPS = [
    "django.contrib.postgres",
    "rest_framework",
    "drf_spectacular",
    "ringfolk.core",
    "ringfolk.accounts",
    "ringfolk.events",
    "ringfolk.notifications",
    "ringfolk.numbers",
    "ringfolk.search_index",
    "ringfolk.media",
    "ringfolk.contacts",
    "ringfolk.threads",
    "ringfolk.routing",
    "ringfolk.messaging",
    "ringfolk.notes",
    "ringfolk.calls",
    "ringfolk.timeline",
    "ringfolk.search",
    "ringfolk.analytics",
    "ringfolk.team",
    "ringfolk.telephony",
]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware"]
ROOT_URLCONF = "ringfolk.config.urls"
TEMPLATES = [{"BACKEND": "django.template.backends.django.DjangoTemplates", "APP_DIRS": True}]
TIME_ZONE = "UTC"
USE_I18N = False

DATABASES = {"default": env.db_url_config(get_required("DATABASE_URL"))}
DATABASES["default"]["CONN_HEALTH_CHECKS"] = True
DATABASES["default"].setdefault("OPTIONS", {})["pool"] = {
    "min_size": 1,
    "max_size": env.int("DATABASE_POOL_SIZE", 16),
    "timeout": 10,
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"

REDIS_URL = get_required("REDIS_URL")
REDIS_TIMEOUT_SECONDS = 1
# Redis pub/sub ignores the database number, so the channel name separates environments.
SOCKET_CHANNEL = f"ringfolk:{DATABASES['default']['NAME']}"

CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": f"{SOCKET_CHANNEL}:",
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "max_retries": 0,
}
CELERY_TASK_DEFAULT_QUEUE = "default"
CELERY_TASK_IGNORE_RESULT = True
# A failed publish is not retried in the request: `run_telephony` enqueues pending rows again.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_WORKER_ENABLE_REMOTE_CONTROL = False
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_WORKER_PREFETCH_MULTIPLIER = 1

MEDIA_ROOT = env.str("MEDIA_ROOT", str(BASE_DIRECTORY / "var" / "media"))

MEGABYTE = 1024 * 1024
DEFAULT_BODY_LIMIT_BYTES = MEGABYTE
BODY_LIMIT_BYTES_BY_PATH = {
    "/api/media": 10 * MEGABYTE,
    "/api/contacts/import": 21 * MEGABYTE,
    "/api/contacts/import/address-book": 21 * MEGABYTE,
    "/api/carrier/mm7": 25 * MEGABYTE,
}
# `BodyLimitMiddleware` enforces the limits above before Django reads a body.
DATA_UPLOAD_MAX_MEMORY_SIZE = None

PASSWORD_HASHERS = ["ringfolk.accounts.hashers.SignInCodeHasher"]
EMAIL_TIMEOUT = 20

# Each value is (request count, window in seconds).
RATE_LIMITS = {
    "code_request_per_address": (5, 900),
    "code_request_per_client": (30, 900),
    "code_attempt_per_address": (15, 3600),
    "code_attempt_per_client": (60, 900),
    "invite_per_workspace": (100, 86400),
    "message_per_member": (600, 3600),
    "dial_per_member": (120, 3600),
    "upload_per_member": (1000, 86400),
    "forward_per_workspace": (env.int("MAX_FORWARDS_PER_DAY", 500), 86400),
    "international_call_per_workspace": (env.int("MAX_INTERNATIONAL_CALLS_PER_DAY", 20), 86400),
    "auto_reply_per_workspace": (env.int("MAX_AUTO_REPLIES_PER_DAY", 200), 86400),
    "number_purchase_per_workspace": (env.int("MAX_NUMBER_PURCHASES_PER_DAY", 10), 86400),
}
MAX_NUMBERS_PER_WORKSPACE = env.int("MAX_NUMBERS_PER_WORKSPACE", 25)

NUMBER_INVENTORY = "ringfolk.numbers.inventory.DatabaseInventory"
BADGE_COUNTER = "ringfolk.threads.selectors.count_unread_threads"

# The real adapters read these settings, whose values `production` assigns.
APNS_CREDENTIALS: dict[str, str] | None
APNS_URL: str
ASTERISK_ARI_PASSWORD: str
ASTERISK_ARI_URL: str
ASTERISK_SIP_WEBSOCKET_URL: str
FCM_SERVICE_ACCOUNT: dict[str, str] | None
FCM_URL: str
STUN_URLS: list[str]
SUMMARY_API_KEY: str
SUMMARY_MAX_INPUT_LENGTH: int
SUMMARY_MODEL: str
SUMMARY_TIMEOUT_SECONDS: int
SUMMARY_URL: str
TRANSCRIPTION_API_KEY: str
TRANSCRIPTION_MODEL: str
TRANSCRIPTION_TIMEOUT_SECONDS: int
TRANSCRIPTION_URL: str
TURN_SECRET: str
TURN_URLS: list[str]

CORS_EXPOSE_HEADERS = ["Content-Disposition", "Content-Range"]

REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["ringfolk.accounts.authentication.SessionTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["ringfolk.accounts.permissions.IsMember"],
    "DEFAULT_PARSER_CLASSES": ["ringfolk.core.json.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["ringfolk.core.json.JsonRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "ringfolk.core.json.JsonContentNegotiation",
    "DEFAULT_METADATA_CLASS": None,
    "DEFAULT_SCHEMA_CLASS": "ringfolk.core.schema.ApiSchema",
    "EXCEPTION_HANDLER": "ringfolk.core.error_responses.handle_exception",
    "NUM_PROXIES": env.int("PROXY_COUNT", 0),
    "UNAUTHENTICATED_USER": None,
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Ringfolk API",
    "VERSION": "1",
    "SERVE_URLCONF": "ringfolk.config.urls",
    "SCHEMA_PATH_PREFIX": "/api",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [
        "ringfolk.events.schema.add_server_events",
        "drf_spectacular.hooks.postprocess_schema_enum_id_removal",
    ],
}

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "plain": {
            "class": "ringfolk.core.log_formatter.RedactingFormatter",
            "format": "{asctime} {levelname} {name} {message}",
            "style": "{",
        }
    },
    "handlers": {"console": {"class": "logging.StreamHandler", "formatter": "plain"}},
    "root": {"handlers": ["console"], "level": "WARNING"},
    "loggers": {
        "ringfolk": {"level": "INFO"},
        "django": {"handlers": [], "level": "ERROR"},
    },
}
