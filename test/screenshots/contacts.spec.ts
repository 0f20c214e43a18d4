import type { Contact } from "@/lib/contacts";

import { chooseContactFile } from "../e2e/support/contact-files";
import { SERVER_URL } from "../e2e/support/environment";
import { expect, test } from "../e2e/support/fixtures";
import { captureScreen, signInToDemo } from "./capture";

const CONTACT_LIST_URL = /\/api\/contacts(\?|$)/;

test("contact list and detail", async ({ openApp }) => {
  const page = await openApp(await signInToDemo(), "/contacts");
  await expect(page.getByText("Aaron Blake")).toBeVisible();
  await captureScreen(page, "contacts");

  await page.getByRole("button", { name: "More contact actions" }).click();
  await captureScreen(page, "contacts-menu");
  await page.keyboard.press("Escape");

  await page.getByLabel("Search contacts").fill("zzz");
  await expect(page.getByText("No matches")).toBeVisible();
  await captureScreen(page, "contacts-no-match");

  await page.getByLabel("Search contacts").fill("okafor");
  await page.getByRole("button", { name: /^James Okafor/ }).click();
  await expect(page.getByRole("button", { name: /^Main/ })).toBeVisible();
  await captureScreen(page, "contact");

  await page.getByRole("button", { name: "Delete contact" }).click();
  await captureScreen(page, "contact-delete");
});

test("contact list states", async ({ workspace, openApp }) => {
  const page = await openApp(workspace.admin, "/settings");
  await page.route(CONTACT_LIST_URL, () => {});
  await page.getByRole("tab", { name: "Contacts" }).click();
  await captureScreen(page, "contacts-loading");

  await page.route(CONTACT_LIST_URL, (route) => route.abort());
  await page.reload();
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "contacts-error");

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText("No contacts yet")).toBeVisible();
  await captureScreen(page, "contacts-empty");
});

test("long and right-to-left contacts", async ({ workspace, openApp }) => {
  const { api } = workspace.admin;
  await api.post("/contacts", { name: "ليلى عبد الرحمن", e164s: ["+971501234567"] });
  const { id } = await api.post<Contact>("/contacts", {
    name: "Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Torre",
    company: "The Greater Brooklyn Heights Property Management and Restoration Company",
    e164s: ["212-555-0142", "718-555-0177", "+44 20 7946 0958"],
  });
  const page = await openApp(workspace.admin, "/contacts");
  await expect(page.getByText(/^Maximiliana/)).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText("No connection")).toBeVisible();
  await captureScreen(page, "contacts-long-offline");

  await page.context().setOffline(false);
  await page.goto(`/contacts/${id}`);
  await expect(page.getByText("No calls or texts yet.")).toBeVisible();
  await captureScreen(page, "contact-long");

  await page.getByRole("button", { name: "Edit" }).click();
  await captureScreen(page, "contact-edit");

  await api.delete(`/contacts/${id}`);
  await expect(page.getByRole("heading", { name: "Contact not found" })).toBeVisible();
  await captureScreen(page, "contact-not-found");
});

test("new contact", async ({ openApp }) => {
  const page = await openApp(await signInToDemo(), "/contacts/new");
  await page.getByLabel("Phone number").fill("555-01");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText("Check the number.")).toBeVisible();
  await captureScreen(page, "contact-new-invalid");
});

test("adding a number to an existing contact", async ({ openApp }) => {
  const page = await openApp(await signInToDemo(), "/contacts/new?number=%2B16465550199");
  await expect(page.getByLabel("Name")).toBeVisible();
  await captureScreen(page, "contact-new-from-number");

  await page.getByRole("button", { name: "Add to existing contact" }).click();
  await expect(page.getByText("Aaron Blake")).toBeVisible();
  await captureScreen(page, "contact-picker");

  await page.getByRole("button", { name: /^Aaron Blake/ }).click();
  await captureScreen(page, "contact-picker-confirm");
});

test("file import", async ({ workspace, openApp }) => {
  const page = await openApp(workspace.admin, "/contacts/import");
  await expect(page.getByText("From a CSV file")).toBeVisible();
  await captureScreen(page, "import");

  await chooseContactFile(page, ["Name,Phone", '"José Muñoz,212-555-0142']);
  await expect(page.getByText(/quotation mark/)).toBeVisible();
  await captureScreen(page, "import-unreadable");
  await page.getByRole("button", { name: "Choose another file" }).click();

  await chooseContactFile(page, [
    "Customer,Company,Reach at,Email",
    "José Muñoz,Muñoz Café,212-555-0142,jose@example.com",
    "Sam Okafor,,2.12556E+09,",
    "Lee Tran,,,",
    "José Muñoz,,+1 (212) 555-0142,",
    "Priya Nair,,718-555-0177 / 555-01,",
  ]);
  await expect(page.getByText("No phone number column")).toBeVisible();
  await captureScreen(page, "import-missing-column");

  await page.getByRole("button", { name: /^Reach at/ }).click();
  await captureScreen(page, "import-column");

  await page.getByRole("radio", { name: "Phone number" }).click();
  const importButton = page.getByRole("button", { name: "Import 2 contacts" });
  await expect(importButton).toBeEnabled();
  await captureScreen(page, "import-preview");

  await importButton.click();
  await expect(page.getByText("Import complete")).toBeVisible();
  await captureScreen(page, "import-result");
});

test("device import", async ({ workspace, openApp }) => {
  const page = await openApp(workspace.admin, "/contacts/import/device");
  await page.getByRole("checkbox", { name: /^Aisha Bianchi/ }).click();
  await page.getByRole("checkbox", { name: /^Aisha Chen/ }).click();
  await captureScreen(page, "import-device");

  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByText("First contacts").waitFor();
  await page.route("**/import/address-book", () => {});
  await page.getByRole("button", { name: "Import 2 contacts" }).click();
  await captureScreen(page, "import-progress");

  await page.evaluate(() => localStorage.setItem("address-book-access", "denied"));
  await page.reload();
  await expect(page.getByText("Contacts access is off")).toBeVisible();
  await captureScreen(page, "import-device-denied");
});

test("device import report", async ({ workspace, openApp }) => {
  const page = await openApp(workspace.admin, "/contacts/import/device");
  await page.getByRole("button", { name: "Select all" }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("button", { name: "Import 98 contacts" }).click();
  await expect(page.getByText("Import complete")).toBeVisible();
  await captureScreen(page, "import-device-result");
});

test("contact sync", async ({ workspace, openApp }) => {
  const page = await openApp(workspace.admin, "/settings/contact-sync");
  await expect(page.getByText("Keep contacts in sync")).toBeVisible();
  await captureScreen(page, "contact-sync-empty");

  await page.getByRole("button", { name: "Create a key" }).click();
  await page.getByLabel("Name").fill("Field service CRM");
  await page.getByRole("button", { name: "Create key" }).click();
  await expect(page.getByText(/^rfk_/)).toBeVisible();
  await captureScreen(page, "contact-sync-secret");

  await page.getByRole("button", { name: "Done" }).click();
  await expect(page.getByText("API address")).toBeVisible();
  await captureScreen(page, "contact-sync");
});

test("simulator", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  await workspace.admin.api.patch("/me", { status: "away" });
  const page = await openApp(null, `${SERVER_URL}/dev/`);
  await page.getByLabel("Business number").selectOption(number.e164);
  await page.getByRole("textbox", { name: "Text", exact: true }).fill("Can you come by today?");
  await page.keyboard.press("Enter");
  await page.getByText("Can you come by today?").waitFor();
  await workspace.admin.api.post("/messages", {
    clientId: crypto.randomUUID(),
    numberId: number.id,
    counterpartE164s: ["212-555-0142"],
    body: "We can be there between 10 and 11.",
  });
  await page.getByRole("button", { name: "Call", exact: true }).click();
  await expect(page.getByText("Voicemail greeting")).toBeVisible();
  await expect(page.getByText("Delivery confirmed")).toBeVisible();
  await captureScreen(page, "simulator");
});
