import { router, useNavigationContainerRef } from "expo-router";
import { useEffect } from "react";
import { Platform } from "react-native";

/**
 * Keeps the screens mounted when the browser's Back button returns to the first history entry.
 *
 * expo-router records that entry without route keys, so restoring it remounts every screen. Any
 * state change records it again with keys, and an empty `setParams` is one that alters no route.
 * The caller must render the member routes' navigator.
 */
export function useRecordInitialHistoryEntry(): void {
  const navigationRef = useNavigationContainerRef();
  useEffect(() => {
    if (Platform.OS !== "web") return undefined;
    const recordEntry = (): void => router.setParams({});
    if (navigationRef.isReady()) recordEntry();
    return navigationRef.addListener("ready", recordEntry);
  }, [navigationRef]);
}
