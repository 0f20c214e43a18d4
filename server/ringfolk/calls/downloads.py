"""Moves the audio of ended calls from the gateway to media storage."""

import logging
import wave
from datetime import timedelta
from tempfile import TemporaryFile
from typing import IO

from django.core.files import File
from django.db import transaction
from django.db.models import Exists, OuterRef
from django.utils import timezone

from ringfolk.calls.choices import CallState, JobState, RecordingKind
from ringfolk.calls.command_queue import enqueue_commands
from ringfolk.calls.effects import publish_change, report_unanswered_call
from ringfolk.calls.locks import lock_call
from ringfolk.calls.machine import commands
from ringfolk.calls.machine.events import VoicemailMeasured
from ringfolk.calls.machine.state import format_gateway_id
from ringfolk.calls.models import Call, GatewayCommand, Recording
from ringfolk.calls.tasks import start_speech_job
from ringfolk.calls.transitions import advance_call
from ringfolk.gateways.voice import VoiceGateway
from ringfolk.media.models import Media, MediaKind
from ringfolk.media.services import store_media
from ringfolk.numbers.selectors import get_number_audience_ids
from ringfolk.routing.audio import WAV_MIME, measure_wav

logger = logging.getLogger(__name__)

MIN_VOICEMAIL_MS = 1000
RETRY_DELAY = timedelta(seconds=5)


def download_pending_recordings(gateway: VoiceGateway) -> None:
    # The commands that start and end a recording must be executed before it is fetched.
    has_commands = Exists(GatewayCommand.objects.filter(call_id=OuterRef("call_id")))
    recordings = Recording.objects.filter(~has_commands, media=None, job_due_at__lte=timezone.now())
    # Voicemails come first: their calls have no final state until they are measured.
    for recording in recordings.order_by("-kind", "job_due_at"):
        try:
            with TemporaryFile() as file:
                exists = gateway.fetch_recording(format_gateway_id(recording.call_id, recording.kind), file)
                _save_download(recording, file if exists else None)
        except Exception:
            logger.exception("The download of recording %s failed and will be retried", recording.id)
            recordings.filter(id=recording.id).update(job_due_at=timezone.now() + RETRY_DELAY)


@transaction.atomic
def _save_download(recording: Recording, file: IO[bytes] | None) -> None:
    call = lock_call(recording.call_id)
    if call is None or not Recording.objects.filter(id=recording.id, media=None).exists():
        return
    is_voicemail = recording.kind == RecordingKind.VOICEMAIL
    media = _store_audio(call, file, is_voicemail=is_voicemail) if file else None
    enqueue_commands(call.id, [commands.DeleteRecording(format_gateway_id(call.id, recording.kind))])
    if media:
        recording.call, recording.media = call, media
        recording.save()
    else:
        recording.delete()

    if not is_voicemail:
        call.summary_state = call.summary_state if media else JobState.NONE
        publish_change(call)
    elif call.machine:
        advance_call(call, VoicemailMeasured(has_message=media is not None))
    elif media:
        # The download took so long that the call has already ended without its voicemail.
        call.state = CallState.VOICEMAIL
        publish_change(call)
        report_unanswered_call(call, get_number_audience_ids(call.number))
    if media:
        start_speech_job(recording)


def _store_audio(call: Call, file: IO[bytes], *, is_voicemail: bool) -> Media | None:
    """Return None for audio that is empty, or too short to be a voicemail."""
    try:
        measurement = measure_wav(file)
    except (EOFError, wave.Error) as error:
        logger.warning("The audio of call %s is not a WAV file: %r", call.id, error)
        return None
    if measurement.duration_ms < (MIN_VOICEMAIL_MS if is_voicemail else 1):
        return None
    return store_media(
        File(file, name="audio.wav"),
        workspace_id=call.workspace_id,
        number_id=call.number_id,
        kind=MediaKind.VOICEMAIL if is_voicemail else MediaKind.RECORDING,
        mime=WAV_MIME,
        duration_ms=measurement.duration_ms,
        peaks=measurement.peaks,
    )
