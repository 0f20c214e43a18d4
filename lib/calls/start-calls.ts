import { restoreSession, useSessionStore } from "@/lib/auth";
import type { CallAudioEvent } from "@/lib/platform/call-audio-types";
import type { SystemCallEvent } from "@/lib/platform/system-call-screen-types";
import { setPlaybackSuspended } from "@/lib/playback/playback-store";
import { retainSocket, subscribeToConnection, subscribeToServerEvent } from "@/lib/realtime";

import {
  adoptServerHold,
  endCall,
  sendDigits,
  setHeld,
  setMuted,
  synchronizeHold,
} from "./call-controls";
import {
  answerCall,
  handleAudioState,
  markReconnecting,
  recoverCall,
  rejoinCall,
} from "./call-joining";
import { type CallServices, getRuntime, resetRuntime } from "./call-runtime";
import { type DeviceCall, findDeviceCall, useCallStore } from "./call-store";
import {
  receiveCall,
  refreshCall,
  removeCall,
  scheduleRingExpiry,
  synchronizeCalls,
} from "./call-tracking";
import { CALL_EVENT_NAMES } from "./types";

/** Events can be lost while the socket stays connected, so a device with a call also polls. */
const SYNCHRONIZATION_INTERVAL_MS = 10_000;

let releaseSocket: (() => void) | null = null;
let synchronizationTimer: ReturnType<typeof setInterval> | null = null;
let pendingAnswer: Promise<boolean> | null = null;
let hasRecoveredCalls = false;
let stopCalls: (() => void) | null = null;

function handleRingPush(callId: string, expiresAt: string): void {
  const { token } = useSessionStore.getState();
  if (!token || getRuntime().leavingCallIds.has(callId)) {
    removeCall(callId, "ended");
    return;
  }
  if (findDeviceCall(callId)) return;
  // A push can start the app without the screens that keep the socket open.
  releaseSocket ??= retainSocket(token);
  getRuntime().pushedCallIds.add(callId);
  scheduleRingExpiry(callId, expiresAt);
  void refreshCall(callId);
}

async function handleSystemEvent(event: SystemCallEvent): Promise<void> {
  // Early events are replayed before the token has been read.
  await restoreSession();
  const { callId } = event;
  const isCallControl = event.type === "muteRequested" || event.type === "holdRequested";
  // After a cold start, the call is in the store only once its answer has succeeded.
  if (isCallControl && !findDeviceCall(callId)) await pendingAnswer;
  switch (event.type) {
    case "ringPushReceived":
      return handleRingPush(callId, event.expiresAt);
    case "answerRequested":
      pendingAnswer = answerCall(callId);
      // The system has stopped ringing already, so a call that cannot be taken is declined.
      if (!(await pendingAnswer)) await endCall(callId);
      return;
    case "endRequested":
      return useSessionStore.getState().token ? endCall(callId) : undefined;
    case "muteRequested":
      return setMuted(callId, event.isMuted);
    case "holdRequested":
      return setHeld(callId, event.isHeld);
    case "dtmfRequested":
      return sendDigits(callId, event.digits);
  }
}

function handleAudioEvent(event: CallAudioEvent): void {
  if (event.type === "routeChanged") useCallStore.setState({ routeState: event.routeState });
  else handleAudioState(event.callId, event.state);
}

async function handleConnection(isConnected: boolean): Promise<void> {
  if (!isConnected) return;
  useCallStore.getState().calls.forEach(({ call }) => void rejoinCall(call.id));
  const liveCalls = await synchronizeCalls();
  if (!liveCalls || hasRecoveredCalls) return;
  hasRecoveredCalls = true;
  for (const call of liveCalls) await recoverCall(call);
}

function reconcileCall(deviceCall: DeviceCall, previous: DeviceCall | undefined): void {
  const { call, phase, legId } = deviceCall;
  if (phase === "connected" && call.answeredAt) {
    getRuntime().systemCallScreen.reportConnected(call.id);
  }
  if (call === previous?.call) return;
  if (call.state === "onHold" && previous?.call.state !== "onHold") adoptServerHold(call.id);
  void synchronizeHold(call.id);
  if (call.participants.some((leg) => leg.legId === legId && leg.state === "reconnecting")) {
    markReconnecting(call.id);
    void rejoinCall(call.id);
  }
}

function updateBackgroundWork(): void {
  const hasCalls = useCallStore.getState().calls.length > 0;
  setPlaybackSuspended(hasCalls);
  if (hasCalls) {
    synchronizationTimer ??= setInterval(synchronizeCalls, SYNCHRONIZATION_INTERVAL_MS);
  } else if (getRuntime().pushedCallIds.size === 0) {
    if (synchronizationTimer) clearInterval(synchronizationTimer);
    releaseSocket?.();
    synchronizationTimer = releaseSocket = null;
  }
}

function resetCalls(services: CallServices): void {
  const deviceCallIds = useCallStore.getState().calls.map(({ call }) => call.id);
  [...deviceCallIds, ...getRuntime().pushedCallIds].forEach((id) => removeCall(id, "ended"));
  resetRuntime(services);
  hasRecoveredCalls = false;
  useCallStore.setState({
    ...useCallStore.getInitialState(),
    routeState: services.callAudio.getRouteState(),
  });
}

/** Starts the call controller, which needs no React tree. A second call replaces the first. */
export function startCalls(services: CallServices): void {
  stopCalls?.();
  resetRuntime(services);
  resetCalls(services);

  const unsubscribers = [
    useCallStore.subscribe(({ calls }, { calls: previousCalls }) => {
      if (calls === previousCalls) return;
      for (const deviceCall of calls) {
        const previous = previousCalls.find(({ call }) => call.id === deviceCall.call.id);
        if (deviceCall !== previous) reconcileCall(deviceCall, previous);
      }
      updateBackgroundWork();
    }),
    useSessionStore.subscribe(({ token }, { token: previousToken }) => {
      if (previousToken && token !== previousToken) resetCalls(services);
    }),
    subscribeToConnection((isConnected) => void handleConnection(isConnected)),
    ...CALL_EVENT_NAMES.map((name) => subscribeToServerEvent(name, receiveCall)),
    services.callAudio.subscribe(handleAudioEvent),
    services.systemCallScreen.subscribe((event) => void handleSystemEvent(event)),
  ];
  stopCalls = () => {
    resetCalls(services);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  };
}
