import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { apiClient, fetchJson, type Page, type Schemas } from "@/lib/api";
import { shouldRetryTimeout } from "@/lib/query";

export type Invite = Schemas["Invite"];

export const inviteKeys = { all: ["invites"] as const };

/** The workspace's open invites. Admins only. */
export function useInvites(): UseQueryResult<Invite[]> {
  return useQuery({
    queryKey: inviteKeys.all,
    queryFn: async () => (await fetchJson<Page<Invite>>("/invites")).results,
  });
}

function useInviteMutation<Variables>(
  sendRequest: (variables: Variables) => Promise<unknown>,
): UseMutationResult<unknown, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: inviteKeys.all }),
    retry: shouldRetryTimeout,
  });
}

export function useSendInvite(): UseMutationResult<unknown, Error, Schemas["InviteCreate"]> {
  return useInviteMutation((body) => apiClient.post("/invites", body));
}

export function useResendInvite(): UseMutationResult<unknown, Error, string> {
  return useInviteMutation((inviteId) => apiClient.post(`/invites/${inviteId}/resend`));
}

export function useRevokeInvite(): UseMutationResult<unknown, Error, string> {
  return useInviteMutation((inviteId) => apiClient.delete(`/invites/${inviteId}`));
}
