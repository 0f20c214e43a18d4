import type { Locator, Page } from "@playwright/test";

import { expect, simulator, test } from "./support/fixtures";
import { applyFontScale } from "./support/font-scale";

const SMALL_PHONE = { viewport: { width: 320, height: 640 } };

function getCustomerNumber(page: Page): Locator {
  return page.getByText("(718) 555-0242", { exact: true });
}

async function expectNotTruncated(text: Locator): Promise<void> {
  await expect(text).toBeInViewport({ ratio: 1 });
  await expect
    .poll(() => text.evaluate((element) => element.scrollWidth - element.clientWidth))
    .toBe(0);
}

test("a thread row shows a whole phone number", async ({ workspace, openApp }) => {
  const { e164: to } = await workspace.buyNumber();
  await simulator.sendText({ to, body: "The heater is leaking." });
  const page = await openApp(workspace.admin, "/", SMALL_PHONE);

  await applyFontScale(page);

  await expectNotTruncated(getCustomerNumber(page));
});

test("a call row shows a whole phone number", async ({ workspace, openApp }) => {
  const { e164: to } = await workspace.buyNumber();
  await simulator.hangUpCall(await simulator.startCall({ to }));
  const page = await openApp(workspace.admin, "/", SMALL_PHONE);
  await page.getByText("Calls", { exact: true }).click();
  await expect(page.getByRole("button", { name: /^Call \(718\)/ })).toBeVisible();

  await applyFontScale(page);

  await expectNotTruncated(getCustomerNumber(page));
});

test("Analytics shows its whole title with a number filter", async ({ workspace, openApp }) => {
  await workspace.buyNumber();
  await workspace.buyNumber({ label: "Mailer" });
  const page = await openApp(workspace.admin, "/settings/analytics", SMALL_PHONE);
  await expect(page.getByRole("combobox", { name: "Number" })).toBeAttached();

  await applyFontScale(page);

  await expectNotTruncated(page.getByRole("heading", { name: "Analytics" }));
});
