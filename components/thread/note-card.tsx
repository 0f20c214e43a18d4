import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";

import { LinkedText } from "./linked-text";

interface NoteCardProps {
  body: string;
  byline: string;
  onOpenMenu?: () => void;
}

export function PrivateNoteLabel(): ReactElement {
  const { t } = useTranslation("thread");
  return (
    <View className="shrink flex-row items-center gap-1">
      <Icon name="lock" size={14} color="warning-text" />
      <Text variant="caption" weight="semibold" color="warning-text" className="shrink">
        {t("note.private")}
      </Text>
    </View>
  );
}

export function NoteCard({ body, byline, onOpenMenu }: NoteCardProps): ReactElement {
  const { t } = useTranslation("thread");
  return (
    <View className="w-full gap-0.5 rounded-card bg-surface px-3.5 pb-3 pt-2">
      <View className="absolute inset-0 rounded-card bg-warning-tint" />
      <View className="min-h-6 flex-row items-center gap-1">
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
          <PrivateNoteLabel />
          <Text variant="caption" color="warning-text">
            {byline}
          </Text>
        </View>
        {onOpenMenu && (
          <IconButton
            icon="more"
            tone="warning"
            size={24}
            iconSize={18}
            label={t("note.options")}
            onPress={onOpenMenu}
            className="-mr-1"
          />
        )}
      </View>
      <LinkedText text={body} selectable={!onOpenMenu} />
    </View>
  );
}
