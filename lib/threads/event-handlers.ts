import { type Call, CALL_EVENT_NAMES } from "@/lib/calls/types";
import { findEntry, removeEntry } from "@/lib/outbox";
import type { EventContext, ServerEventHandlers } from "@/lib/realtime";

import { threadKeys } from "./keys";
import { upsertThread } from "./thread-cache";
import { removeTimelineItem, upsertTimelineItem } from "./timeline-cache";
import type { Message, Note, Thread, TimelineItem } from "./types";
import { clearTypist, recordTypist } from "./typing";

function handleThread(thread: Thread, { queryClient, userId }: EventContext): void {
  upsertThread(queryClient, thread, userId);
}

function handleItem(item: TimelineItem, { queryClient }: EventContext): void {
  upsertTimelineItem(queryClient, item.threadId, item);
}

function handleWrittenItem(item: Message | Note, context: EventContext): void {
  handleItem(item, context);
  clearTypist(item.threadId, item.type === "note" ? item.authorId : item.senderUserId);
  // The request looked like a failure to this device, yet the server stored the item.
  if (item.clientId && findEntry(item.clientId)?.failureCode) void removeEntry(item.clientId);
}

function handleCall(call: Call, context: EventContext): void {
  handleItem({ ...call, type: "call", createdAt: call.startedAt }, context);
}

export const threadEventHandlers: ServerEventHandlers = {
  ...Object.fromEntries(CALL_EVENT_NAMES.map((name) => [name, handleCall])),
  "thread:updated": handleThread,
  "thread:assigned": handleThread,
  "number:updated": ({ status }, { queryClient }) => {
    // A release changes the send restriction of every thread on that number.
    if (status !== "active") void queryClient.invalidateQueries({ queryKey: threadKeys.all });
  },
  "message:new": handleWrittenItem,
  "message:status": handleItem,
  "note:new": handleWrittenItem,
  "note:updated": handleItem,
  "note:deleted": ({ id, threadId }, { queryClient }) =>
    removeTimelineItem(queryClient, threadId, id),
  "transfer:new": handleItem,
  "typing:changed": ({ threadId, userId }, context) => {
    if (userId !== context.userId) recordTypist(threadId, userId);
  },
};
