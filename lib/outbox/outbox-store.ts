import { randomUUID } from "expo-crypto";
import { create } from "zustand";

import type { ShrunkPicture } from "@/lib/pictures";

import { saveAttachmentFile } from "./attachment-files";
import { deleteEntry, readEntries, writeEntry } from "./entry-storage";
import type { OutboxAttachment, OutboxEntry } from "./types";

interface OutboxState {
  userId: string | null;
  /** Oldest first. Every entry here is already in storage. */
  entries: OutboxEntry[];
  /** The entry whose attachments are uploading, and the sent fraction of them. */
  upload: { clientId: string; fraction: number } | null;
}

export type NewOutboxEntry = Pick<
  OutboxEntry,
  "type" | "threadId" | "numberId" | "counterpartE164s" | "body"
> & { pictures: ShrunkPicture[] };

export const useOutboxStore = create<OutboxState>(() => ({
  userId: null,
  entries: [],
  upload: null,
}));

let lastQueuedAt = 0;

function addEntries(userId: string, newEntries: OutboxEntry[]): void {
  const state = useOutboxStore.getState();
  if (state.userId !== userId) return;
  const entriesById = new Map(
    [...newEntries, ...state.entries].map((entry) => [entry.clientId, entry]),
  );
  const entries = [...entriesById.values()].sort(
    (first, second) => first.queuedAt - second.queuedAt,
  );
  useOutboxStore.setState({ entries });
}

export async function loadOutbox(userId: string): Promise<void> {
  useOutboxStore.setState({ userId, entries: [], upload: null });
  const entries = await readEntries(userId);
  lastQueuedAt = Math.max(lastQueuedAt, entries.at(-1)?.queuedAt ?? 0);
  addEntries(userId, entries);
}

/** Leaves the entries in storage for the same user's next session. */
export function unloadOutbox(): void {
  useOutboxStore.setState(useOutboxStore.getInitialState());
}

async function saveAttachment({ uri, width, height }: ShrunkPicture): Promise<OutboxAttachment> {
  const id = randomUUID();
  await saveAttachmentFile(id, uri);
  return { id, width, height, mediaKey: null };
}

/** Stores an entry and then queues it. If this rejects, nothing is sent. */
export async function enqueueEntry({ pictures, ...fields }: NewOutboxEntry): Promise<void> {
  const { userId } = useOutboxStore.getState();
  if (userId === null) throw new Error("enqueueEntry was called before loadOutbox");
  // The order must hold even if the device's clock is set back.
  lastQueuedAt = Math.max(Date.now(), lastQueuedAt + 1);
  const entry: OutboxEntry = {
    ...fields,
    clientId: randomUUID(),
    queuedAt: lastQueuedAt,
    failureCode: null,
    attachments: await Promise.all(pictures.map(saveAttachment)),
  };
  await writeEntry(userId, entry);
  addEntries(userId, [entry]);
}

export function findEntry(clientId: string): OutboxEntry | undefined {
  return useOutboxStore.getState().entries.find((entry) => entry.clientId === clientId);
}

export async function updateEntry(clientId: string, changes: Partial<OutboxEntry>): Promise<void> {
  const { userId, entries } = useOutboxStore.getState();
  const entry = findEntry(clientId);
  if (userId === null || !entry) return;
  const updatedEntry = { ...entry, ...changes };
  useOutboxStore.setState({
    entries: entries.map((other) => (other === entry ? updatedEntry : other)),
  });
  await writeEntry(userId, updatedEntry);
}

export async function retryEntry(clientId: string): Promise<void> {
  const entry = findEntry(clientId);
  if (!entry) return;
  // The server no longer accepts these media keys, so the files are uploaded again.
  const attachments =
    entry.failureCode === "invalid_media"
      ? entry.attachments.map((attachment) => ({ ...attachment, mediaKey: null }))
      : entry.attachments;
  await updateEntry(clientId, { failureCode: null, attachments });
}

export async function removeEntry(clientId: string): Promise<void> {
  const { userId, entries } = useOutboxStore.getState();
  const entry = findEntry(clientId);
  if (userId === null || !entry) return;
  useOutboxStore.setState({ entries: entries.filter((other) => other !== entry) });
  await deleteEntry(userId, entry);
}

/** Discards every unsent entry of the signed-in user. */
export async function clearOutbox(): Promise<void> {
  await Promise.all(useOutboxStore.getState().entries.map(({ clientId }) => removeEntry(clientId)));
}
