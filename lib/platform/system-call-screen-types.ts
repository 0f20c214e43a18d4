/** What the operating system displays for a call. */
export interface SystemCall {
  callId: string;
  /** The contact's name, or the formatted number. */
  title: string;
  /** The business number and the routing path. */
  subtitle: string;
  /** The counterpart's number, or `null` if it is withheld. */
  e164: string | null;
}

export type SystemCallEndReason = "ended" | "answeredElsewhere" | "unanswered" | "failed";

export type SystemCallEvent =
  /** The listener must answer with `showInboundCall` or `reportEnded`. */
  | { type: "ringPushReceived"; callId: string; expiresAt: string }
  | { type: "answerRequested"; callId: string }
  | { type: "endRequested"; callId: string }
  | { type: "muteRequested"; callId: string; isMuted: boolean }
  | { type: "holdRequested"; callId: string; isHeld: boolean }
  | { type: "dtmfRequested"; callId: string; digits: string };

/**
 * The operating system's view of this device's calls: CallKit, ConnectionService, or a browser's
 * ringtone and notification. Every method is idempotent, and none causes an event.
 */
export interface SystemCallScreen {
  showInboundCall(call: SystemCall): void;
  showOutboundCall(call: SystemCall): void;
  reportAnswered(callId: string): void;
  reportConnected(callId: string): void;
  reportMuted(callId: string, isMuted: boolean): void;
  reportHeld(callId: string, isHeld: boolean): void;
  reportEnded(callId: string, reason: SystemCallEndReason): void;
  /**
   * Starts the adapter and delivers the events that occurred before JavaScript started, in order.
   * Returns the function that stops it.
   */
  subscribe(listener: (event: SystemCallEvent) => void): () => void;
}
