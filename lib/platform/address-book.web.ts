import type { AddressBook } from "./address-book-types";

/** A browser cannot read the device's contacts. */
export function createAddressBook(): AddressBook | null {
  return null;
}
