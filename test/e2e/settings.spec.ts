import { expect, pickAreaCode, simulator, test } from "./support/fixtures";

const WIDE_VIEWPORT = { width: 1280, height: 800 };

test("a bought and shared number reaches the member's open app", async ({ workspace, openApp }) => {
  const dana = await workspace.addMember("Dana Whitfield");
  const danaPage = await openApp(dana, "/settings", { viewport: WIDE_VIEWPORT });
  const page = await openApp(workspace.admin, "/settings/numbers");

  await page.getByRole("button", { name: "Get a number" }).click();
  await page.getByLabel("Area code").fill(pickAreaCode());
  await page
    .getByRole("button", { name: /555-01/ })
    .first()
    .click();
  await page.getByLabel("Name", { exact: true }).fill("Sales");
  await page.getByRole("button", { name: "Get this number" }).click();
  await page.getByRole("checkbox", { name: /Dana Whitfield/ }).click();

  await expect(danaPage.getByRole("link", { name: /^Sales/ })).toBeVisible();
});

test("a teammate sees a member go away", async ({ workspace, openApp }) => {
  const dana = await workspace.addMember("Dana Whitfield");
  const adminPage = await openApp(workspace.admin, "/settings/team");
  const danaPage = await openApp(dana, "/settings");

  await danaPage.getByRole("switch", { name: "Available" }).click();

  await expect(adminPage.getByRole("button", { name: /Dana Whitfield/ })).toContainText("Away");
});

test("the page title counts unread conversations", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  const page = await openApp(workspace.admin, "/settings");

  await simulator.sendText({ to: number.e164, body: "Is anyone there?" });

  await expect(page).toHaveTitle("(1) Ringfolk");
});

test("the sidebar's navigation survives reload and back", async ({ workspace, openApp }) => {
  const page = await openApp(workspace.admin, "/settings", { viewport: WIDE_VIEWPORT });

  await page.getByRole("link", { name: "Team" }).click();
  await expect(page).toHaveURL("/settings/team");
  await page.reload();
  await expect(page.getByRole("heading", { name: "Team" })).toBeVisible();
  await page.goBack();

  await expect(page.getByRole("heading", { name: "Settings" })).toBeVisible();
});
