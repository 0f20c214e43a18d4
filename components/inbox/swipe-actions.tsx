import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { View } from "react-native";
import Swipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import type { ThreadAction } from "@/components/thread/use-thread-actions";
import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { playHaptic } from "@/lib/platform/haptics";

const SWIPE_THRESHOLD = 72;

interface SwipeActionsProps {
  /** Revealed at the left edge by a swipe to the right. */
  leftAction: ThreadAction;
  rightAction: ThreadAction;
  /** A browser reports the end of a mouse drag as a click, which the row must ignore. */
  children: (isSwiping: boolean) => ReactNode;
}

/** Empty without an `action`, so that a scrolled row renders no hidden icons and labels. */
function ActionPanel({ action }: { action: ThreadAction | null }): ReactElement {
  return (
    <View aria-hidden className="w-28 items-center justify-center gap-1 bg-primary">
      {action && (
        <>
          <Icon name={action.icon} size={22} color="on-primary" />
          <Text variant="caption" weight="semibold" color="on-primary" maxFontSizeMultiplier={1.2}>
            {action.label}
          </Text>
        </>
      )}
    </View>
  );
}

/** Runs an action when its row is swiped past the threshold. */
export function SwipeActions({
  leftAction,
  rightAction,
  children,
}: SwipeActionsProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);

  function runAction(direction: SwipeDirection): void {
    swipeableRef.current?.close();
    playHaptic("impact");
    (direction === SwipeDirection.RIGHT ? leftAction : rightAction).onPress();
  }

  return (
    <Swipeable
      ref={swipeableRef}
      leftThreshold={SWIPE_THRESHOLD}
      rightThreshold={SWIPE_THRESHOLD}
      overshootLeft={false}
      overshootRight={false}
      renderLeftActions={() => <ActionPanel action={isSwiping ? leftAction : null} />}
      renderRightActions={() => <ActionPanel action={isSwiping ? rightAction : null} />}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableWillOpen={runAction}
      onSwipeableClose={() => setIsSwiping(false)}
    >
      {children(isSwiping)}
    </Swipeable>
  );
}
