import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import EditContactRoute from "@/app/(main)/contacts/[id]/edit";
import NewContactRoute from "@/app/(main)/contacts/new";
import { apiMock, getRequestBodies } from "@/test/api-mock";
import { buildContact } from "@/test/factories/contacts";
import { pressButton } from "@/test/interactions";
import { renderRoutes } from "@/test/render";

const MARIA = buildContact();

/** Opens the form on top of `/`, so that it has a screen to return to. */
async function openForm(url: string): ReturnType<typeof renderRoutes> {
  const app = await renderRoutes({
    index: () => null,
    "contacts/new": NewContactRoute,
    "contacts/[id]/edit": EditContactRoute,
  });
  act(() => router.push(url as "/contacts/new"));
  await screen.findByLabelText("Name");
  return app;
}

function fillField(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

beforeEach(() => {
  apiMock.onGet("/contacts/lookup").reply(200, { contact: null });
  apiMock.onPost("/contacts").reply(201, MARIA);
});

test("a new contact is saved with its numbers in E.164, then opened", async () => {
  const { getUrl } = await openForm("/contacts/new");
  fillField("Name", " Maria Santos ");
  fillField("Phone number", "\u202D(212) 555-0142\u202C");
  await pressButton("Add another number");
  fillField("Phone number 2", "+44 20 7946 0958");

  await pressButton("Save");

  await waitFor(() => expect(getUrl()).toBe(`/contacts/${MARIA.id}`));
  expect(getRequestBodies("post", "/contacts")).toEqual([
    { name: "Maria Santos", company: null, e164s: ["+12125550142", "+442079460958"] },
  ]);
});

test("a form opened for a number starts with it and returns to its origin", async () => {
  const { getUrl } = await openForm("/contacts/new?number=%2B12125550142");
  fillField("Name", "Maria Santos");

  await pressButton("Save");

  await waitFor(() => expect(getUrl()).toBe("/"));
  expect(getRequestBodies("post", "/contacts")).toMatchObject([{ e164s: ["+12125550142"] }]);
});

test("an empty form asks for a name and a number", async () => {
  await openForm("/contacts/new");

  await pressButton("Save");

  expect(await screen.findByText("Enter a name.")).toBeOnTheScreen();
  expect(screen.getByText("Enter a phone number.")).toBeOnTheScreen();
});

test("an invalid number blocks saving", async () => {
  await openForm("/contacts/new");
  fillField("Name", "Maria Santos");
  fillField("Phone number", "555-0142");

  await pressButton("Save");

  expect(await screen.findByText("Check the number.")).toBeOnTheScreen();
  expect(getRequestBodies("post", "/contacts")).toEqual([]);
});

test("a number of another contact gets a hint", async () => {
  apiMock.onGet("/contacts/lookup").reply(200, { contact: MARIA });
  await openForm("/contacts/new");

  fillField("Phone number", "2125550142");

  expect(await screen.findByText("Already saved for Maria Santos.")).toBeOnTheScreen();
});

test("a failed save keeps the input", async () => {
  apiMock.onPost("/contacts").timeout();
  await openForm("/contacts/new?number=%2B12125550142");
  fillField("Name", "Maria Santos");

  await pressButton("Save");

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Maria Santos");
});

test("leaving with unsaved input asks first", async () => {
  const { getUrl } = await openForm("/contacts/new");
  fillField("Name", "Maria");

  await pressButton("Back");

  expect(await screen.findByRole("heading", { name: /Discard/ })).toBeOnTheScreen();
  expect(getUrl()).toBe("/contacts/new");
});

test("an edit can remove a number", async () => {
  const path = `/contacts/${MARIA.id}`;
  apiMock.onGet(path).reply(200, { ...MARIA, e164s: ["+12125550142", "+17185550177"] });
  apiMock.onPatch(path).reply(200, MARIA);
  await openForm(`${path}/edit`);
  await pressButton("Remove phone number 1");

  await pressButton("Save");

  await waitFor(() =>
    expect(getRequestBodies("patch", path)).toMatchObject([{ e164s: ["+17185550177"] }]),
  );
});
