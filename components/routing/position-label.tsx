import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { describePosition, getOptionDigit } from "@/lib/routing/descriptions";
import { findStep, getDefaultOptionIndex } from "@/lib/routing/graph";
import type { Position } from "@/lib/routing/layout";
import type { Edge, FlowGraph } from "@/lib/routing/types";

function EdgeLabel({ graph, edge }: { graph: FlowGraph; edge: Edge }): ReactElement {
  const { t } = useTranslation("routing");
  const renderNote = (note: string): ReactElement => (
    <Text variant="caption" color="muted" className="shrink">
      {note}
    </Text>
  );

  switch (edge.kind) {
    case "start":
      return (
        <Text role="heading" aria-level={2} variant="label" color="muted" className="shrink px-1">
          {t("edges.start")}
        </Text>
      );
    case "open":
      return <Badge label={t("edges.open")} tone="success" />;
    case "closed":
      return (
        <>
          <Badge label={t("edges.closed")} tone="warning" className="shrink-0" />
          {renderNote(t("edges.includesHolidays"))}
        </>
      );
    case "option": {
      const menu = findStep(graph, edge.sourceId);
      const isDefault = menu?.type === "ivr" && getDefaultOptionIndex(menu) === edge.optionIndex;
      return (
        <>
          <Badge
            label={t("edges.option", {
              digit: getOptionDigit(graph, edge.sourceId, edge.optionIndex),
            })}
            tone="violet"
            className="shrink-0"
          />
          {isDefault && renderNote(t("edges.default"))}
        </>
      );
    }
    case "noAnswer":
      return renderNote(t("edges.noAnswer"));
  }
}

type PositionLabelProps = { graph: FlowGraph; position: Position; onAddStep: () => void };

/** The line above a step: what leads to it, and a button that inserts a step there. */
export function PositionLabel({ graph, position, onAddStep }: PositionLabelProps): ReactElement {
  const { t } = useTranslation("routing");
  return (
    <View className="min-h-10 flex-1 flex-row items-center gap-2">
      <EdgeLabel graph={graph} edge={position.edges[0]} />
      <IconButton
        icon="add"
        variant="tinted"
        size={24}
        iconSize={16}
        label={t("editor.addStepAt", { position: describePosition(graph, position) })}
        className="ml-auto mr-[9px]"
        onPress={onAddStep}
      />
    </View>
  );
}
