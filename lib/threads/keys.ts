import { getAddressKey } from "./thread-address";
import type { ThreadAddress, ThreadListParams } from "./types";

export const threadKeys = {
  all: ["threads"] as const,
  lists: ["threads", "list"] as const,
  list: (params: ThreadListParams) => ["threads", "list", params] as const,
  details: ["threads", "detail"] as const,
  detail: (threadId: string) => ["threads", "detail", threadId] as const,
  byAddress: (address: ThreadAddress) => ["threads", "by-address", getAddressKey(address)] as const,
  blocks: ["threads", "blocks"] as const,
  unreadCounts: ["threads", "unread-counts"] as const,
  timelines: (threadId: string) => ["timeline", threadId] as const,
  timeline: (threadId: string, anchorItemId: string | null) =>
    ["timeline", threadId, anchorItemId] as const,
};
