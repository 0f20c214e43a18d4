import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import { openURL } from "expo-linking";

import type { Thread, TimelineItem } from "@/lib/threads/types";
import { TYPING_EXPIRY_MS } from "@/lib/threads/typing";
import { apiMock, buildErrorBody, buildPage, getRequestBodies } from "@/test/api-mock";
import { ALEX, buildMember, buildNumber, DANA } from "@/test/factories/accounts";
import { buildCall } from "@/test/factories/calls";
import {
  buildCounterpart,
  buildInboundMessage,
  buildNote,
  buildOutboundMessage,
  buildPicture,
  buildSnippet,
  buildThread,
  buildThreadTransfer,
  buildTimelinePage,
  CUSTOMER_E164,
  THREAD_ID,
} from "@/test/factories/threads";
import { pressButton } from "@/test/interactions";
import { mockThread, renderMessaging } from "@/test/render-messaging";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  openURL: jest.fn(async () => true),
}));

const THREAD_PATH = `/threads/${THREAD_ID}`;

async function renderThread(
  items: TimelineItem[] = [buildInboundMessage()],
  overrides: Partial<Thread> = {},
): ReturnType<typeof renderMessaging> {
  mockThread(buildThread(overrides), items);
  const rendered = await renderMessaging(THREAD_PATH);
  await screen.findByLabelText("Conversation history");
  return rendered;
}

describe("timeline", () => {
  it("names the sender and status of an outbound text", async () => {
    await renderThread([buildOutboundMessage({ senderUserId: DANA.id, status: "delivered" })]);
    expect(await screen.findByText("Dana")).toBeOnTheScreen();
    expect(screen.getByText(/· Delivered$/)).toBeOnTheScreen();
  });

  it("names the author of an inbound group text", async () => {
    const lena = buildCounterpart({ address: "+12125550163", name: "Lena Park" });
    await renderThread([buildInboundMessage({ fromAddress: lena.address })], {
      counterparts: [buildCounterpart(), lena],
    });
    expect(screen.getByText("Lena Park")).toBeOnTheScreen();
  });

  it("shows a call and a transfer when their events arrive", async () => {
    const { emitEvent } = await renderThread();
    await emitEvent("call:ended", buildCall({ threadId: THREAD_ID, state: "missed" }));
    await emitEvent("transfer:new", buildThreadTransfer());
    expect(await screen.findByText("Missed call")).toBeOnTheScreen();
    expect(await screen.findByText(/^Dana transferred this to you/)).toBeOnTheScreen();
  });

  it("keeps the newer status when events arrive out of order", async () => {
    const { emitEvent } = await renderThread();
    await emitEvent("message:status", buildOutboundMessage({ status: "delivered", version: 3 }));
    await emitEvent("message:new", buildOutboundMessage({ status: "queued", version: 1 }));
    expect(await screen.findByText(/Delivered$/)).toBeOnTheScreen();
  });

  it("shows why a text failed and retries it", async () => {
    const message = buildOutboundMessage({ status: "failed", failureReason: "unreachable" });
    apiMock
      .onPost(`/messages/${message.id}/retry`)
      .reply(200, buildOutboundMessage({ version: 2 }));
    await renderThread([message]);
    expect(screen.getByText("Their phone couldn’t be reached.")).toBeOnTheScreen();

    await pressButton("Not sent – tap to retry");
    expect(await screen.findByText(/Sent$/)).toBeOnTheScreen();
  });

  it("names the recipient that a group text missed and retries it", async () => {
    const lena = buildCounterpart({ address: "+12125550163", name: "Lena Park" });
    const message = buildOutboundMessage({ status: "sent", failedAddresses: [lena.address] });
    apiMock
      .onPost(`/messages/${message.id}/retry`)
      .reply(200, buildOutboundMessage({ status: "delivered", version: 2 }));
    await renderThread([message], { counterparts: [buildCounterpart(), lena] });

    await pressButton("Not delivered to Lena Park – tap to retry");

    expect(await screen.findByText(/Delivered$/)).toBeOnTheScreen();
  });

  it("opens a link and leaves the rest as text", async () => {
    await renderThread([buildInboundMessage({ body: "<b>See</b> example.com/a or file:///etc" })]);
    expect(screen.getAllByRole("link")).toHaveLength(1);
    fireEvent.press(screen.getByRole("link"));
    expect(openURL).toHaveBeenCalledWith("https://example.com/a");
  });

  it("copies a text after a long press", async () => {
    await renderThread();
    fireEvent(screen.getByText("The heater is leaking."), "longPress");
    await pressButton("Copy text");
    expect(setStringAsync).toHaveBeenCalledWith("The heater is leaking.");
  });

  it("pages through all pictures of a message in the viewer", async () => {
    const media = ["a", "b", "c"].map((key) => buildPicture({ key }));
    await renderThread([buildInboundMessage({ media })]);
    await pressButton("Picture 2 of 3");
    await pressButton("Next picture");
    expect(screen.getByText("3 of 3")).toBeOnTheScreen();
  });

  it("shows who is typing until the event expires", async () => {
    const { emitEvent } = await renderThread();
    await emitEvent("typing:changed", { threadId: THREAD_ID, userId: DANA.id });
    await screen.findByText("Dana is typing");
    await act(() => jest.advanceTimersByTimeAsync(TYPING_EXPIRY_MS));
    expect(screen.queryByText("Dana is typing")).toBeNull();
  });

  it("edits the user's own note", async () => {
    const note = buildNote({ authorId: ALEX.id });
    apiMock.onPatch(`/notes/${note.id}`).reply(200, { ...note, body: "Valve is on order." });
    await renderThread([note]);
    await pressButton("Note options");
    await pressButton("Edit note");
    fireEvent.changeText(screen.getByDisplayValue(note.body), "Valve is on order.");
    await pressButton("Save");
    expect(await screen.findByText("Valve is on order.")).toBeOnTheScreen();
  });

  it("asks before it discards an edited note", async () => {
    const note = buildNote({ authorId: ALEX.id });
    await renderThread([note]);
    await pressButton("Note options");
    await pressButton("Edit note");
    fireEvent.changeText(screen.getByDisplayValue(note.body), "Valve is on order.");
    await pressButton("Close");
    expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("opens at an old item", async () => {
    const oldMessage = buildInboundMessage({ id: "message-old", body: "Invoice 1042?" });
    mockThread(buildThread());
    apiMock
      .onGet(`${THREAD_PATH}/items`)
      .reply(({ params }) => [
        200,
        buildTimelinePage(params.around === oldMessage.id ? [oldMessage] : []),
      ]);
    await renderMessaging(`${THREAD_PATH}?itemId=${oldMessage.id}`);
    expect(await screen.findByTestId("highlighted-item")).toHaveTextContent(/Invoice 1042/);
  });
});

describe("teamwork", () => {
  it("marks an unread thread read, once", async () => {
    apiMock.onPatch(THREAD_PATH).reply(200, buildThread({ version: 2 }));
    await renderThread(undefined, { unreadBy: [ALEX.id] });
    await waitFor(() =>
      expect(getRequestBodies("patch", THREAD_PATH)).toEqual([{ isUnread: false }]),
    );
  });

  it("marks a visible thread read when its ringing call is missed", async () => {
    apiMock.onPatch(THREAD_PATH).reply(200, buildThread({ version: 3 }));
    const ringing = buildSnippet({ type: "call", callState: "ringing" });
    const { emitEvent } = await renderThread(undefined, { snippet: ringing });
    const snippet = { ...ringing, callState: "missed" };
    await emitEvent("thread:updated", buildThread({ snippet, unreadBy: [ALEX.id], version: 2 }));
    await waitFor(() =>
      expect(getRequestBodies("patch", THREAD_PATH)).toEqual([{ isUnread: false }]),
    );
  });

  it("assigns the thread", async () => {
    apiMock.onPatch(THREAD_PATH).reply(200, buildThread({ assigneeId: DANA.id, version: 2 }));
    await renderThread();
    await pressButton("Assign");
    fireEvent.press(await screen.findByRole("radio", { name: /Dana Whitfield/ }));
    expect(await screen.findByRole("button", { name: "Assigned to Dana" })).toBeOnTheScreen();
  });

  it("offers a transfer only to teammates who can see the number", async () => {
    const tom = buildMember({ id: "user-tom", name: "Tom Becker" });
    apiMock.onGet("/members").reply(200, buildPage([ALEX, DANA, tom]));
    await renderThread();
    await pressButton("Transfer");
    expect(await screen.findByRole("radio")).toHaveTextContent(/Dana Whitfield/);
  });

  it("transfers the thread", async () => {
    apiMock.onPost("/transfers").reply(201);
    await renderThread();
    await pressButton("Transfer");
    fireEvent.press(await screen.findByRole("radio", { name: /Dana/ }));
    await pressButton("Transfer to Dana");
    await screen.findByText("Transferred to Dana");
    expect(getRequestBodies("post", "/transfers")).toEqual([
      { threadId: THREAD_ID, toUserId: DANA.id, kind: "cold" },
    ]);
  });

  it("adds an unknown number as a contact", async () => {
    const counterparts = [buildCounterpart({ contactId: null, name: null })];
    const { getUrl } = await renderThread(undefined, { counterparts });
    await pressButton("Add contact");
    expect(decodeURIComponent(getUrl())).toBe(`/contacts/new?number=${CUSTOMER_E164}`);
  });
});

describe("restrictions", () => {
  it.each([
    ["opted_out", /^Maria Santos unsubscribed/],
    ["no_reply_address", "This sender doesn’t accept replies."],
    ["withheld", /^This caller hid their number/],
    ["number_released", /read-only\.$/],
  ] as const)("%s replaces the field with an explanation", async (sendRestriction, text) => {
    const counterparts = [buildCounterpart({ isOptedOut: true })];
    await renderThread(undefined, { sendRestriction, counterparts });
    expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.queryByLabelText("Write a text")).toBeNull();
  });

  it("becomes read-only when its number is released", async () => {
    const { emitEvent } = await renderThread();
    mockThread(buildThread({ sendRestriction: "number_released" }));
    await emitEvent("number:updated", buildNumber({ status: "released" }));
    expect(await screen.findByText(/read-only\.$/)).toBeOnTheScreen();
  });

  it("blocks a number after a confirmation", async () => {
    apiMock.onPost("/blocks").reply(201);
    await renderThread();
    await pressButton(/^Maria Santos/);
    await pressButton("Block number");
    expect(getRequestBodies("post", "/blocks")).toEqual([]);
    await pressButton("Block");
    expect(getRequestBodies("post", "/blocks")).toEqual([{ address: CUSTOMER_E164 }]);
  });

  it("restores the field after unblocking", async () => {
    apiMock.onDelete("/blocks").reply(204);
    const counterparts = [buildCounterpart({ isBlocked: true })];
    await renderThread(undefined, { sendRestriction: "blocked", counterparts });
    mockThread(buildThread());
    await pressButton("Unblock");
    expect(await screen.findByLabelText("Write a text")).toBeOnTheScreen();
  });

  it("explains a thread on a number that is not shared", async () => {
    apiMock.onGet(THREAD_PATH).reply(403, buildErrorBody("number_not_shared"));
    await renderMessaging(THREAD_PATH);
    expect(await screen.findByText("Conversation unavailable")).toBeOnTheScreen();
  });
});
