export { GreetingsScreen as default } from "@/components/greetings/greetings-screen";
