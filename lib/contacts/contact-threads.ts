import { useInfiniteQuery } from "@tanstack/react-query";

import { fetchJson, type Page } from "@/lib/api";
import { cursorPagination, flattenPages } from "@/lib/query";
import { type Thread, threadKeys } from "@/lib/threads";

function fetchThreadPage(e164s: string[], cursor: string | undefined): Promise<Page<Thread>> {
  const params = new URLSearchParams(e164s.map((e164) => ["counterpartE164", e164]));
  if (cursor) params.append("cursor", cursor);
  return fetchJson("/threads", params);
}

/** Every visible thread that includes one of `e164s`, on any business number and in any state. */
export function useContactThreads(e164s: string[]) {
  return useInfiniteQuery({
    ...cursorPagination,
    queryKey: [...threadKeys.all, "by-counterparts", e164s],
    queryFn: ({ pageParam: cursor }) => fetchThreadPage(e164s, cursor),
    select: flattenPages<Thread>,
    staleTime: 0,
  });
}
