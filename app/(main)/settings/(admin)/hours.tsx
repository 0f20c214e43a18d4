export { HoursScreen as default } from "@/components/hours/hours-screen";
