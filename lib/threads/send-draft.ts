import { enqueueEntry, loadAttachmentUri } from "@/lib/outbox";
import { type PickedPicture, PictureError, shrinkPictures } from "@/lib/pictures";

import {
  type DraftPicture,
  getDraft,
  removeDraftPictures,
  updateDraft,
  withDraftLock,
} from "./drafts";
import type { ThreadAddress } from "./types";

export interface Destination extends ThreadAddress {
  threadId: string | null;
}

async function loadPicture({ id }: DraftPicture): Promise<PickedPicture> {
  const uri = await loadAttachmentUri(id);
  if (uri === null)
    throw new PictureError("picture_unreadable", `Attachment file ${id} is missing`);
  return { id, uri };
}

/**
 * The draft changes only after the entry is stored, so a failure loses nothing, and whatever the
 * user added in the meantime stays.
 */
async function enqueueDraft(draftKey: string, destination: Destination): Promise<void> {
  const { type, body, pictures } = getDraft(draftKey);
  const shrunkPictures = await shrinkPictures(await Promise.all(pictures.map(loadPicture)));
  await enqueueEntry({ ...destination, type, body: body.trim(), pictures: shrunkPictures });

  const laterDraft = getDraft(draftKey);
  updateDraft(draftKey, {
    body: laterDraft.body.startsWith(body) ? laterDraft.body.slice(body.length) : laterDraft.body,
  });
  await removeDraftPictures(draftKey, pictures);
}

/** Moves a draft into the outbox. The lock prevents a copy of it from appearing in another thread. */
export function sendDraft(draftKey: string, destination: Destination): Promise<void> {
  return withDraftLock(draftKey, () => enqueueDraft(draftKey, destination));
}
