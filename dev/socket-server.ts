import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

import { Server } from "socket.io";

import type { ServerEventName, ServerEvents } from "@/lib/realtime";

export interface SocketServer {
  url: string;
  /** The tokens that the handshake accepts. */
  validTokens: Set<string>;
  receivedEvents: { name: string; payload: unknown }[];
  getClientCount(): number;
  emit<Name extends ServerEventName>(name: Name, payload: ServerEvents[Name]): void;
  /** Closes every transport, as a network fault does. */
  dropConnections(): void;
  /** Ends every session, as the real server does when it revokes a token. */
  disconnectClients(): void;
  close(): Promise<void>;
}

/** Starts an in-process fake of the server's Socket.IO endpoint on a free loopback port. */
export async function startSocketServer(tokens: string[]): Promise<SocketServer> {
  const httpServer = createServer();
  const server = new Server(httpServer, { transports: ["websocket"], serveClient: false });
  const validTokens = new Set(tokens);
  const receivedEvents: SocketServer["receivedEvents"] = [];

  server.use((socket, next) => {
    const isValid = validTokens.has(socket.handshake.auth.token);
    next(isValid ? undefined : new Error("auth.token is not valid"));
  });
  server.on("connection", (socket) => {
    socket.onAny((name: string, payload: unknown) => receivedEvents.push({ name, payload }));
  });

  await once(httpServer.listen(0, "127.0.0.1"), "listening");
  const { port } = httpServer.address() as AddressInfo;

  return {
    url: `http://127.0.0.1:${port}`,
    validTokens,
    receivedEvents,
    getClientCount: () => server.sockets.sockets.size,
    emit: (name, payload) => void server.emit(name, payload),
    dropConnections: () => server.sockets.sockets.forEach((socket) => socket.conn.close()),
    disconnectClients: () => server.disconnectSockets(),
    close: () => server.close(),
  };
}
