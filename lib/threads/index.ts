export { clearDrafts } from "./drafts";
export { useInboxFilterStore } from "./inbox-filter-store";
export { threadKeys } from "./keys";
export { useUnreadCounts } from "./queries";
export type { Thread } from "./types";
export { useOpenThread } from "./use-open-thread";
