import type { Href } from "expo-router";

import type { NotificationTarget } from "@/lib/platform/notifications-types";

export function getNotificationHref({ kind, threadId, callId }: NotificationTarget): Href {
  if (!callId) return `/threads/${threadId}`;
  return kind === "voicemail" ? `/voicemails/${callId}` : `/threads/${threadId}?itemId=${callId}`;
}

/** Whether the screen at `pathname` already shows what the notification announces. */
export function isNotificationRedundant(target: NotificationTarget, pathname: string): boolean {
  if (target.kind === "assignment" || target.kind === "transfer") return false;
  return pathname === "/" || pathname === `/threads/${target.threadId}`;
}
