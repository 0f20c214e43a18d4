import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { create } from "zustand";

import { getErrorMessage } from "@/lib/api";

import type { ButtonAction } from "./button";
import { ColorSchemeScope } from "./color-scheme-scope";
import { Icon, type IconName } from "./icon";
import { Pressable } from "./pressable";
import { SlideIn } from "./slide-in";
import { Text } from "./text";

const TOAST_DURATION_MS = 4000;
/** Clears the tab bar and the composer. */
const BOTTOM_OFFSET = 112;

type ToastOptions = { tone?: "success" | "danger"; icon?: IconName; action?: ButtonAction };
type Toast = ToastOptions & { message: string };

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the current toast. An open sheet covers toasts, so a sheet shows its errors inline. */
export function showToast(message: string, options: ToastOptions = {}): void {
  useToastStore.setState({ toast: { message, ...options } });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), { tone: "danger" });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}

/** Mounted once, last in the root layout. */
export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(dismissToast, TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, tone, icon, action } = toast;
  return (
    <View style={[styles.host, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      <SlideIn
        key={message}
        offset={12}
        style={action ? styles.interactiveToast : styles.passiveToast}
      >
        <ColorSchemeScope
          scheme="dark"
          role="status"
          className="min-h-12 max-w-[520px] flex-row items-center gap-2.5 rounded-card border border-fill-selected bg-fill px-4"
        >
          {tone === "danger" ? (
            <Icon name="error-filled" size={20} color="danger-text" />
          ) : (
            <Icon
              name={icon ?? "check-circle-filled"}
              size={20}
              color={icon ? "primary-text" : "success-text"}
            />
          )}
          <Text variant="control" weight="medium" numberOfLines={4} className="shrink py-3">
            {message}
          </Text>
          {action && (
            <Pressable
              className="min-h-11 justify-center pl-2"
              onPress={() => {
                dismissToast();
                action.onPress();
              }}
            >
              <Text variant="control" color="primary-text">
                {action.label}
              </Text>
            </Pressable>
          )}
        </ColorSchemeScope>
      </SlideIn>
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: "absolute",
    left: 16,
    right: 16,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  interactiveToast: { maxWidth: "100%" },
  passiveToast: { maxWidth: "100%", pointerEvents: "none" },
});
