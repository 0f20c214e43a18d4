import { getContactsAsync, requestPermissionsAsync } from "expo-contacts";

import { createAddressBook } from "./address-book";

jest.mock("expo-contacts", () => ({
  Fields: {},
  SortTypes: {},
  getContactsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

function mockContacts(data: object[]): void {
  (getContactsAsync as jest.Mock).mockResolvedValue({ data, hasNextPage: false });
}

test.each([
  [{ granted: true }, "granted"],
  [{ granted: true, accessPrivileges: "limited" }, "limited"],
  [{ granted: false }, "denied"],
])("the permission %j is %s access", async (permission, expectedAccess) => {
  (requestPermissionsAsync as jest.Mock).mockResolvedValue(permission);

  expect(await createAddressBook()?.requestAccess()).toBe(expectedAccess);
});

test("a fax number is omitted", async () => {
  const phoneNumbers = [
    { label: "work fax", number: "212-555-0199" },
    { label: "mobile", number: "212-555-0142" },
  ];
  mockContacts([{ id: "1", name: "José", phoneNumbers }]);

  const page = await createAddressBook()?.readPage(0, 500);

  expect(page?.entries[0]?.phoneNumbers).toEqual(["212-555-0142"]);
});

test("an entry without fields has empty values", async () => {
  mockContacts([{ id: "1" }]);

  const page = await createAddressBook()?.readPage(0, 500);

  expect(page?.entries).toEqual([{ id: "1", name: "", company: "", phoneNumbers: [] }]);
});
