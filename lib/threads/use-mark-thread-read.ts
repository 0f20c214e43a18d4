import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

import { useCurrentUser } from "@/lib/auth";
import { useIsForeground, useIsOnline } from "@/lib/query";

import { useUpdateThread } from "./mutations";
import type { Thread } from "./types";

/** Marks each new activity of a visible thread as read, once, so that "Mark unread" persists. */
export function useMarkThreadRead(thread: Thread): void {
  const { id: userId } = useCurrentUser();
  const { mutate: updateThread } = useUpdateThread();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const seenActivityKey = useRef<string | null>(null);
  // A call keeps its time when it becomes a missed call or a voicemail.
  const activityKey = [
    thread.lastActivityAt,
    thread.snippet?.itemId,
    thread.snippet?.callState,
  ].join();

  useFocusEffect(
    useCallback(() => {
      if (!isOnline || !isForeground || seenActivityKey.current === activityKey) return;
      seenActivityKey.current = activityKey;
      if (thread.unreadBy.includes(userId)) updateThread({ thread, changes: { isUnread: false } });
    }, [activityKey, isForeground, isOnline, thread, updateThread, userId]),
  );
}
