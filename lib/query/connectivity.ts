import { focusManager, onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { useReachabilityStore } from "@/lib/api";

import { subscribeToDeviceNetwork } from "./device-network";

/** Connects TanStack Query's online and focus managers to the device. */
export function watchDeviceState(): void {
  onlineManager.setEventListener(subscribeToDeviceNetwork);
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener("change", (state) =>
      setFocused(state === "active"),
    );
    return () => subscription.remove();
  });
}

/** Whether the device has a network and the latest request reached the server. */
export function getIsOnline(): boolean {
  return onlineManager.isOnline() && useReachabilityStore.getState().isServerReachable;
}

export function subscribeToConnectivity(listener: () => void): () => void {
  const unsubscribeFromDevice = onlineManager.subscribe(listener);
  const unsubscribeFromServer = useReachabilityStore.subscribe(listener);
  return () => {
    unsubscribeFromDevice();
    unsubscribeFromServer();
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToConnectivity, getIsOnline);
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
