import { Platform } from "react-native";

/** The server's origin in a release. The web app defaults to the origin that serves it. */
export function getReleaseServerUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (configuredUrl) return configuredUrl.replace(/\/+$/, "");
  if (Platform.OS === "web") return location.origin;
  throw new Error("EXPO_PUBLIC_SERVER_URL must be set when the iOS or Android bundle is built.");
}
