export { useFlows } from "./queries";
export type { Flow } from "./types";
