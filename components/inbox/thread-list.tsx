import type { ListRenderItem } from "@shopify/flash-list";
import { type ReactElement, useCallback } from "react";

import { PagedVirtualList } from "@/components/ui/paged-virtual-list";
import { threadKeys } from "@/lib/threads/keys";
import type { useThreads } from "@/lib/threads/queries";
import type { Thread, ThreadListParams } from "@/lib/threads/types";
import { useOpenThread } from "@/lib/threads/use-open-thread";

import { ThreadRow } from "./thread-row";

interface ThreadListProps {
  params: ThreadListParams;
  query: ReturnType<typeof useThreads>;
  selectedThreadId?: string;
  header: ReactElement;
}

export function ThreadList({
  params,
  query,
  selectedThreadId,
  header,
}: ThreadListProps): ReactElement {
  const openThread = useOpenThread();

  const renderRow = useCallback<ListRenderItem<Thread>>(
    ({ item }) => (
      <ThreadRow thread={item} isSelected={item.id === selectedThreadId} onOpen={openThread} />
    ),
    [openThread, selectedThreadId],
  );

  return (
    <PagedVirtualList
      query={query}
      queryKey={threadKeys.list(params)}
      data={query.data}
      keyExtractor={(thread) => thread.id}
      renderItem={renderRow}
      ListHeaderComponent={header}
    />
  );
}
