/* eslint-disable no-empty-pattern -- Playwright reads a fixture's dependencies from its pattern. */
import { expect, test as baseTest } from "@playwright/test";

import { BROWSER_NETWORK_LOG } from "../../e2e/support/environment";
import { expectConversation } from "./audio";
import { Deployment } from "./deployment";
import { Member } from "./member";
import { Telephone } from "./telephone";
import { type BusinessNumber, Workspace } from "./workspace";

export { expect };

const STARTUP_TIMEOUT_MS = 300_000;

interface WorkerFixtures {
  deployment: Deployment;
  workspace: Workspace;
  members: { dana: Member; marcus: Member };
}

interface TestFixtures {
  /** The only active number, shared with Dana and Marcus. */
  number: BusinessNumber;
  dana: Member;
  marcus: Member;
  customer: Telephone;
  external: Telephone;
  /** The customer calls `number` and Dana answers. Resolves when both hear each other. */
  connectCall: () => Promise<void>;
}

type Provide<Value> = (value: Value) => Promise<void>;

async function provideTelephone(name: Telephone["name"], provide: Provide<Telephone>) {
  const telephone = new Telephone(name);
  await telephone.start();
  await provide(telephone);
  await telephone.stop();
}

/** Fails the test if the app throws or logs an error, such as a Content-Security-Policy violation. */
async function provideMember(member: Member, provide: Provide<Member>) {
  const errors: string[] = [];
  member.page.on("pageerror", (error) => errors.push(String(error.stack)));
  member.page.on("console", (message) => {
    const isError = message.type() === "error" && !BROWSER_NETWORK_LOG.test(message.text());
    if (isError) errors.push(message.text());
  });
  await member.openApp("/keypad");
  await provide(member);
  const testInfo = test.info();
  if (testInfo.errors.length > 0) {
    await member.page.screenshot({ path: testInfo.outputPath(`${member.name}.png`) });
  }
  member.page.removeAllListeners("pageerror").removeAllListeners("console");
  await member.page.goto("about:blank");
  expect(errors, `${member.name}'s console`).toEqual([]);
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  deployment: [
    async ({}, provide) => {
      const deployment = new Deployment();
      try {
        await deployment.start();
        await provide(deployment);
      } finally {
        await deployment.stop();
      }
    },
    { scope: "worker", timeout: STARTUP_TIMEOUT_MS },
  ],

  workspace: [
    async ({ deployment }, provide) => provide(await Workspace.create(deployment)),
    { scope: "worker", timeout: STARTUP_TIMEOUT_MS },
  ],

  members: [
    async ({ deployment: { mailServer }, workspace }, provide) => {
      const [dana, marcus] = await Promise.all([
        Member.signIn("dana", await workspace.addMember("Dana"), mailServer),
        Member.signIn("marcus", await workspace.addMember("Marcus"), mailServer),
      ]);
      await provide({ dana, marcus });
      await Promise.all([dana.close(), marcus.close()]);
    },
    { scope: "worker", timeout: STARTUP_TIMEOUT_MS },
  ],

  number: async ({ workspace, members }, provide) => {
    const number = await workspace.buyNumber([members.dana.id, members.marcus.id]);
    await provide(number);
    await workspace.admin.api.delete(`/numbers/${number.id}`);
  },

  // The app loads after the number exists.
  dana: ({ members, number: _number }, provide) => provideMember(members.dana, provide),
  marcus: ({ members, number: _number }, provide) => provideMember(members.marcus, provide),
  customer: ({}, provide) => provideTelephone("customer", provide),
  external: ({}, provide) => provideTelephone("external", provide),

  connectCall: ({ number, dana, customer }, provide) =>
    provide(async () => {
      await customer.dial(number.e164);
      await dana.pressButton("Answer");
      await expectConversation(customer, dana);
    }),
});
