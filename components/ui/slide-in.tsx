import { useEffect, type ReactElement, type ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";

import { ANIMATION_DURATION_MS } from "@/constants/layout";

type SlideInProps = {
  /** The initial vertical offset; a negative value enters from above. */
  offset?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Moves its children into position on mount. Reanimated skips this when the system reduces motion. */
export function SlideIn({ offset = 24, style, children }: SlideInProps): ReactElement {
  const translateY = useSharedValue(offset);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.value }] }));

  useEffect(() => {
    translateY.value = withTiming(0, {
      duration: ANIMATION_DURATION_MS,
      easing: Easing.out(Easing.cubic),
    });
  }, [translateY]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
