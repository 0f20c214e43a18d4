import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Avatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { Screen } from "@/components/ui/screen";
import { SettingsGroup } from "@/components/ui/settings-group";
import { SettingsRow, SwitchRow } from "@/components/ui/settings-row";
import { TabHeader } from "@/components/ui/tab-header";
import { useCurrentUser, useIsAdmin, useWorkspace } from "@/lib/auth";

import { AdminGroup } from "./admin-group";
import { SharedNumbersGroup } from "./shared-numbers-group";
import { SignOutRow } from "./sign-out-row";
import { useAvailability } from "./use-availability";

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(["settings", "team"]);
  const user = useCurrentUser();
  const workspace = useWorkspace();
  const isAdmin = useIsAdmin();
  const { isAvailable, setIsAvailable } = useAvailability();

  return (
    <Screen
      isScrollable
      hasBottomInset={false}
      header={<TabHeader title={t("title")} />}
      className="pt-1"
    >
      <SettingsGroup dividerClassName="ml-0">
        <SettingsRow
          leading={<Avatar name={user.name} colorKey={user.id} size={48} presence={user.status} />}
          label={user.name}
          detail={workspace.name}
          badge={isAdmin && <Badge label={t("team:roles.admin.label")} />}
          onPress={() => router.push("/settings/profile")}
          className="py-4"
        />
        <SwitchRow
          icon={isAvailable ? "ringing" : "bell-off"}
          tone={isAvailable ? "success" : "warning"}
          label={t("status.available")}
          detail={t(isAvailable ? "status.availableDetail" : "status.awayDetail")}
          value={isAvailable}
          onValueChange={setIsAvailable}
        />
      </SettingsGroup>
      {isAdmin ? <AdminGroup /> : <SharedNumbersGroup />}
      <SettingsGroup>
        <SettingsRow
          icon="bell"
          label={t("notifications.label")}
          detail={t("notifications.detail")}
          onPress={() => router.push("/settings/notifications")}
        />
        <SettingsRow
          icon="block"
          tone="neutral"
          label={t("blocked.title")}
          detail={t("blocked.detail")}
          onPress={() => router.push("/settings/blocked")}
        />
        <SignOutRow />
      </SettingsGroup>
    </Screen>
  );
}
