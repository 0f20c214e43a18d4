/** With `limited`, iOS shows the app only the entries that the user chose. */
export type AddressBookAccess = "granted" | "limited" | "denied";

export interface AddressBookEntry {
  id: string;
  name: string;
  company: string;
  /** As the user typed them. */
  phoneNumbers: string[];
}

interface AddressBookPage {
  entries: AddressBookEntry[];
  hasNextPage: boolean;
}

/** The device's own contacts. */
export interface AddressBook {
  /** Never shows a prompt. */
  getAccess: () => Promise<AddressBookAccess>;
  requestAccess: () => Promise<AddressBookAccess>;
  readPage: (offset: number, pageSize: number) => Promise<AddressBookPage>;
}
