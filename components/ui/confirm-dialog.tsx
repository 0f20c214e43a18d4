import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { Button } from "./button";
import { FieldError } from "./field-error";
import { Overlay } from "./overlay";
import { Text } from "./text";

const DIALOG_MAX_WIDTH = 380;

export type ConfirmDialogProps = {
  isOpen: boolean;
  title: string;
  /** States the consequence of confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  isConfirmDisabled?: boolean;
  errorMessage?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
};

export function ConfirmDialog({
  isOpen,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  isLoading,
  isConfirmDisabled,
  errorMessage,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement | null {
  const { t } = useTranslation("ui");
  if (!isOpen) return null;

  return (
    <Overlay label={title} position="center" maxWidth={DIALOG_MAX_WIDTH} onClose={onCancel}>
      <View className="shrink gap-5 rounded-sheet border border-control-border bg-surface p-5">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          className="grow-0"
          contentContainerClassName="gap-2"
        >
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          <Text color="muted">{message}</Text>
          {children}
          <FieldError message={errorMessage} />
        </ScrollView>
        <View className="flex-col-reverse gap-2">
          <Button label={cancelLabel ?? t("cancel")} variant="secondary" onPress={onCancel} />
          <Button
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            isLoading={isLoading}
            disabled={isConfirmDisabled}
            onPress={onConfirm}
          />
        </View>
      </View>
    </Overlay>
  );
}
