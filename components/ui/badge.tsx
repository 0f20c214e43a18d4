import type { ReactElement } from "react";
import { View } from "react-native";

import { joinClassNames } from "@/lib/class-names";

import { Text } from "./text";
import { TONES, type Tone } from "./tones";

const MAX_DISPLAYED_COUNT = 99;

type BadgeProps = { label: string; tone?: Tone; className?: string };

export function Badge({ label, tone = "primary", className }: BadgeProps): ReactElement {
  return (
    <View className={joinClassNames("shrink rounded-badge bg-surface", className)}>
      <View className={joinClassNames("rounded-badge px-2 py-0.5", TONES[tone].tintClassName)}>
        <Text
          variant="caption"
          weight="semibold"
          color={TONES[tone].color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

type CountBadgeProps = { count: number; variant?: "solid" | "tinted"; className?: string };

/** Renders nothing for a count of 0. */
export function CountBadge({
  count,
  variant = "solid",
  className,
}: CountBadgeProps): ReactElement | null {
  if (count <= 0) return null;
  const isSolid = variant === "solid";
  return (
    <View
      className={joinClassNames(
        "min-h-[18px] min-w-[18px] items-center justify-center rounded-full px-1",
        isSolid ? "bg-primary" : "bg-primary-tint",
        className,
      )}
    >
      <Text
        isTabular
        weight="bold"
        color={isSolid ? "on-primary" : "primary-text"}
        maxFontSizeMultiplier={1.3}
        className="text-label"
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
