import { Stack } from "expo-router";
import * as SplashScreen from "expo-splash-screen";
import { type ReactNode, useEffect } from "react";

import { UiProviders } from "@/components/shell/ui-providers";

export default function RootLayout(): ReactNode {
  useEffect(() => SplashScreen.hide(), []);
  return (
    <UiProviders>
      <Stack screenOptions={{ headerShown: false }} />
    </UiProviders>
  );
}
