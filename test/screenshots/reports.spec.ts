import { getButton } from "../e2e/support/calls";
import { expect, test } from "../e2e/support/fixtures";
import { captureScreen, signInToDemo } from "./capture";

test("search", async ({ openApp }) => {
  const page = await openApp(await signInToDemo(), "/search");
  await expect(page.getByText("Find anything that was said")).toBeVisible();
  await captureScreen(page, "search-intro");

  await page.getByRole("searchbox").fill("invoice");
  await expect(page.getByText(/\d results/)).toBeVisible();
  await captureScreen(page, "search-results");

  await getButton(page, "Any time").click();
  await captureScreen(page, "search-date-range");

  await getButton(page, "Apply").click();
  await page.getByRole("searchbox").fill("zeppelin");
  await expect(page.getByText("No results")).toBeVisible();
  await captureScreen(page, "search-empty");
});

test("analytics", async ({ openApp }) => {
  const page = await openApp(await signInToDemo(), "/settings/analytics");
  await expect(page.getByText("Call volume")).toBeVisible();
  await captureScreen(page, "analytics");

  await page.getByRole("group", { name: "Answered and missed" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "analytics-members");

  await getButton(page, "Export CSV").scrollIntoViewIfNeeded();
  await captureScreen(page, "analytics-scrolled");

  await getButton(page, "30 days").click();
  await expect(page.getByText("Call volume")).toBeVisible();
  await captureScreen(page, "analytics-30-days");

  await getButton(page, "Show table: Call volume").click();
  await captureScreen(page, "analytics-table");
});

test("analytics without activity", async ({ workspace, openApp }) => {
  const page = await openApp(workspace.admin, "/settings/analytics");
  await expect(page.getByText("Nothing on these dates")).toBeVisible();
  await captureScreen(page, "analytics-empty");
});
