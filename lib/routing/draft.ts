import type { Schemas } from "@/lib/api";

import { connectEdges, listExits, listReachableSteps, upsertStep } from "./graph";
import type { Flow, FlowDraft, FlowGraph, Step } from "./types";

/** Replaces each exit to the server's default voicemail with a step, whose greeting can be edited. */
function addVoicemailSteps(graph: FlowGraph): FlowGraph {
  const openExits = graph.steps.flatMap(listExits).filter((exit) => exit.targetId === null);
  // The ids are deterministic, so that converting the same flow twice gives equal drafts.
  const unusedIds = Array.from(
    { length: graph.steps.length + openExits.length },
    (_, index) => `voicemail-${index}`,
  ).filter((id) => graph.steps.every((step) => step.id !== id));
  return openExits.reduce((result, { edge }, index) => {
    const voicemail: Step = {
      id: unusedIds[index] ?? "",
      order: 0,
      type: "voicemail",
      config: { greetingId: null },
    };
    return connectEdges(upsertStep(result, voicemail), [edge], voicemail.id);
  }, graph);
}

export function convertFlowToDraft({ name, numberIds, steps }: Flow): FlowDraft {
  return { name, numberIds, graph: addVoicemailSteps({ startId: steps[0]?.id ?? "", steps }) };
}

export function serializeSteps(graph: FlowGraph): Step[] {
  return listReachableSteps(graph).map((step, order) => ({ ...step, order }));
}

export function serializeDraft({ name, numberIds, graph }: FlowDraft): Schemas["FlowRequest"] {
  return { name: name.trim(), numberIds, steps: serializeSteps(graph) };
}
