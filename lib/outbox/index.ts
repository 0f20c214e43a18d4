export { deleteAttachmentFile, loadAttachmentUri, saveAttachmentFile } from "./attachment-files";
export { useAttachmentUri, useOutboxEntries, useUnsentCount, useUploadFraction } from "./hooks";
export { startOutboxSender } from "./outbox-sender";
export {
  clearOutbox,
  enqueueEntry,
  findEntry,
  loadOutbox,
  removeEntry,
  retryEntry,
  unloadOutbox,
} from "./outbox-store";
export type { AcceptedItem } from "./send-entry";
export type { OutboxEntry } from "./types";
