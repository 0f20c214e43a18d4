import type { FileChooser, Page } from "@playwright/test";

import { buildToneFile } from "./support/audio";
import { getButton } from "./support/calls";
import { findChromium } from "./support/environment";
import { expect, test } from "./support/fixtures";

test.use({
  launchOptions: {
    executablePath: findChromium(),
    args: ["--disable-gpu", "--use-fake-device-for-media-stream"],
  },
});

async function uploadVoicemailGreeting(
  page: Page,
  file: Parameters<FileChooser["setFiles"]>[0],
): Promise<void> {
  await getButton(page, "Record or upload: Voicemail greeting").click();
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, "Upload an audio file").click();
  await (await fileChooser).setFiles(file);
  await getButton(page, "Save greeting").click();
}

test("an uploaded file becomes the default greeting", async ({ workspace, openApp }) => {
  const page = await openApp(workspace.admin, "/settings/greetings");

  await uploadVoicemailGreeting(page, buildToneFile(3));

  await expect(
    page.getByRole("button", { name: /^Voicemail greeting 0:03.*Default/ }),
  ).toBeVisible();
});

test("a file that is not audio gets a clear error", async ({ workspace, openApp }) => {
  const page = await openApp(workspace.admin, "/settings/greetings");

  await uploadVoicemailGreeting(page, {
    name: "notes.mp3",
    mimeType: "audio/mpeg",
    buffer: Buffer.from("This is text."),
  });

  await expect(page.getByText(/isn’t audio that can be played/)).toBeVisible();
});

test("a greeting is recorded, previewed and saved", async ({ workspace, openApp }) => {
  const page = await openApp(workspace.admin, "/settings/greetings", {
    permissions: ["microphone"],
  });
  await getButton(page, "Record or upload: Closed greeting").click();

  await getButton(page, "Start recording").click();
  await expect(page.getByText(/^00:(0[2-9]|[1-5]\d)$/)).toBeVisible();
  await getButton(page, "Stop recording").click();
  await getButton(page, "Play new greeting").click();
  await expect(page.getByRole("slider")).toHaveAttribute("aria-valuenow", /^[1-9]/);
  await page.getByLabel("Name (optional)").fill("After hours");
  await getButton(page, "Save greeting").click();

  await expect(page.getByRole("button", { name: /^After hours 0:/ })).toBeVisible();
});

test("a built-in greeting plays", async ({ workspace, openApp }) => {
  const page = await openApp(workspace.admin, "/settings/greetings");

  await getButton(page, "Play Standard closed greeting").click();

  await expect(getButton(page, "Pause Standard closed greeting")).toHaveAttribute(
    "aria-busy",
    "false",
  );
});
