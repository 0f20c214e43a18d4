import { randomInt } from "node:crypto";

import type { Page } from "@playwright/test";

import type { BusinessNumber } from "@/lib/numbers";

import { SERVER_URL } from "./support/environment";
import { expect, pickAreaCode, test } from "./support/fixtures";
import { PICTURE_BYTES } from "./support/messaging";

const SIMULATOR_URL = `${SERVER_URL}/dev/`;

/** Returns the customer's number, which no parallel test uses. */
async function chooseParties(page: Page, number: BusinessNumber): Promise<string> {
  const customerE164 = `+1${pickAreaCode()}555${randomInt(1000, 10_000)}`;
  await page.getByLabel("Customer’s number").fill(customerE164);
  await page.getByLabel("Business number").selectOption(number.e164);
  return customerE164;
}

test("the customer's text and the reply arrive as plain text", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  const phone = await openApp(null, SIMULATOR_URL);
  await chooseParties(phone, number);
  const app = await openApp(workspace.admin);

  await phone.getByRole("textbox", { name: "Text", exact: true }).fill("<b>Is 10 okay?</b>");
  await phone.getByRole("button", { name: "Send" }).click();
  await app.getByRole("button", { name: /Is 10 okay/ }).click();
  await app.getByRole("textbox", { name: "Write a text" }).fill("<i>Yes</i>");
  await app.getByRole("button", { name: "Send", exact: true }).click();

  await expect(phone.getByRole("log", { name: "Conversation" })).toContainText(
    /<b>Is 10 okay\?<\/b>.*<i>Yes<\/i>/,
  );
  await expect(app.getByText(/Delivered/)).toBeVisible();
});

test("the customer's call rings the app and connects", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  const phone = await openApp(null, SIMULATOR_URL);
  await chooseParties(phone, number);
  const app = await openApp(workspace.admin);

  await phone.getByRole("button", { name: "Call", exact: true }).click();
  await app.getByRole("button", { name: "Answer", exact: true }).click();
  await expect(phone.getByRole("status")).toHaveText("Connected");
  await phone.getByRole("button", { name: "Hang up" }).click();

  await expect(phone.getByRole("status")).toHaveText("Call ended");
});

test("the customer leaves a voicemail", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  await workspace.admin.api.patch("/me", { status: "away" });
  const phone = await openApp(null, SIMULATOR_URL);
  await chooseParties(phone, number);

  await phone.getByRole("button", { name: "Call", exact: true }).click();
  await expect(phone.getByText("Voicemail greeting")).toBeVisible();
  await phone.getByRole("button", { name: "Leave a voicemail" }).click();

  await expect(phone.getByRole("status")).toHaveText("Voicemail left");
});

test("the customer answers a call from the app", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  const phone = await openApp(null, SIMULATOR_URL);
  const customerE164 = await chooseParties(phone, number);
  await workspace.admin.api.post("/contacts", { name: "Maria Santos", e164s: [customerE164] });
  const app = await openApp(workspace.admin, "/contacts");

  await app.getByRole("button", { name: "Call Maria Santos" }).click();
  await phone.getByRole("button", { name: "Answer" }).click();

  await expect(app.getByRole("timer")).toBeVisible();
});

test("the customer's picture reaches the app", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  const phone = await openApp(null, SIMULATOR_URL);
  await chooseParties(phone, number);
  const app = await openApp(workspace.admin);

  const picture = { name: "leak.png", mimeType: "image/png", buffer: PICTURE_BYTES };
  await phone.locator("input[type=file]").setInputFiles(picture);
  await phone.getByRole("button", { name: "Send" }).click();

  await expect(phone.getByRole("img", { name: "Picture" })).toBeVisible();
  await expect(app.getByRole("button", { name: /picture/i })).toBeVisible();
});

test("a key press selects a phone menu option", async ({ workspace, openApp }) => {
  const flow = await workspace.admin.api.post<{ id: string }>("/flows", {
    name: "Menu",
    steps: [
      {
        id: "menu",
        order: 0,
        type: "ivr",
        config: { options: [{ digit: "1", targetStep: "end" }] },
      },
      { id: "end", order: 1, type: "voicemail", config: {} },
    ],
  });
  const phone = await openApp(null, SIMULATOR_URL);
  await chooseParties(phone, await workspace.buyNumber({ routingFlowId: flow.id }));

  await phone.getByRole("button", { name: "Call", exact: true }).click();
  await phone.getByRole("button", { name: "1", exact: true }).click();

  await expect(phone.getByRole("listitem")).toHaveText(["Phone menu", "Voicemail greeting"]);
});

test("sent mail is listed", async ({ workspace, openApp }) => {
  const phone = await openApp(null, SIMULATOR_URL);

  await expect(phone.getByRole("log", { name: "Mail" })).toContainText(workspace.admin.email);
});
