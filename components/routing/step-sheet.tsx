import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { FieldError } from "@/components/ui/field-error";
import { OptionSheet } from "@/components/ui/option-sheet";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { describePosition, getStepTitle } from "@/lib/routing/descriptions";
import { countDependentSteps, listMovePositions, moveStep, removeStep } from "@/lib/routing/edits";
import type { FlowGraph } from "@/lib/routing/types";

import { StepForm } from "./forms/step-form";
import type { StepFormProps } from "./forms/types";

type StepSheetProps = StepFormProps & { errorMessage?: string; onClose: () => void };

function StepActions({ graph, step, onChangeGraph, onClose }: StepSheetProps): ReactElement {
  const { t } = useTranslation("routing");
  const [openAction, setOpenAction] = useState<"move" | "delete" | null>(null);
  const movePositions = listMovePositions(graph, step);
  const graphWithoutStep = removeStep(graph, step);
  const dependentStepCount = countDependentSteps(graph, step);
  const title = getStepTitle(step);

  function applyEdit(editedGraph: FlowGraph): void {
    onChangeGraph(editedGraph);
    onClose();
  }

  return (
    <View className="flex-row flex-wrap justify-between gap-2">
      {movePositions.length > 0 && (
        <Button
          label={t("step.move")}
          icon="reorder"
          variant="secondary"
          size="small"
          onPress={() => setOpenAction("move")}
        />
      )}
      <Button
        label={t("step.delete")}
        icon="delete"
        variant="dangerText"
        size="small"
        className="border border-control-border"
        onPress={() => setOpenAction("delete")}
      />
      <OptionSheet
        isOpen={openAction === "move"}
        title={t("step.moveTitle", { step: title })}
        onClose={() => setOpenAction(null)}
        options={movePositions.map((position) => ({
          label: describePosition(graphWithoutStep, position),
          onPress: () => applyEdit(moveStep(graph, step, position)),
        }))}
      />
      <ConfirmDialog
        isOpen={openAction === "delete"}
        isDestructive
        title={t("step.deleteTitle", { step: title })}
        message={
          dependentStepCount > 0
            ? t("step.deleteWithBranches", { count: dependentStepCount })
            : t("step.deleteMessage")
        }
        confirmLabel={t("step.confirmDelete")}
        onConfirm={() => applyEdit(graphWithoutStep)}
        onCancel={() => setOpenAction(null)}
      />
    </View>
  );
}

/** Edits apply to the draft at once, so closing the sheet loses nothing. */
export function StepSheet(props: StepSheetProps): ReactElement {
  const { t } = useTranslation(["routing", "common"]);
  const { errorMessage, onClose, ...formProps } = props;
  const { step } = formProps;

  return (
    <Sheet
      isOpen
      title={t(`steps.${step.type}.title`)}
      onClose={onClose}
      footer={<Button label={t("common:done")} onPress={onClose} />}
    >
      <Text variant="secondary" color="muted">
        {t(`steps.${step.type}.explanation`)}
      </Text>
      <FieldError message={errorMessage} />
      <StepForm {...formProps} onNavigate={onClose} />
      {step.type !== "voicemail" && <StepActions {...props} />}
    </Sheet>
  );
}
