"""Feeds the voice gateway's events, and due deadlines, to the calls that they concern."""

import logging

from django.db import transaction
from django.utils import timezone

from ringfolk.calls.choices import CallDirection
from ringfolk.calls.command_queue import enqueue_commands
from ringfolk.calls.locks import lock_calls, lock_leg_call
from ringfolk.calls.machine import commands, events
from ringfolk.calls.machine.state import CallMachine
from ringfolk.calls.models import Call
from ringfolk.calls.selectors import filter_live_calls
from ringfolk.calls.transitions import advance_call
from ringfolk.core.compiled_queries import CompiledQuery, Parameter
from ringfolk.core.phone_numbers import find_e164, normalize_inbound_address
from ringfolk.gateways.voice import InboundLegArrived, LegEvent, LegJoined
from ringfolk.numbers.models import NumberStatus, PhoneNumber
from ringfolk.numbers.selectors import find_active_number
from ringfolk.routing.hours import is_open_at
from ringfolk.routing.selectors import get_flow_greetings, get_number_flow, get_schedule
from ringfolk.threads.selectors import is_blocked
from ringfolk.threads.services import create_withheld_thread, get_or_create_thread

logger = logging.getLogger(__name__)

MAX_CALLER_DIGITS = 20
MAX_CALLS_BETWEEN_BUSINESS_NUMBERS = 3

PROVIDER_CALL_QUERY = CompiledQuery(Call.objects.filter(provider_id=Parameter("provider_id")))
CALLER_LIVE_CALLS_QUERY = CompiledQuery(
    filter_live_calls()
    .filter(number_id=Parameter("number_id"), from_e164=Parameter("caller"))
    .values_list("id")
)


@transaction.atomic(savepoint=False)
def receive_inbound_call(event: InboundLegArrived) -> Call | None:
    """Start routing a call, or reject it and return None if it is for no active number or is looping."""
    if call := PROVIDER_CALL_QUERY.fetch_first(provider_id=event.leg_id):
        return call
    number = find_dialed_number(event.to_address)
    caller = _parse_caller(event.from_address, number) if number else None
    if number is None or (caller and _is_forwarding_loop(caller, number)):
        enqueue_commands(None, [commands.HangUp(event.leg_id)])
        return None

    call = Call(
        workspace_id=number.workspace_id,
        number=number,
        thread=get_or_create_thread(number, [caller], lock=True)
        if caller
        else create_withheld_thread(number),
        direction=CallDirection.INBOUND,
        from_e164=caller,
        to_e164=number.e164,
        campaign_tag=number.campaign_tag,
        is_blocked=caller is not None and is_blocked(number.workspace_id, caller),
        provider_id=event.leg_id,
        started_at=event.occurred_at,
    )
    flow = get_number_flow(number)
    call.machine = CallMachine(
        call_id=call.id,
        direction=CallDirection.INBOUND,
        business_e164=number.e164,
        customer_e164=caller,
        clock_offset=event.occurred_at - timezone.now(),
        flow=flow,
        greetings=get_flow_greetings(number.workspace_id, flow),
        is_open=not flow.has_hours_step or is_open_at(get_schedule(number.workspace), event.occurred_at),
    )
    # The first transition always changes the machine, so it inserts the row.
    advance_call(call, events.InboundCallStarted(event.leg_id, call.is_blocked))
    return call


@transaction.atomic(savepoint=False)
def receive_leg_event(event: LegEvent) -> None:
    if call := lock_leg_call(event.leg_id):
        advance_call(call, event)
    elif isinstance(event, LegJoined):
        enqueue_commands(None, [commands.HangUp(event.leg_id)])


def process_due_deadlines() -> None:
    due_calls = filter_live_calls().filter(deadline_at__lte=timezone.now())
    for call_id in due_calls.order_by("deadline_at").values_list("id", flat=True):
        try:
            with transaction.atomic():
                for call in lock_calls(due_calls.filter(id=call_id), skip_locked=True):
                    advance_call(call, events.DeadlineReached())
        except Exception:
            logger.exception("The deadline of call %s failed; the other calls continue", call_id)


def find_dialed_number(address: str) -> PhoneNumber | None:
    """Trunks send the dialed number in E.164, without the plus sign, or in the national format."""
    digits = "".join(char for char in address if char.isascii() and char.isdigit())
    if number := find_active_number(f"+{digits}"):
        return number
    if address.startswith("+") or not digits:
        return None
    candidates = PhoneNumber.objects.filter(e164__endswith=digits.lstrip("0"), status=NumberStatus.ACTIVE)
    for number in candidates.select_related("workspace"):
        if find_e164(digits, number.workspace.country) == number.e164:
            return number
    return None


def _is_forwarding_loop(caller: str, number: PhoneNumber) -> bool:
    """Two business numbers that forward to each other would otherwise call each other without end."""
    call_count = len(CALLER_LIVE_CALLS_QUERY.fetch_rows(number_id=number.id, caller=caller))
    return call_count >= MAX_CALLS_BETWEEN_BUSINESS_NUMBERS and find_active_number(caller) is not None


def _parse_caller(address: str | None, number: PhoneNumber) -> str | None:
    """Return None for a caller ID that is not dialable: withheld, alphanumeric, or the dialed number."""
    caller = normalize_inbound_address(address or "", number.workspace.country)
    digits = caller.removeprefix("+")
    is_number = digits.isascii() and digits.isdigit() and len(digits) <= MAX_CALLER_DIGITS
    return caller if is_number and caller != number.e164 else None
