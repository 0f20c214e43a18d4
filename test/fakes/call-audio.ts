import type {
  AudioConnectionState,
  AudioRoute,
  AudioRouteState,
  CallAudio,
  CallAudioEvent,
  LegCredentials,
  MicrophonePermission,
} from "@/lib/platform/call-audio-types";

interface FakeConnection {
  username: string;
  isMuted: boolean;
  isHeld: boolean;
  digits: string;
}

/** Call audio whose connections a test can inspect and break. */
export class FakeCallAudio implements CallAudio {
  readonly connections = new Map<string, FakeConnection>();
  permission: MicrophonePermission = "granted";
  /** The state that follows a `joinCall`. */
  joinResult: AudioConnectionState = "connected";
  routeState: AudioRouteState = { current: "earpiece", available: ["earpiece", "speaker"] };
  private listener: (event: CallAudioEvent) => void = () => {};

  getMicrophonePermission = async () => this.permission;
  requestMicrophonePermission = async () => this.permission;
  getRouteState = () => this.routeState;

  joinCall(callId: string, { username }: LegCredentials): void {
    this.connections.set(callId, { username, isMuted: false, isHeld: false, digits: "" });
    this.emitState(callId, this.joinResult);
  }

  leaveCall(callId: string): void {
    this.connections.delete(callId);
  }

  setMuted(callId: string, isMuted: boolean): void {
    this.updateConnection(callId, { isMuted });
  }

  setHeld(callId: string, isHeld: boolean): void {
    this.updateConnection(callId, { isHeld });
  }

  sendDtmf(callId: string, digit: string): void {
    this.updateConnection(callId, { digits: this.connections.get(callId)?.digits + digit });
  }

  selectRoute(current: AudioRoute): void {
    this.routeState = { ...this.routeState, current };
    this.listener({ type: "routeChanged", routeState: this.routeState });
  }

  subscribe(listener: (event: CallAudioEvent) => void): () => void {
    this.listener = listener;
    return () => {};
  }

  emitState(callId: string, state: AudioConnectionState): void {
    this.listener({ type: "connectionStateChanged", callId, state });
  }

  private updateConnection(callId: string, changes: Partial<FakeConnection>): void {
    Object.assign(this.connections.get(callId) ?? {}, changes);
  }
}
