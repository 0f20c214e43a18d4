import type { ServerEventHandlers } from "@/lib/realtime";

import { updateCurrentUser } from "./session";
import { useSessionStore } from "./session-store";

export const accountEventHandlers: ServerEventHandlers = {
  "member:updated": (member) => updateCurrentUser(member),
  "workspace:updated": (workspace, { userId }) => updateCurrentUser({ id: userId, workspace }),
  "access:changed": (_change, { queryClient }) => {
    // An admin sees every number. A member may have lost one, whose history must not stay cached.
    if (useSessionStore.getState().user?.role === "admin") void queryClient.invalidateQueries();
    else void queryClient.resetQueries();
  },
};
