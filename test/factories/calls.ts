import type { Call, JoinedCall, LiveTransfer, RoutingLogEntry, Voicemail } from "@/lib/calls/types";

import { ALEX, DANA, MAIN_NUMBER } from "./accounts";

export const CALL_ID = "0b6f1c52-7a0e-4d3b-9c11-000000000001";
export const SECOND_CALL_ID = "0b6f1c52-7a0e-4d3b-9c11-000000000002";
export const RING_TIMEOUT_MS = 20_000;

export const JAMES: Call["counterpart"] = {
  e164: "+12125550163",
  contactId: "contact-james",
  name: "James Okafor",
  company: "Okafor Realty",
};
export const UNKNOWN_CALLER: Call["counterpart"] = {
  e164: "+17185550177",
  contactId: null,
  name: null,
  company: null,
};

/** An inbound call from James that Dana answered and that has ended. */
export function buildCall(overrides: Partial<Call> = {}): Call {
  return {
    id: CALL_ID,
    version: 100,
    clientId: null,
    threadId: "thread-james",
    numberId: MAIN_NUMBER.id,
    numberLabel: MAIN_NUMBER.label,
    numberE164: MAIN_NUMBER.e164,
    campaignTag: null,
    direction: "in",
    fromE164: JAMES.e164,
    toE164: MAIN_NUMBER.e164,
    counterpart: JAMES,
    isBlocked: false,
    state: "completed",
    placedByUserId: null,
    answeredByUserId: DANA.id,
    startedAt: "2026-04-13T13:02:00Z",
    answeredAt: "2026-04-13T13:02:08Z",
    endedAt: "2026-04-13T13:05:32Z",
    durationSec: 204,
    endReason: "customerHangup",
    routingPath: "Front desk",
    routingLog: [],
    ringingUserIds: [],
    ringExpiresAt: null,
    participants: [],
    transfer: null,
    recordingEnabled: false,
    isRecording: false,
    recordingKey: null,
    recording: null,
    transcript: null,
    transcriptSegments: [],
    transcriptState: "none",
    summary: null,
    summaryState: "none",
    voicemail: null,
    ...overrides,
  };
}

export function buildMissedCall(overrides: Partial<Call> = {}): Call {
  const unanswered = { answeredAt: null, answeredByUserId: null, durationSec: 0 };
  return buildCall({ ...unanswered, state: "missed", ...overrides });
}

/** Version 1: it rings Alex and Dana. */
export function buildRingingCall(overrides: Partial<Call> = {}): Call {
  return buildMissedCall({
    version: 1,
    state: "ringing",
    endedAt: null,
    endReason: null,
    ringingUserIds: [ALEX.id, DANA.id],
    ringExpiresAt: new Date(Date.now() + RING_TIMEOUT_MS).toISOString(),
    ...overrides,
  });
}

export function buildParticipant(
  overrides: Partial<Call["participants"][number]> = {},
): Call["participants"][number] {
  return { legId: "leg-1", userId: ALEX.id, sessionId: "session-1", state: "joined", ...overrides };
}

/** Version 2: Alex has just answered. */
export function buildActiveCall(overrides: Partial<Call> = {}): Call {
  return buildRingingCall({
    version: 2,
    state: "active",
    answeredAt: new Date().toISOString(),
    answeredByUserId: ALEX.id,
    ringingUserIds: [],
    ringExpiresAt: null,
    participants: [buildParticipant()],
    ...overrides,
  });
}

export function buildCallAnsweredByDana(): Call {
  const participants = [buildParticipant({ userId: DANA.id, legId: "leg-dana" })];
  return buildActiveCall({ answeredByUserId: DANA.id, participants });
}

/** The response to an answer or to an outbound call, for the first participant. */
export function buildJoinedCall(call: Call = buildActiveCall()): JoinedCall {
  const legId = call.participants[0]?.legId ?? "";
  const credentials = {
    websocketUrl: "wss://phone.example.com/ws",
    sipUri: `sip:${legId}@ringfolk.invalid`,
    username: legId,
    password: "secret",
    targetUri: "sip:join@ringfolk.invalid",
    iceServers: [],
  };
  return { id: call.id, call, legId, credentials };
}

/** A warm transfer from Alex to Dana. */
export function buildLiveTransfer(overrides: Partial<LiveTransfer> = {}): LiveTransfer {
  return {
    kind: "warm",
    state: "ringing",
    fromUserId: ALEX.id,
    toUserId: DANA.id,
    toE164: null,
    ...overrides,
  };
}

export function buildRecordedCall(overrides: Partial<Call> = {}): Call {
  return buildCall({
    recordingKey: "media-recording",
    recording: { mediaKey: "media-recording", durationSec: 204, peaks: [10, 80, 40] },
    transcript: "There’s a puddle under the tank.",
    transcriptState: "ready",
    summary: "Leaking water heater.",
    summaryState: "ready",
    ...overrides,
  });
}

export function buildVoicemailCall(overrides: Partial<Voicemail> = {}, version = 100): Call {
  const voicemail: Voicemail = {
    id: "voicemail-1",
    callId: CALL_ID,
    mediaKey: "media-voicemail",
    durationSec: 42,
    peaks: [10, 80, 40],
    transcript: "Could someone come by on Thursday?",
    transcriptSegments: [],
    transcriptState: "ready",
    heardBy: [],
    ...overrides,
  };
  return buildMissedCall({ state: "voicemail", voicemail, version });
}

export function buildRoutingLogEntry(
  overrides: Partial<RoutingLogEntry> & Pick<RoutingLogEntry, "type">,
): RoutingLogEntry {
  return {
    at: "2026-04-13T13:02:00Z",
    stepId: null,
    userIds: [],
    e164: null,
    digit: null,
    name: null,
    greetingKind: null,
    timeoutSec: null,
    ...overrides,
  };
}
