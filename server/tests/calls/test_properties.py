"""For generated valid flows and event sequences, every call ends cleanly."""

import random
from datetime import UTC, datetime, timedelta
from uuid import UUID

from hypothesis import given, settings
from hypothesis import strategies as st

from ringfolk.calls.choices import FINAL_STATES, CallDirection, LegState
from ringfolk.calls.machine import commands, events
from ringfolk.calls.machine.dispatch import apply_event
from ringfolk.calls.machine.state import MACHINE_ADAPTER, CallMachine
from ringfolk.calls.machine.transition import Context
from ringfolk.core.errors import ApiError
from ringfolk.gateways import voice
from ringfolk.routing import steps
from ringfolk.routing.validation import FlowScope, find_violations

USER_IDS = [UUID(int=index) for index in (1, 2, 3)]
SCOPE = FlowScope(member_ids=USER_IDS, member_ids_with_access=USER_IDS, greeting_ids=[], number_e164s=[])
EXTERNAL_E164 = "+19175550199"
CUSTOMER_LEG_ID = "customer"
MAX_TIMEOUT_COUNT = 200

user_ids = st.sampled_from(USER_IDS)


@st.composite
def generate_flows(draw):
    """Steps lead forward, except that a menu's option 2 leads anywhere."""
    step_ids = [f"step-{index}" for index in range(draw(st.integers(1, 6)))]
    flow_steps = []
    for index, step_id in enumerate(step_ids):
        later_ids = step_ids[index + 1 :]
        references = st.sampled_from([*later_ids, None])
        ring_fields = {"id": st.just(step_id), "next_step": references, "plays_greeting": st.booleans()}
        targets = st.builds(steps.TraversalTarget, user_id=user_ids) | st.just(
            steps.TraversalTarget(e164=EXTERNAL_E164)
        )
        choices = [
            st.builds(steps.RingGroupStep, **ring_fields, user_ids=st.permutations(USER_IDS).map(tuple)),
            st.builds(steps.TraversalStep, **ring_fields, targets=st.lists(targets, max_size=3).map(tuple)),
            st.builds(steps.ForwardStep, **ring_fields, e164=st.just(EXTERNAL_E164)),
            st.builds(steps.HoursStep, id=st.just(step_id), open_step=references, closed_step=references),
            st.just(steps.VoicemailStep(id=step_id)),
        ]
        if later_ids:
            options = st.tuples(
                st.builds(steps.MenuOption, digit=st.just("1"), target_step=st.sampled_from(later_ids)),
                st.builds(steps.MenuOption, digit=st.just("2"), target_step=st.sampled_from(step_ids)),
            )
            choices.append(st.builds(steps.IvrStep, id=st.just(step_id), options=options))
        flow_steps.append(draw(st.one_of(choices)))
    assert find_violations(flow_steps, SCOPE) == []
    return steps.Flow(name="Generated", steps=tuple(flow_steps))


class Simulation:
    """Runs the state machine, and tracks from its commands alone what exists on the switch."""

    def __init__(self, machine):
        self.machine = machine
        self.now = datetime(2027, 1, 11, tzinfo=UTC)
        self.available_user_ids = frozenset(USER_IDS)
        self.leg_ids = set()
        self.bridge_ids_by_leg = {}
        self.bridge_ids = set()
        self.is_capturing = False
        self.final_states = []

    def apply_event(self, event):
        context = Context(
            now=self.now,
            available_user_ids=self.available_user_ids,
            is_recording_enabled=True,
            records_every_call=True,
        )
        try:
            transition = apply_event(self.machine, event, context)
        except ApiError:
            return
        if transition.machine.final_state != self.machine.final_state:
            self.final_states.append(transition.machine.final_state)
        self.machine = transition.machine
        self.leg_ids |= {leg.id for leg in self.machine.legs}
        if isinstance(event, voice.LegEnded):
            self.bridge_ids_by_leg.pop(event.leg_id, None)
        for command in transition.gateway_commands:
            self._execute_command(command)
        self._check_invariants()

    def reach_deadline(self):
        self.now = max(self.now, self.machine.next_deadline_at or self.now)
        self.apply_event(events.DeadlineReached())

    def _execute_command(self, command):
        match command:
            case commands.HangUp(leg_id):
                self.leg_ids.discard(leg_id)
                self.bridge_ids_by_leg.pop(leg_id, None)
            case commands.Hold(leg_id) | commands.StartRingback(leg_id) | commands.Play(leg_id):
                self.bridge_ids_by_leg.pop(leg_id, None)
            case commands.Connect(leg_id, bridge_id):
                self.bridge_ids_by_leg[leg_id] = bridge_id
                self.bridge_ids.add(bridge_id)
            case commands.Transfer(from_leg_id, to_leg_id, bridge_id):
                self._execute_command(commands.HangUp(from_leg_id))
                self._execute_command(commands.Connect(to_leg_id, bridge_id))
            case commands.DestroyBridge(bridge_id):
                self.bridge_ids.remove(bridge_id)
                self.is_capturing = False
            case commands.Record() | commands.ResumeRecording() | commands.PauseRecording():
                self.is_capturing = not isinstance(command, commands.PauseRecording)

    def _check_invariants(self):
        machine = self.machine
        assert self.leg_ids == {leg.id for leg in machine.legs}, "a leg was abandoned"
        is_attended = machine.handler and machine.handler.state == LegState.JOINED and not machine.transfer
        assert machine.final_state or machine.next_deadline_at or (is_attended and machine.customer), (
            "the customer is stranded"
        )
        customer_bridge_id = machine.customer and self.bridge_ids_by_leg.get(machine.customer.id)
        if machine.is_held or machine.transfer:
            assert not customer_bridge_id, "the customer hears a hold or a consultation"
        elif is_attended and machine.was_connected:
            assert customer_bridge_id == self.bridge_ids_by_leg[machine.handler.id], "the call has no audio"
        if self.is_capturing:
            assert customer_bridge_id, "a hold or a consultation is recorded"
            assert all(leg.notice_ends_at for leg in machine.legs), "a party is recorded without the notice"


def list_progress_events(simulation):
    """Return the events that move the call forward, which random choice would rarely combine."""
    machine, now = simulation.machine, simulation.now
    choices = [events.MemberAnswered(user_id, user_id) for user_id in machine.ringing_user_ids]
    choices += [voice.LegJoined(leg.id, now) for leg in machine.legs if leg.state == LegState.JOINING]
    choices += [
        voice.DigitPressed(leg.id, "1", now) for leg in machine.legs if leg.state == LegState.SCREENING
    ]
    if playback := machine.playback:
        choices.append(voice.PlaybackFinished(playback.leg_id, playback.id, False, now))
    if machine.handler and machine.handler.user_id and machine.was_connected and not machine.transfer:
        from_id = machine.handler.user_id
        for kind in ("warm", "cold"):
            choices += [
                events.TransferRequested(from_id, kind, to_id) for to_id in USER_IDS if to_id != from_id
            ]
            choices.append(events.TransferRequested(from_id, kind, to_e164=EXTERNAL_E164))
    return choices


def list_arbitrary_events(simulation):
    machine, now = simulation.machine, simulation.now
    choices = [events.DeadlineReached(), events.VoicemailMeasured(True), events.VoicemailMeasured(False)]
    for leg in machine.legs:
        choices += [voice.LegJoined(leg.id, now), voice.VoicemailFinished(leg.id, now)]
        choices += [voice.DigitPressed(leg.id, digit, now) for digit in "127"]
        choices += [voice.LegEnded(leg.id, cause, now) for cause in ("hangup", "failure")]
    for user_id in {*machine.ringing_user_ids, *(leg.user_id for leg in machine.member_legs), USER_IDS[0]}:
        choices += [events.MemberAnswered(user_id, user_id), events.MemberDeclined(user_id, user_id)]
        choices += [events.MemberHungUp(user_id), events.MemberLostAccess(user_id)]
        choices += [events.TransferConfirmed(user_id), events.TransferCanceled(user_id)]
        choices += [events.HoldChanged(user_id, value) for value in (True, False)]
        choices += [events.RecordingToggled(user_id, value) for value in (True, False)]
    return choices


@settings(max_examples=300)
@given(generate_flows(), st.sampled_from(CallDirection), st.booleans(), st.integers())
def test_every_call_ends_in_one_final_state_with_nothing_left(flow, direction, is_open, seed):
    generator = random.Random(seed)
    machine = CallMachine(
        call_id=UUID(int=0),
        direction=direction,
        business_e164="+12125550100",
        customer_e164="+12125550142",
        flow=flow,
        is_open=is_open,
    )
    simulation = Simulation(machine)
    is_inbound = direction == CallDirection.INBOUND
    simulation.apply_event(
        events.InboundCallStarted(CUSTOMER_LEG_ID)
        if is_inbound
        else events.OutboundCallPlaced(USER_IDS[0], USER_IDS[0])
    )

    for _ in range(generator.randrange(30)):
        simulation.now += timedelta(seconds=generator.randrange(3))
        simulation.available_user_ids = frozenset(user_id for user_id in USER_IDS if generator.random() < 0.9)
        progress_events = list_progress_events(simulation) if generator.random() < 0.55 else []
        if generator.random() < 0.1:
            simulation.reach_deadline()
        else:
            simulation.apply_event(generator.choice(progress_events or list_arbitrary_events(simulation)))
    stored_json = MACHINE_ADAPTER.dump_json(simulation.machine)
    assert MACHINE_ADAPTER.validate_json(stored_json) == simulation.machine

    # From here no party acts, except that a bridged customer hangs up.
    for _ in range(MAX_TIMEOUT_COUNT):
        if simulation.machine.final_state:
            break
        if simulation.machine.next_deadline_at:
            simulation.reach_deadline()
        else:
            simulation.apply_event(voice.LegEnded(simulation.machine.customer.id, "hangup", simulation.now))

    [final_state] = simulation.final_states
    assert final_state in FINAL_STATES
    assert (simulation.machine.ringing_user_ids, simulation.machine.next_deadline_at) == ([], None)
    assert (simulation.leg_ids, simulation.bridge_ids) == (set(), set())
