import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { FirstRunGuide } from "@/components/shell/first-run-guide";
import { Chip, ChipRow } from "@/components/ui/chip";
import { QueryState } from "@/components/ui/query-state";
import { useInboxFilterStore } from "@/lib/threads/inbox-filter-store";
import { useThreads, useUnreadCounts } from "@/lib/threads/queries";
import { THREAD_FILTERS } from "@/lib/threads/types";

import { EmptyFilterState, NoThreadsState } from "./inbox-empty-state";
import { ThreadList } from "./thread-list";
import { UnsentThreadRows, useUnsentThreadEntries } from "./unsent-thread-rows";

interface MessagesTabProps {
  numberId: string | null;
  selectedThreadId?: string;
}

function FilterChips({ numberId }: { numberId: string | null }): ReactElement {
  const { t } = useTranslation("inbox");
  const { filter: selectedFilter, setFilter } = useInboxFilterStore();
  const { total, byNumberId } = useUnreadCounts();
  const unreadCount = numberId === null ? total : byNumberId[numberId];
  return (
    <ChipRow className="px-5 pb-3 pt-0.5">
      {THREAD_FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={t(`filters.${filter}`)}
          count={filter === "unread" ? unreadCount : undefined}
          isSelected={filter === selectedFilter}
          onPress={() => setFilter(filter)}
        />
      ))}
    </ChipRow>
  );
}

export function MessagesTab({ numberId, selectedThreadId }: MessagesTabProps): ReactElement {
  const filter = useInboxFilterStore((state) => state.filter);
  const query = useThreads({ filter, numberId });
  const unsentEntries = useUnsentThreadEntries(query.data);
  const isEmpty = query.data?.length === 0 && !query.hasNextPage && unsentEntries.length === 0;

  // No open thread means either a new workspace or one in which everything is done.
  const hasNoOpenThreads = isEmpty && filter === "open";
  const doneQuery = useThreads({ filter: "done", numberId }, hasNoOpenThreads);
  if (hasNoOpenThreads && doneQuery.data?.length === 0) {
    return (
      <ScrollView contentContainerClassName="grow">
        <FirstRunGuide className="mx-5" />
        <NoThreadsState />
      </ScrollView>
    );
  }

  return (
    <>
      <FilterChips numberId={numberId} />
      <View className="flex-1 border-t border-border bg-surface">
        <QueryState
          query={hasNoOpenThreads && doneQuery.isPending ? doneQuery : query}
          isScrollable
          isEmpty={() => isEmpty}
          empty={<EmptyFilterState filter={filter} />}
        >
          {() => (
            <ThreadList
              key={`${filter}:${numberId}`}
              params={{ filter, numberId }}
              query={query}
              selectedThreadId={selectedThreadId}
              header={
                <>
                  <FirstRunGuide className="mx-5 my-3" />
                  <UnsentThreadRows entries={unsentEntries} />
                </>
              }
            />
          )}
        </QueryState>
      </View>
    </>
  );
}
