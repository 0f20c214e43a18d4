import type { Schemas } from "@/lib/api";

import { expect, signIn, simulator, test } from "../e2e/support/fixtures";
import { TestWorkspace } from "../e2e/support/workspace";
import { type ServiceName, Stack } from "./stack";
import { type Line, listAllPages, receiveText, runCall, sendText } from "./traffic";

type Message = Schemas["Message"];

// Each service is killed twice. Redis is last, so the final events never reach the open apps.
const SERVICES: ServiceName[] = ["uvicorn", "celery", "telephony", "postgresql", "redis"];
const KILL_ORDER = [...SERVICES, ...SERVICES];
const CUSTOMERS = ["+17185550210", "+17185550211", "+17185550212", "+17185550213"];
const TEXTS_PER_CUSTOMER_AND_ROUND = 25;
const CALLS_PER_ROUND = 10;
const KILL_AT_TEXT_INDEX = 15;

const stack = new Stack();
test.beforeAll(() => stack.start());
test.afterAll(() => stack.stop());

function listBodies(direction: string, customer: string, roundIndex: number): string[] {
  return Array.from(
    { length: TEXTS_PER_CUSTOMER_AND_ROUND },
    (_, index) => `${direction} ${customer.slice(-4)} round ${roundIndex} text ${index}.`,
  );
}

function listAllBodies(direction: string, customer: string): string[] {
  return KILL_ORDER.flatMap((_, roundIndex) => listBodies(direction, customer, roundIndex));
}

/** Returns the ids of the round's calls. */
async function runRound(line: Line, roundIndex: number, victim: ServiceName): Promise<string[]> {
  const calls: Promise<string>[] = [];
  const startCall = () => {
    const index = roundIndex * CALLS_PER_ROUND + calls.length;
    calls.push(runCall(line, `+1347555${2000 + index}`, index));
  };
  const sendTexts = async (customer: string) => {
    for (const body of listBodies("out", customer, roundIndex))
      await sendText(line, customer, body);
  };
  const receiveTexts = async (customer: string) => {
    for (const [index, body] of listBodies("in", customer, roundIndex).entries()) {
      await receiveText(line, customer, body);
      if (customer !== CUSTOMERS[0]) continue;
      if (index % 2 === 0 && calls.length < CALLS_PER_ROUND) startCall();
      if (index === KILL_AT_TEXT_INDEX) await stack.kill(victim);
    }
  };
  await Promise.all([...CUSTOMERS.map(sendTexts), ...CUSTOMERS.map(receiveTexts)]);
  return Promise.all(calls);
}

async function listMessages({ member, number }: Line, customer: string): Promise<Message[]> {
  const thread = await member.api.post<Schemas["Thread"]>("/threads", {
    numberId: number.id,
    counterpartE164s: [customer],
  });
  return (await listAllPages<Message>(member, `/threads/${thread.id}/items`)).reverse();
}

function getBodies(messages: { body: string }[]): string[] {
  return messages.map(({ body }) => body);
}

async function expectTextsExactlyOnce(line: Line, customer: string): Promise<void> {
  const countQueued = async () =>
    (await listMessages(line, customer)).filter(({ status }) => status === "queued").length;
  await expect.poll(countQueued).toBe(0);
  const messages = await listMessages(line, customer);
  const outbound = messages.filter(({ direction }) => direction === "out");
  expect(getBodies(messages.filter(({ direction }) => direction === "in"))).toEqual(
    listAllBodies("in", customer),
  );
  expect(getBodies(outbound)).toEqual(listAllBodies("out", customer));

  // A kill between a submission and its record leaves the outcome unknown. Such a text shows as
  // failed, and the carrier has it at most once.
  const unconfirmed = getBodies(
    outbound.filter(({ failureReason }) => failureReason === "unconfirmed"),
  );
  const accepted = getBodies(await simulator.listSentTexts(customer));
  expect(accepted).toEqual(
    getBodies(outbound).filter((body) => !unconfirmed.includes(body) || accepted.includes(body)),
  );
  console.log(
    `${customer}: ${messages.length} texts stored, ${accepted.length} at the carrier, ${unconfirmed.length} unconfirmed`,
  );
}

function isUnfinished(call: Schemas["Call"]): boolean {
  const states = [call.transcriptState, call.summaryState, call.voicemail?.transcriptState];
  return call.endedAt === null || states.includes("pending");
}

test("no text or call is lost while each process is killed and restarted", async ({ openApp }) => {
  const workspace = await TestWorkspace.create();
  const number = await workspace.buyNumber({ recordingEnabled: true, sharedWith: [] });
  const line = { number, member: await workspace.addMember("Dana Whitfield", [number]) };
  const thread = await line.member.api.post<Schemas["Thread"]>("/threads", {
    numberId: number.id,
    counterpartE164s: [CUSTOMERS[0]],
  });
  const inboxPage = await openApp(workspace.admin);
  const threadPage = await openApp(await signIn(workspace.admin.email), `/threads/${thread.id}`);

  const callIds: string[] = [];
  for (const [roundIndex, victim] of KILL_ORDER.entries()) {
    await stack.waitUntilReady();
    callIds.push(...(await test.step(`kill ${victim}`, () => runRound(line, roundIndex, victim))));
  }
  await stack.waitUntilReady();

  await test.step("every text is stored once and in order", async () => {
    for (const customer of CUSTOMERS) await expectTextsExactlyOnce(line, customer);
  });

  await test.step("every call, transcript and summary is finished", async () => {
    const listCalls = () => listAllPages<Schemas["Call"]>(line.member, "/calls");
    await expect
      .poll(async () => (await listCalls()).filter(isUnfinished), { timeout: 300_000 })
      .toEqual([]);
    const calls = await listCalls();
    expect(calls.map(({ id }) => id)).toEqual(expect.arrayContaining(callIds));
    const countCalls = (state: string) =>
      `${calls.filter((call) => call.state === state).length} ${state}`;
    console.log(
      `${calls.length} calls: ${["completed", "voicemail", "missed", "failed"].map(countCalls).join(", ")}`,
    );
  });

  await test.step("the open apps show the latest texts without a refresh", async () => {
    const latestBody = (await listMessages(line, CUSTOMERS[0]!)).at(-1)!.body;
    await expect(threadPage.getByText(latestBody)).toBeVisible();
    await expect(inboxPage.getByText(latestBody)).toBeVisible();
  });
});
