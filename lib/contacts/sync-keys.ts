import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";

import { apiClient, fetchJson, type Page, type Schemas } from "@/lib/api";

export type SyncKey = Schemas["SyncKey"];

export const MAX_KEY_NAME_LENGTH = 60;

const SYNC_KEYS_QUERY_KEY = ["sync-keys"];

export function useSyncKeys() {
  return useQuery({
    queryKey: SYNC_KEYS_QUERY_KEY,
    queryFn: async () => (await fetchJson<Page<SyncKey>>("/sync-keys")).results,
  });
}

/** The result holds the secret, so it is dropped from memory when its sheet closes. */
export function useCreateSyncKey() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (input: Schemas["SyncKeyInput"]) =>
      (await apiClient.post<Schemas["CreatedSyncKey"]>("/sync-keys", input)).data,
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: SYNC_KEYS_QUERY_KEY }),
    gcTime: 0,
  });
}

export function useRevokeSyncKey() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (keyId: string) => apiClient.delete(`/sync-keys/${keyId}`),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: SYNC_KEYS_QUERY_KEY }),
  });
}
