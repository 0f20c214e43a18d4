import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { SettingsRow } from "@/components/ui/settings-row";
import { getErrorMessage } from "@/lib/api";
import { type SyncKey, useRevokeSyncKey } from "@/lib/contacts/sync-keys";
import { formatDateTime } from "@/lib/format/date";

export function SyncKeyRow({ syncKey }: { syncKey: SyncKey }): ReactElement {
  const { t } = useTranslation("contacts");
  const revokeKey = useRevokeSyncKey();
  const [isConfirming, setIsConfirming] = useState(false);
  const { id, name, secretSuffix: suffix, lastUsedAt } = syncKey;

  function closeDialog(): void {
    setIsConfirming(false);
    revokeKey.reset();
  }

  return (
    <>
      <SettingsRow
        icon="key"
        tone="violet"
        label={name}
        detail={
          lastUsedAt
            ? t("sync.lastUsed", { suffix, time: formatDateTime(lastUsedAt) })
            : t("sync.neverUsed", { suffix })
        }
        trailing={
          <Button
            variant="dangerText"
            size="small"
            className="px-1"
            label={t("sync.revoke")}
            aria-label={t("sync.revokeName", { name })}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <ConfirmDialog
        isDestructive
        isOpen={isConfirming}
        title={t("sync.revokeTitle", { name })}
        message={t("sync.revokeMessage")}
        confirmLabel={t("sync.revokeConfirm")}
        isLoading={revokeKey.isPending}
        errorMessage={revokeKey.error && getErrorMessage(revokeKey.error)}
        onConfirm={() => revokeKey.mutate(id, { onSuccess: closeDialog })}
        onCancel={closeDialog}
      />
    </>
  );
}
