import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import { apiMock, buildPage, getRequestBodies } from "@/test/api-mock";
import { buildSyncKey } from "@/test/factories/contacts";
import { pressButton } from "@/test/interactions";
import { renderScreen } from "@/test/render";

import { ContactSyncScreen } from "./contact-sync-screen";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

const SECRET = "rfk_0123456789f3a";

async function createKey(name: string): Promise<void> {
  apiMock.onGet("/sync-keys").reply(200, buildPage([]));
  apiMock.onPost("/sync-keys").reply(201, { key: buildSyncKey(), secret: SECRET });
  await renderScreen(<ContactSyncScreen />);
  await pressButton("Create a key");
  fireEvent.changeText(screen.getByLabelText("Name"), name);
  await pressButton("Create key");
}

test("a new key's secret can be copied", async () => {
  await createKey("CRM");

  await pressButton("Copy key");

  expect(setStringAsync).toHaveBeenCalledWith(SECRET);
});

test("the secret is not shown again", async () => {
  await createKey("CRM");
  await pressButton("Done");

  await pressButton("Create a key");

  expect(screen.queryByText(SECRET)).not.toBeOnTheScreen();
});

test("a key needs a name", async () => {
  await createKey(" ");

  expect(await screen.findByText("Enter a name.")).toBeOnTheScreen();
  expect(getRequestBodies("post", "/sync-keys")).toEqual([]);
});

test("a revoked key leaves the list", async () => {
  apiMock.onGet("/sync-keys").reply(200, buildPage([buildSyncKey()]));
  await renderScreen(<ContactSyncScreen />);
  await pressButton("Revoke CRM");
  apiMock.onDelete("/sync-keys/key-1").reply(204);
  apiMock.onGet("/sync-keys").reply(200, buildPage([]));

  await pressButton("Revoke key");

  await waitFor(() => expect(screen.queryByText("CRM")).not.toBeOnTheScreen());
});
