import type { Page as ApiPage } from "@/lib/api";
import type { Call } from "@/lib/calls/types";

import { answerInboundCall, expectCustomerAudio, getButton } from "./support/calls";
import { expect, simulator, test } from "./support/fixtures";

test("acceptance 2: both members ring, and the first answer stops the other", async ({
  workspace,
  openApp,
}) => {
  const number = await workspace.buyNumber();
  const dana = await workspace.addMember("Dana Whitfield", [number]);
  const alexPage = await openApp(workspace.admin);
  const danaPage = await openApp(dana);

  const callId = await simulator.startCall({ to: number.e164 });
  await expect(getButton(alexPage, "Answer")).toBeVisible();
  await getButton(danaPage, "Answer").click();
  await expect(danaPage.getByRole("timer")).toBeVisible();
  await expect(getButton(alexPage, "Answer")).toBeHidden();

  await getButton(danaPage, "Hang up").click();
  await expect(danaPage).toHaveURL(`/calls/${callId}`);
  await expect(danaPage.getByRole("group").filter({ hasText: "Answered by" })).toContainText(
    "Dana",
  );
  await alexPage.getByText("Calls", { exact: true }).click();
  await expect(alexPage.getByText(/Answered by Dana · 0:/)).toBeVisible();
});

test("acceptance 7: a recorded call of 45 s plays and gets its summary", async ({
  workspace,
  openApp,
}) => {
  const number = await workspace.buyNumber({ recordingEnabled: true, recordEveryCall: true });
  const page = await openApp(workspace.admin, "/keypad");
  const callId = await answerInboundCall(page, number.e164);
  await expect(getButton(page, "Stop recording")).toBeVisible();
  // The pending state lasts only as long as the fake's delay, so the page records that it appeared.
  await page.evaluate(() =>
    new MutationObserver(() => {
      if (document.body.innerText.includes("Summary pending"))
        document.body.dataset.wasPending = "true";
    }).observe(document.body, { childList: true, subtree: true }),
  );

  await simulator.hangUpCall(callId, 45);
  await expect(page.getByText(/Leaking water heater/)).toBeVisible();
  await expect(page.locator("body")).toHaveAttribute("data-was-pending", "true");

  await getButton(page, "Play recording").click();
  await expect(page.getByRole("slider")).toHaveAttribute("aria-valuenow", /^[1-9]/);
});

test("acceptance 9: an invalid number disables the call button and shows a hint", async ({
  workspace,
  openApp,
}) => {
  await workspace.buyNumber();
  const page = await openApp(workspace.admin, "/keypad");
  for (const key of "5550142") await getButton(page, key).click();
  await expect(page.getByText("Check the number.")).toBeVisible();
  await expect(getButton(page, "Call")).toBeDisabled();
});

test("a number typed on the keyboard is called with Enter", async ({ workspace, openApp }) => {
  await workspace.buyNumber();
  const page = await openApp(workspace.admin, "/keypad");
  await expect(page.getByRole("combobox", { name: "Call from" })).toBeAttached();
  await page.keyboard.type("2125550242");
  await page.keyboard.press("Enter");
  await expect(page.getByText("Calling…")).toBeVisible();

  const { results } = await workspace.admin.api.get<ApiPage<Call>>("/calls");
  const callId = results[0]?.id ?? "";
  await expect(() => simulator.answerCall(callId)).toPass();
  await expect(page.getByRole("timer")).toBeVisible();
});

test("a warm transfer holds the caller until the teammate accepts", async ({
  workspace,
  openApp,
}) => {
  const number = await workspace.buyNumber();
  const dana = await workspace.addMember("Dana Whitfield", [number]);
  const alexPage = await openApp(workspace.admin);
  const danaPage = await openApp(dana);
  const callId = await answerInboundCall(alexPage, number.e164);

  await getButton(alexPage, "Transfer").click();
  await alexPage.getByRole("radio", { name: /Dana/ }).click();
  await getButton(alexPage, "Talk to Dana first").click();
  await expect(danaPage.getByText(/Alex wants to talk/)).toBeVisible();
  await getButton(danaPage, "Answer").click();
  await expect(alexPage.getByText("Talking with Dana")).toBeVisible();
  await expectCustomerAudio(callId, "holdMusic");

  await getButton(danaPage, "Accept transfer").click();
  await expectCustomerAudio(callId, "bridge");
  await expect(danaPage.getByRole("timer")).toBeVisible();
  await expect(alexPage.getByText("Transferred to Dana")).toBeVisible();
});

test("a member swaps between two callers", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  const page = await openApp(workspace.admin);
  const firstCallId = await answerInboundCall(page, number.e164);
  const secondCallId = await answerInboundCall(page, number.e164, "+12125550277");
  await expectCustomerAudio(firstCallId, "holdMusic");

  await getButton(page, "Swap").click();
  await expectCustomerAudio(firstCallId, "bridge");
  await expectCustomerAudio(secondCallId, "holdMusic");
});

test("a reloaded page rejoins its call", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  const page = await openApp(workspace.admin);
  const callId = await answerInboundCall(page, number.e164);

  page.once("dialog", (dialog) => dialog.accept());
  await page.reload();
  await expect(page.getByRole("timer")).toBeVisible();
  await expectCustomerAudio(callId, "bridge");
});

test("a key pressed as a call arrives does not decline it", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  const page = await openApp(workspace.admin, "/keypad");
  await simulator.startCall({ to: number.e164 });
  await expect(getButton(page, "Answer")).toBeVisible();

  await page.keyboard.press("Enter");
  await getButton(page, "Answer").click();
  await expect(page.getByRole("timer")).toBeVisible();
});

test("a tab without focus rings and notifies until the caller hangs up", async ({
  workspace,
  openApp,
}) => {
  const number = await workspace.buyNumber();
  const page = await openApp(workspace.admin, "/keypad");
  await getButton(page, "1").click();
  const alerts = await page.evaluateHandle(() => {
    const log: string[] = [];
    document.hasFocus = () => false;
    window.AudioContext = class extends AudioContext {
      constructor() {
        super();
        log.push("ringtone started");
      }
      override close(): Promise<void> {
        log.push("ringtone stopped");
        return super.close();
      }
    };
    Object.assign(window, {
      Notification: class {
        static permission = "granted";
        constructor(title: string) {
          log.push(title);
        }
        close(): void {
          log.push("notification closed");
        }
      },
    });
    return log;
  });

  const callId = await simulator.startCall({ to: number.e164 });
  await expect(getButton(page, "Answer")).toBeVisible();
  await simulator.hangUpCall(callId);
  await expect
    .poll(async () => (await alerts.jsonValue()).slice(0, 4))
    .toEqual([
      "ringtone started",
      "(718)\u00A0555-0242",
      "ringtone stopped",
      "notification closed",
    ]);
});

test("on a computer, the Keypad says to use another phone for an emergency number", async ({
  workspace,
  openApp,
}) => {
  const page = await openApp(workspace.admin, "/keypad", { hasTouch: false });

  for (const digit of "911") await page.getByRole("button", { name: digit, exact: true }).click();

  await expect(page.getByText("For emergency calls, use another phone.")).toBeVisible();
});
