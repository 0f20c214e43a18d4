import AsyncStorage from "@react-native-async-storage/async-storage";

import { deleteAttachmentFile } from "./attachment-files";
import { type OutboxEntry, outboxEntrySchema } from "./types";

/** Each entry has its own key, so that two browser tabs never overwrite each other's entries. */
function getStorageKey(userId: string, clientId: string): string {
  return `outbox:${userId}:${clientId}`;
}

function parseEntry(json: string | null): OutboxEntry[] {
  try {
    return [outboxEntrySchema.parse(JSON.parse(json ?? ""))];
  } catch {
    // An unreadable entry stays in storage and must not block the others.
    return [];
  }
}

/** The user's stored entries, oldest first. */
export async function readEntries(userId: string): Promise<OutboxEntry[]> {
  const allKeys = await AsyncStorage.getAllKeys();
  const keys = allKeys.filter((key) => key.startsWith(getStorageKey(userId, "")));
  const pairs = await AsyncStorage.multiGet(keys);
  return pairs
    .flatMap(([, json]) => parseEntry(json))
    .sort((first, second) => first.queuedAt - second.queuedAt);
}

export async function writeEntry(userId: string, entry: OutboxEntry): Promise<void> {
  await AsyncStorage.setItem(getStorageKey(userId, entry.clientId), JSON.stringify(entry));
}

export async function deleteEntry(userId: string, entry: OutboxEntry): Promise<void> {
  await AsyncStorage.removeItem(getStorageKey(userId, entry.clientId));
  await Promise.all(entry.attachments.map(({ id }) => deleteAttachmentFile(id)));
}
