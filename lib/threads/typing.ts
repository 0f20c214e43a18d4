import { create } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { emitClientEvent } from "@/lib/realtime";

const REPORT_INTERVAL_MS = 3_000;
export const TYPING_EXPIRY_MS = 5_000;

interface Typist {
  threadId: string;
  userId: string;
  expiryTimer: ReturnType<typeof setTimeout>;
}

const useTypingStore = create<{ typists: Typist[] }>(() => ({ typists: [] }));
let lastReport: { threadId: string; time: number } | null = null;

export function clearTypist(threadId: string, userId: string | null): void {
  const { typists } = useTypingStore.getState();
  const typist = typists.find((other) => other.threadId === threadId && other.userId === userId);
  if (!typist) return;
  clearTimeout(typist.expiryTimer);
  useTypingStore.setState({ typists: typists.filter((other) => other !== typist) });
}

export function recordTypist(threadId: string, userId: string): void {
  clearTypist(threadId, userId);
  const expiryTimer = setTimeout(() => clearTypist(threadId, userId), TYPING_EXPIRY_MS);
  useTypingStore.setState(({ typists }) => ({
    typists: [...typists, { threadId, userId, expiryTimer }],
  }));
}

export function useTypingUserIds(threadId: string): string[] {
  return useTypingStore(
    useShallow(({ typists }) =>
      typists
        .filter((typist) => typist.threadId === threadId)
        .map((typist) => typist.userId)
        .sort(),
    ),
  );
}

/** Tells teammates that the user is typing, at most once per `REPORT_INTERVAL_MS`. */
export function reportTyping(threadId: string): void {
  const time = Date.now();
  if (lastReport?.threadId === threadId && time - lastReport.time < REPORT_INTERVAL_MS) return;
  lastReport = { threadId, time };
  emitClientEvent("typing:set", { threadId });
}
