export { FlowListScreen as default } from "@/components/routing/flow-list-screen";
