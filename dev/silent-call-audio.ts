import AsyncStorage from "@react-native-async-storage/async-storage";

import type { AudioRouteState, CallAudio, CallAudioEvent } from "@/lib/platform/call-audio-types";

/** Granted, unless the storage key `dev-microphone-permission` has the value `denied`. */
async function readMicrophonePermission(): Promise<"granted" | "denied"> {
  const storedValue = await AsyncStorage.getItem("dev-microphone-permission");
  return storedValue === "denied" ? "denied" : "granted";
}

/** Call audio for the fake gateway: every leg connects at once and carries no sound. */
export function createSilentCallAudio(): CallAudio {
  const listeners = new Set<(event: CallAudioEvent) => void>();
  let routeState: AudioRouteState = { current: "earpiece", available: ["earpiece", "speaker"] };

  function emitEvent(event: CallAudioEvent): void {
    listeners.forEach((listener) => listener(event));
  }

  return {
    getMicrophonePermission: readMicrophonePermission,
    requestMicrophonePermission: readMicrophonePermission,
    joinCall(callId) {
      emitEvent({ type: "connectionStateChanged", callId, state: "connecting" });
      emitEvent({ type: "connectionStateChanged", callId, state: "connected" });
    },
    leaveCall() {},
    setMuted() {},
    setHeld() {},
    sendDtmf() {},
    getRouteState: () => routeState,
    selectRoute(route) {
      routeState = { ...routeState, current: route };
      emitEvent({ type: "routeChanged", routeState });
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
