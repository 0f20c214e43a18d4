import { useNavigation } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import type { ConfirmDialogProps } from "@/components/ui/confirm-dialog";
import { type NavigationAction, usePreventRemove } from "@/lib/navigation";

/**
 * Blocks leaving the screen (back button, swipe, closing the browser tab) while `hasUnsavedChanges`
 * is true. Spread the result on a `ConfirmDialog`.
 */
export function useUnsavedChangesGuard(hasUnsavedChanges: boolean): ConfirmDialogProps {
  const { t } = useTranslation("ui");
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (Platform.OS !== "web" || !hasUnsavedChanges) return undefined;
    const preventUnload = (event: BeforeUnloadEvent): void => event.preventDefault();
    window.addEventListener("beforeunload", preventUnload);
    return () => window.removeEventListener("beforeunload", preventUnload);
  }, [hasUnsavedChanges]);

  return {
    isOpen: blockedAction !== null,
    isDestructive: true,
    title: t("discard.title"),
    message: t("discard.message"),
    confirmLabel: t("discard.confirm"),
    cancelLabel: t("discard.cancel"),
    onCancel: () => setBlockedAction(null),
    onConfirm: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
  };
}
