import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { getHitSlop } from "@/constants/layout";
import { joinClassNames } from "@/lib/class-names";

import { Icon, type IconName } from "./icon";
import { Pressable } from "./pressable";
import { buildToggleStateProps } from "./selection-props";
import { Text } from "./text";

const CHIP_HIT_SLOP = getHitSlop(32);

type ChipProps = {
  label: string;
  isSelected?: boolean;
  count?: number;
  icon?: IconName;
  onPress?: () => void;
  /** Adds a remove button after the label. */
  onRemove?: () => void;
};

export function Chip({
  label,
  isSelected,
  count,
  icon,
  onPress,
  onRemove,
}: ChipProps): ReactElement {
  const { t } = useTranslation("ui");
  const accentColor = isSelected ? "on-primary" : "primary-text";
  const contentClassName = joinClassNames(
    "min-h-[30px] shrink flex-row items-center gap-1.5 rounded-full pl-3",
    onRemove ? "pr-0.5" : "pr-3",
  );
  const content = (
    <>
      {icon && <Icon name={icon} size={16} color={accentColor} />}
      <Text
        variant="secondary"
        maxFontSizeMultiplier={1.4}
        weight="semibold"
        color={isSelected ? "on-primary" : "foreground"}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
      {count ? (
        <Text
          variant="secondary"
          maxFontSizeMultiplier={1.4}
          weight="semibold"
          color={accentColor}
          isTabular
        >
          {count}
        </Text>
      ) : null}
    </>
  );

  return (
    <View
      className={joinClassNames(
        "max-w-full flex-row items-center rounded-full border",
        isSelected ? "border-primary bg-primary" : "border-control-border bg-surface",
      )}
    >
      {onPress ? (
        <Pressable
          onPress={onPress}
          hitSlop={CHIP_HIT_SLOP}
          className={contentClassName}
          {...buildToggleStateProps(isSelected)}
        >
          {content}
        </Pressable>
      ) : (
        <View className={contentClassName}>{content}</View>
      )}
      {onRemove && (
        <Pressable
          aria-label={t("remove", { label })}
          onPress={onRemove}
          hitSlop={CHIP_HIT_SLOP}
          className="size-[30px] items-center justify-center rounded-full"
        >
          <Icon name="close" size={16} color={isSelected ? "on-primary" : "muted"} />
        </Pressable>
      )}
    </View>
  );
}

/** One line of chips that scrolls when it overflows. `className` applies to the scrolled content. */
export function ChipRow({
  children,
  className,
}: {
  children: ReactNode;
  className?: string;
}): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="shrink-0 grow-0"
      contentContainerClassName={joinClassNames("items-center gap-1.5 py-1.5", className)}
    >
      {children}
    </ScrollView>
  );
}
