"""What members do to live calls."""

import logging
from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from ringfolk.accounts.models import Session, User
from ringfolk.accounts.selectors import get_member
from ringfolk.calls.choices import CallDirection, CallState
from ringfolk.calls.gateway import get_voice_gateway
from ringfolk.calls.gateway_events import receive_leg_event
from ringfolk.calls.locks import lock_calls, lock_member_calls, lock_visible_call
from ringfolk.calls.machine import events
from ringfolk.calls.machine.state import CallMachine, TransferKind
from ringfolk.calls.models import Call
from ringfolk.calls.selectors import (
    MAX_CALLS_PER_MEMBER,
    filter_live_calls,
    get_visible_call,
    require_call_access,
)
from ringfolk.calls.spending_limits import enforce_international_limit
from ringfolk.calls.transitions import advance_call
from ringfolk.core.compiled_queries import CompiledQuery, Parameter
from ringfolk.core.errors import ConflictError, InvalidInputError, UnavailableError
from ringfolk.core.phone_numbers import parse_dial_target
from ringfolk.core.rate_limits import enforce_rate_limit
from ringfolk.gateways.voice import DeviceCredentials, LegEndCause, LegEnded, VoiceGatewayError
from ringfolk.numbers.models import PhoneNumber
from ringfolk.numbers.selectors import can_access_number, get_visible_number, require_active_number
from ringfolk.routing.selectors import get_flow_greetings, get_number_flow
from ringfolk.threads.models import Transfer
from ringfolk.threads.selectors import filter_assigned_threads, lock_threads
from ringfolk.threads.services import get_or_create_thread, unassign_threads

logger = logging.getLogger(__name__)

PLACED_CALL_QUERY = CompiledQuery(
    Call.objects.filter(placed_by_id=Parameter("user_id"), client_id=Parameter("client_id"))
)
LOCK_MEMBER_QUERY = CompiledQuery(
    User.objects.filter(id=Parameter("user_id")).select_for_update(no_key=True).values_list("id")
)


@dataclass(frozen=True)
class CallJoin:
    call: Call
    leg_id: str
    credentials: DeviceCredentials


def place_call(session: Session, *, client_id: str, number_id: UUID, to_e164: str) -> CallJoin:
    """Start an outbound call. A repeated `client_id` rejoins the call that it started."""
    user = session.user
    number = get_visible_number(user, number_id)
    require_active_number(number)
    to_e164 = _parse_target(to_e164, number)
    with transaction.atomic():
        _lock_member(user)
        if call := PLACED_CALL_QUERY.fetch_first(user_id=user.id, client_id=client_id):
            call, _ = _advance_as_current_call(user, call.id, events.MemberAnswered(user.id, session.id))
        else:
            enforce_rate_limit("dial_per_member", str(user.id))
            other_calls = lock_member_calls(user, None).values()
            call = _build_outbound_call(user, number, client_id, to_e164)
            # The first transition always changes the machine, so it inserts the row.
            _switch_to_call(user, call, other_calls, events.OutboundCallPlaced(user.id, session.id))
            # Last, because an inbound call also locks its thread before this limit's row.
            enforce_international_limit(number.workspace, to_e164)
    return _create_join(user, call)


def answer_call(session: Session, call_id: UUID) -> CallJoin:
    """Take a ringing call, or rejoin it from the device that already has it."""
    user = session.user
    call, _ = _advance_as_current_call(user, call_id, events.MemberAnswered(user.id, session.id))
    return _create_join(user, call)


def decline_call(session: Session, call_id: UUID) -> Call:
    return _advance_visible_call(session.user, call_id, events.MemberDeclined(session.user_id, session.id))


def hang_up_call(user: User, call_id: UUID) -> Call:
    return _advance_visible_call(user, call_id, events.MemberHungUp(user.id))


def hold_call(user: User, call_id: UUID) -> Call:
    return _advance_visible_call(user, call_id, events.HoldChanged(user.id, is_held=True))


def resume_call(user: User, call_id: UUID) -> Call:
    call, _ = _advance_as_current_call(user, call_id, events.HoldChanged(user.id, is_held=False))
    return call


def set_recording(user: User, call_id: UUID, *, is_recording: bool) -> Call:
    return _advance_visible_call(user, call_id, events.RecordingToggled(user.id, is_recording))


def transfer_call(
    user: User, call_id: UUID, *, kind: TransferKind, to_user_id: UUID | None, to_e164: str | None
) -> tuple[Call, Transfer | None]:
    """Start a transfer. A cold one has its record at once, a warm one when it completes."""
    number = get_visible_call(user, call_id).number
    if to_user_id and (to_user_id == user.id or not can_access_number(get_member(user, to_user_id), number)):
        message = f"toUserId must be another member with access to number {number.id}."
        raise InvalidInputError("invalid_transfer_target", message, {"toUserId": ["invalid_transfer_target"]})
    event = events.TransferRequested(
        user.id, kind, to_user_id, _parse_target(to_e164, number) if to_e164 else None
    )
    if event.to_e164:
        enforce_rate_limit("dial_per_member", str(user.id))
        enforce_international_limit(number.workspace, event.to_e164)
    if kind == "warm":
        return _advance_as_current_call(user, call_id, event)
    with transaction.atomic():
        call = lock_visible_call(user, call_id)
        return call, advance_call(call, event)


def confirm_transfer(user: User, call_id: UUID) -> Call:
    return _advance_visible_call(user, call_id, events.TransferConfirmed(user.id))


def cancel_transfer(user: User, call_id: UUID) -> Call:
    return _advance_visible_call(user, call_id, events.TransferCanceled(user.id))


@transaction.atomic
def remove_from_calls_and_threads(user_ids: Collection[UUID], number_ids: Collection[UUID]) -> None:
    """Take members out of the live calls and assignments of numbers that they can no longer access.

    Every thread is locked before the first transition, because a transition that forwards its call
    locks a spending limit, and a new call locks its thread before that limit.
    """
    calls = lock_calls(filter_live_calls().filter(number_id__in=number_ids))
    assigned_thread_ids = filter_assigned_threads(user_ids, number_ids).values_list("id", flat=True)
    lock_threads([*assigned_thread_ids, *(call.thread_id for call in calls)])
    unassign_threads(user_ids, number_ids)
    for call in calls:
        for user_id in user_ids:
            advance_call(call, events.MemberLostAccess(user_id))


def stop_number_recordings(number_id: UUID) -> None:
    """Stop recording the live calls of a number that no longer permits it."""
    for call in lock_calls(filter_live_calls().filter(number_id=number_id)):
        advance_call(call, events.RecordingDisabled())


@transaction.atomic
def _advance_visible_call(user: User, call_id: UUID, event: events.MemberEvent) -> Call:
    call = lock_visible_call(user, call_id)
    advance_call(call, event)
    return call


@transaction.atomic
def _advance_as_current_call(
    user: User, call_id: UUID, event: events.MemberEvent
) -> tuple[Call, Transfer | None]:
    """Apply an event after which the member talks on this call, and hold the member's other call."""
    _lock_member(user)
    calls = lock_member_calls(user, call_id)
    call = require_call_access(user, calls.pop(call_id, None))
    return call, _switch_to_call(user, call, calls.values(), event)


def _switch_to_call(
    user: User, call: Call, other_calls: Collection[Call], event: events.MemberEvent
) -> Transfer | None:
    is_new_participant = user.id not in call.participant_ids
    transfer = advance_call(call, event)
    if call.state == CallState.ON_HOLD:
        return transfer
    if is_new_participant and len(other_calls) >= MAX_CALLS_PER_MEMBER:
        raise ConflictError("too_many_calls", f"User {user.id} is already on {len(other_calls)} calls.")
    for other_call in other_calls:
        advance_call(other_call, events.HoldChanged(user.id, is_held=True))
    return transfer


def _lock_member(user: User) -> None:
    """Serialize the requests that change which of a member's calls is the current one."""
    LOCK_MEMBER_QUERY.fetch_rows(user_id=user.id)


def _parse_target(text: str, number: PhoneNumber) -> str:
    e164 = parse_dial_target(text, number.workspace.country)
    if e164 == number.e164:
        raise InvalidInputError("own_number", f"toE164 {e164} is the business number of the call.")
    return e164


def _build_outbound_call(user: User, number: PhoneNumber, client_id: str, to_e164: str) -> Call:
    call = Call(
        workspace_id=number.workspace_id,
        number=number,
        thread=get_or_create_thread(number, [to_e164], lock=True),
        direction=CallDirection.OUTBOUND,
        from_e164=number.e164,
        to_e164=to_e164,
        campaign_tag=number.campaign_tag,
        client_id=client_id,
        placed_by=user,
        started_at=timezone.now(),
    )
    # An outbound call uses the flow only for its voicemail greeting, after an unanswered cold transfer.
    flow = get_number_flow(number)
    call.machine = CallMachine(
        call_id=call.id,
        direction=CallDirection.OUTBOUND,
        business_e164=number.e164,
        customer_e164=to_e164,
        flow=flow,
        greetings=get_flow_greetings(number.workspace_id, flow),
    )
    return call


def _create_join(user: User, call: Call) -> CallJoin:
    """Get the credentials of the member's new leg.

    If the gateway fails, a first join fails at once; a rejoin may be repeated until its leg times out.
    """
    leg_id = next(leg.id for leg in call.participants if leg.user_id == user.id)
    try:
        credentials = get_voice_gateway().create_device_leg(leg_id)
    except VoiceGatewayError as error:
        logger.warning("Cannot create leg %s: %s", leg_id, error)
        if not (call.machine and call.machine.was_connected):
            receive_leg_event(LegEnded(leg_id, LegEndCause.FAILURE, timezone.now()))
        raise UnavailableError("telephony_unavailable", "The voice gateway is unavailable.") from error
    return CallJoin(call, leg_id, credentials)
