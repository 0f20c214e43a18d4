import "@expo/metro-runtime";
import "@/global.css";
import "@/lib/i18n";

import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";

import { AppRoutes } from "@/components/shell/app-routes";
import { startSession } from "@/lib/auth";
import { startCalls } from "@/lib/calls/start-calls";
import { type Services, ServicesContext } from "@/lib/services";

/** Starts the app. Work outside the root component also runs in a launch without a screen. */
export function registerApp(services: Services): void {
  void SplashScreen.preventAutoHideAsync();
  startSession(services);
  startCalls(services);

  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <AppRoutes />
      </ServicesContext>
    );
  });
}
