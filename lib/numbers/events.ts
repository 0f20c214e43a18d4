import type { ServerEventHandlers } from "@/lib/realtime";

import { upsertNumber } from "./queries";

export const numberEventHandlers: ServerEventHandlers = {
  "number:updated": (number, { queryClient }) => upsertNumber(queryClient, number),
};
