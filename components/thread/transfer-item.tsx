import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Text } from "@/components/ui/text";
import { useCurrentUser } from "@/lib/auth";
import { formatTime } from "@/lib/format/date";
import type { Transfer } from "@/lib/threads/types";
import { useThreadLabels } from "@/lib/threads/use-thread-labels";

export function TransferItem({ transfer }: { transfer: Transfer }): ReactElement {
  const { t } = useTranslation("thread");
  const { getMemberLabel, formatAddress } = useThreadLabels();
  const { callId, fromUserId, toUserId, toE164, createdAt } = transfer;
  const memberName =
    useCurrentUser().id === toUserId ? t("transfer.toYou") : getMemberLabel(toUserId);
  const description = t(callId ? "transfer.itemCall" : "transfer.item", {
    from: getMemberLabel(fromUserId),
    to: toE164 ? formatAddress(toE164) : memberName,
  });

  return (
    <View className="flex-row items-center justify-center gap-1.5 py-1">
      <Icon name="transfer" size={16} color="muted" />
      <Text variant="caption" color="muted" className="shrink">
        {`${description} · ${formatTime(createdAt)}`}
      </Text>
    </View>
  );
}
