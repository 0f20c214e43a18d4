import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import { apiClient } from "@/lib/api";
import { emitClientEvent } from "@/lib/realtime";
import { shouldRetryTimeout } from "@/lib/query";

import { useCurrentUser, type Workspace } from "./current-user";
import { accountKeys } from "./queries";
import { updateCurrentUser } from "./session";
import type { CurrentUser } from "./session-store";

type Status = CurrentUser["status"];

export function useRenameUser(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: async (name) => {
      updateCurrentUser((await apiClient.patch<CurrentUser>("/me", { name })).data);
    },
    retry: shouldRetryTimeout,
  });
}

/** Sets the status at once. Without a socket it uses HTTP, and a failure restores the old status. */
export function useSetStatus(): UseMutationResult<void, Error, Status, Status> {
  const queryClient = useQueryClient();
  const { id, status: currentStatus } = useCurrentUser();
  return useMutation({
    mutationFn: async (status) => {
      if (!emitClientEvent("presence:set", { status })) await apiClient.patch("/me", { status });
    },
    onMutate: async (status) => {
      await queryClient.cancelQueries({ queryKey: accountKeys.currentUser });
      updateCurrentUser({ id, status });
      return currentStatus;
    },
    onError: (_error, _status, previousStatus) => updateCurrentUser({ id, status: previousStatus }),
    retry: shouldRetryTimeout,
  });
}

export function useRenameWorkspace(): UseMutationResult<void, Error, string> {
  const { id } = useCurrentUser();
  return useMutation({
    mutationFn: async (name) => {
      const { data: workspace } = await apiClient.patch<Workspace>("/workspace", { name });
      updateCurrentUser({ id, workspace });
    },
    retry: shouldRetryTimeout,
  });
}
