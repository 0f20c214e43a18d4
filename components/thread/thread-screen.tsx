import { useQueryClient } from "@tanstack/react-query";
import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Composer } from "@/components/composer/composer";
import { Button } from "@/components/ui/button";
import { DetailHeader } from "@/components/ui/detail-header";
import { QueryState } from "@/components/ui/query-state";
import { Screen } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { showErrorToast } from "@/components/ui/toast";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";
import { isTransientError, isUnavailableError } from "@/lib/api";
import { useOutboxEntries } from "@/lib/outbox";
import { getNewThreadDraftKey, moveDraft } from "@/lib/threads/drafts";
import { useEnsureThread } from "@/lib/threads/mutations";
import { findThreadByAddress, useThread } from "@/lib/threads/queries";
import { isPhoneNumber } from "@/lib/threads/thread-address";
import type { Thread } from "@/lib/threads/types";
import { useMarkThreadRead } from "@/lib/threads/use-mark-thread-read";

import { getContactHref } from "./thread-details-sheet";
import { ThreadHeader } from "./thread-header";
import { ThreadLayout } from "./thread-layout";
import { Timeline, TimelineSkeleton } from "./timeline";
import { TypingIndicator } from "./typing-indicator";
import { UnavailableThread } from "./unavailable-thread";

interface ThreadScreenProps {
  threadId: string;
  /** Opens the timeline at this item, however old it is. */
  itemId?: string;
}

/** Opens the same counterparts' thread on another business number, and moves the draft to it. */
function useSwitchNumber(thread: Thread): (numberId: string) => Promise<void> {
  const queryClient = useQueryClient();
  const router = useRouter();
  const { mutateAsync: ensureThread } = useEnsureThread();
  const { counterpartE164s } = thread;

  return async (numberId) => {
    const address = { numberId, counterpartE164s };
    try {
      const target = findThreadByAddress(queryClient, address) ?? (await ensureThread(address));
      moveDraft(thread.id, target.id);
      router.setParams({ id: target.id, itemId: undefined });
    } catch (error) {
      if (!isTransientError(error)) return showErrorToast(error);
      // Offline, a text can still be queued for the address.
      moveDraft(thread.id, getNewThreadDraftKey(counterpartE164s));
      const params = { numberId, to: counterpartE164s.join(",") };
      router.push({ pathname: "/threads/new", params });
    }
  };
}

function AddContactBar({ thread }: { thread: Thread }): ReactElement | null {
  const { t } = useTranslation("thread");
  const router = useRouter();
  const [counterpart, ...others] = thread.counterparts;
  if (!counterpart || others.length > 0) return null;
  if (counterpart.contactId || counterpart.isBlocked || !isPhoneNumber(counterpart.address)) {
    return null;
  }
  return (
    <View className="flex-row items-center justify-between border-b border-border bg-surface pl-4">
      <Text variant="secondary" color="muted" className="shrink">
        {t("details.notInContacts")}
      </Text>
      <Button
        variant="text"
        size="small"
        label={t("details.addContact")}
        onPress={() => router.push(getContactHref(counterpart))}
      />
    </View>
  );
}

function LoadedThread({ thread, itemId }: { thread: Thread; itemId?: string }): ReactElement {
  const router = useRouter();
  const switchNumber = useSwitchNumber(thread);
  useMarkThreadRead(thread);
  const { id: threadId, numberId, counterpartE164s } = thread;

  function jumpToLatest(): void {
    if (itemId) router.setParams({ itemId: undefined });
  }

  return (
    <ThreadLayout
      header={<ThreadHeader thread={thread} />}
      composer={
        <Composer
          draftKey={threadId}
          numberId={numberId}
          thread={thread}
          getDestination={() => ({ threadId, numberId, counterpartE164s })}
          onChangeNumber={(otherNumberId) => void switchNumber(otherNumberId)}
          onQueued={jumpToLatest}
        />
      }
    >
      <AddContactBar thread={thread} />
      <Timeline thread={thread} anchorItemId={itemId} onJumpToLatest={jumpToLatest} />
      <TypingIndicator threadId={threadId} />
    </ThreadLayout>
  );
}

export function ThreadScreen({ threadId, itemId }: ThreadScreenProps): ReactElement {
  const { t } = useTranslation("thread");
  const isWideLayout = useIsWideLayout();
  const query = useThread(threadId);
  const entries = useOutboxEntries((entry) => entry.threadId === threadId);
  // A refusal overrides the cache: the number is no longer shared with this user.
  const isRefused = isUnavailableError(query.error);

  if (query.data && !isRefused) return <LoadedThread thread={query.data} itemId={itemId} />;
  return (
    <Screen
      header={<DetailHeader title={t("title")} hasBackButton={!isWideLayout} isFullWidth />}
      isFullWidth
    >
      {isRefused ? (
        <UnavailableThread entries={entries} />
      ) : (
        <QueryState query={query} skeleton={<TimelineSkeleton />}>
          {() => null}
        </QueryState>
      )}
    </Screen>
  );
}
