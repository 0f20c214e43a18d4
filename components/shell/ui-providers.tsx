import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import { ToastHost } from "@/components/ui/toast";

export function UiProviders({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        {children}
        <ToastHost />
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
