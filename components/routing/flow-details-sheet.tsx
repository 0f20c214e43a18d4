import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import { Button } from "@/components/ui/button";
import { ChoiceRow } from "@/components/ui/choice-row";
import { SettingsGroup } from "@/components/ui/settings-group";
import { Sheet } from "@/components/ui/sheet";
import { TextField } from "@/components/ui/text-field";
import { useWorkspace } from "@/lib/auth";
import { formatPhoneNumber } from "@/lib/format/phone-number";
import type { BusinessNumber } from "@/lib/numbers";
import type { Flow, FlowDraft } from "@/lib/routing/types";

const MAX_FLOW_NAME_LENGTH = 80;

type FlowDetailsSheetProps = {
  draft: FlowDraft;
  numbers: BusinessNumber[];
  otherFlows: Flow[];
  onChange: (draft: FlowDraft) => void;
  onClose: () => void;
};

/** Edits a flow's name and the numbers that use it. */
export function FlowDetailsSheet({
  draft,
  numbers,
  otherFlows,
  onChange,
  onClose,
}: FlowDetailsSheetProps): ReactElement {
  const { t } = useTranslation(["routing", "common"]);
  const { country } = useWorkspace();
  const { name, numberIds } = draft;

  function toggleNumber(numberId: string): void {
    onChange({
      ...draft,
      numberIds: numberIds.includes(numberId)
        ? numberIds.filter((id) => id !== numberId)
        : [...numberIds, numberId],
    });
  }

  function describeNumber(number: BusinessNumber): string {
    const formattedNumber = formatPhoneNumber(number.e164, country);
    const currentFlow = otherFlows.find((flow) => flow.numberIds.includes(number.id));
    if (!currentFlow) return formattedNumber;
    const key = numberIds.includes(number.id) ? "details.replacesFlow" : "details.usesFlow";
    return `${formattedNumber} · ${t(key, { flow: currentFlow.name })}`;
  }

  return (
    <Sheet
      isOpen
      title={t("details.title")}
      onClose={onClose}
      footer={<Button label={t("common:done")} onPress={onClose} />}
    >
      <TextField
        label={t("details.name")}
        hint={t("details.nameHint")}
        error={name.trim() === "" ? t("details.nameRequired") : undefined}
        maxLength={MAX_FLOW_NAME_LENGTH}
        value={name}
        onChangeText={(text) => onChange({ ...draft, name: text })}
      />
      {numbers.length === 0 ? (
        <Banner tone="primary" message={t("details.noNumbers")} />
      ) : (
        <SettingsGroup title={t("details.numbers")}>
          {numbers.map((number) => (
            <ChoiceRow
              key={number.id}
              role="checkbox"
              icon="number"
              label={number.label}
              detail={describeNumber(number)}
              isChecked={numberIds.includes(number.id)}
              onPress={() => toggleNumber(number.id)}
            />
          ))}
        </SettingsGroup>
      )}
    </Sheet>
  );
}
