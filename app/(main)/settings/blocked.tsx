export { BlockedNumbersScreen as default } from "@/components/settings/blocked-numbers-screen";
