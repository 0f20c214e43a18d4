import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { showErrorToast } from "@/components/ui/toast";
import { useRetrySpeechJob } from "@/lib/calls/queries";

type RetryButtonProps = { callId: string; job: "transcript" | "summary"; className?: string };

export function RetryButton({ callId, job, className }: RetryButtonProps): ReactElement {
  const { t } = useTranslation(["calls", "common"]);
  const { mutate, isPending } = useRetrySpeechJob(callId, job);
  return (
    <Button
      variant="secondary"
      size="small"
      icon="retry"
      label={t("common:retry")}
      aria-label={t(`${job}.retry`)}
      isLoading={isPending}
      onPress={() => mutate(undefined, { onError: showErrorToast })}
      className={className}
    />
  );
}
