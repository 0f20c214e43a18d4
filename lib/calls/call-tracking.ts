import { isTransientError } from "@/lib/api";
import { useSessionStore } from "@/lib/auth";
import { i18n } from "@/lib/i18n";
import type { SystemCallEndReason } from "@/lib/platform/system-call-screen-types";

import { fetchCall, fetchLiveCalls } from "./api";
import { clearCallTimer, getRuntime, setCallTimer } from "./call-runtime";
import {
  addDeviceCall,
  type DeviceCall,
  findDeviceCall,
  getJoinedCalls,
  isJoined,
  showNotice,
  updateDeviceCall,
  useCallStore,
} from "./call-store";
import { isLiveCall } from "./call-summary";
import { buildSystemCall } from "./system-call";
import type { Call } from "./types";

const MAX_SNAPSHOT_COUNT = 200;
// The bounds of a ring's local timeout, because the device's clock may differ from the server's.
const MIN_RING_TIMEOUT_MS = 3_000;
const MAX_RING_TIMEOUT_MS = 60_000;
/** How long the server has to confirm that an expired ring continues. */
const RING_CONFIRMATION_TIMEOUT_MS = 2_000;

export function getUserId(): string | undefined {
  return useSessionStore.getState().user?.id;
}

/** Removes a call from this device and tells the server nothing. */
export function removeCall(callId: string, reason: SystemCallEndReason): void {
  const { callAudio, systemCallScreen, pushedCallIds } = getRuntime();
  clearCallTimer(callId);
  pushedCallIds.delete(callId);
  callAudio.leaveCall(callId);
  systemCallScreen.reportEnded(callId, reason);
  useCallStore.setState(({ calls }) => ({ calls: calls.filter(({ call }) => call.id !== callId) }));
}

/** Removes a call. If the user took part in it and has no other call, its detail screen opens. */
export function finishCall({ call, phase }: DeviceCall, reason: SystemCallEndReason): void {
  removeCall(call.id, reason);
  const wasConsulted = call.transfer !== null && call.transfer.toUserId === getUserId();
  const hasTakenPart =
    call.direction === "out" || phase === "connected" || phase === "reconnecting";
  if (phase !== "ringing" && hasTakenPart && !wasConsulted && getJoinedCalls().length === 0) {
    useCallStore.setState({ endedCallId: call.id });
  }
}

export function scheduleRingExpiry(callId: string, expiresAt: string | null): void {
  const remainingMs = expiresAt ? Date.parse(expiresAt) - Date.now() : MAX_RING_TIMEOUT_MS;
  const delayMs = Math.min(MAX_RING_TIMEOUT_MS, Math.max(MIN_RING_TIMEOUT_MS, remainingMs));
  setCallTimer(callId, delayMs, () => {
    setCallTimer(callId, RING_CONFIRMATION_TIMEOUT_MS, () => removeCall(callId, "unanswered"));
    void refreshCall(callId);
  });
}

function applyToUnjoinedCall(call: Call): void {
  const { systemCallScreen, pushedCallIds } = getRuntime();
  const wasPushed = pushedCallIds.delete(call.id);
  const isRinging = findDeviceCall(call.id) !== undefined;

  if (call.ringingUserIds.some((userId) => userId === getUserId())) {
    if (isRinging) updateDeviceCall(call.id, { call });
    else addDeviceCall(call);
    systemCallScreen.showInboundCall(buildSystemCall(call));
    scheduleRingExpiry(call.id, call.ringExpiresAt);
  } else if (isRinging || wasPushed) {
    removeCall(call.id, call.answeredAt ? "answeredElsewhere" : "unanswered");
  }
}

function applyToJoinedCall(deviceCall: DeviceCall, call: Call): void {
  const wasTransferring = deviceCall.call.transfer?.fromUserId === getUserId();
  if (call.participants.some(({ legId }) => legId === deviceCall.legId)) {
    updateDeviceCall(call.id, { call });
    if (wasTransferring && !call.transfer) showNotice(i18n.t("calls:notices.transferReturned"));
    return;
  }
  finishCall(deviceCall, call.state === "failed" ? "failed" : "ended");
  if (!isLiveCall(call)) return;
  if (deviceCall.phase !== "connected") showNotice(i18n.t("calls:notices.connectionLost"));
  else if (wasTransferring) showNotice(i18n.t("calls:notices.transferred"), "success");
}

/** Stores `call` unless a newer snapshot is known, and returns the newest. */
function storeSnapshot(call: Call): Call {
  const { snapshots } = getRuntime();
  const knownCall = snapshots.get(call.id);
  if (knownCall && knownCall.version > call.version) return knownCall;
  snapshots.delete(call.id);
  snapshots.set(call.id, call);
  const [oldestCallId] = snapshots.keys();
  if (oldestCallId && snapshots.size > MAX_SNAPSHOT_COUNT) snapshots.delete(oldestCallId);
  return call;
}

/** Applies a snapshot from an event or a response. Snapshots may arrive in any order. */
export function receiveCall(receivedCall: Call): void {
  if (!getUserId()) return;
  const { joiningCallIds, leavingCallIds } = getRuntime();
  const call = storeSnapshot(receivedCall);
  if (leavingCallIds.has(call.id)) return;
  if (joiningCallIds.has(call.id) && isLiveCall(call)) return;

  const deviceCall = findDeviceCall(call.id);
  if (deviceCall && isJoined(deviceCall)) applyToJoinedCall(deviceCall, call);
  else applyToUnjoinedCall(call);
}

export async function refreshCall(callId: string): Promise<void> {
  try {
    receiveCall(await fetchCall(callId));
  } catch (error) {
    // Any other error means that the user can no longer see the call.
    if (!isTransientError(error)) removeCall(callId, "failed");
  }
}

/** Recovers from missed events. Returns the user's live calls, or null if the request fails. */
export async function synchronizeCalls(): Promise<Call[] | null> {
  const liveCalls = await fetchLiveCalls().catch(() => null);
  if (!liveCalls) return null;
  liveCalls.forEach(receiveCall);
  const deviceCallIds = useCallStore.getState().calls.map(({ call }) => call.id);
  const absentCallIds = [...deviceCallIds, ...getRuntime().pushedCallIds].filter(
    (callId) => !liveCalls.some((call) => call.id === callId),
  );
  await Promise.all(absentCallIds.map(refreshCall));
  return liveCalls;
}
