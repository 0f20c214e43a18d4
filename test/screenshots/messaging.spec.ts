import type { Message } from "@/lib/threads/types";

import { CUSTOMER_E164, expect, simulator, test } from "../e2e/support/fixtures";
import {
  attachPictures,
  getTextField,
  getTimeline,
  PICTURE_BYTES,
  pressButton,
  receiveText,
  sendText,
} from "../e2e/support/messaging";
import { captureScreen, signInToDemo } from "./capture";

const LONG_NAME = "Wilhelmina Featherstonehaugh-Cholmondeley";
const LONG_TEXT = "The boiler knocks, then the radiators go cold. ".repeat(35).slice(0, 1_600);

test("inbox and thread of the demo workspace", async ({ openApp }) => {
  const page = await openApp(await signInToDemo());
  await expect(page.getByRole("button", { name: /^Maria Santos/ })).toBeVisible();
  await captureScreen(page, "inbox");

  await pressButton(page, /^Maria Santos/);
  await expect(page.getByRole("img", { name: "Picture 1 of 2" })).toBeVisible();
  await captureScreen(page, "thread");

  await pressButton(page, "Picture 1 of 2");
  await captureScreen(page, "thread-picture-viewer");
  await pressButton(page, "Close");

  await pressButton(page, "Transfer");
  await page.getByRole("radio").first().click();
  await captureScreen(page, "thread-transfer");
  await pressButton(page, "Close");

  await pressButton(page, /^Assign/);
  await captureScreen(page, "thread-assign");
  await pressButton(page, "Close");

  await page.getByRole("heading", { name: "Maria Santos" }).click();
  await captureScreen(page, "thread-details");
});

test("new conversation", async ({ openApp }) => {
  const page = await openApp(await signInToDemo(), "/threads/new");
  const toField = page.getByRole("textbox", { name: "To", exact: true });
  await expect(toField).toBeVisible();
  await captureScreen(page, "new-thread");

  await toField.fill("Helen");
  await pressButton(page, /^Helen Zhou/);
  await toField.fill("555-01");
  await toField.press("Enter");
  await expect(page.getByText("Check the number.")).toBeVisible();
  await captureScreen(page, "new-thread-invalid");
});

test("empty, loading and error states", async ({ workspace, openApp }) => {
  const page = await openApp(workspace.admin, "/", { permissions: [] });
  await expect(page.getByText("No conversations yet.")).toBeVisible();
  await captureScreen(page, "inbox-empty");

  await pressButton(page, "Start a text");
  await expect(page.getByText("You need a business number")).toBeVisible();
  await captureScreen(page, "new-thread-no-number");

  await page.goto(`/threads/${workspace.admin.id}`);
  await expect(page.getByText("Conversation unavailable")).toBeVisible();
  await captureScreen(page, "thread-unavailable");

  const number = await workspace.buyNumber();
  await simulator.sendText({ to: number.e164, body: "Do you work on Saturdays?" });
  await page.goto("/");
  await pressButton(page, "Mine");
  await expect(page.getByText("Nothing assigned to you")).toBeVisible();
  await captureScreen(page, "inbox-empty-filter");

  let failRequest = (): void => {};
  const failure = new Promise<void>((resolve) => (failRequest = resolve));
  await page.route(/filter=unread/, async (route) => {
    await failure;
    await route.abort();
  });
  await pressButton(page, /^Unread/);
  await captureScreen(page, "inbox-loading");
  failRequest();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "inbox-error");
});

test("a thread without items", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  const address = { numberId: number.id, counterpartE164s: [CUSTOMER_E164] };
  const { id } = await workspace.admin.api.post<{ id: string }>("/threads", address);
  const page = await openApp(workspace.admin, `/threads/${id}`);
  await expect(page.getByText("No messages yet")).toBeVisible();
  await captureScreen(page, "thread-empty");
});

test("a group text that one recipient did not get", async ({ workspace, openApp }) => {
  const { api } = workspace.admin;
  const number = await workspace.buyNumber();
  await api.post("/contacts", { name: "Ben Carter", e164s: [CUSTOMER_E164] });
  const { threadId } = await api.post<Message>("/messages", {
    clientId: crypto.randomUUID(),
    numberId: number.id,
    counterpartE164s: [CUSTOMER_E164, "+12125550277"],
    body: "Thursday at 9 works for us.",
  });
  const page = await openApp(workspace.admin, `/threads/${threadId}`);
  await expect(getTimeline(page).getByText(/Sent$/)).toBeVisible();
  const { providerId } = (await simulator.listSentTexts(CUSTOMER_E164)).at(-1)!;
  await simulator.sendReceipt(providerId, "failed", CUSTOMER_E164);

  await expect(getTimeline(page).getByRole("button", { name: /Ben/ })).toBeVisible();
  await captureScreen(page, "thread-group-partly-failed");
});

test("keyboard focus", async ({ openApp }) => {
  const page = await openApp(await signInToDemo(), "/contacts", { hasTouch: false });
  await expect(page.getByText("Aaron Blake")).toBeVisible();
  await page.getByLabel("Search contacts").focus();
  await page.keyboard.press("Shift+Tab");
  await expect(page.getByRole("button", { name: "Add contact" })).toBeFocused();
  await captureScreen(page, "focus-button");
});

test("composer states", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  const dana = await workspace.addMember("Dana Whitfield", [number]);
  const { path } = await receiveText({ to: number.e164, body: "Can you resend the invoice?" });

  const draftPage = await openApp(workspace.admin, path);
  await attachPictures(draftPage, 11);
  await getTextField(draftPage).fill("Here are the pictures of the valve and the new heater.");
  await captureScreen(draftPage, "thread-too-many-pictures");

  const page = await openApp(workspace.admin, path);
  await page.getByRole("tab", { name: "Note" }).click();
  await page.getByRole("textbox").fill("Bill the realty office, not the tenant.");
  await captureScreen(page, "thread-note");
  await pressButton(page, "Add note");
  await page.getByRole("tab", { name: "Text" }).click();

  const danaPage = await openApp(dana, path);
  await expect(async () => {
    await getTextField(danaPage).pressSequentially("On it");
    await expect(page.getByText("Dana is typing")).toBeVisible({ timeout: 1_000 });
  }).toPass();
  await captureScreen(page, "thread-typing");

  await page.context().setOffline(true);
  await attachPictures(page, 2);
  await sendText(page, "Of course. I’ll email it now.");
  await captureScreen(page, "thread-offline");

  await simulator.sendText({ to: number.e164, body: "STOP" });
  await page.context().setOffline(false);
  await expect(page.getByText("Not sent – tap to retry")).toBeVisible();
  await captureScreen(page, "thread-unsubscribed");
});

test("unusual content", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber({ label: "Spring mailer for the north side" });
  const [longNameE164, arabicE164] = ["+12125550277", "+12125550278"];
  await workspace.admin.api.post("/contacts", { name: LONG_NAME, e164s: [longNameE164] });
  await workspace.admin.api.post("/contacts", { name: "ليلى عبد الرحمن", e164s: [arabicE164] });
  const to = number.e164;
  const namedSender = await receiveText({ from: "ACMEBANK", to, body: "Your code is 481516." });
  const blocked = await receiveText({ from: "+12125550299", to, body: "You won a cruise!" });
  await workspace.admin.api.post("/blocks", { address: "+12125550299" });
  const group = { to: [to, longNameE164], from: arabicE164 };
  await receiveText({ ...group, body: LONG_TEXT });
  const { path, id } = await receiveText({ ...group, body: "هل يمكنكم الحضور يوم الخميس؟" });
  await receiveText({
    to: [to, arabicE164],
    from: longNameE164,
    body: `See https://harborplumbing.example/estimates/${"4".repeat(60)}`,
    files: [
      new File([PICTURE_BYTES], "valve.png", { type: "image/png" }),
      new File(["%PDF"], "Estimate for the north side building.pdf", { type: "application/pdf" }),
    ],
  });

  const page = await openApp(workspace.admin);
  await expect(page.getByRole("button", { name: /^ACMEBANK/ })).toBeVisible();
  await captureScreen(page, "inbox-long-names");

  const pathsByName = {
    "thread-group": path,
    "thread-at-item": `${path}?itemId=${id}`,
    "thread-named-sender": namedSender.path,
    "thread-blocked": blocked.path,
  };
  for (const [name, threadPath] of Object.entries(pathsByName)) {
    await page.goto(threadPath);
    await expect(getTimeline(page).getByText(/\S/).first()).toBeAttached();
    await captureScreen(page, name);
  }

  await workspace.admin.api.delete(`/numbers/${number.id}`);
  await expect(page.getByText("This business number was released")).toBeVisible();
  await captureScreen(page, "thread-released");
});
