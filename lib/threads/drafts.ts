import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

import type { PickedPicture } from "@/lib/pictures";

export type DraftType = "message" | "note";

export interface Draft {
  type: DraftType;
  body: string;
  pictures: PickedPicture[];
}

interface DraftState {
  /** Drafts by thread id, or by `getNewThreadDraftKey`. */
  drafts: Record<string, Draft>;
}

const EMPTY_DRAFT: Draft = { type: "message", body: "", pictures: [] };

/** The pictures are the picker's temporary files, which do not outlive the process. */
function omitPictures({ drafts }: DraftState): DraftState {
  const entries = Object.entries(drafts)
    .filter(([, draft]) => draft.body !== "")
    .map(([key, draft]) => [key, { ...draft, pictures: [] }]);
  return { drafts: Object.fromEntries(entries) };
}

const useDraftStore = create<DraftState>()(
  persist(() => ({ drafts: {} }), {
    name: "drafts",
    storage: createJSONStorage(() => AsyncStorage),
    partialize: omitPictures,
    // The stored drafts replace, rather than join, those of the previous user.
    merge: (storedState) => (storedState as DraftState | undefined) ?? { drafts: {} },
    skipHydration: true,
  }),
);

export async function loadDrafts(userId: string): Promise<void> {
  useDraftStore.persist.setOptions({ name: `drafts:${userId}` });
  await useDraftStore.persist.rehydrate();
}

export function clearDrafts(): void {
  useDraftStore.setState({ drafts: {} });
  useDraftStore.persist.clearStorage();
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

/** Moves a draft unless that would overwrite another. */
export function moveDraft(sourceKey: string, targetKey: string): void {
  const target = getDraft(targetKey);
  if (target.body !== "" || target.pictures.length > 0) return;
  updateDraft(targetKey, getDraft(sourceKey));
  updateDraft(sourceKey, EMPTY_DRAFT);
}

/** The draft key of the new conversation screen when it opens with these recipients. */
export function getNewThreadDraftKey(counterpartE164s: string[]): string {
  return `new:${[...counterpartE164s].sort().join(",")}`;
}
