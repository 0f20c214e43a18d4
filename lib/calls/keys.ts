export interface CallListParams {
  /** Null selects every visible number. */
  numberId: string | null;
  state?: "voicemail" | "missed";
  direction?: "in";
}

export const callKeys = {
  all: ["calls"] as const,
  lists: ["calls", "list"] as const,
  list: (params: CallListParams) => ["calls", "list", params] as const,
  detail: (callId: string) => ["calls", "detail", callId] as const,
  notes: (callId: string) => ["calls", "notes", callId] as const,
  unheardCounts: ["calls", "unheard-count"] as const,
  unheardCount: (numberId: string | null) => ["calls", "unheard-count", numberId] as const,
};
