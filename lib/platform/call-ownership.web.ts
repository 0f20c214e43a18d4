// Browser tabs share one session. A reloaded tab rejoins its call, and a new tab must not take it.

const KEY_PREFIX = "joined-call:";

export function claimCall(callId: string): void {
  sessionStorage.setItem(KEY_PREFIX + callId, "true");
}

export function isCallClaimed(callId: string): boolean {
  return sessionStorage.getItem(KEY_PREFIX + callId) !== null;
}
