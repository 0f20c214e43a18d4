import { answerInboundCall, getButton } from "../e2e/support/calls";
import { CUSTOMER_E164, expect, simulator, test } from "../e2e/support/fixtures";
import { applyFontScale } from "../e2e/support/font-scale";
import { getTimeline, receiveText } from "../e2e/support/messaging";
import { captureScreen, signInToDemo } from "./capture";

const LONG_NAME = "Wilhelmina Featherstonehaugh-Cholmondeley of Greater Metropolitan";
const RTL_CONTACT = { name: "ليلى عبد الرحمن", company: "شركة النور", e164s: [CUSTOMER_E164] };
const LONG_CONTACT = { name: LONG_NAME, company: LONG_NAME, e164s: ["+12125550277"] };
const LONGEST_TEXT = "The heater in the basement is leaking again. ".repeat(36).slice(0, 1_600);

test("long and right-to-left names", async ({ workspace, openApp }) => {
  const { admin } = workspace;
  const number = await workspace.buyNumber();
  await admin.api.post("/contacts", RTL_CONTACT);
  await admin.api.post("/contacts", LONG_CONTACT);
  await workspace.addMember(LONG_NAME, [number]);
  const rtlMember = await workspace.addMember("عمر الخطيب", [number]);
  const to = number.e164;
  const unnamedThread = await receiveText({ from: "+12125550288", to, body: "Hello?" });
  const longThread = await receiveText({ from: LONG_CONTACT.e164s[0], to, body: LONGEST_TEXT });
  const rtlThread = await receiveText({ to, body: "السخان يسرب الماء منذ الصباح." });
  for (const [collection, body] of [
    ["messages", "We can be there at 10."],
    ["notes", "The spare valve is in the van."],
  ]) {
    await rtlMember.api.post(`${rtlThread.path}/${collection}`, {
      body,
      clientId: crypto.randomUUID(),
    });
  }

  const page = await openApp(admin);
  for (const [name, path, expectedText] of [
    ["inbox", "/", LONG_NAME],
    ["contacts", "/contacts", LONG_NAME],
    ["team", "/settings/team", LONG_NAME],
    ["thread-unnamed", unnamedThread.path, "Hello?"],
    ["thread-long", longThread.path, "leaking again"],
    ["thread-rtl", rtlThread.path, "spare valve"],
  ] as const) {
    await page.goto(path);
    await expect(page.getByText(expectedText).first()).toBeVisible();
    await captureScreen(page, `names-${name}`);
  }

  for (const [name, contact] of [
    ["long", LONG_CONTACT],
    ["rtl", RTL_CONTACT],
  ] as const) {
    const callId = await simulator.startCall({ to, from: contact.e164s[0] });
    await expect(getButton(page, "Answer")).toBeVisible();
    await captureScreen(page, `names-incoming-call-${name}`);
    await getButton(page, "Answer").click();
    await expect(page.getByRole("timer")).toBeVisible();
    await captureScreen(page, `names-in-call-${name}`);
    await simulator.hangUpCall(callId);
    await expect(page).toHaveURL(`/calls/${callId}`);
    await captureScreen(page, `names-call-detail-${name}`);
  }
});

test("the largest font scale", async ({ openApp }) => {
  const page = await openApp(await signInToDemo());
  for (const [name, path, expectedText] of [
    ["keypad", "/keypad", "Paste"],
    ["contacts", "/contacts", "Aaron Blake"],
    ["settings", "/settings", "Numbers"],
    ["hours", "/settings/hours", "Weekly hours"],
    ["numbers", "/settings/numbers", "Your numbers"],
    ["team", "/settings/team", "Dana Whitfield"],
    ["routing", "/settings/routing/new?template=phoneMenu", "Hours check"],
    ["analytics", "/settings/analytics", "Call volume"],
    ["search", "/search?q=invoice", "James Okafor"],
    ["inbox", "/", "Maria Santos"],
  ] as const) {
    await page.goto(path);
    await applyFontScale(page);
    await expect(page.getByText(expectedText).first()).toBeVisible();
    await captureScreen(page, `large-text-${name}`);
  }

  await page
    .getByRole("button", { name: /^Maria Santos/ })
    .first()
    .click();
  await expect(getTimeline(page)).toBeVisible();
  await captureScreen(page, "large-text-thread");

  await page.getByRole("button", { name: /^Incoming call/ }).dispatchEvent("click");
  await expect(page.getByText("Direction")).toBeVisible();
  await captureScreen(page, "large-text-call-detail");
});

test("call lists and tables at the largest font scale", async ({ openApp }) => {
  const page = await openApp(await signInToDemo());
  await applyFontScale(page);
  for (const tabName of ["Calls", "Voicemail"]) {
    await page.getByText(tabName, { exact: true }).click();
    await page
      .getByRole("button", { name: /^\(\d{3}\)/ })
      .first()
      .waitFor();
    await captureScreen(page, `large-text-inbox-${tabName.toLowerCase()}`);
  }

  await page.goto("/settings/analytics");
  await applyFontScale(page);
  await getButton(page, "Show table: Call volume").click();
  for (const [name, label] of [
    ["volume", "Call volume"],
    ["members", "Handled per member"],
  ]) {
    await page.getByRole("group", { name: label }).evaluate((card) => card.scrollIntoView());
    await captureScreen(page, `large-text-analytics-${name}`);
  }
});

test("a call at the largest font scale", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  const page = await openApp(workspace.admin);
  await expect(page.getByText("No conversations yet.")).toBeVisible();
  await applyFontScale(page);

  await answerInboundCall(page, number.e164);
  await captureScreen(page, "large-text-in-call");

  await simulator.startCall({ to: number.e164, from: "+12125550277" });
  await expect(getButton(page, "Hold and answer")).toBeVisible();
  await captureScreen(page, "large-text-incoming-call");
});
