import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { writeEntry } from "@/lib/outbox/entry-storage";
import type { Snippet, Thread } from "@/lib/threads/types";
import { apiMock, buildErrorBody, buildPage, getRequestBodies } from "@/test/api-mock";
import { ALEX, buildCurrentUser, buildNumber, DANA, MAIN_NUMBER } from "@/test/factories/accounts";
import {
  buildCounterpart,
  buildOutboxEntry,
  buildSnippet,
  buildThread,
  THREAD_ID,
} from "@/test/factories/threads";
import { pressButton } from "@/test/interactions";
import { chooseSelectValue } from "@/test/pickers";
import { mockThread, renderMessaging } from "@/test/render-messaging";

import * as describeSnippetModule from "./describe-snippet";

const EMPTY_MESSAGE = "No conversations yet. Get a number or start a text.";
const MARIA = buildThread();
const JAMES = buildThread({
  id: "thread-james",
  counterparts: [buildCounterpart({ address: "+12125550163", name: "James Okafor" })],
  lastActivityAt: "2027-01-07T14:00:00Z",
});

function mockThreads(threadsByFilter: Record<string, Thread[]>): void {
  apiMock
    .onGet("/threads")
    .reply(({ params }) => [200, buildPage(threadsByFilter[params.filter] ?? [])]);
}

function findRow(name: string | RegExp): ReturnType<typeof screen.findByRole> {
  return screen.findByRole("button", { name });
}

async function runRowAction(actionName: string): Promise<void> {
  const row = await findRow(/^Maria/);
  await act(async () => fireEvent(row, "accessibilityAction", { nativeEvent: { actionName } }));
}

describe("without threads", () => {
  beforeEach(() => mockThreads({}));

  it("leads an admin without a number to get one", async () => {
    apiMock.onGet("/numbers").reply(200, buildPage([]));
    const { getUrl } = await renderMessaging("/");
    await screen.findByText(EMPTY_MESSAGE);
    await pressButton("Get a number");
    expect(getUrl()).toBe("/settings/numbers/new");
  });

  it("does not offer a member to get a number", async () => {
    apiMock.onGet("/numbers").reply(200, buildPage([]));
    await renderMessaging("/", buildCurrentUser(DANA));
    await screen.findByText(EMPTY_MESSAGE);
    expect(screen.queryByRole("button", { name: "Get a number" })).toBeNull();
  });

  it("keeps the filters when every thread is done", async () => {
    mockThreads({ done: [buildThread({ state: "done" })] });
    await renderMessaging("/");
    await screen.findByText("All caught up");
    await pressButton("Done");
    expect(await findRow(/^Maria Santos/)).toBeOnTheScreen();
  });

  it("offers a retry after a failed request", async () => {
    apiMock.onGet("/threads").networkError();
    await renderMessaging("/");
    await findRow("Retry");
    mockThreads({ open: [MARIA] });
    await pressButton("Retry");
    expect(await findRow(/^Maria Santos/)).toBeOnTheScreen();
  });
});

it.each([THREAD_ID, null])(
  "leads to a failed text on an unshared number, with threadId %s",
  async (threadId) => {
    const failure = { threadId, numberId: "number-unshared", failureCode: "permission_denied" };
    await writeEntry(ALEX.id, buildOutboxEntry(failure));
    mockThreads({});
    apiMock.onGet(`/threads/${THREAD_ID}`).reply(403, buildErrorBody("permission_denied"));
    await renderMessaging("/");
    await pressButton(/Not sent: On my way\./);
    expect(await screen.findByRole("button", { name: "Delete" })).toBeOnTheScreen();
  },
);

it("lets a user who is away become available", async () => {
  apiMock.onPatch("/me").reply(200, buildCurrentUser());
  mockThreads({ open: [MARIA] });
  await renderMessaging("/", buildCurrentUser({ status: "away" }));

  await pressButton("I’m back");

  await waitFor(() => expect(getRequestBodies("patch", "/me")).toEqual([{ status: "available" }]));
  expect(screen.queryByText("You’re away")).toBeNull();
});

describe("a row", () => {
  it("names the contact, unread state, snippet, number and assignee", async () => {
    mockThreads({ open: [buildThread({ unreadBy: [ALEX.id], assigneeId: DANA.id })] });
    await renderMessaging("/");
    expect(
      await findRow(/^Maria Santos, Unread, The heater is leaking\., .*, Main, Assigned to Dana$/),
    ).toBeOnTheScreen();
  });

  it.each([
    [[buildCounterpart({ name: null })], "(212) 555-0142"],
    [[buildCounterpart({ name: null, address: "55501" })], "55501"],
    [[], "No caller ID"],
  ])("without a contact has the title of its sender: %j", async (counterparts, title) => {
    mockThreads({ open: [buildThread({ counterparts })] });
    await renderMessaging("/");
    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it.each<[Partial<Snippet>, string]>([
    [{ direction: "out", userId: DANA.id, text: "Paid." }, "Dana: Paid."],
    [{ direction: "out", messageStatus: "failed", text: "Soon." }, "Not sent: Soon."],
    [{ direction: "out", userId: null, text: "Sorry." }, "Auto-reply: Sorry."],
    [{ text: "", mediaCount: 2, imageCount: 2 }, "2 pictures"],
    [{ type: "call", callState: "missed" }, "Missed call"],
    [{ type: "call", callState: "voicemail", durationSec: 42 }, "Voicemail · 0:42"],
    [{ type: "transfer", userId: ALEX.id }, "Transferred to you"],
  ])("describes the snippet %j", async (snippet, text) => {
    mockThreads({ open: [buildThread({ snippet: buildSnippet(snippet) })] });
    await renderMessaging("/");
    expect(await screen.findByText(text)).toBeOnTheScreen();
  });
});

describe("with threads", () => {
  beforeEach(() => mockThreads({ open: [MARIA, JAMES] }));

  it("opens a thread", async () => {
    mockThread(MARIA);
    const { getUrl } = await renderMessaging("/");
    await pressButton(/^Maria/);
    expect(getUrl()).toBe(`/threads/${THREAD_ID}`);
  });

  it("filters by business number", async () => {
    const emergency = buildNumber({ id: "number-2", label: "Emergency", e164: "+12125550101" });
    apiMock.onGet("/numbers").reply(200, buildPage([MAIN_NUMBER, emergency]));
    apiMock
      .onGet("/threads")
      .reply(({ params }) => [
        200,
        buildPage(params.numberId === emergency.id ? [JAMES] : [MARIA]),
      ]);
    await renderMessaging("/");
    await findRow(/^Maria.*Main/);
    chooseSelectValue("Business number", emergency.id);
    expect(await findRow(/^James/)).toBeOnTheScreen();
  });

  it("loads the next page at the end of the list", async () => {
    apiMock
      .onGet("/threads")
      .reply(({ params }) => [200, params.cursor ? buildPage([JAMES]) : buildPage([MARIA], "2")]);
    await renderMessaging("/");
    expect(await findRow(/^James/)).toBeOnTheScreen();
  });

  it("rerenders only the row of an event", async () => {
    const { emitEvent } = await renderMessaging("/");
    await findRow(/^James.*Main/);
    const describeSnippet = jest.spyOn(describeSnippetModule, "describeSnippet");
    const snippet = buildSnippet({ text: "Any news?" });
    const lastActivityAt = "2027-01-09T14:00:00Z";
    await emitEvent("thread:updated", { ...JAMES, snippet, lastActivityAt, version: 2 });

    await screen.findByText("Any news?");
    const renderedTexts = describeSnippet.mock.calls.map(([, { text }]) => text);
    expect(new Set(renderedTexts)).toEqual(new Set(["Any news?"]));
  });

  it("ignores an event that is older than the row", async () => {
    mockThreads({ open: [{ ...MARIA, version: 3 }, JAMES] });
    const { emitEvent } = await renderMessaging("/");
    await findRow(/^Maria/);
    await emitEvent("thread:updated", { ...MARIA, state: "done", version: 2 });
    await emitEvent("thread:updated", { ...JAMES, state: "done", version: 2 });

    await waitFor(() => expect(screen.queryByText("James Okafor")).toBeNull());
    expect(screen.getByText("Maria Santos")).toBeOnTheScreen();
  });

  it("marks a thread done through a screen reader action, and undoes that", async () => {
    apiMock
      .onPatch(`/threads/${THREAD_ID}`)
      .reply(({ data }) => [200, { ...MARIA, ...JSON.parse(data), version: 2 }]);
    await renderMessaging("/");
    await runRowAction("toggleDone");
    await waitFor(() => expect(screen.queryByText("Maria Santos")).toBeNull());

    await pressButton("Undo");
    expect(await findRow(/^Maria/)).toBeOnTheScreen();
  });

  it("restores a row when the server refuses the change", async () => {
    apiMock.onPatch(`/threads/${THREAD_ID}`).reply(403, buildErrorBody("permission_denied"));
    await renderMessaging("/");
    await runRowAction("toggleDone");
    await screen.findByText("You don’t have permission to do that.");
    expect(await findRow(/^Maria/)).toBeOnTheScreen();
  });

  it("marks a thread unread from the long-press menu", async () => {
    apiMock.onPatch(`/threads/${THREAD_ID}`).reply(200, { ...MARIA, unreadBy: [ALEX.id] });
    await renderMessaging("/");
    fireEvent(await findRow(/^Maria/), "longPress");
    await pressButton("Mark unread");
    expect(await findRow(/^Maria Santos, Unread/)).toBeOnTheScreen();
    expect(getRequestBodies("patch", `/threads/${THREAD_ID}`)).toEqual([{ isUnread: true }]);
  });
});
