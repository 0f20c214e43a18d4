import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { getErrorMessage } from "@/lib/api";
import { useCurrentUser } from "@/lib/auth";
import { useDeleteAccount } from "@/lib/auth/sign-out";

export function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation("settings", { keyPrefix: "deleteAccount" });
  const { workspace } = useCurrentUser();
  const deleteAccount = useDeleteAccount();
  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t("title")}
      message={workspace ? t("message", { workspace: workspace.name }) : t("messageNoWorkspace")}
      confirmLabel={t("label")}
      isLoading={deleteAccount.isPending}
      errorMessage={deleteAccount.error && getErrorMessage(deleteAccount.error)}
      onConfirm={() => deleteAccount.mutate()}
      onCancel={onClose}
    />
  );
}
