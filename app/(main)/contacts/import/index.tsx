export { ImportScreen as default } from "@/components/contacts/import/import-screen";
