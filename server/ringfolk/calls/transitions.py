"""Runs the state machine on a stored call. A transition needs the call's row lock."""

from functools import cached_property
from uuid import UUID

from django.utils import timezone

from ringfolk.accounts.models import UserStatus
from ringfolk.calls import effects
from ringfolk.calls.command_queue import enqueue_commands
from ringfolk.calls.machine.dispatch import apply_event, refuse_action_after_end
from ringfolk.calls.machine.events import CallEvent
from ringfolk.calls.machine.state import MACHINE_ADAPTER
from ringfolk.calls.machine.transition import Context, Transition
from ringfolk.calls.models import Call
from ringfolk.calls.routing_log import dump_path
from ringfolk.calls.selectors import get_busy_user_ids
from ringfolk.calls.spending_limits import consume_forward_limits
from ringfolk.numbers.selectors import get_audience_statuses
from ringfolk.threads.models import Transfer


class AvailableUserIds:
    """The members who can take `call`. Most transitions start no ring, so the query runs at first use."""

    def __init__(self, call: Call, statuses_by_user_id: dict[UUID, str]) -> None:
        self._call = call
        self._statuses_by_user_id = statuses_by_user_id

    def __contains__(self, user_id: object) -> bool:
        return user_id in self._user_ids

    @cached_property
    def _user_ids(self) -> set[UUID]:
        statuses = self._statuses_by_user_id.items()
        available_ids = {user_id for user_id, status in statuses if status == UserStatus.AVAILABLE}
        return available_ids - get_busy_user_ids(self._call)


def advance_call(call: Call, event: CallEvent) -> Transfer | None:
    """Apply `event`, and store the new state with its side effects. Return a new transfer record."""
    previous = call.machine
    if previous is None:
        refuse_action_after_end(call.id, event)
        return None

    statuses_by_user_id = get_audience_statuses(call.number)
    transition = apply_event(previous, event, _build_context(call, statuses_by_user_id))
    enqueue_commands(call.id, transition.gateway_commands)
    if transition.machine == previous:
        return None

    machine = transition.machine
    if machine.ended_at and not previous.ended_at:
        effects.request_recordings(call, machine)
    _save_transition(call, transition)
    audience_ids = list(statuses_by_user_id)
    if not call.is_blocked:
        effects.publish_transition(call, previous, machine, audience_ids)
    transfer = transition.committed_transfer
    return effects.record_transfer(call, transfer, audience_ids) if transfer else None


def _build_context(call: Call, statuses_by_user_id: dict[UUID, str]) -> Context:
    return Context(
        now=timezone.now(),
        available_user_ids=AvailableUserIds(call, statuses_by_user_id),
        authorize_forward=lambda e164: consume_forward_limits(call.number.workspace, e164),
        is_recording_enabled=call.number.recording_enabled,
        records_every_call=call.number.record_every_call,
    )


def _save_transition(call: Call, transition: Transition) -> None:
    machine = transition.machine
    has_ended = bool(machine.final_state and machine.ended_at)
    values = {
        "version": call.version + 1,
        "state": machine.call_state,
        "answered_at": machine.answered_at,
        "answered_by_id": machine.answered_by_id,
        "routing_path": machine.routing_path,
        "routing_log_json": call.routing_log_json + dump_path(transition.path, transition.occurred_at),
        "deadline_at": machine.next_deadline_at,
        "leg_ids": [leg.id for leg in machine.legs],
        "participant_ids": [leg.user_id for leg in machine.legs if leg.user_id],
        "machine_json": None if has_ended else MACHINE_ADAPTER.dump_python(machine, mode="json"),
    }
    changed_fields = [name for name, value in values.items() if getattr(call, name) != value]
    for name in changed_fields:
        setattr(call, name, values[name])
    call.machine = None if has_ended else machine
    if has_ended:
        call.ended_at = machine.ended_at
        call.end_reason = machine.end_reason
        call.duration_sec = machine.duration_seconds
    # The first transition inserts the row, and the last one also stores what its effects changed.
    call.save(update_fields=None if call.version == 1 or has_ended else changed_fields)
