import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Stack } from "expo-router";
import type { ReactNode } from "react";

import InboxRoute from "@/app/(main)/(tabs)/index";
import ThreadRoute from "@/app/(main)/threads/[id]";
import NewThreadRoute from "@/app/(main)/threads/new";
import { MessagingSession } from "@/components/thread/messaging-session";
import { dismissToast } from "@/components/ui/toast";
import type { CurrentUser } from "@/lib/auth";
import type { ServerEventName, ServerEvents } from "@/lib/realtime";
import { applyServerEvent } from "@/lib/realtime/event-table";
import type { Thread, TimelineItem } from "@/lib/threads/types";

import { apiMock } from "./api-mock";
import { buildCurrentUser } from "./factories/accounts";
import { buildTimelinePage } from "./factories/threads";
import { renderRoutes } from "./render";

interface RenderedMessaging {
  getUrl: () => string;
  /** Applies a Socket.IO event through the app's event table. */
  emitEvent: <Name extends ServerEventName>(
    name: Name,
    payload: ServerEvents[Name],
  ) => Promise<void>;
}

beforeEach(() => {
  onlineManager.setOnline(true);
  dismissToast();
});

/** Renders the Inbox and thread routes with a running outbox. */
export async function renderMessaging(
  url: string,
  user: CurrentUser = buildCurrentUser(),
): Promise<RenderedMessaging> {
  const routes = {
    "(main)/_layout": (): ReactNode => (
      <>
        <MessagingSession userId={user.id} />
        <Stack screenOptions={{ headerShown: false }} />
      </>
    ),
    "(main)/index": InboxRoute,
    "(main)/threads/[id]": ThreadRoute,
    "(main)/threads/new": NewThreadRoute,
  };
  const { getUrl, queryClient } = await renderRoutes(routes, { url, user });
  return {
    getUrl,
    emitEvent: (name, payload) =>
      act(async () => applyServerEvent(name, payload, { queryClient, userId: user.id })),
  };
}

/** Serves `thread` and its `items`, newest first. */
export function mockThread(thread: Thread, items: TimelineItem[] = []): void {
  apiMock.onGet(`/threads/${thread.id}`).reply(200, thread);
  apiMock.onGet(`/threads/${thread.id}/items`).reply(200, buildTimelinePage(items));
}

export async function typeText(body: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText("Write a text"), body);
}

export function setDeviceOnline(isOnline: boolean): Promise<void> {
  return act(async () => onlineManager.setOnline(isOnline));
}
