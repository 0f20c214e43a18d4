/** Reports whether the browser has a network, at once and on every change. */
export function subscribeToDeviceNetwork(listener: (isConnected: boolean) => void): () => void {
  const reportState = (): void => listener(navigator.onLine);
  reportState();
  window.addEventListener("online", reportState);
  window.addEventListener("offline", reportState);
  return () => {
    window.removeEventListener("online", reportState);
    window.removeEventListener("offline", reportState);
  };
}
