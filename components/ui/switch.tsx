import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { ANIMATION_DURATION_MS, getHitSlop } from "@/constants/layout";
import { joinClassNames } from "@/lib/class-names";
import { playHaptic } from "@/lib/platform/haptics";

import { Pressable } from "./pressable";
import { buildSpaceKeyProps } from "./selection-props";

const THUMB_OFFSET = 18;

export type SwitchProps = {
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
};

export function Switch({ label, value, onValueChange, disabled }: SwitchProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: ANIMATION_DURATION_MS }) },
    ],
  }));

  function toggleValue(): void {
    playHaptic("selection");
    onValueChange(!value);
  }

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      hitSlop={getHitSlop(28)}
      onPress={toggleValue}
      className={joinClassNames(
        "h-7 w-[46px] flex-row rounded-full p-0.5",
        value ? "bg-primary" : "bg-input-border",
      )}
      {...buildSpaceKeyProps(toggleValue, disabled)}
    >
      <Animated.View style={thumbStyle}>
        <View className="size-6 rounded-full bg-on-primary" />
      </Animated.View>
    </Pressable>
  );
}
