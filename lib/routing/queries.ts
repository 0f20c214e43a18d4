import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { apiClient, fetchJson, type Page, type Schemas } from "@/lib/api";
import { numberKeys } from "@/lib/numbers";

import { serializeDraft } from "./draft";
import type { Flow, FlowDraft } from "./types";

export const flowKeys = {
  all: ["flows"] as const,
  list: () => [...flowKeys.all, "list"] as const,
  test: (request: Schemas["FlowTestRequest"]) => [...flowKeys.all, "test", request] as const,
};

export function useFlows(): UseQueryResult<Flow[]> {
  return useQuery({
    queryKey: flowKeys.list(),
    queryFn: async () => (await fetchJson<Page<Flow>>("/flows")).results,
  });
}

/** Returns a function that applies a change to the cached list and reloads what it affects. */
function useUpdateCachedFlows(): (update: (flows: Flow[]) => Flow[]) => void {
  const queryClient = useQueryClient();
  return (update) => {
    queryClient.setQueryData<Flow[]>(flowKeys.list(), (flows) => update(flows ?? []));
    // Assigning a number takes it from another flow and changes its `routingFlowId`.
    void queryClient.invalidateQueries({ queryKey: flowKeys.list() });
    void queryClient.invalidateQueries({ queryKey: numberKeys.all });
  };
}

type VersionedDraft = FlowDraft & { version: string | undefined };

/** Replaces the flow `flowId`, or creates a flow when it is undefined. */
export function useSaveFlow(
  flowId: string | undefined,
): UseMutationResult<Flow, Error, VersionedDraft> {
  const updateCachedFlows = useUpdateCachedFlows();
  return useMutation({
    mutationFn: async ({ version, ...draft }) => {
      const body = serializeDraft(draft);
      const response = await (flowId
        ? apiClient.put<Flow>(`/flows/${flowId}`, { ...body, version })
        : apiClient.post<Flow>("/flows", body));
      return response.data;
    },
    onSuccess: (savedFlow) =>
      updateCachedFlows((flows) =>
        flows.some((flow) => flow.id === savedFlow.id)
          ? flows.map((flow) => (flow.id === savedFlow.id ? savedFlow : flow))
          : [...flows, savedFlow],
      ),
  });
}

export function useDeleteFlow(): UseMutationResult<unknown, Error, string> {
  const updateCachedFlows = useUpdateCachedFlows();
  return useMutation({
    mutationFn: (flowId) => apiClient.delete(`/flows/${flowId}`),
    onSuccess: (_response, flowId) =>
      updateCachedFlows((flows) => flows.filter((flow) => flow.id !== flowId)),
  });
}

/** The path of an unanswered call through unsaved steps, from the server's routing function. */
export function useFlowTest(
  request: Schemas["FlowTestRequest"],
): UseQueryResult<Schemas["FlowTest"]> {
  return useQuery({
    queryKey: flowKeys.test(request),
    queryFn: async ({ signal }) =>
      (await apiClient.post<Schemas["FlowTest"]>("/flows/test", request, { signal })).data,
    placeholderData: keepPreviousData,
    // The result depends on who is available now.
    gcTime: 0,
    meta: { persist: false },
  });
}
