import type { Schemas } from "@/lib/api";

type DeepRequired<Value> = Value extends object
  ? { [Key in keyof Value]-?: DeepRequired<Value[Key]> }
  : Value;

/** Requests and responses share one schema. Its optional fields are always present in responses. */
export type Flow = DeepRequired<Schemas["Flow"]>;
export type Step = Flow["steps"][number];
export type StepType = Step["type"];
export type StepOfType<Type extends StepType> = Extract<Step, { type: Type }>;
export type RingStep = StepOfType<"ringGroup" | "traversal" | "forward">;

/** The steps being edited. Steps that cannot be reached from `startId` are not shown or saved. */
export interface FlowGraph {
  startId: string;
  steps: Step[];
}

export interface FlowDraft {
  name: string;
  numberIds: string[];
  graph: FlowGraph;
}

/** How a call gets to a step: as the flow's first step, or through an exit of the step `sourceId`. */
export type Edge =
  | { kind: "start" }
  | { kind: "open" | "closed" | "noAnswer"; sourceId: string }
  | { kind: "option"; sourceId: string; optionIndex: number };

export const DEFAULT_RING_SEC = 20;
export const MENU_DIGITS = ["1", "2", "3", "4", "5", "6", "7", "8", "9", "0", "*", "#"];
