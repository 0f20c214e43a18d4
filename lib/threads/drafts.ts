import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import { deleteAttachmentFile, saveAttachmentFile } from "@/lib/outbox";
import type { PickedPicture } from "@/lib/pictures";

export type DraftType = "message" | "note";

/** `id` names the picture's attachment file. */
export interface DraftPicture {
  id: string;
}

export interface Draft {
  type: DraftType;
  body: string;
  pictures: DraftPicture[];
}

interface DraftState {
  /** Drafts by thread id, or by `getNewThreadDraftKey`. */
  drafts: Record<string, Draft>;
}

const EMPTY_DRAFT: Draft = { type: "message", body: "", pictures: [] };

const lockedKeys = new Set<string>();

function isDraftUnused({ body, pictures }: Draft): boolean {
  return body === "" && pictures.length === 0;
}

function omitUnusedDrafts({ drafts }: DraftState): DraftState {
  const entries = Object.entries(drafts).filter(([, draft]) => !isDraftUnused(draft));
  return { drafts: Object.fromEntries(entries) };
}

const useDraftStore = create<DraftState>()(
  persist(() => ({ drafts: {} }), {
    name: "drafts",
    storage: createJSONStorage(() => AsyncStorage),
    partialize: omitUnusedDrafts,
    // The stored drafts replace, rather than join, those of the previous user.
    merge: (storedState) => (storedState as DraftState | undefined) ?? { drafts: {} },
    skipHydration: true,
  }),
);

export async function loadDrafts(userId: string): Promise<void> {
  useDraftStore.persist.setOptions({ name: `drafts:${userId}` });
  await useDraftStore.persist.rehydrate();
}

async function deletePictureFiles(pictures: DraftPicture[]): Promise<void> {
  await Promise.all(pictures.map(({ id }) => deleteAttachmentFile(id)));
}

export async function clearDrafts(): Promise<void> {
  const { drafts } = useDraftStore.getState();
  useDraftStore.setState({ drafts: {} });
  useDraftStore.persist.clearStorage();
  await deletePictureFiles(Object.values(drafts).flatMap(({ pictures }) => pictures));
}

export function getDraft(key: string): Draft {
  return useDraftStore.getState().drafts[key] ?? EMPTY_DRAFT;
}

export function useDraft(key: string): Draft {
  return useDraftStore(({ drafts }) => drafts[key] ?? EMPTY_DRAFT);
}

export function updateDraft(key: string, changes: Partial<Draft>): void {
  const draft = { ...getDraft(key), ...changes };
  useDraftStore.setState(({ drafts }) => ({ drafts: { ...drafts, [key]: draft } }));
}

/** Copies the picker's temporary files, which do not outlive the process, and attaches the copies. */
export async function addDraftPictures(key: string, pictures: PickedPicture[]): Promise<void> {
  await Promise.all(pictures.map(({ id, uri }) => saveAttachmentFile(id, uri)));
  updateDraft(key, {
    pictures: [...getDraft(key).pictures, ...pictures.map(({ id }) => ({ id }))],
  });
}

export async function removeDraftPictures(key: string, pictures: DraftPicture[]): Promise<void> {
  updateDraft(key, {
    pictures: getDraft(key).pictures.filter((other) => !pictures.includes(other)),
  });
  await deletePictureFiles(pictures);
}

/** Keeps `moveDraft` from moving the draft until `operation` has settled. */
export async function withDraftLock(key: string, operation: () => Promise<void>): Promise<void> {
  lockedKeys.add(key);
  try {
    await operation();
  } finally {
    lockedKeys.delete(key);
  }
}

/** Moves a draft unless it is locked or would overwrite another. */
export function moveDraft(sourceKey: string, targetKey: string): void {
  if (lockedKeys.has(sourceKey) || !isDraftUnused(getDraft(targetKey))) return;
  updateDraft(targetKey, getDraft(sourceKey));
  updateDraft(sourceKey, EMPTY_DRAFT);
}

/** The draft key of the new thread screen when it opens with these recipients. */
export function getNewThreadDraftKey(counterpartE164s: string[]): string {
  return `new:${[...counterpartE164s].sort().join(",")}`;
}
