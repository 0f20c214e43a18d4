import { onlineManager, type QueryClient, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useReachabilityStore } from "@/lib/api";

import { applyServerEvent } from "./event-table";
import { retainSocket, subscribeToAllServerEvents, subscribeToConnection } from "./socket";

const UNREACHABLE_RETRY_INTERVAL_MS = 4_000;

interface RealtimeConnectionProps {
  userId: string;
  token: string;
}

/**
 * After a handshake, a refetch recovers the events that were missed. After a disconnection it
 * reveals the cause: a 401 signs out, and no response shows "No connection".
 */
async function refetchAll(queryClient: QueryClient): Promise<void> {
  // Invalidation restarts a refetch but waits for a first fetch, whose response may be too old.
  const firstFetches = queryClient
    .getQueryCache()
    .findAll({ fetchStatus: "fetching", predicate: (query) => query.state.data === undefined });
  await queryClient.invalidateQueries();
  await queryClient.invalidateQueries({ predicate: (query) => firstFetches.includes(query) });
}

/** Keeps the query cache current while it is mounted. */
export function RealtimeConnection({ userId, token }: RealtimeConnectionProps): null {
  const queryClient = useQueryClient();

  useEffect(() => {
    const cleanups = [
      subscribeToAllServerEvents((name, payload) =>
        applyServerEvent(name, payload, { queryClient, userId }),
      ),
      subscribeToConnection(() => void refetchAll(queryClient)),
      retainSocket(token),
    ];
    return () => cleanups.forEach((cleanup) => cleanup());
  }, [queryClient, token, userId]);

  // One failed request can report "No connection" while the socket stays open.
  const isServerReachable = useReachabilityStore((state) => state.isServerReachable);
  useEffect(() => {
    if (isServerReachable) return undefined;
    const timer = setInterval(() => {
      if (onlineManager.isOnline())
        void queryClient.invalidateQueries({}, { cancelRefetch: false });
    }, UNREACHABLE_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isServerReachable, queryClient]);

  return null;
}
