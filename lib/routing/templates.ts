import { t } from "i18next";

import type { Member } from "@/lib/members";
import type { BusinessNumber } from "@/lib/numbers";

import { listMemberIdsWithAccess } from "./access";
import { createOptionTarget, insertStep } from "./edits";
import { findStep } from "./graph";
import { createVoicemailStep } from "./step-factory";
import type { FlowDraft, FlowGraph, StepType } from "./types";

/** Each template's step types along its main path, which ends in voicemail. */
const TEMPLATE_STEP_TYPES = {
  businessHours: ["hours", "ringGroup"],
  phoneMenu: ["hours", "ivr", "ringGroup"],
  ringInOrder: ["traversal"],
  ringEveryone: ["ringGroup"],
  blank: [],
} satisfies Record<string, StepType[]>;

export type TemplateName = keyof typeof TEMPLATE_STEP_TYPES;

export const TEMPLATE_NAMES = Object.keys(TEMPLATE_STEP_TYPES) as TemplateName[];

export function isTemplateName(value: unknown): value is TemplateName {
  return TEMPLATE_NAMES.some((name) => name === value);
}

function prependStep(graph: FlowGraph, type: StepType, userIds: string[]): FlowGraph {
  const inserted = insertStep(
    graph,
    { edges: [{ kind: "start" }], targetId: graph.startId },
    type,
    userIds,
  );
  const step = findStep(inserted.graph, inserted.stepId);
  return step?.type === "ivr"
    ? createOptionTarget(inserted.graph, step, 1, "traversal", userIds)
    : inserted.graph;
}

/** Builds a flow that can be saved as it is. Its ring steps ring `userIds`. */
export function buildTemplateGraph(templateName: TemplateName, userIds: string[]): FlowGraph {
  const voicemail = createVoicemailStep();
  const stepTypes: StepType[] = TEMPLATE_STEP_TYPES[templateName];
  return stepTypes.reduceRight<FlowGraph>((graph, type) => prependStep(graph, type, userIds), {
    startId: voicemail.id,
    steps: [voicemail],
  });
}

/** A workspace's only number is assigned at once, unless it already has a flow. */
export function buildTemplateDraft(
  templateName: TemplateName,
  members: Member[],
  numbers: BusinessNumber[],
): FlowDraft {
  const assignedNumbers =
    numbers.length === 1 ? numbers.filter((number) => !number.routingFlowId) : [];
  return {
    name: t(`routing:templates.${templateName}.flowName`),
    numberIds: assignedNumbers.map((number) => number.id),
    graph: buildTemplateGraph(templateName, listMemberIdsWithAccess(members, assignedNumbers)),
  };
}
