import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";

import AxeBuilder from "@axe-core/playwright";
import { expect, type Locator, type Page } from "@playwright/test";

import { type Account, restoreAccount, signIn } from "../e2e/support/workspace";

type ColorScheme = "light" | "dark";

const OUTPUT_DIRECTORY = process.env.SCREENSHOT_DIRECTORY ?? "screenshots";
const WIDTHS = (process.env.SCREENSHOT_WIDTHS ?? "390,320,1280").split(",").map(Number);
const SCHEMES = (process.env.SCREENSHOT_SCHEMES ?? "light,dark").split(",") as ColorScheme[];
const HEIGHTS_BY_WIDTH: Record<number, number> = { 320: 640, 1280: 800 };
const DEFAULT_HEIGHT = 844;
const TOKEN_DIRECTORY = "build/demo-tokens";

/** Signs in as a member of the seeded workspace. Scenarios share it, so they must not change it. */
export async function signInToDemo(firstName = "alex"): Promise<Account> {
  // Sign-in codes are rate limited per address, so scenarios and runs reuse one token.
  const tokenPath = path.join(TOKEN_DIRECTORY, firstName);
  const restoredAccount = await readFile(tokenPath, "utf8")
    .then(restoreAccount)
    .catch(() => null);
  if (restoredAccount) return restoredAccount;

  const account = await signIn(`${firstName}@harborplumbing.example`);
  await mkdir(TOKEN_DIRECTORY, { recursive: true });
  await writeFile(tokenPath, account.token);
  return account;
}

/** Waits until fonts have loaded and the document has not changed for several frames. */
async function waitForStableLayout(page: Page): Promise<void> {
  await page.evaluate(async () => {
    await document.fonts.ready;
    let previousHtml = "";
    for (let frameCount = 0, stableCount = 0; frameCount < 90 && stableCount < 6; frameCount++) {
      await new Promise(requestAnimationFrame);
      stableCount = document.body.innerHTML === previousHtml ? stableCount + 1 : 0;
      previousHtml = document.body.innerHTML;
    }
  });
}

async function listAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
  );
}

/**
 * Saves the page at each width in each color scheme, and checks it with axe. `expectedElement` is
 * awaited at each width, for a state that a change of the layout reloads.
 */
export async function captureScreen(
  page: Page,
  name: string,
  expectedElement?: Locator,
): Promise<void> {
  const originalViewport = page.viewportSize();
  await page.mouse.move(0, 0);
  for (const width of WIDTHS) {
    await page.setViewportSize({ width, height: HEIGHTS_BY_WIDTH[width] ?? DEFAULT_HEIGHT });
    for (const colorScheme of SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await waitForStableLayout(page);
      await expectedElement?.waitFor();
      const fileName = `${name}-${width}-${colorScheme}.png`;
      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName) });
      // 320 has the same elements and colors as 390.
      if (width !== 320) expect.soft(await listAxeViolations(page), fileName).toEqual([]);
    }
  }
  await page.emulateMedia({ colorScheme: "light" });
  if (originalViewport) await page.setViewportSize(originalViewport);
}
