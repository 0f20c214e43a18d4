import { subDays } from "date-fns/subDays";

import type { Schemas } from "@/lib/api";

import { getButton } from "./support/calls";
import { expect, simulator, test, type Account } from "./support/fixtures";

const INVOICE_TEXT = "Can you resend the invoice for Friday?";

/** Inbound texts are stored by a background process. */
async function waitUntilIndexed(account: Account, text: string): Promise<void> {
  await expect
    .poll(async () => (await account.api.get<Schemas["SearchPage"]>(`/search?q=${text}`)).results)
    .not.toHaveLength(0);
}

test("acceptance 11: INVOICE finds a message that contains invoice", async ({
  workspace,
  openApp,
}) => {
  const number = await workspace.buyNumber();
  await simulator.sendText({ to: number.e164, body: INVOICE_TEXT });
  await waitUntilIndexed(workspace.admin, "invoice");
  const page = await openApp(workspace.admin, "/search");

  await page.getByRole("searchbox").fill("INVOICE");

  await expect(page.getByRole("button", { name: INVOICE_TEXT })).toBeVisible();
  await expect(page.getByTestId("search-match")).toHaveText("invoice");
});

test("a result opens its thread at an item beyond the first page", async ({
  workspace,
  openApp,
}) => {
  const number = await workspace.buyNumber();
  await simulator.sendText({
    to: number.e164,
    body: INVOICE_TEXT,
    receivedAt: subDays(new Date(), 400).toISOString(),
  });
  for (let index = 1; index <= 70; index++)
    await simulator.sendText({ to: number.e164, body: `Update ${index}` });
  await waitUntilIndexed(workspace.admin, "update 70");
  const page = await openApp(workspace.admin, "/search?q=invoice");

  await page.getByRole("button", { name: INVOICE_TEXT }).click();

  await expect(page).toHaveURL(/\/threads\/.*itemId=/);
  await expect(page.getByText(INVOICE_TEXT).filter({ visible: true })).toBeInViewport();
});

test("a date range excludes older messages", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  await simulator.sendText({
    to: number.e164,
    body: "Old invoice",
    receivedAt: subDays(new Date(), 20).toISOString(),
  });
  await simulator.sendText({ to: number.e164, body: "New invoice" });
  await waitUntilIndexed(workspace.admin, "new");
  const page = await openApp(workspace.admin, "/search?q=invoice");
  await expect(page.getByText("2 results")).toBeVisible();

  await getButton(page, "Any time").click();
  await getButton(page, "7 days").click();
  await getButton(page, "Apply").click();

  await expect(page.getByText("1 result", { exact: true })).toBeVisible();
  await expect(page.getByRole("button", { name: "New invoice" })).toBeVisible();
});
