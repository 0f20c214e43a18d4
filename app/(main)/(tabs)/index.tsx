import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { InboxScreen } from "@/components/inbox/inbox-screen";

export default function InboxRoute(): ReactElement {
  const { threadId, itemId } = useLocalSearchParams<{ threadId?: string; itemId?: string }>();
  return <InboxScreen threadId={threadId} itemId={itemId} />;
}
