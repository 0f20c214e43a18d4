import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";

// Fast Refresh reruns this module when a route is added, so it must have no side effects.
export function AppRoutes(): ReactNode {
  return <ExpoRoot context={require.context("../../app", true, /\.tsx$/)} />;
}
