import { focusManager, onlineManager } from "@tanstack/react-query";
import { io, type Socket } from "socket.io-client";

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 15_000;

export interface OpenSocket {
  socket: Socket;
  close: () => void;
}

/** Opens a socket that reconnects with backoff until it is closed. */
export function openSocket(serverUrl: string, token: string): OpenSocket {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ["websocket"],
    forceNew: true,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let refusalCount = 0;

  // Socket.IO reconnects after a network fault, but not after the server has closed or refused
  // the connection, which it also does when its database is briefly unavailable.
  function retryIfRefused(): void {
    if (socket.active) return;
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** refusalCount, MAX_RECONNECT_DELAY_MS);
    refusalCount += 1;
    clearTimeout(retryTimer);
    retryTimer = setTimeout(() => socket.connect(), delayMs);
  }

  function skipBackoff(isAvailable: boolean): void {
    if (isAvailable && !socket.connected) socket.disconnect().connect();
  }

  socket.on("connect", () => {
    refusalCount = 0;
  });
  socket.on("disconnect", retryIfRefused);
  socket.on("connect_error", retryIfRefused);
  const unsubscribeFromNetwork = onlineManager.subscribe(skipBackoff);
  const unsubscribeFromFocus = focusManager.subscribe(skipBackoff);

  return {
    socket,
    close: () => {
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
      clearTimeout(retryTimer);
      socket.off().offAny().disconnect();
    },
  };
}
