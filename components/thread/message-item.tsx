import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { showErrorToast } from "@/components/ui/toast";
import { joinClassNames } from "@/lib/class-names";
import { formatTime } from "@/lib/format/date";
import { useRetryMessage } from "@/lib/threads/mutations";
import type { Message } from "@/lib/threads/types";
import { useThreadLabels } from "@/lib/threads/use-thread-labels";

import { Attachments } from "./attachments";
import { Bubble } from "./bubble";
import { SendFailure } from "./send-failure";

const STATUS_KEYS = {
  queued: "message.sending",
  sent: "message.sent",
  delivered: "message.delivered",
} as const;

interface MessageItemProps {
  message: Message;
  /** The author of an inbound message in a group. */
  authorName: string | null;
  /** The recipients that a group text did not reach, if it reached others. */
  failedNames: string | null;
  hasFooter: boolean;
}

function MessageFooter({
  message,
  authorName,
}: Pick<MessageItemProps, "message" | "authorName">): ReactElement {
  const { t } = useTranslation("thread");
  const { getMemberLabel } = useThreadLabels();
  const { direction, status, senderUserId, isAutoReply } = message;
  const senderName = isAutoReply ? t("message.autoReply") : getMemberLabel(senderUserId);
  const name = direction === "out" ? senderName : authorName;
  const hasStatus = status !== "received" && status !== "failed";
  const details = [formatTime(message.createdAt), hasStatus && t(STATUS_KEYS[status])];

  // In one text, a right-to-left name would reverse the time as well.
  return (
    <View className="max-w-full flex-row px-1">
      {name ? (
        <Text
          variant="caption"
          weight="semibold"
          color="muted"
          numberOfLines={1}
          className="shrink"
        >
          {name}
        </Text>
      ) : null}
      <Text variant="caption" color="muted" className="shrink-0">
        {name ? " · " : null}
        {details.filter(Boolean).join(" · ")}
      </Text>
    </View>
  );
}

export function MessageItem({
  message,
  authorName,
  failedNames,
  hasFooter,
}: MessageItemProps): ReactElement {
  const { t } = useTranslation("thread");
  const retry = useRetryMessage();
  const isOutbound = message.direction === "out";
  const hasFailed = message.status === "failed";
  const text = message.body || (message.media.length === 0 ? t("message.empty") : "");
  const deliveredVariant = isOutbound ? "outbound" : "inbound";

  function retryMessage(): void {
    if (!retry.isPending) retry.mutate(message.id, { onError: showErrorToast });
  }

  return (
    <View className={joinClassNames("gap-1", isOutbound ? "items-end" : "items-start")}>
      {message.media.length > 0 && (
        <Attachments attachments={message.media} isOutbound={isOutbound} />
      )}
      {text ? (
        <Bubble
          text={text}
          variant={hasFailed ? "failed" : deliveredVariant}
          onPress={hasFailed ? retryMessage : undefined}
        />
      ) : null}
      {(hasFailed || failedNames !== null) && (
        <SendFailure
          reasonCode={message.failureReason}
          label={
            failedNames === null ? undefined : t("message.partlyFailed", { names: failedNames })
          }
          onRetry={retryMessage}
          isRetrying={retry.isPending}
        />
      )}
      {hasFooter && !hasFailed && <MessageFooter message={message} authorName={authorName} />}
    </View>
  );
}
