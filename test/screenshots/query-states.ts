import { expect, type Page } from "@playwright/test";

import { captureScreen } from "./capture";

/** Keeps the requests to `apiPath` pending. The returned function answers them with status 500. */
export async function suspendRequests(page: Page, apiPath: string): Promise<() => void> {
  let failRequests = (): void => {};
  const failureSignal = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(
    (url) => url.pathname === `/api${apiPath}`,
    async (route) => {
      await failureSignal;
      await route.fulfill({ status: 500, headers: { "Access-Control-Allow-Origin": "*" } });
    },
  );
  return failRequests;
}

/** Captures the skeleton of a suspended request, and then its error. */
export async function captureLoadingAndError(
  page: Page,
  failRequests: () => void,
  name: string,
): Promise<void> {
  await expect(page.getByRole("progressbar", { name: "Loading" }).first()).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  failRequests();
  await captureScreen(page, `${name}-error`, page.getByRole("button", { name: "Retry" }));
}

/** Opens `path` while requests to `apiPath` are pending, and captures its loading and error states. */
export async function captureQueryStates(
  page: Page,
  path: string,
  apiPath: string,
  name: string,
): Promise<void> {
  const failRequests = await suspendRequests(page, apiPath);
  await page.goto(path);
  await captureLoadingAndError(page, failRequests, name);
}

/** Presses a form's button while `apiPath` is pending, and captures its progress and failure. */
export async function captureSubmissionStates(
  page: Page,
  buttonName: string,
  apiPath: string,
  name: string,
): Promise<void> {
  const failRequests = await suspendRequests(page, apiPath);
  const button = page.getByRole("button", { name: buttonName, exact: true });
  await button.click();
  await expect(button).toHaveAttribute("aria-busy", "true");
  await captureScreen(page, `${name}-submitting`);

  failRequests();
  await expect(button).toHaveAttribute("aria-busy", "false");
  await captureScreen(page, `${name}-failed`);
}
