import { screen, userEvent, waitFor } from "@testing-library/react-native";

import { apiMock, buildErrorBody, buildPage } from "@/test/api-mock";
import { buildContact } from "@/test/factories/contacts";
import { buildCounterpart, buildThread } from "@/test/factories/threads";
import { getDialogButton, pressButton } from "@/test/interactions";
import { renderScreen } from "@/test/render";

import { ContactDetailScreen } from "./contact-detail-screen";

const MARIA = buildContact({ e164s: ["+12125550142", "+17185550177"] });
const PATH = `/contacts/${MARIA.id}`;

function renderDetail(): ReturnType<typeof renderScreen> {
  return renderScreen(<ContactDetailScreen contactId={MARIA.id} />);
}

beforeEach(() => {
  apiMock.onGet(PATH).reply(200, MARIA);
  apiMock.onGet("/threads").reply(200, buildPage([buildThread()]));
});

test("the threads of every number are requested", async () => {
  await renderDetail();

  await screen.findByText("The heater is leaking.");
  const request = apiMock.history.get.find(({ url }) => url === "/threads");
  expect(request?.params.getAll("counterpartE164")).toEqual(MARIA.e164s);
});

test("a conversation opens its thread", async () => {
  const { getUrl } = await renderDetail();

  await pressButton(/The heater is leaking/);

  expect(getUrl()).toBe("/threads/thread-1");
});

test("a group conversation names the other people", async () => {
  const ben = buildCounterpart({ address: "+16465550118", name: "Ben Carter" });
  const thread = buildThread({ counterparts: [buildCounterpart(), ben] });
  apiMock.onGet("/threads").reply(200, buildPage([thread]));

  await renderDetail();

  expect(await screen.findByText("Group with Ben Carter")).toBeOnTheScreen();
});

test("a contact without threads says so", async () => {
  apiMock.onGet("/threads").reply(200, buildPage([]));

  await renderDetail();

  expect(await screen.findByText("No calls or texts yet.")).toBeOnTheScreen();
});

test("texting a contact with two numbers asks which one", async () => {
  const { getUrl } = await renderDetail();
  await pressButton("Text");

  await pressButton(/^\(718\)/);

  expect(decodeURIComponent(getUrl())).toBe("/threads/new?to=+17185550177");
});

test("a confirmed deletion returns to the list", async () => {
  apiMock.onDelete(PATH).reply(204);
  const { getUrl } = await renderDetail();
  await pressButton("Delete contact");

  await userEvent.press(getDialogButton("Delete"));

  await waitFor(() => expect(getUrl()).toBe("/contacts"));
});

test("a failed deletion shows its cause in the dialog", async () => {
  apiMock.onDelete(PATH).reply(500, buildErrorBody("server_error"));
  await renderDetail();
  await pressButton("Delete contact");

  await userEvent.press(getDialogButton("Delete"));

  expect(await screen.findByText(/Ringfolk is having trouble/)).toBeOnTheScreen();
});

test("a contact that was deleted elsewhere is not found", async () => {
  apiMock.onGet(PATH).reply(404, buildErrorBody("not_found"));

  await renderDetail();

  expect(await screen.findByText("Contact not found")).toBeOnTheScreen();
});
