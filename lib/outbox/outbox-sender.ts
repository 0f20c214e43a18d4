import { onlineManager } from "@tanstack/react-query";

import { ApiError, isTransientError } from "@/lib/api";
import { getIsOnline, subscribeToConnectivity } from "@/lib/query";

import { removeEntry, updateEntry, useOutboxStore } from "./outbox-store";
import { type AcceptedItem, sendEntry } from "./send-entry";
import type { OutboxEntry } from "./types";

const MIN_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;
/** An entry that keeps causing a 500 or a file error must not block the queue. */
const MAX_UNEXPECTED_ERROR_COUNT = 3;

/** Runs before the entry leaves the outbox, so that its bubble never disappears in between. */
type AcceptedHandler = (item: AcceptedItem, entry: OutboxEntry) => Promise<void> | void;

function findNextEntry(): OutboxEntry | undefined {
  return useOutboxStore.getState().entries.find((entry) => entry.failureCode === null);
}

/**
 * Sends queued entries one at a time, oldest first, until the returned function is called.
 * A transient fault pauses the whole queue, which keeps the order. A refusal fails only its entry.
 */
export function startOutboxSender(onAccepted: AcceptedHandler): () => void {
  const controller = new AbortController();
  let isFlushing = false;
  let retryTimer: ReturnType<typeof setTimeout> | null = null;
  let retryCount = 0;
  let unexpectedErrorCount = 0;

  function shouldRetry(error: unknown): boolean {
    const isUnexpected = !(error instanceof ApiError) || error.status === 500;
    if (isUnexpected) return ++unexpectedErrorCount < MAX_UNEXPECTED_ERROR_COUNT;
    // After a 401 the entry stays queued for the same user's next session.
    return error.status === 401 || isTransientError(error);
  }

  function scheduleRetry(): void {
    const delayMs = Math.min(MIN_RETRY_DELAY_MS * 2 ** retryCount, MAX_RETRY_DELAY_MS);
    retryCount += 1;
    retryTimer = setTimeout(resumeFlush, delayMs);
  }

  async function processEntry(entry: OutboxEntry): Promise<void> {
    try {
      await onAccepted(await sendEntry(entry, controller.signal), entry);
      await removeEntry(entry.clientId);
    } catch (error) {
      if (controller.signal.aborted) return;
      if (shouldRetry(error)) return scheduleRetry();
      const failureCode = error instanceof ApiError ? error.code : "unknown";
      await updateEntry(entry.clientId, { failureCode });
    }
    retryCount = 0;
    unexpectedErrorCount = 0;
  }

  async function flushOutbox(): Promise<void> {
    const entry = findNextEntry();
    const isPaused = controller.signal.aborted || retryTimer !== null || !onlineManager.isOnline();
    if (!entry || isFlushing || isPaused) return;
    isFlushing = true;
    try {
      await processEntry(entry);
    } finally {
      isFlushing = false;
      void flushOutbox();
    }
  }

  function cancelRetry(): void {
    if (retryTimer !== null) clearTimeout(retryTimer);
    retryTimer = null;
  }

  function resumeFlush(): void {
    cancelRetry();
    void flushOutbox();
  }

  const unsubscribeFromStore = useOutboxStore.subscribe(() => void flushOutbox());
  const unsubscribeFromConnectivity = subscribeToConnectivity(() => {
    if (getIsOnline()) resumeFlush();
    else void flushOutbox();
  });
  void flushOutbox();

  return () => {
    controller.abort();
    cancelRetry();
    unsubscribeFromStore();
    unsubscribeFromConnectivity();
  };
}
