import { create } from "zustand";

/** Whether the latest request or socket handshake reached the server. */
export const useReachabilityStore = create(() => ({ isServerReachable: true }));

export function setServerReachable(isServerReachable: boolean): void {
  if (useReachabilityStore.getState().isServerReachable !== isServerReachable) {
    useReachabilityStore.setState({ isServerReachable });
  }
}
