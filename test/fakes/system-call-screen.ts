import type { SystemCallScreen } from "@/lib/platform/system-call-screen-types";

/** Displays nothing and emits nothing. */
export function createFakeSystemCallScreen(): SystemCallScreen {
  return {
    showInboundCall() {},
    showOutboundCall() {},
    reportAnswered() {},
    reportConnected() {},
    reportMuted() {},
    reportHeld() {},
    reportEnded() {},
    subscribe: () => () => {},
  };
}
