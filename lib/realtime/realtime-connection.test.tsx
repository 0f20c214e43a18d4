/**
 * The presets' environment resolves `ws` to a browser stub, and Socket.IO needs the real module.
 *
 * @jest-environment node
 */
import { type QueryClient, QueryClientProvider, useQuery } from "@tanstack/react-query";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import type { ReactElement } from "react";
import { Text } from "react-native";

import { type SocketServer, startSocketServer } from "@/dev/socket-server";
import { configureApi, setServerReachable } from "@/lib/api";
import { createQueryClient, getIsOnline } from "@/lib/query";
import { getThreadOptions } from "@/lib/threads/queries";
import { apiMock, buildErrorBody } from "@/test/api-mock";
import { ALEX } from "@/test/factories/accounts";
import { buildThread, THREAD_ID } from "@/test/factories/threads";

import { RealtimeConnection } from "./realtime-connection";
import { emitClientEvent, retainSocket, subscribeToConnection } from "./socket";

const TOKEN = "token-1";
const onUnauthorized = jest.fn();
let server: SocketServer;
let queryClient: QueryClient;

function ThreadState(): ReactElement {
  return <Text>{useQuery(getThreadOptions(THREAD_ID)).data?.state}</Text>;
}

async function renderConnected(): Promise<void> {
  const onConnectionChange = jest.fn();
  const unsubscribe = subscribeToConnection(onConnectionChange);
  render(
    <QueryClientProvider client={queryClient}>
      <RealtimeConnection userId={ALEX.id} token={TOKEN} />
      <ThreadState />
    </QueryClientProvider>,
  );
  await waitFor(() => expect(onConnectionChange).toHaveBeenCalledWith(true));
  await screen.findByText("open");
  unsubscribe();
}

beforeEach(async () => {
  server = await startSocketServer([TOKEN]);
  queryClient = createQueryClient();
  configureApi({ serverUrl: server.url, token: TOKEN, onUnauthorized });
  apiMock.onGet(`/threads/${THREAD_ID}`).reply(200, buildThread());
});

afterEach(async () => {
  queryClient.clear();
  await server.close();
});

it("applies an event to the cache", async () => {
  await renderConnected();
  server.emit("thread:updated", buildThread({ state: "done", version: 2 }));
  expect(await screen.findByText("done")).toBeOnTheScreen();
});

it("reconnects after a network fault and refetches what it missed", async () => {
  await renderConnected();
  apiMock
    .onGet(`/threads/${THREAD_ID}`)
    .reply(() =>
      server.getClientCount() === 0 ? [200, buildThread()] : [200, buildThread({ state: "done" })],
    );
  server.dropConnections();
  expect(await screen.findByText("done")).toBeOnTheScreen();
});

it("reconnects after the server closes a session whose token is still valid", async () => {
  await renderConnected();
  server.disconnectClients();
  await waitFor(() => expect(server.getClientCount()).toBe(1));
});

it("learns from a request that the server revoked its token", async () => {
  await renderConnected();
  apiMock.onGet(`/threads/${THREAD_ID}`).reply(401, buildErrorBody("unauthenticated"));
  server.validTokens.clear();
  server.disconnectClients();
  await waitFor(() => expect(onUnauthorized).toHaveBeenCalled());
});

it("finds the server again after one failed request, with the socket still open", async () => {
  await renderConnected();
  act(() => setServerReachable(false));
  await waitFor(() => expect(getIsOnline()).toBe(true), { timeout: 30_000 });
});

it("sends a client event", async () => {
  await renderConnected();
  emitClientEvent("presence:set", { status: "away" });
  await waitFor(() =>
    expect(server.receivedEvents).toEqual([{ name: "presence:set", payload: { status: "away" } }]),
  );
});

it("keeps the socket open until its last holder releases it", async () => {
  await renderConnected();
  const releaseSocket = retainSocket(TOKEN);
  screen.update(<Text>Signed out</Text>);
  expect(emitClientEvent("typing:set", { threadId: THREAD_ID })).toBe(true);

  act(releaseSocket);
  await waitFor(() => expect(server.getClientCount()).toBe(0));
});
