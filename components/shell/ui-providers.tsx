import { type ReactNode, useMemo } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { ModalHost } from "@/components/ui/modal-layer";
import { ToastHost } from "@/components/ui/toast";
import { useSystemColorScheme } from "@/hooks/use-system-color-scheme";
import { useThemeColors } from "@/hooks/use-theme-colors";
import { DarkTheme, DefaultTheme, ThemeProvider } from "@/lib/navigation";

export function UiProviders({ children }: { children: ReactNode }): ReactNode {
  const baseTheme = useSystemColorScheme() === "dark" ? DarkTheme : DefaultTheme;
  const { background } = useThemeColors();
  // A navigator paints this background behind its screens during a transition.
  const navigationTheme = useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }),
    [baseTheme, background],
  );

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme}>{children}</ThemeProvider>
        <ModalHost />
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
