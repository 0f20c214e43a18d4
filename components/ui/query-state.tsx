import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { getErrorMessage } from "@/lib/api";

import { ErrorState } from "./error-state";
import { MessageScrollView } from "./message-scroll-view";
import { SkeletonRows } from "./skeleton";

type QueryStateProps<Data> = {
  query: Pick<UseQueryResult<Data, unknown>, "data" | "error"> & {
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  empty?: ReactNode;
  /** Scrolls the empty and error states. For a screen that does not scroll itself. */
  isScrollable?: boolean;
  children: (data: Data) => ReactNode;
};

/** Renders a query's loading, error, empty or loaded state. Cached data takes precedence. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonRows />,
  isEmpty,
  empty,
  isScrollable,
  children,
}: QueryStateProps<Data>): ReactNode {
  function renderMessage(message: ReactNode): ReactNode {
    return isScrollable ? <MessageScrollView>{message}</MessageScrollView> : message;
  }

  if (query.data !== undefined) {
    return isEmpty?.(query.data) ? renderMessage(empty) : children(query.data);
  }
  if (!query.error) return skeleton;
  return renderMessage(
    <ErrorState message={getErrorMessage(query.error)} onRetry={() => void query.refetch()} />,
  );
}
