import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import AddNumberRoute from "@/app/(main)/contacts/add-number";
import NewContactRoute from "@/app/(main)/contacts/new";
import type { Contact } from "@/lib/contacts";
import { MAX_NUMBER_COUNT } from "@/lib/contacts/contact-form";
import { apiMock, getRequestBodies } from "@/test/api-mock";
import { buildContact } from "@/test/factories/contacts";
import { pressButton } from "@/test/interactions";
import { renderRoutes } from "@/test/render";

const MARIA = buildContact({ name: "Maria Santos", e164s: ["+12125550142"] });
const MARIA_PATH = `/contacts/${MARIA.id}`;
const NEW_E164 = "+17185550177";

/** Opens the picker from the new contact form, which is on top of `/`. */
async function openPicker(contacts: Contact[] = [MARIA]): ReturnType<typeof renderRoutes> {
  apiMock.onGet("/contacts").reply(200, { results: contacts, next: null });
  const app = await renderRoutes({
    index: () => null,
    "contacts/new": NewContactRoute,
    "contacts/add-number": AddNumberRoute,
  });
  act(() => router.push({ pathname: "/contacts/new", params: { number: NEW_E164 } }));
  await pressButton("Add to existing contact");
  await screen.findByRole("heading", { name: "Choose a contact" });
  return app;
}

async function addToMaria(): Promise<void> {
  await pressButton(/Maria Santos/);
  await pressButton("Add number");
}

beforeEach(() => {
  apiMock.onGet("/contacts/lookup").reply(200, { contact: null });
  apiMock.onGet(MARIA_PATH).reply(200, MARIA);
  apiMock.onPatch(MARIA_PATH).reply(200, MARIA);
});

test("confirming adds the number and returns to the screen before the form", async () => {
  const { getUrl } = await openPicker();

  await addToMaria();

  await waitFor(() => expect(getUrl()).toBe("/"));
  expect(getRequestBodies("patch", MARIA_PATH)).toEqual([{ e164s: ["+12125550142", NEW_E164] }]);
});

test("a number that a teammate added after the list loaded is kept", async () => {
  await openPicker();
  apiMock.onGet(MARIA_PATH).reply(200, { ...MARIA, e164s: ["+12125550142", "+12125550143"] });

  await addToMaria();

  await waitFor(() =>
    expect(getRequestBodies("patch", MARIA_PATH)).toEqual([
      { e164s: ["+12125550142", "+12125550143", NEW_E164] },
    ]),
  );
});

test("cancelling saves nothing", async () => {
  await openPicker();
  await pressButton(/Maria Santos/);

  await pressButton("Cancel");

  expect(screen.queryByText("Add to Maria Santos?")).toBeNull();
  expect(getRequestBodies("patch", MARIA_PATH)).toEqual([]);
});

test("a failed save shows its error in the dialog", async () => {
  apiMock.onPatch(MARIA_PATH).timeout();
  await openPicker();

  await addToMaria();

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add number" })).toBeEnabled();
});

test("a contact at the number limit cannot be confirmed", async () => {
  const e164s = Array.from({ length: MAX_NUMBER_COUNT }, (_, index) => `+1212555${1000 + index}`);
  await openPicker([{ ...MARIA, e164s }]);

  await pressButton(/Maria Santos/);

  expect(screen.getByText(/already has 50 numbers/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add number" })).toBeDisabled();
});

test("a workspace without contacts offers a new contact with the number", async () => {
  await openPicker([]);

  await pressButton("New contact");

  expect(await screen.findByLabelText("Phone number")).toHaveDisplayValue("(718) 555-0177");
});
