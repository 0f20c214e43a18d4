export { NumbersScreen as default } from "@/components/numbers/numbers-screen";
