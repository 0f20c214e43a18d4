import { randomUUID } from "expo-crypto";

import { DEFAULT_RING_SEC, type Step, type StepOfType, type StepType } from "./types";

/** `order` is assigned from the graph when the flow is saved. */
function createStepBase(): { id: string; order: number } {
  return { id: randomUUID(), order: 0 };
}

function buildRingConfig(nextStep: string): {
  name: string;
  playsGreeting: boolean;
  greetingId: null;
  nextStep: string;
} {
  return { name: "", playsGreeting: false, greetingId: null, nextStep };
}

export function createVoicemailStep(): StepOfType<"voicemail"> {
  return { ...createStepBase(), type: "voicemail", config: { greetingId: null } };
}

/**
 * Creates a step whose main exit leads to `nextId`, followed by the steps of its other branches.
 * Ring steps start with `userIds`.
 */
export function createSteps(type: StepType, nextId: string, userIds: string[]): [Step, ...Step[]] {
  const base = createStepBase();
  const ringConfig = buildRingConfig(nextId);
  const voicemail = createVoicemailStep();
  const timeoutSec = DEFAULT_RING_SEC;

  switch (type) {
    case "hours":
      return [{ ...base, type, config: { openStep: nextId, closedStep: voicemail.id } }, voicemail];
    case "ivr": {
      const options = [
        { digit: "1", targetStep: nextId },
        { digit: "2", targetStep: voicemail.id },
      ];
      return [
        { ...base, type, config: { options, defaultDigit: "1", greetingId: null } },
        voicemail,
      ];
    }
    case "ringGroup":
      return [{ ...base, type, config: { ...ringConfig, userIds, timeoutSec } }];
    case "traversal": {
      const targets = userIds.slice(0, 2).map((userId) => ({ userId, e164: null, timeoutSec }));
      return [{ ...base, type, config: { ...ringConfig, targets } }];
    }
    case "forward":
      return [{ ...base, type, config: { ...ringConfig, e164: "", timeoutSec } }];
    case "voicemail":
      return [voicemail];
  }
}
