import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { TextEditSheet } from "@/components/settings/text-edit-sheet";
import { SettingsGroup } from "@/components/ui/settings-group";
import { SettingsRow, SwitchRow } from "@/components/ui/settings-row";
import { buildRequiredTextRule, MAX_LENGTHS } from "@/lib/forms/rules";
import type { BusinessNumber } from "@/lib/numbers";
import { useUpdateNumber } from "@/lib/numbers/mutations";

import { useSaveNumber } from "./use-save-number";

export function AutoReplyGroup({ number }: { number: BusinessNumber }): ReactNode {
  const { t } = useTranslation("numbers", { keyPrefix: "autoReply" });
  const saveNumber = useSaveNumber(number.id);
  const updateNumber = useUpdateNumber(number.id);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <>
      <SettingsGroup title={t("title")} footer={number.autoReplyEnabled ? t("footer") : undefined}>
        <SwitchRow
          icon="message"
          tone="success"
          label={t("label")}
          detail={t("detail")}
          value={number.autoReplyEnabled}
          onValueChange={(autoReplyEnabled) => saveNumber({ autoReplyEnabled })}
        />
        {number.autoReplyEnabled && (
          <SettingsRow
            icon="edit"
            tone="success"
            label={t("text")}
            detail={number.autoReplyText}
            onPress={() => setIsEditing(true)}
          />
        )}
      </SettingsGroup>
      {isEditing && (
        <TextEditSheet
          isMultiline
          title={t("label")}
          label={t("text")}
          initialValue={number.autoReplyText}
          rule={buildRequiredTextRule(MAX_LENGTHS.autoReplyText)}
          onSave={(autoReplyText) => updateNumber.mutateAsync({ autoReplyText })}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
