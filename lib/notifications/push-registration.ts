import { apiClient } from "@/lib/api";
import type { PushToken, SystemNotifications } from "@/lib/platform/notifications-types";

const RETRY_INTERVAL_MS = 15_000;

/** Registers the device's push tokens with the session, until the returned function is called. */
export function startPushRegistration(notifications: SystemNotifications): () => void {
  const latestTokens = new Map<PushToken["kind"], PushToken>();
  const unregisteredKinds = new Set<PushToken["kind"]>();

  function registerToken(pushToken: PushToken): void {
    unregisteredKinds.delete(pushToken.kind);
    apiClient.post("/device-tokens", pushToken).catch(() => unregisteredKinds.add(pushToken.kind));
  }

  const unsubscribe = notifications.subscribeToPushTokens((pushToken) => {
    if (latestTokens.get(pushToken.kind)?.token === pushToken.token) return;
    latestTokens.set(pushToken.kind, pushToken);
    registerToken(pushToken);
  });

  // A phone without a registered token does not ring, so a failure is retried indefinitely.
  const retryTimer = setInterval(() => {
    for (const pushToken of latestTokens.values()) {
      if (unregisteredKinds.has(pushToken.kind)) registerToken(pushToken);
    }
  }, RETRY_INTERVAL_MS);

  return () => {
    unsubscribe();
    clearInterval(retryTimer);
  };
}
