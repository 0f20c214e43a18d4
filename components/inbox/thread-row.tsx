import { memo, type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useThreadActions } from "@/components/thread/use-thread-actions";
import { OptionSheet } from "@/components/ui/option-sheet";
import { useCurrentUser } from "@/lib/auth";
import { getFirstName } from "@/lib/format/name";
import { isolateRtlText } from "@/lib/format/text-direction";
import { useOutboxEntries } from "@/lib/outbox";
import { isDraftEmpty } from "@/lib/threads/draft-validation";
import { useDraft } from "@/lib/threads/drafts";
import { isEntryOfThread } from "@/lib/threads/thread-address";
import type { Snippet, Thread } from "@/lib/threads/types";
import { useThreadLabels } from "@/lib/threads/use-thread-labels";

import {
  describeDraft,
  describeOutboxEntry,
  describeSnippet,
  type SnippetLine,
} from "./describe-snippet";
import { InboxRow } from "./inbox-row";
import { SwipeActions } from "./swipe-actions";

interface ThreadRowProps {
  thread: Thread;
  isSelected: boolean;
  onOpen: (threadId: string) => void;
}

/** Unsent text on this device replaces the latest item, unless that item is unread. */
function useSnippetLine(thread: Thread, isUnread: boolean, isSelected: boolean): SnippetLine {
  const { t } = useTranslation("inbox");
  const { getMemberLabel, formatAddress } = useThreadLabels();
  const user = useCurrentUser();
  const draft = useDraft(thread.id);
  const entry = useOutboxEntries((other) => isEntryOfThread(other, thread)).at(-1);

  function getAuthorName({ type, userId, fromAddress }: Snippet): string | null {
    if (type === "transfer" && userId === user.id) return t("snippet.toYou");
    if (userId) return getMemberLabel(userId);
    if (!fromAddress || thread.counterparts.length < 2) return null;
    const name = thread.counterparts.find(({ address }) => address === fromAddress)?.name;
    return name ? isolateRtlText(getFirstName(name)) : formatAddress(fromAddress);
  }

  if (entry && !isUnread) return describeOutboxEntry(t, entry);
  if (!isDraftEmpty(draft) && !isUnread && !isSelected) return describeDraft(t, draft);
  if (!thread.snippet) return { text: "" };
  return describeSnippet(t, thread.snippet, getAuthorName(thread.snippet));
}

/** The swipe actions are also offered by a long press and as screen reader actions. */
export const ThreadRow = memo(function ThreadRow({
  thread,
  isSelected,
  onOpen,
}: ThreadRowProps): ReactElement {
  const isUnread = thread.unreadBy.includes(useCurrentUser().id);
  const snippet = useSnippetLine(thread, isUnread, isSelected);
  const { getThreadTitle } = useThreadLabels();
  const { toggleRead, toggleDone } = useThreadActions(thread);
  // The id, rather than a flag, because the list may reuse this row for another thread.
  const [menuThreadId, setMenuThreadId] = useState<string | null>(null);

  return (
    <>
      <SwipeActions leftAction={toggleRead} rightAction={toggleDone}>
        {(isSwiping) => (
          <InboxRow
            counterparts={thread.counterparts}
            numberId={thread.numberId}
            assigneeId={thread.assigneeId}
            time={thread.lastActivityAt}
            snippet={snippet}
            isUnread={isUnread}
            isSelected={isSelected}
            onPress={isSwiping ? undefined : () => onOpen(thread.id)}
            onLongPress={isSwiping ? undefined : () => setMenuThreadId(thread.id)}
            accessibilityActions={[
              { name: "toggleRead", label: toggleRead.label },
              { name: "toggleDone", label: toggleDone.label },
            ]}
            onAccessibilityAction={({ nativeEvent: { actionName } }) =>
              (actionName === "toggleRead" ? toggleRead : toggleDone).onPress()
            }
          />
        )}
      </SwipeActions>
      {menuThreadId === thread.id && (
        <OptionSheet
          isOpen
          title={getThreadTitle(thread.counterparts)}
          options={[toggleRead, toggleDone]}
          onClose={() => setMenuThreadId(null)}
        />
      )}
    </>
  );
});
