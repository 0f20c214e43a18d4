import { greetingKeys } from "@/lib/greetings";
import { hoursKeys } from "@/lib/hours";
import type { ServerEventHandlers } from "@/lib/realtime";

import { flowKeys } from "./queries";

const QUERY_KEYS = { flows: flowKeys.all, greetings: greetingKeys.all, hours: hoursKeys.all };

export const routingEventHandlers: ServerEventHandlers = {
  "routing:changed": ({ resource }, { queryClient }) => {
    void queryClient.invalidateQueries({ queryKey: QUERY_KEYS[resource] });
  },
};
