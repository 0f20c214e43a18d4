"""Development settings: the fakes, the simulator's routes and no secrets."""

import os

os.environ.setdefault("DATABASE_URL", "postgresql:///ringfolk_development")
os.environ.setdefault("REDIS_URL", "redis://127.0.0.1:6379/0")

from ringfolk.config.base import *  # noqa: F403
from ringfolk.config.base import (
    BASE_DIRECTORY,
    BODY_LIMIT_BYTES_BY_PATH,
    DATABASES,
    INSTALLED_APPS,
    MEGABYTE,
    RATE_LIMITS,
    env,
)

SECRET_KEY = "development-only"
PUBLIC_URL = env.str("PUBLIC_URL", f"http://127.0.0.1:{env.int('SERVER_PORT', 8000)}")
ALLOWED_HOSTS = ["*"]
CORS_ALLOW_ALL_ORIGINS = True
SOCKET_ALLOWED_ORIGINS = "*"
MEDIA_ROOT = env.str("MEDIA_ROOT", str(BASE_DIRECTORY / "var" / "media" / DATABASES["default"]["NAME"]))
WORKSPACE_CREATORS = ["*"]

INSTALLED_APPS += [
    "dev.mail",
    "dev.push",
    "dev.carrier",
    "dev.voice",
    "dev.speech",
    "dev.simulator",
    "dev.seed",
]
ROOT_URLCONF = "dev.urls"
BODY_LIMIT_BYTES_BY_PATH["/dev/messages"] = 25 * MEGABYTE
RATE_LIMITS["code_request_per_client"] = (100_000, 900)
RATE_LIMITS["code_attempt_per_client"] = (100_000, 900)
RATE_LIMITS["message_per_member"] = (100_000, 3600)

EMAIL_BACKEND = "dev.mail.backend.FakeEmailBackend"
DEFAULT_FROM_EMAIL = "Ringfolk <hello@ringfolk.example>"
NUMBER_INVENTORY = "dev.inventory.FakeInventory"
PUSH_SENDER = "dev.push.sender.FakePushSender"
VOICE_GATEWAY = env.str("VOICE_GATEWAY", "dev.voice.gateway.FakeVoiceGateway")
MESSAGING_GATEWAY = env.str("MESSAGING_GATEWAY", "dev.carrier.gateway.FakeMessagingGateway")
TRANSCRIBER = "dev.speech.fakes.FakeTranscriber"
SUMMARIZER = "dev.speech.fakes.FakeSummarizer"
FAKE_SPEECH_DELAY_SECONDS = 1.0
