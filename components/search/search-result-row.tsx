import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { GroupAvatar } from "@/components/ui/avatar";
import { Icon, type IconName } from "@/components/ui/icon";
import { Pressable, ROW_HOVER_CLASS_NAME } from "@/components/ui/pressable";
import { Text } from "@/components/ui/text";
import { joinClassNames } from "@/lib/class-names";
import { formatListTimestamp } from "@/lib/format/date";
import { formatDuration } from "@/lib/format/duration";
import { joinDetails } from "@/lib/format/text-direction";
import { useMemberShortName } from "@/lib/members";
import { useNumber } from "@/lib/numbers";
import type { SearchResult, TextSegment } from "@/lib/search";
import { useOpenThread } from "@/lib/threads";
import { useThreadLabels } from "@/lib/threads/use-thread-labels";

import { HighlightedText } from "./highlighted-text";

const ICONS_BY_TYPE: Record<SearchResult["type"], IconName> = {
  message: "message",
  note: "lock",
  transcript: "transcript",
  voicemail: "voicemail",
  summary: "summary",
  thread: "conversations",
  contact: "person",
};

/** "Sent by Priya · Main" or "Voicemail · 0:27 · Main" */
function ResultSource({ result }: { result: SearchResult }): ReactElement {
  const { t } = useTranslation("search");
  const memberName = useMemberShortName()(result.userId);
  const number = useNumber(result.numberId);

  function describeType(): string {
    if (result.type === "message" && result.direction === "in") return t("source.received");
    if (result.type === "message" && memberName) return t("source.sentBy", { name: memberName });
    if (result.type === "note" && memberName) return t("source.noteBy", { name: memberName });
    return t(`source.${result.type}`);
  }

  const parts = [
    describeType(),
    result.durationSec !== null && formatDuration(result.durationSec),
    number?.label,
  ];
  return (
    <View className="flex-row items-center gap-1">
      <Icon
        name={ICONS_BY_TYPE[result.type]}
        size={13}
        color={result.type === "summary" ? "violet-text" : "muted"}
      />
      <Text
        variant="caption"
        maxFontSizeMultiplier={1.5}
        color="muted"
        numberOfLines={1}
        className="shrink"
      >
        {joinDetails(parts)}
      </Text>
    </View>
  );
}

/** The server formats a contact's numbers with spaces at which a line could break. */
function joinDigitGroups(segment: TextSegment): TextSegment {
  return { ...segment, text: segment.text.replace(/([\d)]) (?=\d)/g, "$1\u00A0") };
}

export function SearchResultRow({ result }: { result: SearchResult }): ReactElement {
  const router = useRouter();
  const openThread = useOpenThread();
  const { getThreadTitle } = useThreadLabels();
  const { id, type, threadId, counterparts, contactName, excerpt } = result;
  const people = contactName
    ? [{ name: contactName.map((segment) => segment.text).join(""), colorKey: id }]
    : counterparts.map(({ name, contactId, address }) => ({
        name,
        colorKey: contactId ?? address,
      }));

  function openResult(): void {
    if (!threadId) router.push(`/contacts/${id}`);
    else openThread(threadId, type === "contact" || type === "thread" ? undefined : id);
  }

  return (
    <Pressable
      onPress={openResult}
      className={joinClassNames("flex-row gap-3 px-4 py-3", ROW_HOVER_CLASS_NAME)}
    >
      <GroupAvatar people={people} size={40} />
      <View className="flex-1 justify-center gap-0.5">
        {contactName ? (
          <HighlightedText
            segments={contactName}
            variant="rowTitle"
            maxFontSizeMultiplier={1.5}
            numberOfLines={1}
          />
        ) : (
          <View className="flex-row items-baseline gap-2">
            <Text
              variant="rowTitle"
              maxFontSizeMultiplier={1.5}
              numberOfLines={1}
              className="flex-1"
            >
              {getThreadTitle(counterparts)}
            </Text>
            <Text variant="caption" color="muted" maxFontSizeMultiplier={1.2}>
              {formatListTimestamp(result.occurredAt)}
            </Text>
          </View>
        )}
        {excerpt.length > 0 && (
          <HighlightedText
            segments={contactName ? excerpt.map(joinDigitGroups) : excerpt}
            variant="secondary"
            maxFontSizeMultiplier={1.5}
            color={contactName ? "muted" : "foreground"}
            numberOfLines={3}
          />
        )}
        {!contactName && <ResultSource result={result} />}
      </View>
    </Pressable>
  );
}
