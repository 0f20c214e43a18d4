import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { getErrorMessage } from "@/lib/api";

import { ErrorState } from "./error-state";
import { SkeletonRows } from "./skeleton";

type QueryStateProps<Data> = {
  query: Pick<UseQueryResult<Data, unknown>, "data" | "error"> & {
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  children: (data: Data) => ReactNode;
};

/** Renders a query's loading, error, empty or loaded state. Cached data takes precedence. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonRows />,
  isEmpty,
  empty,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return isEmpty?.(query.data) ? empty : children(query.data);
  if (query.error)
    return (
      <ErrorState message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />
    );
  return skeleton;
}
