import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { showErrorToast } from "@/components/ui/toast";
import { loadOutbox, startOutboxSender, unloadOutbox } from "@/lib/outbox";
import { cacheAcceptedItem } from "@/lib/threads/accepted-items";
import { loadDrafts } from "@/lib/threads/drafts";
import { useInboxFilterStore } from "@/lib/threads/inbox-filter-store";

function useOutboxSender(userId: string): void {
  const queryClient = useQueryClient();
  useEffect(() => {
    loadOutbox(userId).catch(showErrorToast);
    const stopSender = startOutboxSender((item, entry) =>
      cacheAcceptedItem(queryClient, userId, item, entry),
    );
    return () => {
      stopSender();
      unloadOutbox();
    };
  }, [queryClient, userId]);
}

/** The messaging work that continues on every screen while a member is signed in. */
export function MessagingSession({ userId }: { userId: string }): null {
  useOutboxSender(userId);
  useEffect(() => {
    void loadDrafts(userId);
    return () => useInboxFilterStore.setState(useInboxFilterStore.getInitialState());
  }, [userId]);
  return null;
}
