import { createEmail, expect, signIn, test } from "../e2e/support/fixtures";
import { captureScreen } from "./capture";

test("sign-in", async ({ openApp }) => {
  const page = await openApp(null);
  await page.getByLabel("Work email").fill(createEmail("alex"));
  await captureScreen(page, "sign-in");

  await page.getByRole("button", { name: "Email me a code" }).click();
  await page.getByLabel("6-digit code").fill("000000");
  await expect(page.getByText("That code is wrong")).toBeVisible();
  await captureScreen(page, "sign-in-wrong-code");
});

test("onboarding", async ({ workspace, openApp }) => {
  const email = createEmail("dana");
  const page = await openApp(await signIn(email));
  await page.getByLabel("Business name").fill("Harbor Plumbing");
  await captureScreen(page, "onboarding-create");

  await page.getByText("Join a team").click();
  await captureScreen(page, "onboarding-no-invites");

  await workspace.admin.api.post("/invites", { email, role: "member" });
  await expect(page.getByText("Alex Rivera invited you")).toBeVisible();
  await captureScreen(page, "onboarding-invite");
});

test("unknown address", async ({ openApp }) => {
  const page = await openApp(null, "/no-such-page");
  await expect(page.getByText("This page doesn’t exist")).toBeVisible();
  await captureScreen(page, "not-found");
});
