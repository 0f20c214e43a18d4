import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ConfirmDialog } from "@/components/ui/confirm-dialog";
import { Icon } from "@/components/ui/icon";
import { Pressable } from "@/components/ui/pressable";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { showErrorToast } from "@/components/ui/toast";
import { getHitSlop } from "@/constants/layout";
import { formatTime } from "@/lib/format/date";
import { type OutboxEntry, removeEntry, retryEntry, useUploadFraction } from "@/lib/outbox";
import { useIsOnline } from "@/lib/query";

import { Bubble } from "./bubble";
import { LocalPicture } from "./local-picture";
import { NoteCard } from "./note-card";
import { PictureGrid } from "./picture-grid";
import { SendFailure } from "./send-failure";

function QueuedFooter({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation("thread");
  if (useIsOnline()) {
    return (
      <Text variant="caption" color="muted" className="px-1">
        <Text weight="semibold">{t("you")}</Text>
        {` · ${formatTime(new Date(entry.queuedAt))} · ${t("message.sending")}`}
      </Text>
    );
  }
  return (
    <View className="flex-row items-center gap-1 px-1">
      <Icon name="clock" size={14} color="warning-text" />
      <Text variant="caption" color="muted" className="shrink">
        <Text weight="semibold" color="warning-text">
          {t("message.queued")}
        </Text>
        {` · ${t("message.queuedHint")}`}
      </Text>
    </View>
  );
}

function DeleteEntryButton({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation("thread");
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteEntry(): void {
    setIsConfirming(false);
    removeEntry(clientId).catch(showErrorToast);
  }

  return (
    <>
      <Pressable
        onPress={() => setIsConfirming(true)}
        hitSlop={getHitSlop(28)}
        className="min-h-7 justify-center"
      >
        <Text variant="caption" weight="semibold" color="primary-text">
          {t("message.delete")}
        </Text>
      </Pressable>
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t("message.deleteTitle")}
        message={t("message.deleteMessage")}
        confirmLabel={t("message.delete")}
        onConfirm={deleteEntry}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

interface OutboxItemProps {
  entry: OutboxEntry;
  hasFooter: boolean;
}

/** A text or note that the server has not accepted yet. */
export function OutboxItem({ entry, hasFooter }: OutboxItemProps): ReactElement {
  const { t } = useTranslation("thread");
  const isOnline = useIsOnline();
  const uploadFraction = useUploadFraction(entry.clientId);
  const { clientId, attachments, body, failureCode } = entry;
  const hasFailed = failureCode !== null;
  const waitingVariant = isOnline ? "outbound" : "queued";
  const retryMessage = (): void => void retryEntry(clientId).catch(showErrorToast);

  return (
    <View className="items-end gap-1">
      {attachments.length > 0 && (
        <PictureGrid
          pictures={attachments}
          isOutbound
          renderPicture={({ id }, label) => <LocalPicture attachmentId={id} label={label} />}
        />
      )}
      {uploadFraction !== null && (
        <View className="w-40 py-1">
          <ProgressBar label={t("message.uploading")} value={uploadFraction} />
        </View>
      )}
      {entry.type === "note" && <NoteCard body={body} byline={t("you")} />}
      {entry.type === "message" && body !== "" && (
        <Bubble
          text={body}
          variant={hasFailed ? "failed" : waitingVariant}
          onPress={hasFailed ? retryMessage : undefined}
        />
      )}
      {hasFailed && (
        <SendFailure reasonCode={failureCode} onRetry={retryMessage}>
          <DeleteEntryButton clientId={clientId} />
        </SendFailure>
      )}
      {hasFooter && !hasFailed && <QueuedFooter entry={entry} />}
    </View>
  );
}
