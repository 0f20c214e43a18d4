import { getServerUrl, setServerReachable } from "@/lib/api";

import { openSocket, type OpenSocket } from "./open-socket";
import type { ClientEvents, ServerEventName, ServerEvents } from "./types";

type EventListener = <Name extends ServerEventName>(
  name: Name,
  payload: ServerEvents[Name],
) => void;
type ConnectionListener = (isConnected: boolean) => void;

interface SharedSocket extends OpenSocket {
  token: string;
  referenceCount: number;
}

const eventListeners = new Set<EventListener>();
const connectionListeners = new Set<ConnectionListener>();
let sharedSocket: SharedSocket | null = null;

function reportConnection(isConnected: boolean): void {
  if (isConnected) setServerReachable(true);
  connectionListeners.forEach((listener) => listener(isConnected));
}

function openSharedSocket(token: string): SharedSocket {
  const { socket, close } = openSocket(getServerUrl(), token);
  socket.onAny((name, payload) => eventListeners.forEach((listener) => listener(name, payload)));
  socket.on("connect", () => reportConnection(true));
  socket.on("disconnect", () => reportConnection(false));
  socket.on("connect_error", () => {
    const isRefused = !socket.active;
    if (isRefused) reportConnection(false);
  });
  return { socket, close, token, referenceCount: 0 };
}

/**
 * Keeps the device's one socket open until the returned function is called. It is reference
 * counted, because a call can ring before any screen is mounted.
 */
export function retainSocket(token: string): () => void {
  if (sharedSocket?.token !== token) {
    sharedSocket?.close();
    sharedSocket = openSharedSocket(token);
  }
  const retained = sharedSocket;
  retained.referenceCount += 1;
  return () => {
    retained.referenceCount -= 1;
    if (retained.referenceCount === 0 && sharedSocket === retained) {
      retained.close();
      sharedSocket = null;
    }
  };
}

/** Reports every handshake (true), and every lost or refused connection (false). */
export function subscribeToConnection(listener: ConnectionListener): () => void {
  connectionListeners.add(listener);
  return () => void connectionListeners.delete(listener);
}

export function subscribeToAllServerEvents(listener: EventListener): () => void {
  eventListeners.add(listener);
  return () => void eventListeners.delete(listener);
}

/** For reactions other than cache updates, which belong in the event table. */
export function subscribeToServerEvent<Name extends ServerEventName>(
  name: Name,
  listener: (payload: ServerEvents[Name]) => void,
): () => void {
  return subscribeToAllServerEvents((eventName: ServerEventName, payload: unknown) => {
    if (eventName === name) listener(payload as ServerEvents[Name]);
  });
}

/** Sends an event if the socket is connected and returns whether it was. Nothing is buffered. */
export function emitClientEvent<Name extends keyof ClientEvents>(
  name: Name,
  payload: ClientEvents[Name],
): boolean {
  if (!sharedSocket?.socket.connected) return false;
  sharedSocket.socket.emit(name, payload);
  return true;
}
