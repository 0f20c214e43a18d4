import { findStep, isRingStep, listExits } from "./graph";
import type { Edge, FlowGraph, Step } from "./types";

/** A point before the step `targetId` at which a step can be inserted. */
export interface Position {
  /** Several edges when branches join at the target. */
  edges: [Edge, ...Edge[]];
  targetId: string;
}

export interface FlowNode {
  position: Position;
  step: Step;
  /** True when the step is drawn elsewhere and this node only refers to it. */
  isReference: boolean;
  branches: FlowNode[][];
}

/** The steps that follow `stepId` on the unanswered path. */
function listFallbackIds(graph: FlowGraph, stepId: string | null): string[] {
  const fallbackIds: string[] = [];
  let step = findStep(graph, stepId);
  while (
    step &&
    isRingStep(step) &&
    step.config.nextStep &&
    !fallbackIds.includes(step.config.nextStep)
  ) {
    fallbackIds.push(step.config.nextStep);
    step = findStep(graph, step.config.nextStep);
  }
  return fallbackIds;
}

/** The first step at which unanswered calls from two branches of `step` meet. */
function findJoinId(graph: FlowGraph, step: Step): string | undefined {
  const branchIds = new Set(listExits(step).map((exit) => exit.targetId));
  const fallbackIds = [...branchIds].flatMap((branchId) => listFallbackIds(graph, branchId));
  return fallbackIds.find((stepId, index) => fallbackIds.indexOf(stepId) !== index);
}

/**
 * Arranges a graph as the nested lists that the editor draws. Each step appears once. A step at
 * which branches join follows those branches, and any other repeated step becomes a reference.
 */
export function layoutFlow(graph: FlowGraph): FlowNode[] {
  const drawnIds = new Set<string>();

  /** Stops before `join.stepId`, and adds the edge that leads there to `join.edges`. */
  function layoutPath(position: Position, join?: { stepId: string; edges: Edge[] }): FlowNode[] {
    const step = findStep(graph, position.targetId);
    if (!step) return [];
    if (step.id === join?.stepId && position.edges[0].kind === "noAnswer") {
      join.edges.push(...position.edges);
      return [];
    }
    if (drawnIds.has(step.id)) return [{ position, step, isReference: true, branches: [] }];

    drawnIds.add(step.id);
    const node: FlowNode = { position, step, isReference: false, branches: [] };
    const exitPositions = listExits(step).flatMap(({ edge, targetId }): Position[] =>
      targetId ? [{ edges: [edge], targetId }] : [],
    );
    if (isRingStep(step)) return [node, ...exitPositions.flatMap((exit) => layoutPath(exit, join))];

    const joinId = findJoinId(graph, step);
    const branchJoin = joinId && !drawnIds.has(joinId) ? { stepId: joinId, edges: [] } : undefined;
    // Reserved while the branches are drawn, so that a branch that starts there gets a reference.
    if (branchJoin) drawnIds.add(branchJoin.stepId);
    node.branches = exitPositions.map((exit) => layoutPath(exit, branchJoin));

    const [firstEdge, ...otherEdges]: Edge[] = branchJoin?.edges ?? [];
    if (!branchJoin || !firstEdge) return [node];
    drawnIds.delete(branchJoin.stepId);
    return [
      node,
      ...layoutPath({ edges: [firstEdge, ...otherEdges], targetId: branchJoin.stepId }, join),
    ];
  }

  return layoutPath({ edges: [{ kind: "start" }], targetId: graph.startId });
}

/** Every node, in drawing order. */
export function flattenNodes(nodes: FlowNode[]): FlowNode[] {
  return nodes.flatMap((node) => [node, ...node.branches.flatMap(flattenNodes)]);
}

export function listPositions(graph: FlowGraph): Position[] {
  return flattenNodes(layoutFlow(graph)).map((node) => node.position);
}

export function getPositionKey(position: Position): string {
  return Object.values(position.edges[0]).join(":");
}
