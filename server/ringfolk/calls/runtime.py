"""The loops that `run_telephony` runs for calls."""

import logging
from functools import partial

from django.db import OperationalError

from ringfolk.calls.command_queue import COMMAND_CHANNEL, execute_pending_commands
from ringfolk.calls.downloads import download_pending_recordings
from ringfolk.calls.effects import RECORDING_CHANNEL
from ringfolk.calls.gateway_events import process_due_deadlines, receive_inbound_call, receive_leg_event
from ringfolk.calls.reconciliation import OrphanLegCollector, end_vanished_legs
from ringfolk.calls.tasks import enqueue_due_speech_jobs
from ringfolk.core.loops import Loop, run_once, run_polling_loop
from ringfolk.gateways.voice import (
    GatewayConnected,
    InboundLegArrived,
    VoiceEvent,
    VoiceGateway,
    VoiceGatewayError,
)

logger = logging.getLogger(__name__)

DEADLINE_POLL_SECONDS = 0.1
RETRY_POLL_SECONDS = 0.5
SPEECH_POLL_SECONDS = 5
RECONCILIATION_SECONDS = 30


def handle_voice_event(gateway: VoiceGateway, event: VoiceEvent) -> None:
    if isinstance(event, GatewayConnected):
        end_vanished_legs(gateway)
    elif isinstance(event, InboundLegArrived):
        receive_inbound_call(event)
    else:
        receive_leg_event(event)


def build_loops(gateway: VoiceGateway) -> list[Loop]:
    orphan_collector = OrphanLegCollector(gateway)

    def handle_event(event: VoiceEvent) -> None:
        try:
            run_once(partial(handle_voice_event, gateway, event))
        except (OperationalError, VoiceGatewayError):
            # This restarts the connection, which replays the live legs and reconciles.
            raise
        except Exception:
            logger.exception("Cannot handle %s; the other calls continue", type(event).__name__)

    def reconcile_calls() -> None:
        try:
            end_vanished_legs(gateway)
            orphan_collector.hang_up_orphans()
        except VoiceGatewayError as error:
            logger.warning("Cannot reconcile calls: %s", error)

    execute_commands = partial(execute_pending_commands, gateway)
    download_recordings = partial(download_pending_recordings, gateway)
    return [
        partial(gateway.receive_events, handle_event),
        partial(
            run_polling_loop, execute_commands, interval_seconds=RETRY_POLL_SECONDS, channel=COMMAND_CHANNEL
        ),
        partial(run_polling_loop, process_due_deadlines, interval_seconds=DEADLINE_POLL_SECONDS),
        partial(
            run_polling_loop,
            download_recordings,
            interval_seconds=RETRY_POLL_SECONDS,
            channel=RECORDING_CHANNEL,
        ),
        partial(run_polling_loop, enqueue_due_speech_jobs, interval_seconds=SPEECH_POLL_SECONDS),
        partial(run_polling_loop, reconcile_calls, interval_seconds=RECONCILIATION_SECONDS),
    ]
