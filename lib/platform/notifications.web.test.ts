import type { AppNotification } from "./notifications-types";
import { createSystemNotifications } from "./notifications.web";

const TARGET = { kind: "message", threadId: "thread-1", callId: null } as const;
const NOTIFICATION: AppNotification = { ...TARGET, title: "Maria Santos", body: "Hello" };

const BrowserNotification = jest.fn(() => ({ close: jest.fn() }));

function installBrowserGlobals(permission: NotificationPermission, hasFocus: boolean): void {
  BrowserNotification.mockClear();
  Object.assign(globalThis, {
    Notification: Object.assign(BrowserNotification, { permission }),
    document: { hasFocus: () => hasFocus },
    focus: jest.fn(),
  });
}

test("a page without focus shows a browser notification", () => {
  installBrowserGlobals("granted", false);

  createSystemNotifications().showNotification(NOTIFICATION);

  expect(BrowserNotification).toHaveBeenCalledWith("Maria Santos", {
    body: "Hello",
    tag: "thread-1",
  });
});

test.each([
  ["the page has focus", "granted", true],
  ["the permission is denied", "denied", false],
] as const)("nothing is shown when %s", (_condition, permission, hasFocus) => {
  installBrowserGlobals(permission, hasFocus);

  createSystemNotifications().showNotification(NOTIFICATION);

  expect(BrowserNotification).not.toHaveBeenCalled();
});

test("a click reports the notification's target", () => {
  installBrowserGlobals("granted", false);
  const notifications = createSystemNotifications();
  const onTap = jest.fn();
  notifications.subscribeToTaps(onTap);
  notifications.showNotification(NOTIFICATION);

  BrowserNotification.mock.results[0]?.value.onclick();

  expect(onTap).toHaveBeenCalledWith(TARGET);
});

test.each([
  ["thread-1", 1],
  ["thread-2", 0],
])("dismissing %s closes %i notifications of thread-1", (dismissedThreadId, expectedCount) => {
  installBrowserGlobals("granted", false);
  const notifications = createSystemNotifications();
  notifications.showNotification(NOTIFICATION);

  notifications.dismissMatching(({ threadId }) => threadId === dismissedThreadId);

  expect(BrowserNotification.mock.results[0]?.value.close).toHaveBeenCalledTimes(expectedCount);
});
