import type { Page } from "@playwright/test";

import { createEmail, expect, signIn, simulator, test } from "./support/fixtures";
import { getTimeline, receiveText } from "./support/messaging";

const EMPTY_INBOX_MESSAGE = "No conversations yet. Get a number or start a text.";

async function signInWithForm(page: Page, email: string): Promise<void> {
  await page.getByLabel("Work email").fill(email);
  const code = await simulator.captureSignInCode(email, () =>
    page.getByRole("button", { name: "Email me a code" }).click(),
  );
  await page.getByLabel("6-digit code").fill(code);
}

test("acceptance check 1: a new workspace's Inbox shows the empty state", async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByRole("button", { name: /Create a workspace/ }).click();
  await signInWithForm(page, createEmail("alex"));
  await page.getByLabel("Business name").fill("Harbor Plumbing");
  await page.getByRole("button", { name: "Create workspace" }).click();

  await expect(page.getByText(EMPTY_INBOX_MESSAGE)).toBeVisible();
});

test("an invited person joins the workspace", async ({ workspace, openApp }) => {
  const email = createEmail("dana");
  const adminPage = await openApp(workspace.admin, "/settings/team");
  await adminPage.getByRole("button", { name: "Invite", exact: true }).click();
  await adminPage.getByLabel("Their work email").fill(email);
  await adminPage.getByRole("button", { name: "Send invite" }).click();
  await expect(adminPage.getByText("Invited as a member")).toBeVisible();

  const page = await openApp(await signIn(email));
  await page.getByLabel("Your name").fill("Dana Whitfield");
  await page.getByRole("button", { name: "Accept invite to Harbor Plumbing" }).click();

  await expect(page.getByRole("tab", { name: "Inbox" })).toBeVisible();
  await expect(adminPage.getByText("Dana Whitfield")).toBeVisible();
});

test("an invited person sees the invite's number at once", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  await receiveText({ to: number.e164, body: "The heater is leaking." });
  const email = createEmail("dana");
  await workspace.admin.api.post("/invites", { email, numberIds: [number.id] });

  const page = await openApp(await signIn(email));
  await page.getByLabel("Your name").fill("Dana Whitfield");
  await page.getByRole("button", { name: "Accept invite to Harbor Plumbing" }).click();

  await expect(page.getByText("The heater is leaking.")).toBeVisible();
});

test("signing out revokes the token and clears the device", async ({ workspace, openApp }) => {
  const page = await openApp(workspace.admin, "/settings");
  await page.getByRole("button", { name: "Sign out" }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();

  await expect(page.getByLabel("Work email")).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/session-|Harbor/);
  await expect(workspace.admin.api.get("/me")).rejects.toThrow("401");
});

test("a removed member's open app signs out", async ({ workspace, openApp }) => {
  const dana = await workspace.addMember("Dana Whitfield");
  const danaPage = await openApp(dana, "/settings");
  const adminPage = await openApp(workspace.admin, `/settings/team/${dana.id}`);

  await adminPage.getByRole("button", { name: "Remove from team" }).click();
  await adminPage.getByRole("dialog").getByRole("button", { name: "Remove from team" }).click();

  await expect(danaPage.getByText("You’ve been signed out.")).toBeVisible();
  await expect(adminPage).toHaveURL("/settings/team");
});

test("the last admin deletes the workspace", async ({ workspace, openApp }) => {
  const page = await openApp(workspace.admin, "/settings/profile");
  await page.getByRole("button", { name: "Delete workspace" }).click();
  await page.getByLabel("Type the business name to confirm").fill("Harbor Plumbing");
  await page.getByRole("dialog").getByRole("button", { name: "Delete workspace" }).click();

  await expect(page.getByLabel("Work email")).toBeVisible();
  await expect(workspace.admin.api.get("/me")).rejects.toThrow("401");
});

test("a link opened while signed out opens after sign-in", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  const { path } = await receiveText({ to: number.e164, body: "Are you open today?" });
  const page = await openApp(null, path);

  await signInWithForm(page, workspace.admin.email);

  await expect(getTimeline(page)).toContainText("Are you open today?");
});
