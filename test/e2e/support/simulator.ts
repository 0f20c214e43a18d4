import { expect } from "@playwright/test";

import { SERVER_URL } from "./environment";
import { HttpClient } from "./http-client";

export const CUSTOMER_E164 = "+17185550242";

interface Mail {
  subject: string;
  body: string;
}

interface OutboundMessage {
  providerId: string;
  from: string;
  to: string | string[];
  body: string;
}

interface InboundMessage {
  from?: string;
  to: string | string[];
  body: string;
  providerId?: string;
  receivedAt?: string;
  files?: File[];
}

const client = new HttpClient(`${SERVER_URL}/dev`);

async function listResults<Item>(path: string, to: string): Promise<Item[]> {
  const page = await client.get<{ results: Item[] }>(`${path}?to=${encodeURIComponent(to)}`);
  return page.results;
}

function listMail(to: string): Promise<Mail[]> {
  return listResults("/mail", to);
}

/** Runs `requestCode` and returns the sign-in code of the mail that it causes. */
async function captureSignInCode(
  email: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  const listCodes = async (): Promise<string[]> =>
    (await listMail(email))
      .filter((mail) => /code/i.test(mail.subject))
      .flatMap((mail) => mail.body.match(/\b\d{6}\b/) ?? []);
  const [previousCode] = await listCodes();
  await requestCode();
  let code: string | undefined;
  await expect.poll(async () => ([code] = await listCodes())[0]).not.toBe(previousCode);
  return String(code);
}

async function sendText({ from = CUSTOMER_E164, files, ...message }: InboundMessage) {
  const to = [message.to].flat();
  if (!files) return client.post<unknown>("/messages", { ...message, from, to });

  const form = new FormData();
  for (const [name, value] of Object.entries({ ...message, from, to })) {
    for (const item of [value].flat()) form.append(name, item);
  }
  for (const file of files) form.append("file", file);
  return client.post<unknown>("/messages", form);
}

/** Starts an inbound call and returns its id. */
async function startCall(call: { from?: string; to: string; startedAt?: string }): Promise<string> {
  const { id } = await client.post<{ id: string }>("/calls", { from: CUSTOMER_E164, ...call });
  return id;
}

/** The customer's phone and the members' mailboxes, through the server's /dev routes. */
export const simulator = {
  client,
  listMail,
  captureSignInCode,
  sendText,
  listSentTexts: (to: string) => listResults<OutboundMessage>("/messages", to),
  sendReceipt: (providerId: string, status: string, to?: string) =>
    client.post("/receipts", { providerId, status, to }),
  startCall,
  getCall: (callId: string) => client.get<{ state: string; prompts: string[] }>(`/calls/${callId}`),
  pressDigits: (callId: string, digits: string) =>
    client.post(`/calls/${callId}/digits`, { digits }),
  leaveVoicemail: (callId: string, durationSec: number) =>
    client.post(`/calls/${callId}/voicemail`, { durationSec }),
  answerCall: (callId: string) => client.post(`/calls/${callId}/answer`),
  hangUpCall: (callId: string, durationSec?: number) =>
    client.post(`/calls/${callId}/hangup`, { durationSec }),
};
