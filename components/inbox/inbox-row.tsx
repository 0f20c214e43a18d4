import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/ui/icon";
import { Pressable, ROW_HOVER_CLASS_NAME, type PressableProps } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { CounterpartAvatar } from "@/components/thread/counterpart-avatar";
import { CounterpartTitle } from "@/components/thread/counterpart-title";
import { joinClassNames } from "@/lib/class-names";
import { formatListTimestamp } from "@/lib/format/date";
import { useNumber } from "@/lib/numbers";
import type { NamedAddress } from "@/lib/threads/types";
import { useThreadLabels } from "@/lib/threads/use-thread-labels";

import type { SnippetLine } from "./describe-snippet";

interface InboxRowProps extends Omit<PressableProps, "children"> {
  counterparts: NamedAddress[];
  numberId: string;
  assigneeId?: string | null;
  time: string | Date;
  snippet: SnippetLine;
  isUnread?: boolean;
  isSelected?: boolean;
}

function RowTag({ icon, label }: { icon: IconName; label: string }): ReactElement {
  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon name={icon} size={13} color="muted" />
      <Text
        variant="caption"
        color="muted"
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}

export function InboxRow({
  counterparts,
  numberId,
  assigneeId,
  time,
  snippet,
  isUnread,
  isSelected,
  ...pressableProps
}: InboxRowProps): ReactElement {
  const { t } = useTranslation("inbox");
  const { getThreadTitle, getMemberLabel } = useThreadLabels();
  const numberLabel = useNumber(numberId)?.label;
  const title = getThreadTitle(counterparts);
  const isNumberTitle = counterparts.length <= 1 && !counterparts[0]?.name;
  const timestamp = formatListTimestamp(time);
  const assigneeName = assigneeId ? getMemberLabel(assigneeId) : null;
  const readColor = isUnread ? "foreground" : "muted";
  const snippetColor = snippet.isAlert ? "danger-text" : readColor;
  const accessibleName = [
    title,
    isUnread && t("row.unread"),
    snippet.text,
    timestamp,
    numberLabel,
    assigneeName && t("row.assignedTo", { name: assigneeName }),
  ];

  return (
    <View className="bg-surface">
      <Pressable
        aria-label={accessibleName.filter(Boolean).join(", ")}
        aria-current={isSelected}
        className={joinClassNames(
          "flex-row items-center pl-5",
          isSelected ? "bg-primary-tint" : ROW_HOVER_CLASS_NAME,
        )}
        {...pressableProps}
      >
        {isUnread && <View className="absolute left-1.5 size-2 rounded-full bg-primary" />}
        <CounterpartAvatar counterparts={counterparts} />
        <View className="ml-3 min-h-20 flex-1 justify-center gap-0.5 border-b border-border py-2.5 pr-5">
          {/* Where both do not fit, a name is truncated, but a number moves the time below it. */}
          <View
            className={joinClassNames(
              "flex-row items-center justify-between gap-x-2",
              isNumberTitle && "flex-wrap",
            )}
          >
            <CounterpartTitle
              isNumber={isNumberTitle}
              weight={isUnread ? "bold" : "semibold"}
              className={isNumberTitle ? "max-w-full" : "flex-1"}
            >
              {title}
            </CounterpartTitle>
            <Text
              variant="caption"
              color={isUnread ? "primary-text" : "muted"}
              weight={isUnread ? "semibold" : "regular"}
              maxFontSizeMultiplier={1.2}
            >
              {timestamp}
            </Text>
          </View>
          <View className="flex-row items-center gap-1">
            {snippet.icon && <Icon name={snippet.icon} size={16} color={snippetColor} />}
            <Text
              variant="secondary"
              maxFontSizeMultiplier={1.5}
              color={snippetColor}
              weight={isUnread ? "medium" : "regular"}
              numberOfLines={1}
              className="flex-1 text-left"
            >
              {snippet.text}
            </Text>
          </View>
          <View className="flex-row gap-3">
            {numberLabel ? <RowTag icon="number" label={numberLabel} /> : null}
            {assigneeName ? <RowTag icon="person-outline" label={assigneeName} /> : null}
          </View>
        </View>
      </Pressable>
    </View>
  );
}
