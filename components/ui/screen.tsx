import type { ReactElement, ReactNode } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useThemeColors } from "@/hooks/use-theme-colors";
import { joinClassNames } from "@/lib/class-names";

import { OfflineBanner } from "./banner";

const KEYBOARD_GAP = 32;
const FOOTER_HEIGHT = 72;

type ScreenProps = {
  /** A `TabHeader` or `DetailHeader`, which covers the top inset. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Scrolls, pads and spaces the children, and keeps the focused input above the keyboard. */
  isScrollable?: boolean;
  /** Removes the maximum content width of 720. */
  isFullWidth?: boolean;
  /** Pass false above the tab bar, which covers the bottom inset. */
  hasBottomInset?: boolean;
  /** Pass false beside another screen, which shows the banner. */
  hasOfflineBanner?: boolean;
  onRefresh?: () => void;
  isRefreshing?: boolean;
  /** Applies to the view around the children. */
  className?: string;
  children?: ReactNode;
};

export function Screen({
  header,
  footer,
  isScrollable,
  isFullWidth,
  hasBottomInset = true,
  hasOfflineBanner = true,
  onRefresh,
  isRefreshing = false,
  className,
  children,
}: ScreenProps): ReactElement {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const bottomInset = hasBottomInset ? insets.bottom : 0;
  const contentBottomInset = footer ? 0 : bottomInset;
  const widthClassName = joinClassNames("w-full self-center", !isFullWidth && "max-w-content");

  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: header ? 0 : insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {header}
      {hasOfflineBanner && <OfflineBanner className={isFullWidth ? undefined : "mb-2"} />}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_GAP + (footer ? FOOTER_HEIGHT : 0)}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          // With its actions in the footer, the content may have no focus target to scroll by.
          tabIndex={footer ? 0 : undefined}
          style={styles.scrollView}
          contentContainerStyle={[styles.scrollContent, { paddingBottom: contentBottomInset }]}
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={isRefreshing}
                onRefresh={onRefresh}
                tintColor={colors.muted}
              />
            )
          }
        >
          <View className={joinClassNames("grow gap-4 p-4", widthClassName, className)}>
            {children}
          </View>
        </KeyboardAwareScrollView>
      ) : (
        <View
          className={joinClassNames("flex-1", widthClassName, className)}
          style={{ marginBottom: contentBottomInset }}
        >
          {children}
        </View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            className="border-t border-border bg-surface"
            style={{ paddingBottom: bottomInset }}
          >
            <View className={joinClassNames("gap-2 px-4 py-3", widthClassName)}>{footer}</View>
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ scrollView: { flex: 1 }, scrollContent: { flexGrow: 1 } });
