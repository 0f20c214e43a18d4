import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { useRingNotice } from "@/components/numbers/use-ring-notice";
import { useSaveNumber } from "@/components/numbers/use-save-number";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { DetailHeader } from "@/components/ui/detail-header";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { SettingsGroup } from "@/components/ui/settings-group";
import { SettingsRow } from "@/components/ui/settings-row";
import { SettingsGroupSkeleton } from "@/components/ui/skeleton";
import { showErrorToast } from "@/components/ui/toast";
import { useCurrentUser } from "@/lib/auth";
import { type Member, useMembers } from "@/lib/members";
import { useChangeRole } from "@/lib/members/mutations";
import { type BusinessNumber, useActiveNumbers } from "@/lib/numbers";
import { toggleSharing, useOptimisticNumber } from "@/lib/numbers/mutations";

import { MemberSummary } from "./member-summary";
import { NumberChoiceRow } from "./number-choice-row";
import { RemoveMemberDialog } from "./remove-member-dialog";
import { RoleChoices } from "./role-choices";

interface SharedNumberRowProps {
  storedNumber: BusinessNumber;
  memberId: string;
}

function SharedNumberRow({ storedNumber, memberId }: SharedNumberRowProps): ReactNode {
  const number = useOptimisticNumber(storedNumber);
  const getRingNotice = useRingNotice(number);
  const saveNumber = useSaveNumber(number.id);
  return (
    <NumberChoiceRow
      number={number}
      detail={getRingNotice(memberId)}
      isChecked={number.sharedWith.includes(memberId)}
      onPress={() => saveNumber(toggleSharing(number, memberId))}
    />
  );
}

function MemberSettings({ member }: { member: Member }): ReactNode {
  const { t } = useTranslation("team");
  const isCurrentUser = useCurrentUser().id === member.id;
  const numbers = useActiveNumbers().data ?? [];
  const changeRole = useChangeRole(member.id);
  const [openDialog, setOpenDialog] = useState<"remove" | "demoteSelf" | null>(null);
  const closeDialog = (): void => setOpenDialog(null);

  function saveRole(role: Member["role"]): void {
    closeDialog();
    changeRole.mutate(role, { onError: showErrorToast });
  }

  return (
    <>
      <MemberSummary member={member} />
      {numbers.length > 0 && (
        <SettingsGroup title={t("numbers.title")} footer={t("numbers.footer")}>
          {numbers.map((number) => (
            <SharedNumberRow key={number.id} storedNumber={number} memberId={member.id} />
          ))}
        </SettingsGroup>
      )}
      <RoleChoices
        value={changeRole.isPending ? changeRole.variables : member.role}
        onChange={(role) => (isCurrentUser ? setOpenDialog("demoteSelf") : saveRole(role))}
      />
      {!isCurrentUser && (
        <SettingsGroup>
          <SettingsRow
            isDestructive
            icon="person-remove"
            label={t("remove.label")}
            onPress={() => setOpenDialog("remove")}
          />
        </SettingsGroup>
      )}
      {openDialog === "remove" && <RemoveMemberDialog member={member} onClose={closeDialog} />}
      <ConfirmDialog
        isOpen={openDialog === "demoteSelf"}
        isDestructive
        title={t("demoteSelf.title")}
        message={t("demoteSelf.message")}
        confirmLabel={t("demoteSelf.confirm")}
        onConfirm={() => saveRole("member")}
        onCancel={closeDialog}
      />
    </>
  );
}

export function MemberScreen(): ReactNode {
  const { t } = useTranslation("team");
  const { id } = useLocalSearchParams<{ id: string }>();
  const membersQuery = useMembers();
  const member = membersQuery.data?.find((candidate) => candidate.id === id);

  return (
    <Screen
      isScrollable
      header={<DetailHeader title={t("memberTitle")} backHref="/settings/team" />}
    >
      <QueryState query={membersQuery} skeleton={<SettingsGroupSkeleton />}>
        {() =>
          member ? (
            <MemberSettings member={member} />
          ) : (
            <EmptyState
              icon="person"
              title={t("missing.title")}
              message={t("missing.message")}
              action={{
                label: t("missing.action"),
                onPress: () => router.dismissTo("/settings/team"),
              }}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
