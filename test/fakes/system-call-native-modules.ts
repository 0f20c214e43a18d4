/** The native modules below the system call screen. Import this file before the libraries. */
import { DeviceEventEmitter, Platform } from "react-native";

import { callKeepModule, inCallManagerModule, webRtcModule } from "./call-audio-native-modules";

interface NativeCall {
  name: string;
  state: "ringing" | "dialing" | "answered" | "active";
  isMuted: boolean;
  isHeld: boolean;
}

/** What CallKit or Telecom holds. */
export const nativeSystem = {
  calls: new Map<string, NativeCall>(),
  endReasons: [] as number[],
  /** Events that occurred before JavaScript added its listeners; null afterwards. */
  earlyEvents: [] as { name: string; data: object }[] | null,
  isRingtonePlaying: false,
};

export function resetNativeSystem(): void {
  Object.assign(nativeSystem, { calls: new Map(), endReasons: [], earlyEvents: [] });
}

/** Native events reach JavaScript asynchronously. */
export function emitCallKeepEvent(event: string, data: object = {}): void {
  const name = `RNCallKeep${event}`;
  if (nativeSystem.earlyEvents) nativeSystem.earlyEvents.push({ name, data });
  else queueMicrotask(() => DeviceEventEmitter.emit(name, data));
}

function addCall(callUUID: string, name: string, state: NativeCall["state"]): void {
  nativeSystem.calls.set(callUUID, { name, state, isMuted: false, isHeld: false });
}

function updateCall(callUUID: string, changes: Partial<NativeCall>): void {
  Object.assign(nativeSystem.calls.get(callUUID) ?? {}, changes);
}

/** callkeep emits the same event for the user's action and for the app's command. */
export const systemActions = {
  answer(callUUID: string): void {
    updateCall(callUUID, { state: Platform.OS === "ios" ? "active" : "answered" });
    emitCallKeepEvent("PerformAnswerCallAction", { callUUID });
    emitCallKeepEvent("DidActivateAudioSession");
  },
  end(callUUID: string): void {
    nativeSystem.calls.delete(callUUID);
    emitCallKeepEvent("PerformEndCallAction", { callUUID });
  },
  mute(callUUID: string, muted: boolean): void {
    updateCall(callUUID, { isMuted: muted });
    emitCallKeepEvent("DidPerformSetMutedCallAction", { callUUID, muted });
  },
  hold(callUUID: string, hold: boolean): void {
    updateCall(callUUID, { isHeld: hold });
    emitCallKeepEvent("DidToggleHoldAction", { callUUID, hold });
  },
};

/** CallKit's `reportNewIncomingCall`, which the app's PushKit code calls with a payload. */
export function reportCallKitCall(callUUID: string, name: string, payload: object | "" = ""): void {
  const isDuplicate = nativeSystem.calls.has(callUUID);
  if (!isDuplicate) addCall(callUUID, name, "ringing");
  const errorCode = isDuplicate ? "CallUUIDAlreadyExists" : "";
  emitCallKeepEvent("DidDisplayIncomingCall", { callUUID, errorCode, payload });
}

export const callKeepCommands = {
  setup: jest.fn(() => {
    const events = nativeSystem.earlyEvents ?? [];
    nativeSystem.earlyEvents = null;
    if (events.length > 0) emitCallKeepEvent("DidLoadWithEvents", events);
  }),
  displayIncomingCall: jest.fn((callUUID: string, _handle: string, ...parameters: string[]) => {
    if (Platform.OS === "ios") return reportCallKitCall(callUUID, String(parameters[2]));
    // Telecom creates the connection later, and callkeep drops commands for an unknown one.
    queueMicrotask(() => {
      addCall(callUUID, String(parameters[0]), "ringing");
      emitCallKeepEvent("ShowIncomingCallUi", { callUUID });
    });
  }),
  startCall: (callUUID: string, _handle: string, name: string) =>
    addCall(callUUID, name, "dialing"),
  reportEndCallWithUUID(callUUID: string, reason: number) {
    if (nativeSystem.calls.delete(callUUID)) nativeSystem.endReasons.push(reason);
  },
  setCurrentCallActive: (callUUID: string) => updateCall(callUUID, { state: "active" }),
  reportConnectedOutgoingCallWithUUID: (callUUID: string) =>
    updateCall(callUUID, { state: "active" }),
  answerIncomingCall: systemActions.answer,
  rejectCall: systemActions.end,
  setMutedCall: systemActions.mute,
  setOnHold: systemActions.hold,
  clearInitialEvents() {},
};

export const audioSessionCommands = {
  audioSessionDidActivate: jest.fn(),
  audioSessionDidDeactivate: jest.fn(),
};

Object.assign(callKeepModule, callKeepCommands);
Object.assign(webRtcModule, audioSessionCommands);
Object.assign(inCallManagerModule, {
  startRingtoneWithVibration: () => (nativeSystem.isRingtonePlaying = true),
  stopRingtone: () => (nativeSystem.isRingtonePlaying = false),
});
