import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import Animated from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useDragToDismiss } from "@/hooks/use-drag-to-dismiss";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";
import { joinClassNames } from "@/lib/class-names";

import { IconButton } from "./icon-button";
import { Overlay } from "./overlay";
import { Text } from "./text";

const SHEET_MAX_WIDTH = 520;

type SheetProps = {
  isOpen: boolean;
  title: string;
  onClose: () => void;
  /** Stays below the scrolled content, with a divider if the content overflows. */
  footer?: ReactNode;
  /** Pass false when the children are a virtualized list. */
  isScrollable?: boolean;
  /** Applies to the content, which has a gutter of 20. Pass `px-1 gap-0` for rows. */
  className?: string;
  children: ReactNode;
};

/** A bottom sheet on a phone, and a centered panel in the wide layout. */
export function Sheet({ isOpen, ...props }: SheetProps): ReactElement | null {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({
  title,
  onClose,
  footer,
  isScrollable = true,
  className,
  children,
}: Omit<SheetProps, "isOpen">): ReactElement {
  const { t } = useTranslation("ui");
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const { handleProps, panelStyle } = useDragToDismiss(onClose);
  const [contentHeight, setContentHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  // The two heights can differ by a rounding error.
  const isOverflowing = contentHeight - viewportHeight > 1;

  const contentClassName = joinClassNames("gap-4 px-5 pb-4", className);
  return (
    <Overlay
      label={title}
      position={isWideLayout ? "center" : "bottom"}
      maxWidth={SHEET_MAX_WIDTH}
      onClose={onClose}
    >
      <Animated.View style={[styles.panel, panelStyle]}>
        <View
          className={joinClassNames(
            "shrink overflow-hidden bg-surface",
            isWideLayout ? "rounded-sheet border border-control-border" : "rounded-t-sheet",
          )}
          style={{ paddingBottom: isWideLayout ? 0 : insets.bottom }}
        >
          <View
            className="web:select-none flex-row items-center gap-2 pb-1.5 pl-5 pr-2 pt-3"
            {...(!isWideLayout && handleProps)}
          >
            {!isWideLayout && (
              <View className="absolute inset-x-0 top-2 items-center">
                <View className="h-1 w-9 rounded-full bg-connector" />
              </View>
            )}
            <Text role="heading" aria-level={2} variant="heading" className="flex-1">
              {title}
            </Text>
            <IconButton icon="close" label={t("close")} tone="neutral" onPress={onClose} />
          </View>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              className="grow-0"
              contentContainerClassName={contentClassName}
              onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
              onContentSizeChange={(_width, height) => setContentHeight(height)}
            >
              {children}
            </ScrollView>
          ) : (
            <View className={joinClassNames("shrink", contentClassName)}>{children}</View>
          )}
          {footer ? (
            <View
              className={joinClassNames(
                "gap-2 border-t px-5 pb-4 pt-3",
                isOverflowing ? "border-border" : "border-transparent",
              )}
            >
              {footer}
            </View>
          ) : null}
        </View>
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({ panel: { flexShrink: 1 } });
