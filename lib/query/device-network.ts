import NetInfo from "@react-native-community/netinfo";

/** Reports whether the device has a network, at once and on every change. */
export function subscribeToDeviceNetwork(listener: (isConnected: boolean) => void): () => void {
  // NetInfo's own reachability check polls a third-party host. API requests already measure it.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
