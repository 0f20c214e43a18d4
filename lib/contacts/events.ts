import type { QueryClient } from "@tanstack/react-query";

import { callKeys } from "@/lib/calls/keys";
import type { ServerEventHandlers } from "@/lib/realtime";
import { searchKeys } from "@/lib/search";
import { threadKeys } from "@/lib/threads";

import { contactKeys } from "./queries";

const REFRESH_THROTTLE_MS = 2000;

/** For each client within a throttle interval, whether a contact changed during that interval. */
const hasPendingChangeByClient = new WeakMap<QueryClient, boolean>();

/** Refetches every resource into which the server copies contact names. */
export function refreshContactNames(queryClient: QueryClient): void {
  for (const queryKey of [contactKeys.all, threadKeys.all, callKeys.all, searchKeys.all]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/**
 * Refetches at once, then at most every `REFRESH_THROTTLE_MS`. A CRM sync emits one event per
 * contact, and each refetch cancels the previous one, so no list would load during the sync.
 */
function scheduleContactNamesRefresh(queryClient: QueryClient): void {
  const isThrottled = hasPendingChangeByClient.has(queryClient);
  hasPendingChangeByClient.set(queryClient, isThrottled);
  if (isThrottled) return;
  refreshContactNames(queryClient);
  setTimeout(() => {
    const hasPendingChange = hasPendingChangeByClient.get(queryClient);
    hasPendingChangeByClient.delete(queryClient);
    if (hasPendingChange) scheduleContactNamesRefresh(queryClient);
  }, REFRESH_THROTTLE_MS);
}

export const contactEventHandlers: ServerEventHandlers = {
  "contacts:changed": (_payload, { queryClient }) => scheduleContactNamesRefresh(queryClient),
};
