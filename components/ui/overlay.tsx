import type { ReactElement, ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useSystemColorScheme } from "@/hooks/use-system-color-scheme";
import { joinClassNames } from "@/lib/class-names";

import { ColorSchemeScope } from "./color-scheme-scope";
import { ModalLayer } from "./modal-layer";
import { SlideIn } from "./slide-in";

const TOP_GAP = 24;

type OverlayProps = {
  label: string;
  position: "bottom" | "center";
  maxWidth: number;
  /** Called for the backdrop, Android's back button and the Escape key. */
  onClose: () => void;
  children: ReactNode;
};

/** The backdrop of sheets and dialogs. It follows the system scheme, also over a call screen. */
export function Overlay({
  label,
  position,
  maxWidth,
  onClose,
  children,
}: OverlayProps): ReactElement {
  const scheme = useSystemColorScheme();
  const insets = useSafeAreaInsets();
  const isCentered = position === "center";

  return (
    <ModalLayer label={label} onClose={onClose}>
      <ColorSchemeScope scheme={scheme} className="flex-1 bg-scrim/50">
        <KeyboardAvoidingView behavior="padding" style={styles.keyboardView}>
          <View
            className={joinClassNames(
              "flex-1 items-center",
              isCentered ? "justify-center p-6" : "justify-end",
            )}
            style={{ paddingTop: insets.top + TOP_GAP }}
          >
            <Pressable
              accessible={false}
              tabIndex={-1}
              style={StyleSheet.absoluteFill}
              onPress={onClose}
            />
            <SlideIn offset={isCentered ? 12 : 120} style={[styles.panel, { maxWidth }]}>
              {children}
            </SlideIn>
          </View>
        </KeyboardAvoidingView>
      </ColorSchemeScope>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  keyboardView: { flex: 1 },
  panel: { width: "100%", flexShrink: 1 },
});
