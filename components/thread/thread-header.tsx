import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { DetailHeader } from "@/components/ui/detail-header";
import { OptionSheet } from "@/components/ui/option-sheet";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";
import { useStartCall } from "@/lib/calls/use-start-call";
import { joinDetails } from "@/lib/format/text-direction";
import { useNumber } from "@/lib/numbers";
import { canCallCounterpart } from "@/lib/threads/thread-address";
import type { Counterpart, Thread } from "@/lib/threads/types";
import { useThreadLabels } from "@/lib/threads/use-thread-labels";

import { CounterpartAvatar } from "./counterpart-avatar";
import { type HeaderAction, HeaderActions } from "./header-actions";
import { AssignSheet, TransferSheet } from "./member-sheets";
import { ThreadDetailsSheet } from "./thread-details-sheet";
import { useThreadActions } from "./use-thread-actions";

function useSubtitle({ counterparts, numberId, assigneeId, state }: Thread): string {
  const { t } = useTranslation("thread");
  const { formatAddress, getMemberLabel } = useThreadLabels();
  const numberLabel = useNumber(numberId)?.label;
  const [counterpart] = counterparts;
  const recipients =
    counterparts.length > 1
      ? t("people", { count: counterparts.length })
      : counterpart?.name && formatAddress(counterpart.address);
  const owner = assigneeId ? getMemberLabel(assigneeId) : numberLabel;
  return joinDetails([recipients, state === "done" ? t("done") : owner]);
}

export function ThreadHeader({ thread }: { thread: Thread }): ReactElement {
  const { t } = useTranslation("thread");
  const isWideLayout = useIsWideLayout();
  const startCall = useStartCall();
  const { getThreadTitle, getCounterpartName, getMemberLabel } = useThreadLabels();
  const { toggleDone } = useThreadActions(thread);
  const subtitle = useSubtitle(thread);
  const [sheet, setSheet] = useState<"details" | "call" | "transfer" | "assign" | null>(null);
  const closeSheet = (): void => setSheet(null);

  const callees = thread.counterparts.filter((other) => canCallCounterpart(thread, other));
  const [firstCallee] = callees;
  const callCounterpart = ({ address }: Counterpart): void =>
    void startCall({ numberId: thread.numberId, toE164: address });
  const assigneeName = thread.assigneeId ? getMemberLabel(thread.assigneeId) : undefined;

  const actions: HeaderAction[] = [];
  if (firstCallee) {
    const isGroup = thread.counterparts.length > 1;
    const onPress = (): void => (isGroup ? setSheet("call") : callCounterpart(firstCallee));
    actions.push({ icon: "call", label: t("actions.call"), onPress });
  }
  if (thread.sendRestriction !== "number_released") {
    actions.push(
      { icon: "transfer", label: t("actions.transfer"), onPress: () => setSheet("transfer") },
      {
        icon: "assign",
        label: assigneeName ? t("actions.assignedTo", { name: assigneeName }) : t("actions.assign"),
        shortLabel: assigneeName,
        onPress: () => setSheet("assign"),
      },
    );
  }
  actions.push(toggleDone);

  return (
    <>
      <DetailHeader
        title={getThreadTitle(thread.counterparts)}
        subtitle={subtitle}
        titleHint={t("details.hint")}
        onTitlePress={() => setSheet("details")}
        hasBackButton={!isWideLayout}
        isFullWidth
        leading={isWideLayout && <CounterpartAvatar counterparts={thread.counterparts} size={40} />}
      >
        <HeaderActions actions={actions} />
      </DetailHeader>
      {sheet === "details" && <ThreadDetailsSheet thread={thread} onClose={closeSheet} />}
      {sheet === "transfer" && <TransferSheet thread={thread} onClose={closeSheet} />}
      {sheet === "assign" && <AssignSheet thread={thread} onClose={closeSheet} />}
      <OptionSheet
        isOpen={sheet === "call"}
        title={t("actions.chooseCallee")}
        options={callees.map((callee) => ({
          label: getCounterpartName(callee),
          leading: <CounterpartAvatar counterparts={[callee]} size={40} />,
          onPress: () => callCounterpart(callee),
        }))}
        onClose={closeSheet}
      />
    </>
  );
}
