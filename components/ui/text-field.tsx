import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { useThemeColors } from "@/hooks/use-theme-colors";
import { joinClassNames } from "@/lib/class-names";

import { FieldError } from "./field-error";
import { Icon, type IconName } from "./icon";
import { Text } from "./text";

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  error?: string | null;
  hint?: string;
  icon?: IconName;
  trailing?: ReactNode;
  inputClassName?: string;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  trailing,
  className,
  inputClassName,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View className={joinClassNames("gap-1.5", className)}>
      {!isLabelHidden && (
        <Text variant="secondary" weight="semibold">
          {label}
        </Text>
      )}
      <View
        className={joinClassNames(
          "flex-row items-center gap-2.5 rounded-field bg-surface",
          // The padding offsets the thicker border, so that focus does not move the text.
          isFocused
            ? "border-2 border-primary-text px-[13px]"
            : "border border-input-border px-3.5 py-px",
          error && "border-danger-text",
        )}
      >
        {icon && <Icon name={icon} size={20} color="muted" />}
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          placeholderTextColor={colors.muted}
          cursorColor={colors["primary-text"]}
          textAlignVertical={inputProps.multiline ? "top" : "center"}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={joinClassNames(
            "min-w-0 flex-1 px-0 text-[16px] text-foreground web:text-ellipsis web:font-system",
            inputProps.multiline ? "min-h-24 py-3" : "min-h-11 py-2",
            inputClassName,
          )}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
