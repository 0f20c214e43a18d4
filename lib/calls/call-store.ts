import { create } from "zustand";

import type { AudioRouteState } from "@/lib/platform/call-audio-types";

import type { Call } from "./types";

/** A call that rings this device, or in which this device takes part. */
export interface DeviceCall {
  /** The server's newest snapshot. */
  call: Call;
  phase: "ringing" | "connecting" | "connected" | "reconnecting";
  /** This device's leg, once the server has created one. */
  legId: string | null;
  /** While reconnecting, the time in epoch milliseconds after which no rejoin starts. */
  rejoinDeadline?: number;
  isMuted: boolean;
  /** What this device requests. `call.state` says what the server has applied. */
  isHeld: boolean;
}

export interface CallNotice {
  message: string;
  tone: "success" | "danger";
}

type CallDialog = { type: "microphone" } | { type: "emergency"; digits: string };

interface CallStoreState {
  calls: DeviceCall[];
  /** The call that the user last started, answered or resumed. */
  selectedCallId: string | null;
  isMinimized: boolean;
  /** True while the request for an outbound call is in flight. */
  isStarting: boolean;
  /** The call whose transfer sheet is open. */
  transferSheetCallId: string | null;
  routeState: AudioRouteState;
  notice: CallNotice | null;
  dialog: CallDialog | null;
  /** The call whose detail screen is due to open. */
  endedCallId: string | null;
}

export const useCallStore = create<CallStoreState>(() => ({
  calls: [],
  selectedCallId: null,
  isMinimized: false,
  isStarting: false,
  transferSheetCallId: null,
  routeState: { current: "earpiece", available: [] },
  notice: null,
  dialog: null,
  endedCallId: null,
}));

export function isJoined(deviceCall: DeviceCall): boolean {
  return deviceCall.phase !== "ringing";
}

export function selectRingingCall({ calls }: CallStoreState): DeviceCall | undefined {
  return calls.find((deviceCall) => !isJoined(deviceCall));
}

/** The call that the In-call screen and the banner show. */
export function selectCurrentCall({
  calls,
  selectedCallId,
}: CallStoreState): DeviceCall | undefined {
  const joinedCalls = calls.filter(isJoined);
  return joinedCalls.find(({ call }) => call.id === selectedCallId) ?? joinedCalls[0];
}

export function selectSecondCall(state: CallStoreState): DeviceCall | undefined {
  const currentCall = selectCurrentCall(state);
  return state.calls.find((deviceCall) => isJoined(deviceCall) && deviceCall !== currentCall);
}

/** Whether the Incoming call or the In-call screen covers the rest of the app. */
export function selectIsScreenCovered({ calls, isMinimized }: CallStoreState): boolean {
  return calls.some((deviceCall) => !isJoined(deviceCall) || !isMinimized);
}

export function findDeviceCall(callId: string): DeviceCall | undefined {
  return useCallStore.getState().calls.find(({ call }) => call.id === callId);
}

export function getJoinedCalls(): DeviceCall[] {
  return useCallStore.getState().calls.filter(isJoined);
}

export function addDeviceCall(call: Call, changes: Partial<DeviceCall> = {}): void {
  const deviceCall: DeviceCall = {
    call,
    phase: "ringing",
    legId: null,
    isMuted: false,
    isHeld: false,
    ...changes,
  };
  useCallStore.setState(({ calls }) => ({ calls: [...calls, deviceCall] }));
}

export function updateDeviceCall(callId: string, changes: Partial<DeviceCall>): void {
  useCallStore.setState(({ calls }) => ({
    calls: calls.map((deviceCall) =>
      deviceCall.call.id === callId ? { ...deviceCall, ...changes } : deviceCall,
    ),
  }));
}

export function showNotice(message: string, tone: CallNotice["tone"] = "danger"): void {
  useCallStore.setState({ notice: { message, tone } });
}

export function clearNotice(): void {
  useCallStore.setState({ notice: null });
}

export function closeCallDialog(): void {
  useCallStore.setState({ dialog: null });
}

export function setTransferSheetCall(callId: string | null): void {
  useCallStore.setState({ transferSheetCallId: callId });
}

export function setMinimized(isMinimized: boolean): void {
  useCallStore.setState({ isMinimized });
}
