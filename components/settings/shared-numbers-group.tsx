import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { CopyNumberButton } from "@/components/numbers/copy-number-button";
import { SettingsGroup } from "@/components/ui/settings-group";
import { SettingsRow } from "@/components/ui/settings-row";
import { useWorkspace } from "@/lib/auth";
import { formatPhoneNumber } from "@/lib/format/phone-number";
import { useActiveNumbers } from "@/lib/numbers";

/** A member's business numbers, to give to a customer. An admin has the Numbers screen instead. */
export function SharedNumbersGroup(): ReactNode {
  const { t } = useTranslation("settings", { keyPrefix: "sharedNumbers" });
  const { country } = useWorkspace();
  const numbers = useActiveNumbers().data;
  if (!numbers) return null;

  return (
    <SettingsGroup title={t("title")}>
      {numbers.length === 0 && (
        <SettingsRow icon="number" tone="neutral" label={t("none")} detail={t("noneDetail")} />
      )}
      {numbers.map(({ id, label, e164 }) => (
        <SettingsRow
          key={id}
          icon="number"
          label={label}
          detail={formatPhoneNumber(e164, country)}
          trailing={<CopyNumberButton e164={e164} />}
        />
      ))}
    </SettingsGroup>
  );
}
