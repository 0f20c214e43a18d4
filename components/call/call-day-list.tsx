import { FlashList, type ListRenderItem } from "@shopify/flash-list";
import { useCallback, useMemo, type ComponentType, type ReactElement } from "react";
import { RefreshControl, View } from "react-native";

import { QueryState } from "@/components/ui/query-state";
import { SectionLabel } from "@/components/ui/section-label";
import { SkeletonRows } from "@/components/ui/skeleton";
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh";
import { useThemeColors } from "@/hooks/use-theme-colors";
import { type DayRow, groupCallsByDay } from "@/lib/calls/day-rows";
import type { CallListParams } from "@/lib/calls/keys";
import { useCalls } from "@/lib/calls/queries";
import type { Call } from "@/lib/calls/types";
import { formatDayHeading } from "@/lib/format/date";
import { useOpenThread } from "@/lib/threads/use-open-thread";

/** A new call must appear at the top, not push the list down to keep the first row in place. */
const MAINTAIN_POSITION = { disabled: true };

export type CallRowProps = { call: Call; onOpen: (threadId: string, itemId: string) => void };

type CallDayListProps = {
  params: CallListParams;
  Row: ComponentType<CallRowProps>;
  empty: ReactElement;
};

/** A paged list of calls under day headings. */
export function CallDayList({ params, Row, empty }: CallDayListProps): ReactElement {
  const colors = useThemeColors();
  const openThread = useOpenThread();
  const query = useCalls(params);
  const rows = useMemo(() => groupCallsByDay(query.data ?? []), [query.data]);
  const { isRefreshing, onRefresh } = usePullToRefresh(query.refetch);

  const renderRow = useCallback<ListRenderItem<DayRow>>(
    ({ item }) =>
      item.type === "day" ? (
        <SectionLabel label={formatDayHeading(item.startedAt)} className="px-5 pt-3" />
      ) : (
        <Row call={item.call} onOpen={openThread} />
      ),
    [Row, openThread],
  );

  return (
    <View className="flex-1 border-t border-border bg-surface">
      <QueryState query={query} isEmpty={(calls) => calls.length === 0} empty={empty}>
        {() => (
          <FlashList
            data={rows}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.type}
            renderItem={renderRow}
            maintainVisibleContentPosition={MAINTAIN_POSITION}
            ListFooterComponent={query.isFetchingNextPage ? <SkeletonRows rowCount={1} /> : null}
            onEndReached={() => {
              if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
            }}
            onEndReachedThreshold={1}
            refreshControl={
              <RefreshControl
                refreshing={isRefreshing}
                onRefresh={onRefresh}
                tintColor={colors.muted}
              />
            }
          />
        )}
      </QueryState>
    </View>
  );
}
