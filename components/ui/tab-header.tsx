import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Text } from "./text";

/** The header of a tab's first screen. `children` are its actions. */
export function TabHeader({
  title,
  children,
}: {
  title: string;
  children?: ReactNode;
}): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="w-full max-w-content self-center" style={{ paddingTop: insets.top }}>
      <View className="min-h-[60px] flex-row items-center gap-2 px-5 py-2">
        <Text
          role="heading"
          aria-level={1}
          variant="title"
          maxFontSizeMultiplier={1.5}
          className="grow"
        >
          {title}
        </Text>
        {children}
      </View>
    </View>
  );
}
