import { expect, test } from "./support/fixtures";
import { getTimeline, receiveText } from "./support/messaging";

/** More rows than fit on the screen. */
const THREAD_COUNT = 12;

test("the browser's Back button returns to the Inbox's scroll position", async ({
  workspace,
  openApp,
}) => {
  const { e164: to } = await workspace.buyNumber();
  for (let index = 0; index < THREAD_COUNT; index++) {
    await receiveText({ from: `+1718555${1_000 + index}`, to, body: `Text number ${index}.` });
  }
  const page = await openApp(workspace.admin);
  const oldestRow = page.getByRole("button", { name: "Text number 0." });
  await page.getByRole("button", { name: `Text number ${THREAD_COUNT - 1}.` }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(oldestRow).toBeInViewport({ ratio: 1, timeout: 100 });
  }).toPass();
  await oldestRow.click();
  await expect(getTimeline(page)).toContainText("Text number 0.");

  await page.goBack();

  await expect(oldestRow).toBeInViewport();
});
