"""Repairs the differences between the stored calls and the gateway's legs, which lost events cause."""

from django.utils import timezone

from ringfolk.calls.choices import LegState
from ringfolk.calls.command_queue import enqueue_commands
from ringfolk.calls.gateway_events import receive_leg_event
from ringfolk.calls.machine import commands
from ringfolk.calls.selectors import filter_live_calls
from ringfolk.gateways.voice import LegEndCause, LegEnded, VoiceGateway

CONNECTED_LEG_STATES = (LegState.JOINED, LegState.SCREENING)


def end_vanished_legs(gateway: VoiceGateway) -> None:
    """End the connected legs that the gateway no longer has. A joining leg has its own deadline."""
    # Reading the calls first means that a leg which joins in between is not classified as lost.
    machines = [call.machine for call in filter_live_calls() if call.machine]
    if not machines:
        return
    live_leg_ids = gateway.list_leg_ids()
    for machine in machines:
        events = []
        for leg in machine.legs:
            if leg.state in CONNECTED_LEG_STATES and leg.id not in live_leg_ids:
                ended_at = gateway.get_leg_end_time(leg.id) or timezone.now() + machine.clock_offset
                # A device may still rejoin; a party on the telephone network cannot.
                cause = LegEndCause.FAILURE if leg.user_id else LegEndCause.HANGUP
                events.append(LegEnded(leg.id, cause, ended_at))
        for event in sorted(events, key=lambda event: event.occurred_at):
            receive_leg_event(event)


class OrphanLegCollector:
    """Hangs up legs that belong to no call, such as those of a deleted workspace.

    A leg must be unknown in two consecutive scans, because a new caller's leg precedes its call.
    """

    def __init__(self, gateway: VoiceGateway) -> None:
        self._gateway = gateway
        self._unknown_leg_ids: set[str] = set()

    def hang_up_orphans(self) -> None:
        unknown_leg_ids = self._gateway.list_leg_ids()
        for leg_ids in filter_live_calls().values_list("leg_ids", flat=True):
            unknown_leg_ids -= set(leg_ids)
        enqueue_commands(
            None, [commands.HangUp(leg_id) for leg_id in unknown_leg_ids & self._unknown_leg_ids]
        )
        self._unknown_leg_ids = unknown_leg_ids
