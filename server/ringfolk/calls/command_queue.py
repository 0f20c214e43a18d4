"""Gateway commands are stored with the transition that causes them, and executed after its commit."""

import logging
from collections.abc import Sequence
from dataclasses import asdict
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from pydantic import TypeAdapter

from ringfolk.calls.machine.commands import Command, Dial
from ringfolk.calls.models import GatewayCommand
from ringfolk.calls.selectors import filter_live_calls
from ringfolk.core.loops import notify_channel
from ringfolk.gateways.voice import VoiceGateway, VoiceGatewayError

logger = logging.getLogger(__name__)

COMMAND_CHANNEL = "voice_commands"
# A command that still fails at this age is dropped. Deadlines and reconciliation repair its call.
RETRY_DURATION = timedelta(seconds=30)
ADAPTERS_BY_NAME: dict[str, TypeAdapter[Command]] = {
    command_type.__name__: TypeAdapter(command_type) for command_type in Command.__subclasses__()
}


def enqueue_commands(call_id: UUID | None, commands: Sequence[Command]) -> None:
    if commands:
        GatewayCommand.objects.bulk_create(
            GatewayCommand(call_id=call_id, name=type(command).__name__, arguments=asdict(command))
            for command in commands
        )
        notify_channel(COMMAND_CHANNEL)


def execute_pending_commands(gateway: VoiceGateway) -> None:
    """Execute commands until none is left. A failure postpones only the commands of its own call."""
    postponed_call_ids: set[UUID | None] = set()
    while True:
        rows = GatewayCommand.objects.order_by("id").values_list("id", "call_id")
        pending = [(row_id, call_id) for row_id, call_id in rows if call_id not in postponed_call_ids]
        if not pending:
            return
        for row_id, call_id in pending:
            if call_id not in postponed_call_ids and not _execute_row(gateway, row_id):
                postponed_call_ids.add(call_id)


@transaction.atomic
def _execute_row(gateway: VoiceGateway, row_id: int) -> bool:
    """Return False if the command must be retried. Waiting for the row lock preserves the order."""
    row = GatewayCommand.objects.select_for_update().filter(id=row_id).first()
    if row is None:
        return True
    try:
        with transaction.atomic():
            ADAPTERS_BY_NAME[row.name].validate_python(row.arguments).apply_to_gateway(gateway)
    except Exception as error:
        should_retry = _should_retry(row)
        outcome = "will be retried" if should_retry else "dropped"
        is_unexpected = not isinstance(error, VoiceGatewayError)
        logger.warning("%s of call %s %s: %s", row.name, row.call_id, outcome, error, exc_info=is_unexpected)
        if should_retry:
            return False
    row.delete()
    return True


def _should_retry(row: GatewayCommand) -> bool:
    """Return False for an expired command, and for the dial of a leg that has left its call."""
    if timezone.now() - row.created_at > RETRY_DURATION:
        return False
    if row.name == Dial.__name__:
        return filter_live_calls().filter(leg_ids__contains=[row.arguments["leg_id"]]).exists()
    return True
