import { t } from "i18next";

import { formatDuration, formatShortDuration } from "@/lib/format/duration";
import { formatList } from "@/lib/format/name";
import { formatPhoneNumber } from "@/lib/format/phone-number";
import {
  findEffectiveGreeting,
  getGreetingName,
  type Greeting,
  type GreetingKind,
} from "@/lib/greetings";
import { getTimeZoneName } from "@/lib/hours";
import type { BusinessNumber } from "@/lib/numbers";

import { findStep, isRingStep, listReachableSteps } from "./graph";
import type { Position } from "./layout";
import type { FlowGraph, Step, StepOfType } from "./types";

const NO_BREAK_SPACE = "\u00A0";

/** The data from which a step's description is formatted. */
export interface DescriptionContext {
  country: string;
  timeZone: string;
  greetings: Greeting[];
  getMemberShortName: (userId: string | null) => string;
}

function formatTimeout(timeoutSec: number): string {
  return formatShortDuration(timeoutSec).replace(" ", NO_BREAK_SPACE);
}

export function getStepTitle(step: Step): string {
  return (isRingStep(step) && step.config.name.trim()) || t(`routing:steps.${step.type}.title`);
}

/** A voicemail step plays the closed greeting when only calls outside business hours reach it. */
export function getVoicemailGreetingKind(graph: FlowGraph, stepId: string): GreetingKind {
  const openSteps = graph.steps.map((step) =>
    step.type === "hours" ? { ...step, config: { ...step.config, closedStep: null } } : step,
  );
  const isReachedWhenOpen = listReachableSteps({ ...graph, steps: openSteps }).some(
    (step) => step.id === stepId,
  );
  return isReachedWhenOpen ? "voicemail" : "closed";
}

function describeGreeting(
  kind: GreetingKind,
  greetingId: string | null,
  greetings: Greeting[],
): string {
  const greeting = findEffectiveGreeting(greetings, kind, greetingId);
  if (!greeting) return t(`greetings:kinds.${kind}.builtIn`);
  return `${getGreetingName(greeting)} · ${formatDuration(greeting.durationSec)}`;
}

function describeTraversal(
  { config }: StepOfType<"traversal">,
  context: DescriptionContext,
): string {
  const names = config.targets.map(({ userId, e164 }) =>
    userId ? context.getMemberShortName(userId) : formatPhoneNumber(e164 ?? "", context.country),
  );
  const [timeoutSec, ...otherTimeouts] = new Set(config.targets.map((target) => target.timeoutSec));
  if (timeoutSec === undefined) return t("routing:summary.noTargets");
  if (otherTimeouts.length > 0) return names.join(", ");
  return `${names.join(", ")} · ${t("routing:summary.each", { duration: formatTimeout(timeoutSec) })}`;
}

/** The second line of a step's card. */
export function summarizeStep(graph: FlowGraph, step: Step, context: DescriptionContext): string {
  switch (step.type) {
    case "hours":
      return t("routing:summary.hours", { timeZone: getTimeZoneName(context.timeZone) });
    case "ivr":
      return describeGreeting("ivr", step.config.greetingId, context.greetings);
    case "voicemail":
      return describeGreeting(
        getVoicemailGreetingKind(graph, step.id),
        step.config.greetingId,
        context.greetings,
      );
    case "traversal":
      return describeTraversal(step, context);
    case "ringGroup": {
      const names = step.config.userIds.map((userId) => context.getMemberShortName(userId));
      if (names.length === 0) return t("routing:summary.noTargets");
      return `${names.join(", ")} · ${formatTimeout(step.config.timeoutSec)}`;
    }
    case "forward":
      if (step.config.e164.trim() === "") return t("routing:summary.noNumber");
      return `${formatPhoneNumber(step.config.e164, context.country)} · ${formatTimeout(step.config.timeoutSec)}`;
  }
}

export function getOptionDigit(graph: FlowGraph, menuId: string, optionIndex: number): string {
  const menu = findStep(graph, menuId);
  return (menu?.type === "ivr" && menu.config.options[optionIndex]?.digit) || "";
}

/** Names a position by what leads to it, as in "After pressing 1". */
export function describePosition(graph: FlowGraph, { edges }: Position): string {
  const [edge] = edges;
  if (edge.kind === "option") {
    return t("routing:positions.option", {
      digit: getOptionDigit(graph, edge.sourceId, edge.optionIndex),
    });
  }
  const source = edge.kind === "noAnswer" && edges.length === 1 && findStep(graph, edge.sourceId);
  return source
    ? t("routing:positions.afterStep", { step: getStepTitle(source) })
    : t(`routing:positions.${edge.kind}`);
}

/** A script that reads out the options that lead to named steps. */
export function buildMenuScript(
  graph: FlowGraph,
  menu: StepOfType<"ivr">,
  business: string,
): string {
  const sentences = menu.config.options.map(({ digit, targetStep }) => {
    const target = findStep(graph, targetStep);
    if (target?.type === "voicemail") return t("routing:menuScript.voicemail", { digit });
    const name = (target && isRingStep(target) && target.config.name.trim()) || "…";
    return t("routing:menuScript.option", { name, digit });
  });
  return [t("routing:menuScript.opening", { business }), ...sentences].join(" ");
}

/** "Used by Main (212) 555-0100", "Used by Main and Emergency" or "Not used by a number". */
export function describeUsage(numbers: BusinessNumber[], country: string): string {
  if (numbers.length === 0) return t("routing:usage.none");
  const names = numbers.map(({ label, e164 }) =>
    numbers.length === 1 ? `${label} ${formatPhoneNumber(e164, country)}` : label,
  );
  return t("routing:usage.usedBy", { numbers: formatList(names) });
}
