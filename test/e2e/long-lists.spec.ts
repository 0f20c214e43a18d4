import type { Locator, Page } from "@playwright/test";

import { CUSTOMER_E164, expect, test } from "./support/fixtures";
import {
  attachPictures,
  getTimeline,
  pressButton,
  receiveText,
  sendText,
} from "./support/messaging";
import type { TestWorkspace } from "./support/workspace";

/** More than two pages. */
const ITEM_COUNT = 70;
const ITEM_TEXT = /^Text number \d+\.$/;

function getItemText(index: number): string {
  return `Text number ${index}.`;
}

/** Delivers `ITEM_COUNT` texts, and returns the path of the last one's thread. */
async function receiveTexts(
  workspace: TestWorkspace,
  getSender: (index: number) => string,
): Promise<string> {
  const { e164: to } = await workspace.buyNumber();
  let path = "";
  for (let index = 0; index < ITEM_COUNT; index++) {
    ({ path } = await receiveText({ from: getSender(index), to, body: getItemText(index) }));
  }
  return path;
}

function getDistinctSender(index: number): string {
  return `+1718555${1_000 + index}`;
}

function logLaterPageRequests(page: Page): string[] {
  const urls: string[] = [];
  page.on("request", (request) => {
    if (/\/api\/threads\?.*cursor=/.test(request.url())) urls.push(request.url());
  });
  return urls;
}

async function scrollUntilVisible(page: Page, distance: number, index: number): Promise<void> {
  await page.mouse.move(195, 450);
  await expect(async () => {
    await page.mouse.wheel(0, distance);
    await expect(page.getByText(getItemText(index))).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
}

async function expectVisualOrder(elements: Locator): Promise<void> {
  const offsets = await elements.evaluateAll((all) =>
    all.map((element) => element.getBoundingClientRect().top),
  );
  expect(offsets.length).toBeGreaterThan(5);
  expect(offsets).toEqual([...offsets].sort((first, second) => first - second));
}

test("a scrolled timeline's document order is its visual order", async ({ workspace, openApp }) => {
  const page = await openApp(workspace.admin, await receiveTexts(workspace, () => CUSTOMER_E164));
  await expect(page.getByText(getItemText(ITEM_COUNT - 1))).toBeInViewport();

  await scrollUntilVisible(page, -300, 10);

  await expectVisualOrder(getTimeline(page).getByText(ITEM_TEXT));
});

test("an open timeline follows a burst of long texts", async ({ workspace, openApp }) => {
  const { e164: to } = await workspace.buyNumber();
  const { path } = await receiveText({ to, body: "Hello." });
  const page = await openApp(workspace.admin, path);
  await expect(getTimeline(page).getByText("Hello.")).toBeVisible();

  for (let index = 0; index < 20; index++) {
    await receiveText({ to, body: `${getItemText(index)}${"\nAnother line.".repeat(12)}` });
  }

  await expect(getTimeline(page).getByText(getItemText(19))).toBeInViewport();
});

test("the newest text stays visible when the composer grows", async ({ workspace, openApp }) => {
  const page = await openApp(workspace.admin, await receiveTexts(workspace, () => CUSTOMER_E164));
  const newestText = page.getByText(getItemText(ITEM_COUNT - 1));
  await expect(newestText).toBeInViewport();

  await attachPictures(page, 1);

  await expect(newestText).toBeInViewport({ ratio: 1 });
});

test("a scrolled Inbox's document order is its visual order", async ({ workspace, openApp }) => {
  await receiveTexts(workspace, getDistinctSender);
  const page = await openApp(workspace.admin);

  await scrollUntilVisible(page, 300, 30);

  await expectVisualOrder(page.getByText(ITEM_TEXT));
});

test("Tab visits Inbox rows in order while they are recycled", async ({ workspace, openApp }) => {
  await receiveTexts(workspace, getDistinctSender);
  const page = await openApp(workspace.admin);
  const getRow = (index: number): Locator => page.getByRole("button", { name: getItemText(index) });
  await getRow(ITEM_COUNT - 1).focus();

  for (let index = ITEM_COUNT - 2; index >= 30; index--) {
    await expect(getRow(index)).toBeAttached();
    await page.keyboard.press("Tab");
    await expect(getRow(index)).toBeFocused();
  }
});

test("a covered Inbox loads no further page", async ({ workspace, openApp }) => {
  await receiveTexts(workspace, getDistinctSender);
  const page = await openApp(workspace.admin);
  const pageUrls = logLaterPageRequests(page);

  await page.getByText(getItemText(ITEM_COUNT - 1)).click();
  await sendText(page, "On my way.");
  await expect(getTimeline(page).getByText(/· (Sent|Delivered)$/)).toBeVisible();

  expect(pageUrls).toEqual([]);
});

test("Back returns to the Inbox's scroll position", async ({ workspace, openApp }) => {
  await receiveTexts(workspace, getDistinctSender);
  const page = await openApp(workspace.admin);
  await scrollUntilVisible(page, 300, 30);
  await page.getByText(getItemText(30)).click();
  await expect(getTimeline(page)).toContainText(getItemText(30));

  await pressButton(page, "Back");

  await expect(page.getByRole("button", { name: getItemText(30) })).toBeInViewport();
});

test("a timeline that is covered during a scroll keeps its position", async ({
  workspace,
  openApp,
}) => {
  const page = await openApp(workspace.admin, await receiveTexts(workspace, () => CUSTOMER_E164));
  await scrollUntilVisible(page, -300, 30);
  await page.getByRole("heading", { name: /555-0242/ }).click();
  const addButton = page.getByRole("dialog").getByRole("button", { name: "Add contact" });

  await addButton.evaluate(
    async (button: HTMLElement, timeline) => {
      timeline?.dispatchEvent(new Event("scroll"));
      // React Native for Web reports a scroll once more after 100 ms. This timer follows its timer.
      const scrollEnd = new Promise((resolve) => setTimeout(resolve, 100));
      button.click();
      await scrollEnd;
    },
    await getTimeline(page).elementHandle(),
  );
  await expect(page.getByLabel("Name")).toBeVisible();
  await pressButton(page, "Back");

  await expect(page.getByRole("button", { name: "Jump to latest" })).toBeVisible();
  await expect(page.getByText(getItemText(30))).toBeInViewport();
});

test("a return to the top of the Inbox drops its later pages", async ({ workspace, openApp }) => {
  await receiveTexts(workspace, getDistinctSender);
  const page = await openApp(workspace.admin);
  await scrollUntilVisible(page, 600, 0);
  await scrollUntilVisible(page, -6_000, ITEM_COUNT - 1);
  const pageUrls = logLaterPageRequests(page);

  await scrollUntilVisible(page, 600, 0);

  expect(pageUrls).toHaveLength(1);
});
