import type { Schemas } from "@/lib/api";

export type Thread = Schemas["Thread"];
export type Counterpart = Thread["counterparts"][number];
export type Snippet = NonNullable<Thread["snippet"]>;
export type SendRestriction = NonNullable<Thread["sendRestriction"]>;
export type Message = Schemas["Message"];
export type Attachment = Message["media"][number];
export type Note = Schemas["Note"];
export type Transfer = Schemas["Transfer"];
export type TimelinePage = Schemas["TimelinePage"];
export type TimelineItem = TimelinePage["results"][number];

export const THREAD_FILTERS = ["open", "mine", "unread", "done"] as const;
export type ThreadFilter = (typeof THREAD_FILTERS)[number];

export interface ThreadListParams {
  filter: ThreadFilter;
  /** Null selects every visible number. */
  numberId: string | null;
}

/** Identifies a thread whether or not it exists yet. */
export interface ThreadAddress {
  numberId: string;
  counterpartE164s: string[];
}

export type NamedAddress = Pick<Counterpart, "address" | "name"> & { contactId?: string | null };
