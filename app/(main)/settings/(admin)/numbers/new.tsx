export { BuyNumberScreen as default } from "@/components/numbers/buy-number-screen";
