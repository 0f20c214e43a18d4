import type { ComponentProps, ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { useUnsavedChangesGuard } from "@/hooks/use-unsaved-changes-guard";

import { Banner } from "./banner";
import { Button, type ButtonAction } from "./button";
import { ConfirmDialog } from "./confirm-dialog";
import { DetailHeader } from "./detail-header";
import { Screen } from "./screen";

type EditorScreenProps = Omit<ComponentProps<typeof DetailHeader>, "children"> & {
  hasUnsavedChanges: boolean;
  isSaving: boolean;
  /** Shown in a "Not saved" banner below the content. */
  saveFailure: { message: string; action?: ButtonAction } | null;
  onSave: () => void;
  /** Applies to the view around the children. */
  className?: string;
  children: ReactNode;
};

/** A screen that edits a draft. It has Save in its header, and asks before it discards changes. */
export function EditorScreen({
  hasUnsavedChanges,
  isSaving,
  saveFailure,
  onSave,
  className,
  children,
  ...headerProps
}: EditorScreenProps): ReactElement {
  const { t } = useTranslation("ui");
  const guardProps = useUnsavedChangesGuard(hasUnsavedChanges);

  return (
    <Screen
      isScrollable
      header={
        <DetailHeader {...headerProps}>
          <Button
            label={t("save")}
            size="small"
            disabled={!hasUnsavedChanges}
            isLoading={isSaving}
            onPress={onSave}
          />
        </DetailHeader>
      }
      footer={saveFailure && <Banner tone="danger" title={t("notSaved")} {...saveFailure} />}
      className={className}
    >
      {children}
      <ConfirmDialog {...guardProps} />
    </Screen>
  );
}
