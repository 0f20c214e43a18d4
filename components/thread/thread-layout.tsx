import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Screen } from "@/components/ui/screen";

interface ThreadLayoutProps {
  header: ReactNode;
  composer: ReactNode;
  children: ReactNode;
}

/** The keyboard shrinks `children` rather than covering them, so the newest item stays visible. */
export function ThreadLayout({ header, composer, children }: ThreadLayoutProps): ReactElement {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const spacerStyle = useAnimatedStyle(() => ({
    height: Math.max(bottomInset, -keyboardOffset.value),
  }));

  return (
    <Screen header={header} isFullWidth hasBottomInset={false}>
      <View className="flex-1 overflow-hidden">{children}</View>
      <View className="border-t border-border bg-surface">
        {composer}
        <Animated.View style={spacerStyle} />
      </View>
    </Screen>
  );
}
