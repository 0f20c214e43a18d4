import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/ui/banner";
import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from "@/lib/notifications/queries";
import { CAN_OPEN_APP_SETTINGS, openAppSettings } from "@/lib/platform/app-settings";

/** Renders nothing once notifications are permitted. */
export function NotificationBanner({ className }: { className?: string }): ReactNode {
  const { t } = useTranslation(["notifications", "common"]);
  const permission = useNotificationPermission();
  const requestPermission = useRequestNotificationPermission();

  if (permission === "undetermined") {
    return (
      <Banner
        tone="primary"
        icon="bell"
        title={t("banner.askTitle")}
        message={t("banner.askMessage")}
        action={{ label: t("banner.turnOn"), onPress: requestPermission }}
        className={className}
      />
    );
  }
  if (permission !== "denied") return null;

  const settingsAction = { label: t("common:openSettings"), onPress: openAppSettings };
  return (
    <Banner
      icon="bell-off"
      title={t("banner.deniedTitle")}
      message={t(CAN_OPEN_APP_SETTINGS ? "banner.deniedMessage" : "banner.deniedMessageWeb")}
      action={CAN_OPEN_APP_SETTINGS ? settingsAction : undefined}
      className={className}
    />
  );
}
