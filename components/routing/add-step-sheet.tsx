import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Select } from "@/components/ui/select";
import { SettingsRow } from "@/components/ui/settings-row";
import { Sheet } from "@/components/ui/sheet";
import { describePosition } from "@/lib/routing/descriptions";
import { findStep } from "@/lib/routing/graph";
import { getPositionKey, listPositions, type Position } from "@/lib/routing/layout";
import type { FlowGraph, StepType } from "@/lib/routing/types";

import { STEP_APPEARANCES, STEP_TYPES } from "./step-appearance";

type AddStepSheetProps = {
  graph: FlowGraph;
  initialPosition: Position;
  onAdd: (position: Position, type: StepType) => void;
  onClose: () => void;
};

export function AddStepSheet({
  graph,
  initialPosition,
  onAdd,
  onClose,
}: AddStepSheetProps): ReactElement {
  const { t } = useTranslation("routing");
  const [positionKey, setPositionKey] = useState(getPositionKey(initialPosition));
  const positions = listPositions(graph);
  const position =
    positions.find((candidate) => getPositionKey(candidate) === positionKey) ?? initialPosition;
  const isBeforeVoicemail = findStep(graph, position.targetId)?.type === "voicemail";

  return (
    <Sheet isOpen title={t("editor.addStep")} className="gap-0 px-1" onClose={onClose}>
      <Select
        variant="field"
        label={t("editor.where")}
        className="mx-4 mb-2"
        options={positions.map((candidate) => ({
          value: getPositionKey(candidate),
          label: describePosition(graph, candidate),
        }))}
        value={positionKey}
        onChange={setPositionKey}
      />
      {STEP_TYPES.map((type) => (
        <SettingsRow
          key={type}
          {...STEP_APPEARANCES[type]}
          label={t(`steps.${type}.title`)}
          detail={
            type === "voicemail" && !isBeforeVoicemail
              ? t("steps.voicemail.replacesSteps")
              : t(`steps.${type}.description`)
          }
          hasChevron={false}
          onPress={() => onAdd(position, type)}
        />
      ))}
    </Sheet>
  );
}
