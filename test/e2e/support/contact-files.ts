import type { Page } from "@playwright/test";

/** On the import screen, chooses a CSV file with this content. */
export async function chooseContactFile(page: Page, lines: string[]): Promise<void> {
  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: /^From a CSV file/ }).click();
  const buffer = Buffer.from(lines.join("\r\n"));
  await (await fileChooser).setFiles({ name: "customers.csv", mimeType: "text/csv", buffer });
}
