import { restoreSession, signIn, signOut, startSession } from "@/lib/auth";
import { apiMock, buildErrorBody, buildPage } from "@/test/api-mock";
import { listCallActions, mockAnswerableCall } from "@/test/call-api-mock";
import { buildCurrentUser, MAIN_NUMBER } from "@/test/factories/accounts";
import {
  buildActiveCall,
  buildCall,
  buildCallAnsweredByDana,
  buildJoinedCall,
  buildLiveTransfer,
  buildMissedCall,
  buildParticipant,
  buildRingingCall,
  CALL_ID,
  RING_TIMEOUT_MS,
  SECOND_CALL_ID,
} from "@/test/factories/calls";
import { FakeCallAudio } from "@/test/fakes/call-audio";
import { createFakeServices } from "@/test/fakes/services";

import { endCall, setHeld, setMuted } from "./call-controls";
import { answerCall, recoverCall, startCall } from "./call-joining";
import { findDeviceCall, useCallStore } from "./call-store";
import { receiveCall, synchronizeCalls } from "./call-tracking";
import { startCalls } from "./start-calls";

const CALL_PATH = `/calls/${CALL_ID}`;
const REJOINED_CALL = buildActiveCall({
  version: 9,
  participants: [buildParticipant({ legId: "leg-2" })],
});

let audio: FakeCallAudio;

const flushRequests = () => jest.advanceTimersByTimeAsync(0);
const getPhase = (callId = CALL_ID) => findDeviceCall(callId)?.phase;
const getNotice = () => useCallStore.getState().notice?.message;

async function joinCall(id = CALL_ID): Promise<void> {
  mockAnswerableCall(buildActiveCall({ id }));
  receiveCall(buildRingingCall({ id }));
  await answerCall(id);
  await flushRequests();
}

/** Delays the response to a POST until the returned function is called. */
function deferResponse(path: string, body: object): () => Promise<void> {
  let respond = (): void => {};
  const response = new Promise<[number, object]>(
    (resolve) => (respond = () => resolve([200, body])),
  );
  apiMock.onPost(path).reply(() => response);
  return async () => {
    respond();
    await flushRequests();
  };
}

beforeEach(async () => {
  jest.useFakeTimers();
  audio = new FakeCallAudio();
  const services = createFakeServices({ callAudio: audio });
  startSession(services);
  startCalls(services);
  await restoreSession();
  await signIn("token", buildCurrentUser());
  apiMock.onGet("/calls").networkError();
});

describe("ringing", () => {
  it("does not ring for a call that rings only teammates", () => {
    receiveCall(buildRingingCall({ ringingUserIds: ["user-dana"] }));
    expect(getPhase()).toBeUndefined();
  });

  it("keeps ringing when a teammate declines", () => {
    receiveCall(buildRingingCall());
    receiveCall(buildRingingCall({ version: 2, ringingUserIds: ["user-alex"] }));
    expect(getPhase()).toBe("ringing");
  });

  it.each([
    ["a teammate answers", buildCallAnsweredByDana()],
    ["the user's other device answers", buildActiveCall()],
    ["the caller hangs up", buildMissedCall()],
  ])("stops when %s", (_, call) => {
    receiveCall(buildRingingCall());
    receiveCall(call);
    expect(useCallStore.getState()).toMatchObject({ calls: [], endedCallId: null });
  });

  it("ignores a ring event that arrives after the call's end", () => {
    receiveCall(buildMissedCall());
    receiveCall(buildRingingCall());
    expect(getPhase()).toBeUndefined();
  });

  it("does not ring again for a snapshot that precedes the decline's response", async () => {
    deferResponse(`${CALL_PATH}/decline`, buildMissedCall());
    receiveCall(buildRingingCall());
    void endCall(CALL_ID);
    receiveCall(buildRingingCall({ version: 2 }));
    expect(getPhase()).toBeUndefined();
  });

  it("ends an expired ring while the server is unreachable", async () => {
    apiMock.onGet(CALL_PATH).networkError();
    receiveCall(buildRingingCall());
    await jest.advanceTimersByTimeAsync(RING_TIMEOUT_MS + 2_000);
    expect(getPhase()).toBeUndefined();
  });

  it("keeps ringing on a device whose clock is ahead", async () => {
    const call = buildRingingCall({ ringExpiresAt: new Date(Date.now() - 60_000).toISOString() });
    apiMock.onGet(CALL_PATH).reply(200, call);
    receiveCall(call);
    await jest.advanceTimersByTimeAsync(9_000);
    expect(getPhase()).toBe("ringing");
  });

  it("rings for a call whose event was missed", async () => {
    apiMock.onGet("/calls").reply(200, buildPage([buildRingingCall()]));
    await synchronizeCalls();
    expect(getPhase()).toBe("ringing");
  });
});

describe("answering", () => {
  it("connects when the answered event precedes the response", async () => {
    const respond = deferResponse(`${CALL_PATH}/answer`, buildJoinedCall());
    receiveCall(buildRingingCall());
    void answerCall(CALL_ID);
    await flushRequests();
    receiveCall(buildActiveCall({ version: 3 }));
    await respond();
    expect(findDeviceCall(CALL_ID)).toMatchObject({ phase: "connected", call: { version: 3 } });
  });

  it("does not connect when the call ends before the response", async () => {
    const respond = deferResponse(`${CALL_PATH}/answer`, buildJoinedCall());
    receiveCall(buildRingingCall());
    void answerCall(CALL_ID);
    await flushRequests();
    receiveCall(buildCall());
    await respond();
    expect([getPhase(), audio.connections.size]).toEqual([undefined, 0]);
  });

  it("sends one answer for two taps", async () => {
    mockAnswerableCall();
    receiveCall(buildRingingCall());
    await Promise.all([answerCall(CALL_ID), answerCall(CALL_ID)]);
    expect(listCallActions(CALL_ID)).toEqual(["answer"]);
  });

  it("explains a lost race", async () => {
    apiMock.onPost(`${CALL_PATH}/answer`).reply(409, buildErrorBody("call_already_answered"));
    receiveCall(buildRingingCall());
    await answerCall(CALL_ID);
    expect([getPhase(), getNotice()]).toEqual([undefined, "This call was already answered."]);
  });

  it("hangs up after the response when the user ends the call during the answer", async () => {
    const respond = deferResponse(`${CALL_PATH}/answer`, buildJoinedCall());
    receiveCall(buildRingingCall());
    void answerCall(CALL_ID);
    await flushRequests();
    await endCall(CALL_ID);
    await respond();
    expect([listCallActions(CALL_ID), audio.connections.size]).toEqual([["answer", "hangup"], 0]);
  });

  it("does not hang up the call that the user's other device won", async () => {
    apiMock.onPost(`${CALL_PATH}/answer`).reply(async () => {
      await endCall(CALL_ID);
      return [409, buildErrorBody("call_already_answered")];
    });
    apiMock.onPost(`${CALL_PATH}/decline`).reply(200, buildActiveCall());
    receiveCall(buildRingingCall());
    await answerCall(CALL_ID);
    expect(listCallActions(CALL_ID)).toEqual(["answer", "decline"]);
  });

  it("returns the caller to routing when the audio never connects", async () => {
    audio.joinResult = "failed";
    await joinCall();
    expect(listCallActions(CALL_ID)).toEqual(["answer", "decline"]);
  });
});

describe("two calls", () => {
  it("continues the first call when a second caller rings and hangs up", async () => {
    await joinCall();
    receiveCall(buildRingingCall({ id: SECOND_CALL_ID }));
    receiveCall(buildMissedCall({ id: SECOND_CALL_ID }));
    expect([getPhase(), audio.connections.get(CALL_ID)?.isHeld]).toEqual(["connected", false]);
  });

  it("has audio again after holding one call, ending another and resuming", async () => {
    await joinCall();
    await joinCall(SECOND_CALL_ID);
    await endCall(SECOND_CALL_ID);
    setHeld(CALL_ID, false);
    await flushRequests();
    expect(listCallActions(CALL_ID)).toEqual(["answer", "hold", "resume"]);
    expect(audio.connections.get(CALL_ID)).toMatchObject({ isHeld: false, isMuted: false });
  });

  it("resumes the first call when a teammate wins the second", async () => {
    await joinCall();
    apiMock
      .onPost(`/calls/${SECOND_CALL_ID}/answer`)
      .reply(409, buildErrorBody("call_already_answered"));
    receiveCall(buildRingingCall({ id: SECOND_CALL_ID }));
    await answerCall(SECOND_CALL_ID);
    await flushRequests();
    expect(findDeviceCall(CALL_ID)).toMatchObject({ isHeld: false, call: { state: "active" } });
  });

  it("refuses a third call", async () => {
    await joinCall();
    await joinCall(SECOND_CALL_ID);
    await startCall({ numberId: MAIN_NUMBER.id, toE164: "+12125550142" });
    expect(getNotice()).toBe("End one of your calls first.");
  });
});

describe("hold", () => {
  it("stays on hold when the user takes a call on another device", async () => {
    await joinCall();
    receiveCall(buildActiveCall({ version: 3, state: "onHold" }));
    await flushRequests();
    expect([listCallActions(CALL_ID), findDeviceCall(CALL_ID)?.isHeld]).toEqual([["answer"], true]);
  });

  it("resumes when Resume is tapped before the hold's response", async () => {
    await joinCall();
    setHeld(CALL_ID, true);
    setHeld(CALL_ID, false);
    await flushRequests();
    expect(findDeviceCall(CALL_ID)).toMatchObject({ isHeld: false, call: { state: "active" } });
  });

  it("repeats a failed resume when the server is reachable again", async () => {
    await joinCall();
    setHeld(CALL_ID, true);
    await flushRequests();
    apiMock.onPost(`${CALL_PATH}/resume`).networkError();
    setHeld(CALL_ID, false);
    await flushRequests();

    apiMock.onPost(`${CALL_PATH}/resume`).reply(200, buildActiveCall({ version: 4 }));
    apiMock
      .onGet("/calls")
      .reply(200, buildPage([buildActiveCall({ version: 3, state: "onHold" })]));
    await jest.advanceTimersByTimeAsync(10_000);
    expect(findDeviceCall(CALL_ID)?.call.state).toBe("active");
  });

  it("holds a call that returns from a transfer during a personal call", async () => {
    await joinCall();
    receiveCall(buildActiveCall({ state: "transferring", transfer: buildLiveTransfer() }));
    setHeld(CALL_ID, true);
    receiveCall(buildActiveCall());
    await flushRequests();
    expect(listCallActions(CALL_ID)).toEqual(["answer", "hold"]);
  });
});

describe("a lost connection", () => {
  it("rejoins with new credentials and stays muted", async () => {
    await joinCall();
    setMuted(CALL_ID, true);
    mockAnswerableCall(REJOINED_CALL);
    audio.emitState(CALL_ID, "failed");
    await flushRequests();
    expect(audio.connections.get(CALL_ID)).toMatchObject({ username: "leg-2", isMuted: true });
  });

  it("rejoins when the server notices the loss first", async () => {
    await joinCall();
    mockAnswerableCall(REJOINED_CALL);
    receiveCall(
      buildActiveCall({ version: 3, participants: [buildParticipant({ state: "reconnecting" })] }),
    );
    await flushRequests();
    expect(findDeviceCall(CALL_ID)).toMatchObject({ legId: "leg-2", phase: "connected" });
  });

  it("retries until the network returns", async () => {
    await joinCall();
    apiMock.onPost(`${CALL_PATH}/answer`).networkError();
    audio.emitState(CALL_ID, "failed");
    await jest.advanceTimersByTimeAsync(5_000);
    mockAnswerableCall(REJOINED_CALL);
    await jest.advanceTimersByTimeAsync(2_000);
    expect(getPhase()).toBe("connected");
  });

  it("stops rejoining after 30 s without hanging up on the caller", async () => {
    await joinCall();
    apiMock.onPost(`${CALL_PATH}/answer`).networkError();
    audio.emitState(CALL_ID, "failed");
    await jest.advanceTimersByTimeAsync(30_000);
    expect([getPhase(), getNotice()]).toEqual([undefined, "The call lost its connection."]);
    expect(listCallActions(CALL_ID)).not.toContain("hangup");
  });

  it("rejoins a call that outlived the app's process", async () => {
    mockAnswerableCall(REJOINED_CALL);
    await recoverCall(buildActiveCall());
    expect(getPhase()).toBe("connected");
  });
});

describe("ending", () => {
  it("notices an end whose event was missed", async () => {
    await joinCall();
    apiMock.onGet("/calls").reply(200, buildPage([]));
    apiMock.onGet(CALL_PATH).reply(200, buildCall());
    await jest.advanceTimersByTimeAsync(10_000);
    expect(useCallStore.getState()).toMatchObject({ calls: [], endedCallId: CALL_ID });
  });

  it("closes the audio before the server confirms the hang-up", async () => {
    await joinCall();
    deferResponse(`${CALL_PATH}/hangup`, buildCall());
    void endCall(CALL_ID);
    expect(audio.connections.size).toBe(0);
  });

  it("closes the audio on sign-out", async () => {
    await joinCall();
    void signOut();
    expect([getPhase(), audio.connections.size]).toEqual([undefined, 0]);
  });
});

it("repeats a lost outbound request with the same clientId", async () => {
  apiMock.onPost("/calls").timeoutOnce().onPost("/calls").replyOnce(201, buildJoinedCall());
  void startCall({ numberId: MAIN_NUMBER.id, toE164: "+12125550142" });
  await jest.advanceTimersByTimeAsync(500);
  const [firstRequest, secondRequest] = apiMock.history.post;
  expect([getPhase(), secondRequest?.data]).toEqual(["connected", firstRequest?.data]);
});
