import { randomUUID } from "expo-crypto";

import { getErrorMessage, hasErrorCode, isTransientError } from "@/lib/api";
import { i18n } from "@/lib/i18n";
import type { AudioConnectionState } from "@/lib/platform/call-audio-types";
import { claimCall, isCallClaimed } from "@/lib/platform/call-ownership";

import { postAnswer, postCall, retryTransient } from "./api";
import { reportDeparture, selectCall, setHeld } from "./call-controls";
import { clearCallTimer, getRuntime, setCallTimer } from "./call-runtime";
import {
  addDeviceCall,
  findDeviceCall,
  getJoinedCalls,
  isJoined,
  showNotice,
  updateDeviceCall,
  useCallStore,
} from "./call-store";
import { finishCall, getUserId, receiveCall, refreshCall, removeCall } from "./call-tracking";
import { buildSystemCall } from "./system-call";
import type { Call, JoinedCall } from "./types";

const MAX_JOINED_CALL_COUNT = 2;
const REJOIN_RETRY_DELAY_MS = 2_000;
/** Each rejoin extends the server's timeout, so the device must stop by itself. */
const RECONNECT_TIMEOUT_MS = 30_000;

async function requireMicrophone(): Promise<boolean> {
  const { callAudio } = getRuntime();
  let permission = await callAudio.getMicrophonePermission();
  if (permission === "undetermined") permission = await callAudio.requestMicrophonePermission();
  if (permission !== "granted") useCallStore.setState({ dialog: { type: "microphone" } });
  return permission === "granted";
}

function requireFreeLine(): boolean {
  const hasFreeLine = getJoinedCalls().length < MAX_JOINED_CALL_COUNT;
  if (!hasFreeLine) showNotice(i18n.t("calls:notices.tooManyCalls"));
  return hasFreeLine;
}

function showJoinedCall(callId: string): void {
  selectCall(callId);
  useCallStore.setState({ isMinimized: false, notice: null, endedCallId: null });
}

function connectLeg({ call: joinedCall, legId, credentials }: JoinedCall): void {
  const { callAudio, systemCallScreen, pushedCallIds } = getRuntime();
  const callId = joinedCall.id;
  pushedCallIds.delete(callId);
  claimCall(callId);
  if (findDeviceCall(callId)) {
    updateDeviceCall(callId, { legId });
  } else {
    showJoinedCall(callId);
    addDeviceCall(joinedCall, {
      phase: "connecting",
      legId,
      isHeld: joinedCall.state === "onHold",
    });
    // The system ignores this for a call that it rang.
    systemCallScreen.showOutboundCall(buildSystemCall(joinedCall));
  }
  receiveCall(joinedCall);

  // A newer snapshot may have ended the call already.
  const deviceCall = findDeviceCall(callId);
  if (!deviceCall) return;
  callAudio.joinCall(callId, credentials);
  callAudio.setMuted(callId, deviceCall.isMuted);
  callAudio.setHeld(callId, deviceCall.isHeld);
}

/** Requests a leg for this device and connects it, unless the user leaves in the meantime. */
async function joinCall(callId: string, requestLeg: () => Promise<JoinedCall>): Promise<void> {
  const { joiningCallIds, leavingCallIds } = getRuntime();
  const userId = getUserId();
  joiningCallIds.add(callId);
  const [result] = await Promise.allSettled([requestLeg()]);
  joiningCallIds.delete(callId);

  if (getUserId() !== userId) return;
  // A hang-up would end the call on the user's other device, if that one answered first.
  const isAnsweredElsewhere =
    result.status === "rejected" && hasErrorCode(result.reason, "call_already_answered");
  const departure = isAnsweredElsewhere ? "decline" : "hangup";
  if (leavingCallIds.has(callId)) await reportDeparture(callId, departure);
  else if (result.status === "fulfilled") connectLeg(result.value);
  else throw result.reason;
}

/** Resolves with whether the call started. Failures are shown as a notice or a dialog. */
export async function startCall(target: { numberId: string; toE164: string }): Promise<boolean> {
  if (useCallStore.getState().isStarting || !requireFreeLine()) return false;
  useCallStore.setState({ isStarting: true });
  try {
    if (!(await requireMicrophone())) return false;
    const request = { ...target, clientId: randomUUID() };
    const joinedCall = await retryTransient(() => postCall(request));
    if (getUserId()) connectLeg(joinedCall);
    return true;
  } catch (error) {
    showNotice(getErrorMessage(error));
    return false;
  } finally {
    useCallStore.setState({ isStarting: false });
  }
}

/** Resolves with false if this device cannot take a call, in which case it keeps ringing. */
export async function answerCall(callId: string): Promise<boolean> {
  const { systemCallScreen, joiningCallIds, pushedCallIds } = getRuntime();
  if (!requireFreeLine() || !(await requireMicrophone())) return false;
  const deviceCall = findDeviceCall(callId);
  const isRinging = deviceCall ? !isJoined(deviceCall) : pushedCallIds.has(callId);
  if (!isRinging || joiningCallIds.has(callId)) return true;

  const interruptedCall = getJoinedCalls().find(({ isHeld }) => !isHeld);
  clearCallTimer(callId);
  showJoinedCall(callId);
  updateDeviceCall(callId, { phase: "connecting" });
  systemCallScreen.reportAnswered(callId);
  try {
    await joinCall(callId, () => retryTransient(() => postAnswer(callId)));
  } catch (error) {
    const isAnsweredElsewhere = hasErrorCode(error, "call_already_answered");
    removeCall(callId, isAnsweredElsewhere ? "answeredElsewhere" : "failed");
    if (interruptedCall) setHeld(interruptedCall.call.id, false);
    showNotice(getErrorMessage(error));
  }
  return true;
}

/** Replaces a lost leg: a repeated answer from the same device returns new credentials. */
export async function rejoinCall(callId: string): Promise<void> {
  const { phase, rejoinDeadline = 0 } = findDeviceCall(callId) ?? {};
  if (phase !== "reconnecting" || getRuntime().joiningCallIds.has(callId)) return;
  // Checked between attempts, because closing a connection in progress counts as a hang-up.
  if (Date.now() >= rejoinDeadline) return abandonCall(callId);
  clearCallTimer(callId);
  try {
    await joinCall(callId, () => postAnswer(callId));
  } catch (error) {
    if (isTransientError(error))
      setCallTimer(callId, REJOIN_RETRY_DELAY_MS, () => void rejoinCall(callId));
    else abandonCall(callId);
  }
}

/** Sends no hang-up, so that the server routes the caller to voicemail instead of ending the call. */
function abandonCall(callId: string): void {
  const deviceCall = findDeviceCall(callId);
  if (!deviceCall) return;
  finishCall(deviceCall, "failed");
  showNotice(i18n.t("calls:notices.connectionLost"));
}

export function markReconnecting(callId: string): void {
  if (findDeviceCall(callId)?.phase !== "connected") return;
  const rejoinDeadline = Date.now() + RECONNECT_TIMEOUT_MS;
  updateDeviceCall(callId, { phase: "reconnecting", rejoinDeadline });
}

export function handleAudioState(callId: string, state: AudioConnectionState): void {
  const deviceCall = findDeviceCall(callId);
  if (!deviceCall) return;
  if (state === "connected") {
    clearCallTimer(callId);
    updateDeviceCall(callId, { phase: "connected" });
  } else if (state === "interrupted") {
    markReconnecting(callId);
  } else if (state === "ended") {
    void refreshCall(callId);
  } else if (state === "failed" && deviceCall.phase === "connecting") {
    // A decline offers the caller to the next member at once; a hang-up ends an outbound call.
    abandonCall(callId);
    const hasDialed = deviceCall.call.direction === "out" && !deviceCall.call.answeredAt;
    void reportDeparture(callId, hasDialed ? "hangup" : "decline");
  } else if (state === "failed") {
    markReconnecting(callId);
    void rejoinCall(callId);
  }
}

/** Rejoins a call that outlived the app's previous process. The server refuses any other device. */
export async function recoverCall(call: Call): Promise<void> {
  const hasLeg = call.participants.some(({ userId }) => userId === getUserId());
  const isKnown = findDeviceCall(call.id) || getRuntime().joiningCallIds.has(call.id);
  if (!hasLeg || isKnown || useCallStore.getState().isStarting || !isCallClaimed(call.id)) return;
  await joinCall(call.id, () => postAnswer(call.id)).catch(() => {});
}
