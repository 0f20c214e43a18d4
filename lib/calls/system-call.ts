import { useSessionStore } from "@/lib/auth";
import type { SystemCall } from "@/lib/platform/system-call-screen-types";

import { describeCounterpart } from "./call-summary";
import type { Call } from "./types";

export function buildSystemCall(call: Call): SystemCall {
  const country = useSessionStore.getState().user?.workspace?.country ?? "";
  return {
    callId: call.id,
    title: describeCounterpart(call, country).title,
    subtitle: [call.numberLabel, call.routingPath].filter(Boolean).join(" · "),
    e164: call.counterpart.e164,
  };
}
