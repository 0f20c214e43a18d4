/** Customers and members who, like a carrier and the outbox, repeat a request until it is acknowledged. */
import { randomUUID } from "node:crypto";
import { setTimeout as delay } from "node:timers/promises";

import type { Page, Schemas } from "@/lib/api";

import { type Account, simulator } from "../e2e/support/fixtures";

const RETRY_DELAY_MS = 250;
const MAX_ATTEMPT_COUNT = 400;
/** A 4xx response is final. A lost connection or a 5xx response is retried. */
const CLIENT_ERROR = /returned 4\d\d/;

export interface Line {
  number: Schemas["PhoneNumber"];
  member: Account;
}

export async function retryRequest<Result>(sendRequest: () => Promise<Result>): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await sendRequest();
    } catch (error) {
      if (CLIENT_ERROR.test(String(error)) || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      await delay(RETRY_DELAY_MS);
    }
  }
}

/** For a call action, which is refused if the call has already left the state that permits it. */
async function attemptAction(sendRequest: () => Promise<unknown>): Promise<void> {
  await retryRequest(sendRequest).catch((error) => {
    if (!CLIENT_ERROR.test(String(error))) throw error;
  });
}

export async function receiveText({ number }: Line, from: string, body: string): Promise<void> {
  const providerId = randomUUID();
  await retryRequest(() => simulator.sendText({ from, to: number.e164, body, providerId }));
}

export async function sendText({ number, member }: Line, to: string, body: string): Promise<void> {
  const message = { clientId: randomUUID(), numberId: number.id, counterpartE164s: [to], body };
  await retryRequest(() => member.api.post("/messages", message));
}

/** `index` selects the outcome in turn: answered, voicemail, or abandoned while ringing. */
export async function runCall(
  { number, member }: Line,
  from: string,
  index: number,
): Promise<string> {
  const callId = await retryRequest(() => simulator.startCall({ from, to: number.e164 }));
  if (index % 3 === 0) {
    await attemptAction(() => member.api.post(`/calls/${callId}/answer`));
  } else if (index % 3 === 1) {
    await attemptAction(() => member.api.post(`/calls/${callId}/decline`));
    await attemptAction(() => simulator.leaveVoicemail(callId, 4));
  }
  // A start whose response was lost has created a second call, so the customer ends all of theirs.
  const { results } = await retryRequest(() =>
    simulator.client.get<Page<{ id: string }>>(`/calls?e164=${encodeURIComponent(from)}`),
  );
  for (const { id } of results) await attemptAction(() => simulator.hangUpCall(id, 40));
  return callId;
}

export async function listAllPages<Item>(account: Account, path: string): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const page: Page<Item> = await account.api.get(cursor ? `${path}?cursor=${cursor}` : path);
    items.push(...page.results);
    cursor = page.next;
  } while (cursor);
  return items;
}
