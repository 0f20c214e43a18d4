import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { SettingsGroup } from "@/components/ui/settings-group";
import { SettingsRow } from "@/components/ui/settings-row";
import { getErrorMessage } from "@/lib/api";
import { useWorkspace } from "@/lib/auth";
import { formatPhoneNumber } from "@/lib/format/phone-number";
import type { BusinessNumber } from "@/lib/numbers";
import { useReleaseNumber } from "@/lib/numbers/mutations";

export function ReleaseGroup({ number }: { number: BusinessNumber }): ReactNode {
  const { t } = useTranslation("numbers", { keyPrefix: "release" });
  const { country } = useWorkspace();
  const releaseNumber = useReleaseNumber(number);
  const [isConfirming, setIsConfirming] = useState(false);

  function closeDialog(): void {
    setIsConfirming(false);
    releaseNumber.reset();
  }

  return (
    <>
      <SettingsGroup>
        <SettingsRow
          isDestructive
          icon="delete"
          label={t("label")}
          onPress={() => setIsConfirming(true)}
        />
      </SettingsGroup>
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t("title", { number: formatPhoneNumber(number.e164, country) })}
        message={t("message")}
        confirmLabel={t("label")}
        isLoading={releaseNumber.isPending}
        errorMessage={releaseNumber.error && getErrorMessage(releaseNumber.error)}
        onConfirm={() => releaseNumber.mutate()}
        onCancel={closeDialog}
      />
    </>
  );
}
