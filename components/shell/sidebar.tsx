import { type Href, router, usePathname } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAvailability } from "@/components/settings/use-availability";
import { Avatar } from "@/components/ui/avatar";
import { Card } from "@/components/ui/card";
import { Logo } from "@/components/ui/logo";
import { SectionLabel } from "@/components/ui/section-label";
import { Switch } from "@/components/ui/switch";
import { Text } from "@/components/ui/text";
import { SIDEBAR_WIDTH } from "@/constants/layout";
import { useCurrentUser, useIsAdmin, useWorkspace } from "@/lib/auth";
import { formatPhoneNumber } from "@/lib/format/phone-number";
import { useActiveNumbers } from "@/lib/numbers";
import { useInboxFilterStore, useUnreadCounts } from "@/lib/threads";

import { ADMIN_SHORTCUTS, findDestinationId, TABS } from "./destinations";
import { SidebarItem } from "./sidebar-item";

function openTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

function AvailabilityCard(): ReactNode {
  const { t } = useTranslation("settings");
  const user = useCurrentUser();
  const { isAvailable, setIsAvailable } = useAvailability();
  return (
    <Card className="m-3 flex-row items-center gap-2 p-2.5">
      <Avatar name={user.name} colorKey={user.id} size={36} />
      <View className="flex-1">
        <Text variant="secondary" weight="semibold" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {user.name}
        </Text>
        <Text
          variant="caption"
          color={isAvailable ? "success-text" : "warning-text"}
          maxFontSizeMultiplier={1.3}
        >
          {t(`status.${user.status}`)}
        </Text>
      </View>
      <Switch label={t("status.available")} value={isAvailable} onValueChange={setIsAvailable} />
    </Card>
  );
}

export function Sidebar(): ReactNode {
  const { t } = useTranslation(["shell", "common"]);
  const insets = useSafeAreaInsets();
  const workspace = useWorkspace();
  const isAdmin = useIsAdmin();
  const { data: numbers } = useActiveNumbers();
  const unreadCounts = useUnreadCounts();
  const { numberId: filteredNumberId, setNumberId } = useInboxFilterStore();
  const destinationId = findDestinationId(usePathname());

  function openInbox(numberId: string | null): void {
    setNumberId(numberId);
    openTab("/");
  }

  return (
    <View
      role="navigation"
      aria-label={t("navigation")}
      className="border-r border-border"
      style={{ width: SIDEBAR_WIDTH, paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <View className="flex-row items-center gap-3 px-5 py-4">
        <Logo size={32} />
        <View className="flex-1">
          <Text variant="heading" maxFontSizeMultiplier={1.3}>
            {t("common:appName")}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {workspace.name}
          </Text>
        </View>
      </View>
      <ScrollView contentContainerClassName="px-3">
        {TABS.map(({ id, href, icon }) => (
          <SidebarItem
            key={id}
            icon={icon}
            label={t(`destinations.${id}`)}
            unreadCount={id === "inbox" ? unreadCounts.total : 0}
            isSelected={id === destinationId && !(id === "inbox" && filteredNumberId)}
            onPress={() => (id === "inbox" ? openInbox(null) : openTab(href))}
          />
        ))}
        {(isAdmin || Boolean(numbers?.length)) && (
          <SectionLabel
            label={t("sidebar.numbers")}
            className="mt-4 px-3"
            action={
              isAdmin
                ? {
                    label: t("sidebar.manage"),
                    onPress: () => router.navigate("/settings/numbers"),
                  }
                : undefined
            }
          />
        )}
        {isAdmin && numbers?.length === 0 && (
          <SidebarItem
            icon="add"
            label={t("sidebar.addNumber")}
            isSelected={false}
            onPress={() => router.navigate("/settings/numbers/new")}
          />
        )}
        {numbers?.map((number) => (
          <SidebarItem
            key={number.id}
            icon="number"
            label={number.label}
            detail={formatPhoneNumber(number.e164, workspace.country)}
            unreadCount={unreadCounts.byNumberId[number.id]}
            isSelected={destinationId === "inbox" && filteredNumberId === number.id}
            onPress={() => openInbox(number.id)}
          />
        ))}
        {isAdmin && <SectionLabel label={t("sidebar.admin")} className="mt-4 px-3" />}
        {isAdmin &&
          ADMIN_SHORTCUTS.map(({ id, href, icon }) => (
            <SidebarItem
              key={id}
              icon={icon}
              label={t(`destinations.${id}`)}
              isSelected={id === destinationId}
              onPress={() => router.navigate(href)}
            />
          ))}
      </ScrollView>
      <AvailabilityCard />
    </View>
  );
}
