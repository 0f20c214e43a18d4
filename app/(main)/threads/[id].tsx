import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { InboxSplitView } from "@/components/inbox/inbox-split-view";
import { ThreadScreen } from "@/components/thread/thread-screen";

export default function ThreadRoute(): ReactElement {
  const { id, itemId } = useLocalSearchParams<{ id: string; itemId?: string }>();
  return (
    <InboxSplitView selectedThreadId={id}>
      <ThreadScreen key={id} threadId={id} itemId={itemId} />
    </InboxSplitView>
  );
}
