import type { Schemas } from "@/lib/api";

export type NotificationPermission = "granted" | "denied" | "undetermined" | "unsupported";
export type AppNotification = Schemas["Notification"];
export type NotificationTarget = Pick<AppNotification, "kind" | "threadId" | "callId">;
export type PushToken = Schemas["DeviceToken"];

/** The system's notifications, apart from a ringing call, which `SystemCallScreen` presents. */
export interface SystemNotifications {
  getPermission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Reports each of the device's push tokens, and every replacement. */
  subscribeToPushTokens(listener: (token: PushToken) => void): () => void;
  /** Reports taps on notifications, beginning with the one that launched the app. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): () => void;
  /** Presents a notification from the socket, on a platform that receives no pushes. */
  showNotification(notification: AppNotification): void;
  setBadgeCount(count: number): void;
  /** Removes the delivered notifications that match `predicate`. A ring is never one of them. */
  dismissMatching(predicate: (target: NotificationTarget) => boolean): void;
  dismissAll(): void;
}
