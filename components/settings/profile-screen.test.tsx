import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { useSessionStore } from "@/lib/auth";
import { apiMock, buildErrorBody } from "@/test/api-mock";
import { buildCurrentUser, DANA } from "@/test/factories/accounts";
import { getDialogButton, pressButton } from "@/test/interactions";
import { renderScreen } from "@/test/render";

import { ProfileScreen } from "./profile-screen";

async function typeName(name: string): Promise<void> {
  await renderScreen(<ProfileScreen />);
  await pressButton(/Your name/);
  await userEvent.paste(screen.getByLabelText("Your name"), name);
}

test("a new name is saved", async () => {
  apiMock.onPatch("/me", { name: "Al" }).reply(200, buildCurrentUser({ name: "Al" }));
  await typeName("Al");

  await pressButton("Save");

  await waitFor(() => expect(useSessionStore.getState().user?.name).toBe("Al"));
});

test("a failed save keeps the typed name", async () => {
  apiMock.onPatch("/me").reply(500);
  await typeName("Al");

  await pressButton("Save");

  expect(await screen.findByText(/Ringfolk is having trouble/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Al");
});

test("closing the sheet asks before it discards the typed name", async () => {
  await typeName("Al");

  await pressButton("Close");

  expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
});

test("the last admin is told how to delete their account", async () => {
  apiMock.onDelete("/me").reply(409, buildErrorBody("last_admin"));
  await renderScreen(<ProfileScreen />);

  await pressButton("Delete account");
  await userEvent.press(getDialogButton("Delete account"));

  expect(await screen.findByText(/A workspace needs an admin/)).toBeOnTheScreen();
});

test("deleting the workspace requires its name", async () => {
  await renderScreen(<ProfileScreen />);
  await pressButton("Delete workspace");
  expect(getDialogButton("Delete workspace")).toBeDisabled();

  await userEvent.paste(screen.getByLabelText(/Type the business name/), "harbor plumbing");

  expect(getDialogButton("Delete workspace")).toBeEnabled();
});

test("a member cannot delete the workspace", async () => {
  await renderScreen(<ProfileScreen />, { user: buildCurrentUser(DANA) });

  expect(screen.getByText("Delete account")).toBeOnTheScreen();
  expect(screen.queryByText("Delete workspace")).toBeNull();
});
