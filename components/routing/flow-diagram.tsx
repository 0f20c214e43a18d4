import { Fragment, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { summarizeStep } from "@/lib/routing/descriptions";
import { getPositionKey, layoutFlow, type FlowNode, type Position } from "@/lib/routing/layout";
import type { FlowGraph } from "@/lib/routing/types";
import { useDescriptionContext } from "@/lib/routing/use-description-context";

import { PositionLabel } from "./position-label";
import { StepCard, StepReference } from "./step-card";

const MIN_WIDTH_FOR_FULL_INDENT = 360;
const MAX_DEPTH_FOR_FULL_INDENT = 1;

type ConnectorProps = { isNarrow: boolean; hasLine?: boolean; hasElbow?: boolean };

/** The indent beside a branch or label, with a vertical line and an elbow into the label. */
function Connector({ isNarrow, hasLine, hasElbow }: ConnectorProps): ReactElement {
  return (
    <View className={isNarrow ? "ml-3 w-2.5" : "ml-3.5 w-[22px]"}>
      {hasLine && <View className="absolute inset-y-0 w-0.5 bg-connector" />}
      {hasElbow && (
        <View className="h-[21px] rounded-bl-[10px] border-b-2 border-l-2 border-connector" />
      )}
    </View>
  );
}

type FlowDiagramProps = {
  graph: FlowGraph;
  errorsByStepId: Map<string, string>;
  onOpenStep: (stepId: string) => void;
  onAddStep: (position: Position) => void;
};

export function FlowDiagram({
  graph,
  errorsByStepId,
  onOpenStep,
  onAddStep,
}: FlowDiagramProps): ReactElement {
  const descriptionContext = useDescriptionContext();
  const { width } = useWindowDimensions();

  function renderPath(nodes: FlowNode[], depth: number): ReactElement[] {
    const isNarrow = width < MIN_WIDTH_FOR_FULL_INDENT || depth > MAX_DEPTH_FOR_FULL_INDENT;
    return nodes.map(({ position, step, isReference, branches }, nodeIndex) => {
      const hasNextNode = nodeIndex < nodes.length - 1;
      const openStep = (): void => onOpenStep(step.id);
      return (
        <Fragment key={getPositionKey(position)}>
          <View className="flex-row">
            {nodeIndex > 0 && <Connector isNarrow={isNarrow} hasLine />}
            <PositionLabel
              graph={graph}
              position={position}
              onAddStep={() => onAddStep(position)}
            />
          </View>
          {isReference ? (
            <StepReference step={step} onPress={openStep} />
          ) : (
            <StepCard
              step={step}
              summary={summarizeStep(graph, step, descriptionContext)}
              errorMessage={errorsByStepId.get(step.id)}
              onPress={openStep}
            />
          )}
          {branches.map((branch, branchIndex) => (
            <View key={branchIndex} className="flex-row">
              <Connector
                isNarrow={isNarrow}
                hasElbow
                hasLine={hasNextNode || branchIndex < branches.length - 1}
              />
              <View className="flex-1">{renderPath(branch, depth + 1)}</View>
            </View>
          ))}
        </Fragment>
      );
    });
  }

  return <View>{renderPath(layoutFlow(graph), 0)}</View>;
}
