import { useState, type CSSProperties, type ReactElement } from "react";
import { View } from "react-native";

import { DateTimeValue, type DateTimeFieldProps } from "./date-time-value";

/** Without a maximum, browsers accept six-digit years, which are not ISO 8601 calendar dates. */
const MAX_DATE = "9999-12-31";

const TRANSPARENT_INPUT_STYLE: CSSProperties = {
  position: "absolute",
  inset: 0,
  width: "100%",
  height: "100%",
  opacity: 0,
  cursor: "pointer",
};

/** A transparent browser input over the formatted value supplies the picker and keyboard entry. */
export function DateTimeField({ label, mode, value, onChange }: DateTimeFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  // A partly typed value is reported as empty. Restoring `value` then would interrupt the typing.
  const [isIncomplete, setIsIncomplete] = useState(false);

  return (
    <View>
      <DateTimeValue mode={mode} value={value} isFocused={isFocused} />
      <input
        type={mode}
        value={isIncomplete ? "" : value}
        aria-label={label}
        max={mode === "date" ? MAX_DATE : undefined}
        style={TRANSPARENT_INPUT_STYLE}
        onClick={(event) => event.currentTarget.showPicker?.()}
        onChange={({ target }) => {
          setIsIncomplete(target.value === "");
          if (target.value !== "") onChange(target.value);
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          setIsIncomplete(false);
        }}
      />
    </View>
  );
}
