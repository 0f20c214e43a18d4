import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "./empty-state";

type ErrorStateProps = { title?: string; message: string; onRetry?: () => void };

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation("ui");
  return (
    <EmptyState
      icon="error"
      tone="danger"
      title={title ?? t("loadFailed")}
      message={message}
      action={onRetry && { label: t("retry"), onPress: onRetry }}
    />
  );
}
