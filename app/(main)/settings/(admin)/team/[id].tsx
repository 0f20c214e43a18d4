export { MemberScreen as default } from "@/components/team/member-screen";
