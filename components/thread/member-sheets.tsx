import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { ChoiceRow } from "@/components/ui/choice-row";
import { FieldError } from "@/components/ui/field-error";
import { IconTile } from "@/components/ui/icon-tile";
import { OptionSheet } from "@/components/ui/option-sheet";
import type { RowContentProps } from "@/components/ui/row-content";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { showToast } from "@/components/ui/toast";
import { getErrorMessage } from "@/lib/api";
import { useCurrentUser } from "@/lib/auth";
import { getFirstName } from "@/lib/format/name";
import { type Member, useMembers } from "@/lib/members";
import { useNumber } from "@/lib/numbers";
import { useTransferThread } from "@/lib/threads/mutations";
import type { Thread } from "@/lib/threads/types";

import { useThreadActions } from "./use-thread-actions";

const AVATAR_SIZE = 40;

interface MemberSheetProps {
  thread: Thread;
  onClose: () => void;
}

/** The members other than the user who can see the thread. */
function useTeammates(thread: Thread): Member[] {
  const { id: userId } = useCurrentUser();
  const sharedWith = useNumber(thread.numberId)?.sharedWith ?? [];
  return (useMembers().data ?? []).filter(
    ({ id, role }) => id !== userId && (role === "admin" || sharedWith.includes(id)),
  );
}

function useMemberRow(): (member: Pick<Member, "id" | "name" | "status">) => RowContentProps {
  const { t } = useTranslation("thread");
  return ({ id, name, status }) => ({
    label: name,
    detail: (
      <Text color={status === "available" ? "success-text" : "muted"}>{t(`status.${status}`)}</Text>
    ),
    leading: <Avatar name={name} colorKey={id} size={AVATAR_SIZE} presence={status} />,
  });
}

export function AssignSheet({ thread, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation("thread");
  const user = useCurrentUser();
  const teammates = useTeammates(thread);
  const getMemberRow = useMemberRow();
  const { assignThread } = useThreadActions(thread);

  const choices: (RowContentProps & { id: string | null })[] = [
    { id: user.id, ...getMemberRow(user), label: t("assign.self", { name: user.name }) },
    ...teammates.map((member) => ({ id: member.id, ...getMemberRow(member) })),
    {
      id: null,
      label: t("assign.unassigned"),
      leading: <IconTile icon="person-remove" tone="neutral" shape="circle" size={AVATAR_SIZE} />,
    },
  ];
  const options = choices.map(({ id, ...row }) => ({
    ...row,
    isSelected: id === thread.assigneeId,
    onPress: () => assignThread(id),
  }));
  return <OptionSheet isOpen title={t("assign.title")} options={options} onClose={onClose} />;
}

export function TransferSheet({ thread, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation("thread");
  const teammates = useTeammates(thread);
  const getMemberRow = useMemberRow();
  const transfer = useTransferThread(thread.id);
  const [target, setTarget] = useState<Member | null>(null);
  const name = getFirstName(target?.name ?? "");

  function finishTransfer(): void {
    onClose();
    showToast(t("transfer.done", { name }));
  }

  const footer = (
    <>
      <FieldError message={transfer.error && getErrorMessage(transfer.error)} />
      <Button
        icon="transfer"
        label={target ? t("transfer.confirm", { name }) : t("transfer.choose")}
        disabled={!target}
        isLoading={transfer.isPending}
        onPress={() => target && transfer.mutate(target.id, { onSuccess: finishTransfer })}
      />
    </>
  );

  return (
    <Sheet
      isOpen
      title={t("transfer.title")}
      onClose={onClose}
      footer={teammates.length > 0 && footer}
      className="gap-2 px-1"
    >
      <Text variant="secondary" color="muted" className="px-4">
        {t(teammates.length > 0 ? "transfer.hint" : "transfer.noTeammates")}
      </Text>
      <View role="radiogroup" aria-label={t("transfer.choose")}>
        {teammates.map((member) => (
          <ChoiceRow
            key={member.id}
            role="radio"
            isChecked={member.id === target?.id}
            onPress={() => setTarget(member)}
            badge={
              member.id === thread.assigneeId && (
                <Badge label={t("transfer.assigned")} tone="neutral" />
              )
            }
            {...getMemberRow(member)}
          />
        ))}
      </View>
    </Sheet>
  );
}
