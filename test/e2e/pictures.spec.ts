import type { Page as ApiPage } from "@/lib/api";
import type { Message } from "@/lib/threads/types";

import { expect, test } from "./support/fixtures";
import {
  attachPictures,
  getTextField,
  listCarrierTexts,
  PICTURE_BYTES,
  pressButton,
  receiveText,
} from "./support/messaging";

const LIMIT_MESSAGE = "You can send up to 10 attachments at a time.";

test("acceptance check 10: 11 pictures are blocked until one is removed", async ({
  workspace,
  openApp,
}) => {
  const number = await workspace.buyNumber();
  const { path } = await receiveText({ to: number.e164, body: "Send me the pictures." });
  const page = await openApp(workspace.admin, path);

  await attachPictures(page, 11);
  await pressButton(page, "Send");
  await expect(page.getByText(LIMIT_MESSAGE)).toBeVisible();

  await pressButton(page, "Remove picture 1");
  await pressButton(page, "Send");
  await expect.poll(() => listCarrierTexts(number), { timeout: 60_000 }).toHaveLength(1);
  const { results } = await workspace.admin.api.get<ApiPage<Message>>(`${path}/items`);
  expect(results.map(({ media }) => media.length)).toEqual([10, 0]);
});

test("a draft's picture can be sent after a reload", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  const { path } = await receiveText({ to: number.e164, body: "Send me the picture." });
  const page = await openApp(workspace.admin, path);
  await attachPictures(page, 1);
  await expect(page.getByRole("button", { name: "Remove picture 1" })).toBeVisible();

  await page.reload();
  await pressButton(page, "Send");

  await expect.poll(() => listCarrierTexts(number)).toHaveLength(1);
});

test("inbound pictures open in the viewer, and another attachment downloads", async ({
  workspace,
  openApp,
}) => {
  const number = await workspace.buyNumber();
  const pictures = [1, 2, 3].map(
    (index) => new File([PICTURE_BYTES], `leak-${index}.png`, { type: "image/png" }),
  );
  const card = new File(["BEGIN:VCARD"], "super.vcf", { type: "text/vcard" });
  const { path } = await receiveText({ to: number.e164, body: "", files: [...pictures, card] });
  const page = await openApp(workspace.admin, path);

  await pressButton(page, "Picture 2 of 3");
  await pressButton(page, "Next picture");
  const viewedPicture = page.getByRole("dialog").getByRole("img", { name: "Picture 3 of 3" });
  await expect(viewedPicture).toHaveJSProperty("naturalWidth", 1024);
  await page.keyboard.press("Escape");

  const download = page.waitForEvent("download");
  await pressButton(page, "Open super.vcf");
  expect((await download).suggestedFilename()).toBe("super.vcf");
});

test("pasted and dropped pictures join the draft", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  const { path } = await receiveText({ to: number.e164, body: "Send me the pictures." });
  const page = await openApp(workspace.admin, path);

  await getTextField(page).evaluate((field, bytes) => {
    const transfer = new DataTransfer();
    transfer.items.add(new File([new Uint8Array(bytes)], "valve.png", { type: "image/png" }));
    field.dispatchEvent(new ClipboardEvent("paste", { clipboardData: transfer, bubbles: true }));
    field.dispatchEvent(new DragEvent("drop", { dataTransfer: transfer, bubbles: true }));
  }, Array.from(PICTURE_BYTES));

  await expect(page.getByRole("button", { name: /^Remove picture/ })).toHaveCount(2);
});
