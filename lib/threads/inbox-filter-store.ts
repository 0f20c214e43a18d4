import { create } from "zustand";

import type { ThreadFilter } from "./types";

export const INBOX_TABS = ["messages", "calls", "voicemail"] as const;
type InboxTab = (typeof INBOX_TABS)[number];

interface InboxFilterState {
  tab: InboxTab;
  filter: ThreadFilter;
  /** Null selects every visible number. */
  numberId: string | null;
  setTab: (tab: InboxTab) => void;
  setFilter: (filter: ThreadFilter) => void;
  setNumberId: (numberId: string | null) => void;
}

/** A store rather than screen state, because the sidebar and every Inbox pane share it. */
export const useInboxFilterStore = create<InboxFilterState>((set) => ({
  tab: "messages",
  filter: "open",
  numberId: null,
  setTab: (tab) => set({ tab }),
  setFilter: (filter) => set({ filter }),
  setNumberId: (numberId) => set({ numberId }),
}));
