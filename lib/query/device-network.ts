import NetInfo from "@react-native-community/netinfo";

/** Reports whether the device has a network, at once and on every change. */
export function subscribeToDeviceNetwork(listener: (isConnected: boolean) => void): () => void {
  // NetInfo's own reachability check polls a third-party host. Our requests tell us more.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
