import { useState } from "react";

interface PullToRefreshProps {
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Props for `Screen`. The indicator shows only for the user's gesture, not a periodic refetch. */
export function usePullToRefresh(refresh: () => Promise<unknown>): PullToRefreshProps {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    isRefreshing,
    onRefresh: () => {
      setIsRefreshing(true);
      void refresh().finally(() => setIsRefreshing(false));
    },
  };
}
