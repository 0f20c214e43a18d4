import type { ReactElement } from "react";
import { View } from "react-native";

import { joinClassNames } from "@/lib/class-names";
import { parseClockTime } from "@/lib/format/calendar";
import { formatFullDate, formatTime } from "@/lib/format/date";

import { Text } from "./text";

export type DateTimeFieldProps = {
  /** The accessible name. */
  label: string;
  mode: "date" | "time";
  /** A calendar date (`2027-04-13`) or a time of day (`08:30`), according to `mode`. */
  value: string;
  onChange: (value: string) => void;
};

type DateTimeValueProps = Pick<DateTimeFieldProps, "mode" | "value"> & { isFocused?: boolean };

export function formatDateTimeValue({ mode, value }: DateTimeValueProps): string {
  return mode === "date" ? formatFullDate(value) : formatTime(parseClockTime(value));
}

/** The visible part of a `DateTimeField` on every platform. */
export function DateTimeValue({ mode, value, isFocused }: DateTimeValueProps): ReactElement {
  return (
    <View
      aria-hidden
      className={joinClassNames(
        "min-h-9 min-w-[72px] items-center justify-center rounded-field border-2 bg-fill px-0.5",
        mode === "date" && "px-3",
        isFocused ? "border-primary-text" : "border-transparent",
      )}
    >
      <Text variant="secondary" maxFontSizeMultiplier={1.3} weight="semibold" numberOfLines={1}>
        {formatDateTimeValue({ mode, value })}
      </Text>
    </View>
  );
}
