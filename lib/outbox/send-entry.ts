import { ApiError, apiClient, type Schemas } from "@/lib/api";
import { uploadMedia } from "@/lib/media";

import { loadAttachmentUri } from "./attachment-files";
import { updateEntry, useOutboxStore } from "./outbox-store";
import type { OutboxEntry } from "./types";

export type AcceptedItem = Schemas["Message"] | Schemas["Note"];

async function uploadAttachments(entry: OutboxEntry, signal: AbortSignal): Promise<string[]> {
  const { clientId } = entry;
  const attachments = [...entry.attachments];
  for (const [index, attachment] of entry.attachments.entries()) {
    if (attachment.mediaKey !== null) continue;
    const uri = await loadAttachmentUri(attachment.id);
    if (uri === null) {
      throw new ApiError("attachment_missing", `Attachment ${attachment.id} has no file`, 422);
    }
    const onProgress = (fileFraction: number): void => {
      const fraction = (index + fileFraction) / attachments.length;
      useOutboxStore.setState({ upload: { clientId, fraction } });
    };
    onProgress(0);
    const mediaKey = await uploadMedia(
      { uri, name: `picture-${index + 1}.jpg`, mimeType: "image/jpeg" },
      { onProgress, signal },
    );
    attachments[index] = { ...attachment, mediaKey };
    await updateEntry(clientId, { attachments: [...attachments] });
  }
  return attachments.flatMap(({ mediaKey }) => mediaKey ?? []);
}

/** Safe to repeat: the server answers a known `clientId` with the item that it already has. */
export async function sendEntry(entry: OutboxEntry, signal: AbortSignal): Promise<AcceptedItem> {
  const { clientId, threadId, numberId, counterpartE164s, body } = entry;
  async function postItem(path: string, fields?: object): Promise<AcceptedItem> {
    const requestBody = { clientId, body, ...fields };
    return (await apiClient.post<AcceptedItem>(path, requestBody, { signal })).data;
  }

  if (entry.type === "note") return postItem(`/threads/${threadId}/notes`);
  try {
    const mediaKeys = await uploadAttachments(entry, signal);
    return await (threadId === null
      ? postItem("/messages", { numberId, counterpartE164s, mediaKeys })
      : postItem(`/threads/${threadId}/messages`, { mediaKeys }));
  } finally {
    useOutboxStore.setState({ upload: null });
  }
}
