// A phone runs one instance of the app per session, so that instance owns all of the session's legs.

export function claimCall(_callId: string): void {}

export function isCallClaimed(_callId: string): boolean {
  return true;
}
