import type { QueryClient, QueryKey } from "@tanstack/react-query";

import { isPagedList, keepFirstPages, type PagedList } from "./paged-list";
import { updateQueries } from "./update-queries";

/** An opened thread is two queries. Every cache update takes time in proportion to their count. */
export const MAX_UNUSED_QUERY_COUNT = 300;

/** Shortens a list that is scrolled to its top or closed, because a refetch reloads every page. */
export function dropLaterPages(queryClient: QueryClient, queryKey: QueryKey): void {
  const data = queryClient.getQueryData(queryKey);
  // Without this check, the update would also drop a page that is being loaded.
  if (isPagedList(data) && keepFirstPages(data) !== data) {
    updateQueries<PagedList<unknown>>(queryClient, queryKey, keepFirstPages);
  }
}

function removeOldestUnusedQueries(queryClient: QueryClient): void {
  const queryCache = queryClient.getQueryCache();
  queryCache
    .findAll({ fetchStatus: "idle", predicate: (query) => query.getObserversCount() === 0 })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(MAX_UNUSED_QUERY_COUNT)
    .forEach((query) => queryCache.remove(query));
}

/** Unused data stays for days so that it is readable offline. This bounds its size. */
export function limitUnusedData(queryClient: QueryClient): void {
  queryClient.getQueryCache().subscribe(({ type, query }) => {
    if (type !== "observerRemoved" || query.getObserversCount() > 0) return;
    // An unpersisted query expires soon, and its screen may return to the same scroll position.
    if (query.meta?.persist !== false) dropLaterPages(queryClient, query.queryKey);
    removeOldestUnusedQueries(queryClient);
  });
}
