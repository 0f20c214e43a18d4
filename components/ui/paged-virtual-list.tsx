import type { FlashListProps } from "@shopify/flash-list";
import { type QueryKey, type UseInfiniteQueryResult, useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { RefreshControl } from "react-native";

import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { useThemeColors } from "@/hooks/use-theme-colors";
import { dropLaterPages, loadPage } from "@/lib/query";

import { SkeletonRows } from "./skeleton";
import { VirtualList } from "./virtual-list";

/** A new item must appear at the top, not push the list down to keep the first row in place. */
const MAINTAIN_POSITION = { disabled: true };

type PagedVirtualListProps<Item> = FlashListProps<Item> & {
  query: UseInfiniteQueryResult<unknown>;
  queryKey: QueryKey;
};

/** Loads pages of `query` toward the end, and drops the later ones on a return to the top. */
export function PagedVirtualList<Item>({
  query,
  queryKey,
  ...listProps
}: PagedVirtualListProps<Item>): ReactElement {
  const colors = useThemeColors();
  const queryClient = useQueryClient();
  const { isRefreshing, onRefresh } = usePullToRefresh(query.refetch);

  return (
    <VirtualList
      maintainVisibleContentPosition={MAINTAIN_POSITION}
      ListFooterComponent={query.isFetchingNextPage ? <SkeletonRows rowCount={1} /> : null}
      onStartReached={() => dropLaterPages(queryClient, queryKey)}
      onEndReached={() => void loadPage(query, "next")}
      onEndReachedThreshold={1}
      refreshControl={
        <RefreshControl refreshing={isRefreshing} onRefresh={onRefresh} tintColor={colors.muted} />
      }
      {...listProps}
    />
  );
}
