import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query";

import { apiClient, fetchJson, type Schemas } from "@/lib/api";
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

/** Marks the voicemails that `useUnheardVoicemailCount` counts. */
export function useMarkVoicemailsHeard(
  numberId: string | null,
): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => apiClient.post("/voicemails/heard", undefined, { params: { numberId } }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: callKeys.all }),
  });
}
