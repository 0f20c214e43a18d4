import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { SettingsRow } from "@/components/ui/settings-row";
import { signOutAndDiscardOutbox } from "@/lib/auth/sign-out";
import { useUnsentCount } from "@/lib/outbox";

export function SignOutRow(): ReactNode {
  const { t } = useTranslation("settings", { keyPrefix: "signOut" });
  const unsentCount = useUnsentCount();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <SettingsRow
        isDestructive
        icon="sign-out"
        label={t("label")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t("title")}
        message={unsentCount > 0 ? t("unsentMessage", { count: unsentCount }) : t("message")}
        confirmLabel={t(unsentCount > 0 ? "discardLabel" : "label")}
        onConfirm={() => void signOutAndDiscardOutbox()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
