import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { openDownload } from "@/lib/media/download";
import { applyServerEvent } from "@/lib/realtime/event-table";
import { threadKeys } from "@/lib/threads";
import { apiMock, buildErrorBody, buildPage, getRequestBodies } from "@/test/api-mock";
import { ALEX, buildCurrentUser } from "@/test/factories/accounts";
import { buildJoinedCall } from "@/test/factories/calls";
import { buildContact } from "@/test/factories/contacts";
import { pressButton } from "@/test/interactions";
import { renderScreen } from "@/test/render";

import { ContactsScreen } from "./contacts-screen";

jest.mock("@/lib/media/download");

const EMILE = buildContact({ id: "contact-emile", name: "Émile Roy", company: "Roy Café" });
const MARIA = buildContact();

beforeEach(() => {
  apiMock.onGet("/contacts").reply(({ params }) => {
    const matches = [EMILE, MARIA].filter(({ name }) => name.includes(params.q ?? ""));
    return [200, buildPage(matches)];
  });
});

test("contacts are listed under their first letter without its accent", async () => {
  await renderScreen(<ContactsScreen />);

  expect(await screen.findByText("(212) 555-0142 · Roy Café")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "E" })).toBeOnTheScreen();
});

test("a row opens its contact", async () => {
  const { getUrl } = await renderScreen(<ContactsScreen />);

  await pressButton(/^Maria Santos/);

  expect(getUrl()).toBe(`/contacts/${MARIA.id}`);
});

test("a row's call button calls the contact", async () => {
  apiMock.onPost("/calls").reply(201, buildJoinedCall());
  await renderScreen(<ContactsScreen />);

  await pressButton("Call Maria Santos");

  await waitFor(() =>
    expect(getRequestBodies("post", "/calls")).toMatchObject([{ toE164: "+12125550142" }]),
  );
});

test("a search narrows the list", async () => {
  await renderScreen(<ContactsScreen />);
  await screen.findByText("Émile Roy");

  fireEvent.changeText(screen.getByLabelText("Search contacts"), "Maria");

  await waitFor(() => expect(screen.queryByText("Émile Roy")).not.toBeOnTheScreen());
  expect(screen.getByText("Maria Santos")).toBeOnTheScreen();
});

test("a search without matches repeats the search text", async () => {
  await renderScreen(<ContactsScreen />);

  fireEvent.changeText(screen.getByLabelText("Search contacts"), "O'Brien & <b>");

  expect(await screen.findByText("No contact matches “O'Brien & <b>”.")).toBeOnTheScreen();
});

test("an empty workspace offers the import", async () => {
  apiMock.onGet("/contacts").reply(200, buildPage([]));
  const { getUrl } = await renderScreen(<ContactsScreen />);

  await pressButton("Import contacts");

  expect(getUrl()).toBe("/contacts/import");
});

test("a failed load can be retried", async () => {
  apiMock.onGet("/contacts").reply(403, buildErrorBody("permission_denied"));
  await renderScreen(<ContactsScreen />);
  await screen.findByRole("button", { name: "Retry" });
  apiMock.onGet("/contacts").reply(200, buildPage([MARIA]));

  await pressButton("Retry");

  expect(await screen.findByText("Maria Santos")).toBeOnTheScreen();
});

test("a teammate's change refreshes the list and the threads", async () => {
  const { queryClient } = await renderScreen(<ContactsScreen />);
  await screen.findByText("Maria Santos");
  queryClient.setQueryData(threadKeys.detail("thread-1"), {});
  apiMock.onGet("/contacts").reply(200, buildPage([{ ...MARIA, name: "Maria Ortiz" }]));

  act(() =>
    applyServerEvent("contacts:changed", { lastRevision: 2 }, { queryClient, userId: ALEX.id }),
  );

  expect(await screen.findByText("Maria Ortiz")).toBeOnTheScreen();
  expect(queryClient.getQueryState(threadKeys.detail("thread-1"))?.isInvalidated).toBe(true);
});

test("the menu exports a CSV file", async () => {
  await renderScreen(<ContactsScreen />);
  await pressButton("More contact actions");

  await pressButton(/^Export contacts/);

  expect(openDownload).toHaveBeenCalledWith(expect.objectContaining({ path: "/contacts/export" }));
});

test("a member's menu omits contact sync", async () => {
  await renderScreen(<ContactsScreen />, { user: buildCurrentUser({ role: "member" }) });

  await pressButton("More contact actions");

  expect(screen.getByText("Export contacts")).toBeOnTheScreen();
  expect(screen.queryByText("Contact sync")).not.toBeOnTheScreen();
});
