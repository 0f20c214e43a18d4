import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useKeepAwake } from "expo-keep-awake";

import { receiveCall } from "@/lib/calls/call-tracking";
import type { Call } from "@/lib/calls/types";
import { apiMock, buildErrorBody, buildPage, getRequestBodies } from "@/test/api-mock";
import { listCallActions, mockAnswerableCall } from "@/test/call-api-mock";
import { ALEX, buildMember, DANA } from "@/test/factories/accounts";
import {
  buildActiveCall,
  buildCall,
  buildCallAnsweredByDana,
  buildLiveTransfer,
  buildRingingCall,
  CALL_ID,
  SECOND_CALL_ID,
  UNKNOWN_CALLER,
} from "@/test/factories/calls";
import { FakeCallAudio } from "@/test/fakes/call-audio";
import { renderScreen } from "@/test/render";

import { CallBannerFrame } from "./call-banner";
import { CallOverlay } from "./call-overlay";

jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));

let callAudio: FakeCallAudio;
let getUrl: () => string;

const queryButton = (name: string) => screen.queryByRole("button", { name });
const emitCall = (call: Call) => act(async () => receiveCall(call));

async function pressButton(name: string): Promise<void> {
  const button = await screen.findByRole("button", { name });
  await act(async () => {
    fireEvent.press(button);
    await jest.advanceTimersByTimeAsync(0);
  });
}

async function renderRinging(call = buildRingingCall()): Promise<void> {
  const element = (
    <CallBannerFrame>
      <CallOverlay />
    </CallBannerFrame>
  );
  ({ getUrl } = await renderScreen(element, { services: { callAudio } }));
  await emitCall(call);
}

async function renderInCall(overrides: Partial<Call> = {}): Promise<void> {
  mockAnswerableCall(buildActiveCall(overrides));
  await renderRinging();
  await pressButton("Answer");
}

beforeEach(() => {
  jest.clearAllMocks();
  callAudio = new FakeCallAudio();
  apiMock.onGet("/calls").reply(503);
});

it("asks for the microphone before the first call", async () => {
  callAudio.permission = "undetermined";
  const requestPermission = jest.spyOn(callAudio, "requestMicrophonePermission");
  await renderScreen(<CallOverlay />, { services: { callAudio } });
  await waitFor(() => expect(requestPermission).toHaveBeenCalledTimes(1));
});

describe("Incoming call", () => {
  it("shows the business number, the routing path and who else rings", async () => {
    await renderRinging();
    expect(screen.getByText("Main (212) 555-0100 · Front desk")).toBeOnTheScreen();
    expect(await screen.findByText("Also ringing Dana")).toBeOnTheScreen();
  });

  it("names a withheld caller", async () => {
    await renderRinging(buildRingingCall({ counterpart: { ...UNKNOWN_CALLER, e164: null } }));
    expect(screen.getByText("No caller ID")).toBeOnTheScreen();
  });

  it("declines", async () => {
    await renderRinging();
    await pressButton("Decline");
    expect([queryButton("Answer"), listCallActions(CALL_ID)]).toEqual([null, ["decline"]]);
  });

  it("keeps ringing when the microphone is denied", async () => {
    callAudio.permission = "denied";
    await renderRinging();
    await pressButton("Answer");
    expect(screen.getByText("Microphone is off")).toBeOnTheScreen();
    expect(listCallActions(CALL_ID)).toEqual([]);
  });
});

describe("In-call", () => {
  it("counts the time since the answer", async () => {
    await renderInCall();
    await act(() => jest.advanceTimersByTimeAsync(5_200));
    expect(screen.getByRole("timer")).toHaveTextContent("00:05");
  });

  it("keeps the screen awake", async () => {
    await renderInCall();
    expect(useKeepAwake).toHaveBeenCalled();
  });

  it("mutes", async () => {
    await renderInCall();
    await pressButton("Mute");
    expect(callAudio.connections.get(CALL_ID)?.isMuted).toBe(true);
  });

  it("holds", async () => {
    await renderInCall();
    await pressButton("Hold");
    expect(screen.getByText("On hold")).toBeOnTheScreen();
    expect(listCallActions(CALL_ID)).toEqual(["answer", "hold"]);
  });

  it("sends keypad tones", async () => {
    await renderInCall();
    for (const name of ["Keypad", "4", "#"]) await pressButton(name);
    expect(callAudio.connections.get(CALL_ID)?.digits).toBe("4#");
  });

  it("toggles the speaker", async () => {
    await renderInCall();
    await pressButton("Speaker");
    expect(callAudio.routeState.current).toBe("speaker");
  });

  it("offers a menu of outputs when a Bluetooth headset is connected", async () => {
    callAudio.routeState = {
      current: "bluetooth",
      available: ["earpiece", "speaker", "bluetooth"],
    };
    await renderInCall();
    await pressButton("Bluetooth");
    fireEvent.press(screen.getByRole("radio", { name: "Phone" }));
    expect(callAudio.routeState.current).toBe("earpiece");
  });

  it("has no record button when the number forbids recording", async () => {
    await renderInCall();
    expect(queryButton("Record")).toBeNull();
  });

  it("starts recording", async () => {
    const call = buildActiveCall({ recordingEnabled: true, isRecording: true, version: 3 });
    apiMock.onPost(`/calls/${CALL_ID}/recording`).reply(200, call);
    await renderInCall({ recordingEnabled: true });
    await pressButton("Record");
    expect(screen.getByText("Recording")).toBeOnTheScreen();
  });

  it("shows an interruption of the audio", async () => {
    await renderInCall();
    act(() => callAudio.emitState(CALL_ID, "interrupted"));
    expect(screen.getByText("Reconnecting…")).toBeOnTheScreen();
  });

  it("opens Call detail when the caller hangs up", async () => {
    await renderInCall();
    await emitCall(buildCall());
    expect(getUrl()).toBe(`/calls/${CALL_ID}`);
  });

  it("returns from the banner to the call", async () => {
    await renderInCall();
    await pressButton("Minimize call");
    expect(queryButton("Hold")).toBeNull();
    await pressButton("Return to call");
    expect(queryButton("Hold")).toBeOnTheScreen();
  });

  it("hides the recording indicator during a hold, which is not recorded", async () => {
    await renderInCall({ isRecording: true });
    expect(screen.getByText("Recording")).toBeOnTheScreen();
    await pressButton("Hold");
    expect(screen.queryByText("Recording")).toBeNull();
  });

  it("disables Swap during a transfer", async () => {
    await renderInCall();
    const id = SECOND_CALL_ID;
    mockAnswerableCall(buildActiveCall({ id }));
    await emitCall(buildRingingCall({ id }));
    await pressButton("Hold and answer");
    await emitCall(
      buildActiveCall({ id, version: 3, state: "transferring", transfer: buildLiveTransfer() }),
    );
    expect(queryButton("Swap")).toBeDisabled();
  });

  it("swaps to the held call", async () => {
    await renderInCall();
    mockAnswerableCall(buildActiveCall({ id: SECOND_CALL_ID, counterpart: UNKNOWN_CALLER }));
    await emitCall(buildRingingCall({ id: SECOND_CALL_ID, counterpart: UNKNOWN_CALLER }));
    await pressButton("Hold and answer");
    await pressButton("Swap");
    expect(screen.getByRole("heading", { name: "James Okafor" })).toBeOnTheScreen();
    expect([...callAudio.connections.values()].map(({ isHeld }) => isHeld)).toEqual([false, true]);
  });
});

describe("transfer", () => {
  const transferringCall = (overrides = {}) =>
    buildActiveCall({ version: 3, state: "transferring", transfer: buildLiveTransfer(overrides) });

  async function openSheet(targetName: RegExp): Promise<void> {
    await renderInCall();
    await pressButton("Transfer");
    fireEvent.press(await screen.findByRole("radio", { name: targetName }));
  }

  it("lists only teammates with access to the number", async () => {
    apiMock
      .onGet("/members")
      .reply(200, buildPage([ALEX, DANA, buildMember({ id: "tom", name: "Tom" })]));
    await openSheet(/Dana/);
    expect(screen.queryByRole("radio", { name: /Tom|Alex/ })).toBeNull();
  });

  it("starts a warm transfer", async () => {
    apiMock.onPost("/transfers").reply(201, { transfer: null, call: transferringCall() });
    await openSheet(/Dana/);
    await pressButton("Talk to Dana first");
    expect(await screen.findByText("Calling Dana…")).toBeOnTheScreen();
  });

  it("transfers now to an external number", async () => {
    const call = buildActiveCall({ version: 3, state: "transferring", participants: [] });
    apiMock.onPost("/transfers").reply(201, { transfer: null, call });
    await openSheet(/External number/);
    fireEvent.press(screen.getByText("Transfer now"));
    fireEvent.changeText(screen.getByLabelText("Phone number"), "212 555 0142");
    await pressButton("Transfer to (212) 555-0142");
    expect(getRequestBodies("post", "/transfers")).toEqual([
      { callId: CALL_ID, kind: "cold", toE164: "+12125550142" },
    ]);
    expect(await screen.findByText("Call transferred")).toBeOnTheScreen();
  });

  it("refuses an emergency number as the target", async () => {
    await openSheet(/External number/);
    fireEvent.changeText(screen.getByLabelText("Phone number"), "911");
    await pressButton("Transfer call");
    expect(await screen.findByText(/can’t make emergency calls/)).toBeOnTheScreen();
  });

  it("shows the server's refusal in the sheet", async () => {
    apiMock.onPost("/transfers").reply(409, buildErrorBody("member_unavailable"));
    await openSheet(/Dana/);
    await pressButton("Talk to Dana first");
    expect(await screen.findByText(/teammate is away/)).toBeOnTheScreen();
  });

  it("says that the call has returned when the target declines", async () => {
    await renderInCall();
    await emitCall(transferringCall());
    await emitCall(buildActiveCall({ version: 4 }));
    expect(screen.getByText(/The call is back with you/)).toBeOnTheScreen();
  });

  it("leaves the call when the target accepts", async () => {
    await renderInCall();
    await emitCall(transferringCall({ state: "consulting" }));
    await emitCall({ ...buildCallAnsweredByDana(), version: 4 });
    expect([getUrl(), callAudio.connections.size]).toEqual([`/calls/${CALL_ID}`, 0]);
  });

  it("lets the target accept after talking", async () => {
    const transfer = buildLiveTransfer({
      state: "consulting",
      fromUserId: DANA.id,
      toUserId: ALEX.id,
    });
    apiMock
      .onPost(`/calls/${CALL_ID}/transfer/complete`)
      .reply(200, buildActiveCall({ version: 3 }));
    await renderInCall({ state: "transferring", transfer });
    await pressButton("Accept transfer");
    await waitFor(() => expect(screen.getByRole("timer")).toBeOnTheScreen());
  });
});
