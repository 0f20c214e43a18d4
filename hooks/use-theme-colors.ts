import { createContext, useContext } from "react";

import { COLORS, type ColorScheme, type ThemeColors } from "@/constants/colors";

import { useSystemColorScheme } from "./use-system-color-scheme";

/** The scheme set by the nearest `ColorSchemeScope`; null follows the system. */
export const ColorSchemeContext = createContext<ColorScheme | null>(null);

/** Returns color values for props that take no class name, such as SVG fills and chart colors. */
export function useThemeColors(): ThemeColors {
  const systemScheme = useSystemColorScheme();
  return COLORS[useContext(ColorSchemeContext) ?? systemScheme];
}
