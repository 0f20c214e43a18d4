export { KeypadScreen as default } from "@/components/keypad/keypad-screen";
