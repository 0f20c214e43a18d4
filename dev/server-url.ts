import Constants from "expo-constants";
import { Platform } from "react-native";

/** The development server runs on the same host as Metro, which a phone has already reached. */
export function getDevServerUrl(): string {
  if (process.env.EXPO_PUBLIC_SERVER_URL) return process.env.EXPO_PUBLIC_SERVER_URL;
  const metroHost = Platform.OS === "web" ? location.host : Constants.expoConfig?.hostUri;
  const { hostname } = new URL(`http://${metroHost ?? "localhost"}`);
  return `http://${hostname}:${Constants.expoConfig?.extra?.serverPort}`;
}
