import type { QueryClient } from "@tanstack/react-query";

import {
  findListItem,
  orderNewestFirst,
  type PagedList,
  removeListItem,
  updateQueries,
  upsertListItem,
} from "@/lib/query";
import type { EventContext, ServerEventHandlers } from "@/lib/realtime";

import { callKeys, type CallListParams } from "./keys";
import { type Call, CALL_EVENT_NAMES } from "./types";

const compareCalls = orderNewestFirst<Call>((call) => call.startedAt);

function isStale(call: Call, cachedCall: Call | undefined): boolean {
  return cachedCall !== undefined && cachedCall.version > call.version;
}

function matchesList(call: Call, { numberId, state, direction }: CallListParams): boolean {
  const matchesNumber = numberId === null || numberId === call.numberId;
  const matchesDirection = !direction || direction === call.direction;
  return !call.isBlocked && matchesNumber && matchesDirection && (!state || state === call.state);
}

/** Applies a call from an event or a response, in either order. */
export function upsertCall(queryClient: QueryClient, call: Call): void {
  updateQueries<Call>(queryClient, callKeys.detail(call.id), (cachedCall) =>
    isStale(call, cachedCall) ? cachedCall : call,
  );
  updateQueries<PagedList<Call>>(queryClient, callKeys.lists, (list, queryKey) => {
    const cachedCall = findListItem(list, call.id);
    if (isStale(call, cachedCall)) return list;
    if (matchesList(call, queryKey.at(-1) as CallListParams)) {
      return upsertListItem(list, call, compareCalls);
    }
    // A missed call becomes a voicemail if its recording arrives late.
    return cachedCall ? removeListItem(list, call.id) : list;
  });
  if (call.voicemail) void queryClient.invalidateQueries({ queryKey: callKeys.unheardCounts });
}

function handleCall(call: Call, { queryClient }: EventContext): void {
  upsertCall(queryClient, call);
}

function handleNote({ callId }: { callId: string | null }, { queryClient }: EventContext): void {
  if (callId) void queryClient.invalidateQueries({ queryKey: callKeys.notes(callId) });
}

export const callEventHandlers: ServerEventHandlers = {
  ...Object.fromEntries(CALL_EVENT_NAMES.map((name) => [name, handleCall])),
  "voicemails:heard": (_payload, { queryClient }) =>
    void queryClient.invalidateQueries({ queryKey: callKeys.all }),
  "note:new": handleNote,
  "note:updated": handleNote,
  "note:deleted": handleNote,
};
