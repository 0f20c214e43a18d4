import {
  MAX_ATTACHMENT_COUNT,
  MAX_MESSAGE_CHARACTERS,
  MAX_NOTE_CHARACTERS,
} from "@/constants/message-limits";

import type { Draft } from "./drafts";

export type DraftProblem = "tooManyAttachments" | "tooLong" | "noteWithPictures";

export const MAX_CHARACTERS = { message: MAX_MESSAGE_CHARACTERS, note: MAX_NOTE_CHARACTERS };

/** Counts code points, as the server does. */
export function countCharacters(body: string): number {
  return [...body.trim()].length;
}

export function isDraftEmpty({ body, pictures }: Draft): boolean {
  return body.trim() === "" && pictures.length === 0;
}

/** The reason why `draft` cannot be sent, or null. */
export function findDraftProblem({ type, body, pictures }: Draft): DraftProblem | null {
  if (type === "note" && pictures.length > 0) return "noteWithPictures";
  if (pictures.length > MAX_ATTACHMENT_COUNT) return "tooManyAttachments";
  if (countCharacters(body) > MAX_CHARACTERS[type]) return "tooLong";
  return null;
}
