import { create } from "zustand";

import type { ColorScheme } from "@/constants/colors";

// Chromium omits a query's change event if `matches` is read between the change and the next frame.
// Every render reads the query behind `Appearance`, so this store listens to a separate one.
const darkQuery = window.matchMedia("(prefers-color-scheme: dark)");
const useSchemeStore = create(() => ({ isDark: darkQuery.matches }));
darkQuery.addEventListener("change", ({ matches }) => useSchemeStore.setState({ isDark: matches }));

export function useSystemColorScheme(): ColorScheme {
  return useSchemeStore(({ isDark }) => (isDark ? "dark" : "light"));
}
