import i18next from "i18next";

import type {
  NotificationPermission,
  NotificationTarget,
  SystemNotifications,
} from "./notifications-types";

function getPermission(): NotificationPermission {
  if (!("Notification" in window)) return "unsupported";
  return Notification.permission === "default" ? "undetermined" : Notification.permission;
}

/** A browser notifies only while the page is open, and shows the badge count in the title. */
export function createSystemNotifications(): SystemNotifications {
  const tapListeners = new Set<(target: NotificationTarget) => void>();
  const notificationsByThreadId = new Map<string, Notification>();

  return {
    getPermission: async () => getPermission(),

    async requestPermission() {
      if (getPermission() === "undetermined") await Notification.requestPermission();
      return getPermission();
    },

    subscribeToPushTokens: () => () => {},

    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },

    showNotification({ title, body, ...target }) {
      if (getPermission() !== "granted" || document.hasFocus()) return;
      notificationsByThreadId.get(target.threadId)?.close();
      try {
        // The tag merges the notifications of several open tabs.
        const notification = new Notification(title, { body, tag: target.threadId });
        notification.onclick = () => {
          window.focus();
          notification.close();
          tapListeners.forEach((listener) => listener(target));
        };
        notificationsByThreadId.set(target.threadId, notification);
      } catch {
        // Chrome for Android shows notifications only through a service worker, and throws here.
      }
    },

    setBadgeCount(count) {
      const appName = i18next.t("appName");
      document.title = count > 0 ? `(${count}) ${appName}` : appName;
    },

    dismissAll() {
      notificationsByThreadId.forEach((notification) => notification.close());
      notificationsByThreadId.clear();
    },
  };
}
