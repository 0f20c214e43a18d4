export { DeviceImportScreen as default } from "@/components/contacts/import/device-import-screen";
