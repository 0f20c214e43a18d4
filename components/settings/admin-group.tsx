import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { SettingsGroup } from "@/components/ui/settings-group";
import { SettingsRow } from "@/components/ui/settings-row";
import { useRecentCallCount } from "@/lib/analytics";
import { useOpenStatusLabel } from "@/lib/hours";
import { useMembers } from "@/lib/members";
import { useActiveNumbers } from "@/lib/numbers";

export function AdminGroup(): ReactNode {
  const { t } = useTranslation("settings", { keyPrefix: "admin" });
  const numbers = useActiveNumbers().data;
  const members = useMembers().data;
  const openStatusLabel = useOpenStatusLabel();
  const callCount = useRecentCallCount();
  const availableCount = members?.filter(({ status }) => status === "available").length;

  return (
    <SettingsGroup title={t("title")}>
      <SettingsRow
        icon="number"
        label={t("numbers")}
        detail={numbers ? t("numberCount", { count: numbers.length }) : t("numbersDetail")}
        onPress={() => router.push("/settings/numbers")}
      />
      <SettingsRow
        icon="routing"
        tone="violet"
        label={t("routing")}
        detail={t("routingDetail")}
        onPress={() => router.push("/settings/routing")}
      />
      <SettingsRow
        icon="clock"
        tone="warning"
        label={t("hours")}
        detail={openStatusLabel ?? t("hoursDetail")}
        onPress={() => router.push("/settings/hours")}
      />
      <SettingsRow
        icon="team"
        tone="success"
        label={t("team")}
        detail={
          members ? t("memberCount", { count: members.length, availableCount }) : t("teamDetail")
        }
        onPress={() => router.push("/settings/team")}
      />
      <SettingsRow
        icon="analytics"
        tone="cyan"
        label={t("analytics")}
        detail={callCount ? t("recentCallCount", { count: callCount }) : t("analyticsDetail")}
        onPress={() => router.push("/settings/analytics")}
      />
      <SettingsRow
        icon="sync"
        label={t("contactSync")}
        detail={t("contactSyncDetail")}
        onPress={() => router.push("/settings/contact-sync")}
      />
    </SettingsGroup>
  );
}
