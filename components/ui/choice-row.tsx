import type { ReactElement } from "react";
import { View } from "react-native";

import { joinClassNames } from "@/lib/class-names";
import { playHaptic } from "@/lib/platform/haptics";

import { Icon } from "./icon";
import { Pressable, ROW_HOVER_CLASS_NAME } from "./pressable";
import { ROW_CLASS_NAME, RowContent, type RowContentProps } from "./row-content";
import { buildSpaceKeyProps } from "./selection-props";

type ChoiceRowProps = RowContentProps & {
  role: "radio" | "checkbox";
  isChecked: boolean;
  onPress: () => void;
  disabled?: boolean;
  className?: string;
};

export function ChoiceRow({
  role,
  isChecked,
  onPress,
  disabled,
  className,
  ...contentProps
}: ChoiceRowProps): ReactElement {
  function selectChoice(): void {
    playHaptic("selection");
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      disabled={disabled}
      onPress={selectChoice}
      className={joinClassNames(ROW_CLASS_NAME, ROW_HOVER_CLASS_NAME, className)}
      {...buildSpaceKeyProps(selectChoice, disabled)}
    >
      <RowContent {...contentProps} />
      <View
        className={joinClassNames(
          "size-[22px] items-center justify-center border-2",
          role === "radio" ? "rounded-full" : "rounded-badge",
          isChecked ? "border-primary bg-primary" : "border-input-border",
        )}
      >
        {isChecked && <Icon name="check" size={16} color="on-primary" />}
      </View>
    </Pressable>
  );
}
