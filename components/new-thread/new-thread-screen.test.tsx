import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { apiMock, buildPage, getRequestBodies } from "@/test/api-mock";
import { buildCurrentUser, DANA, MAIN_NUMBER } from "@/test/factories/accounts";
import {
  buildOutboundMessage,
  buildThread,
  CUSTOMER_E164,
  THREAD_ID,
} from "@/test/factories/threads";
import { pressButton } from "@/test/interactions";
import { mockThread, renderMessaging, setDeviceOnline, typeText } from "@/test/render-messaging";

const BEN = {
  id: "contact-ben",
  name: "Ben Carter",
  company: null,
  e164s: ["+17185550160", "+17185550161"],
};

async function typeRecipient(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText("To"), text);
}

async function sendText(): Promise<void> {
  await typeText("This is Harbor Plumbing.");
  await pressButton("Send");
}

beforeEach(() => {
  apiMock.onGet("/contacts").reply(200, buildPage([BEN]));
  apiMock.onGet("/threads").reply(200, buildPage([]));
  apiMock.onPost("/messages").reply(201, buildOutboundMessage());
  mockThread(buildThread(), [buildOutboundMessage()]);
});

it("sends to a typed number and opens the new thread", async () => {
  const { getUrl } = await renderMessaging("/threads/new");
  await typeRecipient("212-555-0142");
  await sendText();

  await waitFor(() => expect(getUrl()).toBe(`/threads/${THREAD_ID}`));
  expect(getRequestBodies("post", "/messages")).toMatchObject([
    { numberId: MAIN_NUMBER.id, counterpartE164s: [CUSTOMER_E164] },
  ]);
});

it("blocks an invalid number and keeps the text", async () => {
  await renderMessaging("/threads/new");
  await typeRecipient("555-0142");
  await sendText();

  expect(screen.getByText("Check the number.")).toBeOnTheScreen();
  expect(screen.getByLabelText("Write a text")).toHaveDisplayValue("This is Harbor Plumbing.");
});

it("asks which number to use for a contact with two", async () => {
  await renderMessaging("/threads/new");
  await pressButton(/^Ben Carter/);
  await pressButton(/555-0161/);
  await typeRecipient("212-555-0142");
  await sendText();

  await waitFor(() =>
    expect(getRequestBodies("post", "/messages")).toMatchObject([
      { counterpartE164s: ["+17185550161", CUSTOMER_E164] },
    ]),
  );
});

it("opens the existing thread of a linked number", async () => {
  apiMock.onGet("/threads").reply(200, buildPage([buildThread()]));
  const { getUrl } = await renderMessaging(`/threads/new?to=${encodeURIComponent(CUSTOMER_E164)}`);
  await waitFor(() => expect(getUrl()).toBe(`/threads/${THREAD_ID}`));
});

it("does not open a newer group that includes a linked number", async () => {
  const group = buildThread({
    id: "thread-group",
    counterpartE164s: [CUSTOMER_E164, ...BEN.e164s],
  });
  apiMock.onGet("/threads").reply(200, buildPage([group, buildThread()]));
  const { getUrl } = await renderMessaging(`/threads/new?to=${encodeURIComponent(CUSTOMER_E164)}`);
  await waitFor(() => expect(getUrl()).toBe(`/threads/${THREAD_ID}`));
});

it("lists a first text that is queued offline in the Inbox", async () => {
  await renderMessaging("/");
  await pressButton("New conversation");
  await setDeviceOnline(false);
  await typeRecipient("212-555-0142");
  await sendText();
  await pressButton("Back");

  expect(await screen.findByText("Queued: This is Harbor Plumbing.")).toBeOnTheScreen();
});

it("tells a member without a number whom to ask", async () => {
  apiMock.onGet("/numbers").reply(200, buildPage([]));
  await renderMessaging("/threads/new", buildCurrentUser(DANA));
  expect(await screen.findByText("Ask an admin to share a number with you.")).toBeOnTheScreen();
});
