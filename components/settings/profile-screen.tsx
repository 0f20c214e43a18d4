import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { MemberSummary } from "@/components/team/member-summary";
import { DetailHeader } from "@/components/ui/detail-header";
import { Screen } from "@/components/ui/screen";
import { SettingsGroup } from "@/components/ui/settings-group";
import { SettingsRow } from "@/components/ui/settings-row";
import { useCurrentUser, useIsAdmin, useWorkspace } from "@/lib/auth";
import { useRenameUser, useRenameWorkspace } from "@/lib/auth/account-mutations";
import { getCountryName } from "@/lib/auth/onboarding";
import { buildRequiredTextRule, MAX_LENGTHS } from "@/lib/forms/rules";

import { DeleteAccountDialog } from "./delete-account-dialog";
import { DeleteWorkspaceDialog } from "./delete-workspace-dialog";
import { TextEditSheet } from "./text-edit-sheet";

type Modal = "userName" | "workspaceName" | "deleteAccount" | "deleteWorkspace";

export function ProfileScreen(): ReactNode {
  const { t } = useTranslation("settings");
  const user = useCurrentUser();
  const workspace = useWorkspace();
  const isAdmin = useIsAdmin();
  const renameUser = useRenameUser();
  const renameWorkspace = useRenameWorkspace();
  const [openModal, setOpenModal] = useState<Modal | null>(null);
  const closeModal = (): void => setOpenModal(null);

  return (
    <Screen isScrollable header={<DetailHeader title={t("profile.title")} backHref="/settings" />}>
      <MemberSummary member={user} />
      <SettingsGroup>
        <SettingsRow
          icon="person"
          label={t("profile.userName")}
          detail={user.name}
          onPress={() => setOpenModal("userName")}
        />
      </SettingsGroup>
      <SettingsGroup title={t("profile.workspace")}>
        <SettingsRow
          icon="business"
          tone="violet"
          label={t("profile.workspaceName")}
          detail={workspace.name}
          onPress={isAdmin ? () => setOpenModal("workspaceName") : undefined}
        />
        <SettingsRow
          icon="globe"
          tone="cyan"
          label={t("profile.country")}
          detail={getCountryName(workspace.country)}
        />
      </SettingsGroup>
      <SettingsGroup>
        <SettingsRow
          isDestructive
          icon="person-remove"
          label={t("deleteAccount.label")}
          onPress={() => setOpenModal("deleteAccount")}
        />
        {isAdmin && (
          <SettingsRow
            isDestructive
            icon="delete"
            label={t("deleteWorkspace.label")}
            onPress={() => setOpenModal("deleteWorkspace")}
          />
        )}
      </SettingsGroup>

      {openModal === "userName" && (
        <TextEditSheet
          title={t("profile.editUserName")}
          label={t("profile.userName")}
          hint={t("profile.userNameHint")}
          initialValue={user.name}
          rule={buildRequiredTextRule(MAX_LENGTHS.userName)}
          onSave={renameUser.mutateAsync}
          onClose={closeModal}
        />
      )}
      {openModal === "workspaceName" && (
        <TextEditSheet
          title={t("profile.editWorkspaceName")}
          label={t("profile.workspaceName")}
          initialValue={workspace.name}
          rule={buildRequiredTextRule(MAX_LENGTHS.workspaceName)}
          onSave={renameWorkspace.mutateAsync}
          onClose={closeModal}
        />
      )}
      {openModal === "deleteAccount" && <DeleteAccountDialog onClose={closeModal} />}
      {openModal === "deleteWorkspace" && <DeleteWorkspaceDialog onClose={closeModal} />}
    </Screen>
  );
}
