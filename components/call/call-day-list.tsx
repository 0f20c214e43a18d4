import type { ListRenderItem } from "@shopify/flash-list";
import { useCallback, useMemo, type ComponentType, type ReactElement } from "react";
import { View } from "react-native";

import { PagedVirtualList } from "@/components/ui/paged-virtual-list";
import { QueryState } from "@/components/ui/query-state";
import { SectionLabel } from "@/components/ui/section-label";
import { type DayRow, groupCallsByDay } from "@/lib/calls/day-rows";
import { callKeys, type CallListParams } from "@/lib/calls/keys";
import { useCalls } from "@/lib/calls/queries";
import type { Call } from "@/lib/calls/types";
import { formatDayHeading } from "@/lib/format/date";
import { useOpenThread } from "@/lib/threads/use-open-thread";

export type CallRowProps = { call: Call; onOpen: (threadId: string, itemId: string) => void };

type CallDayListProps = {
  params: CallListParams;
  Row: ComponentType<CallRowProps>;
  empty: ReactElement;
};

/** A paged list of calls under day headings. */
export function CallDayList({ params, Row, empty }: CallDayListProps): ReactElement {
  const openThread = useOpenThread();
  const query = useCalls(params);
  const rows = useMemo(() => groupCallsByDay(query.data ?? []), [query.data]);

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
      <QueryState query={query} isScrollable isEmpty={(calls) => calls.length === 0} empty={empty}>
        {() => (
          <PagedVirtualList
            query={query}
            queryKey={callKeys.list(params)}
            data={rows}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.type}
            renderItem={renderRow}
          />
        )}
      </QueryState>
    </View>
  );
}
