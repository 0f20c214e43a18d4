import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { VoicemailList } from "@/components/voicemail/voicemail-list";
import { upsertCall } from "@/lib/calls/call-cache";
import type { Call } from "@/lib/calls/types";
import { applyServerEvent } from "@/lib/realtime/event-table";
import { apiMock, buildPage, getRequestBodies } from "@/test/api-mock";
import { ALEX, DANA } from "@/test/factories/accounts";
import {
  buildCall,
  buildMissedCall,
  buildRecordedCall,
  buildRingingCall,
  buildVoicemailCall,
  CALL_ID,
} from "@/test/factories/calls";
import { getLatestAudioPlayer } from "@/test/fakes/expo-audio";
import { renderScreen } from "@/test/render";

import { CallList } from "./call-list";
import { CallTimelineItem } from "./call-timeline-item";

function renderList(List: typeof CallList, calls: Call[]) {
  apiMock.onGet("/calls").reply(200, buildPage(calls));
  return renderScreen(<List numberId={null} />);
}

describe("Calls", () => {
  it.each([
    ["Answered by Dana · 3:24", buildCall()],
    ["You called · 3:24", buildCall({ direction: "out", placedByUserId: ALEX.id })],
    ["Missed", buildMissedCall()],
    ["Busy", buildMissedCall({ direction: "out", endReason: "busy" })],
    ["Voicemail · 0:42", buildVoicemailCall()],
  ])("describes a call as %s", async (expected, call) => {
    await renderList(CallList, [call]);
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it("opens the thread at the call", async () => {
    const { getUrl } = await renderList(CallList, [buildCall()]);
    fireEvent.press(await screen.findByText("James Okafor"));
    expect(getUrl()).toBe(`/threads/thread-james?itemId=${CALL_ID}`);
  });

  it("adds a new call under today's heading", async () => {
    const { queryClient } = await renderList(CallList, []);
    await screen.findByText("No calls yet");
    act(() => upsertCall(queryClient, buildMissedCall({ startedAt: new Date().toISOString() })));
    expect(await screen.findByRole("heading", { name: "Today" })).toBeOnTheScreen();
  });

  it("ignores an event that is older than the row", async () => {
    const { queryClient } = await renderList(CallList, [buildMissedCall()]);
    await screen.findByText("Missed");
    await act(async () => {
      upsertCall(queryClient, buildRingingCall());
      await jest.advanceTimersByTimeAsync(0);
    });
    expect(screen.getByText("Missed")).toBeOnTheScreen();
  });
});

describe("Missed calls", () => {
  async function renderMissedCalls(): ReturnType<typeof renderList> {
    const rendered = await renderList(CallList, []);
    apiMock.onGet("/calls").reply(({ params }) => {
      const isMissedQuery = params.state === "missed" && params.direction === "in";
      return [200, buildPage(isMissedQuery ? [buildMissedCall()] : [])];
    });
    fireEvent.press(screen.getByRole("button", { name: "Missed calls" }));
    await screen.findByText("Missed");
    return rendered;
  }

  it("leaves out an unanswered outbound call", async () => {
    const { queryClient } = await renderMissedCalls();
    await act(async () => {
      upsertCall(queryClient, buildMissedCall({ id: "call-2", direction: "out" }));
      await jest.advanceTimersByTimeAsync(0);
    });
    expect(screen.getAllByText("James Okafor")).toHaveLength(1);
  });

  it("drops a call whose voicemail arrives late", async () => {
    const { queryClient } = await renderMissedCalls();
    act(() => upsertCall(queryClient, buildVoicemailCall()));
    expect(await screen.findByText("No missed calls")).toBeOnTheScreen();
  });
});

describe("Voicemail", () => {
  async function playVoicemail(): Promise<void> {
    await renderList(VoicemailList, [buildVoicemailCall()]);
    fireEvent.press(
      await screen.findByRole("button", { name: "Play voicemail from James Okafor" }),
    );
    await waitFor(() => expect(getLatestAudioPlayer().paused).toBe(false));
  }

  it("plays in its row", async () => {
    await playVoicemail();
    expect(screen.getByRole("slider")).toBeOnTheScreen();
  });

  it("is marked heard when it has played to its end", async () => {
    apiMock
      .onPost(`/calls/${CALL_ID}/heard`)
      .reply(200, buildVoicemailCall({ heardBy: [ALEX.id] }));
    await playVoicemail();
    act(() => getLatestAudioPlayer().emitStatus({ didJustFinish: true }));
    await screen.findByRole("button", { name: "Mark unheard" });
    expect(getRequestBodies("post", `/calls/${CALL_ID}/heard`)).toEqual([{ isHeard: true }]);
  });

  it("names the teammate who has heard it", async () => {
    await renderList(VoicemailList, [buildVoicemailCall({ heardBy: [DANA.id] })]);
    expect(await screen.findByText("Heard by Dana")).toBeOnTheScreen();
  });

  it("marks all as heard", async () => {
    apiMock.onGet("/voicemails/unheard-count").reply(200, { count: 3 });
    apiMock.onPost("/voicemails/heard").reply(() => {
      apiMock.onGet("/voicemails/unheard-count").reply(200, { count: 0 });
      return [204];
    });
    await renderList(VoicemailList, [buildVoicemailCall()]);
    await screen.findByText("3 new voicemails");

    fireEvent.press(screen.getByRole("button", { name: "Mark all heard" }));

    await waitFor(() => expect(screen.queryByText("3 new voicemails")).toBeNull());
  });

  it("updates the count when another device marks all as heard", async () => {
    apiMock.onGet("/voicemails/unheard-count").reply(200, { count: 3 });
    const { queryClient } = await renderList(VoicemailList, [buildVoicemailCall()]);
    await screen.findByText("3 new voicemails");
    apiMock.onGet("/voicemails/unheard-count").reply(200, { count: 0 });

    applyServerEvent("voicemails:heard", { userId: ALEX.id }, { queryClient, userId: ALEX.id });

    await waitFor(() => expect(screen.queryByText("3 new voicemails")).toBeNull());
  });

  it("leaves out a call without a voicemail", async () => {
    const { queryClient } = await renderList(VoicemailList, []);
    await screen.findByText("No voicemail");
    await act(async () => {
      upsertCall(queryClient, buildMissedCall());
      await jest.advanceTimersByTimeAsync(0);
    });
    expect(screen.getByText("No voicemail")).toBeOnTheScreen();
  });
});

describe("timeline item", () => {
  it.each([
    ["Leaking water heater.", buildRecordedCall(), `/calls/${CALL_ID}`],
    ["Could someone come by on Thursday?", buildVoicemailCall(), `/voicemails/${CALL_ID}`],
  ])("opens the detail screen from its preview %j", async (preview, call, expectedUrl) => {
    const { getUrl } = await renderScreen(<CallTimelineItem call={call} />);
    fireEvent.press(screen.getByText(preview));
    expect(getUrl()).toBe(expectedUrl);
  });

  it("calls a missed caller back from the same business number", async () => {
    const call = buildMissedCall();
    await renderScreen(<CallTimelineItem call={call} />);
    fireEvent.press(await screen.findByRole("button", { name: "Call back" }));
    await waitFor(() =>
      expect(getRequestBodies("post", "/calls")).toMatchObject([
        { numberId: call.numberId, toE164: call.fromE164 },
      ]),
    );
  });
});
