import type { Page as ApiPage } from "@/lib/api";
import type { Call } from "@/lib/calls/types";

import { answerInboundCall, getButton } from "../e2e/support/calls";
import { expect, test } from "../e2e/support/fixtures";
import { captureScreen } from "./capture";
import { captureLoadingAndError, suspendRequests } from "./query-states";

test("a reconnecting call", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  const page = await openApp(workspace.admin);
  await expect(page.getByText("No conversations yet.")).toBeVisible();
  await answerInboundCall(page, number.e164);

  // The next poll reports a lost leg, and the request for a new leg stays pending.
  await page.route("**/api/calls/*/answer", () => {});
  await page.route("**/api/calls?state=live", async (route) => {
    const response = await route.fetch();
    const liveCalls = (await response.json()) as ApiPage<Call>;
    for (const leg of liveCalls.results.flatMap((call) => call.participants)) {
      leg.state = "reconnecting";
    }
    await route.fulfill({ response, json: liveCalls });
  });

  await expect(page.getByText("Reconnecting…")).toBeVisible();
  await captureScreen(page, "in-call-reconnecting");
});

test("a denied microphone", async ({ workspace, openApp }) => {
  await workspace.buyNumber();
  const page = await openApp(workspace.admin, "/keypad");
  await page.evaluate(() => localStorage.setItem("dev-microphone-permission", "denied"));
  await expect(page.getByRole("combobox", { name: "Call from" })).toBeAttached();

  await page.keyboard.type("7185550242");
  await getButton(page, "Call").click();

  await expect(page.getByText("Microphone is off")).toBeVisible();
  await captureScreen(page, "keypad-microphone-denied");
});

for (const [name, tabName] of [
  ["call-list", "Calls"],
  ["voicemail-list", "Voicemail"],
] as const) {
  test(`${name} while loading and failing`, async ({ workspace, openApp }) => {
    const page = await openApp(workspace.admin);
    const failRequests = await suspendRequests(page, "/calls");
    await page.getByRole("tab", { name: tabName }).click();
    await captureLoadingAndError(page, failRequests, name);
  });
}
