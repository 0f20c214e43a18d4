import {
  callKeepModule,
  emitConnectionState,
  emitIceCandidate,
  getLastConnectionIds,
  inCallManagerModule,
  webRtcModule,
} from "@/test/fakes/call-audio-native-modules";
import { FakeSipWebSocket } from "@/test/fakes/sip-web-socket";

import { getRecordingPermissionsAsync } from "expo-audio";
import { DeviceEventEmitter, Platform } from "react-native";

import { createCallAudio } from "./call-audio";
import {
  CONNECT_TIMEOUT_MS,
  ICE_GATHERING_TIMEOUT_MS,
  INTERRUPTION_TIMEOUT_MS,
} from "./call-audio-connection";
import type { AudioConnectionState, CallAudio, LegCredentials } from "./call-audio-types";

jest.mock("expo-audio", () => ({ getRecordingPermissionsAsync: jest.fn() }));

const CALL_ID = "call-1";
const LOCAL_TRACK_PC_ID = -1;
const CREDENTIALS: LegCredentials = {
  websocketUrl: "wss://phone.example.com/ws",
  sipUri: "sip:device-1@ringfolk.invalid",
  username: "device-1",
  password: "secret",
  targetUri: "sip:join@ringfolk.invalid",
  iceServers: [],
};
const TURN_CREDENTIALS: LegCredentials = {
  ...CREDENTIALS,
  iceServers: [{ urls: ["turn:turn.example.com"], username: "user", credential: "secret" }],
};
const SYSTEM_ROUTES = [
  { name: "Speaker", type: "Speaker" },
  { name: "iPhone Microphone", type: "Phone" },
  { name: "Van", type: "Bluetooth", selected: true },
];

let callAudio: CallAudio;
let states: AudioConnectionState[];

async function flushEvents(): Promise<void> {
  await jest.advanceTimersByTimeAsync(10);
}

async function startJoin(credentials = CREDENTIALS, callId = CALL_ID): Promise<FakeSipWebSocket> {
  callAudio.joinCall(callId, credentials);
  await flushEvents();
  emitIceCandidate();
  await flushEvents();
  return FakeSipWebSocket.instances.at(-1)!;
}

async function connectCall(callId = CALL_ID): Promise<FakeSipWebSocket> {
  const socket = await startJoin(CREDENTIALS, callId);
  emitConnectionState("connected");
  return socket;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  Object.assign(globalThis, { WebSocket: FakeSipWebSocket });
  states = [];
  callAudio = createCallAudio();
  callAudio.subscribe((event) => {
    if (event.type === "connectionStateChanged") states.push(event.state);
  });
});

afterEach(() => {
  callAudio.leaveCall(CALL_ID);
  jest.clearAllTimers();
});

describe("joining", () => {
  it("calls the target with the leg's credentials and never registers", async () => {
    const socket = await startJoin();

    expect(socket.url).toBe(CREDENTIALS.websocketUrl);
    expect(socket.findLastRequest("INVITE")).toContain("INVITE sip:join@ringfolk.invalid");
    expect(socket.findLastRequest("INVITE")).toContain('username="device-1"');
    expect(socket.findLastRequest("REGISTER")).toBeUndefined();
  });

  it("reports connected only once media flows", async () => {
    await startJoin();
    expect(states).toEqual(["connecting"]);

    emitConnectionState("connected");
    expect(states).toEqual(["connecting", "connected"]);
  });

  it("waits for a relay candidate when there is a TURN server", async () => {
    const socket = await startJoin(TURN_CREDENTIALS);
    emitIceCandidate("candidate:2 1 udp 41885439 192.0.2.9 60000 typ relay");
    await flushEvents();

    expect(socket.findLastRequest("INVITE")).toContain("typ relay");
  });

  it("calls without a relay candidate when the TURN server does not answer", async () => {
    const socket = await startJoin(TURN_CREDENTIALS);
    await jest.advanceTimersByTimeAsync(ICE_GATHERING_TIMEOUT_MS);

    expect(socket.findLastRequest("INVITE")).toContain("typ host");
  });

  it("fails when media does not flow within the timeout", async () => {
    await startJoin();
    await jest.advanceTimersByTimeAsync(CONNECT_TIMEOUT_MS);

    expect(states).toEqual(["connecting", "failed"]);
  });

  it("fails when the microphone cannot be opened", async () => {
    webRtcModule.getUserMedia.mockImplementationOnce((_constraints, _succeed, fail) =>
      fail("NotReadableError", "The device is in use."),
    );
    callAudio.joinCall(CALL_ID, CREDENTIALS);
    await flushEvents();

    expect(states).toEqual(["connecting", "failed"]);
  });
});

describe("during a call", () => {
  it("mutes the microphone track", async () => {
    await connectCall();
    callAudio.setMuted(CALL_ID, true);

    expect(webRtcModule.mediaStreamTrackSetEnabled.mock.calls).toEqual([
      [LOCAL_TRACK_PC_ID, getLastConnectionIds().microphoneTrackId, false],
    ]);
  });

  it("silences both directions of the held call and not the other call", async () => {
    await connectCall();
    const { pcId, microphoneTrackId } = getLastConnectionIds();
    await connectCall("call-2");
    callAudio.setHeld(CALL_ID, true);
    callAudio.leaveCall("call-2");

    expect(webRtcModule.mediaStreamTrackSetEnabled.mock.calls).toEqual([
      [LOCAL_TRACK_PC_ID, microphoneTrackId, false],
      [pcId, "remote", false],
    ]);
  });

  it("stays muted after a rejoin", async () => {
    await connectCall();
    callAudio.setMuted(CALL_ID, true);
    await connectCall();

    expect(webRtcModule.mediaStreamTrackSetEnabled).toHaveBeenLastCalledWith(
      LOCAL_TRACK_PC_ID,
      getLastConnectionIds().microphoneTrackId,
      false,
    );
  });

  it("sends a digit as SIP INFO", async () => {
    const socket = await connectCall();
    callAudio.sendDtmf(CALL_ID, "#");

    expect(socket.findLastRequest("INFO")).toContain("Signal=#");
  });

  it("recovers from a short interruption", async () => {
    await connectCall();
    emitConnectionState("disconnected");
    emitConnectionState("connected");
    await jest.advanceTimersByTimeAsync(INTERRUPTION_TIMEOUT_MS);

    expect(states).toEqual(["connecting", "connected", "interrupted", "connected"]);
  });

  it("fails after a long interruption and tells the server that it is no hang-up", async () => {
    const socket = await connectCall();
    emitConnectionState("disconnected");
    await jest.advanceTimersByTimeAsync(INTERRUPTION_TIMEOUT_MS);

    expect(states).toEqual(["connecting", "connected", "interrupted", "failed"]);
    expect(socket.findLastRequest("BYE")).toContain("cause=408");
  });

  it("fails once when the WebSocket closes", async () => {
    const socket = await connectCall();
    socket.loseConnection();

    expect(states).toEqual(["connecting", "connected", "failed"]);
  });
});

describe("ending", () => {
  it("reports a hang-up by the server", async () => {
    const socket = await connectCall();
    socket.sendBye();

    expect(states.at(-1)).toBe("ended");
  });

  it("leaves with a BYE and without an event", async () => {
    const socket = await connectCall();
    callAudio.leaveCall(CALL_ID);

    expect(socket.findLastRequest("BYE")).toBeDefined();
    expect(states).toEqual(["connecting", "connected"]);
  });

  it("releases a microphone that opens after the leave", async () => {
    callAudio.joinCall(CALL_ID, CREDENTIALS);
    callAudio.leaveCall(CALL_ID);
    await flushEvents();

    expect(webRtcModule.mediaStreamRelease).toHaveBeenCalledTimes(1);
  });

  it("keeps the in-call mode until the last call is left", async () => {
    const stopInCallMode =
      Platform.OS === "ios" ? inCallManagerModule.stopProximitySensor : inCallManagerModule.stop;
    await connectCall();
    await connectCall("call-2");

    callAudio.leaveCall("call-2");
    expect(stopInCallMode).not.toHaveBeenCalled();
    callAudio.leaveCall(CALL_ID);
    expect(stopInCallMode).toHaveBeenCalledTimes(1);
  });
});

describe("audio routes", () => {
  it("follows a route change of the system", async () => {
    await connectCall();
    callKeepModule.getAudioRoutes.mockResolvedValueOnce(SYSTEM_ROUTES);
    DeviceEventEmitter.emit("RNCallKeepDidChangeAudioRoute", {});
    await flushEvents();

    expect(callAudio.getRouteState()).toEqual({
      current: "bluetooth",
      available: ["earpiece", "speaker", "bluetooth"],
    });
  });

  it("selects a route by its system name", async () => {
    callKeepModule.getAudioRoutes.mockResolvedValueOnce(SYSTEM_ROUTES);
    await connectCall();
    callAudio.selectRoute("bluetooth");

    expect(callKeepModule.setAudioRoute).toHaveBeenCalledWith(CALL_ID, "Van");
  });
});

it.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("reads the microphone permission %j as %s", async (response, expectedPermission) => {
  (getRecordingPermissionsAsync as jest.Mock).mockResolvedValueOnce(response);

  expect(await callAudio.getMicrophonePermission()).toBe(expectedPermission);
});
