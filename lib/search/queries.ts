import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { fetchJson, type Schemas } from "@/lib/api";
import type { DateRange } from "@/lib/format/calendar";
import { useIsFocused } from "@/lib/navigation";

const RESULT_LIFETIME_MS = 10 * 60_000;

export type SearchResult = Schemas["SearchResult"];
export type TextSegment = Schemas["TextSegment"];
type SearchPage = Schemas["SearchPage"];

export const searchKeys = {
  all: ["search"] as const,
  results: (text: string, range: DateRange | null) => [...searchKeys.all, text, range] as const,
};

/** Pages are offsets, so new activity can repeat a result on the following page. */
function selectUniqueResults({ pages }: InfiniteData<SearchPage>): SearchResult[] {
  const results = pages.flatMap((page) => page.results);
  return [...new Map(results.map((result) => [`${result.type}:${result.id}`, result])).values()];
}

/** Idle while `text` is empty. Earlier results stay visible until those of new `text` arrive. */
export function useSearch(
  text: string,
  range: DateRange | null,
): UseInfiniteQueryResult<SearchResult[]> {
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    queryKey: searchKeys.results(text, range),
    queryFn: ({ pageParam, signal }) =>
      fetchJson<SearchPage>("/search", { q: text, ...range, page: pageParam }, signal),
    initialPageParam: 1,
    getNextPageParam: (page) => page.next,
    select: selectUniqueResults,
    enabled: text !== "",
    placeholderData: text === "" ? undefined : keepPreviousData,
    refetchInterval: false,
    // Returning to the screen reloads the results, which may have been edited or deleted.
    subscribed: isFocused,
    staleTime: 0,
    gcTime: RESULT_LIFETIME_MS,
    meta: { persist: false },
  });
}
