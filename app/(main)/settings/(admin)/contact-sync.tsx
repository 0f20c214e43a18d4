export { ContactSyncScreen as default } from "@/components/contacts/sync/contact-sync-screen";
