import {
  type ContactsPermissionResponse,
  type ExistingContact,
  Fields,
  getContactsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SortTypes,
} from "expo-contacts";

import type { AddressBook, AddressBookAccess, AddressBookEntry } from "./address-book-types";

const NON_VOICE_LABEL = /fax|pager/i;

function convertPermission(permission: ContactsPermissionResponse): AddressBookAccess {
  if (!permission.granted) return "denied";
  return permission.accessPrivileges === "limited" ? "limited" : "granted";
}

function convertContact(contact: ExistingContact): AddressBookEntry {
  return {
    id: contact.id,
    // The type requires a name, but both platforms omit it for an entry that has none.
    name: contact.name ?? "",
    company: contact.company ?? "",
    phoneNumbers: (contact.phoneNumbers ?? []).flatMap(({ number, label }) =>
      number && !NON_VOICE_LABEL.test(label) ? [number] : [],
    ),
  };
}

export function createAddressBook(): AddressBook | null {
  return {
    getAccess: async () => convertPermission(await getPermissionsAsync()),
    requestAccess: async () => convertPermission(await requestPermissionsAsync()),
    readPage: async (pageOffset, pageSize) => {
      const { data, hasNextPage } = await getContactsAsync({
        fields: [Fields.Name, Fields.Company, Fields.PhoneNumbers],
        sort: SortTypes.FirstName,
        pageOffset,
        pageSize,
      });
      return { entries: data.map(convertContact), hasNextPage };
    },
  };
}
