import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useIsWideLayout } from "@/hooks/use-is-wide-layout";

import { InboxPane } from "./inbox-pane";

interface InboxSplitViewProps {
  selectedThreadId?: string;
  children: ReactNode;
}

/** In the wide layout, shows the Inbox list beside `children`. On a phone, only `children`. */
export function InboxSplitView({ selectedThreadId, children }: InboxSplitViewProps): ReactElement {
  const isWideLayout = useIsWideLayout();
  return (
    <View className="flex-1 flex-row bg-background">
      {isWideLayout && (
        <View className="w-[360px] border-r border-border">
          <InboxPane selectedThreadId={selectedThreadId} />
        </View>
      )}
      <View className="flex-1">{children}</View>
    </View>
  );
}
