import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import { Banner } from "@/components/ui/banner";
import {
  useNotificationPermission,
  useRequestNotificationPermission,
} from "@/lib/notifications/queries";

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

  // A page cannot open the browser's settings.
  const isWeb = Platform.OS === "web";
  return (
    <Banner
      icon="bell-off"
      title={t("banner.deniedTitle")}
      message={t(isWeb ? "banner.deniedMessageWeb" : "banner.deniedMessage")}
      action={
        isWeb ? undefined : { label: t("common:openSettings"), onPress: () => void openSettings() }
      }
      className={className}
    />
  );
}
