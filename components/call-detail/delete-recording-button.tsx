import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { getErrorMessage } from "@/lib/api";
import { useDeleteRecording } from "@/lib/calls/queries";

/** Disappears, with its dialog, once the call has no recording. */
export function DeleteRecordingButton({ callId }: { callId: string }): ReactElement {
  const { t } = useTranslation("calls");
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeleteRecording(callId);

  return (
    <>
      <Button
        variant="dangerText"
        icon="delete"
        label={t("recording.delete")}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t("recording.deleteTitle")}
        message={t("recording.deleteMessage")}
        confirmLabel={t("recording.deleteConfirm")}
        isLoading={deletion.isPending}
        errorMessage={deletion.error && getErrorMessage(deletion.error)}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
