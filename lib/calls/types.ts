import type { Schemas } from "@/lib/api";

export type Call = Schemas["Call"];
export type JoinedCall = Schemas["CallJoin"];
export type LiveTransfer = NonNullable<Call["transfer"]>;
export type Voicemail = NonNullable<Call["voicemail"]>;
export type RoutingLogEntry = Call["routingLog"][number];

export interface TransferRequest {
  callId: string;
  kind: LiveTransfer["kind"];
  toUserId?: string;
  toE164?: string;
}

/** Each of these events carries the whole call. */
export const CALL_EVENT_NAMES = [
  "call:ringing",
  "call:answered",
  "call:updated",
  "call:ended",
  "transcript:ready",
  "summary:ready",
] as const;
