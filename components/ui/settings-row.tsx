import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { joinClassNames } from "@/lib/class-names";

import { Icon } from "./icon";
import { Pressable, ROW_HOVER_CLASS_NAME } from "./pressable";
import { ROW_CLASS_NAME, RowContent, type RowContentProps } from "./row-content";
import { Switch, type SwitchProps } from "./switch";

type SettingsRowProps = RowContentProps & {
  trailing?: ReactNode;
  onPress?: () => void;
  /** Defaults to true for a pressable row that is not destructive. */
  hasChevron?: boolean;
  disabled?: boolean;
  className?: string;
};

export function SettingsRow({
  trailing,
  onPress,
  hasChevron,
  disabled,
  className,
  ...contentProps
}: SettingsRowProps): ReactElement {
  const rowClassName = joinClassNames(ROW_CLASS_NAME, className);
  if (!onPress) {
    return (
      <View className={rowClassName}>
        <RowContent {...contentProps} />
        {trailing}
      </View>
    );
  }
  return (
    <Pressable
      onPress={onPress}
      disabled={disabled}
      className={joinClassNames(ROW_HOVER_CLASS_NAME, rowClassName)}
    >
      <RowContent {...contentProps} />
      {trailing}
      {(hasChevron ?? !contentProps.isDestructive) && (
        <Icon name="chevron-right" size={20} color="muted" />
      )}
    </Pressable>
  );
}

type SwitchRowProps = RowContentProps & SwitchProps & { className?: string };

export function SwitchRow({
  value,
  onValueChange,
  disabled,
  ...rowProps
}: SwitchRowProps): ReactElement {
  return (
    <SettingsRow
      {...rowProps}
      trailing={
        <Switch
          label={rowProps.label}
          value={value}
          onValueChange={onValueChange}
          disabled={disabled}
        />
      }
    />
  );
}
