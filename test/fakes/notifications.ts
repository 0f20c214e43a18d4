import type {
  NotificationPermission,
  SystemNotifications,
} from "@/lib/platform/notifications-types";

export function createFakeNotifications(
  permission: NotificationPermission = "granted",
): jest.Mocked<SystemNotifications> {
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => "granted"),
    subscribeToPushTokens: jest.fn((_listener) => () => {}),
    subscribeToTaps: jest.fn((_listener) => () => {}),
    showNotification: jest.fn(),
    setBadgeCount: jest.fn(),
    dismissMatching: jest.fn(),
    dismissAll: jest.fn(),
  };
}
