import type { ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import type { ColorName } from "@/constants/colors";
import { useThemeColors } from "@/hooks/use-theme-colors";
import { joinClassNames } from "@/lib/class-names";
import { playHaptic } from "@/lib/platform/haptics";

const VARIANTS = {
  neutral: { className: "bg-fill", iconColor: "foreground" },
  active: { className: "bg-foreground", iconColor: "background" },
  recording: { className: "bg-foreground", iconColor: "danger" },
  success: { className: "bg-success", iconColor: "on-primary" },
  danger: { className: "bg-danger", iconColor: "on-primary" },
} satisfies Record<string, { className: string; iconColor: ColorName }>;

type RoundButtonProps = {
  icon: IconName;
  label: string;
  isLabelHidden?: boolean;
  variant?: keyof typeof VARIANTS;
  size: number;
  disabled?: boolean;
  isLoading?: boolean;
  onPress: () => void;
  className?: string;
};

/** A call control: an icon in a circle, above its label. */
export function RoundButton({
  icon,
  label,
  isLabelHidden,
  variant = "neutral",
  size,
  disabled,
  isLoading = false,
  onPress,
  className,
  ...accessibilityProps
}: RoundButtonProps): ReactElement {
  const colors = useThemeColors();
  const { className: circleClassName, iconColor } = VARIANTS[variant];

  function handlePress(): void {
    playHaptic(variant === "success" || variant === "danger" ? "impact" : "selection");
    onPress();
  }

  return (
    <Pressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={handlePress}
      className={joinClassNames("items-center gap-2 rounded-card", className)}
      {...accessibilityProps}
    >
      <View
        className={joinClassNames("items-center justify-center rounded-full", circleClassName)}
        style={{ width: size, height: size }}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors[iconColor]} />
        ) : (
          <Icon name={icon} size={Math.round(size * 0.42)} color={iconColor} />
        )}
      </View>
      {!isLabelHidden && (
        <Text
          variant="secondary"
          weight="medium"
          maxFontSizeMultiplier={1.4}
          className="text-center"
        >
          {label}
        </Text>
      )}
    </Pressable>
  );
}
