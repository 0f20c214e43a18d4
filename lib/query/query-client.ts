import { QueryClient } from "@tanstack/react-query";

import { hasErrorCode, isTransientError } from "@/lib/api";

import { limitUnusedData } from "./cache-limits";
import { isPagedList } from "./paged-list";
import { shareStructure } from "./share-structure";

const MAX_RETRY_COUNT = 2;
const SERVER_FAULT_RETRY_DELAY_MS = 1_000;
const REFETCH_INTERVAL_MS = 60_000;

/** How long unused data stays readable offline. */
export const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1_000;

/** The `retry` option for a mutation that is safe to repeat when the server is slow. */
export function shouldRetryTimeout(failureCount: number, error: Error): boolean {
  return failureCount < MAX_RETRY_COUNT && hasErrorCode(error, "timeout");
}

function shouldRetryQuery(failureCount: number, error: unknown): boolean {
  // An unreachable server is reported at once, and the reconnection refetches.
  if (hasErrorCode(error, "no_connection")) return false;
  return failureCount < MAX_RETRY_COUNT && isTransientError(error);
}

function getRetryDelay(_failureCount: number, error: unknown): number {
  return hasErrorCode(error, "timeout") ? 0 : SERVER_FAULT_RETRY_DELAY_MS;
}

/** A refetch reloads every page of a list, so a longer list is refetched less often. */
function getRefetchInterval(data: unknown): number {
  return REFETCH_INTERVAL_MS * (isPagedList(data) ? data.pages.length : 1);
}

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // With `networkMode: 'always'`, an offline request fails with "No connection". The default
      // mode would pause it behind an endless spinner.
      queries: {
        networkMode: "always",
        staleTime: 15_000,
        gcTime: CACHE_LIFETIME_MS,
        structuralSharing: shareStructure,
        retry: shouldRetryQuery,
        retryDelay: getRetryDelay,
        refetchOnReconnect: "always",
        refetchOnWindowFocus: "always",
        refetchInterval: (query) => getRefetchInterval(query.state.data),
      },
      mutations: { networkMode: "always", retryDelay: getRetryDelay },
    },
  });
  limitUnusedData(queryClient);
  return queryClient;
}
