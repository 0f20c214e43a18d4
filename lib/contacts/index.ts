export {
  type Contact,
  contactKeys,
  useContact,
  useContactByNumber,
  useContacts,
  useContactSearch,
} from "./queries";
