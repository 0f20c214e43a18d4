import { act, screen, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { router } from "expo-router";
import { Platform } from "react-native";

import { signOut } from "@/lib/auth";
import { createSystemNotifications } from "@/lib/platform/notifications";
import { retainSocket } from "@/lib/realtime";
import { getVoipToken } from "@/modules/voip-push";
import { apiMock, getRequestBodies } from "@/test/api-mock";
import { buildCurrentUser } from "@/test/factories/accounts";
import { buildThread } from "@/test/factories/threads";
import { fakeSocket } from "@/test/fakes/socket-client";
import { renderScreen, TEST_TOKEN } from "@/test/render";

import { NotificationSession } from "./notification-session";

jest.mock("@/lib/media");
jest.mock("socket.io-client", () => jest.requireActual("@/test/fakes/socket-client"));
jest.mock("@/modules/voip-push", () => ({
  getVoipToken: jest.fn(),
  addVoipTokenListener: () => () => {},
}));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  addPushTokenListener: jest.fn(() => ({ remove() {} })),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: async () => ({ data: "alert-token" }),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const nativeModule = jest.mocked(Notifications);
const ALERT_KIND = Platform.OS === "ios" ? "apnsAlert" : "fcm";

function buildResponse(data: object): Notifications.NotificationResponse {
  return { notification: { request: { content: { data } } } } as Notifications.NotificationResponse;
}

function renderSession(): ReturnType<typeof renderScreen> {
  const notifications = createSystemNotifications();
  return renderScreen(<NotificationSession />, { services: { notifications } });
}

function tapNotification(data: object): void {
  const listener = nativeModule.addNotificationResponseReceivedListener.mock.lastCall?.[0];
  act(() => listener?.(buildResponse(data)));
}

function listRegisteredTokens(): unknown[] {
  return getRequestBodies("post", "/device-tokens");
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getVoipToken).mockResolvedValue(null);
  nativeModule.getLastNotificationResponse.mockReturnValue(null);
  nativeModule.getPresentedNotificationsAsync.mockResolvedValue([]);
  apiMock.onPost("/device-tokens").reply(204);
  apiMock.onGet("/threads/unread-counts").reply(200, { total: 4, numbers: [] });
});

describe("push tokens", () => {
  test("the alert token is registered with the platform's kind", async () => {
    await renderSession();

    expect(listRegisteredTokens()).toEqual([{ kind: ALERT_KIND, token: "alert-token" }]);
  });

  test("a VoIP token is registered", async () => {
    jest.mocked(getVoipToken).mockResolvedValue("voip-token");

    await renderSession();

    expect(listRegisteredTokens()).toContainEqual({ kind: "apnsVoip", token: "voip-token" });
  });

  test("a replaced token is registered", async () => {
    await renderSession();

    const listener = nativeModule.addPushTokenListener.mock.lastCall?.[0];
    await act(async () => listener?.({ type: "ios", data: "new-token" }));

    expect(listRegisteredTokens().at(-1)).toEqual({ kind: ALERT_KIND, token: "new-token" });
  });

  test("a failed registration is retried until it succeeds", async () => {
    apiMock.onPost("/device-tokens").networkError();
    await renderSession();
    apiMock.onPost("/device-tokens").reply(204);

    await act(() => jest.advanceTimersByTimeAsync(50_000));

    expect(listRegisteredTokens()).toHaveLength(2);
  });
});

describe("taps", () => {
  test.each([
    [{ type: "message", threadId: "t1" }, "/threads/t1"],
    [{ type: "transfer", threadId: "t1" }, "/threads/t1"],
    [{ type: "missedCall", threadId: "t1", callId: "c1" }, "/threads/t1?itemId=c1"],
    [{ type: "voicemail", threadId: "t1", callId: "c1" }, "/voicemails/c1"],
    [{ type: "ring", callId: "c1" }, "/"],
  ])("%j leads to %s", async (data, expectedUrl) => {
    const { getUrl } = await renderSession();

    tapNotification(data);

    expect(getUrl()).toBe(expectedUrl);
  });

  test("the tap that launched the app opens its thread once", async () => {
    nativeModule.getLastNotificationResponse.mockReturnValue(
      buildResponse({ type: "message", threadId: "t1" }),
    );

    const { getUrl } = await renderSession();

    await waitFor(() => expect(getUrl()).toBe("/threads/t1"));
    expect(nativeModule.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

test("the badge shows the unread count", async () => {
  await renderSession();

  await waitFor(() => expect(nativeModule.setBadgeCountAsync).toHaveBeenLastCalledWith(4));
});

test("a count of 0 clears the badge on iOS, and is not sent on Android", () => {
  createSystemNotifications().setBadgeCount(0);

  expect(nativeModule.setBadgeCountAsync.mock.calls).toEqual(Platform.OS === "ios" ? [[0]] : []);
});

describe("delivered notifications", () => {
  const DATA_BY_IDENTIFIER = {
    text: { type: "message", threadId: "t1" },
    assignment: { type: "assignment", threadId: "t1" },
    otherText: { type: "message", threadId: "t2" },
    ring: {},
  };
  let releaseSocket: () => void;

  function listDismissedIdentifiers(): string[] {
    return nativeModule.dismissNotificationAsync.mock.calls.map(([identifier]) => identifier);
  }

  function receiveThread(unreadBy: string[]): Promise<void> {
    const thread = buildThread({ id: "t1", unreadBy });
    return act(async () => fakeSocket.receiveEvent("thread:updated", thread));
  }

  beforeEach(async () => {
    nativeModule.getPresentedNotificationsAsync.mockResolvedValue(
      Object.entries(DATA_BY_IDENTIFIER).map(
        ([identifier, data]) =>
          ({ request: { identifier, content: { data } } }) as Notifications.Notification,
      ),
    );
    await renderSession();
    releaseSocket = retainSocket(TEST_TOKEN);
  });

  afterEach(() => releaseSocket());

  test("opening a thread dismisses all of its notifications", async () => {
    await act(async () => router.navigate("/threads/t1"));

    expect(listDismissedIdentifiers()).toEqual(["text", "assignment"]);
  });

  test("a thread that is read elsewhere keeps only its assignment", async () => {
    await receiveThread([]);

    expect(listDismissedIdentifiers()).toEqual(["text"]);
  });

  test("an unread thread keeps its notifications", async () => {
    await receiveThread([buildCurrentUser().id]);

    expect(listDismissedIdentifiers()).toEqual([]);
  });
});

test("sign-out clears the badge and the notifications", async () => {
  const { services } = await renderSession();
  const setBadgeCount = jest.spyOn(services.notifications, "setBadgeCount");

  await act(signOut);
  screen.unmount();

  expect(setBadgeCount).toHaveBeenLastCalledWith(0);
  expect(nativeModule.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("the system's permission %j reads as %s", async (status, expectedPermission) => {
  nativeModule.getPermissionsAsync.mockResolvedValue(
    status as Notifications.NotificationPermissionsStatus,
  );

  expect(await createSystemNotifications().getPermission()).toBe(expectedPermission);
});
