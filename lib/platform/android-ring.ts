import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import i18next from "i18next";
import { AppState, Vibration } from "react-native";
import InCallManager from "react-native-incall-manager";

import { parseRingPush, type RingPush } from "./ring-push";
import type { SystemCall } from "./system-call-screen-types";

// A self-managed ConnectionService leaves the ringtone and the incoming call interface to the app.

const TASK_NAME = "ring-push";
const CHANNEL_ID = "incoming-calls";
const CATEGORY_ID = "incomingCall";
const NOTIFICATION_ID_PREFIX = "ring:";
const RING_VIBRATION_PATTERN_MS = [0, 1000, 1000];
const CALL_WAITING_VIBRATION_PATTERN_MS = [0, 200, 200, 200];
const LOOP_INDEFINITELY = -1;

export interface RingListener {
  onRingPush(push: RingPush): void;
  onAnswer(callId: string): void;
  onDecline(callId: string): void;
  /** Resolves when the device has no calls. */
  waitUntilIdle(): Promise<void>;
}

function handleResponse(
  { actionIdentifier, notification }: Notifications.NotificationResponse,
  listener: RingListener,
): void {
  const { identifier } = notification.request;
  if (!identifier.startsWith(NOTIFICATION_ID_PREFIX)) return;
  const callId = identifier.slice(NOTIFICATION_ID_PREFIX.length);
  if (actionIdentifier === "answer") listener.onAnswer(callId);
  if (actionIdentifier === "decline") listener.onDecline(callId);
}

/** Must run while the bundle is evaluated: a push starts the bundle without a React tree. */
export function subscribeToAndroidRings(listener: RingListener): () => void {
  TaskManager.defineTask<Notifications.NotificationTaskPayload>(TASK_NAME, async ({ data }) => {
    if ("actionIdentifier" in data) {
      handleResponse(data, listener);
    } else {
      const push = parseRingPush(data.data);
      if (push) listener.onRingPush(push);
    }
    // When the last task resolves, Android pauses timers and unloads a headless bundle.
    await listener.waitUntilIdle();
  });
  void Notifications.registerTaskAsync(TASK_NAME);
  const subscription = Notifications.addNotificationResponseReceivedListener((response) =>
    handleResponse(response, listener),
  );
  return () => subscription.remove();
}

async function presentRingNotification(call: SystemCall): Promise<void> {
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18next.t("system.incomingChannel", { ns: "calls" }),
    importance: Notifications.AndroidImportance.MAX,
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC,
    showBadge: false,
    sound: null,
  });
  await Notifications.setNotificationCategoryAsync(CATEGORY_ID, [
    {
      identifier: "decline",
      buttonTitle: i18next.t("actions.decline", { ns: "calls" }),
      options: { opensAppToForeground: false },
    },
    {
      identifier: "answer",
      buttonTitle: i18next.t("actions.answer", { ns: "calls" }),
      // Android grants the microphone only to an app that has been in the foreground.
      options: { opensAppToForeground: true },
    },
  ]);
  await Notifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID_PREFIX + call.callId,
    content: {
      title: call.title,
      body: call.subtitle,
      categoryIdentifier: CATEGORY_ID,
      priority: Notifications.AndroidNotificationPriority.MAX,
      sticky: true,
    },
    trigger: { channelId: CHANNEL_ID },
  });
}

/** Starts the ringtone and the notification, and returns the function that stops both. */
export function startAndroidRing(call: SystemCall, isCallWaiting: boolean): () => void {
  // `startRingtone` ends the audio session of a call in progress.
  if (isCallWaiting) Vibration.vibrate(CALL_WAITING_VIBRATION_PATTERN_MS);
  else InCallManager.startRingtone("_DEFAULT_", RING_VIBRATION_PATTERN_MS, "", LOOP_INDEFINITELY);

  // In the foreground, the app's own Incoming call screen is visible.
  const presentation = AppState.currentState === "active" ? null : presentRingNotification(call);

  return () => {
    if (!isCallWaiting) InCallManager.stopRingtone();
    void presentation?.then(() =>
      Notifications.dismissNotificationAsync(NOTIFICATION_ID_PREFIX + call.callId),
    );
  };
}
