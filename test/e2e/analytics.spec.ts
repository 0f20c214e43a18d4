import { readFile } from "node:fs/promises";

import type { Schemas } from "@/lib/api";

import { getButton } from "./support/calls";
import { expect, simulator, test, type Account } from "./support/fixtures";

/** Makes one missed call to each of `e164s`, and waits until all have ended. */
async function makeMissedCalls(admin: Account, e164s: string[]): Promise<void> {
  for (const to of e164s) await simulator.hangUpCall(await simulator.startCall({ to }));
  await expect
    .poll(async () => (await admin.api.get<Schemas["Analytics"]>("/analytics")).calls.missed)
    .toBe(e164s.length);
}

test("acceptance 12: calls are counted per campaign tag", async ({ workspace, openApp }) => {
  const spring = await workspace.buyNumber({ label: "Mailer", campaignTag: "spring" });
  const radio = await workspace.buyNumber({ label: "Radio ad", campaignTag: "radio" });
  await makeMissedCalls(workspace.admin, [spring.e164, radio.e164, spring.e164]);

  const page = await openApp(workspace.admin, "/settings/analytics");

  const campaigns = page.getByRole("group", { name: "Calls per campaign" }).getByRole("listitem");
  await expect(campaigns).toHaveText([/^spring\s*2$/, /^radio\s*1$/]);
  await page.getByRole("combobox", { name: "Number" }).selectOption(radio.id);
  await expect(campaigns).toHaveText([/^radio\s*1$/]);
});

test("the report downloads as CSV", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber({ campaignTag: "spring" });
  await makeMissedCalls(workspace.admin, [number.e164]);
  const page = await openApp(workspace.admin, "/settings/analytics");

  const downloadEvent = page.waitForEvent("download");
  await getButton(page, "Export CSV").click();
  const download = await downloadEvent;

  expect(download.suggestedFilename()).toMatch(/^ringfolk-analytics-.*\.csv$/);
  expect(await readFile(await download.path(), "utf8")).toContain("spring");
});
