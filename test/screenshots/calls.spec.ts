import type { Page } from "@playwright/test";

import type { Page as ApiPage } from "@/lib/api";
import type { Call } from "@/lib/calls/types";

import { answerInboundCall, expectCustomerAudio, getButton } from "../e2e/support/calls";
import { CUSTOMER_E164, expect, simulator, test } from "../e2e/support/fixtures";
import { captureScreen, signInToDemo } from "./capture";

const JAMES = { name: "James Okafor", company: "Okafor Realty", e164s: [CUSTOMER_E164] };
const LONG_NAME_CONTACT = {
  name: "Wilhelmina Featherstonehaugh-Cholmondeley",
  company: "Greater Metropolitan Property Management Group",
  e164s: ["+12125550277"],
};

test("keypad", async ({ workspace, openApp }) => {
  const page = await openApp(workspace.admin, "/keypad");
  await expect(getButton(page, "Get a number")).toBeVisible();
  await captureScreen(page, "keypad-no-numbers");

  await workspace.buyNumber();
  await workspace.admin.api.post("/contacts", JAMES);
  await expect(page.getByRole("combobox", { name: "Call from" })).toBeAttached();
  await captureScreen(page, "keypad-empty");

  await page.keyboard.type("911");
  await page.keyboard.press("Backspace");
  await expect(page.getByText("Check the number.")).toBeVisible();
  await captureScreen(page, "keypad-invalid");

  await page.keyboard.type("1");
  await expect(page.getByText("Emergency calls open")).toBeVisible();
  await captureScreen(page, "keypad-emergency-hint");

  await page.evaluate(() => (window.open = () => null));
  await getButton(page, "Call").click();
  await expect(page.getByText("Dial 911 on another phone")).toBeVisible();
  await captureScreen(page, "keypad-emergency");

  await page.reload();
  await expect(getButton(page, "Paste")).toBeVisible();
  await page.keyboard.type("7185550242");
  await expect(page.getByText("James Okafor")).toBeVisible();
  await captureScreen(page, "keypad");

  await page.context().setOffline(true);
  await expect(page.getByText("No connection")).toBeVisible();
  await captureScreen(page, "keypad-offline");

  await page.context().setOffline(false);
  await getButton(page, "Call").click();
  await expect(page.getByText("Calling…")).toBeVisible();
  await captureScreen(page, "in-call-calling");
});

test("a live call", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber({ recordingEnabled: true, recordEveryCall: true });
  await workspace.admin.api.post("/contacts", JAMES);
  await workspace.admin.api.post("/contacts", LONG_NAME_CONTACT);
  await workspace.addMember("Dana Whitfield", [number]);
  await workspace.addMember("Priya Shah", [number]);
  const page = await openApp(workspace.admin);

  const missedCallId = await simulator.startCall({ to: number.e164 });
  await expect(page.getByText(/Also ringing/)).toBeVisible();
  await captureScreen(page, "incoming-call");
  await simulator.hangUpCall(missedCallId);
  await expect(getButton(page, "Answer")).toBeHidden();

  await answerInboundCall(page, number.e164);
  await captureScreen(page, "in-call");

  await getButton(page, "Keypad").click();
  await page.keyboard.type("1042#");
  await captureScreen(page, "in-call-keypad");
  await getButton(page, "Hide keypad").click();

  await getButton(page, "Transfer").click();
  await page.getByRole("radio", { name: /Dana/ }).click();
  await captureScreen(page, "transfer-sheet");
  await page.getByRole("radio", { name: /External number/ }).click();
  await page.keyboard.type("555");
  await page.keyboard.press("Enter");
  await captureScreen(page, "transfer-sheet-external");
  await getButton(page, "Close").click();

  await getButton(page, "Open conversation").click();
  await expect(getButton(page, "Return to call")).toBeVisible();
  await captureScreen(page, "call-banner");

  const waitingCallId = await simulator.startCall({
    to: number.e164,
    from: LONG_NAME_CONTACT.e164s[0],
  });
  await expect(getButton(page, "Hold and answer")).toBeVisible();
  await captureScreen(page, "incoming-call-waiting");
  await simulator.hangUpCall(waitingCallId);
  await expect(getButton(page, "Hold and answer")).toBeHidden();

  await answerInboundCall(page, number.e164, LONG_NAME_CONTACT.e164s[0]);
  await getButton(page, "Mute").click();
  await getButton(page, "Hold").click();
  await captureScreen(page, "in-call-two-calls");
});

test("a warm transfer", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  await workspace.admin.api.post("/contacts", JAMES);
  const page = await openApp(workspace.admin);
  const danaPage = await openApp(await workspace.addMember("Dana Whitfield", [number]));
  const callId = await answerInboundCall(page, number.e164);

  async function startTransfer(): Promise<void> {
    await getButton(page, "Transfer").click();
    await page.getByRole("radio", { name: /Dana/ }).click();
    await getButton(page, "Talk to Dana first").click();
  }

  await startTransfer();
  await getButton(danaPage, "Answer").click();
  await expect(getButton(page, "Complete transfer")).toBeVisible();
  await captureScreen(page, "transfer-initiator");
  await captureScreen(danaPage, "transfer-target");

  await getButton(danaPage, "Decline transfer").click();
  await expect(page.getByText(/The call is back with you/)).toBeVisible();
  await captureScreen(page, "transfer-returned");

  await expectCustomerAudio(callId, "bridge");
  await startTransfer();
  await expect(getButton(danaPage, "Answer")).toBeVisible();
  await captureScreen(danaPage, "incoming-transfer");
});

test("call and voicemail lists", async ({ workspace, openApp }) => {
  await workspace.buyNumber();
  for (const [account, suffix] of [
    [workspace.admin, "-empty"],
    [await signInToDemo(), ""],
  ] as const) {
    const page = await openApp(account);
    await page.getByText("Calls", { exact: true }).click();
    await expect(page.getByText(suffix ? "No calls yet" : /Answered by/).first()).toBeVisible();
    await captureScreen(page, `call-list${suffix}`);

    await page.getByText("Voicemail", { exact: true }).first().click();
    if (suffix) await expect(page.getByText("No voicemail")).toBeVisible();
    else {
      await page
        .getByRole("button", { name: /^Play voicemail/ })
        .first()
        .click();
      await expect(page.getByRole("slider")).toHaveAttribute("aria-valuenow", /^[2-9]/);
      await page.getByRole("button", { name: /^Pause voicemail/ }).click();
    }
    await captureScreen(page, `voicemail-list${suffix}`);
  }
});

test("call and voicemail details", async ({ openApp }) => {
  const alex = await signInToDemo();
  const { results: calls } = await alex.api.get<ApiPage<Call>>("/calls");
  const call = calls.find(({ summary, direction }) => summary && direction === "in");
  const voicemailCall = calls.find(({ voicemail }) => voicemail);
  if (!call || !voicemailCall)
    throw new Error("The seed data has no summarized call or no voicemail.");

  /** Serves a changed copy of the call, for states that the fake speech services do not keep. */
  async function openChangedCall(changes: Partial<Call>): Promise<Page> {
    const page = await openApp(alex, "/keypad");
    await page.route(`**/api/calls/${call?.id}`, async (route) =>
      route.fulfill({ response: await route.fetch(), json: { ...call, ...changes } }),
    );
    await page.goto(`/calls/${call?.id}`);
    return page;
  }

  const page = await openApp(alex, `/calls/${call.id}`);
  await page.getByRole("slider").click();
  await captureScreen(page, "call-detail");
  await getButton(page, "Add note").click();
  await getButton(page, "Delete recording").scrollIntoViewIfNeeded();
  await captureScreen(page, "call-detail-path");
  await getButton(page, "Delete recording").click();
  await captureScreen(page, "call-detail-delete");

  const pendingPage = await openChangedCall({
    summaryState: "pending",
    transcriptState: "pending",
  });
  await expect(pendingPage.getByText("Summary pending")).toBeVisible();
  await captureScreen(pendingPage, "call-detail-pending");

  const failedPage = await openChangedCall({ summaryState: "failed", transcriptState: "failed" });
  await expect(getButton(failedPage, "Retry summary")).toBeVisible();
  await captureScreen(failedPage, "call-detail-failed");

  await page.goto(`/voicemails/${voicemailCall.id}`);
  await expect(getButton(page, "Play voicemail")).toBeVisible();
  await captureScreen(page, "voicemail-detail");
});
