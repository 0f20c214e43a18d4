import type { Services } from "@/lib/services";

import type { Call } from "./types";

export type CallServices = Pick<Services, "callAudio" | "systemCallScreen">;

/** The call controller's state that no screen displays. Collections are keyed by call id. */
export interface CallRuntime extends CallServices {
  /** The newest snapshot of each recent call, against which a late event is recognized. */
  snapshots: Map<string, Call>;
  /** Calls that a push announced and the server has not described yet. */
  pushedCallIds: Set<string>;
  /** Calls with an answer request in flight. Their snapshots may name a leg that is not known yet. */
  joiningCallIds: Set<string>;
  /** Calls that the user has left and whose snapshots may still list the user. */
  leavingCallIds: Set<string>;
  /** Calls with a hold or resume request in flight. */
  holdingCallIds: Set<string>;
  /** A call's ring expiry or its next rejoin attempt. */
  timers: Map<string, ReturnType<typeof setTimeout>>;
}

let runtime: CallRuntime | null = null;

export function resetRuntime({ callAudio, systemCallScreen }: CallServices): void {
  runtime?.timers.forEach(clearTimeout);
  runtime = {
    callAudio,
    systemCallScreen,
    snapshots: new Map(),
    pushedCallIds: new Set(),
    joiningCallIds: new Set(),
    leavingCallIds: new Set(),
    holdingCallIds: new Set(),
    timers: new Map(),
  };
}

export function getRuntime(): CallRuntime {
  if (!runtime) throw new Error("A call function was used before startCalls().");
  return runtime;
}

export function clearCallTimer(callId: string): void {
  const { timers } = getRuntime();
  clearTimeout(timers.get(callId));
  timers.delete(callId);
}

export function setCallTimer(callId: string, delayMs: number, callback: () => void): void {
  clearCallTimer(callId);
  getRuntime().timers.set(callId, setTimeout(callback, delayMs));
}
