import { expect, simulator, test } from "./support/fixtures";
import {
  attachPictures,
  disconnectServer,
  getTimeline,
  listCarrierTexts,
  pressButton,
  receiveText,
  sendText,
  waitUntilCached,
} from "./support/messaging";

test("acceptance check 6: a text is queued offline and sent when the connection returns", async ({
  workspace,
  openApp,
}) => {
  const number = await workspace.buyNumber();
  const { path } = await receiveText({ to: number.e164, body: "Can you resend the invoice?" });
  const page = await openApp(workspace.admin, path);
  await expect(page.getByText("Can you resend the invoice?")).toBeVisible();

  await page.context().setOffline(true);
  await sendText(page, "Of course.");
  await expect(page.getByText("Queued", { exact: true })).toBeVisible();
  expect(await listCarrierTexts(number)).toEqual([]);

  await page.context().setOffline(false);
  await expect(page.getByText(/· (Sent|Delivered)$/)).toBeVisible();
  expect(await listCarrierTexts(number)).toEqual(["Of course."]);
});

test("50 texts queued offline arrive once each and in order, across a restart and a lost response", async ({
  workspace,
  openApp,
}) => {
  const number = await workspace.buyNumber();
  const { path } = await receiveText({ to: number.e164, body: "Send me the parts list." });
  const page = await openApp(workspace.admin, path);
  await waitUntilCached(page, '"timeline"');
  const texts = Array.from({ length: 50 }, (_, index) => `Part ${index + 1}`);

  let sendCount = 0;
  await page.route(`**/api${path}/messages`, async (route) => {
    if (route.request().method() !== "POST" || ++sendCount !== 20) return route.fallback();
    await route.fetch();
    await route.abort("connectionreset");
  });
  const reconnectServer = await disconnectServer(page);
  for (const text of texts) await sendText(page, text);
  await page.reload();
  await expect(page.getByText("Part 50")).toBeVisible();
  await reconnectServer();

  await expect.poll(() => listCarrierTexts(number), { timeout: 60_000 }).toEqual(texts);
  expect(sendCount).toBe(51);
});

test("the app starts offline with a cached thread and sends a picture queued before", async ({
  workspace,
  openApp,
}) => {
  const number = await workspace.buyNumber();
  const { path } = await receiveText({ to: number.e164, body: "Which valve is it?" });
  const page = await openApp(workspace.admin, path);
  await waitUntilCached(page, '"timeline"');
  const reconnectServer = await disconnectServer(page);
  await attachPictures(page, 1);
  await sendText(page, "This one.");

  await page.reload();
  await expect(page.getByText("No connection")).toBeVisible();
  await expect(getTimeline(page).getByText("Which valve is it?")).toBeVisible();
  await reconnectServer();

  await expect(page.getByRole("button", { name: "Picture 1 of 1" })).toBeVisible();
  await expect.poll(() => listCarrierTexts(number)).toEqual(["This one."]);
});

test("a first text to a new customer queues offline", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  const page = await openApp(workspace.admin);
  await expect(page.getByRole("combobox", { name: "Business number" })).toBeAttached();
  await pressButton(page, "Start a text");

  await page.context().setOffline(true);
  await page.getByRole("textbox", { name: "To", exact: true }).fill("(718) 555-0242");
  await sendText(page, "This is Harbor Plumbing.");
  await expect(page.getByText("Queued", { exact: true })).toBeVisible();

  await page.context().setOffline(false);
  await expect(page).toHaveURL(/threads\/[0-9a-f-]{36}/);
  await expect.poll(() => listCarrierTexts(number)).toEqual(["This is Harbor Plumbing."]);
});

test("a member who was offline sees a teammate's reply on reconnection", async ({
  workspace,
  openApp,
}) => {
  const number = await workspace.buyNumber();
  const dana = await workspace.addMember("Dana Whitfield", [number]);
  const { path } = await receiveText({ to: number.e164, body: "Is anyone there?" });
  const page = await openApp(dana, path);
  await waitUntilCached(page, '"timeline"');
  // The reload closes the socket, which offline emulation alone leaves open.
  const reconnectServer = await disconnectServer(page);
  await page.reload();
  await expect(page.getByText("No connection")).toBeVisible();

  await workspace.admin.api.post(`${path}/messages`, { clientId: path, body: "Yes, I am here." });
  await reconnectServer();
  await expect(page.getByText("Yes, I am here.")).toBeVisible();
});

test("a text that the carrier fails is sent again by a tap", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  const from = "+17185550288";
  const { path } = await receiveText({ from, to: number.e164, body: "When will you be here?" });
  const page = await openApp(workspace.admin, path);
  await sendText(page, "At noon.");
  await expect(page.getByText(/· Sent$/)).toBeVisible();

  const messages = await simulator.listSentTexts(from);
  const message = messages.find((other) => other.from === number.e164);
  await simulator.sendReceipt(message?.providerId ?? "", "failed");
  await pressButton(page, "Not sent – tap to retry");

  await expect.poll(() => listCarrierTexts(number, from)).toEqual(["At noon.", "At noon."]);
  await expect(page.getByText("At noon.")).toHaveCount(1);
});
