import { createContext, useContext, useSyncExternalStore } from "react";
import { Appearance } from "react-native";

import { COLORS, type ColorScheme, type ThemeColors } from "@/constants/colors";

/** The scheme set by the nearest `ColorSchemeScope`; null follows the system. */
export const ColorSchemeContext = createContext<ColorScheme | null>(null);

function subscribeToAppearance(onChange: () => void): () => void {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

function getSystemColorScheme(): ColorScheme {
  return Appearance.getColorScheme() === "dark" ? "dark" : "light";
}

/** Unlike the web's `useColorScheme`, this corrects a missed change event on the next render. */
export function useSystemColorScheme(): ColorScheme {
  return useSyncExternalStore(subscribeToAppearance, getSystemColorScheme);
}

/** Returns color values for props that take no class name, such as SVG fills and chart colors. */
export function useThemeColors(): ThemeColors {
  const systemScheme = useSystemColorScheme();
  return COLORS[useContext(ColorSchemeContext) ?? systemScheme];
}
