export { type Contact, useContact, useContactByNumber, useContacts } from "./queries";
