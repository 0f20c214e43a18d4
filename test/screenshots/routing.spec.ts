import type { Page } from "@playwright/test";

import type { Hours } from "@/lib/hours";

import { getButton } from "../e2e/support/calls";
import { expect, test } from "../e2e/support/fixtures";
import { captureScreen, signInToDemo } from "./capture";

function openRow(page: Page, title: string): Promise<void> {
  return page
    .getByRole("button", { name: new RegExp(`^${title}`) })
    .first()
    .click();
}

test("routing editor", async ({ openApp }) => {
  const page = await openApp(await signInToDemo(), "/settings/routing");
  await expect(page.getByText("Your routings")).toBeVisible();
  await captureScreen(page, "routing-list");

  await openRow(page, "Front desk");
  await expect(page.getByText("Hours check")).toBeVisible();
  await captureScreen(page, "routing-editor");

  await openRow(page, "Test this routing");
  await page.getByLabel("Date", { exact: true }).fill("2027-03-15");
  await page.getByLabel("Time", { exact: true }).fill("10:00");
  await page.getByLabel("Keys the caller presses").fill("2");
  await expect(page.getByText("They press 2")).toBeVisible();
  await captureScreen(page, "routing-test");

  await getButton(page, "Close").click();
  await openRow(page, "Name and numbers");
  await captureScreen(page, "routing-details");
});

test("routing steps", async ({ openApp }) => {
  const page = await openApp(await signInToDemo(), "/settings/routing/new?template=phoneMenu");
  for (const title of ["Hours check", "Phone menu", "Ring group", "Ring in order", "Voicemail"]) {
    await openRow(page, title);
    await captureScreen(page, `routing-step-${title.toLowerCase().replaceAll(" ", "-")}`);
    await getButton(page, "Done").click();
  }

  await getButton(page, "Add step").click();
  await captureScreen(page, "routing-add-step");

  await openRow(page, "Forward");
  await page.getByLabel("Phone number").fill("911");
  await page.getByLabel("Phone number").blur();
  await captureScreen(page, "routing-step-forward");

  await getButton(page, "Done").click();
  await getButton(page, "Save").click();
  await expect(page.getByText("Not saved")).toBeVisible();
  await captureScreen(page, "routing-invalid");

  await getButton(page, "Back").click();
  await captureScreen(page, "routing-discard");
});

test("routing before the first flow", async ({ workspace, openApp }) => {
  const page = await openApp(workspace.admin, "/settings/routing");
  await expect(page.getByText("Start with")).toBeVisible();
  await captureScreen(page, "routing-empty");
});

test("business hours", async ({ openApp }) => {
  const page = await openApp(await signInToDemo(), "/settings/hours");
  await expect(page.getByText("Weekly hours")).toBeVisible();
  await captureScreen(page, "hours");

  await getButton(page, "Monday options").click();
  await captureScreen(page, "hours-day-menu");

  await openRow(page, "Add more hours");
  await page.getByLabel("Tuesday opens").fill("22:00");
  await page.getByLabel("Tuesday closes").fill("02:00");
  await captureScreen(page, "hours-edited");

  await openRow(page, "Time zone");
  await captureScreen(page, "hours-time-zone");
});

test("business hours that another admin changed", async ({ workspace, openApp }) => {
  const { api } = workspace.admin;
  const page = await openApp(workspace.admin, "/settings/hours");
  await page.getByRole("switch").last().click();
  const { timezone, weekly } = await api.get<Hours>("/hours");
  await api.put("/hours", { timezone, weekly, holidays: ["2030-12-25"] });

  await getButton(page, "Save").click();
  await expect(page.getByText(/^Someone else changed this/)).toBeVisible();
  await captureScreen(page, "hours-conflict");
});

test("greetings", async ({ openApp }) => {
  const page = await openApp(await signInToDemo(), "/settings/greetings");
  await getButton(page, "Record or upload: Closed greeting").waitFor();
  await captureScreen(page, "greetings");

  await page
    .getByRole("button", { name: /\d:\d\d/ })
    .first()
    .click();
  await captureScreen(page, "greeting-edit");

  await getButton(page, "Close").click();
  await getButton(page, "Record or upload: Closed greeting").click();
  await captureScreen(page, "greeting-recorder");

  await getButton(page, "Start recording").click();
  await expect(page.getByText("The microphone is off")).toBeVisible();
  await captureScreen(page, "greeting-microphone-denied");

  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Upload an audio file").click();
  await (
    await fileChooser
  ).setFiles({ name: "Office notes.mp3", mimeType: "audio/mpeg", buffer: Buffer.from("Text") });
  await getButton(page, "Save greeting").click();
  await expect(page.getByText(/isn’t audio/)).toBeVisible();
  await captureScreen(page, "greeting-unreadable");
});
