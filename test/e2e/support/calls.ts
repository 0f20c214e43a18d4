import { expect, type Locator, type Page } from "@playwright/test";

import { simulator } from "./simulator";

export function getButton(page: Page, name: string): Locator {
  return page.getByRole("button", { name, exact: true });
}

/** Calls `to` from the simulator, answers on `page` and returns the call's id. */
export async function answerInboundCall(page: Page, to: string, from?: string): Promise<string> {
  const callId = await simulator.startCall(from ? { to, from } : { to });
  await page.getByRole("button", { name: /^(Hold and a|A)nswer$/ }).click();
  await expect(page.getByRole("timer")).toBeVisible();
  await expectCustomerAudio(callId, "bridge");
  return callId;
}

/** Waits until the simulated customer hears `audio`. */
export async function expectCustomerAudio(
  callId: string,
  audio: "bridge" | "holdMusic" | "ringback" | "voicemail",
): Promise<void> {
  await expect.poll(() => simulator.getCall(callId)).toMatchObject({ audio });
}
