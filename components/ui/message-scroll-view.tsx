import type { ReactElement, ReactNode } from "react";
import { ScrollView } from "react-native";

/** Scrolls an empty or error state that large text or the keyboard would clip. A tap closes the keyboard. */
export function MessageScrollView({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
    >
      {children}
    </ScrollView>
  );
}
