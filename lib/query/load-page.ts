import type { UseInfiniteQueryResult } from "@tanstack/react-query";

const JOIN_RUNNING_FETCH = { cancelRefetch: false };

/**
 * Loads one more page after any running refetch. By default a page request cancels the refetch,
 * and discards the changes that it would have returned.
 */
export async function loadPage(
  query: UseInfiniteQueryResult<unknown>,
  direction: "next" | "previous",
): Promise<void> {
  const isNext = direction === "next";
  if (!(isNext ? query.hasNextPage : query.hasPreviousPage)) return;
  if (query.isRefetching) await query.refetch(JOIN_RUNNING_FETCH);
  await (isNext ? query.fetchNextPage : query.fetchPreviousPage)(JOIN_RUNNING_FETCH);
}
