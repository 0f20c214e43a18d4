import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { CallBannerFrame } from "@/components/call/call-banner";
import { CallOverlay } from "@/components/call/call-overlay";
import { InboxSplitView } from "@/components/inbox/inbox-split-view";
import { NotificationSession } from "@/components/notifications/notification-session";
import { Sidebar } from "@/components/shell/sidebar";
import { MessagingSession } from "@/components/thread/messaging-session";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";
import { useRecordInitialHistoryEntry } from "@/hooks/use-record-initial-history-entry";
import { useSessionStore } from "@/lib/auth";
import { useOpenPendingLink } from "@/lib/auth/pending-link";
import { useCurrentUserRefresh } from "@/lib/auth/queries";
import { QueryProvider } from "@/lib/query";
import { RealtimeConnection } from "@/lib/realtime/realtime-connection";

function MainContent(): ReactNode {
  const isWideLayout = useIsWideLayout();
  useCurrentUserRefresh();
  useRecordInitialHistoryEntry();
  useOpenPendingLink();
  return (
    <View className="flex-1 flex-row bg-background">
      {isWideLayout && <Sidebar />}
      <View role="main" className="flex-1">
        <CallBannerFrame>
          <InboxSplitView>
            <Stack
              screenOptions={{ headerShown: false, animation: isWideLayout ? "none" : "default" }}
            />
          </InboxSplitView>
        </CallBannerFrame>
      </View>
    </View>
  );
}

export default function MainLayout(): ReactNode {
  const token = useSessionStore((session) => session.token);
  const userId = useSessionStore((session) => session.user?.workspace && session.user.id);

  // The navigator removes a protected route only after the session has ended.
  if (!token || !userId) return null;
  return (
    <QueryProvider userId={userId}>
      <RealtimeConnection userId={userId} token={token} />
      <MessagingSession userId={userId} />
      <MainContent />
      <CallOverlay />
      <NotificationSession />
    </QueryProvider>
  );
}
