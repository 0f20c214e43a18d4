import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";

import { fetchJson, type Schemas } from "@/lib/api";
import { useWorkspace } from "@/lib/auth";
import { getRecentDateRange, type DateRange } from "@/lib/format/calendar";
import { openDownload } from "@/lib/media";

export type Analytics = Schemas["Analytics"];
export type AnalyticsFilter = DateRange & { numberId?: string };

export const DEFAULT_RANGE_DAY_COUNT = 7;

const analyticsKeys = {
  all: ["analytics"] as const,
  report: (filter: AnalyticsFilter) => [...analyticsKeys.all, filter] as const,
};

export function useAnalytics(filter: AnalyticsFilter): UseQueryResult<Analytics> {
  return useQuery({
    queryKey: analyticsKeys.report(filter),
    queryFn: ({ signal }) => fetchJson<Analytics>("/analytics", filter, signal),
    refetchOnMount: "always",
    meta: { persist: false },
  });
}

/** The inbound calls of the last 7 days; undefined until loaded. */
export function useRecentCallCount(): number | undefined {
  const { timezone } = useWorkspace();
  return useAnalytics(getRecentDateRange(DEFAULT_RANGE_DAY_COUNT, timezone)).data?.calls.inbound;
}

export function useExportAnalytics(): UseMutationResult<void, Error, AnalyticsFilter> {
  return useMutation({
    mutationFn: (filter) =>
      openDownload({
        path: "/analytics/export",
        params: filter,
        fileName: `ringfolk-analytics-${filter.from}-${filter.to}.csv`,
        mimeType: "text/csv",
      }),
  });
}
