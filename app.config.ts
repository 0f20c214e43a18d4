import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const config: ExpoConfig = {
  name: "Ringfolk",
  slug: "ringfolk",
  scheme: "ringfolk",
  version,
  userInterfaceStyle: "automatic",
  ios: { bundleIdentifier: "com.ringfolk.app", supportsTablet: true },
  android: { package: "com.ringfolk.app" },
  web: { bundler: "metro", output: "single" },
  plugins: ["expo-router", "expo-localization", "expo-notifications", "expo-splash-screen"],
  experiments: { typedRoutes: true },
};

export default config;
