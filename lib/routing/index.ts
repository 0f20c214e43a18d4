export { flowKeys, useFlows } from "./queries";
export type { Flow } from "./types";
