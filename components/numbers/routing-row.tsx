import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ChoiceRow } from "@/components/ui/choice-row";
import { FieldError } from "@/components/ui/field-error";
import { QueryState } from "@/components/ui/query-state";
import { SettingsRow } from "@/components/ui/settings-row";
import { Sheet } from "@/components/ui/sheet";
import { SkeletonRows } from "@/components/ui/skeleton";
import { ApiError, getErrorMessage } from "@/lib/api";
import type { BusinessNumber } from "@/lib/numbers";
import { useUpdateNumber } from "@/lib/numbers/mutations";
import { useFlows } from "@/lib/routing";

interface FlowSheetProps {
  number: BusinessNumber;
  onClose: () => void;
}

function FlowSheet({ number, onClose }: FlowSheetProps): ReactNode {
  const { t } = useTranslation("numbers", { keyPrefix: "routing" });
  const flowsQuery = useFlows();
  const updateNumber = useUpdateNumber(number.id);

  function assignFlow(routingFlowId: string | null): void {
    updateNumber.mutate({ routingFlowId }, { onSuccess: onClose });
  }

  function describeError(error: Error): string {
    const codes = error instanceof ApiError ? Object.values(error.fields).flat() : [];
    if (codes.includes("member_without_access")) return t("memberWithoutAccess");
    if (codes.includes("forward_to_same_number")) return t("forwardsToItself");
    return getErrorMessage(error);
  }

  function openRouting(): void {
    onClose();
    router.push("/settings/routing");
  }

  return (
    <Sheet
      isOpen
      title={t("label")}
      onClose={onClose}
      className="gap-0 px-1"
      footer={
        <>
          <FieldError message={updateNumber.error && describeError(updateNumber.error)} />
          <Button variant="tinted" label={t("manage")} onPress={openRouting} />
        </>
      }
    >
      <ChoiceRow
        role="radio"
        icon="team"
        tone="success"
        label={t("default")}
        detail={t("defaultDetail")}
        isChecked={number.routingFlowId === null}
        onPress={() => assignFlow(null)}
      />
      <QueryState query={flowsQuery} skeleton={<SkeletonRows rowCount={2} />}>
        {(flows) =>
          flows.map((flow) => (
            <ChoiceRow
              key={flow.id}
              role="radio"
              icon="routing"
              tone="violet"
              label={flow.name}
              isChecked={number.routingFlowId === flow.id}
              onPress={() => assignFlow(flow.id)}
            />
          ))
        }
      </QueryState>
    </Sheet>
  );
}

export function RoutingRow({ number }: { number: BusinessNumber }): ReactNode {
  const { t } = useTranslation("numbers", { keyPrefix: "routing" });
  const flow = useFlows().data?.find(({ id }) => id === number.routingFlowId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon="routing"
        tone="violet"
        label={t("label")}
        detail={number.routingFlowId ? (flow?.name ?? t("custom")) : t("default")}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <FlowSheet number={number} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
