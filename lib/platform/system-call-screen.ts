import { Platform } from "react-native";
import RNCallKeep, {
  CONSTANTS,
  type EventsPayload,
  type InitialEvents,
} from "react-native-callkeep";
import { RTCAudioSession } from "react-native-webrtc";

import { startAndroidRing, subscribeToAndroidRings } from "./android-ring";
import { buildCallKeepOptions } from "./callkeep-options";
import { parseRingPush, type RingPush } from "./ring-push";
import type {
  SystemCall,
  SystemCallEndReason,
  SystemCallEvent,
  SystemCallScreen,
} from "./system-call-screen-types";

const END_REASON_CODES: Record<SystemCallEndReason, number> = {
  ended: CONSTANTS.END_CALL_REASONS.REMOTE_ENDED,
  answeredElsewhere: CONSTANTS.END_CALL_REASONS.ANSWERED_ELSEWHERE,
  unanswered: CONSTANTS.END_CALL_REASONS.UNANSWERED,
  failed: CONSTANTS.END_CALL_REASONS.FAILED,
};

const INBOUND_CALL_OPTIONS = { ios: { supportsGrouping: false, supportsUngrouping: false } };

/**
 * The last state that the system was told or has reported. callkeep echoes every command as an
 * event, so a command or an event that matches this state is dropped.
 */
interface TrackedCall {
  /** `pushed`: an Android push has arrived, and the call is not registered with Telecom yet. */
  status: "pushed" | "ringing" | "answered" | "dialing" | "connected";
  isMuted: boolean;
  isHeld: boolean;
  display?: SystemCall;
  stopRing?: () => void;
}

class CallKeepScreen implements SystemCallScreen {
  private readonly calls = new Map<string, TrackedCall>();
  private idleCallbacks: (() => void)[] = [];
  private emit: (event: SystemCallEvent) => void = () => {};

  showInboundCall(display: SystemCall): void {
    const status = this.calls.get(display.callId)?.status;
    if (status && status !== "pushed") return;
    this.trackCall(display.callId, "ringing", display);
    RNCallKeep.displayIncomingCall(
      display.callId,
      display.e164 ?? display.title,
      `${display.title} · ${display.subtitle}`,
      display.e164 ? "number" : "generic",
      false,
      INBOUND_CALL_OPTIONS,
    );
  }

  showOutboundCall(display: SystemCall): void {
    if (this.calls.has(display.callId)) return;
    this.trackCall(display.callId, "dialing", display);
    RNCallKeep.startCall(display.callId, display.e164 ?? display.title, display.title);
  }

  reportAnswered(callId: string): void {
    if (this.markAnswered(callId)) RNCallKeep.answerIncomingCall(callId);
  }

  reportConnected(callId: string): void {
    const call = this.calls.get(callId);
    if (call?.status !== "answered" && call?.status !== "dialing") return;
    if (call.status === "dialing") RNCallKeep.reportConnectedOutgoingCallWithUUID(callId);
    if (!call.isHeld) RNCallKeep.setCurrentCallActive(callId);
    call.status = "connected";
  }

  reportMuted(callId: string, isMuted: boolean): void {
    // On Android, `setMutedCall` only simulates the state, and the next route change would unmute.
    if (this.setFlag(callId, "isMuted", isMuted) && Platform.OS === "ios") {
      RNCallKeep.setMutedCall(callId, isMuted);
    }
  }

  reportHeld(callId: string, isHeld: boolean): void {
    if (this.setFlag(callId, "isHeld", isHeld)) RNCallKeep.setOnHold(callId, isHeld);
  }

  reportEnded(callId: string, reason: SystemCallEndReason): void {
    const status = this.calls.get(callId)?.status;
    if (!status) return;
    this.untrackCall(callId);
    if (status !== "pushed") RNCallKeep.reportEndCallWithUUID(callId, END_REASON_CODES[reason]);
  }

  subscribe(listener: (event: SystemCallEvent) => void): () => void {
    this.emit = listener;
    const subscriptions = [
      // The first listener makes iOS deliver the early events, so this one must be added first.
      RNCallKeep.addEventListener("didLoadWithEvents", this.replayEarlyEvents),
      RNCallKeep.addEventListener("didDisplayIncomingCall", this.handleDisplay),
      RNCallKeep.addEventListener("answerCall", this.handleAnswer),
      RNCallKeep.addEventListener("endCall", this.handleEnd),
      RNCallKeep.addEventListener("didPerformSetMutedCallAction", this.handleMute),
      RNCallKeep.addEventListener("didToggleHoldCallAction", this.handleHold),
      RNCallKeep.addEventListener("didPerformDTMFAction", ({ callUUID, digits }) =>
        this.emit({ type: "dtmfRequested", callId: callUUID, digits }),
      ),
      ...(Platform.OS === "ios" ? this.subscribeToCallKit() : this.subscribeToTelecom()),
    ];
    void RNCallKeep.setup(buildCallKeepOptions());
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }

  private subscribeToCallKit(): { remove(): void }[] {
    return [
      RNCallKeep.addEventListener("didActivateAudioSession", () =>
        RTCAudioSession.audioSessionDidActivate(),
      ),
      RNCallKeep.addEventListener("didDeactivateAudioSession", () =>
        RTCAudioSession.audioSessionDidDeactivate(),
      ),
      RNCallKeep.addEventListener("didResetProvider", () =>
        [...this.calls.keys()].forEach((callUUID) => this.handleEnd({ callUUID })),
      ),
    ];
  }

  private subscribeToTelecom(): { remove(): void }[] {
    const unsubscribeFromRings = subscribeToAndroidRings({
      onRingPush: (push) => this.handlePush(push, "pushed"),
      onAnswer: (callId) => {
        RNCallKeep.answerIncomingCall(callId);
        this.handleAnswer({ callUUID: callId });
      },
      onDecline: (callId) => RNCallKeep.rejectCall(callId),
      waitUntilIdle: async () => {
        if (this.calls.size > 0) await new Promise<void>((done) => this.idleCallbacks.push(done));
      },
    });
    return [
      { remove: unsubscribeFromRings },
      RNCallKeep.addEventListener("showIncomingCallUi", this.handleConnectionCreated),
      RNCallKeep.addEventListener("didReceiveStartCallAction", this.handleConnectionCreated),
      RNCallKeep.addEventListener("silenceIncomingCall", ({ callUUID }) => this.stopRing(callUUID)),
    ];
  }

  private replayEarlyEvents = (events: InitialEvents): void => {
    RNCallKeep.clearInitialEvents();
    for (const { name, data } of events) {
      if (name === "RNCallKeepDidDisplayIncomingCall") this.handleDisplay(data);
      if (name === "RNCallKeepPerformAnswerCallAction") this.handleAnswer(data);
      if (name === "RNCallKeepPerformEndCallAction") this.handleEnd(data);
      if (name === "RNCallKeepDidPerformSetMutedCallAction") this.handleMute(data);
      if (name === "RNCallKeepDidToggleHoldAction") this.handleHold(data);
      if (name === "RNCallKeepDidActivateAudioSession") RTCAudioSession.audioSessionDidActivate();
      if (name === "RNCallKeepDidDeactivateAudioSession")
        RTCAudioSession.audioSessionDidDeactivate();
    }
  };

  /** On iOS, native code has reported the pushed call to CallKit before this runs. */
  private handleDisplay = ({ payload }: EventsPayload["didDisplayIncomingCall"]): void => {
    const push = parseRingPush(payload);
    if (push) this.handlePush(push, "ringing");
  };

  private handlePush(push: RingPush, status: "pushed" | "ringing"): void {
    if (!this.calls.has(push.callId)) this.trackCall(push.callId, status);
    this.emit({ type: "ringPushReceived", ...push });
  }

  /** Telecom creates a connection asynchronously and ignores the commands that came before it. */
  private handleConnectionCreated = ({ callUUID }: { callUUID?: string }): void => {
    if (!callUUID) return;
    const call = this.calls.get(callUUID);
    if (!call) {
      RNCallKeep.reportEndCallWithUUID(callUUID, END_REASON_CODES.ended);
    } else if (call.status === "answered") {
      RNCallKeep.answerIncomingCall(callUUID);
    } else if (call.status === "connected") {
      RNCallKeep.setCurrentCallActive(callUUID);
    } else if (call.status === "ringing" && call.display) {
      const isCallWaiting = [...this.calls.values()].some(
        ({ status }) => status !== "pushed" && status !== "ringing",
      );
      call.stopRing ??= startAndroidRing(call.display, isCallWaiting);
    }
  };

  private handleAnswer = ({ callUUID }: EventsPayload["answerCall"]): void => {
    if (this.markAnswered(callUUID)) this.emit({ type: "answerRequested", callId: callUUID });
  };

  private handleEnd = ({ callUUID }: EventsPayload["endCall"]): void => {
    if (!this.calls.has(callUUID)) return;
    this.untrackCall(callUUID);
    this.emit({ type: "endRequested", callId: callUUID });
  };

  private handleMute = ({
    callUUID,
    muted,
  }: EventsPayload["didPerformSetMutedCallAction"]): void => {
    if (this.setFlag(callUUID, "isMuted", muted)) {
      this.emit({ type: "muteRequested", callId: callUUID, isMuted: muted });
    }
  };

  /** The system also holds a call when the user takes a personal call. */
  private handleHold = ({ callUUID, hold }: EventsPayload["didToggleHoldCallAction"]): void => {
    if (this.setFlag(callUUID, "isHeld", hold)) {
      this.emit({ type: "holdRequested", callId: callUUID, isHeld: hold });
    }
  };

  /** Returns whether the call was ringing. */
  private markAnswered(callId: string): boolean {
    const call = this.calls.get(callId);
    if (call?.status !== "ringing") return false;
    call.status = "answered";
    this.stopRing(callId);
    return true;
  }

  /** Returns whether the flag changed. */
  private setFlag(callId: string, flag: "isMuted" | "isHeld", value: boolean): boolean {
    const call = this.calls.get(callId);
    if (!call || call[flag] === value) return false;
    call[flag] = value;
    return true;
  }

  private stopRing(callId: string): void {
    const call = this.calls.get(callId);
    call?.stopRing?.();
    delete call?.stopRing;
  }

  private trackCall(callId: string, status: TrackedCall["status"], display?: SystemCall): void {
    this.calls.set(callId, { status, display, isMuted: false, isHeld: false });
  }

  private untrackCall(callId: string): void {
    this.stopRing(callId);
    this.calls.delete(callId);
    if (this.calls.size === 0) this.idleCallbacks.splice(0).forEach((callback) => callback());
  }
}

/** CallKit on iOS and ConnectionService on Android. A call's UUID there is its `callId`. */
export function createSystemCallScreen(): SystemCallScreen {
  return new CallKeepScreen();
}
