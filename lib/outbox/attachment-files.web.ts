import { del, get, set } from "idb-keyval";

const objectUrlsById = new Map<string, string>();

function getStorageKey(attachmentId: string): string {
  return `outbox-attachment:${attachmentId}`;
}

/** Copies a blob to IndexedDB, where it survives a reload. */
export async function saveAttachmentFile(attachmentId: string, sourceUri: string): Promise<void> {
  const blob = await (await fetch(sourceUri)).blob();
  await set(getStorageKey(attachmentId), blob);
}

/** Returns null if the file no longer exists. */
export async function loadAttachmentUri(attachmentId: string): Promise<string | null> {
  const blob = await get<Blob>(getStorageKey(attachmentId));
  if (!blob) return null;
  const uri = objectUrlsById.get(attachmentId) ?? URL.createObjectURL(blob);
  objectUrlsById.set(attachmentId, uri);
  return uri;
}

export async function deleteAttachmentFile(attachmentId: string): Promise<void> {
  const uri = objectUrlsById.get(attachmentId);
  if (uri) URL.revokeObjectURL(uri);
  objectUrlsById.delete(attachmentId);
  await del(getStorageKey(attachmentId));
}
