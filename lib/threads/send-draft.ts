import { enqueueEntry } from "@/lib/outbox";
import { shrinkPictures } from "@/lib/pictures";

import { getDraft, updateDraft } from "./drafts";
import type { ThreadAddress } from "./types";

export interface Destination extends ThreadAddress {
  threadId: string | null;
}

/**
 * Moves a draft into the outbox. The draft changes only after the entry is stored, so a failure
 * loses nothing, and whatever the user added in the meantime stays.
 */
export async function sendDraft(draftKey: string, destination: Destination): Promise<void> {
  const { type, body, pictures } = getDraft(draftKey);
  const shrunkPictures = await shrinkPictures(pictures);
  await enqueueEntry({ ...destination, type, body: body.trim(), pictures: shrunkPictures });

  const laterDraft = getDraft(draftKey);
  updateDraft(draftKey, {
    body: laterDraft.body.startsWith(body) ? laterDraft.body.slice(body.length) : laterDraft.body,
    pictures: laterDraft.pictures.filter((picture) => !pictures.includes(picture)),
  });
}
