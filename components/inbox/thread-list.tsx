import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { type ReactElement, useCallback } from "react";
import { RefreshControl } from "react-native";

import { SkeletonRows } from "@/components/ui/skeleton";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { useThemeColors } from "@/hooks/use-theme-colors";
import { loadPage } from "@/lib/query";
import type { useThreads } from "@/lib/threads/queries";
import type { Thread } from "@/lib/threads/types";
import { useOpenThread } from "@/lib/threads/use-open-thread";

import { ThreadRow } from "./thread-row";

/** New activity must appear at the top, not push the list down to keep the first row in place. */
const MAINTAIN_POSITION = { disabled: true };

interface ThreadListProps {
  query: ReturnType<typeof useThreads>;
  selectedThreadId?: string;
  header: ReactElement;
}

export function ThreadList({ query, selectedThreadId, header }: ThreadListProps): ReactElement {
  const colors = useThemeColors();
  const openThread = useOpenThread();
  const { isRefreshing, onRefresh } = usePullToRefresh(query.refetch);

  const renderRow = useCallback<ListRenderItem<Thread>>(
    ({ item }) => (
      <ThreadRow thread={item} isSelected={item.id === selectedThreadId} onOpen={openThread} />
    ),
    [openThread, selectedThreadId],
  );

  return (
    <FlashList
      data={query.data}
      keyExtractor={(thread) => thread.id}
      renderItem={renderRow}
      maintainVisibleContentPosition={MAINTAIN_POSITION}
      ListHeaderComponent={header}
      ListFooterComponent={query.isFetchingNextPage ? <SkeletonRows rowCount={1} /> : null}
      onEndReached={() => void loadPage(query, "next")}
      onEndReachedThreshold={1}
      refreshControl={
        <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} tintColor={colors.muted} />
      }
    />
  );
}
