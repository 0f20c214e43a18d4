import type { ServerEventHandlers } from "@/lib/realtime";

import { inviteKeys } from "./invites";
import { upsertMember } from "./queries";

export const memberEventHandlers: ServerEventHandlers = {
  "member:updated": (member, { queryClient }) => upsertMember(queryClient, member),
  "invites:changed": (_change, { queryClient }) =>
    void queryClient.invalidateQueries({ queryKey: inviteKeys.all }),
};
