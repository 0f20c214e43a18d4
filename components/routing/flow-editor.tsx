import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AddButton } from "@/components/ui/add-button";
import { Banner } from "@/components/ui/banner";
import { EditorScreen } from "@/components/ui/editor-screen";
import { SettingsGroup } from "@/components/ui/settings-group";
import { SettingsRow } from "@/components/ui/settings-row";
import { showToast } from "@/components/ui/toast";
import { useEditableCopy } from "@/hooks/use-editable-copy";
import { getErrorMessage, hasErrorCode } from "@/lib/api";
import { useWorkspace } from "@/lib/auth";
import { useMemberName, type Member } from "@/lib/members";
import type { BusinessNumber } from "@/lib/numbers";
import { listMemberIdsWithAccess } from "@/lib/routing/access";
import { describeUsage } from "@/lib/routing/descriptions";
import { serializeSteps } from "@/lib/routing/draft";
import { insertStep } from "@/lib/routing/edits";
import { findStep } from "@/lib/routing/graph";
import { listPositions, type Position } from "@/lib/routing/layout";
import { useSaveFlow } from "@/lib/routing/queries";
import { getStepErrors } from "@/lib/routing/step-errors";
import type { Flow, FlowDraft, FlowGraph, StepType } from "@/lib/routing/types";

import { AddStepSheet } from "./add-step-sheet";
import { FlowDetailsSheet } from "./flow-details-sheet";
import { FlowDiagram } from "./flow-diagram";
import { FlowTestSheet } from "./flow-test-sheet";
import { StepSheet } from "./step-sheet";

type OpenSheet =
  | { name: "details" | "test" }
  | { name: "step"; stepId: string }
  | { name: "addStep"; position: Position };

type FlowEditorProps = {
  /** Undefined until a new flow is saved. */
  flowId: string | undefined;
  savedDraft: FlowDraft;
  savedVersion: string | undefined;
  otherFlows: Flow[];
  members: Member[];
  numbers: BusinessNumber[];
  onSaved: (flow: Flow) => void;
  onDelete: () => void;
};

export function FlowEditor({
  flowId,
  savedDraft,
  savedVersion,
  otherFlows,
  members,
  numbers,
  onSaved,
  onDelete,
}: FlowEditorProps): ReactElement {
  const { t } = useTranslation(["routing", "ui"]);
  const { country } = useWorkspace();
  const getMemberName = useMemberName();
  const { draft, isDirty, baseVersion, setDraft, markSaved } = useEditableCopy(
    savedDraft,
    savedVersion,
  );
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const saveFlow = useSaveFlow(flowId);

  const { graph } = draft;
  const assignedNumbers = numbers.filter((number) => draft.numberIds.includes(number.id));
  const openStep = openSheet?.name === "step" ? findStep(graph, openSheet.stepId) : undefined;
  const setGraph = (newGraph: FlowGraph): void => setDraft({ ...draft, graph: newGraph });
  const closeSheet = (): void => setOpenSheet(null);
  const openDetails = (): void => setOpenSheet({ name: "details" });

  const submittedGraph = saveFlow.variables?.graph ?? graph;
  const submittedErrors = getStepErrors(
    saveFlow.error,
    serializeSteps(submittedGraph),
    getMemberName,
  );
  // An edit replaces the step object, which withdraws the step's error until the next save.
  const errorsByStepId = new Map(
    [...submittedErrors].filter(
      ([stepId]) => findStep(graph, stepId) === findStep(submittedGraph, stepId),
    ),
  );
  const isSaveErrorShown =
    saveFlow.isError && (submittedErrors.size === 0 || errorsByStepId.size > 0);

  const overwriteAction = hasErrorCode(saveFlow.error, "stale_version")
    ? { label: t("ui:overwrite"), onPress: () => saveDraft(undefined) }
    : undefined;

  function saveDraft(version: string | undefined): void {
    if (draft.name.trim() === "") return openDetails();
    saveFlow.mutate(
      { ...draft, version },
      {
        onSuccess: (flow) => {
          markSaved(draft, flow.version);
          onSaved(flow);
          showToast(t("editor.saved"));
        },
      },
    );
  }

  function addStep(position: Position, type: StepType): void {
    const inserted = insertStep(
      graph,
      position,
      type,
      listMemberIdsWithAccess(members, assignedNumbers),
    );
    setGraph(inserted.graph);
    setOpenSheet({ name: "step", stepId: inserted.stepId });
  }

  /** A step is most often added at the end of the main path, before its voicemail. */
  function openAddStep(): void {
    const position = listPositions(graph).find(
      ({ targetId }) => findStep(graph, targetId)?.type === "voicemail",
    );
    setOpenSheet({
      name: "addStep",
      position: position ?? { edges: [{ kind: "start" }], targetId: graph.startId },
    });
  }

  return (
    <EditorScreen
      title={draft.name.trim() || t("editor.untitled")}
      subtitle={describeUsage(assignedNumbers, country)}
      backHref="/settings/routing"
      titleHint={t("details.title")}
      onTitlePress={openDetails}
      hasUnsavedChanges={isDirty || !flowId}
      isSaving={saveFlow.isPending}
      saveFailure={
        isSaveErrorShown
          ? { message: getErrorMessage(saveFlow.error), action: overwriteAction }
          : null
      }
      onSave={() => saveDraft(baseVersion)}
      className="pt-1"
    >
      {assignedNumbers.length === 0 && numbers.length > 0 && (
        <Banner
          icon="number"
          message={t("editor.unassigned")}
          action={{ label: t("editor.chooseNumbers"), onPress: openDetails }}
          className="-mb-3 mt-3"
        />
      )}
      <FlowDiagram
        graph={graph}
        errorsByStepId={errorsByStepId}
        onOpenStep={(stepId) => setOpenSheet({ name: "step", stepId })}
        onAddStep={(position) => setOpenSheet({ name: "addStep", position })}
      />
      <AddButton label={t("editor.addStep")} onPress={openAddStep} />
      <SettingsGroup>
        <SettingsRow
          icon="play"
          tone="success"
          label={t("test.title")}
          detail={t("test.detail")}
          onPress={() => setOpenSheet({ name: "test" })}
        />
        <SettingsRow
          icon="number"
          label={t("details.title")}
          detail={describeUsage(assignedNumbers, country)}
          onPress={openDetails}
        />
        {flowId ? (
          <SettingsRow icon="delete" isDestructive label={t("delete.action")} onPress={onDelete} />
        ) : null}
      </SettingsGroup>

      {openSheet?.name === "addStep" && (
        <AddStepSheet
          graph={graph}
          initialPosition={openSheet.position}
          onAdd={addStep}
          onClose={closeSheet}
        />
      )}
      {openStep && (
        <StepSheet
          graph={graph}
          step={openStep}
          members={members}
          numbers={assignedNumbers}
          errorMessage={errorsByStepId.get(openStep.id)}
          onChangeGraph={setGraph}
          onClose={closeSheet}
        />
      )}
      {openSheet?.name === "details" && (
        <FlowDetailsSheet
          draft={draft}
          numbers={numbers}
          otherFlows={otherFlows}
          onChange={setDraft}
          onClose={closeSheet}
        />
      )}
      {openSheet?.name === "test" && <FlowTestSheet draft={draft} onClose={closeSheet} />}
    </EditorScreen>
  );
}
