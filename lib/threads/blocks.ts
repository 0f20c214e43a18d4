import { useInfiniteQuery, type UseInfiniteQueryResult } from "@tanstack/react-query";

import { fetchJson, type Page, type Schemas } from "@/lib/api";
import { cursorPagination } from "@/lib/query";

import { threadKeys } from "./keys";

export type Block = Schemas["Block"];

/** The workspace's blocked addresses, most recently blocked first. */
export function useBlocks(): UseInfiniteQueryResult<Block[]> {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: threadKeys.blocks,
    queryFn: ({ pageParam: cursor, signal }) =>
      fetchJson<Page<Block>>("/blocks", { cursor }, signal),
    select: ({ pages }) => pages.flatMap(({ results }) => results),
    // No event reports a teammate's block, so every visit refetches.
    staleTime: 0,
    meta: { persist: false },
  });
}
