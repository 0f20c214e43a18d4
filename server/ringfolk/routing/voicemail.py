"""Chooses the voicemail greeting for a call that leaves its flow, as after an unanswered cold transfer."""

from uuid import UUID

from ringfolk.routing.steps import Flow, HoursStep, IvrStep, RingStep, Step, VoicemailStep


def find_voicemail_greeting_id(flow: Flow) -> UUID | None:
    """Return the greeting of the flow's open-hours voicemail steps, or None if they differ or have none."""
    greeting_ids = {step.greeting_id for step in _list_open_steps(flow) if isinstance(step, VoicemailStep)}
    return greeting_ids.pop() if len(greeting_ids) == 1 else None


def _list_open_steps(flow: Flow) -> list[Step]:
    steps = list(flow.steps[:1])
    # The loop also visits the steps that it appends.
    for step in steps:
        for step_id in _list_open_target_ids(step):
            if (target := flow.find_step(step_id)) and target not in steps:
                steps.append(target)
    return steps


def _list_open_target_ids(step: Step) -> list[str | None]:
    if isinstance(step, HoursStep):
        return [step.open_step]
    if isinstance(step, IvrStep):
        return [option.target_step for option in step.options]
    return [step.next_step] if isinstance(step, RingStep) else []
