import { type UseMutationResult, useQuery } from "@tanstack/react-query";

import { fetchJson, type Schemas } from "@/lib/api";
import { postCallAction } from "@/lib/calls/api";
import { callKeys } from "@/lib/calls/keys";
import { useCallMutation } from "@/lib/calls/queries";
import type { Call } from "@/lib/calls/types";

/** The number of voicemails that this user has not heard; 0 until it has loaded. */
export function useUnheardVoicemailCount(numberId: string | null): number {
  const { data } = useQuery({
    queryKey: callKeys.unheardCount(numberId),
    queryFn: () => fetchJson<Schemas["VoicemailCount"]>("/voicemails/unheard-count", { numberId }),
  });
  return data?.count ?? 0;
}

export function useSetVoicemailHeard(): UseMutationResult<
  Call,
  Error,
  { callId: string; isHeard: boolean }
> {
  return useCallMutation(({ callId, isHeard }) => postCallAction(callId, "heard", { isHeard }));
}
