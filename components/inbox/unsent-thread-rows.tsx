import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type OutboxEntry, useOutboxEntries } from "@/lib/outbox";
import { getAddressKey } from "@/lib/threads/thread-address";
import type { Thread } from "@/lib/threads/types";
import { useOpenThread } from "@/lib/threads/use-open-thread";

import { describeOutboxEntry } from "./describe-snippet";
import { InboxRow } from "./inbox-row";

/** The latest first text or failed entry of each address not in `listedThreads`, newest first. */
export function useUnsentThreadEntries(listedThreads: Thread[] = []): OutboxEntry[] {
  const entries = useOutboxEntries(
    (entry) => entry.threadId === null || entry.failureCode !== null,
  );
  if (entries.length === 0) return entries;
  const entriesByAddress = new Map(entries.map((entry) => [getAddressKey(entry), entry]));
  listedThreads.forEach((thread) => entriesByAddress.delete(getAddressKey(thread)));
  return [...entriesByAddress.values()].reverse();
}

/** Rows for unsent entries whose thread is new, filtered out or no longer shared with the user. */
export function UnsentThreadRows({ entries }: { entries: OutboxEntry[] }): ReactElement[] {
  const { t } = useTranslation("inbox");
  const router = useRouter();
  const openThread = useOpenThread();

  function openEntry({ threadId, numberId, counterpartE164s }: OutboxEntry): void {
    if (threadId !== null) return openThread(threadId);
    router.push({ pathname: "/threads/new", params: { numberId, to: counterpartE164s.join(",") } });
  }

  return entries.map((entry) => (
    <InboxRow
      key={getAddressKey(entry)}
      counterparts={entry.counterpartE164s.map((address) => ({ address, name: null }))}
      numberId={entry.numberId}
      time={new Date(entry.queuedAt)}
      snippet={describeOutboxEntry(t, entry)}
      onPress={() => openEntry(entry)}
    />
  ));
}
