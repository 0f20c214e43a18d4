import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type OutboxEntry, useOutboxEntries } from "@/lib/outbox";
import { getAddressKey } from "@/lib/threads/thread-address";
import type { Thread } from "@/lib/threads/types";

import { describeOutboxEntry } from "./describe-snippet";
import { InboxRow } from "./inbox-row";

/** The latest first text of each address that `listedThreads` lacks, newest first. */
export function useUnsentThreadEntries(listedThreads: Thread[] = []): OutboxEntry[] {
  const entries = useOutboxEntries((entry) => entry.threadId === null);
  if (entries.length === 0) return entries;
  const entriesByAddress = new Map(entries.map((entry) => [getAddressKey(entry), entry]));
  listedThreads.forEach((thread) => entriesByAddress.delete(getAddressKey(thread)));
  return [...entriesByAddress.values()].reverse();
}

/** Conversations that exist only in this device's outbox so far. */
export function UnsentThreadRows({ entries }: { entries: OutboxEntry[] }): ReactElement[] {
  const { t } = useTranslation("inbox");
  const router = useRouter();
  return entries.map((entry) => (
    <InboxRow
      key={getAddressKey(entry)}
      counterparts={entry.counterpartE164s.map((address) => ({ address, name: null }))}
      numberId={entry.numberId}
      time={new Date(entry.queuedAt)}
      snippet={describeOutboxEntry(t, entry)}
      onPress={() =>
        router.push({
          pathname: "/threads/new",
          params: { numberId: entry.numberId, to: entry.counterpartE164s.join(",") },
        })
      }
    />
  ));
}
