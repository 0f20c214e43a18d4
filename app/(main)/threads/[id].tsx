import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { ThreadScreen } from "@/components/thread/thread-screen";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";
import { useIsFocused } from "@/lib/navigation";

export default function ThreadRoute(): ReactElement | null {
  const { id, itemId } = useLocalSearchParams<{ id: string; itemId?: string }>();
  const isFocused = useIsFocused();
  const isWideLayout = useIsWideLayout();
  // The wide layout's history grows by one route per thread, so only the focused one is mounted.
  if (isWideLayout && !isFocused) return null;
  return <ThreadScreen key={id} threadId={id} itemId={itemId} />;
}
