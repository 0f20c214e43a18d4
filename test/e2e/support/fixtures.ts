import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as baseTest,
} from "@playwright/test";

import { APP_URL, BROWSER_NETWORK_LOG } from "./environment";
import { type Account, TestWorkspace } from "./workspace";

export { expect };
export { CUSTOMER_E164, simulator } from "./simulator";
export { type Account, createEmail, pickAreaCode, signIn } from "./workspace";

interface Fixtures {
  /** A new workspace that only this test uses. */
  workspace: TestWorkspace;
  /**
   * Opens the app on a new device, signed in unless `account` is null. The test fails if the app
   * throws or logs an error or a warning.
   */
  openApp: (
    account: Account | null,
    path?: string,
    options?: BrowserContextOptions,
  ) => Promise<Page>;
}

async function buildStorageState(account: Account): Promise<BrowserContextOptions["storageState"]> {
  const localStorage = [
    { name: "session-token", value: account.token },
    { name: "session-user", value: JSON.stringify(await account.api.get("/me")) },
  ];
  return { cookies: [], origins: [{ origin: APP_URL, localStorage }] };
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  workspace: async ({}, provide) => provide(await TestWorkspace.create()),

  openApp: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const loggedProblems: string[] = [];

    await provide(async (account, path = "/", options = {}) => {
      const context = await browser.newContext({
        storageState: account ? await buildStorageState(account) : undefined,
        permissions: ["notifications"],
        ...options,
      });
      contexts.push(context);
      context.on("weberror", (error) => loggedProblems.push(String(error.error().stack)));
      context.on("console", (message) => {
        const isProblem = ["error", "warning"].includes(message.type());
        if (isProblem && !BROWSER_NETWORK_LOG.test(message.text())) {
          loggedProblems.push(message.text());
        }
      });
      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(loggedProblems, "console errors and warnings").toEqual([]);
  },
});
