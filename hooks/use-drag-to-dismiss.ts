import { useRef } from "react";
import type { GestureResponderHandlers, ViewStyle } from "react-native";
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type AnimatedStyle,
} from "react-native-reanimated";

import { ANIMATION_DURATION_MS } from "@/constants/layout";

const DISMISS_DISTANCE = 80;

interface DragToDismiss {
  /** For the view that can be dragged. */
  handleProps: GestureResponderHandlers;
  /** For the `Animated.View` that follows the drag. */
  panelStyle: AnimatedStyle<ViewStyle>;
}

/** Calls `onDismiss` after a long enough downward drag. The panel returns, in case it stays open. */
export function useDragToDismiss(onDismiss: () => void): DragToDismiss {
  const startYRef = useRef(0);
  const translateY = useSharedValue(0);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: translateY.value }] }));

  function resetPanel(): void {
    translateY.value = withTiming(0, { duration: ANIMATION_DURATION_MS });
  }

  return {
    panelStyle,
    handleProps: {
      onStartShouldSetResponder: () => true,
      onResponderGrant: ({ nativeEvent }) => {
        startYRef.current = nativeEvent.pageY;
      },
      onResponderMove: ({ nativeEvent }) => {
        translateY.value = Math.max(0, nativeEvent.pageY - startYRef.current);
      },
      onResponderRelease: ({ nativeEvent }) => {
        resetPanel();
        if (nativeEvent.pageY - startYRef.current > DISMISS_DISTANCE) onDismiss();
      },
      onResponderTerminate: resetPanel,
    },
  };
}
