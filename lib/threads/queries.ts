import {
  infiniteQueryOptions,
  type QueryClient,
  queryOptions,
  skipToken,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import { fetchJson, type Page, type Schemas } from "@/lib/api";
import { cursorPagination, flattenPages } from "@/lib/query";

import { threadKeys } from "./keys";
import { getAddressKey } from "./thread-address";
import { findCachedThread } from "./thread-cache";
import type { Thread, ThreadAddress, ThreadListParams, TimelineItem, TimelinePage } from "./types";

export interface UnreadCounts {
  total: number;
  byNumberId: Record<string, number>;
}

const NO_UNREAD_THREADS: UnreadCounts = { total: 0, byNumberId: {} };

export function useThreads(params: ThreadListParams, isEnabled = true) {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: threadKeys.list(params),
    queryFn: ({ pageParam: cursor, signal }) =>
      fetchJson<Page<Thread>>("/threads", { ...params, cursor }, signal),
    select: flattenPages<Thread>,
    enabled: isEnabled,
  });
}

export function getThreadOptions(threadId: string) {
  return queryOptions({
    queryKey: threadKeys.detail(threadId),
    queryFn: () => fetchJson<Thread>(`/threads/${encodeURIComponent(threadId)}`),
  });
}

/** Starts from the Inbox row's data, so the header appears without a request. */
export function useThread(threadId: string) {
  const queryClient = useQueryClient();
  return useQuery({
    ...getThreadOptions(threadId),
    initialData: () => findCachedThread(queryClient, ({ id }) => id === threadId),
    initialDataUpdatedAt: 0,
  });
}

async function fetchThreadByAddress(address: ThreadAddress): Promise<Thread | null> {
  const { results } = await fetchJson<Page<Thread>>("/threads", {
    numberId: address.numberId,
    counterpartE164: address.counterpartE164s,
  });
  // The server lists every thread that shares a counterpart with the address, groups included.
  return results.find((thread) => getAddressKey(thread) === getAddressKey(address)) ?? null;
}

/** The existing thread with this address, if there is one. It creates nothing. */
export function useThreadByAddress(address: ThreadAddress | null): Thread | null {
  const queryClient = useQueryClient();
  const { data } = useQuery({
    queryKey: threadKeys.byAddress(address ?? { numberId: "", counterpartE164s: [] }),
    queryFn: address ? () => fetchThreadByAddress(address) : skipToken,
    initialData: () => (address ? findThreadByAddress(queryClient, address) : undefined),
    staleTime: 0,
    gcTime: 0,
    meta: { persist: false },
  });
  return data ?? null;
}

export function findThreadByAddress(
  queryClient: QueryClient,
  address: ThreadAddress,
): Thread | undefined {
  const addressKey = getAddressKey(address);
  return findCachedThread(queryClient, (thread) => getAddressKey(thread) === addressKey);
}

/** With `anchorItemId`, the first page surrounds that item and pages load in both directions. */
export function getTimelineOptions(threadId: string, anchorItemId: string | null) {
  return infiniteQueryOptions({
    ...cursorPagination,
    queryKey: threadKeys.timeline(threadId, anchorItemId),
    queryFn: ({ pageParam: cursor, signal }) =>
      fetchJson<TimelinePage>(
        `/threads/${encodeURIComponent(threadId)}/items`,
        cursor ? { cursor } : { around: anchorItemId },
        signal,
      ),
    getPreviousPageParam: (page: TimelinePage) => page.previous ?? undefined,
    ...(anchorItemId !== null && { gcTime: 0, meta: { persist: false } }),
  });
}

/** The thread's items, newest first. */
export function useThreadItems(threadId: string, anchorItemId: string | null) {
  return useInfiniteQuery({
    ...getTimelineOptions(threadId, anchorItemId),
    select: flattenPages<TimelineItem>,
  });
}

function indexUnreadCounts({ total, numbers }: Schemas["UnreadCounts"]): UnreadCounts {
  const byNumberId = Object.fromEntries(numbers.map(({ numberId, count }) => [numberId, count]));
  return { total, byNumberId };
}

/** How many threads are unread for the signed-in user. */
export function useUnreadCounts(): UnreadCounts {
  const { data } = useQuery({
    queryKey: threadKeys.unreadCounts,
    queryFn: () => fetchJson<Schemas["UnreadCounts"]>("/threads/unread-counts"),
    select: indexUnreadCounts,
  });
  return data ?? NO_UNREAD_THREADS;
}
