import { z } from "zod";

const attachmentSchema = z.object({
  id: z.string(),
  width: z.number(),
  height: z.number(),
  /** Set once the file is uploaded, so that a retry does not upload it again. */
  mediaKey: z.string().nullable(),
});

export const outboxEntrySchema = z.object({
  /** The idempotency key: the server creates one item however often it receives this id. */
  clientId: z.string(),
  type: z.enum(["message", "note"]),
  /** Null for a text to a thread that may not exist yet. */
  threadId: z.string().nullable(),
  numberId: z.string(),
  counterpartE164s: z.array(z.string()),
  body: z.string(),
  attachments: z.array(attachmentSchema),
  /** Milliseconds since the epoch, strictly increasing along the queue. */
  queuedAt: z.number(),
  /** Null while the entry is queued. Otherwise it waits for the user to retry or delete it. */
  failureCode: z.string().nullable(),
});

export type OutboxAttachment = z.infer<typeof attachmentSchema>;
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;
