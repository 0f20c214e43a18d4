import { apiClient, fetchJson, isTransientError, type Page, type Schemas } from "@/lib/api";

import type { Call, JoinedCall, TransferRequest } from "./types";

const MAX_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 500;

export type CallAction =
  | "decline"
  | "hangup"
  | "hold"
  | "resume"
  | "recording"
  | "transfer/complete"
  | "transfer/cancel"
  | "transcript"
  | "summary"
  | "heard";

export function fetchCall(callId: string): Promise<Call> {
  return fetchJson(`/calls/${encodeURIComponent(callId)}`);
}

export async function fetchLiveCalls(): Promise<Call[]> {
  return (await fetchJson<Page<Call>>("/calls", { state: "live" })).results;
}

export async function postCall(request: Schemas["CallRequest"]): Promise<JoinedCall> {
  return (await apiClient.post<JoinedCall>("/calls", request)).data;
}

export async function postAnswer(callId: string): Promise<JoinedCall> {
  return (await apiClient.post<JoinedCall>(`/calls/${callId}/answer`)).data;
}

export async function postCallAction(
  callId: string,
  action: CallAction,
  body?: object,
): Promise<Call> {
  return (await apiClient.post<Call>(`/calls/${callId}/${action}`, body)).data;
}

export async function postTransfer(request: TransferRequest): Promise<Call | null> {
  return (await apiClient.post<Schemas["TransferResult"]>("/transfers", request)).data.call;
}

export async function deleteRecording(callId: string): Promise<Call> {
  return (await apiClient.delete<Call>(`/calls/${callId}/recording`)).data;
}

/** Repeats an idempotent request that got no response or met a server fault. */
export async function retryTransient<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await sendRequest();
    } catch (error) {
      if (attemptCount === MAX_ATTEMPT_COUNT || !isTransientError(error)) throw error;
      await new Promise((resolve) => setTimeout(resolve, RETRY_DELAY_MS));
    }
  }
}
