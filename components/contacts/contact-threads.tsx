import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { describeSnippet } from "@/components/inbox/describe-snippet";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { IconTile } from "@/components/ui/icon-tile";
import { Pressable } from "@/components/ui/pressable";
import { ROW_CLASS_NAME } from "@/components/ui/row-content";
import { SettingsGroup } from "@/components/ui/settings-group";
import { SkeletonRows } from "@/components/ui/skeleton";
import { Text } from "@/components/ui/text";
import { getErrorMessage } from "@/lib/api";
import type { Contact } from "@/lib/contacts";
import { useContactThreads } from "@/lib/contacts/contact-threads";
import { formatListTimestamp } from "@/lib/format/date";
import { formatList } from "@/lib/format/name";
import { useNumber } from "@/lib/numbers";
import { type Thread, useOpenThread } from "@/lib/threads";
import { useThreadLabels } from "@/lib/threads/use-thread-labels";

export function ContactThreads({ contact }: { contact: Contact }): ReactElement {
  const { t } = useTranslation(["contacts", "common"]);
  const query = useContactThreads(contact.e164s);
  const threads = query.data;

  return (
    <SettingsGroup title={t("detail.threads")}>
      {threads?.map((thread) => (
        <ContactThreadRow key={thread.id} thread={thread} contact={contact} />
      ))}
      {threads?.length === 0 && (
        <Text color="muted" className="p-4">
          {t("detail.noThreads")}
        </Text>
      )}
      {!threads && !query.error && <SkeletonRows rowCount={1} />}
      {!threads && query.error && (
        <View className={ROW_CLASS_NAME}>
          <Text color="muted" className="flex-1">
            {getErrorMessage(query.error)}
          </Text>
          <Button
            label={t("common:retry")}
            variant="tinted"
            size="small"
            onPress={() => void query.refetch()}
          />
        </View>
      )}
      {query.hasNextPage && (
        <Button
          label={t("detail.moreThreads")}
          variant="text"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      )}
    </SettingsGroup>
  );
}

/** The title is the business number, since every row is about the same contact. */
function ContactThreadRow({ thread, contact }: { thread: Thread; contact: Contact }): ReactElement {
  const { t } = useTranslation("contacts");
  const { t: translateInbox } = useTranslation("inbox");
  const { getCounterpartName, getMemberLabel, formatAddress } = useThreadLabels();
  const openThread = useOpenThread();
  const numberLabel = useNumber(thread.numberId)?.label;
  const { snippet, counterparts } = thread;
  const authorName = snippet?.userId ? getMemberLabel(snippet.userId) : null;
  const snippetLine = snippet && describeSnippet(translateInbox, snippet, authorName);
  const others = counterparts.filter(({ address }) => !contact.e164s.includes(address));

  function describeCounterparts(): string | null {
    if (others.length > 0) {
      return t("detail.groupWith", { names: formatList(others.map(getCounterpartName)) });
    }
    const hasSeveralNumbers = contact.e164s.length > 1;
    return hasSeveralNumbers ? formatList(thread.counterpartE164s.map(formatAddress)) : null;
  }
  const counterpartsText = describeCounterparts();

  return (
    <Pressable onPress={() => openThread(thread.id)} className={ROW_CLASS_NAME}>
      <IconTile icon={others.length > 0 ? "team" : "number"} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text variant="rowTitle" numberOfLines={1} className="shrink">
            {numberLabel}
          </Text>
          {thread.state === "done" && <Badge label={t("detail.done")} tone="neutral" />}
          <Text variant="caption" color="muted" className="ml-auto">
            {formatListTimestamp(thread.lastActivityAt)}
          </Text>
        </View>
        <Text
          variant="secondary"
          color={snippetLine?.isAlert ? "danger-text" : "muted"}
          numberOfLines={1}
        >
          {snippetLine?.text ?? t("detail.noThreads")}
        </Text>
        {counterpartsText ? (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {counterpartsText}
          </Text>
        ) : null}
      </View>
    </Pressable>
  );
}
