import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { TextEditSheet } from "@/components/settings/text-edit-sheet";
import { SettingsGroup } from "@/components/ui/settings-group";
import { SettingsRow } from "@/components/ui/settings-row";
import { buildOptionalTextRule, buildRequiredTextRule, MAX_LENGTHS } from "@/lib/forms/rules";
import type { BusinessNumber } from "@/lib/numbers";
import { useUpdateNumber } from "@/lib/numbers/mutations";

export function DetailsGroup({ number }: { number: BusinessNumber }): ReactNode {
  const { t } = useTranslation("numbers");
  const updateNumber = useUpdateNumber(number.id);
  const [editedField, setEditedField] = useState<"label" | "campaignTag" | null>(null);

  return (
    <>
      <SettingsGroup>
        <SettingsRow
          icon="number"
          label={t("name")}
          detail={number.label}
          onPress={() => setEditedField("label")}
        />
        <SettingsRow
          icon="campaign"
          tone="cyan"
          label={t("campaign.label")}
          detail={number.campaignTag ?? t("campaign.none")}
          onPress={() => setEditedField("campaignTag")}
        />
      </SettingsGroup>
      {editedField === "label" && (
        <TextEditSheet
          title={t("rename")}
          label={t("name")}
          hint={t("nameHint")}
          initialValue={number.label}
          rule={buildRequiredTextRule(MAX_LENGTHS.numberLabel)}
          onSave={(label) => updateNumber.mutateAsync({ label })}
          onClose={() => setEditedField(null)}
        />
      )}
      {editedField === "campaignTag" && (
        <TextEditSheet
          title={t("campaign.title")}
          label={t("campaign.label")}
          hint={t("campaign.hint")}
          initialValue={number.campaignTag ?? ""}
          rule={buildOptionalTextRule(MAX_LENGTHS.campaignTag)}
          onSave={(tag) => updateNumber.mutateAsync({ campaignTag: tag || null })}
          onClose={() => setEditedField(null)}
        />
      )}
    </>
  );
}
