export { NumberScreen as default } from "@/components/numbers/number-screen";
