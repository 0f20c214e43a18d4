import {
  useMutation,
  type UseMutationResult,
  useMutationState,
  useQueryClient,
} from "@tanstack/react-query";

import { apiClient, type Schemas } from "@/lib/api";
import { shouldRetryTimeout } from "@/lib/query";

import { type BusinessNumber, numberKeys, upsertNumber } from "./queries";

export type NumberChanges = Schemas["PatchedNumberUpdate"];

const getUpdateKey = (numberId: string): string[] => [...numberKeys.all, "update", numberId];

/** Not retried after a timeout, because a purchase that did succeed would then be refused. */
export function useBuyNumber(): UseMutationResult<BusinessNumber, Error, Schemas["NumberCreate"]> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (body) => (await apiClient.post<BusinessNumber>("/numbers", body)).data,
    onSuccess: (number) => upsertNumber(queryClient, number),
    onError: () => void queryClient.invalidateQueries({ queryKey: numberKeys.all }),
  });
}

/** Updates of one number run in order, so the last tap decides. */
export function useUpdateNumber(
  numberId: string,
): UseMutationResult<BusinessNumber, Error, NumberChanges> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: getUpdateKey(numberId),
    scope: { id: `number:${numberId}` },
    mutationFn: async (changes) =>
      (await apiClient.patch<BusinessNumber>(`/numbers/${numberId}`, changes)).data,
    onSuccess: (number) => upsertNumber(queryClient, number),
    retry: shouldRetryTimeout,
  });
}

/** `number` with the changes that the server has yet to confirm. */
export function useOptimisticNumber(number: BusinessNumber): BusinessNumber {
  const pendingChanges = useMutationState({
    filters: { mutationKey: getUpdateKey(number.id), status: "pending" },
    select: (mutation) => mutation.state.variables as NumberChanges,
  });
  return Object.assign({}, number, ...pendingChanges);
}

export function useReleaseNumber(number: BusinessNumber): UseMutationResult<unknown, Error, void> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => apiClient.delete(`/numbers/${number.id}`),
    onSuccess: () =>
      upsertNumber(queryClient, { ...number, status: "released", routingFlowId: null }),
    retry: shouldRetryTimeout,
  });
}

export function toggleSharing(number: BusinessNumber, userId: string): NumberChanges {
  const otherUserIds = number.sharedWith.filter((id) => id !== userId);
  return {
    sharedWith: number.sharedWith.includes(userId) ? otherUserIds : [...otherUserIds, userId],
  };
}
