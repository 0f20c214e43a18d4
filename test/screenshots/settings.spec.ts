import { createEmail, expect, pickAreaCode, test } from "../e2e/support/fixtures";
import { captureScreen, signInToDemo } from "./capture";

test("settings of an admin", async ({ openApp }) => {
  const page = await openApp(await signInToDemo(), "/settings");
  await expect(page.getByText("3 business numbers")).toBeVisible();
  await captureScreen(page, "settings");

  await page.getByRole("button", { name: "Sign out" }).click();
  await captureScreen(page, "settings-sign-out");
  await page.getByRole("button", { name: "Cancel" }).click();

  await page.getByRole("button", { name: /Alex Rivera/ }).click();
  await captureScreen(page, "profile");

  await page.getByRole("button", { name: "Delete workspace" }).click();
  await captureScreen(page, "profile-delete-workspace");
});

test("settings of a member", async ({ openApp }) => {
  const page = await openApp(await signInToDemo("tom"), "/settings/numbers");
  await expect(page.getByText("Only admins can open this")).toBeVisible();
  await captureScreen(page, "settings-admins-only");

  await page.getByRole("button", { name: "Back to Settings" }).click();
  await page.context().setOffline(true);
  await expect(page.getByText("No connection")).toBeVisible();
  await captureScreen(page, "settings-member-offline");
});

test("blocked numbers", async ({ workspace, openApp }) => {
  await workspace.admin.api.post("/blocks", { address: "+12125550142" });
  const page = await openApp(workspace.admin, "/settings/blocked");
  await expect(page.getByRole("button", { name: /^Unblock/ })).toBeVisible();
  await captureScreen(page, "blocked-numbers");

  await page.getByRole("button", { name: /^Unblock/ }).click();
  await expect(page.getByText("No blocked numbers")).toBeVisible();
  await captureScreen(page, "blocked-numbers-empty");
});

test("the Inbox of a user who is away", async ({ workspace, openApp }) => {
  await workspace.admin.api.patch("/me", { status: "away" });
  const page = await openApp(workspace.admin);
  await expect(page.getByText("You’re away")).toBeVisible();
  await captureScreen(page, "inbox-away");
});

test("notification settings", async ({ openApp }) => {
  const page = await openApp(await signInToDemo(), "/settings/notifications", { permissions: [] });
  await expect(page.getByRole("switch", { name: "Texts" })).toBeVisible();
  await captureScreen(page, "notification-settings");
});

test("numbers", async ({ openApp }) => {
  const page = await openApp(await signInToDemo(), "/settings/numbers");
  await expect(page.getByText("Your numbers")).toBeVisible();
  await captureScreen(page, "numbers");

  await page.getByRole("button", { name: /^Main/ }).click();
  await expect(page.getByRole("checkbox").first()).toBeVisible();
  await captureScreen(page, "number");

  await page.getByRole("button", { name: "Release number" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "number-scrolled");

  await page.getByRole("button", { name: /^Call routing/ }).click();
  await expect(page.getByRole("radio").nth(1)).toBeVisible();
  await captureScreen(page, "number-routing");
});

test("a released number", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  const page = await openApp(workspace.admin, `/settings/numbers/${number.id}`);
  await page.getByRole("button", { name: "Release number" }).click();
  await captureScreen(page, "number-release");

  await page.getByRole("dialog").getByRole("button", { name: "Release number" }).click();
  await expect(page.getByText("This number was released")).toBeVisible();
  await captureScreen(page, "number-released");
});

test("first run", async ({ workspace, openApp }) => {
  const page = await openApp(workspace.admin, "/settings/numbers");
  await expect(page.getByText("No numbers yet")).toBeVisible();
  await captureScreen(page, "numbers-empty");

  await page.getByRole("button", { name: "Get a number" }).click();
  await expect(page.getByText("Pick a local number")).toBeVisible();
  await captureScreen(page, "number-search-intro");

  await page.getByLabel("Area code").fill("000");
  await expect(page.getByText("No numbers in 000")).toBeVisible();
  await captureScreen(page, "number-search-empty");

  await page.getByLabel("Area code").fill(pickAreaCode());
  await expect(page.getByText("Available numbers")).toBeVisible();
  await captureScreen(page, "number-search");

  await page
    .getByRole("button", { name: /555-01/ })
    .first()
    .click();
  await captureScreen(page, "number-purchase");

  await page.getByRole("button", { name: "Get this number" }).click();
  await expect(page.getByText("Campaign tag", { exact: true })).toBeVisible();
  await page.goto("/");
  await expect(page.getByText("1 of 3 done")).toBeVisible();
  await captureScreen(page, "inbox-first-run");

  await page.getByRole("button", { name: /Invite a teammate/ }).click();
  await expect(page.getByText("Share the phone")).toBeVisible();
  await captureScreen(page, "team-empty");
});

test("team", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  await workspace.addMember("Dana Whitfield", [number]);
  await workspace.addMember("Maximiliana Featherstonehaugh-Cholmondeley III");
  await workspace.addMember("ليلى الحسيني", [number]);
  await workspace.admin.api.post("/invites", { email: createEmail("priya"), role: "member" });

  const page = await openApp(workspace.admin, "/settings/team");
  await expect(page.getByText("Invited as a member")).toBeVisible();
  await captureScreen(page, "team");

  await page.getByRole("button", { name: "Invite", exact: true }).click();
  await captureScreen(page, "team-invite");
  await page.getByRole("button", { name: "Close" }).click();

  await page.getByRole("button", { name: /Dana Whitfield/ }).click();
  await captureScreen(page, "team-member");

  await page.getByRole("button", { name: "Remove from team" }).click();
  await captureScreen(page, "team-member-remove");
});
