import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { showToast } from "@/components/ui/toast";
import { loadOutbox, startOutboxSender, unloadOutbox } from "@/lib/outbox";
import { playHaptic } from "@/lib/platform/haptics";
import { subscribeToServerEvent } from "@/lib/realtime";
import { cacheAcceptedItem } from "@/lib/threads/accepted-items";
import { loadDrafts } from "@/lib/threads/drafts";
import { useInboxFilterStore } from "@/lib/threads/inbox-filter-store";
import { useOpenThread } from "@/lib/threads/use-open-thread";
import { useThreadLabels } from "@/lib/threads/use-thread-labels";

import { showErrorToast } from "./feedback";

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

function useTransferNotification(userId: string): void {
  const { t } = useTranslation("thread");
  const { getMemberLabel } = useThreadLabels();
  const openThread = useOpenThread();

  useEffect(
    () =>
      subscribeToServerEvent("transfer:new", ({ threadId, callId, fromUserId, toUserId }) => {
        // A transferred call rings instead.
        if (toUserId !== userId || callId !== null) return;
        playHaptic("success");
        showToast(t("transfer.received", { name: getMemberLabel(fromUserId) }), {
          action: { label: t("transfer.open"), onPress: () => openThread(threadId) },
        });
      }),
    [getMemberLabel, openThread, t, userId],
  );
}

/** The messaging work that continues on every screen while a member is signed in. */
export function MessagingSession({ userId }: { userId: string }): null {
  useOutboxSender(userId);
  useTransferNotification(userId);
  useEffect(() => {
    void loadDrafts(userId);
    return () => useInboxFilterStore.setState(useInboxFilterStore.getInitialState());
  }, [userId]);
  return null;
}
