import { useRouter } from "expo-router";
import { useCallback } from "react";

/** Opens a thread, optionally at one item. It adds a history entry unless that thread is open. */
export function useOpenThread(): (threadId: string, itemId?: string) => void {
  const router = useRouter();
  return useCallback(
    (threadId, itemId) =>
      router.navigate({ pathname: "/threads/[id]", params: { id: threadId, itemId } }),
    [router],
  );
}
