import { router, usePathname } from "expo-router";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/ui/toast";
import { useSessionStore } from "@/lib/auth";
import { startPushRegistration } from "@/lib/notifications/push-registration";
import {
  getNotificationHref,
  isActivityNotification,
  isNotificationRedundant,
  isThreadOpen,
} from "@/lib/notifications/targets";
import { useIsForeground } from "@/lib/query";
import { subscribeToServerEvent } from "@/lib/realtime";
import { useServices } from "@/lib/services";
import { useUnreadCounts } from "@/lib/threads";

/** Connects the signed-in user to the system's notifications while it is mounted. */
export function NotificationSession(): null {
  const { t } = useTranslation("notifications");
  const { notifications } = useServices();
  const pathname = usePathname();
  const isForeground = useIsForeground();
  const userId = useSessionStore(({ user }) => user?.id);
  const unreadCount = useUnreadCounts().total;

  useEffect(() => startPushRegistration(notifications), [notifications]);

  useEffect(
    () => notifications.subscribeToTaps((target) => router.navigate(getNotificationHref(target))),
    [notifications],
  );

  useEffect(() => notifications.setBadgeCount(unreadCount), [notifications, unreadCount]);

  useEffect(
    () =>
      subscribeToServerEvent("notification:new", (notification) => {
        notifications.showNotification(notification);
        if (isNotificationRedundant(notification, pathname)) return;
        showToast(t("toast", { title: notification.title, body: notification.body }), {
          icon: "bell",
          action: {
            label: t("open"),
            onPress: () => router.navigate(getNotificationHref(notification)),
          },
        });
      }),
    [notifications, pathname, t],
  );

  useEffect(() => {
    if (isForeground) notifications.dismissMatching((target) => isThreadOpen(target, pathname));
  }, [isForeground, notifications, pathname]);

  // A thread also becomes read on another device, and by a teammate's reply.
  useEffect(
    () =>
      subscribeToServerEvent("thread:updated", ({ id, unreadBy }) => {
        if (unreadBy.some((unreadUserId) => unreadUserId === userId)) return;
        notifications.dismissMatching(
          (target) => target.threadId === id && isActivityNotification(target),
        );
      }),
    [notifications, userId],
  );

  useEffect(
    () => () => {
      // Android also unmounts the app when it destroys the activity, during a session.
      if (useSessionStore.getState().status === "signedIn") return;
      notifications.setBadgeCount(0);
      notifications.dismissAll();
    },
    [notifications],
  );

  return null;
}
