"""The actions of a party on the telephone network, against the fake gateway.

Each action first and last executes the pending gateway work itself, so that its result does not
depend on how quickly `run_telephony` wakes.
"""

from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from dev.voice.gateway import FakeVoiceGateway, filter_live_legs
from dev.voice.models import FakeLeg, FakeRecording
from ringfolk.calls.choices import LegState
from ringfolk.calls.command_queue import execute_pending_commands
from ringfolk.calls.downloads import download_pending_recordings
from ringfolk.calls.gateway import get_voice_gateway
from ringfolk.calls.machine.routing import MAX_VOICEMAIL_SECONDS
from ringfolk.calls.models import Call
from ringfolk.calls.selectors import filter_live_calls
from ringfolk.core.errors import ConflictError, NotFoundError
from ringfolk.core.phone_numbers import normalize_inbound_address
from ringfolk.gateways.voice import DigitPressed, InboundLegArrived, LegEndCause, LegJoined


@dataclass(frozen=True)
class PartyView:
    """A call as one party on the telephone network experiences it."""

    call: Call
    leg: FakeLeg


def get_gateway() -> FakeVoiceGateway:
    gateway = get_voice_gateway()
    if not isinstance(gateway, FakeVoiceGateway):
        raise ConflictError("real_gateway", "VOICE_GATEWAY is not the fake gateway.")
    return gateway


def process_pending_work() -> None:
    gateway = get_gateway()
    execute_pending_commands(gateway)
    download_pending_recordings(gateway)
    execute_pending_commands(gateway)


def start_call(from_: str | None, to: str, started_at: datetime | None = None) -> PartyView:
    now = timezone.now()
    with transaction.atomic():
        leg = FakeLeg.objects.create(
            id=f"inbound-{uuid4()}",
            party_address=from_,
            business_address=to,
            clock_offset=(started_at or now) - now,
        )
        get_gateway().handle_event(InboundLegArrived(leg.id, from_, to, started_at or now))
    process_pending_work()
    call = Call.objects.filter(provider_id=leg.id).first()
    if call is None:
        raise NotFoundError("number_not_in_service", f"No workspace owns the number {to!r}.")
    FakeLeg.objects.filter(id=leg.id).update(party_address=call.from_e164, business_address=call.to_e164)
    return get_party_view(call.id)


def get_party_view(call_id: UUID, e164: str | None = None) -> PartyView:
    """Return the view of the party with `e164`, by default the customer."""
    execute_pending_commands(get_gateway())
    call = _get_call(call_id)
    address = (
        normalize_inbound_address(e164, call.number.workspace.country) if e164 else call.counterpart_e164
    )
    is_of_call = Q(id=call.provider_id) | Q(id__startswith=str(call.id))
    # A party can be dialed more than once. Descending order puts a live leg, without an end, first.
    leg = (
        FakeLeg.objects.filter(is_of_call, is_device=False, party_address=address)
        .order_by("-ended_at")
        .first()
    )
    if leg is None:
        raise NotFoundError("not_found", f"Call {call_id} has no leg for that party.")
    return PartyView(call, leg)


def list_party_views(e164: str) -> list[PartyView]:
    """Return the live calls of a party: as the caller, the callee, or a forward or transfer target."""
    legs = (
        filter_live_legs().filter(party_address=normalize_inbound_address(e164, "US")).order_by("created_at")
    )
    return [
        PartyView(call, leg)
        for leg in legs
        for call in filter_live_calls().filter(leg_ids__contains=[leg.id])
    ]


def answer(call_id: UUID, e164: str | None = None) -> None:
    """Answer as `e164`, by default as whichever party is being dialed."""
    with _act_as_party(call_id, e164 or _find_party_in_state(call_id, LegState.JOINING)) as view:
        if not view.leg.is_answered:
            get_gateway().answer(view.leg.id)
            get_gateway().handle_event(LegJoined(view.leg.id, _get_call_time(view.call)))


def press_digits(call_id: UUID, digits: str, e164: str | None = None) -> None:
    """Press keys as `e164`, by default as a target who is asked to press 1, or else as the customer."""
    for digit in digits:
        with _act_as_party(call_id, e164 or _find_party_in_state(call_id, LegState.SCREENING)) as view:
            get_gateway().handle_event(DigitPressed(view.leg.id, digit, _get_call_time(view.call)))


def leave_voicemail(call_id: UUID, duration_sec: float, is_silent: bool = False) -> None:
    """Speak for `duration_sec` after the beep, then hang up."""
    duration = timedelta(seconds=min(duration_sec, MAX_VOICEMAIL_SECONDS))
    with _act_as_party(call_id, None) as view:
        if not FakeRecording.objects.filter(leg_id=view.leg.id).update(
            duration=duration, is_silent=is_silent
        ):
            raise ConflictError("not_at_voicemail", f"Call {call_id} has not reached voicemail.")
        get_gateway().end_leg(view.leg, LegEndCause.HANGUP, _get_call_time(view.call) + duration)


def hang_up(
    call_id: UUID, duration_sec: float | None = None, e164: str | None = None, is_silent: bool = False
) -> None:
    """Hang up, or reject a ringing call as busy. `duration_sec` counts from the answer, if any."""
    view = get_party_view(call_id, e164)
    if view.leg.ended_at:
        return
    ended_at = now = _get_call_time(view.call)
    if duration_sec is not None:
        ended_at = (view.call.answered_at or view.call.started_at) + timedelta(seconds=duration_sec)
    for recording in FakeRecording.objects.filter(bridge_id__startswith=str(call_id)):
        recording.is_silent = is_silent
        if recording.resumed_at:
            recording.duration += max(timedelta(0), timezone.now() - recording.resumed_at + (ended_at - now))
            recording.resumed_at = None
        recording.save()
    get_gateway().end_leg(
        view.leg, LegEndCause.HANGUP if view.leg.is_answered else LegEndCause.BUSY, ended_at
    )
    process_pending_work()


@contextmanager
def _act_as_party(call_id: UUID, e164: str | None) -> Iterator[PartyView]:
    view = get_party_view(call_id, e164)
    if view.leg.ended_at:
        raise ConflictError("call_ended", f"That party has left call {call_id}.")
    yield view
    process_pending_work()


def _get_call(call_id: UUID) -> Call:
    call = Call.objects.select_related("number__workspace").filter(id=call_id).first()
    if call is None:
        raise NotFoundError("not_found", f"Call {call_id} does not exist.")
    return call


def _find_party_in_state(call_id: UUID, state: LegState) -> str | None:
    machine = _get_call(call_id).machine
    return (
        next((leg.e164 for leg in machine.legs if leg.e164 and leg.state == state), None) if machine else None
    )


def _get_call_time(call: Call) -> datetime:
    return timezone.now() + (call.machine.clock_offset if call.machine else timedelta(0))
