import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { upsertCall } from "@/lib/calls/call-cache";
import type { Call } from "@/lib/calls/types";
import { apiMock, buildErrorBody, buildPage, getRequestBodies } from "@/test/api-mock";
import { ALEX, buildCurrentUser, DANA } from "@/test/factories/accounts";
import {
  buildCall,
  buildRecordedCall,
  buildRoutingLogEntry,
  buildVoicemailCall,
  CALL_ID,
  UNKNOWN_CALLER,
} from "@/test/factories/calls";
import { pressButton } from "@/test/interactions";
import { renderScreen } from "@/test/render";

import { CallDetailScreen } from "./call-detail-screen";

const CALL_PATH = `/calls/${CALL_ID}`;
const PENDING_SUMMARY = { summary: null, summaryState: "pending" } as const;

async function renderDetail(call: Call, user = buildCurrentUser()) {
  apiMock.onGet(CALL_PATH).reply(200, call);
  apiMock.onGet(`${CALL_PATH}/notes`).reply(200, buildPage([]));
  const app = await renderScreen(<CallDetailScreen callId={CALL_ID} title="Call" />, { user });
  await screen.findByRole("button", { name: "Add note" });
  return app;
}

it.each(["Incoming", "3:24", "Dana", "spring", "8 s"])("shows the fact %s", async (text) => {
  await renderDetail(buildCall({ campaignTag: "spring" }));
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it("has no summary section when none was requested", async () => {
  await renderDetail(buildRecordedCall({ summary: null, summaryState: "none" }));
  expect(screen.queryByText(/Summary/)).toBeNull();
});

it("replaces a pending summary when its event arrives", async () => {
  const { queryClient } = await renderDetail(buildRecordedCall(PENDING_SUMMARY));
  expect(screen.getByText("Summary pending")).toBeOnTheScreen();
  act(() => upsertCall(queryClient, buildRecordedCall({ version: 101 })));
  expect(await screen.findByText("Leaking water heater.")).toBeOnTheScreen();
});

it("retries a failed summary", async () => {
  apiMock.onPost(`${CALL_PATH}/summary`).reply(200, buildRecordedCall(PENDING_SUMMARY));
  await renderDetail(buildRecordedCall({ summary: null, summaryState: "failed" }));
  await pressButton("Retry summary");
  expect(await screen.findByText("Summary pending")).toBeOnTheScreen();
});

it("expands a long transcript", async () => {
  const transcriptSegments = [0, 1, 2, 3].map((index) => ({
    startSec: index,
    text: `Line ${index}`,
  }));
  await renderDetail(buildRecordedCall({ transcript: "word ".repeat(200), transcriptSegments }));
  expect(screen.queryByText("Line 3")).toBeNull();
  await pressButton("Show all");
  expect(screen.getByText("Line 3")).toBeOnTheScreen();
});

it("lists the routing path in order", async () => {
  const routingLog = [
    buildRoutingLogEntry({ type: "menuChoice", digit: "1" }),
    buildRoutingLogEntry({ type: "rang", name: "Sales", userIds: [ALEX.id, DANA.id] }),
    buildRoutingLogEntry({ type: "declined", userIds: [ALEX.id] }),
  ];
  await renderDetail(buildCall({ routingLog }));
  expect(screen.getAllByRole("listitem")).toHaveLength(3);
  expect(screen.getByText("Pressed 1")).toBeOnTheScreen();
  expect(await screen.findByText("Rang Sales: Alex and Dana")).toBeOnTheScreen();
  expect(screen.getByText("Alex declined")).toBeOnTheScreen();
});

it("adds a note", async () => {
  const note = {
    id: "note-1",
    body: "Bring a valve.",
    authorId: ALEX.id,
    createdAt: "2026-04-13T13:15:00Z",
  };
  await renderDetail(buildCall());
  apiMock.onPost(`${CALL_PATH}/notes`).reply(201, note);
  apiMock.onGet(`${CALL_PATH}/notes`).reply(200, buildPage([note]));
  await pressButton("Add note");
  fireEvent.changeText(screen.getByLabelText("Note"), note.body);
  await pressButton("Save note");
  expect(await screen.findByText(note.body)).toBeOnTheScreen();
});

it("keeps the text of a note that could not be saved", async () => {
  apiMock.onPost(`${CALL_PATH}/notes`).reply(500);
  await renderDetail(buildCall());
  await pressButton("Add note");
  fireEvent.changeText(screen.getByLabelText("Note"), "Bring a valve.");
  await pressButton("Save note");
  await screen.findByText(/having trouble/);
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Bring a valve.");
});

it("lets an admin delete the recording after a confirmation", async () => {
  apiMock.onDelete(`${CALL_PATH}/recording`).reply(200, buildCall({ version: 101 }));
  await renderDetail(buildRecordedCall());
  await pressButton("Delete recording");
  await pressButton("Delete");
  await waitFor(() => expect(screen.queryByRole("button", { name: "Play recording" })).toBeNull());
});

it("does not offer deletion to a member", async () => {
  await renderDetail(buildRecordedCall(), buildCurrentUser({ role: "member" }));
  expect(screen.queryByRole("button", { name: "Delete recording" })).toBeNull();
});

it("offers no call back to a withheld number", async () => {
  await renderDetail(buildCall({ counterpart: { ...UNKNOWN_CALLER, e164: null } }));
  expect(screen.queryByRole("button", { name: /^Call / })).toBeNull();
});

it("explains a call that the user may not see", async () => {
  apiMock.onGet(CALL_PATH).reply(403, buildErrorBody("permission_denied"));
  await renderScreen(<CallDetailScreen callId={CALL_ID} title="Call" />);
  expect(await screen.findByText(/isn’t shared with you/)).toBeOnTheScreen();
});

it("offers the Inbox instead of a retry for a call that does not exist", async () => {
  apiMock.onGet(CALL_PATH).reply(404, buildErrorBody("not_found"));
  await renderScreen(<CallDetailScreen callId={CALL_ID} title="Call" />);
  expect(await screen.findByRole("button", { name: "Go to Inbox" })).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Retry" })).toBeNull();
});

describe("a voicemail", () => {
  it("says when no speech was detected", async () => {
    await renderDetail(buildVoicemailCall({ transcript: "" }));
    expect(screen.getByText("No speech detected")).toBeOnTheScreen();
  });

  it("retries a failed transcript", async () => {
    const pendingCall = buildVoicemailCall({ transcript: null, transcriptState: "pending" });
    apiMock.onPost(`${CALL_PATH}/transcript`).reply(200, pendingCall);
    await renderDetail(buildVoicemailCall({ transcript: null, transcriptState: "failed" }));
    await pressButton("Retry transcript");
    expect(await screen.findByText("Transcribing…")).toBeOnTheScreen();
  });

  it("is marked heard", async () => {
    apiMock.onPost(`${CALL_PATH}/heard`).reply(200, buildVoicemailCall({ heardBy: [ALEX.id] }));
    await renderDetail(buildVoicemailCall());
    await pressButton("Mark heard");
    expect(await screen.findByText("Heard by Alex")).toBeOnTheScreen();
    expect(getRequestBodies("post", `${CALL_PATH}/heard`)).toEqual([{ isHeard: true }]);
  });
});
