import { usePathname, useRouter } from "expo-router";
import { useCallback } from "react";

import { useIsWideLayout } from "@/hooks/use-is-wide-layout";

/**
 * Opens a thread, optionally at one item. Where the Inbox list is on screen beside a thread, or a
 * thread is open, only the parameters change, so the list keeps its scroll position.
 */
export function useOpenThread(): (threadId: string, itemId?: string) => void {
  const router = useRouter();
  const pathname = usePathname();
  const isWideLayout = useIsWideLayout();
  const isOnThread = pathname.startsWith("/threads/") && pathname !== "/threads/new";
  const isOnWideInbox = isWideLayout && pathname === "/";

  return useCallback(
    (threadId, itemId) => {
      if (isOnThread) router.setParams({ id: threadId, itemId });
      else if (isOnWideInbox) router.setParams({ threadId, itemId });
      else router.push({ pathname: "/threads/[id]", params: { id: threadId, itemId } });
    },
    [isOnThread, isOnWideInbox, router],
  );
}
