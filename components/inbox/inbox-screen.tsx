import { useRouter } from "expo-router";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ThreadScreen } from "@/components/thread/thread-screen";
import { EmptyState } from "@/components/ui/empty-state";
import { useIsWideLayout } from "@/hooks/use-is-wide-layout";

import { InboxPane } from "./inbox-pane";
import { InboxSplitView } from "./inbox-split-view";

interface InboxScreenProps {
  /** The thread beside the list in the wide layout. */
  threadId?: string;
  itemId?: string;
}

export function InboxScreen({ threadId, itemId }: InboxScreenProps): ReactElement {
  const { t } = useTranslation("inbox");
  const router = useRouter();
  if (!useIsWideLayout()) return <InboxPane />;

  return (
    <InboxSplitView selectedThreadId={threadId}>
      {threadId ? (
        <ThreadScreen key={threadId} threadId={threadId} itemId={itemId} />
      ) : (
        <EmptyState
          icon="conversations"
          tone="neutral"
          title={t("noSelection.title")}
          message={t("noSelection.message")}
          secondaryAction={{
            label: t("empty.startText"),
            onPress: () => router.push("/threads/new"),
          }}
        />
      )}
    </InboxSplitView>
  );
}
