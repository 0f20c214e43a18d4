import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { apiClient, fetchJson, type Page, type Schemas } from "@/lib/api";
import { uploadMedia, type LocalFile } from "@/lib/media";

export type Greeting = Schemas["Greeting"];
export type GreetingKind = Greeting["kind"];

type NewGreeting = Omit<Schemas["GreetingRequest"], "mediaKey"> & { file: LocalFile };
type GreetingChanges = Pick<Greeting, "name" | "isDefault">;

export const greetingKeys = { all: ["greetings"] as const };

export function useGreetings(): UseQueryResult<Greeting[]> {
  return useQuery({
    queryKey: greetingKeys.all,
    queryFn: async () => (await fetchJson<Page<Greeting>>("/greetings")).results,
  });
}

/** Reloads the list before it settles, because a new default also changes another greeting. */
function useGreetingMutation<Result, Variables>(
  mutationFn: (variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: greetingKeys.all }),
  });
}

export function useCreateGreeting(): UseMutationResult<Greeting, Error, NewGreeting> {
  return useGreetingMutation(async ({ file, ...fields }) => {
    const mediaKey = await uploadMedia(file);
    return (await apiClient.post<Greeting>("/greetings", { ...fields, mediaKey })).data;
  });
}

export function useUpdateGreeting(
  greetingId: string,
): UseMutationResult<unknown, Error, GreetingChanges> {
  return useGreetingMutation((changes) => apiClient.patch(`/greetings/${greetingId}`, changes));
}

export function useDeleteGreeting(greetingId: string): UseMutationResult<unknown, Error, void> {
  return useGreetingMutation(() => apiClient.delete(`/greetings/${greetingId}`));
}
