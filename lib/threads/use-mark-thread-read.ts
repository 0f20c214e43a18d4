import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

import { useCurrentUser } from "@/lib/auth";
import { useIsForeground, useIsOnline } from "@/lib/query";

import { useUpdateThread } from "./mutations";
import type { Thread } from "./types";

/** Marks each new activity of a visible thread as read, once, so that "Mark unread" sticks. */
export function useMarkThreadRead(thread: Thread): void {
  const { id: userId } = useCurrentUser();
  const { mutate: updateThread } = useUpdateThread();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const seenActivityAt = useRef<string | null>(null);

  useFocusEffect(
    useCallback(() => {
      if (!isOnline || !isForeground || seenActivityAt.current === thread.lastActivityAt) return;
      seenActivityAt.current = thread.lastActivityAt;
      if (thread.unreadBy.includes(userId)) updateThread({ thread, changes: { isUnread: false } });
    }, [isForeground, isOnline, thread, updateThread, userId]),
  );
}
