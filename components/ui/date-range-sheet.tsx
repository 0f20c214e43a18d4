import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { getRecentDateRange, type DateRange } from "@/lib/format/calendar";

import { Button } from "./button";
import { Chip, ChipRow } from "./chip";
import { DateTimeField } from "./date-time-field";
import { FieldError } from "./field-error";
import { SettingsGroup } from "./settings-group";
import { SettingsRow } from "./settings-row";
import { Sheet } from "./sheet";

const PRESET_DAY_COUNTS = [7, 30, 90, 365];

type DateRangeSheetProps = {
  initialRange: DateRange;
  /** The IANA zone that defines "today" for the presets. */
  timeZone: string;
  onApply: (range: DateRange) => void;
  onClose: () => void;
};

/** Open while mounted, so that each opening starts from `initialRange`. */
export function DateRangeSheet({
  initialRange,
  timeZone,
  onApply,
  onClose,
}: DateRangeSheetProps): ReactElement {
  const { t } = useTranslation("ui");
  const [range, setRange] = useState(initialRange);
  const errorMessage = range.from > range.to ? t("dateRange.reversed") : null;

  function applyRange(): void {
    onClose();
    onApply(range);
  }

  return (
    <Sheet
      isOpen
      title={t("dateRange.title")}
      onClose={onClose}
      footer={
        <Button
          label={t("dateRange.apply")}
          disabled={Boolean(errorMessage)}
          onPress={applyRange}
        />
      }
    >
      <View className="-mx-5">
        <ChipRow className="px-5">
          {PRESET_DAY_COUNTS.map((dayCount) => {
            const preset = getRecentDateRange(dayCount, timeZone);
            return (
              <Chip
                key={dayCount}
                label={t("dateRange.recentDays", { count: dayCount })}
                isSelected={preset.from === range.from && preset.to === range.to}
                onPress={() => setRange(preset)}
              />
            );
          })}
        </ChipRow>
      </View>
      <SettingsGroup dividerClassName="ml-4">
        {(["from", "to"] as const).map((bound) => (
          <SettingsRow
            key={bound}
            label={t(`dateRange.${bound}`)}
            trailing={
              <DateTimeField
                mode="date"
                label={t(`dateRange.${bound}`)}
                value={range[bound]}
                onChange={(date) => setRange({ ...range, [bound]: date })}
              />
            }
          />
        ))}
      </SettingsGroup>
      <FieldError message={errorMessage} />
    </Sheet>
  );
}
