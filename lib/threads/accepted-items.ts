import type { QueryClient } from "@tanstack/react-query";

import type { AcceptedItem, OutboxEntry } from "@/lib/outbox";

import { threadKeys } from "./keys";
import { getThreadOptions, getTimelineOptions } from "./queries";
import { upsertThread } from "./thread-cache";
import { upsertTimelineItem } from "./timeline-cache";

/** Loads the thread that a first text created, for the screen and the row that await it. */
async function loadNewThread(
  queryClient: QueryClient,
  threadId: string,
  userId: string,
): Promise<void> {
  const threadOptions = getThreadOptions(threadId);
  await Promise.all([
    queryClient.prefetchQuery({ ...threadOptions, retry: false }),
    queryClient.prefetchInfiniteQuery({ ...getTimelineOptions(threadId, null), retry: false }),
  ]);
  const thread = queryClient.getQueryData(threadOptions.queryKey);
  if (!thread) return;
  upsertThread(queryClient, thread, userId);
  queryClient.setQueryData(threadKeys.byAddress(thread), thread);
}

/** Moves an item that the server has accepted from the outbox into the query cache. */
export async function cacheAcceptedItem(
  queryClient: QueryClient,
  userId: string,
  item: AcceptedItem,
  entry: OutboxEntry,
): Promise<void> {
  if (entry.threadId === null) await loadNewThread(queryClient, item.threadId, userId);
  upsertTimelineItem(queryClient, item.threadId, item);
}
