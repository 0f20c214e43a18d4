/** The loading, error, submitting, offline and not-found states that screens have in common. */
import { getButton } from "../e2e/support/calls";
import { createEmail, expect, test } from "../e2e/support/fixtures";
import { captureScreen, signInToDemo } from "./capture";
import { captureQueryStates, captureSubmissionStates } from "./query-states";

const UNKNOWN_ID = "00000000-0000-4000-8000-000000000000";

for (const [name, path, apiPath] of [
  ["thread", `/threads/${UNKNOWN_ID}`, `/threads/${UNKNOWN_ID}`],
  ["call-detail", `/calls/${UNKNOWN_ID}`, `/calls/${UNKNOWN_ID}`],
  ["keypad", "/keypad", "/numbers"],
  ["contact", `/contacts/${UNKNOWN_ID}`, `/contacts/${UNKNOWN_ID}`],
  ["contact-sync", "/settings/contact-sync", "/sync-keys"],
  ["search", "/search?q=invoice", "/search"],
  ["notification-settings", "/settings/notifications", "/notification-settings"],
  ["blocked-numbers", "/settings/blocked", "/blocks"],
  ["numbers", "/settings/numbers", "/numbers"],
  ["team", "/settings/team", "/members"],
  ["routing-list", "/settings/routing", "/flows"],
  ["routing-editor", "/settings/routing/new", "/flows"],
  ["hours", "/settings/hours", "/hours"],
  ["greetings", "/settings/greetings", "/greetings"],
  ["analytics", "/settings/analytics", "/analytics"],
] as const) {
  test(`${name} while loading and failing`, async ({ workspace, openApp }) => {
    // This route sends no request, so the cache is still empty when `path` opens.
    const page = await openApp(workspace.admin, "/no-such-page");
    await captureQueryStates(page, path, apiPath, name);
  });
}

for (const [name, path, title] of [
  ["call-detail", "/calls", "Call unavailable"],
  ["number", "/settings/numbers", "Number not found"],
  ["team-member", "/settings/team", "Not on your team"],
  ["routing-editor", "/settings/routing", "This routing is gone"],
] as const) {
  test(`${name} with an unknown id`, async ({ workspace, openApp }) => {
    const page = await openApp(workspace.admin, `${path}/${UNKNOWN_ID}`);
    await expect(page.getByRole("heading", { name: title })).toBeVisible();
    await captureScreen(page, `${name}-not-found`);
  });
}

for (const [name, path, cachedText] of [
  ["inbox", "/", "Maria Santos"],
  ["search", "/search?q=invoice", "James Okafor"],
  ["analytics", "/settings/analytics", "Call volume"],
] as const) {
  test(`${name} offline`, async ({ openApp }) => {
    const page = await openApp(await signInToDemo(), path);
    await expect(page.getByText(cachedText).first()).toBeVisible();
    await page.context().setOffline(true);
    await expect(page.getByText("No connection")).toBeVisible();
    await captureScreen(page, `${name}-offline`);
  });
}

test("submitting an email address", async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByLabel("Work email").fill(createEmail("alex"));
  await captureSubmissionStates(page, "Email me a code", "/auth/request", "sign-in");
});

test("submitting a contact", async ({ workspace, openApp }) => {
  const page = await openApp(workspace.admin, "/contacts/new?number=%2B12125550142");
  await page.getByRole("textbox", { name: "Name", exact: true }).fill("José Muñoz");
  await captureSubmissionStates(page, "Save", "/contacts", "contact-new");
});

test("submitting business hours", async ({ workspace, openApp }) => {
  const page = await openApp(workspace.admin, "/settings/hours");
  await page.getByRole("switch").last().click();
  await captureSubmissionStates(page, "Save", "/hours", "hours");
});

test("submitting an invite", async ({ workspace, openApp }) => {
  await workspace.buyNumber();
  const page = await openApp(workspace.admin, "/settings/team");
  await getButton(page, "Invite").click();
  await page.getByLabel("Their work email").fill(createEmail("priya"));
  await captureSubmissionStates(page, "Send invite", "/invites", "team-invite");
});
