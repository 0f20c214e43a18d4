import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CountBadge } from "@/components/ui/badge";
import { Icon, type IconName } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { joinClassNames } from "@/lib/class-names";

interface SidebarItemProps {
  icon: IconName;
  label: string;
  detail?: string;
  unreadCount?: number;
  isSelected: boolean;
  onPress: () => void;
}

export function SidebarItem({
  icon,
  label,
  detail,
  unreadCount = 0,
  isSelected,
  onPress,
}: SidebarItemProps): ReactNode {
  const { t } = useTranslation("shell");
  const fullLabel = detail ? `${label} ${detail}` : label;
  return (
    <Pressable
      role="link"
      aria-current={isSelected ? "page" : undefined}
      accessibilityState={{ selected: isSelected }}
      aria-label={
        unreadCount > 0 ? t("withUnreadCount", { label: fullLabel, count: unreadCount }) : fullLabel
      }
      onPress={onPress}
      className={joinClassNames(
        "min-h-11 flex-row items-center gap-3 rounded-field px-3 py-1.5",
        isSelected ? "bg-primary-tint" : "web:hover:bg-fill",
      )}
    >
      <Icon name={icon} size={22} color={isSelected ? "primary-text" : "muted"} />
      <View className="flex-1">
        <Text
          weight={isSelected ? "semibold" : "medium"}
          color={isSelected ? "primary-text" : "foreground"}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
        >
          {label}
        </Text>
        {detail ? (
          <Text
            variant="caption"
            color={isSelected ? "primary-text" : "muted"}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {detail}
          </Text>
        ) : null}
      </View>
      <CountBadge count={unreadCount} variant={detail && !isSelected ? "tinted" : "solid"} />
    </Pressable>
  );
}
