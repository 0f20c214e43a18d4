import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { apiClient, fetchJson, type Schemas } from "@/lib/api";
import { updateCurrentUser, useCurrentUser, useWorkspace } from "@/lib/auth";

export type Hours = Schemas["Hours"];
export type Schedule = Schemas["HoursRequest"];

/** `isOpen` changes with the clock, and no event announces that. */
const REFETCH_INTERVAL_MS = 60_000;

export const hoursKeys = { all: ["hours"] as const };

export function useHours(): UseQueryResult<Hours> {
  return useQuery({
    queryKey: hoursKeys.all,
    queryFn: () => fetchJson<Hours>("/hours"),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}

export function useSaveHours(): UseMutationResult<Hours, Error, Schedule> {
  const queryClient = useQueryClient();
  const user = useCurrentUser();
  const workspace = useWorkspace();
  return useMutation({
    mutationFn: async (schedule) => (await apiClient.put<Hours>("/hours", schedule)).data,
    onSuccess: (hours) => {
      queryClient.setQueryData(hoursKeys.all, hours);
      // The time zone is the workspace's, which search and analytics also use.
      updateCurrentUser({ id: user.id, workspace: { ...workspace, timezone: hours.timezone } });
    },
  });
}
