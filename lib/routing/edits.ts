import {
  connectEdges,
  findStep,
  getDefaultOptionIndex,
  getMainExit,
  listIncomingEdges,
  listReachableSteps,
  updateConfig,
  upsertStep,
} from "./graph";
import { listPositions, type Position } from "./layout";
import { createSteps, createVoicemailStep } from "./step-factory";
import { MENU_DIGITS, type FlowGraph, type Step, type StepOfType, type StepType } from "./types";

type MenuStep = StepOfType<"ivr">;

/** Inserts a new step of `type`. The step that was at `position` follows it, except after a voicemail. */
export function insertStep(
  graph: FlowGraph,
  position: Position,
  type: StepType,
  userIds: string[],
): { graph: FlowGraph; stepId: string } {
  const steps = createSteps(type, position.targetId, userIds);
  const stepId = steps[0].id;
  return { graph: connectEdges(steps.reduce(upsertStep, graph), position.edges, stepId), stepId };
}

/** Sends the calls that reached `step` to its main exit, which leaves it and its other branches unreachable. */
export function removeStep(graph: FlowGraph, step: Step): FlowGraph {
  const nextStep = findStep(graph, getMainExit(step)?.targetId);
  const successor = nextStep && nextStep !== step ? nextStep : createVoicemailStep();
  const edges = listIncomingEdges(graph, step.id).filter(
    (edge) => edge.kind === "start" || edge.sourceId !== step.id,
  );
  return connectEdges(upsertStep(graph, successor), edges, successor.id);
}

/** The number of other steps that `removeStep` makes unreachable. */
export function countDependentSteps(graph: FlowGraph, step: Step): number {
  const remainingIds = listReachableSteps(removeStep(graph, step)).map(({ id }) => id);
  return listReachableSteps(graph).filter(({ id }) => id !== step.id && !remainingIds.includes(id))
    .length;
}

/** Moves `step` with its other branches. `position` comes from `listMovePositions`. */
export function moveStep(graph: FlowGraph, step: Step, position: Position): FlowGraph {
  const mainExit = getMainExit(step);
  if (!mainExit) return graph;
  const linkedGraph = connectEdges(removeStep(graph, step), [mainExit.edge], position.targetId);
  return connectEdges(linkedGraph, position.edges, step.id);
}

/** The positions at which `step` would change the flow. They describe `removeStep(graph, step)`. */
export function listMovePositions(graph: FlowGraph, step: Step): Position[] {
  const serializedSteps = JSON.stringify(listReachableSteps(graph));
  return listPositions(removeStep(graph, step)).filter(
    (position) =>
      JSON.stringify(listReachableSteps(moveStep(graph, step, position))) !== serializedSteps,
  );
}

/** Points a menu option at a new step of `type`, whose unanswered calls go to the menu's first voicemail. */
export function createOptionTarget(
  graph: FlowGraph,
  menu: MenuStep,
  optionIndex: number,
  type: StepType,
  userIds: string[],
): FlowGraph {
  const voicemail =
    listReachableSteps(graph, menu.id).find((step) => step.type === "voicemail") ??
    createVoicemailStep();
  const position: Position = {
    edges: [{ kind: "option", sourceId: menu.id, optionIndex }],
    targetId: voicemail.id,
  };
  return insertStep(upsertStep(graph, voicemail), position, type, userIds).graph;
}

/** Adds an option on the first unused digit that rings `userIds`. */
export function addMenuOption(graph: FlowGraph, menu: MenuStep, userIds: string[]): FlowGraph {
  const { options } = menu.config;
  const digit = MENU_DIGITS.find((candidate) =>
    options.every((option) => option.digit !== candidate),
  );
  if (!digit) return graph;
  const extendedMenu = updateConfig(menu, {
    options: [...options, { digit, targetStep: menu.id }],
  });
  return createOptionTarget(
    upsertStep(graph, extendedMenu),
    extendedMenu,
    options.length,
    "ringGroup",
    userIds,
  );
}

export function removeMenuOption(menu: MenuStep, optionIndex: number): MenuStep {
  const options = menu.config.options.filter((_, index) => index !== optionIndex);
  const isDefault = optionIndex === getDefaultOptionIndex(menu);
  return updateConfig(menu, { options, defaultDigit: isDefault ? null : menu.config.defaultDigit });
}

/** Changes an option's digit. An option that had `digit` takes the previous one, so none repeats. */
export function setMenuOptionDigit(menu: MenuStep, optionIndex: number, digit: string): MenuStep {
  const previousDigit = menu.config.options[optionIndex]?.digit ?? digit;
  const options = menu.config.options.map((option, index) => {
    if (index === optionIndex) return { ...option, digit };
    return option.digit === digit ? { ...option, digit: previousDigit } : option;
  });
  return updateConfig(menu, {
    options,
    defaultDigit: options[getDefaultOptionIndex(menu)]?.digit ?? null,
  });
}
