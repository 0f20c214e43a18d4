import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { getHitSlop } from "@/constants/layout";
import { useThemeColors } from "@/hooks/use-theme-colors";
import { joinClassNames } from "@/lib/class-names";

import { Icon, type IconName } from "./icon";
import { Pressable, type PressableProps } from "./pressable";
import { Text, type TextColor } from "./text";

const VARIANTS = {
  primary: { className: "bg-primary", color: "on-primary" },
  secondary: { className: "border border-control-border bg-surface", color: "foreground" },
  tinted: { className: "bg-primary-tint", color: "primary-text" },
  danger: { className: "bg-danger", color: "on-primary" },
  text: { className: "", color: "primary-text" },
  dangerText: { className: "", color: "danger-text" },
} as const satisfies Record<string, { className: string; color: TextColor }>;

const SMALL_BUTTON_HEIGHT = 36;

/** A labeled action, as empty states, banners and section labels accept it. */
export type ButtonAction = { label: string; accessibilityLabel?: string; onPress: () => void };

type ButtonProps = Omit<PressableProps, "children"> & {
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: "large" | "small";
  icon?: IconName;
  /** Shows progress and ignores presses. */
  isLoading?: boolean;
};

export function Button({
  label,
  variant = "primary",
  size = "large",
  icon,
  isLoading = false,
  disabled,
  className,
  ...pressableProps
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const { color, className: variantClassName } = VARIANTS[variant];
  const isSmall = size === "small";
  const iconColor = variant === "secondary" ? "primary-text" : color;

  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      hitSlop={isSmall ? getHitSlop(SMALL_BUTTON_HEIGHT) : undefined}
      className={joinClassNames(
        "flex-row items-center justify-center web:hover:brightness-95",
        isSmall
          ? "min-h-9 gap-1.5 rounded-full px-4 py-1"
          : "min-h-12 gap-2 rounded-field px-5 py-2",
        isSmall && icon && "px-3",
        variantClassName,
        isLoading && "opacity-80",
        className,
      )}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[iconColor]} />}
      {!isLoading && icon && <Icon name={icon} size={isSmall ? 18 : 20} color={iconColor} />}
      <Text
        variant={isSmall ? "control" : "rowTitle"}
        color={color}
        maxFontSizeMultiplier={isSmall ? 1.5 : undefined}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
