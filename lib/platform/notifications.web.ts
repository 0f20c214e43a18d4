import i18next from "i18next";

import type {
  NotificationPermission,
  NotificationTarget,
  SystemNotifications,
} from "./notifications-types";

interface Delivery {
  notification: Notification;
  target: NotificationTarget;
}

function getPermission(): NotificationPermission {
  if (!("Notification" in window)) return "unsupported";
  return Notification.permission === "default" ? "undetermined" : Notification.permission;
}

/** A browser notifies only while the page is open, and shows the badge count in the title. */
export function createSystemNotifications(): SystemNotifications {
  const tapListeners = new Set<(target: NotificationTarget) => void>();
  const deliveriesByThreadId = new Map<string, Delivery>();

  function dismissMatching(predicate: (target: NotificationTarget) => boolean): void {
    for (const { notification, target } of deliveriesByThreadId.values()) {
      if (!predicate(target)) continue;
      notification.close();
      deliveriesByThreadId.delete(target.threadId);
    }
  }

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
      deliveriesByThreadId.get(target.threadId)?.notification.close();
      try {
        // The tag merges the notifications of several open tabs.
        const notification = new Notification(title, { body, tag: target.threadId });
        notification.onclick = () => {
          window.focus();
          notification.close();
          tapListeners.forEach((listener) => listener(target));
        };
        deliveriesByThreadId.set(target.threadId, { notification, target });
      } catch {
        // Chrome for Android shows notifications only through a service worker, and throws here.
      }
    },

    setBadgeCount(count) {
      const appName = i18next.t("appName");
      document.title = count > 0 ? `(${count}) ${appName}` : appName;
    },

    dismissMatching,
    dismissAll: () => dismissMatching(() => true),
  };
}
