/**
 * Drives the real call controller, adapters and socket; only native modules and HTTP are replaced.
 * Socket.IO needs Node's `ws`, which the presets' environment resolves to a browser stub.
 *
 * @jest-environment node
 */
import {
  audioSessionCommands,
  callKeepCommands,
  emitCallKeepEvent,
  nativeSystem,
  reportCallKitCall,
  resetNativeSystem,
  systemActions,
} from "@/test/fakes/system-call-native-modules";

import { waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";
import { CONSTANTS } from "react-native-callkeep";

import { type SocketServer, startSocketServer } from "@/dev/socket-server";
import { restoreSession, signIn, signOut, startSession, useSessionStore } from "@/lib/auth";
import { endCall, setHeld, setMuted } from "@/lib/calls/call-controls";
import { answerCall, startCall } from "@/lib/calls/call-joining";
import { findDeviceCall } from "@/lib/calls/call-store";
import { receiveCall } from "@/lib/calls/call-tracking";
import { startCalls } from "@/lib/calls/start-calls";
import type { Call } from "@/lib/calls/types";
import { apiMock, buildPage } from "@/test/api-mock";
import { listCallActions, mockAnswerableCall } from "@/test/call-api-mock";
import { buildCurrentUser, MAIN_NUMBER } from "@/test/factories/accounts";
import {
  buildActiveCall,
  buildCallAnsweredByDana,
  buildJoinedCall,
  buildMissedCall,
  buildRingingCall,
  CALL_ID,
  SECOND_CALL_ID,
} from "@/test/factories/calls";
import {
  emitConnectionState,
  emitIceCandidate,
  webRtcModule,
} from "@/test/fakes/call-audio-native-modules";
import { FakeSipWebSocket } from "@/test/fakes/sip-web-socket";

import { createCallAudio } from "./call-audio";
import { createSystemCallScreen } from "./system-call-screen";
import { createTokenStorage } from "./token-storage";

jest.mock("expo-audio", () => ({ getRecordingPermissionsAsync: async () => ({ granted: true }) }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-secure-store", () => {
  const values = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => values.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void values.set(key, value),
    deleteItemAsync: async (key: string) => void values.delete(key),
  };
});
jest.mock("expo-notifications", () => ({
  AndroidImportance: {},
  AndroidNotificationPriority: {},
  AndroidNotificationVisibility: {},
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  registerTaskAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationCategoryAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
}));

const TOKEN = "token-1";
const IS_IOS = Platform.OS === "ios";

let server: SocketServer;

const getNativeCall = () => nativeSystem.calls.get(CALL_ID);
const waitForRing = () => waitFor(() => expect(findDeviceCall(CALL_ID)?.phase).toBe("ringing"));

function setServerCall(call: Call): void {
  apiMock.onGet(`/calls/${CALL_ID}`).reply(200, call);
  apiMock.onGet("/calls").reply(200, buildPage(call.endedAt ? [] : [call]));
}

/** What `registerApp` does while the bundle is evaluated. No React tree exists. */
function startJavaScript(): void {
  useSessionStore.setState(useSessionStore.getInitialState());
  startSession({ serverUrl: server.url, tokenStorage: createTokenStorage() });
  startCalls({ callAudio: createCallAudio(), systemCallScreen: createSystemCallScreen() });
}

async function runAndroidTask(data: object): Promise<void> {
  const executeTask = jest.mocked(TaskManager.defineTask).mock.lastCall?.[1];
  await executeTask?.({ data, error: null, executionInfo: { eventId: "1", taskName: "" } });
}

/** Resolves at once on iOS, and when the background task finishes on Android. */
async function deliverRingPush(): Promise<void> {
  const push = { type: "ring", callId: CALL_ID, expiresAt: buildRingingCall().ringExpiresAt };
  if (IS_IOS) reportCallKitCall(CALL_ID, "James Okafor · Main · Front desk", push);
  else await runAndroidTask({ notification: null, data: push });
}

function pressNotificationButton(actionIdentifier: string): void {
  const { identifier } = jest.mocked(Notifications.scheduleNotificationAsync).mock.lastCall![0];
  void runAndroidTask({ actionIdentifier, notification: { request: { identifier } } });
}

async function ringByPush(): Promise<void> {
  startJavaScript();
  void deliverRingPush();
  await waitForRing();
  await waitFor(() => expect(server.getClientCount()).toBe(1));
}

async function connectAudio(): Promise<void> {
  await waitFor(() => expect(webRtcModule.peerConnectionAddTrack).toHaveBeenCalled());
  await waitFor(() => {
    emitIceCandidate();
    expect(FakeSipWebSocket.instances.at(-1)?.findLastRequest("ACK")).toBeDefined();
  });
  emitConnectionState("connected");
  await waitFor(() => expect(findDeviceCall(CALL_ID)?.phase).toBe("connected"));
}

async function joinCall(): Promise<void> {
  await ringByPush();
  await answerCall(CALL_ID);
  await connectAudio();
}

beforeEach(async () => {
  jest.clearAllMocks();
  resetNativeSystem();
  Object.assign(globalThis, { WebSocket: FakeSipWebSocket });
  server = await startSocketServer([TOKEN]);
  startSession({ serverUrl: server.url, tokenStorage: createTokenStorage() });
  await restoreSession();
  await signIn(TOKEN, buildCurrentUser());
  setServerCall(buildRingingCall());
  mockAnswerableCall();
});

afterEach(async () => {
  await signOut();
  await server.close();
});

it("connects a call that is pushed to a closed app and answered on the lock screen", async () => {
  if (IS_IOS) {
    await deliverRingPush();
    systemActions.answer(CALL_ID);
    startJavaScript();
  } else {
    await ringByPush();
    pressNotificationButton("answer");
  }
  await connectAudio();
  expect(apiMock.history.post[0]?.headers?.Authorization).toBe(`Bearer ${TOKEN}`);
  expect([getNativeCall()?.state, nativeSystem.isRingtonePlaying]).toEqual(["active", false]);
});

it("ends the ring as answered elsewhere", async () => {
  await ringByPush();
  server.emit("call:answered", buildCallAnsweredByDana());
  await waitFor(() =>
    expect(nativeSystem.endReasons).toEqual([CONSTANTS.END_CALL_REASONS.ANSWERED_ELSEWHERE]),
  );
  expect(listCallActions(CALL_ID)).toEqual([]);
});

it("leaves no ring when the call was canceled before its push arrived", async () => {
  setServerCall(buildMissedCall());
  startJavaScript();
  await deliverRingPush();
  await waitFor(() => expect(nativeSystem.calls.size).toBe(0));
  expect(callKeepCommands.displayIncomingCall).not.toHaveBeenCalled();
});

it.each(["before", "after"])("rings once when the push arrives %s the event", async (order) => {
  startJavaScript();
  await restoreSession();
  if (order === "after") receiveCall(buildRingingCall());
  void deliverRingPush();
  await waitForRing();
  receiveCall(buildRingingCall());
  await waitFor(() => expect(getNativeCall()?.name).toBe("James Okafor · Main · Front desk"));
  const isReportedByPushKit = IS_IOS && order === "before";
  expect(callKeepCommands.displayIncomingCall).toHaveBeenCalledTimes(isReportedByPushKit ? 0 : 1);
});

it("ends the system call and its audio on sign-out", async () => {
  await joinCall();
  await signOut();
  expect(nativeSystem.calls.size).toBe(0);
  expect(FakeSipWebSocket.instances.at(-1)?.findLastRequest("BYE")).toBeDefined();
});

it("leaves no ring for a push that arrives after sign-out", async () => {
  await signOut();
  startJavaScript();
  await deliverRingPush();
  await waitFor(() => expect(nativeSystem.calls.size).toBe(0));
  expect(apiMock.history.get).toEqual([]);
});

it("declines from the system screen", async () => {
  await ringByPush();
  if (IS_IOS) systemActions.end(CALL_ID);
  else pressNotificationButton("decline");
  await waitFor(() => expect(listCallActions(CALL_ID)).toEqual(["decline"]));
});

it("hangs up from the system screen", async () => {
  await joinCall();
  systemActions.end(CALL_ID);
  await waitFor(() => expect(listCallActions(CALL_ID)).toEqual(["answer", "hangup"]));
});

it("ends the system call when the user hangs up in the app", async () => {
  await joinCall();
  await endCall(CALL_ID);
  expect([nativeSystem.calls.size, listCallActions(CALL_ID)]).toEqual([0, ["answer", "hangup"]]);
});

it("holds the caller while the user takes a personal call", async () => {
  await joinCall();
  systemActions.hold(CALL_ID, true);
  await waitFor(() => expect(findDeviceCall(CALL_ID)?.call.state).toBe("onHold"));
  systemActions.hold(CALL_ID, false);
  await waitFor(() => expect(listCallActions(CALL_ID)).toEqual(["answer", "hold", "resume"]));
});

it("reports the app's hold to the system without acting on its echo", async () => {
  await joinCall();
  setHeld(CALL_ID, true);
  await waitFor(() => expect(findDeviceCall(CALL_ID)?.call.state).toBe("onHold"));
  expect([getNativeCall()?.isHeld, listCallActions(CALL_ID)]).toEqual([true, ["answer", "hold"]]);
});

it("mutes from the system screen", async () => {
  await joinCall();
  systemActions.mute(CALL_ID, true);
  await waitFor(() => expect(findDeviceCall(CALL_ID)?.isMuted).toBe(true));
});

it("sends tones from the system keypad", async () => {
  await joinCall();
  emitCallKeepEvent("DidPerformDTMFAction", { callUUID: CALL_ID, digits: "5" });
  await waitFor(() =>
    expect(FakeSipWebSocket.instances.at(-1)?.findLastRequest("INFO")).toContain("Signal=5"),
  );
});

it("shows an outbound call as dialing until the customer answers", async () => {
  const dialingCall = buildActiveCall({ direction: "out", state: "ringing", answeredAt: null });
  apiMock.onPost("/calls").reply(201, buildJoinedCall(dialingCall));
  startJavaScript();
  await restoreSession();
  await startCall({ numberId: MAIN_NUMBER.id, toE164: "+12125550163" });
  await connectAudio();
  expect(getNativeCall()?.state).toBe("dialing");
  receiveCall(buildActiveCall({ direction: "out", version: 3 }));
  expect(getNativeCall()?.state).toBe("active");
});

it("keeps business calls out of the personal call history", () => {
  startJavaScript();
  const expected = IS_IOS ? { includesCallsInRecents: false } : { selfManaged: true };
  expect(callKeepCommands.setup).toHaveBeenCalledWith(expect.objectContaining(expected));
});

if (IS_IOS) {
  it("hands CallKit's audio session to WebRTC", async () => {
    await joinCall();
    emitCallKeepEvent("DidDeactivateAudioSession");
    await waitFor(() => expect(audioSessionCommands.audioSessionDidDeactivate).toHaveBeenCalled());
    expect(audioSessionCommands.audioSessionDidActivate).toHaveBeenCalledTimes(1);
  });

  it("reports the app's mute to CallKit", async () => {
    await joinCall();
    setMuted(CALL_ID, true);
    expect(getNativeCall()?.isMuted).toBe(true);
  });

  it("applies a mute that preceded JavaScript", async () => {
    await deliverRingPush();
    systemActions.answer(CALL_ID);
    systemActions.mute(CALL_ID, true);
    startJavaScript();
    await waitFor(() => expect(findDeviceCall(CALL_ID)?.isMuted).toBe(true));
  });
} else {
  it("keeps the background task running until the ring ends", async () => {
    const onTaskFinished = jest.fn();
    startJavaScript();
    void deliverRingPush().then(onTaskFinished);
    await waitFor(() => expect(nativeSystem.isRingtonePlaying).toBe(true));
    expect(onTaskFinished).not.toHaveBeenCalled();
    receiveCall(buildMissedCall());
    await waitFor(() => expect(onTaskFinished).toHaveBeenCalled());
  });

  it("stops the ringtone and removes the notification when the caller hangs up", async () => {
    await ringByPush();
    receiveCall(buildMissedCall());
    await waitFor(() => expect(Notifications.dismissNotificationAsync).toHaveBeenCalled());
    expect(nativeSystem.isRingtonePlaying).toBe(false);
  });

  it("ends a connection that Telecom creates after the call has ended", async () => {
    startJavaScript();
    await restoreSession();
    receiveCall(buildRingingCall());
    receiveCall(buildMissedCall());
    await waitFor(() => expect(nativeSystem.endReasons).toHaveLength(1));
  });

  it("plays no ringtone over a call in progress", async () => {
    await joinCall();
    receiveCall(buildRingingCall({ id: SECOND_CALL_ID }));
    await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2));
    expect(nativeSystem.isRingtonePlaying).toBe(false);
  });
}
