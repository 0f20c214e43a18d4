import { startRingtone } from "./ringtone.web";
import type { SystemCall, SystemCallScreen } from "./system-call-screen-types";

function showRingNotification(call: SystemCall): Notification | null {
  const isPermitted = "Notification" in window && Notification.permission === "granted";
  if (!isPermitted || document.hasFocus()) return null;
  try {
    const notification = new Notification(call.title, {
      body: call.subtitle,
      tag: `ring:${call.callId}`,
      requireInteraction: true,
    });
    notification.onclick = () => window.focus();
    return notification;
  } catch {
    // Chrome for Android shows notifications only through a service worker, and throws here.
    return null;
  }
}

/** A browser has no call screen: it rings, notifies, and confirms leaving the page during a call. */
export function createSystemCallScreen(): SystemCallScreen {
  const stopRingByCallId = new Map<string, () => void>();
  const joinedCallIds = new Set<string>();

  function stopRing(callId: string): void {
    stopRingByCallId.get(callId)?.();
    stopRingByCallId.delete(callId);
  }

  function confirmUnload(event: BeforeUnloadEvent): void {
    if (joinedCallIds.size > 0) event.preventDefault();
  }

  return {
    showInboundCall(call) {
      if (stopRingByCallId.has(call.callId) || joinedCallIds.has(call.callId)) return;
      const stopRingtone = startRingtone(joinedCallIds.size > 0);
      const notification = showRingNotification(call);
      stopRingByCallId.set(call.callId, () => {
        stopRingtone();
        notification?.close();
      });
    },
    showOutboundCall(call) {
      joinedCallIds.add(call.callId);
    },
    reportAnswered(callId) {
      stopRing(callId);
      joinedCallIds.add(callId);
    },
    reportConnected() {},
    reportMuted() {},
    reportHeld() {},
    reportEnded(callId) {
      stopRing(callId);
      joinedCallIds.delete(callId);
    },
    subscribe() {
      window.addEventListener("beforeunload", confirmUnload);
      return () => window.removeEventListener("beforeunload", confirmUnload);
    },
  };
}
