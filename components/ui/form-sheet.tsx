import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ConfirmDialog } from "./confirm-dialog";
import { Sheet } from "./sheet";

interface FormSheetProps {
  title: string;
  isDirty: boolean;
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

/** An open sheet that asks before it discards typed input. */
export function FormSheet({
  title,
  isDirty,
  footer,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const { t } = useTranslation("ui", { keyPrefix: "discard" });
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Sheet
      isOpen
      title={title}
      footer={footer}
      onClose={isDirty ? () => setIsConfirming(true) : onClose}
    >
      {children}
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t("title")}
        message={t("message")}
        confirmLabel={t("confirm")}
        cancelLabel={t("cancel")}
        onConfirm={onClose}
        onCancel={() => setIsConfirming(false)}
      />
    </Sheet>
  );
}
