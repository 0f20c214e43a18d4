import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { getHitSlop } from "@/constants/layout";
import { useThemeColors } from "@/hooks/use-theme-colors";
import {
  parseCalendarDate,
  parseClockTime,
  toCalendarDate,
  toClockTime,
} from "@/lib/format/calendar";

import { Button } from "./button";
import { DateTimeValue, formatDateTimeValue, type DateTimeFieldProps } from "./date-time-value";
import { Pressable } from "./pressable";
import { Sheet } from "./sheet";

const CONVERTERS = {
  date: { parse: parseCalendarDate, serialize: toCalendarDate },
  time: { parse: parseClockTime, serialize: toClockTime },
};

/** Opens Android's date or time dialog, or the iOS picker in a sheet. */
export function DateTimeField({ label, mode, value, onChange }: DateTimeFieldProps): ReactElement {
  const { t } = useTranslation("ui");
  const colors = useThemeColors();
  const [sheetDate, setSheetDate] = useState<Date | null>(null);
  const { parse, serialize } = CONVERTERS[mode];

  function openPicker(): void {
    if (Platform.OS !== "android") {
      setSheetDate(parse(value));
      return;
    }
    DateTimePickerAndroid.open({
      mode,
      value: parse(value),
      onChange: (event, date) => {
        if (event.type === "set" && date) onChange(serialize(date));
      },
    });
  }

  function confirmDate(date: Date): void {
    setSheetDate(null);
    onChange(serialize(date));
  }

  return (
    <>
      <Pressable
        aria-label={label}
        aria-valuetext={formatDateTimeValue({ mode, value })}
        hitSlop={getHitSlop(36)}
        onPress={openPicker}
      >
        <DateTimeValue mode={mode} value={value} />
      </Pressable>
      {sheetDate && (
        <Sheet
          isOpen
          title={label}
          isScrollable={false}
          className="items-center px-0"
          onClose={() => setSheetDate(null)}
          footer={<Button label={t("done")} onPress={() => confirmDate(sheetDate)} />}
        >
          <DateTimePicker
            testID="date-time-picker"
            mode={mode}
            display={mode === "date" ? "inline" : "spinner"}
            value={sheetDate}
            accentColor={colors["primary-text"]}
            onChange={(_event, date) => date && setSheetDate(date)}
          />
        </Sheet>
      )}
    </>
  );
}
