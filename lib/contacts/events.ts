import type { QueryClient } from "@tanstack/react-query";

import { callKeys } from "@/lib/calls/keys";
import type { ServerEventHandlers } from "@/lib/realtime";
import { searchKeys } from "@/lib/search";
import { threadKeys } from "@/lib/threads";

import { contactKeys } from "./queries";

/** Refetches every resource into which the server copies contact names. */
export function refreshContactNames(queryClient: QueryClient): void {
  for (const queryKey of [contactKeys.all, threadKeys.all, callKeys.all, searchKeys.all]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

export const contactEventHandlers: ServerEventHandlers = {
  "contacts:changed": (_payload, { queryClient }) => refreshContactNames(queryClient),
};
