import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import { apiClient } from "@/lib/api";
import { updateCurrentUser } from "@/lib/auth";
import { shouldRetryTimeout } from "@/lib/query";

import { type Member, upsertMember } from "./queries";

export function useChangeRole(memberId: string): UseMutationResult<Member, Error, Member["role"]> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (role) =>
      (await apiClient.patch<Member>(`/members/${memberId}`, { role })).data,
    onSuccess: (member) => {
      upsertMember(queryClient, member);
      updateCurrentUser(member);
    },
    retry: shouldRetryTimeout,
  });
}

export function useRemoveMember(member: Member): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => apiClient.delete(`/members/${member.id}`),
    onSuccess: () => {
      upsertMember(queryClient, { ...member, isRemoved: true });
      // Removal also changes numbers, routing flows and thread assignments.
      void queryClient.invalidateQueries();
    },
  });
}
