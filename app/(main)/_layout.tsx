import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { NotificationSession } from "@/components/notifications/notification-session";
import { Sidebar } from "@/components/shell/sidebar";
import { MessagingSession } from "@/components/thread/messaging-session";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";
import { useSessionStore } from "@/lib/auth";
import { useCurrentUserRefresh } from "@/lib/auth/queries";
import { QueryProvider } from "@/lib/query";
import { RealtimeConnection } from "@/lib/realtime/realtime-connection";

function MainContent(): ReactNode {
  const isWideLayout = useIsWideLayout();
  useCurrentUserRefresh();
  return (
    <View className="flex-1 flex-row bg-background">
      {isWideLayout && <Sidebar />}
      <View role="main" className="flex-1">
        <Stack screenOptions={{ headerShown: false }} />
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
      <NotificationSession />
    </QueryProvider>
  );
}
