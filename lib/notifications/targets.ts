import type { Href } from "expo-router";

import type { NotificationTarget } from "@/lib/platform/notifications-types";

export function getNotificationHref({ kind, threadId, callId }: NotificationTarget): Href {
  if (!callId) return `/threads/${threadId}`;
  return kind === "voicemail" ? `/voicemails/${callId}` : `/threads/${threadId}?itemId=${callId}`;
}

/** Whether the notification announces a customer's activity, which makes its thread unread. */
export function isActivityNotification({ kind }: NotificationTarget): boolean {
  return kind !== "assignment" && kind !== "transfer";
}

export function isThreadOpen({ threadId }: NotificationTarget, pathname: string): boolean {
  return pathname === `/threads/${threadId}`;
}

/** Whether the screen at `pathname` already shows what the notification announces. */
export function isNotificationRedundant(target: NotificationTarget, pathname: string): boolean {
  return isActivityNotification(target) && (pathname === "/" || isThreadOpen(target, pathname));
}
