import type { Greeting } from "@/lib/greetings";
import type { Hours } from "@/lib/hours";
import type { Flow, Step } from "@/lib/routing/types";

import { ALEX, DANA, MAIN_NUMBER } from "./accounts";

export function buildRingGroupStep(id: string, nextStep: string | null, name = ""): Step {
  const config = {
    name,
    nextStep,
    playsGreeting: false,
    greetingId: null,
    userIds: [ALEX.id, DANA.id],
    timeoutSec: 20,
  };
  return { id, order: 0, type: "ringGroup", config };
}

export function buildVoicemailStep(id: string): Step {
  return { id, order: 0, type: "voicemail", config: { greetingId: null } };
}

/** The options' digits count from 1, and the first is the default. */
export function buildMenuStep(id: string, targetIds: string[]): Step {
  const options = targetIds.map((targetStep, index) => ({ digit: String(index + 1), targetStep }));
  return { id, order: 0, type: "ivr", config: { options, defaultDigit: "1", greetingId: null } };
}

/** Open: a menu to Sales and Support, which share a voicemail. Closed: another voicemail. */
export function buildFlow(overrides: Partial<Flow> = {}): Flow {
  return {
    id: "flow-1",
    name: "Front desk",
    numberIds: [MAIN_NUMBER.id],
    updatedAt: "2027-04-13T13:00:00Z",
    version: "version-1",
    steps: [
      { id: "hours", order: 0, type: "hours", config: { openStep: "menu", closedStep: "closed" } },
      buildMenuStep("menu", ["sales", "support"]),
      buildRingGroupStep("sales", "voicemail", "Sales"),
      buildRingGroupStep("support", "voicemail", "Support"),
      buildVoicemailStep("voicemail"),
      buildVoicemailStep("closed"),
    ],
    ...overrides,
  };
}

/** Open on Monday and Tuesday. */
export function buildHours(overrides: Partial<Hours> = {}): Hours {
  return {
    timezone: "America/New_York",
    weekly: [
      { day: 1, open: "07:00", close: "18:00" },
      { day: 2, open: "09:00", close: "17:00" },
    ],
    holidays: [],
    isOpen: true,
    nextChangeAt: null,
    version: "version-1",
    ...overrides,
  };
}

export function buildGreeting(overrides: Partial<Greeting> = {}): Greeting {
  return {
    id: "greeting-1",
    kind: "closed",
    name: "After hours",
    mediaKey: "media-1",
    durationSec: 15,
    peaks: [10, 80, 40],
    isDefault: true,
    createdAt: "2027-04-01T13:00:00Z",
    ...overrides,
  };
}
