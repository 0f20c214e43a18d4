import { act, screen, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { signOut } from "@/lib/auth";
import { createSystemNotifications } from "@/lib/platform/notifications";
import { getVoipToken } from "@/modules/voip-push";
import { apiMock, getRequestBodies } from "@/test/api-mock";
import { renderScreen } from "@/test/render";

import { NotificationSession } from "./notification-session";

jest.mock("@/lib/media");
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
  getDevicePushTokenAsync: async () => ({ data: "alert-token" }),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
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

test("sign-out clears the badge and the notifications", async () => {
  await renderSession();

  await act(signOut);
  screen.unmount();

  expect(nativeModule.setBadgeCountAsync).toHaveBeenLastCalledWith(0);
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
