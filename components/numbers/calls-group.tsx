import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SettingsGroup } from "@/components/ui/settings-group";
import { SwitchRow } from "@/components/ui/settings-row";
import type { BusinessNumber } from "@/lib/numbers";

import { RoutingRow } from "./routing-row";
import { useSaveNumber } from "./use-save-number";

export function CallsGroup({ number }: { number: BusinessNumber }): ReactNode {
  const { t } = useTranslation("numbers");
  const saveNumber = useSaveNumber(number.id);
  return (
    <SettingsGroup
      title={t("calls")}
      footer={number.recordingEnabled ? t("recording.footer") : undefined}
    >
      <RoutingRow number={number} />
      <SwitchRow
        icon="record"
        tone="danger"
        label={t("recording.allow")}
        detail={t("recording.allowDetail")}
        value={number.recordingEnabled}
        onValueChange={(recordingEnabled) => saveNumber({ recordingEnabled })}
      />
      {number.recordingEnabled && (
        <SwitchRow
          icon="mic"
          tone="danger"
          label={t("recording.everyCall")}
          detail={t("recording.everyCallDetail")}
          value={number.recordEveryCall}
          onValueChange={(recordEveryCall) => saveNumber({ recordEveryCall })}
        />
      )}
    </SettingsGroup>
  );
}
