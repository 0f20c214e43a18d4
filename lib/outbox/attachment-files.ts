import { Directory, File, Paths } from "expo-file-system";

/** Resolved on each use, because iOS moves the app's container on an update. */
function getAttachmentFile(attachmentId: string): File {
  return new File(Paths.document, "outbox", `${attachmentId}.jpg`);
}

/** Copies a temporary file to storage that the system does not purge. */
export async function saveAttachmentFile(attachmentId: string, sourceUri: string): Promise<void> {
  new Directory(Paths.document, "outbox").create({ idempotent: true });
  new File(sourceUri).copy(getAttachmentFile(attachmentId));
}

/** Returns null if the file no longer exists. */
export async function loadAttachmentUri(attachmentId: string): Promise<string | null> {
  const file = getAttachmentFile(attachmentId);
  return file.exists ? file.uri : null;
}

export async function deleteAttachmentFile(attachmentId: string): Promise<void> {
  const file = getAttachmentFile(attachmentId);
  if (file.exists) file.delete();
}
