import { type ReactElement, useEffect, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { QueryState } from "@/components/ui/query-state";
import { Skeleton, SkeletonGroup } from "@/components/ui/skeleton";
import { useOutboxEntries } from "@/lib/outbox";
import { loadPage } from "@/lib/query";
import { useThreadItems } from "@/lib/threads/queries";
import { isEntryOfThread } from "@/lib/threads/thread-address";
import { buildTimelineRows } from "@/lib/threads/timeline-rows";
import type { Thread } from "@/lib/threads/types";

import { TimelineList } from "./timeline-list";

interface TimelineProps {
  thread: Thread;
  anchorItemId?: string | null;
  /** Asks the parent to clear `anchorItemId`. */
  onJumpToLatest?: () => void;
}

export function TimelineSkeleton(): ReactElement {
  return (
    <SkeletonGroup className="flex-1 justify-end gap-4 overflow-hidden p-4">
      <Skeleton className="h-14 w-3/5 rounded-bubble" />
      <Skeleton className="h-10 w-1/2 self-end rounded-bubble" />
      <Skeleton className="h-10 w-2/5 rounded-bubble" />
      <Skeleton className="h-16 w-2/3 self-end rounded-bubble" />
    </SkeletonGroup>
  );
}

/** A thread's items, followed by what this device has not sent to it yet. */
export function Timeline({
  thread,
  anchorItemId = null,
  onJumpToLatest = () => {},
}: TimelineProps): ReactElement {
  const { t } = useTranslation("thread");
  const query = useThreadItems(thread.id, anchorItemId);
  const entries = useOutboxEntries((entry) => isEntryOfThread(entry, thread));
  const { data: items, hasPreviousPage: hasNewerItems } = query;
  const rows = useMemo(
    () => buildTimelineRows(items ?? [], hasNewerItems ? [] : entries),
    [entries, hasNewerItems, items],
  );

  // The anchor was deleted, or the device is offline. The newest items may still be available.
  const isAnchorUnavailable = anchorItemId !== null && query.isLoadingError;
  useEffect(() => {
    if (isAnchorUnavailable) onJumpToLatest();
  }, [isAnchorUnavailable, onJumpToLatest]);

  const loadOlderItems = (): void => void loadPage(query, "next");
  const loadNewerItems = (): void => void loadPage(query, "previous");

  // Queued texts are shown even when the history cannot be loaded.
  const hasRows = items !== undefined || (query.isError && rows.length > 0);
  const isHistoryMissing = query.isFetchNextPageError || (hasRows && items === undefined);

  return (
    <View className="flex-1">
      {isHistoryMissing && (
        <Button
          variant="text"
          size="small"
          label={t("timeline.loadFailed")}
          onPress={items ? loadOlderItems : () => void query.refetch()}
        />
      )}
      <QueryState
        query={{ ...query, data: hasRows ? rows : undefined }}
        skeleton={<TimelineSkeleton />}
        isScrollable
        isEmpty={() => rows.length === 0}
        empty={
          <EmptyState icon="conversations" title={t("empty.title")} message={t("empty.message")} />
        }
      >
        {() => (
          <TimelineList
            key={anchorItemId}
            rows={rows}
            counterparts={thread.counterparts}
            anchorItemId={anchorItemId}
            onLoadOlder={loadOlderItems}
            newerItems={
              hasNewerItems ? { onLoad: loadNewerItems, onJump: onJumpToLatest } : undefined
            }
          />
        )}
      </QueryState>
    </View>
  );
}
