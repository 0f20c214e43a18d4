import type { ReactElement, ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 80;

export type SwipeDirection = "left" | "right" | "down";

interface ZoomableViewProps {
  /** Called for a swipe while the content is not zoomed. */
  onSwipe: (direction: SwipeDirection) => void;
  children: ReactNode;
}

function clampValue(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(max, Math.max(min, value));
}

/** Pinch or double-tap to zoom, and drag to pan. */
export function ZoomableView({ onSwipe, children }: ZoomableViewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function settleAtScale(targetScale: number): void {
    "worklet";
    const maxX = (width * (targetScale - 1)) / 2;
    const maxY = (height * (targetScale - 1)) / 2;
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clampValue(offsetX.get(), -maxX, maxX)));
    offsetY.set(withTiming(clampValue(offsetY.get(), -maxY, maxY)));
  }

  const pinch = Gesture.Pinch()
    .onChange((event) => scale.set(scale.get() * event.scaleChange))
    .onEnd(() => settleAtScale(clampValue(scale.get(), 1, MAX_SCALE)));
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(() => settleAtScale(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));
  const pan = Gesture.Pan()
    .onChange((event) => {
      offsetX.set(offsetX.get() + event.changeX);
      offsetY.set(offsetY.get() + event.changeY);
    })
    .onEnd(({ translationX, translationY }) => {
      settleAtScale(clampValue(scale.get(), 1, MAX_SCALE));
      if (scale.get() !== 1) return;
      if (Math.abs(translationX) > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, translationX < 0 ? "left" : "right");
      } else if (translationY > SWIPE_DISTANCE) {
        scheduleOnRN(onSwipe, "down");
      }
    });

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
