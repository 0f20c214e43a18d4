import { focusManager } from "@tanstack/react-query";
import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";

import { buildAddressBookEntries, createFakeAddressBook } from "@/dev/fake-address-book";
import type { AddressBook, AddressBookAccess } from "@/lib/platform/address-book-types";
import { openAppSettings } from "@/lib/platform/app-settings";
import { apiMock, getRequestBodies } from "@/test/api-mock";
import { buildImportReport } from "@/test/factories/contacts";
import { pressButton } from "@/test/interactions";
import { renderScreen } from "@/test/render";

import { DeviceImportScreen } from "./device-import-screen";

jest.mock("@/lib/platform/app-settings");

const PATH = "/contacts/import/address-book";
const ENTRIES = [
  { id: "1", name: "José Muñoz", company: "", phoneNumbers: ["(212) 555-0142"] },
  { id: "2", name: "Mom", company: "", phoneNumbers: ["718.555.0177"] },
];
const INCOMPLETE_ENTRIES = [
  { id: "3", name: "", company: "", phoneNumbers: ["(646) 555-0199"] },
  { id: "4", name: "", company: "Hudson Supply", phoneNumbers: [] },
];

function renderImport(addressBook: AddressBook): ReturnType<typeof renderScreen> {
  return renderScreen(<DeviceImportScreen />, { services: { addressBook } });
}

async function importAllEntries(): Promise<void> {
  await renderImport(createFakeAddressBook([...ENTRIES, ...INCOMPLETE_ENTRIES]));
  await pressButton("Select all");
  await pressButton("Continue");
  await pressButton("Import 2 contacts");
  await screen.findByText("Import complete");
}

beforeEach(() => {
  apiMock.onPost(PATH).reply(200, buildImportReport());
});

afterEach(() => act(() => focusManager.setFocused(undefined)));

test("nothing is selected at first", async () => {
  await renderImport(createFakeAddressBook(ENTRIES));

  expect(await screen.findByRole("button", { name: "Continue" })).toBeDisabled();
});

test("only the selected entries leave the device", async () => {
  await renderImport(createFakeAddressBook(ENTRIES));
  await userEvent.press(await screen.findByRole("checkbox", { name: /José/ }));

  await pressButton("Continue");
  await pressButton("Import 2 contacts");

  await screen.findByText("Import complete");
  const entries = [{ name: "José Muñoz", company: "", phoneNumbers: ["(212) 555-0142"] }];
  expect(getRequestBodies("post", PATH)).toEqual([
    { dryRun: true, entries },
    { dryRun: false, entries },
  ]);
});

test.each(["munoz", "212-555"])("select all applies to the matches of %s", async (searchText) => {
  await renderImport(createFakeAddressBook(ENTRIES));
  fireEvent.changeText(await screen.findByLabelText("Search contacts"), searchText);

  await pressButton("Select all");

  expect(screen.getByText("1 of 2 selected")).toBeOnTheScreen();
});

test("progress is shown between pages", async () => {
  const addressBook = createFakeAddressBook(buildAddressBookEntries(4000));

  await renderImport({
    ...addressBook,
    readPage: (offset, pageSize) =>
      offset < 1500 ? addressBook.readPage(offset, pageSize) : new Promise(() => {}),
  });

  expect(await screen.findByText("1,500 so far")).toBeOnTheScreen();
});

test("of 4,000 entries, those without a name or a number are counted as skipped", async () => {
  await renderImport(createFakeAddressBook(buildAddressBookEntries(4000)));

  await pressButton("Select all");

  expect(screen.getByText("3,920 of 3,920 selected")).toBeOnTheScreen();
  expect(screen.getByText(/^80 contacts are skipped/)).toBeOnTheScreen();
});

test("the report adds incomplete entries to those that the server skipped", async () => {
  apiMock.onPost(PATH).reply(200, buildImportReport({ skippedCount: 5 }));

  await importAllEntries();

  expect(screen.getByText("7")).toBeOnTheScreen();
});

test("the report says why each incomplete entry was skipped", async () => {
  await importAllEntries();

  expect(screen.getByText("No name for (646) 555-0199")).toBeOnTheScreen();
  expect(screen.getByText("Hudson Supply")).toBeOnTheScreen();
  expect(screen.getByText("No phone number")).toBeOnTheScreen();
});

test("the preview of a partial selection omits incomplete entries", async () => {
  await renderImport(createFakeAddressBook([...ENTRIES, ...INCOMPLETE_ENTRIES]));
  await userEvent.press(await screen.findByRole("checkbox", { name: /José/ }));

  await pressButton("Continue");

  await screen.findByRole("button", { name: "Import 2 contacts" });
  expect(screen.queryByText("Hudson Supply")).not.toBeOnTheScreen();
});

test("incomplete entries do not leave the device", async () => {
  await importAllEntries();

  expect(getRequestBodies("post", PATH).at(-1)).toMatchObject({
    entries: [{ name: "José Muñoz" }, { name: "Mom" }],
  });
});

test("denied access offers Settings", async () => {
  await renderImport(createFakeAddressBook(ENTRIES, () => "denied"));

  await pressButton("Open Settings");

  expect(openAppSettings).toHaveBeenCalled();
});

test("access that was granted in Settings applies on return", async () => {
  let access: AddressBookAccess = "denied";
  await renderImport(createFakeAddressBook(ENTRIES, () => access));
  await screen.findByText("Contacts access is off");

  act(() => focusManager.setFocused(false));
  access = "granted";
  act(() => focusManager.setFocused(true));

  expect(await screen.findByText("José Muñoz")).toBeOnTheScreen();
});

test("limited access is explained", async () => {
  await renderImport(createFakeAddressBook(ENTRIES, () => "limited"));

  expect(await screen.findByText(/only the contacts you allowed/)).toBeOnTheScreen();
});

test("an empty address book says so", async () => {
  await renderImport(createFakeAddressBook([]));

  expect(await screen.findByText("No contacts to import")).toBeOnTheScreen();
});
