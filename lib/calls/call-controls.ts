import { getErrorMessage, isTransientError } from "@/lib/api";
import { i18n } from "@/lib/i18n";
import type { AudioRoute } from "@/lib/platform/call-audio-types";

import { type CallAction, postCallAction, postTransfer, retryTransient } from "./api";
import { getRuntime } from "./call-runtime";
import {
  findDeviceCall,
  getJoinedCalls,
  isJoined,
  showNotice,
  updateDeviceCall,
  useCallStore,
} from "./call-store";
import { finishCall, receiveCall, refreshCall, removeCall } from "./call-tracking";
import type { TransferRequest } from "./types";

/** Tells the server that this device has left. If that fails, the server's own timeouts apply. */
export async function reportDeparture(callId: string, action: "decline" | "hangup"): Promise<void> {
  const { leavingCallIds } = getRuntime();
  leavingCallIds.add(callId);
  const call = await retryTransient(() => postCallAction(callId, action)).catch(() => null);
  leavingCallIds.delete(callId);
  if (call) receiveCall(call);
}

/** Declines a ringing call or hangs up a joined one. The device does not wait for the server. */
export async function endCall(callId: string): Promise<void> {
  const { joiningCallIds, leavingCallIds } = getRuntime();
  const deviceCall = findDeviceCall(callId);
  if (deviceCall) finishCall(deviceCall, "ended");
  else removeCall(callId, "ended");

  // A hang-up could overtake an answer in flight, so the answer's response sends it.
  if (joiningCallIds.has(callId)) leavingCallIds.add(callId);
  else await reportDeparture(callId, deviceCall && isJoined(deviceCall) ? "hangup" : "decline");
}

export function setMuted(callId: string, isMuted: boolean): void {
  const { callAudio, systemCallScreen } = getRuntime();
  updateDeviceCall(callId, { isMuted });
  callAudio.setMuted(callId, isMuted);
  systemCallScreen.reportMuted(callId, isMuted);
}

/** Sends requests, one at a time, until the server's hold state matches this device's. */
export async function synchronizeHold(callId: string): Promise<void> {
  const { holdingCallIds } = getRuntime();
  const deviceCall = findDeviceCall(callId);
  // During a transfer the server holds the caller itself.
  if (!deviceCall?.legId || deviceCall.call.transfer || holdingCallIds.has(callId)) return;
  const { isHeld, call } = deviceCall;
  if (isHeld === (call.state === "onHold")) return;

  holdingCallIds.add(callId);
  try {
    receiveCall(await postCallAction(callId, isHeld ? "hold" : "resume"));
  } catch (error) {
    // The call's next snapshot repeats the request.
    if (isTransientError(error)) showNotice(getErrorMessage(error));
  } finally {
    holdingCallIds.delete(callId);
  }
  if (findDeviceCall(callId)?.isHeld === !isHeld) await synchronizeHold(callId);
}

function applyHold(callId: string, isHeld: boolean): void {
  const { callAudio, systemCallScreen } = getRuntime();
  updateDeviceCall(callId, { isHeld });
  callAudio.setHeld(callId, isHeld);
  systemCallScreen.reportHeld(callId, isHeld);
  void synchronizeHold(callId);
}

/**
 * Adopts a hold that this device did not request, which the server applies when the user takes
 * another call. Resuming instead would hold that call, whose device would resume it in turn.
 */
export function adoptServerHold(callId: string): void {
  const deviceCall = findDeviceCall(callId);
  const isRequestInFlight = getRuntime().holdingCallIds.has(callId);
  if (deviceCall?.legId && !deviceCall.isHeld && !isRequestInFlight) applyHold(callId, true);
}

/** Makes `callId` the call on screen and holds every other one. */
export function selectCall(callId: string): void {
  for (const { call, isHeld } of getJoinedCalls()) {
    if (call.id !== callId && !isHeld) applyHold(call.id, true);
  }
  useCallStore.setState({ selectedCallId: callId });
}

/** Resuming one of two calls holds the other, which swaps them. */
export function setHeld(callId: string, isHeld: boolean): void {
  if (!findDeviceCall(callId)) return;
  if (!isHeld) selectCall(callId);
  applyHold(callId, isHeld);
}

export function sendDigits(callId: string, digits: string): void {
  for (const digit of digits) getRuntime().callAudio.sendDtmf(callId, digit);
}

export function selectAudioRoute(route: AudioRoute): void {
  getRuntime().callAudio.selectRoute(route);
}

async function performAction(callId: string, action: CallAction, body?: object): Promise<void> {
  try {
    receiveCall(await postCallAction(callId, action, body));
  } catch (error) {
    showNotice(getErrorMessage(error));
    await refreshCall(callId);
  }
}

export function setRecording(callId: string, isRecording: boolean): Promise<void> {
  return performAction(callId, "recording", { isRecording });
}

/** Rejects with the server's error, which the transfer sheet displays. */
export async function startTransfer(request: TransferRequest): Promise<void> {
  const { callId, kind } = request;
  const call = await postTransfer(request);
  if (call) receiveCall(call);
  if (kind === "cold") showNotice(i18n.t("calls:notices.transferred"), "success");
  // The member must hear the target, and the caller if the call returns.
  if (findDeviceCall(callId)?.isHeld) setHeld(callId, false);
}

/** The target accepts a warm transfer, or its initiator hands the call over. */
export function completeTransfer(callId: string): Promise<void> {
  return performAction(callId, "transfer/complete");
}

export function cancelTransfer(callId: string): Promise<void> {
  return performAction(callId, "transfer/cancel");
}

/** Unlike a hang-up, this leaves the call intact if the initiator has just completed the transfer. */
export function declineTransfer(callId: string): Promise<void> {
  return performAction(callId, "decline");
}
