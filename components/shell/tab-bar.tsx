import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { CountBadge } from "@/components/ui/badge";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import type { BottomTabBarProps } from "@/lib/navigation";
import { playHaptic } from "@/lib/platform/haptics";
import { useUnreadCounts } from "@/lib/threads";

import { TABS } from "./destinations";

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const { t } = useTranslation("shell");
  const unreadCount = useUnreadCounts().total;

  return (
    <View
      role="tablist"
      aria-label={t("navigation")}
      className="flex-row border-t border-border bg-surface"
      style={{ paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      {state.routes.map((route, index) => {
        const tab = TABS.find(({ routeName }) => routeName === route.name);
        if (!tab) return null;
        const label = t(`destinations.${tab.id}`);
        const isSelected = index === state.index;
        const color = isSelected ? "primary-text" : "muted";
        const count = tab.id === "inbox" ? unreadCount : 0;

        function selectTab(): void {
          playHaptic("selection");
          navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(route.name, route.params);
        }

        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={count > 0 ? t("withUnreadCount", { label, count }) : label}
            onPress={selectTab}
            className="min-h-14 flex-1 items-center justify-center gap-0.5"
          >
            <View>
              <Icon name={tab.icon} size={26} color={color} />
              <CountBadge count={count} className="absolute -top-1 left-[18px]" />
            </View>
            <Text
              weight="semibold"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              className="text-label"
            >
              {label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
