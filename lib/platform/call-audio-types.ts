export type MicrophonePermission = "granted" | "denied" | "undetermined";

export type AudioRoute = "earpiece" | "speaker" | "bluetooth" | "wiredHeadset";

export interface AudioRouteState {
  current: AudioRoute;
  /** Empty where the app cannot choose the output, as in a browser. */
  available: readonly AudioRoute[];
}

export interface IceServer {
  urls: readonly string[];
  username: string | null;
  credential: string | null;
}

/** Single-use SIP credentials for one call leg, issued by the server. */
export interface LegCredentials {
  websocketUrl: string;
  sipUri: string;
  username: string;
  password: string;
  targetUri: string;
  iceServers: readonly IceServer[];
}

/**
 * - `connecting`: `joinCall` was called and media does not flow yet.
 * - `connected`: media flows.
 * - `interrupted`: media stopped and may recover by itself.
 * - `failed`: the leg is lost. The caller may `joinCall` again with new credentials.
 * - `ended`: the server hung up the leg.
 */
export type AudioConnectionState = "connecting" | "connected" | "interrupted" | "failed" | "ended";

export type CallAudioEvent =
  | { type: "connectionStateChanged"; callId: string; state: AudioConnectionState }
  | { type: "routeChanged"; routeState: AudioRouteState };

/**
 * The media layer of calls, with one connection per `callId`. Ringing, answering, hold and
 * transfer belong to the server. Methods ignore a `callId` that has no connection.
 */
export interface CallAudio {
  getMicrophonePermission(): Promise<MicrophonePermission>;
  requestMicrophonePermission(): Promise<MicrophonePermission>;
  /**
   * Connects the leg and reports progress as `connectionStateChanged` events. Joining the same
   * `callId` again replaces its connection and keeps its mute and hold flags.
   */
  joinCall(callId: string, credentials: LegCredentials): void;
  /** Closes the connection and releases its microphone track. Emits no event. */
  leaveCall(callId: string): void;
  setMuted(callId: string, isMuted: boolean): void;
  /** Silences both directions on this device while the server holds the call. */
  setHeld(callId: string, isHeld: boolean): void;
  /** Sends one of `0-9`, `*` and `#` to the other party. */
  sendDtmf(callId: string, digit: string): void;
  getRouteState(): AudioRouteState;
  selectRoute(route: AudioRoute): void;
  /** Returns the function that removes `listener`. */
  subscribe(listener: (event: CallAudioEvent) => void): () => void;
}
