import type { ReactElement } from "react";
import { View } from "react-native";

import { joinClassNames } from "@/lib/class-names";

export function Divider({ className }: { className?: string }): ReactElement {
  return <View className={joinClassNames("h-px bg-border", className)} />;
}
