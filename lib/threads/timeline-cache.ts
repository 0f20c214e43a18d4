import type { InfiniteData, QueryClient } from "@tanstack/react-query";

import {
  findListItem,
  orderNewestFirst,
  type PagedList,
  removeListItem,
  updateQueries,
  upsertListItem,
} from "@/lib/query";

import { threadKeys } from "./keys";
import type { TimelineItem, TimelinePage } from "./types";

type Timeline = InfiniteData<TimelinePage, unknown>;

const compareItems = orderNewestFirst<TimelineItem>((item) => item.createdAt);

function getVersion(item: TimelineItem): number {
  return "version" in item ? item.version : 0;
}

/** Whether unloaded items may lie between `item` and a timeline that was opened at an old item. */
function isBeyondNewestPage(timeline: Timeline, item: TimelineItem): boolean {
  const newestPage = timeline.pages[0];
  if (!newestPage?.previous) return false;
  return newestPage.results.every((loadedItem) => compareItems(item, loadedItem) < 0);
}

/** Applies a response or an event. They arrive in any order, so the higher version is kept. */
export function upsertTimelineItem(
  queryClient: QueryClient,
  threadId: string,
  item: TimelineItem,
): void {
  updateQueries<PagedList<TimelineItem>>(queryClient, threadKeys.timelines(threadId), (list) => {
    const current = findListItem(list, item.id);
    if (current && getVersion(current) > getVersion(item)) return list;
    if (isBeyondNewestPage(list as Timeline, item)) return list;
    return upsertListItem(list, item, compareItems);
  });
}

export function removeTimelineItem(
  queryClient: QueryClient,
  threadId: string,
  itemId: string,
): void {
  updateQueries<PagedList<TimelineItem>>(queryClient, threadKeys.timelines(threadId), (list) =>
    removeListItem(list, itemId),
  );
}
