import type {
  AddressBook,
  AddressBookAccess,
  AddressBookEntry,
} from "@/lib/platform/address-book-types";

const FIRST_NAMES = "Aisha Bruno Carmen Diego Elena Farid Grace Hiro Inés Jonas".split(" ");
const LAST_NAMES = "Abbott Bianchi Chen Duarte Eriksen Flores Gupta Haddad Ito Jensen".split(" ");
const AREA_CODES = ["347", "646", "917", "929"];

/** One entry in 100 has no name, and one has no number. */
export function buildAddressBookEntries(entryCount: number): AddressBookEntry[] {
  return Array.from({ length: entryCount }, (_, index) => {
    const firstName = FIRST_NAMES[Math.floor((index * FIRST_NAMES.length) / entryCount)];
    const lineNumber = String(100 + Math.floor(index / AREA_CODES.length)).padStart(4, "0");
    return {
      id: `entry-${index}`,
      name: index % 100 === 98 ? "" : `${firstName} ${LAST_NAMES[index % LAST_NAMES.length]}`,
      company: "",
      phoneNumbers:
        index % 100 === 99 ? [] : [`(${AREA_CODES[index % AREA_CODES.length]}) 555-${lineNumber}`],
    };
  });
}

export function createFakeAddressBook(
  entries: AddressBookEntry[],
  readAccess: () => AddressBookAccess = () => "granted",
): AddressBook {
  return {
    getAccess: async () => readAccess(),
    requestAccess: async () => readAccess(),
    readPage: async (offset, pageSize) => ({
      entries: entries.slice(offset, offset + pageSize),
      hasNextPage: offset + pageSize < entries.length,
    }),
  };
}

/** Lets the device import be tried in a browser. Set `address-book-access` to "denied" in localStorage. */
export function createBrowserAddressBook(): AddressBook {
  return createFakeAddressBook(buildAddressBookEntries(100), () =>
    localStorage.getItem("address-book-access") === "denied" ? "denied" : "granted",
  );
}
