import { screen, userEvent, waitFor } from "@testing-library/react-native";

import type { BusinessNumber } from "@/lib/numbers";
import { apiMock, buildErrorBody, buildPage, getRequestBodies } from "@/test/api-mock";
import { ALEX, buildNumber, MAIN_NUMBER } from "@/test/factories/accounts";
import { buildFlow } from "@/test/factories/routing";
import { getDialogButton, pressButton } from "@/test/interactions";
import { renderRoutes } from "@/test/render";

import { NumberScreen } from "./number-screen";

const PATH = `/numbers/${MAIN_NUMBER.id}`;

async function renderNumber(overrides: Partial<BusinessNumber> = {}): Promise<void> {
  const number = buildNumber(overrides);
  apiMock.onGet("/numbers").reply(200, buildPage([number]));
  apiMock.onGet("/flows").reply(200, buildPage([buildFlow()]));
  apiMock.onPatch(PATH).reply(({ data }) => [200, Object.assign(number, JSON.parse(data))]);
  await renderRoutes({ "numbers/[id]": NumberScreen }, { url: PATH });
}

function expectSavedChanges(...changes: object[]): Promise<void> {
  return waitFor(() => expect(getRequestBodies("patch", PATH)).toEqual(changes));
}

async function saveText(label: string, text: string): Promise<void> {
  await pressButton(new RegExp(`^${label}`));
  await userEvent.paste(screen.getByLabelText(label), text);
  await pressButton("Save");
}

test("a new name appears in the header", async () => {
  await renderNumber();

  await saveText("Name", "Sales");

  expect(await screen.findByRole("heading", { name: "Sales" })).toBeOnTheScreen();
});

test("a blank campaign tag removes the tag", async () => {
  await renderNumber({ campaignTag: "spring" });

  await saveText("Campaign tag", " ");

  await expectSavedChanges({ campaignTag: null });
});

test("unchecking a member unshares the number", async () => {
  await renderNumber();

  await userEvent.press(await screen.findByRole("checkbox", { name: /Dana/ }));

  await expectSavedChanges({ sharedWith: [ALEX.id] });
});

test("a second tap builds on a change that is still being saved", async () => {
  await renderNumber();
  let sendResponse = (): void => {};
  const response = new Promise<[number, object]>((resolve) => {
    sendResponse = () => resolve([200, MAIN_NUMBER]);
  });
  apiMock.onPatch(PATH).reply(() => response);

  await userEvent.press(await screen.findByRole("checkbox", { name: /Dana/ }));
  await userEvent.press(screen.getByRole("checkbox", { name: /Alex/ }));
  sendResponse();

  await expectSavedChanges({ sharedWith: [ALEX.id] }, { sharedWith: [] });
});

test("allowing recording reveals Record every call", async () => {
  await renderNumber();

  await userEvent.press(await screen.findByRole("switch", { name: "Allow recording" }));

  expect(await screen.findByRole("switch", { name: "Record every call" })).toBeOnTheScreen();
  await expectSavedChanges({ recordingEnabled: true });
});

test("a switch whose change fails returns to the stored value", async () => {
  await renderNumber();
  apiMock.onPatch(PATH).reply(500);

  await userEvent.press(await screen.findByRole("switch", { name: "Auto-reply" }));

  await screen.findByText(/Ringfolk is having trouble/);
  await waitFor(() => expect(screen.getByRole("switch", { name: "Auto-reply" })).not.toBeChecked());
});

test("the auto-reply text is saved", async () => {
  await renderNumber({ autoReplyEnabled: true });

  await saveText("Message", "We will call back.");

  await expectSavedChanges({ autoReplyText: "We will call back." });
});

test("a routing flow is assigned", async () => {
  await renderNumber();

  await pressButton(/^Call routing/);
  await userEvent.press(await screen.findByRole("radio", { name: "Front desk" }));

  await expectSavedChanges({ routingFlowId: "flow-1" });
});

test("a refused routing flow shows the reason", async () => {
  await renderNumber();
  const fields = { "steps.0.config.userIds.0": ["member_without_access"] };
  apiMock.onPatch(PATH).reply(422, buildErrorBody("invalid_flow", fields));

  await pressButton(/^Call routing/);
  await userEvent.press(await screen.findByRole("radio", { name: "Front desk" }));

  expect(await screen.findByText(/Share the number with them first/)).toBeOnTheScreen();
});

test("a released number loses its settings", async () => {
  apiMock.onDelete(PATH).reply(204);
  await renderNumber();

  await pressButton("Release number");
  await userEvent.press(getDialogButton("Release number"));

  expect(await screen.findByText("This number was released")).toBeOnTheScreen();
  expect(screen.queryByRole("switch")).toBeNull();
});
