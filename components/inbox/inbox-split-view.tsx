import { usePathname } from "expo-router";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useIsWideLayout } from "@/hooks/use-is-wide-layout";

import { InboxPane } from "./inbox-pane";

/** The Inbox, and the routes that its three lists open. */
const INBOX_PATH = /^\/($|(threads|calls|voicemails)\/)/;
const THREAD_PATH = /^\/threads\/([^/]+)$/;

function InboxColumn(): ReactElement | null {
  const pathname = usePathname();
  if (!INBOX_PATH.test(pathname)) return null;
  return (
    <View className="w-[360px] border-r border-border">
      <InboxPane selectedThreadId={THREAD_PATH.exec(pathname)?.[1]} />
    </View>
  );
}

/**
 * In the wide layout, shows the Inbox list beside the navigator in `children`. The list is outside
 * that navigator, so it keeps its scroll position while each thread gets a history entry.
 */
export function InboxSplitView({ children }: { children: ReactNode }): ReactElement {
  const isWideLayout = useIsWideLayout();
  return (
    <View className="flex-1 flex-row bg-background">
      {isWideLayout && <InboxColumn />}
      <View className="flex-1">{children}</View>
    </View>
  );
}
