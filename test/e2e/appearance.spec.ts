import { COLORS, parseRgbChannels } from "@/constants/colors";

import { getButton } from "./support/calls";
import { expect, test } from "./support/fixtures";

test("icons follow a change of the color scheme", async ({ workspace, openApp }) => {
  const page = await openApp(workspace.admin, "/settings/profile");
  const iconGlyph = getButton(page, "Back").getByText(/./);
  await expect(iconGlyph).toBeVisible();

  await page.emulateMedia({ colorScheme: "dark" });

  const channels = parseRgbChannels(COLORS.dark["primary-text"]);
  await expect(iconGlyph).toHaveCSS("color", `rgb(${channels.join(", ")})`);
});

test("a phone number in a sentence does not wrap at its hyphen", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  await workspace.addMember("Dana Whitfield", [number]);

  const page = await openApp(workspace.admin);

  const sentence = page.getByText(/from another phone/);
  await expect(sentence.getByText(/^555-\d{4}$/)).toHaveCSS("white-space", "nowrap");
});
