import { openSettings } from "expo-linking";
import { Platform } from "react-native";

/** A web page cannot open the browser's site settings, so it explains where they are instead. */
export const CAN_OPEN_APP_SETTINGS = Platform.OS !== "web";

/** Opens this app's page in the system settings, where a denied permission can be granted. */
export function openAppSettings(): void {
  if (CAN_OPEN_APP_SETTINGS) void openSettings();
}
