"""Executes the routing function's decisions on the customer's leg."""

from ringfolk.calls.choices import CallEndReason
from ringfolk.calls.machine import commands
from ringfolk.calls.machine.transition import Transition
from ringfolk.gateways.voice import Prompt
from ringfolk.routing import engine

MAX_VOICEMAIL_SECONDS = 180
MAX_PROMPT_SECONDS = 10
# A playback or a voicemail normally ends with an event. If that is lost, it times out this much later.
LOST_EVENT_MARGIN_SECONDS = 5


def start_routing(transition: Transition) -> None:
    _apply_decision(transition, engine.start_routing(transition.machine.flow, _get_conditions(transition)))


def continue_routing(transition: Transition) -> None:
    """Take the next action after the current one ended without an answer or a key press."""
    machine = transition.machine
    if machine.position is None:
        return
    if machine.position.stage == engine.Stage.RECORDING:
        transition.end_call(CallEndReason.NO_ANSWER)
        return
    conditions = _get_conditions(transition)
    _apply_decision(transition, engine.route_after_action(machine.flow, machine.position, conditions))


def route_digit(transition: Transition, digit: str) -> None:
    machine = transition.machine
    if machine.position is None:
        return
    if decision := engine.route_digit(machine.flow, machine.position, digit, _get_conditions(transition)):
        _apply_decision(transition, decision)


def send_to_voicemail(transition: Transition) -> None:
    """Offer voicemail to a customer whose call no longer has a handling party."""
    transition.machine.is_held = False
    _apply_decision(transition, engine.route_to_voicemail(transition.machine.flow))


def play_default_greeting(transition: Transition, prompt: Prompt) -> None:
    _start_playback(transition, prompt, None, MAX_PROMPT_SECONDS)


def _get_conditions(transition: Transition) -> engine.Conditions:
    return engine.Conditions(
        is_open=transition.machine.is_open,
        available_user_ids=transition.context.available_user_ids,
        authorize_forward=transition.context.authorize_forward,
    )


def _apply_decision(transition: Transition, decision: engine.Decision) -> None:
    machine = transition.machine
    transition.stop_playback()
    transition.path.extend(decision.path)
    machine.position = decision.position
    machine.ring = machine.deadline_at = None

    match decision.action:
        case engine.PlayGreeting(kind, greeting_id):
            if greeting := machine.greetings.get(str(greeting_id)) or machine.greetings.get(kind):
                _start_playback(transition, Prompt(kind), greeting.url, greeting.duration_seconds)
            else:
                play_default_greeting(transition, Prompt(kind))
        case engine.PlayInvalidDigitPrompt():
            _start_playback(transition, Prompt.INVALID_DIGIT, None, MAX_PROMPT_SECONDS)
        case engine.WaitForDigit(timeout_seconds):
            machine.deadline_at = transition.compute_deadline(timeout_seconds)
        case engine.RingMembers(user_ids, timeout_seconds):
            machine.routing_path = engine.get_routing_path_name(machine.flow, decision.position)
            transition.ring_members(list(user_ids), timeout_seconds)
        case engine.RingExternal(e164, timeout_seconds):
            machine.routing_path = engine.get_routing_path_name(machine.flow, decision.position)
            machine.candidate = transition.dial(e164, timeout_seconds)
        case engine.RecordVoicemail():
            leg_id = machine.get_customer().id
            transition.send_command(
                commands.RecordVoicemail(leg_id, machine.voicemail_recording_id, MAX_VOICEMAIL_SECONDS)
            )
            machine.has_voicemail_recording = True
            machine.deadline_at = transition.compute_deadline(
                MAX_VOICEMAIL_SECONDS + LOST_EVENT_MARGIN_SECONDS
            )


def _start_playback(transition: Transition, prompt: Prompt, url: str | None, duration_seconds: int) -> None:
    transition.play_prompt(transition.machine.get_customer(), prompt, url)
    transition.machine.deadline_at = transition.compute_deadline(duration_seconds + LOST_EVENT_MARGIN_SECONDS)
