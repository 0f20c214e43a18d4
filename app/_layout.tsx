import { type ErrorBoundaryProps, Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { PageMessage } from "@/components/shell/page-message";
import { UiProviders } from "@/components/shell/ui-providers";
import { useSessionStore } from "@/lib/auth";
import { useStorePendingLink } from "@/lib/auth/pending-link";
import { QueryProvider } from "@/lib/query";

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation("shell", { keyPrefix: "crash" });
  useEffect(() => SplashScreen.hide(), []);
  return (
    <UiProviders>
      <PageMessage
        icon="warning"
        tone="warning"
        title={t("title")}
        message={t("message")}
        action={{ label: t("action"), onPress: retry }}
      />
    </UiProviders>
  );
}

export default function RootLayout(): ReactNode {
  const status = useSessionStore((session) => session.status);
  const hasWorkspace = useSessionStore((session) => Boolean(session.user?.workspace));
  useStorePendingLink();

  useEffect(() => {
    if (status !== "restoring") SplashScreen.hide();
  }, [status]);

  if (status === "restoring") return null;
  return (
    <UiProviders>
      <StatusBar style="auto" />
      <QueryProvider userId={null}>
        <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
          <Stack.Protected guard={hasWorkspace}>
            <Stack.Screen name="(main)" />
          </Stack.Protected>
          <Stack.Protected guard={status === "signedIn" && !hasWorkspace}>
            <Stack.Screen name="welcome" />
          </Stack.Protected>
          <Stack.Protected guard={status === "signedOut"}>
            <Stack.Screen name="sign-in" />
          </Stack.Protected>
        </Stack>
      </QueryProvider>
    </UiProviders>
  );
}
