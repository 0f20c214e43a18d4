import { type MediaPlatform, SipConnection } from "./call-audio-connection";
import type { AudioRoute, AudioRouteState, CallAudio, CallAudioEvent } from "./call-audio-types";

/** Controls the device's audio output while at least one call has a connection. */
export interface AudioRouter {
  initialState: AudioRouteState;
  /** Returns the function that restores the device's audio configuration. */
  start(onChange: (routeState: AudioRouteState) => void): () => void;
  selectRoute(route: AudioRoute, callId: string): void;
}

type CallAudioPlatform = MediaPlatform &
  Pick<CallAudio, "getMicrophonePermission" | "requestMicrophonePermission"> & {
    router: AudioRouter;
  };

interface Leg {
  connection: SipConnection;
  isMuted: boolean;
  isHeld: boolean;
}

/** Implements `CallAudio` with JsSIP over the global WebRTC classes. */
export function createSipCallAudio(platform: CallAudioPlatform): CallAudio {
  const legsByCallId = new Map<string, Leg>();
  const listeners = new Set<(event: CallAudioEvent) => void>();
  let routeState = platform.router.initialState;
  let stopRouter: (() => void) | null = null;

  function emitEvent(event: CallAudioEvent): void {
    listeners.forEach((listener) => listener(event));
  }

  function setRouteState(nextRouteState: AudioRouteState): void {
    routeState = nextRouteState;
    emitEvent({ type: "routeChanged", routeState });
  }

  function updateLeg(callId: string, changes: Partial<Leg>): void {
    const leg = legsByCallId.get(callId);
    if (!leg) return;
    const { connection, isMuted, isHeld } = Object.assign(leg, changes);
    connection.setDirections({ isSending: !isMuted && !isHeld, isReceiving: !isHeld });
  }

  return {
    getMicrophonePermission: platform.getMicrophonePermission,
    requestMicrophonePermission: platform.requestMicrophonePermission,

    joinCall(callId, credentials) {
      const connection = new SipConnection(credentials, platform, (state) =>
        emitEvent({ type: "connectionStateChanged", callId, state }),
      );
      const previousLeg = legsByCallId.get(callId);
      if (previousLeg) {
        previousLeg.connection.close();
        updateLeg(callId, { connection });
      } else {
        legsByCallId.set(callId, { connection, isMuted: false, isHeld: false });
      }
      stopRouter ??= platform.router.start(setRouteState);
      connection.open();
    },

    leaveCall(callId) {
      legsByCallId.get(callId)?.connection.close();
      legsByCallId.delete(callId);
      if (legsByCallId.size === 0 && stopRouter) {
        stopRouter();
        stopRouter = null;
        routeState = platform.router.initialState;
      }
    },

    setMuted: (callId, isMuted) => updateLeg(callId, { isMuted }),
    setHeld: (callId, isHeld) => updateLeg(callId, { isHeld }),
    sendDtmf: (callId, digit) => legsByCallId.get(callId)?.connection.sendDtmf(digit),
    getRouteState: () => routeState,

    selectRoute(route) {
      legsByCallId.forEach((_leg, callId) => platform.router.selectRoute(route, callId));
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
