import { readFile } from "node:fs/promises";

import type { Contact } from "@/lib/contacts";

import { chooseContactFile } from "./support/contact-files";
import { SERVER_URL } from "./support/environment";
import { CUSTOMER_E164, expect, simulator, test } from "./support/fixtures";
import { HttpClient } from "./support/http-client";

const MARIA = { name: "Maria Santos", e164s: [CUSTOMER_E164] };

test("a contact created from a thread names it on a teammate's device", async ({
  workspace,
  openApp,
}) => {
  const number = await workspace.buyNumber();
  const dana = await workspace.addMember("Dana Whitfield", [number]);
  await simulator.sendText({ to: number.e164, body: "The heater is leaking." });
  const danaPage = await openApp(dana);
  await expect(danaPage.getByRole("button", { name: /^\(718\)/ })).toBeVisible();
  const page = await openApp(workspace.admin);

  await page.getByRole("button", { name: /The heater is leaking/ }).click();
  await page.getByRole("heading", { name: /555-0242/ }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Add contact" }).click();
  await page.getByLabel("Name").fill("Maria Santos");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("heading", { name: "Maria Santos" })).toBeVisible();
  await expect(danaPage.getByRole("button", { name: /^Maria Santos/ })).toBeVisible();
});

test("a thread's unknown number is added to an existing contact", async ({
  workspace,
  openApp,
}) => {
  const number = await workspace.buyNumber();
  const { api } = workspace.admin;
  const { id } = await api.post<Contact>("/contacts", { ...MARIA, e164s: ["+12125550142"] });
  await simulator.sendText({ to: number.e164, body: "This is my new number." });
  const page = await openApp(workspace.admin);
  await page.getByRole("button", { name: /This is my new number/ }).click();
  await page.getByRole("heading", { name: /555-0242/ }).click();
  await page.getByRole("dialog").getByRole("button", { name: "Add contact" }).click();

  await page.getByRole("button", { name: "Add to existing contact" }).click();
  await page.getByLabel("Search contacts").fill("santos");
  await page.getByRole("button", { name: /^Maria Santos/ }).click();
  await page.getByRole("button", { name: "Add number" }).click();

  await expect(page).toHaveURL(/\/threads\//);
  await expect(page.getByRole("heading", { name: "Maria Santos", exact: true })).toBeVisible();
  const contact = await api.get<Contact>(`/contacts/${id}`);
  expect(contact.e164s).toEqual(["+12125550142", CUSTOMER_E164]);
});

test("a deleted contact's thread stays and shows the number", async ({ workspace, openApp }) => {
  const number = await workspace.buyNumber();
  await workspace.admin.api.post("/contacts", MARIA);
  await simulator.sendText({ to: number.e164, body: "The heater is leaking." });
  const page = await openApp(workspace.admin);
  await expect(page.getByRole("button", { name: /^Maria Santos/ })).toBeVisible();
  await page.getByRole("tab", { name: "Contacts" }).click();
  await page.getByRole("button", { name: /^Maria Santos \(718\)/ }).click();
  await expect(page.getByRole("button", { name: /^Main.*The heater is leaking/ })).toBeVisible();

  await page.getByRole("button", { name: "Delete contact" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await expect(page.getByText("No contacts yet")).toBeVisible();
  await page.getByRole("tab", { name: /Inbox/ }).click();

  await expect(page.getByRole("button", { name: /^\(718\).*The heater is leaking/ })).toBeVisible();
});

test("an edit shows in the contact's detail", async ({ workspace, openApp }) => {
  const { id } = await workspace.admin.api.post<Contact>("/contacts", MARIA);
  const page = await openApp(workspace.admin, `/contacts/${id}`);

  await page.getByRole("button", { name: "Edit" }).click();
  await page.getByLabel("Name").fill("Maria Ortiz");
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByRole("heading", { name: "Maria Ortiz" })).toBeVisible();
});

test("a file is imported after its phone column is assigned", async ({ workspace, openApp }) => {
  const page = await openApp(workspace.admin, "/contacts");
  await page.getByRole("button", { name: "Import contacts" }).click();
  await chooseContactFile(page, ["Name;Reach at", "José Muñoz;212-555-0142", "Lee Tran;"]);

  await page.getByRole("button", { name: /^Reach at/ }).click();
  await page.getByRole("radio", { name: "Phone number" }).click();
  await expect(page.getByText("Row 3 · Lee Tran")).toBeVisible();
  await page.getByRole("button", { name: "Import 1 contact" }).click();
  await page.getByRole("button", { name: "Done" }).click();

  await expect(page.getByRole("button", { name: /^José Muñoz/ })).toBeVisible();
});

test("a selected address book entry is imported", async ({ workspace, openApp }) => {
  const page = await openApp(workspace.admin, "/contacts/import/device");

  await page.getByRole("checkbox", { name: /^Aisha Chen/ }).click();
  await page.getByRole("button", { name: "Continue" }).click();
  await page.getByRole("button", { name: "Import 1 contact" }).click();
  await page.getByRole("button", { name: "Done" }).click();

  await expect(page.getByRole("button", { name: /^Call / })).toHaveAccessibleName(
    "Call Aisha Chen",
  );
});

test("the export writes a formula as text", async ({ workspace, openApp }) => {
  await workspace.admin.api.post("/contacts", { ...MARIA, name: "=1+1" });
  const page = await openApp(workspace.admin, "/contacts");
  await page.getByRole("button", { name: "More contact actions" }).click();

  const download = page.waitForEvent("download");
  await page.getByRole("button", { name: /^Export contacts/ }).click();

  expect(await readFile(await (await download).path(), "utf8")).toContain(`"'=1+1"`);
});

test("a key from the app works until it is revoked", async ({ workspace, openApp }) => {
  const page = await openApp(workspace.admin, "/settings/contact-sync");
  await page.getByRole("button", { name: "Create a key" }).click();
  await page.getByLabel("Name").fill("CRM");
  await page.getByRole("button", { name: "Create key" }).click();
  const crm = new HttpClient(`${SERVER_URL}/api/sync`, await page.getByText(/^rfk_/).innerText());
  await page.getByRole("button", { name: "Done" }).click();
  expect(await crm.put("/contacts/7", MARIA)).toMatchObject({ externalId: "7" });

  await page.getByRole("button", { name: "Revoke CRM" }).click();
  await page.getByRole("button", { name: "Revoke key" }).click();

  await expect(page.getByText("Keep contacts in sync")).toBeVisible();
  await expect(crm.get("/changes")).rejects.toThrow("401");
});
