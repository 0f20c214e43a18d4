import { Picker } from "@react-native-picker/picker";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";

import { getHitSlop } from "@/constants/layout";
import { useThemeColors } from "@/hooks/use-theme-colors";
import { joinClassNames } from "@/lib/class-names";

import { Button } from "./button";
import { Icon } from "./icon";
import { Pressable } from "./pressable";
import { Sheet } from "./sheet";
import { Text } from "./text";

const VARIANT_CLASS_NAMES = {
  pill: "min-h-8 rounded-full border border-control-border bg-surface pl-3.5 pr-2",
  inline: "min-h-8 rounded-badge border border-transparent",
  field:
    "min-h-12 justify-between rounded-field border border-input-border bg-surface pl-3.5 pr-2.5",
};

type SelectOption<Value extends string> = { value: Value; label: string; detail?: string };

type SelectProps<Value extends string> = {
  /** The accessible name; the field variant also displays it. */
  label: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Muted text before the selected label, such as "From". */
  prefix?: string;
  /** Shows an option's detail only in the open list. */
  isDetailHidden?: boolean;
  variant?: keyof typeof VARIANT_CLASS_NAMES;
  className?: string;
};

function formatOption({ label, detail }: SelectOption<string>): string {
  return detail ? `${label} ${detail}` : label;
}

/** Opens the platform's picker: a wheel in a sheet on iOS, a menu on Android and the web. */
export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
  prefix,
  isDetailHidden,
  variant = "pill",
  className,
}: SelectProps<Value>): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const colors = useThemeColors();
  const selectedOption = options.find((option) => option.value === value);
  const isField = variant === "field";

  const triggerClassName = joinClassNames(
    "flex-row items-center gap-1",
    VARIANT_CLASS_NAMES[variant],
    isFocused && "border-primary-text",
  );
  const triggerContent = (
    <>
      <Text
        aria-hidden
        variant={isField ? "body" : "secondary"}
        color="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={isField ? undefined : 1.4}
        className="shrink"
      >
        {prefix ? `${prefix} ` : null}
        <Text color="foreground" weight={isField ? "regular" : "semibold"}>
          {selectedOption?.label}
        </Text>
        {selectedOption?.detail && !isDetailHidden ? ` ${selectedOption.detail}` : null}
      </Text>
      <Icon name="chevron-down" size={18} color="muted" />
    </>
  );

  return (
    <View className={joinClassNames("max-w-full gap-1.5", !isField && "shrink", className)}>
      {isField && (
        <Text variant="secondary" weight="semibold">
          {label}
        </Text>
      )}
      {Platform.OS === "ios" ? (
        <Pressable
          role="combobox"
          aria-label={label}
          aria-valuetext={selectedOption && formatOption(selectedOption)}
          hitSlop={getHitSlop(32)}
          onPress={() => setIsWheelOpen(true)}
          className={triggerClassName}
        >
          {triggerContent}
        </Pressable>
      ) : (
        <View className={triggerClassName}>
          {triggerContent}
          <Picker
            accessibilityLabel={label}
            mode="dropdown"
            selectedValue={value}
            onValueChange={(selectedValue) => onChange(selectedValue)}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[
              styles.transparentPicker,
              { color: colors.foreground, backgroundColor: colors.surface },
            ]}
          >
            {options.map((option) => (
              <Picker.Item key={option.value} value={option.value} label={formatOption(option)} />
            ))}
          </Picker>
        </View>
      )}
      {isWheelOpen && (
        <WheelSheet
          label={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsWheelOpen(false)}
        />
      )}
    </View>
  );
}

/** Reports the value on "Done" only, because a wheel passes over other values while it turns. */
function WheelSheet<Value extends string>({
  label,
  options,
  value,
  onChange,
  onClose,
}: SelectProps<Value> & { onClose: () => void }): ReactElement {
  const { t } = useTranslation("ui");
  const colors = useThemeColors();
  const [wheelValue, setWheelValue] = useState(value);

  function confirmValue(): void {
    onClose();
    if (wheelValue !== value) onChange(wheelValue);
  }

  return (
    <Sheet
      isOpen
      title={label}
      isScrollable={false}
      onClose={onClose}
      footer={<Button label={t("done")} onPress={confirmValue} />}
    >
      <Picker
        testID="select-wheel"
        selectedValue={wheelValue}
        onValueChange={setWheelValue}
        itemStyle={{ color: colors.foreground }}
      >
        {options.map((option) => (
          <Picker.Item key={option.value} value={option.value} label={formatOption(option)} />
        ))}
      </Picker>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Covers the trigger, and extends its touch target vertically.
  transparentPicker: {
    position: "absolute",
    top: -6,
    bottom: -6,
    left: 0,
    width: "100%",
    opacity: 0,
  },
});
