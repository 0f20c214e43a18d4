import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";

import type { NotificationPermission } from "@/lib/platform/notifications-types";
import { apiMock, getRequestBodies } from "@/test/api-mock";
import { createFakeNotifications } from "@/test/fakes/notifications";
import { pressButton } from "@/test/interactions";
import { renderScreen } from "@/test/render";

import { NotificationSettingsScreen } from "./notification-settings-screen";

const PATH = "/notification-settings";
const SETTINGS = {
  message: true,
  missedCall: true,
  voicemail: true,
  assignment: true,
  transfer: true,
};

async function renderSettings(permission: NotificationPermission): Promise<void> {
  apiMock.onGet(PATH).reply(200, SETTINGS);
  const notifications = createFakeNotifications(permission);
  await renderScreen(<NotificationSettingsScreen />, { services: { notifications } });
}

test("a switch mutes its kind on the server", async () => {
  apiMock.onPatch(PATH).reply(200, { ...SETTINGS, missedCall: false });
  await renderSettings("granted");

  await userEvent.press(await screen.findByRole("switch", { name: "Missed calls" }));

  await waitFor(() =>
    expect(screen.getByRole("switch", { name: "Missed calls" })).not.toBeChecked(),
  );
  expect(getRequestBodies("patch", PATH)).toEqual([{ missedCall: false }]);
});

test("a denied permission offers the system settings", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await renderSettings("denied");

  await pressButton("Open Settings");

  expect(openSettings).toHaveBeenCalled();
});

test("granting the permission removes the banner", async () => {
  await renderSettings("undetermined");

  await pressButton("Turn on");

  await waitFor(() => expect(screen.queryByText("Never miss a customer")).toBeNull());
});
