import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Avatar } from "@/components/ui/avatar";
import { Text } from "@/components/ui/text";
import { formatList } from "@/lib/format/name";
import { useTypingUserIds } from "@/lib/threads/typing";
import { useThreadLabels } from "@/lib/threads/use-thread-labels";

export function TypingIndicator({ threadId }: { threadId: string }): ReactElement | null {
  const { t } = useTranslation("thread");
  const { getMemberLabel } = useThreadLabels();
  const userIds = useTypingUserIds(threadId);
  const [firstUserId] = userIds;
  if (firstUserId === undefined) return null;
  const names = userIds.map(getMemberLabel);

  return (
    <View role="status" aria-live="polite" className="flex-row items-center gap-2 px-4 pb-2">
      <Avatar name={names[0]} colorKey={firstUserId} size={20} />
      <Text variant="caption" color="muted" numberOfLines={1} className="shrink">
        {t("typing", { names: formatList(names), count: names.length })}
      </Text>
      <View className="-ml-0.5 flex-row gap-0.5">
        <View className="size-1 rounded-full bg-muted" />
        <View className="size-1 rounded-full bg-muted/70" />
        <View className="size-1 rounded-full bg-muted/40" />
      </View>
    </View>
  );
}
