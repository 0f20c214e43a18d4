export { formatHour, groupDaysIntoPeriods, type Period } from "./periods";
export {
  type Analytics,
  type AnalyticsFilter,
  DEFAULT_RANGE_DAY_COUNT,
  useAnalytics,
  useExportAnalytics,
  useRecentCallCount,
} from "./queries";
