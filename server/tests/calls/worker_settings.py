"""Settings of the processes that `test_killed_worker` starts: a real broker and the HTTP speech adapters."""

from dev.settings import *  # noqa: F403
from dev.settings import CELERY_BROKER_TRANSPORT_OPTIONS, env

# The prefix hides the queues from every other worker of the same Redis.
CELERY_BROKER_TRANSPORT_OPTIONS["global_keyprefix"] = env.str("BROKER_KEY_PREFIX")

TRANSCRIBER = "ringfolk.gateways.speech_http.build_transcriber"
SUMMARIZER = "ringfolk.gateways.speech_http.build_summarizer"
TRANSCRIPTION_URL = SUMMARY_URL = env.str("SPEECH_URL")
TRANSCRIPTION_MODEL = SUMMARY_MODEL = "operator-model"
TRANSCRIPTION_API_KEY = SUMMARY_API_KEY = ""
TRANSCRIPTION_TIMEOUT_SECONDS = SUMMARY_TIMEOUT_SECONDS = 600
SUMMARY_MAX_INPUT_LENGTH = 6000
