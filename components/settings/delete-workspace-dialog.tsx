import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { TextField } from "@/components/ui/text-field";
import { getErrorMessage } from "@/lib/api";
import { useWorkspace } from "@/lib/auth";
import { useDeleteWorkspace } from "@/lib/auth/sign-out";

export function DeleteWorkspaceDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation("settings", { keyPrefix: "deleteWorkspace" });
  const workspace = useWorkspace();
  const deleteWorkspace = useDeleteWorkspace();
  const [typedName, setTypedName] = useState("");
  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t("title", { workspace: workspace.name })}
      message={t("message")}
      confirmLabel={t("label")}
      isConfirmDisabled={typedName.trim().toLowerCase() !== workspace.name.toLowerCase()}
      isLoading={deleteWorkspace.isPending}
      errorMessage={deleteWorkspace.error && getErrorMessage(deleteWorkspace.error)}
      onConfirm={() => deleteWorkspace.mutate()}
      onCancel={onClose}
    >
      <TextField
        label={t("confirmName")}
        value={typedName}
        onChangeText={setTypedName}
        autoCorrect={false}
        enterKeyHint="done"
        className="mt-2"
      />
    </ConfirmDialog>
  );
}
