import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";

import { joinClassNames } from "@/lib/class-names";

/** Has a padding of 16; pass `p-0` for edge-to-edge rows. */
export function Card({ className, ...viewProps }: ViewProps): ReactElement {
  return (
    <View
      className={joinClassNames("rounded-card border border-border bg-surface p-4", className)}
      {...viewProps}
    />
  );
}
