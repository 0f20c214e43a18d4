import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { apiMock, buildPage, getRequestBodies } from "@/test/api-mock";
import { buildCurrentUser, DANA } from "@/test/factories/accounts";
import { renderScreen } from "@/test/render";

import { SettingsScreen } from "./settings-screen";

jest.mock("expo-clipboard");

test("an admin's rows summarize the numbers and the team", async () => {
  await renderScreen(<SettingsScreen />);

  expect(await screen.findByText("1 business number")).toBeOnTheScreen();
  expect(await screen.findByText("2 members, 2 available")).toBeOnTheScreen();
});

test("a member sees no admin rows", async () => {
  await renderScreen(<SettingsScreen />, { user: buildCurrentUser(DANA) });

  expect(screen.getByText("Dana Whitfield")).toBeOnTheScreen();
  expect(screen.queryByText("Numbers")).toBeNull();
});

test("a member copies a business number", async () => {
  await renderScreen(<SettingsScreen />, { user: buildCurrentUser(DANA) });

  await userEvent.press(await screen.findByRole("button", { name: "Copy (212) 555-0100" }));

  expect(setStringAsync).toHaveBeenCalledWith("(212) 555-0100");
});

test("a member without a number is told to ask an admin", async () => {
  apiMock.onGet("/numbers").reply(200, buildPage([]));
  await renderScreen(<SettingsScreen />, { user: buildCurrentUser(DANA) });

  expect(await screen.findByText("Ask an admin to share one with you")).toBeOnTheScreen();
});

test("without a socket, going away is saved over HTTP", async () => {
  apiMock.onPatch("/me").reply(200, buildCurrentUser({ status: "away" }));
  await renderScreen(<SettingsScreen />);

  await userEvent.press(screen.getByRole("switch", { name: "Available" }));

  await waitFor(() => expect(getRequestBodies("patch", "/me")).toEqual([{ status: "away" }]));
  expect(screen.getByRole("switch", { name: "Available" })).not.toBeChecked();
});

test("a status that cannot be saved is restored", async () => {
  apiMock.onPatch("/me").reply(500);
  await renderScreen(<SettingsScreen />);

  await userEvent.press(screen.getByRole("switch", { name: "Available" }));

  expect(await screen.findByText(/Ringfolk is having trouble/)).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: "Available" })).toBeChecked();
});
