import * as Notifications from "expo-notifications";
import i18next from "i18next";
import { Platform } from "react-native";
import { z } from "zod";

import { addVoipTokenListener, getVoipToken } from "@/modules/voip-push";

import type {
  NotificationPermission,
  NotificationTarget,
  SystemNotifications,
} from "./notifications-types";

/** The Android channel that the server names in its pushes. */
const CHANNEL_ID = "conversations";

const pushDataSchema = z.object({
  type: z.enum(["message", "missedCall", "voicemail", "assignment", "transfer"]),
  threadId: z.string(),
  callId: z.string().optional(),
});

/** Returns null for another kind of notification, such as a ringing call. */
function parseTarget({ request }: Notifications.Notification): NotificationTarget | null {
  const { data } = pushDataSchema.safeParse(request.content.data);
  return data ? { kind: data.type, threadId: data.threadId, callId: data.callId ?? null } : null;
}

function convertPermission(
  status: Notifications.NotificationPermissionsStatus,
): NotificationPermission {
  if (status.granted) return "granted";
  return status.canAskAgain ? "undetermined" : "denied";
}

/** Android 13 and later show the permission prompt only after a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18next.t("channelName", { ns: "notifications" }),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function dismissMatching(predicate: (target: NotificationTarget) => boolean): Promise<void> {
  for (const notification of await Notifications.getPresentedNotificationsAsync()) {
    const target = parseTarget(notification);
    if (target && predicate(target)) {
      await Notifications.dismissNotificationAsync(notification.request.identifier);
    }
  }
}

export function createSystemNotifications(): SystemNotifications {
  // In the foreground, the socket delivers the same notification and the app shows it itself.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createChannel();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },

    subscribeToPushTokens(listener) {
      let isSubscribed = true;
      function reportAlertToken({ data }: Notifications.DevicePushToken): void {
        const kind = Platform.OS === "ios" ? "apnsAlert" : "fcm";
        if (isSubscribed) listener({ kind, token: data });
      }
      function reportVoipToken(token: string | null): void {
        if (isSubscribed && token) listener({ kind: "apnsVoip", token });
      }

      const alertSubscription = Notifications.addPushTokenListener(reportAlertToken);
      const unsubscribeFromVoip = addVoipTokenListener(reportVoipToken);
      void getVoipToken().then(reportVoipToken);
      createChannel()
        .then(() => Notifications.getDevicePushTokenAsync())
        .then(reportAlertToken)
        .catch((error: unknown) => console.warn("The system issued no push token.", error));

      return () => {
        isSubscribed = false;
        alertSubscription.remove();
        unsubscribeFromVoip();
      };
    },

    subscribeToTaps(listener) {
      function reportTap(response: Notifications.NotificationResponse | null): void {
        const target = response && parseTarget(response.notification);
        if (!target) return;
        Notifications.clearLastNotificationResponse();
        listener(target);
      }
      reportTap(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
      return () => subscription.remove();
    },

    // A phone in the background receives the notification as a push.
    showNotification() {},

    setBadgeCount(count) {
      // On Android, a count of 0 cancels every notification of the app, a ringing call's too.
      if (count > 0 || Platform.OS === "ios") void Notifications.setBadgeCountAsync(count);
    },

    dismissMatching: (predicate) => void dismissMatching(predicate),
    dismissAll: () => void Notifications.dismissAllNotificationsAsync(),
  };
}
