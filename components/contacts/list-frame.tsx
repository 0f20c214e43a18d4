import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useIsWideLayout } from "@/hooks/use-is-wide-layout";
import { joinClassNames } from "@/lib/class-names";

/** The surface under a list: edge to edge on a phone, and a card in the wide layout. */
export function ListFrame({ children }: { children: ReactNode }): ReactElement {
  const isWideLayout = useIsWideLayout();
  return (
    <View
      className={joinClassNames(
        "flex-1 overflow-hidden border-border bg-surface",
        isWideLayout ? "mx-5 mb-5 rounded-card border" : "border-t",
      )}
    >
      {children}
    </View>
  );
}
