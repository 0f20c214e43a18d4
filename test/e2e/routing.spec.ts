import type { Page } from "@playwright/test";
import { previousSunday } from "date-fns/previousSunday";

import type { Schemas } from "@/lib/api";
import { toCalendarDate } from "@/lib/format/calendar";

import { expectCustomerAudio, getButton } from "./support/calls";
import { expect, simulator, test } from "./support/fixtures";

const SUNDAY = toCalendarDate(previousSunday(new Date()));
const ALWAYS_OPEN = [0, 1, 2, 3, 4, 5, 6].map((day) => ({ day, open: "00:00", close: "00:00" }));

/** Presses the template, step or row whose name starts with `title`. */
function openRow(page: Page, title: string): Promise<void> {
  return page.getByRole("button", { name: new RegExp(`^${title}`) }).click();
}

async function saveFlow(page: Page): Promise<void> {
  await getButton(page, "Save").click();
  await expect(page.getByText("Routing saved")).toBeVisible();
}

test("acceptance 2: a ring group rings A and B, and A's answer stops B", async ({
  workspace,
  openApp,
}) => {
  const number = await workspace.buyNumber();
  const dana = await workspace.addMember("Dana Whitfield", [number]);
  const marcus = await workspace.addMember("Marcus Lee", [number]);
  const danaPage = await openApp(dana);
  const marcusPage = await openApp(marcus);
  const adminPage = await openApp(workspace.admin, "/settings/routing");
  await openRow(adminPage, "Everyone at once");
  await openRow(adminPage, "Ring group");
  await adminPage.getByRole("checkbox", { name: /Alex/ }).click();
  await getButton(adminPage, "Done").click();
  await saveFlow(adminPage);

  const callId = await simulator.startCall({ to: number.e164 });
  await expect(getButton(marcusPage, "Answer")).toBeVisible();
  await expect(danaPage.getByText(/Whole team/)).toBeVisible();
  await expect(getButton(adminPage, "Answer")).toBeHidden();
  await getButton(danaPage, "Answer").click();

  await expect(getButton(marcusPage, "Answer")).toBeHidden();
  await getButton(danaPage, "Hang up").click();
  await expect(danaPage).toHaveURL(`/calls/${callId}`);
  await expect(danaPage.getByRole("group").filter({ hasText: "Answered by" })).toContainText(
    "Dana",
  );
});

test("acceptance 3: an unanswered traversal ends in a transcribed voicemail", async ({
  workspace,
  openApp,
}) => {
  const number = await workspace.buyNumber();
  const dana = await workspace.addMember("Dana Whitfield", [number]);
  const danaPage = await openApp(dana);
  const alexPage = await openApp(workspace.admin, "/settings/routing");
  await openRow(alexPage, "One after another");
  await openRow(alexPage, "Ring in order");
  await alexPage.getByLabel("How long Alex Rivera rings").selectOption("10");
  await alexPage.getByLabel("How long Dana Whitfield rings").selectOption("10");
  await getButton(alexPage, "Done").click();
  await expect(alexPage.getByText("Alex, Dana · 10 s each")).toBeVisible();
  await saveFlow(alexPage);

  const callId = await simulator.startCall({ to: number.e164 });
  await expect(getButton(alexPage, "Answer")).toBeVisible();
  await expect(getButton(danaPage, "Answer")).toBeVisible();
  await expect(getButton(alexPage, "Answer")).toBeHidden();
  await expectCustomerAudio(callId, "voicemail");
  await simulator.leaveVoicemail(callId, 8);

  await danaPage.getByRole("tab", { name: /Voicemail/ }).click();
  const getTranscript = async (): Promise<string> => {
    const call = await dana.api.get<Schemas["Call"]>(`/calls/${callId}`);
    return call.voicemail?.transcript ?? "";
  };
  await expect.poll(getTranscript).not.toBe("");
  await expect(danaPage.getByText(await getTranscript()).first()).toBeVisible();
});

test("acceptance 4: a Sunday call hears the closed greeting and reaches voicemail", async ({
  workspace,
  openApp,
}) => {
  const number = await workspace.buyNumber();
  await workspace.admin.api.put("/hours", {
    timezone: "America/New_York",
    weekly: ALWAYS_OPEN,
    holidays: [],
  });
  const page = await openApp(workspace.admin, "/settings/routing");
  await openRow(page, "Business hours");
  await page.getByRole("switch", { name: "Open on Sunday" }).click();
  await getButton(page, "Save").click();
  await expect(page.getByText("Business hours saved")).toBeVisible();
  await getButton(page, "Back").click();
  await openRow(page, "Open and closed");
  await saveFlow(page);

  const callId = await simulator.startCall({ to: number.e164, startedAt: `${SUNDAY}T17:00:00Z` });

  await expectCustomerAudio(callId, "voicemail");
  expect((await simulator.getCall(callId)).prompts).toContain("closed");
});

test("acceptance 5: pressing 1 rings the Sales group", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  const dana = await workspace.addMember("Dana Whitfield", [number]);
  const danaPage = await openApp(dana);
  const page = await openApp(workspace.admin, "/settings/routing");
  await openRow(page, "Start from scratch");
  await getButton(page, "Add step").click();
  await openRow(page, "Ring group");
  await page.getByRole("checkbox", { name: /Alex/ }).click();
  await page.getByLabel("Name (optional)").fill("Sales");
  await getButton(page, "Done").click();
  await getButton(page, "Add a step here: First, when a call comes in").click();
  await openRow(page, "Phone menu");
  await page.getByLabel("If the caller presses nothing").selectOption("2");
  await getButton(page, "Done").click();
  await saveFlow(page);

  const callId = await simulator.startCall({ to: number.e164 });
  await expect.poll(async () => (await simulator.getCall(callId)).prompts).toContain("ivr");
  await simulator.pressDigits(callId, "1");

  await expect(getButton(danaPage, "Answer")).toBeVisible();
  await expect(danaPage.getByText(/Sales/)).toBeVisible();
  await expect(getButton(page, "Answer")).toBeHidden();
});

test("the routing test follows the chosen time and key presses", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  await workspace.addMember("Dana Whitfield", [number]);
  const page = await openApp(workspace.admin, "/settings/routing/new?template=phoneMenu");
  await openRow(page, "Test this routing");

  await page.getByLabel("Date", { exact: true }).fill("2027-03-15");
  await page.getByLabel("Time", { exact: true }).fill("08:59");
  await expect(page.getByText("Plays the closed greeting")).toBeVisible();

  await page.getByLabel("Time", { exact: true }).fill("09:00");
  await page.getByLabel("Keys the caller presses").fill("2");
  await expect(page.getByRole("listitem")).toContainText([
    "You’re open",
    "menu",
    "They press 2",
    "Rings Alex",
    "Rings Dana",
    "Goes to voicemail",
  ]);
});

test("a forward to the flow's own number is refused at its step", async ({
  workspace,
  openApp,
}) => {
  const number = await workspace.buyNumber();
  const page = await openApp(workspace.admin, "/settings/routing/new");
  await getButton(page, "Add step").click();
  await openRow(page, "Forward");
  await page.getByLabel("Phone number").fill(number.e164);
  await getButton(page, "Done").click();

  await getButton(page, "Save").click();

  await expect(page.getByText("A number can’t forward calls to itself.")).toBeVisible();
});

test("leaving the editor asks before it discards edits", async ({ workspace, openApp }) => {
  const page = await openApp(workspace.admin, "/settings/routing");
  await openRow(page, "Everyone at once");

  await getButton(page, "Back").click();
  await getButton(page, "Keep editing").click();
  await page.goBack();
  await getButton(page, "Discard changes").click();

  await expect(page.getByText("Decide who gets each call")).toBeVisible();
  await expect(page).toHaveURL("/settings/routing");
});

test("hours that someone else changed are overwritten only on request", async ({
  workspace,
  openApp,
}) => {
  const { api } = workspace.admin;
  const page = await openApp(workspace.admin, "/settings/hours");
  await page.getByRole("switch", { name: "Open on Sunday" }).click();
  await api.put("/hours", { timezone: "America/New_York", weekly: ALWAYS_OPEN, holidays: [] });

  await getButton(page, "Save").click();
  await expect(page.getByText(/^Someone else changed this/)).toBeVisible();
  expect((await api.get<Schemas["Hours"]>("/hours")).weekly).toEqual(ALWAYS_OPEN);

  await getButton(page, "Overwrite").click();
  await expect(page.getByText("Business hours saved")).toBeVisible();
  expect((await api.get<Schemas["Hours"]>("/hours")).weekly).toHaveLength(6);
});
