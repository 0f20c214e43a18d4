import type { Query, QueryClient, QueryKey } from "@tanstack/react-query";

function runAfterFetch(queryClient: QueryClient, query: Query, callback: () => void): void {
  const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
    if (event.query !== query) return;
    if (event.type === "removed") unsubscribe();
    if (event.type === "updated" && query.state.fetchStatus === "idle") {
      unsubscribe();
      callback();
    }
  });
}

/**
 * Applies an idempotent `update` to every cached query under `queryKey`.
 *
 * A response that is in flight may predate the change and would overwrite it, so the update is
 * applied again when that response arrives.
 */
export function updateQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  update: (data: Data, queryKey: QueryKey) => Data,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const applyUpdate = (): void => {
      const { data, dataUpdatedAt, isInvalidated } = query.state;
      if (data === undefined) return;
      const updatedData = update(data as Data, query.queryKey);
      if (updatedData === data) return;
      // A partial change does not make the rest of the data fresh, so the query keeps its age.
      queryClient.setQueryData(query.queryKey, updatedData, { updatedAt: dataUpdatedAt });
      if (isInvalidated) query.invalidate();
    };
    applyUpdate();
    if (query.state.fetchStatus !== "idle") runAfterFetch(queryClient, query, applyUpdate);
  }
}
