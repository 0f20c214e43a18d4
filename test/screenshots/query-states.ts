import { expect, type Page } from "@playwright/test";

import { captureScreen } from "./capture";

/** Opens `path` while requests to `apiPath` are pending, and captures its loading and error states. */
export async function captureQueryStates(
  page: Page,
  path: string,
  apiPath: string,
  name: string,
): Promise<void> {
  let failRequests = (): void => {};
  const failureSignal = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(
    (url) => url.pathname === `/api${apiPath}`,
    async (route) => {
      await failureSignal;
      await route.fulfill({ status: 500, headers: { "Access-Control-Allow-Origin": "*" } });
    },
  );
  await page.goto(path);
  await expect(page.getByRole("progressbar", { name: "Loading" })).toBeVisible();
  await captureScreen(page, `${name}-loading`);

  failRequests();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, `${name}-error`);
}
