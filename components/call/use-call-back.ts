import { getCallbackNumber } from "@/lib/calls/call-summary";
import type { Call } from "@/lib/calls/types";
import { useStartCall } from "@/lib/calls/use-start-call";
import { useNumber } from "@/lib/numbers";

/** Calls the counterpart from the same business number. Null if either cannot be used. */
export function useCallBack(call: Call): (() => void) | null {
  const startCall = useStartCall();
  const isNumberActive = useNumber(call.numberId)?.status === "active";
  const toE164 = getCallbackNumber(call);
  if (!toE164 || !isNumberActive) return null;
  return () => void startCall({ numberId: call.numberId, toE164 });
}
