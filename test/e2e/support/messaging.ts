import { readFileSync } from "node:fs";

import { expect, type Locator, type Page } from "@playwright/test";

import type { BusinessNumber } from "@/lib/numbers";

import { SERVER_URL } from "./environment";
import { CUSTOMER_E164, simulator } from "./simulator";

export const PICTURE_BYTES = readFileSync("assets/images/icon.png");

export function getTextField(page: Page): Locator {
  return page.getByRole("textbox", { name: "Write a text" });
}

export function getTimeline(page: Page): Locator {
  return page.getByRole("region", { name: "Conversation history" });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole("button", { name, exact: true }).click();
}

/** Delivers a customer's text and returns the path of its thread. */
export async function receiveText(
  message: Parameters<typeof simulator.sendText>[0],
): Promise<{ path: string; threadId: string; id: string }> {
  const created = (await simulator.sendText(message)) as { id: string; threadId: string };
  return { ...created, path: `/threads/${created.threadId}` };
}

export async function sendText(page: Page, body: string): Promise<void> {
  await getTextField(page).fill(body);
  await pressButton(page, "Send");
  await expect(getTextField(page)).toHaveValue("");
}

export async function attachPictures(page: Page, count: number): Promise<void> {
  await pressButton(page, "Add pictures");
  const fileChooser = page.waitForEvent("filechooser");
  await pressButton(page, "Choose from library");
  const files = Array.from({ length: count }, (_, index) => ({
    name: `picture-${index}.png`,
    mimeType: "image/png",
    buffer: PICTURE_BYTES,
  }));
  await (await fileChooser).setFiles(files);
  // The picker decodes the files first. A send before then would leave them in the draft.
  await expect(page.getByRole("button", { name: /^Remove picture/ })).toHaveCount(count);
}

/** The bodies that the carrier accepted from `number`, oldest first. */
export async function listCarrierTexts(
  number: BusinessNumber,
  to = CUSTOMER_E164,
): Promise<string[]> {
  const messages = await simulator.listSentTexts(to);
  return messages.filter(({ from }) => from === number.e164).map(({ body }) => body);
}

/**
 * Makes the server unreachable while the app itself can still load, as it can on a phone. Returns
 * a function that restores the connection.
 */
export async function disconnectServer(page: Page): Promise<() => Promise<void>> {
  let isDisconnected = true;
  await page.route(`${SERVER_URL}/api/**`, (route) =>
    isDisconnected ? route.abort("internetdisconnected") : route.fallback(),
  );
  await page.routeWebSocket(/socket\.io/, (socket) =>
    isDisconnected ? socket.close() : socket.connectToServer(),
  );
  return async () => {
    isDisconnected = false;
    await page.context().setOffline(true);
    await page.context().setOffline(false);
  };
}

/** Waits until the throttled write of the query cache contains `text`. */
export async function waitUntilCached(page: Page, text: string): Promise<void> {
  await page.waitForFunction(
    (expectedText) =>
      Object.entries(localStorage).some(
        ([key, value]) => key.startsWith("query-cache:") && value.includes(expectedText),
      ),
    text,
  );
}
