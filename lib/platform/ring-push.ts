import { z } from "zod";

const ringPushSchema = z.object({ callId: z.string(), expiresAt: z.string() });

export type RingPush = z.infer<typeof ringPushSchema>;

/** Returns null if `payload` belongs to another kind of push. */
export function parseRingPush(payload: unknown): RingPush | null {
  return ringPushSchema.safeParse(payload).data ?? null;
}
