import { useColorScheme } from "react-native";

import type { ColorScheme } from "@/constants/colors";

export function useSystemColorScheme(): ColorScheme {
  return useColorScheme() === "dark" ? "dark" : "light";
}
