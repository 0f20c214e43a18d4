import type { Member } from "@/lib/members";
import type { BusinessNumber } from "@/lib/numbers";
import type { FlowGraph, Step } from "@/lib/routing/types";

export interface StepFormProps<FormStep extends Step = Step> {
  graph: FlowGraph;
  step: FormStep;
  members: Member[];
  /** The numbers that use the flow. */
  numbers: BusinessNumber[];
  onChangeGraph: (graph: FlowGraph) => void;
}
