import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable } from "react-native";

import { OptionSheet } from "@/components/ui/option-sheet";
import { joinClassNames } from "@/lib/class-names";
import { playHaptic } from "@/lib/platform/haptics";

import { copyWithToast } from "./copy-with-toast";
import { LinkedText } from "./linked-text";

const VARIANT_CLASS_NAMES = {
  inbound: "rounded-bl border-border bg-surface",
  outbound: "rounded-br border-primary bg-primary",
  queued: "rounded-br border-dashed border-primary-text bg-primary-tint",
  failed: "rounded-br border-transparent bg-danger-tint",
};

interface BubbleProps {
  text: string;
  variant: keyof typeof VARIANT_CLASS_NAMES;
  onPress?: () => void;
}

/** A long press, or a screen reader's action, copies the text. */
export function Bubble({ text, variant, onPress }: BubbleProps): ReactElement {
  const { t } = useTranslation("thread");
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  function openMenu(): void {
    playHaptic("impact");
    setIsMenuOpen(true);
  }

  return (
    <>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        onLongPress={openMenu}
        className={joinClassNames(
          "max-w-[75%] rounded-bubble border px-3.5 py-2 web:cursor-auto",
          VARIANT_CLASS_NAMES[variant],
        )}
      >
        <LinkedText
          text={text}
          color={variant === "outbound" ? "on-primary" : "foreground"}
          accessibilityActions={[{ name: "copy", label: t("message.copy") }]}
          onAccessibilityAction={() => copyWithToast(text)}
        />
      </Pressable>
      {isMenuOpen && (
        <OptionSheet
          isOpen
          title={t("message.options")}
          options={[{ label: t("message.copy"), icon: "copy", onPress: () => copyWithToast(text) }]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
