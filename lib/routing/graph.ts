import type { Edge, FlowGraph, RingStep, Step, StepOfType } from "./types";

export interface Exit {
  edge: Edge;
  /** Null is the server's default voicemail. */
  targetId: string | null;
}

export function isRingStep(step: Step): step is RingStep {
  return step.type === "ringGroup" || step.type === "traversal" || step.type === "forward";
}

export function findStep(graph: FlowGraph, stepId: string | null | undefined): Step | undefined {
  return graph.steps.find((step) => step.id === stepId);
}

export function getDefaultOptionIndex({ config }: StepOfType<"ivr">): number {
  return Math.max(
    0,
    config.options.findIndex((option) => option.digit === config.defaultDigit),
  );
}

export function listExits(step: Step): Exit[] {
  const sourceId = step.id;
  switch (step.type) {
    case "hours":
      return [
        { edge: { kind: "open", sourceId }, targetId: step.config.openStep },
        { edge: { kind: "closed", sourceId }, targetId: step.config.closedStep },
      ];
    case "ivr":
      return step.config.options.map((option, optionIndex) => ({
        edge: { kind: "option", sourceId, optionIndex },
        targetId: option.targetStep,
      }));
    case "voicemail":
      return [];
    default:
      return [{ edge: { kind: "noAnswer", sourceId }, targetId: step.config.nextStep }];
  }
}

/** The exit that continues the surrounding path: "Open", a menu's default option, or no answer. */
export function getMainExit(step: Step): Exit | undefined {
  return listExits(step)[step.type === "ivr" ? getDefaultOptionIndex(step) : 0];
}

/** The steps that a call can reach, depth first from `startId`. */
export function listReachableSteps(
  graph: FlowGraph,
  startId: string | null = graph.startId,
): Step[] {
  const reachableSteps: Step[] = [];
  function visitStep(stepId: string | null): void {
    const step = findStep(graph, stepId);
    if (!step || reachableSteps.includes(step)) return;
    reachableSteps.push(step);
    listExits(step).forEach((exit) => visitStep(exit.targetId));
  }
  visitStep(startId);
  return reachableSteps;
}

/** Replaces the step with the same id, or adds the step. */
export function upsertStep(graph: FlowGraph, step: Step): FlowGraph {
  const steps = findStep(graph, step.id)
    ? graph.steps.map((other) => (other.id === step.id ? step : other))
    : [...graph.steps, step];
  return { ...graph, steps };
}

export function updateConfig<AnyStep extends Step>(
  step: AnyStep,
  changes: Partial<AnyStep["config"]>,
): AnyStep {
  return { ...step, config: { ...step.config, ...changes } };
}

function setExitTarget(step: Step, edge: Edge, targetId: string): Step {
  if (step.type === "hours") {
    return updateConfig(
      step,
      edge.kind === "open" ? { openStep: targetId } : { closedStep: targetId },
    );
  }
  if (step.type === "ivr" && edge.kind === "option") {
    const options = step.config.options.map((option, index) =>
      index === edge.optionIndex ? { ...option, targetStep: targetId } : option,
    );
    return updateConfig(step, { options });
  }
  return isRingStep(step) ? updateConfig(step, { nextStep: targetId }) : step;
}

/** Points each of `edges` at the step `targetId`. */
export function connectEdges(graph: FlowGraph, edges: Edge[], targetId: string): FlowGraph {
  return edges.reduce((result, edge) => {
    if (edge.kind === "start") return { ...result, startId: targetId };
    const source = findStep(result, edge.sourceId);
    return source ? upsertStep(result, setExitTarget(source, edge, targetId)) : result;
  }, graph);
}

export function listIncomingEdges(graph: FlowGraph, stepId: string): Edge[] {
  const exits: Exit[] = [
    { edge: { kind: "start" }, targetId: graph.startId },
    ...graph.steps.flatMap(listExits),
  ];
  return exits.filter((exit) => exit.targetId === stepId).map((exit) => exit.edge);
}
