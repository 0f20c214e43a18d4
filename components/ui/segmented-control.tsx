import type { ReactElement } from "react";
import { View } from "react-native";

import { getHitSlop } from "@/constants/layout";
import { joinClassNames } from "@/lib/class-names";
import { playHaptic } from "@/lib/platform/haptics";

import { CountBadge } from "./badge";
import { Pressable } from "./pressable";
import { Text } from "./text";

type SegmentedControlProps<Value extends string> = {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
  size?: "regular" | "compact";
  className?: string;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  size = "regular",
  className,
}: SegmentedControlProps<Value>): ReactElement {
  const isCompact = size === "compact";
  const verticalHitSlop = getHitSlop(isCompact ? 28 : 36);

  return (
    <View
      role="tablist"
      aria-label={label}
      className={joinClassNames(
        "flex-row bg-fill",
        isCompact ? "rounded-full p-0.5" : "rounded-field p-1",
        className,
      )}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: verticalHitSlop, bottom: verticalHitSlop }}
            onPress={() => {
              playHaptic("selection");
              onChange(option.value);
            }}
            className={joinClassNames(
              "flex-row items-center justify-center gap-1.5",
              isCompact ? "min-h-7 rounded-full px-3" : "min-h-9 flex-auto rounded-[9px] px-1",
              isSelected && "bg-fill-selected",
            )}
          >
            <Text
              variant={isCompact ? "secondary" : "control"}
              weight="semibold"
              color={isSelected ? "foreground" : "muted"}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              className="shrink"
            >
              {option.label}
            </Text>
            <CountBadge count={option.count ?? 0} />
          </Pressable>
        );
      })}
    </View>
  );
}
