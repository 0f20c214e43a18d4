import type { QueryClient } from "@tanstack/react-query";

import {
  findListItem,
  orderNewestFirst,
  type PagedList,
  removeListItem,
  updateQueries,
  upsertListItem,
} from "@/lib/query";

import { threadKeys } from "./keys";
import type { Thread, ThreadListParams } from "./types";

const UNREAD_COUNTS_THROTTLE_MS = 250;

const compareThreads = orderNewestFirst<Thread>((thread) => thread.lastActivityAt);
const clientsAwaitingCounts = new WeakSet<QueryClient>();

/** The server's list filters, repeated so that an event moves a row without a refetch. */
function isListed(thread: Thread, { filter, numberId }: ThreadListParams, userId: string): boolean {
  if (thread.snippet === null || (numberId !== null && thread.numberId !== numberId)) return false;
  switch (filter) {
    case "open":
      return thread.state === "open";
    case "mine":
      return thread.state === "open" && thread.assigneeId === userId;
    case "unread":
      return thread.unreadBy.includes(userId);
    case "done":
      return thread.state === "done";
  }
}

/** The highest cached version of the thread that satisfies `predicate`. */
export function findCachedThread(
  queryClient: QueryClient,
  predicate: (thread: Thread) => boolean,
): Thread | undefined {
  const listedThreads = queryClient
    .getQueriesData<PagedList<Thread>>({ queryKey: threadKeys.lists })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.results.filter(predicate));
  const openedThreads = queryClient
    .getQueriesData<Thread>({ queryKey: threadKeys.details })
    .flatMap(([, thread]) => thread ?? [])
    .filter(predicate);
  return [...openedThreads, ...listedThreads].sort(
    (first, second) => second.version - first.version,
  )[0];
}

/** One request serves a burst of changes. */
function scheduleUnreadCountsRefetch(queryClient: QueryClient): void {
  if (clientsAwaitingCounts.has(queryClient)) return;
  clientsAwaitingCounts.add(queryClient);
  setTimeout(() => {
    clientsAwaitingCounts.delete(queryClient);
    void queryClient.invalidateQueries({ queryKey: threadKeys.unreadCounts });
  }, UNREAD_COUNTS_THROTTLE_MS);
}

/** Applies a response or an event. They arrive in any order, so the higher version is kept. */
export function upsertThread(queryClient: QueryClient, thread: Thread, userId: string): void {
  const cachedThread = findCachedThread(queryClient, ({ id }) => id === thread.id);
  if (cachedThread && cachedThread.version > thread.version) return;

  updateQueries<Thread>(queryClient, threadKeys.detail(thread.id), (current) =>
    current.version > thread.version ? current : thread,
  );
  updateQueries<PagedList<Thread>>(queryClient, threadKeys.lists, (list, [, , params]) => {
    const current = findListItem(list, thread.id);
    if (current && current.version > thread.version) return list;
    return isListed(thread, params as ThreadListParams, userId)
      ? upsertListItem(list, thread, compareThreads)
      : removeListItem(list, thread.id);
  });
  if (cachedThread?.unreadBy.includes(userId) !== thread.unreadBy.includes(userId)) {
    scheduleUnreadCountsRefetch(queryClient);
  }
}
