import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { closeCallDialog, useCallStore } from "@/lib/calls/call-store";
import { CAN_OPEN_APP_SETTINGS, openAppSettings } from "@/lib/platform/app-settings";

/** Explains why a call cannot start: a denied microphone, or an emergency number without a dialer. */
export function CallDialog(): ReactElement | null {
  const { t } = useTranslation(["calls", "common"]);
  const dialog = useCallStore((state) => state.dialog);
  if (!dialog) return null;

  const canOpenSettings = dialog.type === "microphone" && CAN_OPEN_APP_SETTINGS;
  const message =
    dialog.type === "emergency"
      ? t("emergency.message", { digits: dialog.digits })
      : t(canOpenSettings ? "microphone.message" : "microphone.browserMessage");

  function confirmDialog(): void {
    closeCallDialog();
    if (canOpenSettings) void openAppSettings();
  }

  return (
    <Sheet
      isOpen
      title={t(`${dialog.type}.title`)}
      onClose={closeCallDialog}
      footer={
        <Button
          label={canOpenSettings ? t("common:openSettings") : t("ok")}
          onPress={confirmDialog}
        />
      }
    >
      <Text color="muted">{message}</Text>
    </Sheet>
  );
}
