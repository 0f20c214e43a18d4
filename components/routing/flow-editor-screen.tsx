import { useRouter } from "expo-router";
import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { DetailHeader } from "@/components/ui/detail-header";
import { EmptyState } from "@/components/ui/empty-state";
import { ErrorState } from "@/components/ui/error-state";
import { Screen } from "@/components/ui/screen";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { getErrorMessage } from "@/lib/api";
import { useMembers, type Member } from "@/lib/members";
import { useActiveNumbers, type BusinessNumber } from "@/lib/numbers";
import { convertFlowToDraft } from "@/lib/routing/draft";
import { useDeleteFlow, useFlows } from "@/lib/routing/queries";
import { buildTemplateDraft, type TemplateName } from "@/lib/routing/templates";
import type { Flow } from "@/lib/routing/types";

import { FlowEditor } from "./flow-editor";

/** The route's `id` until a new flow is saved. */
export const NEW_FLOW_ID = "new";

type FlowEditorScreenProps = { flowId: string; templateName: TemplateName };

function PlaceholderScreen({ children }: { children?: ReactNode }): ReactElement {
  const { t } = useTranslation("routing");
  return (
    <Screen isScrollable header={<DetailHeader title={t("title")} backHref="/settings/routing" />}>
      {children}
    </Screen>
  );
}

type LoadedEditorProps = FlowEditorScreenProps & {
  flows: Flow[];
  members: Member[];
  numbers: BusinessNumber[];
};

function LoadedEditor({
  flowId,
  templateName,
  flows,
  members,
  numbers,
}: LoadedEditorProps): ReactElement {
  const { t } = useTranslation("routing");
  const router = useRouter();
  const deleteFlow = useDeleteFlow();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const [templateDraft] = useState(() => buildTemplateDraft(templateName, members, numbers));
  const flow = flows.find(({ id }) => id === flowId);
  const savedDraft = useMemo(
    () => (flow ? convertFlowToDraft(flow) : templateDraft),
    [flow, templateDraft],
  );

  // Navigates after the editor has unmounted, so that its unsaved changes guard does not prompt.
  useEffect(() => {
    if (deleteFlow.isSuccess) router.dismissTo("/settings/routing");
  }, [deleteFlow.isSuccess, router]);

  if (deleteFlow.isSuccess) return <PlaceholderScreen />;
  if (!flow && flowId !== NEW_FLOW_ID) {
    return (
      <PlaceholderScreen>
        <EmptyState
          icon="routing"
          title={t("notFound.title")}
          message={t("notFound.message")}
          action={{
            label: t("notFound.action"),
            onPress: () => router.dismissTo("/settings/routing"),
          }}
        />
      </PlaceholderScreen>
    );
  }

  return (
    <>
      <FlowEditor
        flowId={flow?.id}
        savedDraft={savedDraft}
        savedVersion={flow?.version}
        otherFlows={flows.filter((other) => other !== flow)}
        members={members}
        numbers={numbers}
        onSaved={({ id }) => router.setParams({ id })}
        onDelete={() => setIsConfirmingDelete(true)}
      />
      <ConfirmDialog
        isOpen={isConfirmingDelete}
        isDestructive
        title={t("delete.title", { flow: savedDraft.name })}
        message={
          savedDraft.numberIds.length > 0 ? t("delete.assignedMessage") : t("delete.message")
        }
        confirmLabel={t("delete.confirm")}
        isLoading={deleteFlow.isPending}
        errorMessage={deleteFlow.error && getErrorMessage(deleteFlow.error)}
        onConfirm={() => deleteFlow.mutate(flowId)}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    </>
  );
}

export function FlowEditorScreen(props: FlowEditorScreenProps): ReactElement {
  const flowsQuery = useFlows();
  const membersQuery = useMembers();
  const numbersQuery = useActiveNumbers();

  if (flowsQuery.data && membersQuery.data && numbersQuery.data) {
    return (
      <LoadedEditor
        {...props}
        flows={flowsQuery.data}
        members={membersQuery.data}
        numbers={numbersQuery.data}
      />
    );
  }

  const failedQueries = [flowsQuery, membersQuery, numbersQuery].filter(
    (query) => query.isLoadingError,
  );
  return (
    <PlaceholderScreen>
      {failedQueries[0] ? (
        <ErrorState
          message={getErrorMessage(failedQueries[0].error)}
          onRetry={() => failedQueries.forEach((query) => void query.refetch())}
        />
      ) : (
        <SkeletonGroup className="gap-10 pt-7">
          <Skeleton className="h-16 rounded-card" />
          <Skeleton className="ml-9 h-16 rounded-card" />
          <Skeleton className="ml-9 h-16 rounded-card" />
        </SkeletonGroup>
      )}
    </PlaceholderScreen>
  );
}
