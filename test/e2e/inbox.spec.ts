import type { Page as ApiPage } from "@/lib/api";
import type { TimelineItem } from "@/lib/threads/types";

import { CUSTOMER_E164, expect, simulator, test } from "./support/fixtures";
import {
  getTextField,
  getTimeline,
  listCarrierTexts,
  pressButton,
  receiveText,
  sendText,
} from "./support/messaging";

const CUSTOMER_ROW = /^\(718\)\s555-0242/;
const DESKTOP = { viewport: { width: 1280, height: 800 }, hasTouch: false };

test("acceptance check 1: a new workspace shows the empty state", async ({
  workspace,
  openApp,
}) => {
  const page = await openApp(workspace.admin);
  await expect(page.getByText("No conversations yet. Get a number or start a text.")).toBeVisible();
});

test("a customer's text and a teammate's reply reach both devices without a refresh", async ({
  workspace,
  openApp,
}) => {
  const number = await workspace.buyNumber();
  const danaPage = await openApp(await workspace.addMember("Dana Whitfield", [number]));
  const alexPage = await openApp(workspace.admin);
  await expect(alexPage.getByText("No conversations yet.")).toBeVisible();

  await simulator.sendText({ to: number.e164, body: "The heater is leaking." });
  const alexRow = alexPage.getByRole("button", { name: CUSTOMER_ROW });
  await expect(alexRow).toHaveAccessibleName(/Unread, The heater is leaking\./);

  await pressButton(danaPage, CUSTOMER_ROW);
  await sendText(danaPage, "We can be there at 10.");
  await expect(alexRow).toHaveAccessibleName(/0242, Dana: We can be there at 10\./);
  await expect.poll(() => listCarrierTexts(number)).toEqual(["We can be there at 10."]);
});

test("acceptance check 8: a transfer assigns and notifies the teammate", async ({
  workspace,
  openApp,
}) => {
  const number = await workspace.buyNumber();
  const dana = await workspace.addMember("Dana Whitfield", [number]);
  const { path } = await receiveText({ to: number.e164, body: "Can you resend the invoice?" });
  const danaPage = await openApp(dana);
  await expect(danaPage.getByRole("button", { name: CUSTOMER_ROW })).toBeVisible();
  const alexPage = await openApp(workspace.admin, path);

  await pressButton(alexPage, "Transfer");
  await alexPage.getByRole("radio", { name: /Dana Whitfield/ }).click();
  await pressButton(alexPage, "Transfer to Dana");

  await expect(
    danaPage.getByRole("status").filter({ hasText: /Alex.* transferred/ }),
  ).toBeVisible();
  await expect(danaPage.getByRole("button", { name: /Assigned to You/ })).toBeVisible();
  await expect(alexPage.getByText(/You transferred this to Dana/)).toBeVisible();
  const { results } = await dana.api.get<ApiPage<TimelineItem>>(`${path}/items`);
  expect(results[0]).toMatchObject({
    type: "transfer",
    fromUserId: workspace.admin.id,
    toUserId: dana.id,
  });
});

test("a note never reaches the carrier", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  const { path } = await receiveText({ to: number.e164, body: "How much is a new valve?" });
  const page = await openApp(workspace.admin, path);

  await page.getByRole("tab", { name: "Note" }).click();
  await page.getByRole("textbox", { name: "Write a note for your team" }).fill("Quote $180.");
  await pressButton(page, "Add note");
  await expect(page.getByRole("button", { name: "Note options" })).toBeVisible();
  await page.getByRole("tab", { name: "Text" }).click();
  await sendText(page, "About $200.");

  await expect.poll(() => listCarrierTexts(number)).toEqual(["About $200."]);
});

test("a group text goes to the number that the user picks for a contact", async ({
  workspace,
  openApp,
}) => {
  const number = await workspace.buyNumber();
  const mobileE164 = "+17185550261";
  await workspace.admin.api.post("/contacts", {
    name: "Ben Carter",
    e164s: ["+17185550260", mobileE164],
  });
  const page = await openApp(workspace.admin, "/threads/new");

  await pressButton(page, /^Ben Carter/);
  await pressButton(page, /555-0261/);
  await page.getByRole("textbox", { name: "To", exact: true }).fill("718 555 0242");
  await sendText(page, "Does Thursday work?");

  await expect(page.getByText(/^2 people/)).toBeVisible();
  await expect.poll(() => listCarrierTexts(number, mobileE164)).toEqual(["Does Thursday work?"]);
  expect(await listCarrierTexts(number, CUSTOMER_E164)).toEqual(["Does Thursday work?"]);
});

test("a group text is retried only for the recipient that it missed", async ({
  workspace,
  openApp,
}) => {
  const number = await workspace.buyNumber();
  const missedE164 = "+17185550262";
  await workspace.admin.api.post("/contacts", { name: "Ben Carter", e164s: [missedE164] });
  const thread = await workspace.admin.api.post<{ id: string }>("/threads", {
    numberId: number.id,
    counterpartE164s: [CUSTOMER_E164, missedE164],
  });
  const page = await openApp(workspace.admin, `/threads/${thread.id}`);
  await sendText(page, "Does Thursday work?");
  await expect(getTimeline(page).getByText(/Sent$/)).toBeVisible();
  const { providerId } = (await simulator.listSentTexts(missedE164)).at(-1)!;
  await simulator.sendReceipt(providerId, "failed", missedE164);

  await pressButton(page, /^Not delivered to Ben Carter/);

  await expect.poll(() => listCarrierTexts(number, missedE164)).toHaveLength(2);
  expect(await listCarrierTexts(number, CUSTOMER_E164)).toHaveLength(1);
});

test("a long thread opens at its end, and at an old item on request", async ({
  workspace,
  openApp,
}) => {
  const number = await workspace.buyNumber();
  const texts = [];
  for (let index = 0; index < 130; index++) {
    texts.push(await receiveText({ to: number.e164, body: `Text number ${index}.` }));
  }
  const { path, id } = texts[20] ?? { path: "", id: "" };

  const page = await openApp(workspace.admin, `${path}?itemId=${id}`);
  await expect(page.getByText("Text number 20.")).toBeInViewport();

  await pressButton(page, "Jump to latest");
  await expect(page.getByText("Text number 129.")).toBeInViewport();
  await expect(page).toHaveURL(path);

  await expect(async () => {
    await getTimeline(page).evaluate((element) => element.scrollBy(0, -2_000));
    await expect(page.getByText("Text number 0.")).toBeInViewport({ timeout: 200 });
  }).toPass();
  expect(await page.getByText(/^Text number/).count()).toBeLessThan(texts.length);
});

test("a swipe marks a thread done", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  await simulator.sendText({ to: number.e164, body: "Thanks!" });
  const page = await openApp(workspace.admin);

  const row = page.getByRole("button", { name: CUSTOMER_ROW });
  await row.hover({ position: { x: 340, y: 40 } });
  await page.mouse.down();
  await page.mouse.move(60, ((await row.boundingBox())?.y ?? 0) + 40, { steps: 12 });
  await page.mouse.up();

  await expect(page.getByText("All caught up")).toBeVisible();
  await pressButton(page, "Done");
  await expect(row).toBeVisible();
});

test("the wide layout keeps the list beside the thread across a reload, and Enter sends", async ({
  workspace,
  openApp,
}) => {
  const number = await workspace.buyNumber();
  await simulator.sendText({ to: number.e164, body: "Are you open today?" });
  const page = await openApp(workspace.admin, "/", DESKTOP);
  await pressButton(page, CUSTOMER_ROW);
  await expect(page).toHaveURL(/\/threads\//);
  await page.reload();

  await getTextField(page).fill("Yes.");
  await page.keyboard.press("Shift+Enter");
  await page.keyboard.type("Until 5.");
  await page.keyboard.press("Enter");

  await expect(page.getByRole("button", { name: /You: Yes\.\sUntil 5\./ })).toBeVisible();
  await expect.poll(() => listCarrierTexts(number)).toEqual(["Yes.\nUntil 5."]);
});

test("in the wide layout, Back returns to the previous thread", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  await simulator.sendText({ to: number.e164, body: "Are you open today?" });
  await simulator.sendText({ from: "+12125550277", to: number.e164, body: "Is the part in?" });
  const page = await openApp(workspace.admin, "/", DESKTOP);
  await pressButton(page, CUSTOMER_ROW);
  await expect(getTimeline(page)).toContainText("Are you open today?");
  await pressButton(page, /^\(212\)\s555-0277,/);
  await expect(getTimeline(page)).toContainText("Is the part in?");

  await page.goBack();

  await expect(getTimeline(page)).toContainText("Are you open today?");
});
