import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from "@tanstack/react-query";

import { apiClient, fetchJson, type Page, type Schemas } from "@/lib/api";
import { cursorPagination, flattenPages, shouldRetryTimeout } from "@/lib/query";

import { deleteRecording, fetchCall, postCallAction } from "./api";
import { upsertCall } from "./call-cache";
import { callKeys, type CallListParams } from "./keys";
import type { Call } from "./types";

export function useCalls(params: CallListParams): UseInfiniteQueryResult<Call[]> {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: callKeys.list(params),
    queryFn: ({ pageParam, signal }) =>
      fetchJson<Page<Call>>("/calls", { ...params, cursor: pageParam }, signal),
    select: flattenPages<Call>,
  });
}

export function useCall(callId: string): UseQueryResult<Call> {
  return useQuery({ queryKey: callKeys.detail(callId), queryFn: () => fetchCall(callId) });
}

/** A mutation whose response is the changed call. */
export function useCallMutation<Variables = void>(
  mutationFn: (variables: Variables) => Promise<Call>,
): UseMutationResult<Call, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: (call) => upsertCall(queryClient, call) });
}

export function useRetrySpeechJob(
  callId: string,
  job: "transcript" | "summary",
): UseMutationResult<Call, Error, void> {
  return useCallMutation(() => postCallAction(callId, job));
}

export function useDeleteRecording(callId: string): UseMutationResult<Call, Error, void> {
  return useCallMutation(() => deleteRecording(callId));
}

/** Oldest first. */
export function useCallNotes(call: Call): UseQueryResult<Schemas["Note"][]> {
  return useQuery({
    queryKey: callKeys.notes(call.id),
    queryFn: async () =>
      (await fetchJson<Page<Schemas["Note"]>>(`/calls/${call.id}/notes`)).results,
  });
}

export function useAddCallNote(
  call: Call,
): UseMutationResult<unknown, unknown, { clientId: string; body: string }> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (note) => apiClient.post(`/calls/${call.id}/notes`, note),
    retry: shouldRetryTimeout,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: callKeys.notes(call.id) }),
  });
}
