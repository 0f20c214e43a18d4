export { AnalyticsScreen as default } from "@/components/analytics/analytics-screen";
